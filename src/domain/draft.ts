import { sumBy } from "es-toolkit/math";
import { mapValues, omitBy, pickBy } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { noteProblem } from "./fields";
import { answerId, type DraftAnswer, type Inspection, type InspectionAnswer } from "./inspection";
import type { Question } from "./template";

export type DraftAnswers = Record<string, DraftAnswer>;

/** An inspection under way, as the device keeps it. */
export interface Draft extends Pick<
  Inspection,
  "id" | "orgId" | "storeId" | "inspectorId" | "templateVersionId" | "startedAt" | "date"
> {
  answers: DraftAnswers;
  /** The fields changed here that the server has not confirmed. */
  unsent: DraftAnswers;
  editedAt: number;
  /** The deviceAt of the server's copy when it was last merged in. Null until one has been seen. */
  mergedAt: number | null;
}

function mergeAnswers(base: DraftAnswers, changes: DraftAnswers): DraftAnswers {
  return { ...base, ...mapValues(changes, (change, itemId) => ({ ...base[itemId], ...change })) };
}

export function withAnswer(draft: Draft, itemId: string, change: DraftAnswer, at: number): Draft {
  return {
    ...draft,
    answers: mergeAnswers(draft.answers, { [itemId]: change }),
    unsent: mergeAnswers(draft.unsent, { [itemId]: change }),
    editedAt: Math.max(at, draft.editedAt + 1),
  };
}

function omitFields(
  answers: DraftAnswers,
  goes: (itemId: string, field: keyof DraftAnswer) => boolean,
): DraftAnswers {
  const left = mapValues(answers, (fields, itemId) =>
    omitBy(fields, (_value, field) => goes(itemId, field)),
  );
  return pickBy(left, (fields) => Object.keys(fields).length > 0) as DraftAnswers;
}

/** Clears what the server confirmed, unless it was changed again meanwhile. */
export function withConfirmed(draft: Draft, confirmed: DraftAnswers): Draft {
  const { unsent } = draft;
  return {
    ...draft,
    unsent: omitFields(unsent, (id, field) => confirmed[id]?.[field] === unsent[id]?.[field]),
  };
}

/** Takes in the server's copy, which another of the author's devices may have changed. */
export function withServerCopy(local: Draft | undefined, copy: Inspection): Draft {
  const { id, orgId, storeId, inspectorId, templateVersionId, startedAt, date, deviceAt } = copy;
  const theirs = copy.draft ?? {};
  // A draft that one device discarded and another went on with comes back with only the changes.
  const lacking = omitFields(local?.answers ?? {}, (item, field) => field in (theirs[item] ?? {}));
  const unsent = mergeAnswers(lacking, local?.unsent ?? {});
  const merged = {
    id,
    orgId,
    storeId,
    inspectorId,
    templateVersionId,
    startedAt,
    date,
    answers: mergeAnswers(theirs, unsent),
    unsent,
    editedAt: Math.max(local?.editedAt ?? 0, deviceAt),
    mergedAt: deviceAt,
  };
  // Content decides, because a repeated write brings an old deviceAt back over newer answers.
  return local && isEqual(local, merged) ? local : merged;
}

/** The trigger that scores a submit is sent the draft too, and is dropped if that is too large. */
export const MOST_SYNCED_NOTES = 50_000;

/** Notes that have outgrown the draft's document stay unsent, and go as answers with the submit. */
function changesToSync(answers: DraftAnswers, unsent: DraftAnswers): DraftAnswers {
  const noted = sumBy(Object.values(answers), ({ note = "" }) => note.length);
  if (noted <= MOST_SYNCED_NOTES) return unsent;
  // Each item keeps a field, because merging an empty map erases what the server holds.
  return mapValues(unsent, (_fields, itemId) => ({ result: answers[itemId]?.result ?? null }));
}

/** The one write that a draft syncs as. It holds only what changed, so it merges per field. */
export function draftWrite({
  answers,
  mergedAt: _mergedAt,
  unsent,
  editedAt,
  ...header
}: Draft): Inspection {
  return {
    ...header,
    deviceAt: editedAt,
    status: "draft",
    submittedAt: null,
    draft: changesToSync(answers, unsent),
    itemIds: [],
  };
}

export function submission(draft: Draft, items: readonly Question[], at: number, date: string) {
  const deviceAt = Math.max(at, draft.editedAt + 1);
  const { orgId, storeId, inspectorId: userId } = draft;
  const answers = items.flatMap(({ id }): InspectionAnswer[] => {
    const { result, note } = draft.answers[id] ?? {};
    if (!result) return [];
    const stamp = { id: answerId(draft.id, id), orgId, storeId, userId, date, deviceAt };
    return [
      { ...stamp, inspectionId: draft.id, templateItemId: id, result, note: note?.trim() || null },
    ];
  });
  const inspection: Inspection = {
    ...draftWrite(draft),
    date,
    deviceAt,
    status: "submitted",
    submittedAt: deviceAt,
    draft: null,
    itemIds: answers.map((answer) => answer.templateItemId),
  };
  return { inspection, answers };
}

export type Gap = "unanswered" | "needs-evidence" | "note-too-long";

/** What keeps this item from being submitted, if anything. */
export function gapIn(
  item: Question,
  answer: DraftAnswer | undefined,
  hasPhoto: boolean,
): Gap | null {
  const note = answer?.note?.trim();
  // An optional item with a note or a photo needs an answer too, or they would be dropped.
  if (!answer?.result) return item.required || note || hasPhoto ? "unanswered" : null;
  if (note) return noteProblem(note) ? "note-too-long" : null;
  return answer.result === "fail" && !hasPhoto ? "needs-evidence" : null;
}
