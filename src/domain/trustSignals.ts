import { groupBy, sortBy } from "es-toolkit/array";
import { addDays, dateText, MINUTE } from "./calendar";
import type { DueDay } from "./dueLogs";
import type { Inspection } from "./inspection";
import { datesIn, isWithin, type DateRange } from "./reports/period";
import { roundsOf } from "./rounds";
import {
  originalOf,
  readingText,
  standingReadings,
  type StandingReading,
  type TempLog,
} from "./tempLog";
import type { TimerSession } from "./timing";
import { counted, durationText } from "./wording";

export const LONG_RUN = { readings: 10, days: 14 };
const FAST_ROUND = { readings: 3, msEach: 5000 };
const FAST_INSPECTION = { answers: 10, msEach: 2000 };
const CLOCK_TOLERANCE = 5 * MINUTE;

export const SIGNAL_KINDS = ["identicalReadings", "fastWork", "clockAhead"] as const;
export type SignalKind = (typeof SIGNAL_KINDS)[number];

export const isSignalKind = (name: string): name is SignalKind =>
  SIGNAL_KINDS.some((kind) => kind === name);

export const SIGNAL_NAMES: Record<SignalKind, string> = {
  identicalReadings: "Identical readings",
  fastWork: "Finished very fast",
  clockAhead: "Device clock ahead",
};

export interface SignalRecords {
  tempLogs: readonly TempLog[];
  inspections: readonly Inspection[];
  timerSessions: readonly TimerSession[];
}

/** Something that a store's records show. It names no person, and guesses at no cause. */
export interface Signal extends Partial<SignalRecords> {
  fact: string;
}

/** The days in which a run that reaches this one is looked for. */
export const runWindow = (date: string): DateRange => ({
  from: addDays(date, 1 - LONG_RUN.days),
  to: date,
});

type Run = [StandingReading, ...StandingReading[]];

/** For each piece of equipment, its readings split wherever the value changes. */
function runsByPiece(logs: readonly TempLog[], range: DateRange): Run[][] {
  const readings = standingReadings(logs.filter((log) => isWithin(log.date, range)));
  return Object.values(groupBy(readings, (log) => log.equipmentId)).map((ofPiece) => {
    const runs: Run[] = [];
    for (const reading of sortBy(ofPiece, ["date"])) {
      const run = runs.at(-1);
      if (reading.readingC !== null && run?.[0].readingC === reading.readingC) run.push(reading);
      else runs.push([reading]);
    }
    return runs;
  });
}

const reaches = (date: string, run?: Run) => !!run?.some((reading) => reading.date === date);

/**
 * The days whose readings settle this day's runs, given those of the day and the one before.
 * Readings nearly always vary, and then those two days are enough.
 */
export function daysBehindRuns(date: string, logs: readonly TempLog[]): string[] {
  const near = { from: addDays(date, -1), to: date };
  const unbroken = runsByPiece(logs, near).some(([first]) => reaches(date, first));
  return unbroken ? datesIn(runWindow(date)) : [near.from, date];
}

export function identicalReadings(date: string, logs: readonly TempLog[]): Signal[] {
  return runsByPiece(logs, runWindow(date))
    .flat()
    .filter((run) => run.length >= LONG_RUN.readings && reaches(date, run))
    .map((run) => ({
      fact: `${run[0].equipmentName} read ${readingText(run[0])} in ${run.length} readings in a row, from ${dateText(run[0].date)}`,
      tempLogs: run,
    }));
}

const spanText = (ms: number) =>
  ms < 2 * MINUTE ? counted(Math.max(1, Math.round(ms / 1000)), "second") : durationText(ms);

/** Each person's share of a round is timed alone, since two people can work side by side. */
function fastRounds(day: DueDay): Signal[] {
  return roundsOf(day).flatMap(({ time, checks }) => {
    const taken = checks.flatMap(({ reading }) =>
      reading && originalOf(reading).readingC !== null ? reading : [],
    );
    return Object.values(groupBy(taken, (each) => originalOf(each).userId)).flatMap((tempLogs) => {
      // By the device's own clock: the server gives one time to all that a fast clock sends at once.
      const times = tempLogs.map((reading) => originalOf(reading).deviceAt);
      const span = Math.max(...times) - Math.min(...times);
      const count = tempLogs.length;
      if (count < FAST_ROUND.readings || span >= (count - 1) * FAST_ROUND.msEach) return [];
      const fact = `${count} readings of the ${time} round were logged in ${spanText(span)}`;
      return { fact, tempLogs };
    });
  });
}

function fastInspections(inspections: readonly Inspection[]): Signal[] {
  return sortBy(inspections, ["startedAt", "id"]).flatMap((inspection) => {
    const { startedAt, submittedAt, itemIds } = inspection;
    if (submittedAt === null || itemIds.length < FAST_INSPECTION.answers) return [];
    const span = submittedAt - startedAt;
    if (span >= itemIds.length * FAST_INSPECTION.msEach) return [];
    const fact = `An inspection of ${counted(itemIds.length, "item")} took ${spanText(span)}`;
    return { fact, inspections: [inspection] };
  });
}

/**
 * The server moves a record's time only when it lies after the record's arrival, so `deviceAt` is
 * later than that time only if the clock was ahead. A late sync leaves the two alike.
 */
function clocksAhead({ tempLogs, inspections, timerSessions }: SignalRecords): Signal[] {
  const leadOf = (record: { deviceAt: number }, userId: string, settledAt: number | null) => ({
    record,
    userId,
    ms: record.deviceAt - (settledAt ?? Infinity),
  });
  const leads = [
    ...tempLogs.map((log) => leadOf(log, log.userId, log.loggedAt)),
    ...inspections.map((each) => leadOf(each, each.inspectorId, each.submittedAt)),
    ...timerSessions.map((timing) => leadOf(timing, timing.userId, timing.endedAt)),
  ].filter(({ ms }) => ms > CLOCK_TOLERANCE);
  return Object.values(groupBy(leads, (lead) => lead.userId)).map((theirs) => {
    const ahead = new Set(theirs.map((lead) => lead.record));
    const most = Math.max(...theirs.map((lead) => lead.ms));
    return {
      fact: `A device's clock was at least ${durationText(most)} ahead of the server's`,
      tempLogs: tempLogs.filter((log) => ahead.has(log)),
      inspections: inspections.filter((inspection) => ahead.has(inspection)),
      timerSessions: timerSessions.filter((timing) => ahead.has(timing)),
    };
  });
}

/** One store's signals on one day. Its readings must go back as far as daysBehindRuns says. */
export function signalsOn(day: DueDay, records: SignalRecords): Record<SignalKind, Signal[]> {
  const isOfDay = ({ date }: { date: string }) => date === day.date;
  const inspections = records.inspections.filter(isOfDay);
  return {
    identicalReadings: identicalReadings(day.date, records.tempLogs),
    fastWork: [...fastRounds(day), ...fastInspections(inspections)],
    clockAhead: clocksAhead({
      inspections,
      tempLogs: records.tempLogs.filter(isOfDay),
      timerSessions: records.timerSessions.filter(isOfDay),
    }),
  };
}
