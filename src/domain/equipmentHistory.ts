import { sortBy } from "es-toolkit/array";
import { dueOn, dutyStatus, type LogSources } from "./dueLogs";
import type { Equipment } from "./equipment";
import { datesIn, type DateRange } from "./reports/period";

/** One piece of equipment over a run of days. Everything is oldest first. */
export function equipmentHistory(
  piece: Equipment,
  range: DateRange,
  { org, store, tempLogs }: Pick<LogSources, "org" | "store" | "tempLogs">,
  now: number,
) {
  const sources = {
    org,
    store,
    equipment: [piece],
    templates: [],
    checklistLogs: [],
    tempLogs: tempLogs.filter((log) => log.equipmentId === piece.id),
  };
  const days = datesIn(range).map((date) => dueOn(date, sources));
  const readings = days.flatMap((day) => day.readings);
  const missed = days
    .flatMap((day) => day.checks)
    .filter((check) => dutyStatus(check, now) === "missed");
  return {
    readings,
    missed,
    /** Without a temperature where a check was missed or the equipment was not in use. */
    trace: sortBy(
      [
        ...readings.map(({ takenAt, readingC, outOfRange }) => ({
          at: takenAt,
          readingC,
          outOfRange,
        })),
        ...missed.map(({ dueAt }) => ({ at: dueAt, readingC: null, outOfRange: false })),
      ],
      ["at"],
    ),
  };
}
export type EquipmentHistory = ReturnType<typeof equipmentHistory>;
