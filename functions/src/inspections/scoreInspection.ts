import { clamp } from "es-toolkit/math";
import { findInOrg, records } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import { reaction } from "../platform/trigger";
import { readOutcome } from "./readOutcome";

export const scoreInspection = reaction(
  "inspections",
  async ({ record: inspection, before, receivedAt }) => {
    const { id, orgId, storeId, submittedAt } = inspection;
    if (submittedAt === null || before?.status === "submitted") return;
    const [store, outcome] = await Promise.all([
      findInOrg("stores", orgId, storeId),
      readOutcome(inspection),
    ]);
    if (!store) return;

    const { at, date } = settleTime(submittedAt, inspection.date, receivedAt, store);
    // The start moves with the end, so a fast clock does not change how long the inspection took.
    const startedAt = clamp(inspection.startedAt - (submittedAt - at), 0, at);
    await records("inspections")
      .doc(id)
      .update({ ...outcome, startedAt, submittedAt: at, date });
  },
);
