import * as z from "zod/mini";
import { authoredRecord, idField, instantField, noteField } from "./fields";
import { GRADES, RESULTS, scoreAnswers, type Result } from "./scoring";
import { CATEGORIES, type Question } from "./template";

const draftAnswerSchema = z.partial(
  z.object({ result: z.nullable(z.enum(RESULTS)), note: z.string() }),
);
export type DraftAnswer = z.infer<typeof draftAnswerSchema>;

const outcomeSchema = z.object({
  scorePct: z.number(),
  grade: z.enum(GRADES),
  criticalFail: z.boolean(),
  /** Categories with nothing scorable are left out. */
  categoryPcts: z.partialRecord(z.enum(CATEGORIES), z.number()),
  failedItemIds: z.array(idField),
  passedItemIds: z.array(idField),
});
export type InspectionOutcome = z.infer<typeof outcomeSchema>;

export const inspectionSchema = z.object({
  ...authoredRecord,
  inspectorId: idField,
  templateVersionId: idField,
  status: z.enum(["draft", "submitted"]),
  startedAt: instantField,
  submittedAt: z.nullable(instantField),
  /** A draft's answers by item id, merged per field. Null once submitted. */
  draft: z.nullable(z.record(idField, draftAnswerSchema)),
  /** The items whose answers were submitted. The server scores exactly these. */
  itemIds: z.array(idField),
  // Only the server writes the outcome, a moment after the submit.
  ...z.partial(outcomeSchema).shape,
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const inspectionAnswerSchema = z.object({
  ...authoredRecord,
  userId: idField,
  inspectionId: idField,
  templateItemId: idField,
  result: z.enum(RESULTS),
  note: z.nullable(noteField),
});
export type InspectionAnswer = z.infer<typeof inspectionAnswerSchema>;

export function answerId(inspectionId: string, itemId: string): string {
  return `${inspectionId}_${itemId}`;
}

/** Null when nothing is scorable. */
export function inspectionOutcome(
  items: readonly Question[],
  resultOf: (itemId: string) => Result | null | undefined,
): InspectionOutcome | null {
  const answered = items.map((item) => ({ ...item, result: resultOf(item.id) }));
  const score = scoreAnswers(answered);
  if (!score) return null;
  const categoryPcts: InspectionOutcome["categoryPcts"] = {};
  for (const category of CATEGORIES) {
    const part = scoreAnswers(answered.filter((item) => item.category === category));
    if (part) categoryPcts[category] = part.scorePct;
  }
  const idsWith = (result: Result) =>
    answered.filter((item) => item.result === result).map((item) => item.id);
  return { ...score, categoryPcts, failedItemIds: idsWith("fail"), passedItemIds: idsWith("pass") };
}

/** Null too when a required item has no answer, since the rest could earn a grade that the store did not. */
export const submittedOutcome: typeof inspectionOutcome = (items, resultOf) =>
  items.some(({ id, required }) => required && !resultOf(id))
    ? null
    : inspectionOutcome(items, resultOf);
