import { router } from "expo-router";
import { flaggedStages, foodActionId } from "@/domain/food/foodFlag";
import { FOOD_KIND_NAMES } from "@/domain/food/foodLimits";
import {
  awaitsReading,
  foodLimitText,
  foodReadingText,
  isFoodFlag,
  standingFoodReadings,
  type FoodLog,
  type StandingFoodReading,
} from "@/domain/food/foodLog";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { AwaitingScreen } from "@/features/shell/AwaitingScreen";
import { UnsentHint } from "@/features/sync/components/UnsentHint";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { usePlanRefusal } from "@/stores/plan";
import { useNow, useOnline } from "@/stores/useDeviceStore";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { batchText, foodBadge, STATUS_TONES } from "./foodWording";
import { useRouteFoodLog } from "./hooks/useRouteFoodLog";

type ReadingRowProps = { log: FoodLog; reading: StandingFoodReading; readOnly: boolean };

function ReadingRow({ log, reading, readOnly }: ReadingRowProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(log.storeId);
  const { original, replaced, note } = reading;
  const correct = () => router.navigate(`/food/${log.id}/reading?corrects=${original.id}`);
  return (
    <ListCard
      title={foodReadingText(reading)}
      detail={`${momentText(original.at)} · ${nameOf(original.userId)}`}
      trailing={!readOnly && <Button variant="link" label="Correct" onPress={correct} />}
    >
      {replaced.map((earlier) => (
        <Text key={earlier.id} className="text-sm text-gray-600">
          Replaced: <Text className="line-through">{foodReadingText(earlier)}</Text>
          {earlier.note && ` “${earlier.note}”`}
        </Text>
      ))}
      {replaced.length > 0 && (
        <Hint>{`Corrected by ${nameOf(reading.userId)} · ${momentText(reading.at)}`}</Hint>
      )}
      {note ? <Hint>{`“${note}”`}</Hint> : null}
      <UnsentHint workId={reading.id} />
    </ListCard>
  );
}

export function FoodLogScreen() {
  const { log, store, error } = useRouteFoodLog();
  const me = useMe();
  const now = useNow();
  const online = useOnline();
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const readOnly = usePlanRefusal("write") !== null || store?.archived === true;
  if (!log || !store) return <AwaitingScreen title="Food" error={error} />;
  const waiting = awaitsReading(log);
  return (
    <PushedScreen
      title={log.food}
      footer={
        waiting &&
        !readOnly && (
          <Button
            label={isFoodFlag(log) ? "Say what was done" : "Take a reading"}
            onPress={() => router.navigate(`/food/${log.id}/reading`)}
          />
        )
      }
    >
      <ListCard
        title={log.cooling ? batchText(log, unit, store.timezone) : FOOD_KIND_NAMES[log.kind]}
        detail={`The limit is ${foodLimitText(log, unit)}`}
        tone={STATUS_TONES[log.status]}
        trailing={<Pill {...foodBadge(log, now)} />}
      />
      {waiting && !online && (
        <Hint>You are offline, so a reading taken on another phone may not show yet.</Hint>
      )}
      {flaggedStages(log).map((stage) => {
        const stands = isFoodFlag(log) && stage === log.target.stage;
        return (
          <ListCard
            key={stage}
            title={stands ? "Open its action" : "A flag was withdrawn"}
            detail={stands ? null : "Its action says why."}
            onPress={() => router.navigate(`/actions/${foodActionId(log, stage)}`)}
          />
        );
      })}
      <Section title="Readings">
        {standingFoodReadings(log.readings).map((reading) => (
          <ReadingRow key={reading.id} log={log} reading={reading} readOnly={readOnly} />
        ))}
      </Section>
      <PhotoStrip
        storeId={log.storeId}
        ownerType="log"
        ownerId={log.id}
        label={log.food}
        canAdd={me.id === log.userId && !readOnly}
        expected={false}
      />
    </PushedScreen>
  );
}
