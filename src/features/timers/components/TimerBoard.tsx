import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { View } from "react-native";
import type { Store } from "@/domain/store";
import { LANE_NAMES, LANES, secondsText } from "@/domain/timing";
import { useDraftIdIn } from "@/features/inspection/hooks/useDraftIdIn";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useTask } from "@/hooks/useTask";
import { tick } from "@/lib/haptics";
import { useWorkableStores } from "@/stores/chain";
import { useOnline } from "@/stores/useDeviceStore";
import { prefer, usePreferencesStore } from "@/stores/usePreferencesStore";
import { startTimer, useTimersStore, useTimerTarget } from "@/stores/useTimersStore";
import { useTimings } from "@/stores/useTimingsStore";
import { Button } from "@/ui/Button";
import { CardList } from "@/ui/CardList";
import { CheckRow } from "@/ui/CheckRow";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { Section } from "@/ui/Section";
import { LaneFigures } from "./LaneFigures";
import { RunningCard } from "./RunningCard";
import { TimingCard } from "./TimingCard";

type TimerBoardProps = { store: Store };

export function TimerBoard({ store }: TimerBoardProps) {
  const lane = usePreferencesStore((preferences) => preferences.lane);
  const targetSeconds = useTimerTarget(lane);
  const timers = useTimersStore((state) => state.timers);
  const draftId = useDraftIdIn(store.id);
  const [attaching, setAttaching] = useState(true);
  const workable = useWorkableStores().some(({ id }) => id === store.id);
  const online = useOnline();
  const { today } = useStoreClock(store.id);
  const timings = useTimings().filter(
    (timing) => timing.storeId === store.id && timing.date === today,
  );
  const start = useTask(() => {
    tick();
    return startTimer(store, { lane, targetSeconds, inspectionId: attaching ? draftId : null });
  });
  return (
    <PushedScreen
      title="Timers"
      scrolls={false}
      footer={
        <>
          <ChoiceChips
            label="Lane"
            choices={LANES}
            nameOf={(each) => LANE_NAMES[each]}
            value={lane}
            onChange={(each) => prefer({ lane: each })}
          />
          {workable ? (
            <Button label="Start" icon={Play} onPress={start.run} />
          ) : (
            <Notice
              tone="warn"
              message={`${store.name} is no longer among your stores. Go back to choose another.`}
            />
          )}
        </>
      }
    >
      <CardList
        data={timings}
        renderItem={({ item }) => <TimingCard timing={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            {draftId !== null && (
              <CheckRow
                label="Attach to the inspection under way"
                checked={attaching}
                onPress={() => setAttaching(!attaching)}
              />
            )}
            {timers.map((timer) => (
              <RunningCard key={timer.id} timer={timer} />
            ))}
            {timers.length === 0 && (
              <Hint>{`Tap Start as each order begins; several can run at once. The ${LANE_NAMES[lane].toLowerCase()} target is ${secondsText(targetSeconds)}.`}</Hint>
            )}
            <Section title={`Today at ${store.name}`}>
              <LaneFigures timings={timings} />
              {timings.some((timing) => timing.estimated) && (
                <Hint>Estimates are left out of these figures.</Hint>
              )}
              {!online && (
                <Hint>Offline, these count only the timings that this device holds.</Hint>
              )}
            </Section>
          </View>
        }
      />
    </PushedScreen>
  );
}
