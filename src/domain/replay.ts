import { groupBy, sortBy } from "es-toolkit/array";
import type { Action, ActionEvent } from "./action";
import { actionTrail, type TrailStep } from "./actionTrail";
import { MINUTE } from "./calendar";
import { dueOn, type DueCheck, type DueChecklist, type LogSources } from "./dueLogs";
import { dateField, EARLIEST_DATE } from "./fields";
import type { FoodLog } from "./food/foodLog";
import type { Inspection } from "./inspection";
import { isBehind } from "./rounds";
import type { Store } from "./store";
import { storeInstant } from "./storeDay";
import { storeTimeText } from "./storeZone";
import type { StandingReading } from "./tempLog";
import type { TimerSession } from "./timing";

export const REPLAY_KINDS = [
  "missed",
  "inspections",
  "readings",
  "food",
  "checklists",
  "actions",
  "timings",
] as const;
export type ReplayKind = (typeof REPLAY_KINDS)[number];

/** An hour with more timings than this is one row, until it is opened. */
const LOOSE_TIMINGS = 3;

type Placed = { id: string; at: number };

export type ReplayEntry = Placed &
  (
    | { kind: "inspections"; inspection: Inspection }
    | { kind: "timings"; timing: TimerSession }
    | { kind: "readings"; reading: StandingReading; check: DueCheck | undefined }
    | { kind: "food"; log: FoodLog }
    | { kind: "checklists"; checklist: DueChecklist; behind: boolean }
    | { kind: "actions"; step: TrailStep }
    | { kind: "missed"; check: DueCheck }
  );

export type TimingHour = Placed & { kind: "hour"; timings: TimerSession[]; open: boolean };
export type ReplayRow = ReplayEntry | TimingHour;

/** Records of other stores and days are ignored. */
export interface ReplaySources extends LogSources {
  inspections: readonly Inspection[];
  timings: readonly TimerSession[];
  actionEvents: readonly ActionEvent[];
  actions: readonly Action[];
  foodLogs?: readonly FoodLog[];
}

/** Why records cannot be shown for this date, or null if they can. */
export function pastDateProblem(date: string, today: string): string | null {
  if (!dateField.safeParse(date).success || date < EARLIEST_DATE) return "Choose a date.";
  return date > today ? "That day has not begun yet." : null;
}

/** One store-local day, oldest first. What was not done in time stands where it was due. */
export function replayDay(date: string, sources: ReplaySources, now: number): ReplayEntry[] {
  const { store } = sources;
  const ofDay = (record: { storeId: string; date: string }) =>
    record.storeId === store.id && record.date === date;
  const { checks, checklists, readings } = dueOn(date, sources);
  const entries: ReplayEntry[] = [];

  for (const check of checks.filter((each) => isBehind(each, now))) {
    const at = storeInstant(store, date, check.time);
    entries.push({ kind: "missed", id: `${check.equipment.id} ${check.time}`, at, check });
  }
  const filledBy = new Map(checks.map((check) => [check.reading, check]));
  for (const reading of readings) {
    const check = filledBy.get(reading);
    entries.push({ kind: "readings", id: reading.id, at: reading.takenAt, reading, check });
  }
  for (const log of sources.foodLogs?.filter(ofDay) ?? [])
    entries.push({ kind: "food", id: log.id, at: log.startedAt, log });
  for (const checklist of checklists) {
    const behind = checklist.required && isBehind(checklist, now);
    const at = checklist.doneAt ?? (behind ? checklist.dueAt : checklist.log.startedAt);
    if (at !== null)
      entries.push({ kind: "checklists", id: checklist.log.id, at, checklist, behind });
  }
  for (const inspection of sources.inspections.filter(ofDay)) {
    const { id, submittedAt: at } = inspection;
    if (at !== null) entries.push({ kind: "inspections", id, at, inspection });
  }
  for (const timing of sources.timings.filter(ofDay))
    entries.push({ kind: "timings", id: timing.id, at: timing.endedAt, timing });
  for (const step of actionTrail(sources.actionEvents.filter(ofDay), sources.actions))
    entries.push({ kind: "actions", id: step.event.id, at: step.event.at, step });

  // The sort is stable, so a flagged reading comes before the action that it raised.
  return sortBy(entries, ["at"]);
}

/** An overdue checklist is both a checklist and something missed. */
export function entriesOfKind(entries: readonly ReplayEntry[], kind: ReplayKind): ReplayEntry[] {
  return entries.filter(
    (entry) =>
      entry.kind === kind || (kind === "missed" && entry.kind === "checklists" && entry.behind),
  );
}

/** Folds each busy hour's timings into one row, so that they do not bury the rest of the day. */
export function foldBusyHours(
  entries: readonly ReplayEntry[],
  store: Store,
  openIds: readonly string[],
): ReplayRow[] {
  // By instant and not by the clock's digits, because one hour a year happens twice.
  const hourOf = ({ at }: Placed) =>
    at - (at % MINUTE) - Number(storeTimeText(store, at, "m")) * MINUTE;
  const timed = entries.filter((entry) => entry.kind === "timings");
  const hours = Object.entries(groupBy(timed, hourOf)).flatMap(([start, inHour]): ReplayRow[] => {
    if (inHour.length <= LOOSE_TIMINGS) return inHour;
    const id = `${store.id} ${start}`;
    const open = openIds.includes(id);
    const timings = inHour.map(({ timing }) => timing);
    return [{ kind: "hour", id, at: Number(start), timings, open }, ...(open ? inHour : [])];
  });
  return sortBy([...entries.filter((entry) => entry.kind !== "timings"), ...hours], ["at"]);
}
