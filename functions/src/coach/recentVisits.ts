import { mapAsync } from "es-toolkit/array";
import { VISITS_COMPARED, type RecentVisits, type Visit } from "@/domain/coach/visits";
import type { Inspection } from "@/domain/inspection";
import { fixesThatCameBackIn } from "../actions/judgeFixes";
import { readOutcome } from "../inspections/readOutcome";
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
  // Of two that arrive together, the later can be scored first.
  const scored = await mapAsync(found, async (each): Promise<Inspection> =>
    each.grade === undefined ? { ...each, ...(await readOutcome(each)) } : each,
  );
  const visits = scored.filter(isVisit).slice(0, VISITS_COMPARED);
  const [visit] = visits;
  if (!visit) return { visits, items: [], cameBack: [] };
  const [{ items }, store] = await Promise.all([
    getInOrg("templateVersions", place.orgId, visit.templateVersionId),
    getInOrg("stores", place.orgId, place.storeId),
  ]);
  return { visits, items, cameBack: await fixesThatCameBackIn(visit, store) };
}
