import { groupBy, sortBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { mapValues } from "es-toolkit/object";
import type { Action } from "../action";
import { dueOn, type LogSources } from "../dueLogs";
import { isFoodFlag, standingFoodReadings, type FoodLog } from "../food/foodLog";
import type { Inspection, InspectionOutcome } from "../inspection";
import type { Store } from "../store";
import { LANES, timingTotals, type Lane, type TimerSession, type TimingTotals } from "../timing";
import { signalsOn, type SignalKind } from "../trustSignals";
import { DAY_PARTS, dayPartOf, type DayPart } from "./dayParts";
import { tallyDuties, type DutyTally } from "./dutyTally";
import { tallyFixes, type FixTally } from "./fixTally";

export interface ScoredInspection extends Omit<InspectionOutcome, "passedItemIds"> {
  id: string;
  storeId: string;
  date: string;
  submittedAt: number;
}

export interface TimingTally extends TimingTotals {
  lane: Lane;
  part: DayPart;
}

/** The actions raised on a day that are now one person's, and how far they have got since. */
export interface ActionTally {
  userId: string;
  assigned: number;
  acknowledged: number;
  done: number;
  /** From raised to done, summed over those that are done. */
  msToDone: number;
}

/** All that reports need of one store-local day. */
export interface DayEntry {
  storeId: string;
  date: string;
  inspections: ScoredInspection[];
  readings: number;
  flags: number;
  checks: DutyTally;
  checklists: DutyTally;
  timings: TimingTally[];
  actions: ActionTally[];
  fixes: readonly FixTally[];
  signals: Readonly<Record<SignalKind, number>>;
}

/**
 * The day's records, with the earlier readings that daysBehindRuns names and the actions whose
 * verdict came that day. Any others are ignored.
 */
export interface DaySources extends LogSources {
  inspections: readonly Inspection[];
  timerSessions: readonly TimerSession[];
  actions: readonly Action[];
  foodLogs?: readonly FoodLog[];
}

/** Nothing for a draft, or until the server has scored it. */
function scored(inspection: Inspection): ScoredInspection[] {
  const { id, storeId, date, submittedAt, scorePct, grade } = inspection;
  const { criticalFail = false, categoryPcts = {}, failedItemIds = [] } = inspection;
  if (submittedAt === null || scorePct === undefined || !grade) return [];
  return [
    { id, storeId, date, submittedAt, scorePct, grade, criticalFail, categoryPcts, failedItemIds },
  ];
}

function tallyTimings(timings: readonly TimerSession[], store: Store): TimingTally[] {
  const groups = groupBy(timings, (timing) => `${timing.lane} ${dayPartOf(timing, store)}`);
  return LANES.flatMap((lane) =>
    DAY_PARTS.flatMap((part) => {
      const totals = timingTotals(groups[`${lane} ${part}`] ?? []);
      return totals.count > 0 ? { lane, part, ...totals } : [];
    }),
  );
}

function tallyActions(actions: readonly Action[]): ActionTally[] {
  const byAssignee = groupBy(sortBy(actions, ["assigneeId"]), (action) => action.assigneeId);
  return Object.entries(byAssignee).map(([userId, theirs]) => ({
    userId,
    assigned: theirs.length,
    acknowledged: theirs.filter((action) => action.acknowledgedAt !== null).length,
    done: theirs.filter((action) => action.doneAt !== null).length,
    // A slow clock can date the "done" before the raise.
    msToDone: sumBy(theirs, ({ createdAt, doneAt }) => Math.max(0, (doneAt ?? 0) - createdAt)),
  }));
}

/** It depends on the records alone, and not on when it is built. */
export function dayEntry(date: string, sources: DaySources): DayEntry {
  const storeId = sources.store.id;
  const isOfDay = (record: { storeId: string; date: string }) =>
    record.date === date && record.storeId === storeId;
  const due = dueOn(date, sources);
  const { readings, checks, checklists } = due;
  const inspections = sources.inspections.filter(isOfDay);
  const timerSessions = sources.timerSessions.filter(isOfDay);
  const tempLogs = sources.tempLogs.filter((log) => log.storeId === storeId);
  const food = sources.foodLogs?.filter(isOfDay) ?? [];
  const signals = signalsOn(due, { tempLogs, inspections, timerSessions });
  return {
    storeId,
    date,
    inspections: sortBy(inspections.flatMap(scored), ["submittedAt", "id"]),
    readings: readings.length + sumBy(food, (log) => standingFoodReadings(log.readings).length),
    flags: readings.filter((reading) => reading.outOfRange).length + food.filter(isFoodFlag).length,
    checks: tallyDuties(checks),
    checklists: tallyDuties(checklists.filter((checklist) => checklist.required)),
    timings: tallyTimings(timerSessions, sources.store),
    actions: tallyActions(sources.actions.filter(isOfDay)),
    fixes: tallyFixes(
      sources.actions.filter((each) => each.holdDate === date && each.storeId === storeId),
    ),
    signals: mapValues(signals, (found) => found.length),
  };
}

export function hasDuties({ checks, checklists }: DayEntry): boolean {
  return [checks, checklists].some(
    ({ onTime, doneLate, missed, waiting }) => onTime + doneLate + missed + waiting.length > 0,
  );
}

export function hasRecords({ readings, inspections, timings, actions, fixes }: DayEntry): boolean {
  return readings + inspections.length + timings.length + actions.length + fixes.length > 0;
}
