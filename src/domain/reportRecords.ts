import { groupBy, keyBy, orderBy } from "es-toolkit/array";
import * as z from "zod/mini";
import type { Action } from "./action";
import { dateField, idField, ifReadable } from "./fields";
import { daysBehind, inspectionsBehind, type DayCount } from "./reports/behind";
import { DAY_PARTS, dayPartOf } from "./reports/dayParts";
import { countFixes, tallyFixes } from "./reports/fixTally";
import { isWithin, type DateRange } from "./reports/period";
import type { OpenAction, Report } from "./reports/report";
import type { Store } from "./store";
import { CATEGORIES } from "./template";
import { LANES, type TimerSession } from "./timing";
import { SIGNAL_KINDS } from "./trustSignals";

const RECORD_LISTS = [
  "inspections",
  "criticalFails",
  "flags",
  "missedChecks",
  "overdueChecklists",
  "logsDue",
  "timings",
  "actionsRaised",
  "openActions",
  "overdueActions",
  "fixes",
  "fixesCameBack",
  ...SIGNAL_KINDS,
] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

/** Which of a report's records lie behind a figure, as an address carries it beside the filter. */
export const selectionSchema = z.object({
  show: z.catch(z.enum(RECORD_LISTS), "inspections"),
  /** One of the report's stores. */
  at: ifReadable(idField),
  /** Part of the report's range. */
  since: ifReadable(dateField),
  until: ifReadable(dateField),
  category: ifReadable(z.enum(CATEGORIES)),
  item: ifReadable(idField),
  /** By name. */
  equipment: ifReadable(z.string().check(z.minLength(1))),
  lane: ifReadable(z.enum(LANES)),
  part: ifReadable(z.enum(DAY_PARTS)),
  person: ifReadable(idField),
});
export type Selection = z.infer<typeof selectionSchema>;

/** A store-day that holds some of the selected records. */
export interface SelectedDay extends DayCount {
  id: string;
  inspectionIds?: string[];
  /** Of the logs that were due. */
  onTime?: number;
}

const dayId = ({ storeId, date }: Omit<DayCount, "count">) => `${storeId} ${date}`;

function daysHolding(report: Report, selection: Selection): SelectedDay[] {
  const { show, at: storeId, category, item, equipment, lane, part } = selection;
  if (show === "openActions" || show === "overdueActions") return [];
  if (show === "inspections" || show === "criticalFails") {
    const criticalOnly = show === "criticalFails";
    const filter = { storeId, category, failedItemId: item, criticalOnly };
    const byDay = groupBy(inspectionsBehind(report, filter), dayId);
    return Object.entries(byDay).flatMap(([id, found]) =>
      found.slice(0, 1).map((first) => ({
        id,
        storeId: first.storeId,
        date: first.date,
        count: found.length,
        inspectionIds: found.map((inspection) => inspection.id),
      })),
    );
  }
  const days = daysBehind(report, {
    kind: show,
    storeId,
    lane,
    part,
    item,
    equipment,
    userId: selection.person,
  });
  if (show !== "logsDue") return days.map((day) => ({ ...day, id: dayId(day) }));
  const notOnTime = keyBy(daysBehind(report, { kind: "logsNotOnTime", storeId }), dayId);
  return days.map((day) => {
    const id = dayId(day);
    return { ...day, id, onTime: day.count - (notOnTime[id]?.count ?? 0) };
  });
}

export function selectedRange({ ranges }: Report, { since, until }: Selection): DateRange {
  return { from: since ?? ranges.current.from, to: until ?? ranges.current.to };
}

/** Newest first. Unresolved actions belong to no day of the range: see selectedActions. */
export function selectedDays(report: Report, selection: Selection): SelectedDay[] {
  const range = selectedRange(report, selection);
  return daysHolding(report, selection).filter((day) => isWithin(day.date, range));
}

/** Soonest due first. */
export function selectedActions(report: Report, { show, at, person }: Selection): OpenAction[] {
  if (show !== "openActions" && show !== "overdueActions") return [];
  return report[show].filter(
    (action) => (!at || action.storeId === at) && (!person || action.assigneeId === person),
  );
}

/** Those of the actions judged on a day that the selection counts. */
export function selectedFixes(actions: readonly Action[], { show, item, equipment }: Selection) {
  const kind = show === "fixesCameBack" ? show : "fixes";
  return actions.filter((each) => countFixes(tallyFixes([each]), { kind, item, equipment }) > 0);
}

/** Those of a day's timings that the selection counts. Newest first. */
export function selectedTimings(
  timings: readonly TimerSession[],
  store: Store,
  { lane, part }: Selection,
): TimerSession[] {
  const counted = timings.filter(
    (timing) =>
      !timing.estimated &&
      (!lane || timing.lane === lane) &&
      (!part || dayPartOf(timing, store) === part),
  );
  return orderBy(counted, ["endedAt"], ["desc"]);
}
