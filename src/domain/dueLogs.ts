import { groupBy, sortBy, uniq } from "es-toolkit/array";
import { addDays, HOUR, MINUTE } from "./calendar";
import {
  CHECKLIST_DEADLINES,
  CHECKLIST_KINDS,
  checklistLogId,
  type ChecklistLog,
  type ChecklistTemplate,
} from "./checklist";
import { blankChecklist, linesAt } from "./checklistFold";
import { settingsAt } from "./dated";
import type { Equipment } from "./equipment";
import type { Store } from "./store";
import { storeDay, storeInstant, type PlanHistory, type StoreDay } from "./storeDay";
import { standingReadings, type StandingReading, type TempLog } from "./tempLog";

/** A check is on time this long either side of its time. */
const CHECK_LEEWAY = HOUR;
/** A checklist can be ticked all day, and reads as due this long before its deadline. */
const CHECKLIST_NOTICE = 4 * HOUR;

/** Something that has to be logged in its time. */
export interface Duty {
  opensAt: number;
  /** The deadline. The whole of its minute is on time. */
  dueAt: number;
  /** From here on it can no longer be done. */
  missedAt: number;
  doneAt: number | null;
}

export type DutyStatus = "upcoming" | "due" | "late" | "missed" | "done" | "doneLate";

export const lateAt = ({ dueAt }: Pick<Duty, "dueAt">) => dueAt + MINUTE;

export function dutyStatus(duty: Duty, now: number): DutyStatus {
  if (duty.doneAt !== null) return duty.doneAt < lateAt(duty) ? "done" : "doneLate";
  if (now >= duty.missedAt) return "missed";
  if (now >= lateAt(duty)) return "late";
  return now >= duty.opensAt ? "due" : "upcoming";
}

export interface DueCheck extends Duty {
  equipment: Equipment;
  date: string;
  /** Its check time, such as "14:00". */
  time: string;
  reading: StandingReading | null;
}

export interface DueChecklist extends Duty {
  /** False on a day with nothing to do. It can still be ticked, but is never late or missed. */
  required: boolean;
  /** Blank until someone ticks a line. */
  log: ChecklistLog;
}

export interface DueDay {
  date: string;
  /** By time, then in the order of the round. */
  checks: DueCheck[];
  /** Opening, then closing. One with no lines is left out. */
  checklists: DueChecklist[];
  /** Oldest first, whether or not they filled a check. */
  readings: StandingReading[];
}

/** Records of other stores and days are ignored. */
export interface LogSources {
  org: PlanHistory;
  store: Store;
  /** Archived equipment too, since its checks were due until then. */
  equipment: readonly Equipment[];
  templates: readonly ChecklistTemplate[];
  tempLogs: readonly TempLog[];
  checklistLogs: readonly ChecklistLog[];
}

/** Whether a check is due is settled by what is in force at its own time. */
function checkTimesOn(day: StoreDay, { history }: Equipment): string[] {
  return uniq(history.flatMap((settings) => settings.checkTimes))
    .filter((time) => {
      const settings = settingsAt(history, day.instantOf(time));
      return settings?.checkTimes.includes(time) && !settings.archived && day.expectsLogsBy(time);
    })
    .sort();
}

/** When each check was seen to open, by the settings of that moment, even if it was dropped later. */
function openingsSeenOn(day: StoreDay, { history }: Equipment) {
  return history.flatMap(({ from, checkTimes, archived }, index) =>
    checkTimes
      .filter((time) => !archived && from <= day.instantOf(time))
      .map((time) => ({ time, at: Math.max(day.neared(time, CHECK_LEEWAY), from) }))
      .filter(({ at }) => at < (history[index + 1]?.from ?? Infinity))
      .filter(({ time, at }) => day.expectsLogsBy(time) || day.expectsLogsAt(at)),
  );
}

/** Each check takes the earliest reading in its time that an earlier check has not taken. */
function checksOf(
  equipment: Equipment,
  day: StoreDay,
  dayEndsAt: number,
  readings: readonly StandingReading[],
): DueCheck[] {
  const openings = openingsSeenOn(day, equipment);
  const taken = new Set<StandingReading | null>();
  return checkTimesOn(day, equipment).map((time) => {
    const laterOpenings = openings.filter((each) => each.time > time).map(({ at }) => at);
    // A reading never belongs to a day that has not begun, so no check opens before midnight.
    const opensAt = Math.max(day.instantOf(time) - CHECK_LEEWAY, day.instantOf("00:00"));
    const dueAt = day.instantOf(time) + CHECK_LEEWAY;
    const missedAt = Math.max(lateAt({ dueAt }), Math.min(dayEndsAt, ...laterOpenings));
    const reading =
      readings.find(
        (each) => !taken.has(each) && each.takenAt >= opensAt && each.takenAt < missedAt,
      ) ?? null;
    taken.add(reading);
    const doneAt = reading?.takenAt ?? null;
    return { equipment, date: day.date, time, opensAt, dueAt, missedAt, doneAt, reading };
  });
}

function checklistsOn(day: StoreDay, { store, templates, checklistLogs }: LogSources) {
  // An unfinished checklist can be finished until the end of the next day.
  const missedAt = storeInstant(store, addDays(day.date, 2), "00:00");
  return CHECKLIST_KINDS.flatMap((kind): DueChecklist[] => {
    const key = { orgId: store.orgId, storeId: store.id, date: day.date, kind };
    const id = checklistLogId(key);
    const history = templates.find((template) => template.kind === kind)?.history ?? [];
    const log =
      checklistLogs.find((each) => each.id === id) ??
      blankChecklist(key, linesAt(history, missedAt));
    if (log.items.length === 0) return [];
    const dueAt = day.instantOf(CHECKLIST_DEADLINES[kind]);
    const required =
      day.expectsLogsBy(CHECKLIST_DEADLINES[kind]) && linesAt(history, dueAt).length > 0;
    const opensAt = dueAt - CHECKLIST_NOTICE;
    return [{ log, required, opensAt, dueAt, missedAt, doneAt: log.completedAt }];
  });
}

/** What was due in a store on one of its days, and what filled it. See dutyStatus for "now". */
export function dueOn(date: string, sources: LogSources): DueDay {
  const { org, store, equipment, tempLogs } = sources;
  const day = storeDay(org, store, date);
  const dayEndsAt = storeInstant(store, addDays(date, 1), "00:00");
  const readings = standingReadings(
    tempLogs.filter((log) => log.date === date && log.storeId === store.id),
  );
  const readingsOf = groupBy(readings, (reading) => reading.equipmentId);
  const checks = sortBy(
    equipment.filter((piece) => piece.storeId === store.id),
    ["position", "name"],
  ).flatMap((piece) => checksOf(piece, day, dayEndsAt, readingsOf[piece.id] ?? []));
  return {
    date,
    checks: sortBy(checks, ["time"]),
    checklists: checklistsOn(day, sources),
    readings,
  };
}
