import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useTask } from "@/hooks/useTask";
import { Button } from "@/ui/Button";
import { ask } from "@/ui/Dialog";
import { toast } from "@/ui/toast";

type ArchiveControlProps = {
  noun: string;
  subject: { name: string; archived: boolean };
  /** What archiving it will do. */
  consequence: string;
  onArchive: () => Promise<unknown>;
  onRestore: () => Promise<unknown>;
};

export function ArchiveControl({
  noun,
  subject,
  consequence,
  onArchive,
  onRestore,
}: ArchiveControlProps) {
  const { name, archived } = subject;
  const restore = useTask(async () => {
    await onRestore();
    toast(`${name} restored`);
  });
  const archive = useTask(async () => {
    const sure = await ask({
      title: `Archive ${name}?`,
      message: `${consequence} Its records stay, and you can restore it.`,
      confirmLabel: "Archive",
      destructive: true,
      icon: Archive,
    });
    if (!sure) return;
    await onArchive();
    toast(`${name} archived`);
  });
  return archived ? (
    <Button
      variant="secondary"
      icon={ArchiveRestore}
      label={`Restore ${noun}`}
      busy={restore.busy}
      onPress={restore.run}
    />
  ) : (
    <Button
      variant="dangerLink"
      icon={Archive}
      label={`Archive ${noun}`}
      busy={archive.busy}
      onPress={archive.run}
    />
  );
}
