import { actionIdFor } from "@/domain/action";
import { DAY } from "@/domain/calendar";
import { answerId } from "@/domain/inspection";
import { actionEvent } from "./builders";

export function itemRaise(manager, store, inspection, itemId, title = itemId) {
  const sourceId = answerId(inspection.id, itemId);
  const at = inspection.submittedAt + 1;
  return actionEvent(manager, store, actionIdFor(inspection, "answer", sourceId), "raised", {
    at,
    terms: { title, assigneeId: manager.id, dueAt: at + 7 * DAY },
    source: {
      ...{ sourceType: "answer", sourceId, inspectionId: inspection.id },
      ...{ subjectId: itemId, critical: false },
    },
  });
}

/** The manager does their own action, and verifies it at this instant. */
export function fixEvents(manager, store, actionId, at, note = "Fixed") {
  return [
    actionEvent(manager, store, actionId, "done", { at: at - 1, note }),
    actionEvent(manager, store, actionId, "verified", { at }),
  ];
}
