import { View } from "react-native";
import { dateText } from "@/domain/calendar";
import { CHECKLIST_DEADLINES } from "@/domain/checklist";
import type { DueChecklist } from "@/domain/dueLogs";
import type { Store } from "@/domain/store";
import { useNow } from "@/stores/useDeviceStore";
import { Hint } from "@/ui/Hint";
import { Pill } from "@/ui/Pill";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { checklistBadge } from "../dutyBadge";

type ChecklistProgressProps = { store: Store; checklist: DueChecklist; loaded: boolean };

export function ChecklistProgress({ store, checklist, loaded }: ChecklistProgressProps) {
  const now = useNow();
  const { items, date, kind } = checklist.log;
  const done = items.filter((item) => item.done).length;
  const deadline = checklist.required ? ` · due by ${CHECKLIST_DEADLINES[kind]}` : "";
  return (
    <View role="group" aria-label="Progress" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text className="text-2xl font-bold text-gray-900">{`${done} of ${items.length}`}</Text>
        <Pill {...checklistBadge(checklist, now, loaded)} />
      </View>
      <ProgressBar
        label="Lines ticked"
        percent={(100 * done) / items.length}
        tone={done === items.length ? "good" : "info"}
      />
      <Hint>{`${store.name} · ${dateText(date, "ddd, MMM D")}${deadline}`}</Hint>
    </View>
  );
}
