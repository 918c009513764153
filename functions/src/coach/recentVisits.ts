import { VISITS_COMPARED, type RecentVisits, type Visit } from "@/domain/coach/visits";
import type { Inspection } from "@/domain/inspection";
import { getInOrg, list, recordsOfStore } from "../platform/database";

export const isVisit = (inspection: Inspection): inspection is Visit =>
  inspection.grade !== undefined;

/** A store's latest visits, or a given one and those before it. It needs no rollup. */
export async function recentVisits(
  place: { orgId: string; storeId: string },
  latest?: Visit,
): Promise<RecentVisits> {
  const newestFirst = recordsOfStore("inspections", place)
    .where("status", "==", "submitted")
    .orderBy("submittedAt", "desc")
    .limit(VISITS_COMPARED);
  const found = latest
    ? [latest, ...(await list(newestFirst.startAfter(latest.submittedAt)))]
    : await list(newestFirst);
  const visits = found.filter(isVisit).slice(0, VISITS_COMPARED);
  if (!visits[0]) return { visits, items: [] };
  const { items } = await getInOrg("templateVersions", place.orgId, visits[0].templateVersionId);
  return { visits, items };
}
