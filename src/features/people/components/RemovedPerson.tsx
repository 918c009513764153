import Trash from "lucide-react-native/icons/trash";
import { deleteRemovedPerson, restoreAccess } from "@/domain/access";
import { ROLE_NAMES, type User } from "@/domain/people";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { callServer } from "@/services/callServer";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { toast } from "@/ui/toast";
import { PersonHeading } from "./PersonHeading";

type RemovedPersonProps = { person: User };

export function RemovedPerson({ person }: RemovedPersonProps) {
  const { id: userId, displayName, role } = person;
  const leave = useLeaveGuard(false);
  const restoring = useTask(async () => {
    await callServer(restoreAccess, { userId });
    toast("Access restored");
  });
  const deletion = useTask(async () => {
    const sure = await ask({
      title: `Delete the data of ${displayName}?`,
      message:
        "Their account, name and email address are erased. Their records stay, under “Removed user”. This cannot be undone.",
      confirmLabel: "Delete their data",
      destructive: true,
      icon: Trash,
    });
    if (!sure) return;
    await callServer(deleteRemovedPerson, { userId });
    toast("Their data will be erased within a day");
    leave();
  });
  return (
    <PushedScreen
      title="No access"
      footer={<Button label="Restore access" busy={restoring.busy} onPress={restoring.run} />}
    >
      <PersonHeading person={person} />
      <Notice
        tone="warn"
        message={`Their access was removed. Restoring it gives back their role (${ROLE_NAMES[role]}) and their stores.`}
      />
      <Button
        label="Delete their data"
        variant="dangerLink"
        icon={Trash}
        busy={deletion.busy}
        onPress={deletion.run}
      />
    </PushedScreen>
  );
}
