import { inspectionBriefing } from "@/domain/coach/inspectionFacts";
import type { Visit } from "@/domain/coach/visits";
import { summariseInspection } from "@/domain/coachNote";
import { AppError } from "@/domain/errors";
import { canSeeStore } from "@/domain/people";
import { derivedId, getInOrg } from "../platform/database";
import { operation } from "../platform/operation";
import { reaction } from "../platform/trigger";
import type { CoachWriter } from "./coachWriter";
import { isVisit, recentVisits } from "./recentVisits";
import { writeNote } from "./writeNote";

function summarise(visit: Visit, writer: CoachWriter): Promise<void> {
  const { id: refId, orgId, storeId, date } = visit;
  const kind = "inspection_summary";
  const key = { id: derivedId(orgId, storeId, kind, refId), orgId, storeId, refId, date };
  return writeNote({ ...key, kind }, writer, async () =>
    inspectionBriefing(await recentVisits(visit, visit)),
  );
}

export const summariseOnceScored = reaction("inspections", async ({ record, before, services }) => {
  if (isVisit(record) && before && !isVisit(before)) await summarise(record, services.coachWriter);
});

export const summariseOnRequest = operation(
  summariseInspection,
  async ({ inspectionId }, { me, services }) => {
    const inspection = await getInOrg("inspections", me.orgId, inspectionId);
    if (!canSeeStore(me, inspection.storeId)) throw new AppError("not-found");
    if (isVisit(inspection)) await summarise(inspection, services.coachWriter);
    return null;
  },
);
