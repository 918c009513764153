import { localDate } from "@/domain/calendar";
import { draftWrite, submission, withAnswer, type Draft } from "@/domain/draft";
import type { DraftAnswer } from "@/domain/inspection";
import type { Store } from "@/domain/store";
import type { TemplateVersion } from "@/domain/template";
import { counted } from "@/domain/wording";
import { afterPaint } from "@/lib/afterPaint";
import { submittedElsewhere } from "@/services/outbox/outboxUnit";
import { queueDraftsSoon } from "./draftSync";
import { stampFor } from "./ownRecords";
import { requirePlan } from "./plan";
import { draftById, dropDraft, showDraft, storeDraft } from "./useDraftsStore";
import { discardWork, saveWork, unitOf } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";
import { currentTemplate, keepTemplate } from "./useTemplatesStore";

/** Resolves with the new draft's id, once it and its template are on the device. */
export async function startInspection(store: Store): Promise<string> {
  requirePlan("write");
  const template = await currentTemplate();
  await keepTemplate(template);
  const { deviceAt, ...stamp } = stampFor(store);
  showDraft({
    ...stamp,
    inspectorId: currentUser().id,
    templateVersionId: template.id,
    startedAt: deviceAt,
    editedAt: deviceAt,
    answers: {},
    unsent: {},
    mergedAt: null,
  });
  await storeDraft(stamp.id).catch(async (error: unknown) => {
    await dropDraft(stamp.id);
    throw error;
  });
  return stamp.id;
}

export function answerItem(draftId: string, itemId: string, change: DraftAnswer): void {
  const draft = draftById(draftId);
  if (!draft) return;
  showDraft(withAnswer(draft, itemId, change, Date.now()));
  // The write follows the paint. If it fails, the run screen says so from the store's state.
  afterPaint(() => storeDraft(draftId).catch(() => {}));
  queueDraftsSoon();
}

export async function submitInspection(
  draft: Draft,
  template: TemplateVersion,
  zone: string,
): Promise<void> {
  const now = Date.now();
  const { inspection, answers } = submission(draft, template.items, now, localDate(now, zone));
  await saveWork({
    id: draft.id,
    label: `Inspection with ${counted(answers.length, "answer")}`,
    writes: [
      { collection: "inspections", record: inspection },
      ...answers.map((record) => ({ collection: "inspectionAnswers" as const, record })),
    ],
  });
  await dropDraft(draft.id);
}

export async function discardDraft(draft: Draft): Promise<void> {
  const unit = unitOf(draft.id);
  if (unit && submittedElsewhere(unit) && (await discardWork(unit))) return;
  // A draft without answers has never been sent.
  if (Object.keys(draft.answers).length > 0) {
    await saveWork({
      id: draft.id,
      label: "Discarded inspection draft",
      writes: [{ collection: "inspections", record: draftWrite(draft), remove: true }],
    });
  }
  await dropDraft(draft.id);
}
