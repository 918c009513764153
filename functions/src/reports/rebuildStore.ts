import { difference, uniq, uniqBy } from "es-toolkit/array";
import type { Query } from "firebase-admin/firestore";
import { addDays } from "@/domain/calendar";
import { dayEntry, type DaySources } from "@/domain/reports/dayEntry";
import { rollupId, withDays } from "@/domain/reports/rollup";
import {
  markedMonths,
  marksToCome,
  type MarkedMonth,
  type RollupMark,
} from "@/domain/reports/rollupMark";
import type { Store } from "@/domain/store";
import type { TempLog } from "@/domain/tempLog";
import { daysBehindRuns } from "@/domain/trustSignals";
import { judgeFixes } from "../actions/judgeFixes";
import {
  findInOrg,
  getInOrg,
  list,
  records,
  recordsOfOrg,
  recordsOfStore,
} from "../platform/database";
import { listWhereIn } from "../platform/listWhereIn";
import { unlessOvertaken } from "../platform/writes";
import { leaveMarks } from "./marks";

/** These days' readings, and as many earlier ones as it takes to measure their runs. */
async function readWithRuns(query: Query<TempLog>, dates: string[]): Promise<TempLog[]> {
  const near = uniq(dates.flatMap((date) => [addDays(date, -1), date]));
  const logs = await listWhereIn(query, "date", near);
  const needed = uniq(dates.flatMap((date) => daysBehindRuns(date, logs)));
  return logs.concat(await listWhereIn(query, "date", difference(needed, near)));
}

async function readSources({ id: storeId, orgId }: Store, dates: string[]): Promise<DaySources> {
  const place = { orgId, storeId };
  const onDates = <Record>(query: Query<Record>) => listWhereIn(query, "date", dates);
  const [org, store, equipment, templates, judged, ...ofDays] = await Promise.all([
    getInOrg("organisations", orgId, orgId),
    getInOrg("stores", orgId, storeId),
    list(recordsOfStore("equipment", place)),
    list(recordsOfOrg("checklistTemplates", orgId)),
    listWhereIn(recordsOfStore("actions", place), "holdDate", dates),
    readWithRuns(recordsOfStore("tempLogs", place), dates),
    onDates(recordsOfStore("checklistLogs", place)),
    onDates(recordsOfStore("inspections", place).where("status", "==", "submitted")),
    onDates(recordsOfStore("timerSessions", place)),
    onDates(recordsOfStore("actions", place)),
    onDates(recordsOfStore("foodLogs", place)),
  ]);
  const [tempLogs, checklistLogs, inspections, timerSessions, raised, foodLogs] = ofDays;
  const actions = uniqBy([...raised, ...judged], (action) => action.id);
  const settings = { org, store, equipment, templates };
  return { ...settings, tempLogs, checklistLogs, inspections, timerSessions, actions, foodLogs };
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
  const [earliest] = marks.map((mark) => mark.date).sort();
  const judgedDays = (earliest ? await judgeFixes(store, earliest, now) : []).map(
    (date): RollupMark => ({ ...place, date, reach: "day", dueAt: now }),
  );
  for (const month of markedMonths(store, [...marks, ...judgedDays], now))
    if (!(await rebuildMonth(store, month, now))) return false;
  if (marks.some((mark) => mark.reach === "onward")) {
    const org = await getInOrg("organisations", store.orgId, store.orgId);
    await leaveMarks(marksToCome(org, store, now));
  }
  return true;
}
