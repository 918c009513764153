import { View } from "react-native";
import type { ChecklistItem, ChecklistLog } from "@/domain/checklist";
import type { Store } from "@/domain/store";
import { useStoreClock } from "@/hooks/useStoreClock";
import { useTask } from "@/hooks/useTask";
import { tick } from "@/lib/haptics";
import { useNames } from "@/stores/chain";
import { useSyncState } from "@/stores/ownRecords";
import { toggleLine } from "@/stores/useChecklistLogsStore";
import { CheckRow } from "@/ui/CheckRow";
import { FieldError } from "@/ui/FieldError";

type ChecklistRowProps = {
  store: Store;
  log: ChecklistLog;
  item: ChecklistItem;
  editable: boolean;
};

export function ChecklistRow({ store, log, item, editable }: ChecklistRowProps) {
  const nameOf = useNames();
  const { momentText } = useStoreClock(store.id);
  const failed = useSyncState(item.tick?.id ?? "") === "failed";
  const toggle = useTask(() => toggleLine(store, log, item).then(tick), "inline");
  // Every row has this line, so that a tick does not move the rows below it.
  const detail = item.tick
    ? `${item.done ? "" : "Unticked by "}${nameOf(item.tick.userId)} · ${momentText(item.tick.at)}`
    : "Not ticked";
  return (
    <View className="gap-1">
      <CheckRow
        label={item.text}
        detail={detail}
        checked={item.done}
        disabled={!editable}
        onPress={toggle.run}
      />
      <FieldError
        message={failed ? "Could not be sent. See Unsent work." : toggle.error?.message}
      />
    </View>
  );
}
