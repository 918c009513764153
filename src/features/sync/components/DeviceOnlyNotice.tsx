import { counted } from "@/domain/wording";
import { useTask } from "@/hooks/useTask";
import { discardUnsent } from "@/stores/unsentWork";
import { ask } from "@/ui/Dialog";
import { Notice } from "@/ui/Notice";
import { useUnsentWork } from "../hooks/useUnsentCounts";

/** Without a MediaStore, says that full-size photos stay here, and offers to free their space. */
export function DeviceOnlyNotice() {
  const { deviceOnly } = useUnsentWork();
  const erase = useTask(async () => {
    const sure = await ask({
      title: `Erase ${counted(deviceOnly.length, "full-size photo")}?`,
      message: "There is no other full-size copy. The previews stay with their records.",
      confirmLabel: "Erase",
      destructive: true,
    });
    if (sure) await Promise.all(deviceOnly.map(discardUnsent));
  });
  if (deviceOnly.length === 0) return null;
  return (
    <Notice
      tone="info"
      message={`${counted(deviceOnly.length, "full-size photo stays", "full-size photos stay")} on this device, because no photo storage is set up. Other people see previews.`}
      action={{ label: "Free space", onPress: erase.run, busy: erase.busy }}
    />
  );
}
