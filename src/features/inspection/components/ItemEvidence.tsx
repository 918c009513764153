import { gapIn } from "@/domain/draft";
import { noteProblem } from "@/domain/fields";
import { answerId } from "@/domain/inspection";
import type { Question } from "@/domain/template";
import { PhotoStrip } from "@/features/photos/components/PhotoStrip";
import { answerItem } from "@/stores/inspecting";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { useAnswerHasPhoto } from "@/stores/usePhotosStore";
import { TextField } from "@/ui/TextField";

type ItemEvidenceProps = { draftId: string; item: Question; pointedAt: boolean };

export function ItemEvidence({ draftId, item, pointedAt }: ItemEvidenceProps) {
  const answer = useDraftsStore(({ drafts }) => drafts[draftId]?.answers[item.id]);
  const storeId = useDraftsStore(({ drafts }) => drafts[draftId]?.storeId);
  const hasPhoto = useAnswerHasPhoto(draftId, item.id);
  if (storeId === undefined) return null;
  const note = answer?.note ?? "";
  const lacking = pointedAt && gapIn(item, answer, hasPhoto) === "needs-evidence";
  return (
    <>
      <TextField
        label="Note"
        hideLabel
        multiline
        placeholder={answer?.result === "fail" ? "What did you see?" : "Add a note"}
        value={note}
        onChangeText={(text) => answerItem(draftId, item.id, { note: text })}
        error={lacking ? "A failed item needs a note or a photo." : noteProblem(note)}
      />
      <PhotoStrip
        storeId={storeId}
        ownerType="answer"
        ownerId={answerId(draftId, item.id)}
        inspectionId={draftId}
        label={item.text}
        hold={{ workId: draftId, form: null }}
      />
    </>
  );
}
