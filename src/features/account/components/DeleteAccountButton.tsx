import Trash from "lucide-react-native/icons/trash";
import { useTask } from "@/hooks/useTask";
import type { Account } from "@/services/accounts";
import { deleteAccountWithoutOrganisation } from "@/stores/deleting";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";

type DeleteAccountButtonProps = { account: Account };

export function DeleteAccountButton({ account }: DeleteAccountButtonProps) {
  const { run, busy } = useTask(async () => {
    const sure = await ask({
      title: "Delete your account?",
      message: "Your email address is erased from Linewalk. This cannot be undone.",
      confirmLabel: "Delete",
      destructive: true,
      icon: Trash,
    });
    if (sure) await deleteAccountWithoutOrganisation(account);
  });
  return <Button variant="dangerLink" label="Delete my account" busy={busy} onPress={run} />;
}
