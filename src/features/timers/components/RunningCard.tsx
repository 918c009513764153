import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { noteProblem } from "@/domain/fields";
import { LANE_NAMES, secondsText } from "@/domain/timing";
import { useTask } from "@/hooks/useTask";
import { tick } from "@/lib/haptics";
import { cancelTimer, noteTimer, stopTimer, type RunningTimer } from "@/stores/useTimersStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { Hint } from "@/ui/Hint";
import { IconButton } from "@/ui/IconButton";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { TONES } from "@/ui/theme";
import { useElapsed } from "../hooks/useElapsed";
import { paceOf } from "../pace";

type RunningCardProps = { timer: RunningTimer };

export function RunningCard({ timer }: RunningCardProps) {
  const { seconds, estimated } = useElapsed(timer);
  const pace = paceOf(seconds > timer.targetSeconds);
  const tone = TONES[pace.tone];
  const stop = useTask(() => {
    tick();
    return stopTimer(timer);
  });
  const cancel = useTask(async () => {
    const sure = await ask({
      title: "Cancel this timer?",
      message: "Its time will not be saved.",
      confirmLabel: "Cancel timer",
      cancelLabel: "Keep timing",
      destructive: true,
    });
    if (sure) await cancelTimer(timer);
  });
  const stoppedLabel = timer.saved ? "Saved" : "Save";
  return (
    <View
      role="group"
      aria-label={`${LANE_NAMES[timer.lane]} timer`}
      className={`gap-3 rounded-xl border p-4 ${tone.card} ${tone.border}`}
    >
      <View className="flex-row items-start">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-4">
          <Text
            role="timer"
            className={`text-5xl font-bold tabular-nums leading-[56px] ${tone.text}`}
          >
            {secondsText(seconds)}
          </Text>
          <View className="shrink">
            <Text
              className={`text-base font-semibold ${tone.text}`}
            >{`${pace.label}${estimated ? " · Estimate" : ""}`}</Text>
            <Hint>{`${LANE_NAMES[timer.lane]} · ${secondsText(timer.targetSeconds)}`}</Hint>
          </View>
        </View>
        <View className="-mr-2 -mt-2">
          <IconButton
            icon={X}
            label="Cancel this timer"
            disabled={timer.saved}
            onPress={cancel.run}
          />
        </View>
      </View>
      <ProgressBar
        label="Share of the target used"
        tone={pace.tone}
        percent={Math.min(100, (seconds / timer.targetSeconds) * 100)}
      />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TextField
            label="Order note"
            hideLabel
            placeholder="Order note"
            readOnly={timer.saved}
            value={timer.note}
            onChangeText={(note) => noteTimer(timer, note)}
            error={noteProblem(timer.note)}
          />
        </View>
        <Button
          label={timer.end ? stoppedLabel : "Stop"}
          className="w-2/5"
          disabled={timer.saved}
          onPress={stop.run}
        />
      </View>
    </View>
  );
}
