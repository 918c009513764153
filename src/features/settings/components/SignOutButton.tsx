import LogOut from "lucide-react-native/icons/log-out";
import { counted } from "@/domain/wording";
import { useUnsentCounts } from "@/features/sync/hooks/useUnsentCounts";
import { useTask } from "@/hooks/useTask";
import { signOut } from "@/stores/session";
import { useOnline } from "@/stores/useDeviceStore";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";

export function SignOutButton() {
  const { waiting, failed } = useUnsentCounts();
  const online = useOnline();
  const leave = useTask(async () => {
    const warnings = [
      waiting + failed > 0 &&
        `Your unsent work (${counted(waiting + failed, "item")}) stays on this device, and is sent when you sign in here again.`,
      !online && "You are offline, and signing in needs a connection.",
    ].filter(Boolean);
    const sure =
      warnings.length === 0 ||
      (await ask({
        title: "Sign out?",
        message: warnings.join(" "),
        confirmLabel: "Sign out",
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
