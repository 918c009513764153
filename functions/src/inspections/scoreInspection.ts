import { clamp } from "es-toolkit/math";
import { submittedOutcome } from "@/domain/inspection";
import { findInOrg, list, records, recordsOfStore } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import { reaction } from "../platform/trigger";

/** Scores exactly the listed answers, by the template version that the inspection began with. */
export const scoreInspection = reaction(
  "inspections",
  async ({ record: inspection, before, receivedAt }) => {
    const { id, orgId, storeId, submittedAt } = inspection;
    if (submittedAt === null || before?.status === "submitted") return;
    const [store, template, answers] = await Promise.all([
      findInOrg("stores", orgId, storeId),
      findInOrg("templateVersions", orgId, inspection.templateVersionId),
      list(recordsOfStore("inspectionAnswers", inspection).where("inspectionId", "==", id)),
    ]);
    if (!store || !template) return;

    const listed = new Set(inspection.itemIds);
    const results = new Map(answers.map((answer) => [answer.templateItemId, answer.result]));
    const outcome = submittedOutcome(template.items, (itemId) =>
      listed.has(itemId) ? results.get(itemId) : null,
    );
    const { at, date } = settleTime(submittedAt, inspection.date, receivedAt, store);
    // The start moves with the end, so a fast clock does not change how long the inspection took.
    const startedAt = clamp(inspection.startedAt - (submittedAt - at), 0, at);
    await records("inspections")
      .doc(id)
      .update({ ...outcome, startedAt, submittedAt: at, date });
  },
);
