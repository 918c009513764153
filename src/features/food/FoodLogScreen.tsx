import { router } from "expo-router";
import { Text } from "react-native";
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
import { Awaiting } from "@/features/logs/components/Awaiting";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useNames } from "@/stores/chain";
import { useSyncState } from "@/stores/ownRecords";
import { usePlanRefusal } from "@/stores/plan";
import { useNow, useOnline } from "@/stores/useDeviceStore";
import { usePreferencesStore } from "@/stores/usePreferencesStore";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { ListCard } from "@/ui/ListCard";
import { Pill } from "@/ui/Pill";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { batchText, foodBadge, STATUS_TONES } from "./foodWording";
import { useRouteFoodLog } from "./hooks/useRouteFoodLog";

const SYNC_NOTES = { sent: "", waiting: " · Waiting to sync", failed: " · Not sent" };

type ReadingRowProps = { log: FoodLog; reading: StandingFoodReading; readOnly: boolean };

function ReadingRow({ log, reading, readOnly }: ReadingRowProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(log.storeId);
  const sync = useSyncState(reading.id);
  const { original, replaced, note } = reading;
  const correct = () => router.navigate(`/food/${log.id}/reading?corrects=${original.id}`);
  return (
    <ListCard
      title={foodReadingText(reading)}
      detail={`${momentText(original.at)} · ${nameOf(original.userId)}${SYNC_NOTES[sync]}`}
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
    </ListCard>
  );
}

export function FoodLogScreen() {
  const { log, store, error } = useRouteFoodLog();
  const now = useNow();
  const online = useOnline();
  const unit = usePreferencesStore((preferences) => preferences.unit);
  const readOnly = usePlanRefusal("write") !== null;
  if (!log || !store) return <Awaiting title="Food" error={error} />;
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
    </PushedScreen>
  );
}
