import { errorMessage } from "@/domain/errors";
import { usePlanRefusal } from "@/stores/plan";
import { Button } from "@/ui/Button";
import { ButtonGrid } from "@/ui/ButtonGrid";
import { Notice } from "@/ui/Notice";
import type { Saving } from "../hooks/useEditForm";

type SaveFooterProps = { label: string; saving: Saving };

export function SaveFooter({ label, saving }: SaveFooterProps) {
  const readOnly = usePlanRefusal("write");
  if (saving.error?.code === "conflict") {
    return (
      <>
        <Notice message="Another admin changed this while you were editing. Show their version in place of yours, or save yours over it." />
        <ButtonGrid>
          <Button
            label="Show theirs"
            variant="secondary"

            onPress={saving.showTheirs}
          />
          <Button label="Save mine" onPress={saving.saveOverTheirs} />
        </ButtonGrid>
      </>
    );
  }
  return (
    <>
      <Notice message={saving.error?.message ?? (readOnly && errorMessage(readOnly))} />
      {saving.invalid && <Notice message="Not saved yet. Correct what is marked above." />}
      <Button label={label} busy={saving.busy} onPress={saving.save} />
    </>
  );
}
