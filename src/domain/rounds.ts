import { groupBy, uniqBy } from "es-toolkit/array";
import { localDate } from "./calendar";
import { dutyStatus, type DueCheck, type DueDay, type Duty } from "./dueLogs";
import type { Equipment } from "./equipment";
import type { Store } from "./store";

/** The days whose logs can still be filled in. */
export interface OpenDays {
  yesterday: DueDay;
  today: DueDay;
}

/** The checks that share a day and a check time. */
export interface Round {
  id: string;
  date: string;
  time: string;
  dueAt: number;
  checks: DueCheck[];
}

export function roundsOf({ date, checks }: DueDay): Round[] {
  const byTime = groupBy(checks, (check) => check.time);
  return uniqBy(checks, (check) => check.time).map(({ time, dueAt }) => ({
    id: `${date}-${time.replace(":", "")}`,
    date,
    time,
    dueAt,
    checks: byTime[time] ?? [],
  }));
}

/** Waiting to be done now, on time or late. */
function isAwaited(duty: Duty, now: number): boolean {
  return ["due", "late"].includes(dutyStatus(duty, now));
}

/** Past its deadline, and not done. */
export function isBehind(duty: Duty, now: number): boolean {
  return ["late", "missed"].includes(dutyStatus(duty, now));
}

/** The earliest round with a check waiting, else today's latest to have opened. */
export function currentRound({ yesterday, today }: OpenDays, now: number): Round | undefined {
  const todays = roundsOf(today);
  return (
    [...roundsOf(yesterday), ...todays].find(({ checks }) =>
      checks.some((check) => isAwaited(check, now)),
    ) ?? todays.findLast(({ checks }) => checks.some((check) => check.opensAt <= now))
  );
}

/** The check that a reading taken now would fill. Just after midnight it may be yesterday's. */
export function awaitedCheck({ yesterday, today }: OpenDays, equipmentId: string, now: number) {
  return [...yesterday.checks, ...today.checks].find(
    (check) => check.equipment.id === equipmentId && isAwaited(check, now),
  );
}

/** What is left to read now. On its first day a store can do a round at any hour. */
export function leftToRead(
  days: OpenDays,
  store: Store,
  equipment: readonly Equipment[],
  now: number,
): Equipment[] {
  const firstDay = localDate(store.startsAt, store.timezone) === days.today.date;
  const read = new Set(days.today.readings.map((reading) => reading.equipmentId));
  return equipment.filter(({ id }) => awaitedCheck(days, id, now) || (firstDay && !read.has(id)));
}

/** The round goes on from where the person stands, then back to what they skipped. */
export function nextInRound(left: readonly Equipment[], current: Equipment): Equipment | undefined {
  const index = left.findIndex(({ id }) => id === current.id);
  return index < 0 || left.length === 1 ? undefined : left[(index + 1) % left.length];
}

/** Today's checklists, after any that yesterday left unfinished. */
export function openChecklists({ yesterday, today }: OpenDays) {
  const unfinished = yesterday.checklists.filter(
    ({ required, doneAt }) => required && doneAt === null,
  );
  return [...unfinished, ...today.checklists];
}
