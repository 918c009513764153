import { randomUUID } from "node:crypto";
import { actionIdFor } from "@/domain/action";
import { raisingByHand } from "@/domain/actionSteps";
import { HOUR, localDate } from "@/domain/calendar";
import { answerId } from "@/domain/inspection";
import { checkReading } from "@/domain/temperature";

// Valid records, as a phone would write them. The last argument overrides any field.

export function stamp(author, store, at = Date.now()) {
  const date = localDate(at, store.timezone);
  return {
    id: `${author.id}_${randomUUID()}`,
    orgId: store.orgId,
    storeId: store.id,
    date,
    deviceAt: at,
  };
}

export function reading(
  author,
  store,
  equipment,
  { value = 38, unit = "F", at = Date.now(), ...fields } = {},
) {
  const verdict = checkReading(value, unit, equipment);
  return {
    ...stamp(author, store, at),
    ...verdict,
    userId: author.id,
    equipmentId: equipment.id,
    equipmentName: equipment.name,
    minC: equipment.minC,
    maxC: equipment.maxC,
    enteredValue: value,
    enteredUnit: unit,
    correctiveNote: verdict.outOfRange ? "Moved the food" : null,
    correctsId: null,
    reason: null,
    loggedAt: at,
    ...fields,
  };
}

export function draft(author, store, templateVersionId, { at = Date.now(), ...fields } = {}) {
  return {
    ...stamp(author, store, at),
    ...{
      inspectorId: author.id,
      templateVersionId,
      status: "draft",
      startedAt: at,
      submittedAt: null,
    },
    ...{ draft: {}, itemIds: [], ...fields },
  };
}

/** A submitted inspection with its answers, from { itemId: result }. `writes` is the whole batch. */
export function submitted(
  author,
  store,
  templateVersionId,
  results,
  { at = Date.now(), ...fields } = {},
) {
  const inspection = draft(author, store, templateVersionId, {
    ...{ at, status: "submitted", submittedAt: at, draft: null, itemIds: Object.keys(results) },
    ...fields,
  });
  const answers = Object.entries(results).map(([templateItemId, result]) => ({
    ...stamp(author, store, at),
    ...{
      id: answerId(inspection.id, templateItemId),
      userId: author.id,
      inspectionId: inspection.id,
    },
    ...{ templateItemId, result, note: result === "fail" ? "Seen on the line" : null },
  }));
  return {
    inspection,
    answers,
    writes: [
      ["inspections", inspection],
      ...answers.map((answer) => ["inspectionAnswers", answer]),
    ],
  };
}

export function actionEvent(author, store, actionId, type, { at = Date.now(), ...fields } = {}) {
  return {
    ...stamp(author, store, at),
    ...{
      userId: author.id,
      role: author.role,
      actionId,
      type,
      reopenId: null,
      terms: {},
      source: null,
    },
    ...{ note: type === "done" ? "Fixed" : null, at, ...fields },
  };
}

export function manualRaise(
  author,
  store,
  assignee,
  { at = Date.now(), title = "Fix the gasket", dueAt = at + HOUR, ...fields } = {},
) {
  const event = actionEvent(author, store, "", "raised", {
    at,
    ...raisingByHand({ title, assigneeId: assignee.id, dueAt }, ""),
  });
  return { ...event, actionId: actionIdFor(event, "manual", event.id), ...fields };
}

export function checklistTick(author, store, { at = Date.now(), ...fields } = {}) {
  return {
    ...stamp(author, store, at),
    userId: author.id,
    kind: "opening",
    lineId: "walk",
    done: true,
    at,
    ...fields,
  };
}

export function timing(
  author,
  store,
  { at = Date.now(), seconds = 200, targetSeconds = 240, ...fields } = {},
) {
  return {
    ...stamp(author, store, at),
    ...{
      userId: author.id,
      inspectionId: null,
      lane: "drive_thru",
      startedAt: at - seconds * 1000,
      endedAt: at,
    },
    ...{
      seconds,
      targetSeconds,
      overTarget: seconds > targetSeconds,
      estimated: false,
      note: null,
      ...fields,
    },
  };
}

export function photo(author, store, { at = Date.now(), ...fields } = {}) {
  return {
    ...stamp(author, store, at),
    ...{ userId: author.id, ownerType: "log", ownerId: `${author.id}_reading`, inspectionId: null },
    ...{ storageKey: null, uploadState: "pending", preview: "/9j/", takenAt: at, ...fields },
  };
}

/** These results and N/A for every other item, since an incomplete inspection gets no grade. */
export const completed = (items, results) => ({
  ...Object.fromEntries(items.map(({ id }) => [id, "na"])),
  ...results,
});
