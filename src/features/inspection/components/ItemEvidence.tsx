import { gapIn } from "@/domain/draft";
import { noteProblem } from "@/domain/fields";
import type { Question } from "@/domain/template";
import { answerItem } from "@/stores/inspecting";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { TextField } from "@/ui/TextField";

type ItemEvidenceProps = { draftId: string; item: Question; pointedAt: boolean };

export function ItemEvidence({ draftId, item, pointedAt }: ItemEvidenceProps) {
  const answer = useDraftsStore(({ drafts }) => drafts[draftId]?.answers[item.id]);
  const note = answer?.note ?? "";
  const lacking = pointedAt && gapIn(item, answer, false) === "needs-evidence";
  return (
    <TextField
      label="Note"
      hideLabel
      multiline
      placeholder={answer?.result === "fail" ? "What did you see?" : "Add a note"}
      value={note}
      onChangeText={(text) => answerItem(draftId, item.id, { note: text })}
      error={lacking ? "A failed item needs a note." : noteProblem(note)}
    />
  );
}
