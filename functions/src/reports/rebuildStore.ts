import type { Query } from "firebase-admin/firestore";
import { dayEntry, type DaySources } from "@/domain/reports/dayEntry";
import { rollupId, withDays } from "@/domain/reports/rollup";
import {
  markedMonths,
  marksToCome,
  type MarkedMonth,
  type RollupMark,
} from "@/domain/reports/rollupMark";
import type { Store } from "@/domain/store";
import {
  findInOrg,
  getInOrg,
  list,
  records,
  recordsOfOrg,
  recordsOfStore,
} from "../platform/database";
import { listWhereIn } from "../platform/listWhereIn";
import { leaveMarks, unlessOvertaken } from "./marks";

async function readSources({ id: storeId, orgId }: Store, dates: string[]): Promise<DaySources> {
  const place = { orgId, storeId };
  const onDates = <Record>(query: Query<Record>) => listWhereIn(query, "date", dates);
  const [org, store, equipment, templates, ...ofDays] = await Promise.all([
    getInOrg("organisations", orgId, orgId),
    getInOrg("stores", orgId, storeId),
    list(recordsOfStore("equipment", place)),
    list(recordsOfOrg("checklistTemplates", orgId)),
    onDates(recordsOfStore("tempLogs", place)),
    onDates(recordsOfStore("checklistLogs", place)),
    onDates(recordsOfStore("inspections", place).where("status", "==", "submitted")),
    onDates(recordsOfStore("timerSessions", place)),
    onDates(recordsOfStore("actions", place)),
  ]);
  const [tempLogs, checklistLogs, inspections, timerSessions, actions] = ofDays;
  const settings = { org, store, equipment, templates };
  return { ...settings, tempLogs, checklistLogs, inspections, timerSessions, actions };
}

/**
 * The rollup is read before anything that goes into it, and written only if it has not changed, so
 * an older reading of the records never replaces a newer one. False if another run got there first.
 */
async function rebuildMonth(
  store: Store,
  { month, dates, afresh }: MarkedMonth,
  now: number,
): Promise<boolean> {
  const snapshot = await records("rollups").doc(rollupId(store, month)).get();
  const sources = await readSources(store, dates);
  const days = dates.map((date) => dayEntry(date, sources));
  const rollup = withDays(
    { store: sources.store, month, stored: snapshot.data(), afresh },
    days,
    now,
  );
  const { ref, updateTime: lastUpdateTime } = snapshot;
  return unlessOvertaken(
    lastUpdateTime ? ref.update(rollup, { lastUpdateTime }) : ref.create(rollup),
  );
}

/** Rebuilds the days that one store's marks name. False if they have to be tried again. */
export async function rebuildStore(
  place: { orgId: string; storeId: string },
  marks: readonly RollupMark[],
  now: number,
): Promise<boolean> {
  const store = await findInOrg("stores", place.orgId, place.storeId);
  if (!store) return true;
  for (const month of markedMonths(store, marks, now))
    if (!(await rebuildMonth(store, month, now))) return false;
  if (marks.some((mark) => mark.reach === "onward")) {
    const org = await getInOrg("organisations", store.orgId, store.orgId);
    await leaveMarks(marksToCome(org, store, now));
  }
  return true;
}
