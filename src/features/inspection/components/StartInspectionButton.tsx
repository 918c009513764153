import type { Store } from "@/domain/store";
import { Button } from "@/ui/Button";
import { useStartInspection } from "../hooks/useStartInspection";

type StartInspectionButtonProps = { store: Store; className?: string };

export function StartInspectionButton({ store, className }: StartInspectionButtonProps) {
  const { start, resumes } = useStartInspection(store);
  return (
    <Button
      label={resumes ? "Resume inspection" : "Start inspection"}
      busy={start.busy}
      onPress={start.run}
      className={className}
    />
  );
}
