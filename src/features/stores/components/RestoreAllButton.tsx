import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { Store } from "@/domain/store";
import { restoreStore } from "@/domain/storeEditing";
import { counted } from "@/domain/wording";
import { useTask } from "@/hooks/useTask";
import { callServer } from "@/services/callServer";
import { useWorkableStores } from "@/stores/chain";
import { requirePlan } from "@/stores/plan";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { toast } from "@/ui/toast";

type RestoreAllButtonProps = { stores: Store[] };

/** For a chain that comes back from Starter. */
export function RestoreAllButton({ stores }: RestoreAllButtonProps) {
  const active = useWorkableStores().length;
  const these = counted(stores.length, "store");
  const { run, busy } = useTask(async () => {
    requirePlan({ activeStores: active + stores.length });
    const sure = await ask({
      title: `Restore ${these}?`,
      message: "Their checklists and temperature checks fall due again from now.",
      confirmLabel: "Restore",
      icon: ArchiveRestore,
    });
    if (!sure) return;
    for (const { id } of stores) await callServer(restoreStore, { storeId: id });
    toast(`${these} restored`);
  });
  return (
    <Button
      variant="secondary"
      icon={ArchiveRestore}
      label={`Restore these ${these}`}
      busy={busy}
      onPress={run}
    />
  );
}
