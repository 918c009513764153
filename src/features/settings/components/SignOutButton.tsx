import LogOut from "lucide-react-native/icons/log-out";
import { counted } from "@/domain/wording";
import { unfinishedText } from "@/features/sync/unfinishedText";
import { useTask } from "@/hooks/useTask";
import { queueDrafts } from "@/stores/draftSync";
import { signOut } from "@/stores/session";
import { unfinishedWork } from "@/stores/unfinishedWork";
import { unsentWork } from "@/stores/unsentWork";
import { useOnline } from "@/stores/useDeviceStore";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";

export function SignOutButton() {
  const online = useOnline();
  const leave = useTask(async () => {
    await queueDrafts();
    const { waiting, failed, unreadable } = unsentWork();
    const unsent = waiting.length + failed.length + unreadable;
    const unfinished = unfinishedText(unfinishedWork());
    const losing = Object.values(useDraftsStore.getState().unstored).includes("failed");
    const warnings = [
      losing && "This device could not store your latest answers, and signing out may lose them.",
      unsent > 0 &&
        `Your unsent work (${counted(unsent, "item")}) stays on this device, and is sent when you sign in here again.`,
      unfinished &&
        `Your unfinished work has ${unfinished} only on this device. Sign in here again to finish and send it.`,
      !online && "You are offline, and signing in needs a connection.",
    ].filter(Boolean);
    const sure =
      warnings.length === 0 ||
      (await ask({
        title: "Sign out?",
        message: warnings.join(" "),
        confirmLabel: "Sign out",
        destructive: losing,
        icon: LogOut,
      }));
    if (sure) await signOut();
  });
  return (
    <Button
      label="Sign out"
      variant="secondary"
      icon={LogOut}
      busy={leave.busy}
      onPress={leave.run}
    />
  );
}
