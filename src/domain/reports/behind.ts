import { orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import type { Category } from "../template";
import type { Lane } from "../timing";
import type { SignalKind } from "../trustSignals";
import type { DayEntry, ScoredInspection } from "./dayEntry";
import type { DayPart } from "./dayParts";
import { countDuties, undoneCount } from "./dutyTally";
import { scoreIn } from "./figures";
import { countFixes, type FixFilter } from "./fixTally";
import { daysOf, type Report } from "./report";

/** Whatever is left out narrows nothing. */
export interface InspectionFilter {
  storeId?: string;
  date?: string;
  category?: Category;
  failedItemId?: string;
  criticalOnly?: boolean;
}

const fits = <Value>(wanted: Value | undefined, value: Value) => !wanted || wanted === value;

/** The inspections behind a score, a critical fail or a failed item. Newest first. */
export function inspectionsBehind(report: Report, filter: InspectionFilter): ScoredInspection[] {
  const inspections = daysOf(report, filter.storeId)
    .current.flatMap((day) => day.inspections)
    .filter(
      (inspection) =>
        fits(filter.date, inspection.date) &&
        scoreIn(inspection, filter.category) !== undefined &&
        (!filter.failedItemId || inspection.failedItemIds.includes(filter.failedItemId)) &&
        (!filter.criticalOnly || inspection.criticalFail),
    );
  return orderBy(inspections, ["submittedAt", "id"], ["desc"]);
}

export type DayMeasure = { storeId?: string } & (
  | { kind: "flags" | "missedChecks" | "overdueChecklists" | "logsDue" | "logsNotOnTime" }
  | { kind: "timings"; lane?: Lane; part?: DayPart }
  | { kind: "actionsRaised"; userId?: string }
  | { kind: SignalKind }
  | FixFilter
);

export interface DayCount {
  storeId: string;
  date: string;
  count: number;
}

function countOn(day: DayEntry, measure: DayMeasure, now: number): number {
  switch (measure.kind) {
    case "flags":
      return day.flags;
    case "missedChecks":
      return countDuties([day.checks], now).missed;
    case "overdueChecklists":
      return undoneCount(countDuties([day.checklists], now));
    case "logsDue":
    case "logsNotOnTime": {
      const { due, onTime } = countDuties([day.checks, day.checklists], now);
      return measure.kind === "logsDue" ? due : due - onTime;
    }
    case "timings":
      return sumBy(day.timings, ({ lane, part, count }) =>
        fits(measure.lane, lane) && fits(measure.part, part) ? count : 0,
      );
    case "actionsRaised":
      return sumBy(day.actions, (each) => (fits(measure.userId, each.userId) ? each.assigned : 0));
    case "fixes":
    case "fixesCameBack":
      return countFixes(day.fixes, measure);
    case "identicalReadings":
    case "fastWork":
    case "clockAhead":
      return day.signals[measure.kind];
  }
}

/** The store-days that add up to a count, each of which Replay can open. Newest first. */
export function daysBehind(report: Report, measure: DayMeasure): DayCount[] {
  const days = daysOf(report, measure.storeId).current.flatMap((day) => {
    const count = countOn(day, measure, report.now);
    return count > 0 ? { storeId: day.storeId, date: day.date, count } : [];
  });
  return orderBy(days, ["date"], ["desc"]);
}
