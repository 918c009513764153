import { groupBy, sortBy } from "es-toolkit/array";
import * as z from "zod/mini";
import { settingsAt } from "./dated";
import type { Equipment } from "./equipment";
import { authoredRecord, idField, instantField, noteField } from "./fields";
import { checkReading, degreesText, UNITS } from "./temperature";

export const tempLogSchema = z.object({
  ...authoredRecord,
  userId: idField,
  equipmentId: idField,
  /** The name and limits as they stood, so that later changes leave this record alone. */
  equipmentName: z.string(),
  minC: z.number(),
  maxC: z.number(),
  /** The reading as typed. Null, like readingC, when the equipment was not in use. */
  enteredValue: z.nullable(z.number()),
  enteredUnit: z.enum(UNITS),
  readingC: z.nullable(z.number()),
  outOfRange: z.boolean(),
  correctiveNote: z.nullable(noteField),
  /** The original reading that this one replaces, never another correction. They share a date. */
  correctsId: z.nullable(idField),
  /** Why the equipment was not in use, or why a reading was corrected. */
  reason: z.nullable(noteField),
  loggedAt: instantField,
});
export type TempLog = z.infer<typeof tempLogSchema>;

type Verdict = Pick<TempLog, "readingC" | "outOfRange" | "minC" | "maxC">;

/**
 * The server's judgement. A phone may hold stale limits, so a reading must pass both those it names
 * and those in force when it was taken. The verdict keeps the limits that it broke.
 */
export function rejudgeReading(log: TempLog, equipment: Equipment | null): Verdict {
  const { enteredValue, enteredUnit, minC, maxC } = log;
  if (enteredValue === null) return { readingC: null, outOfRange: false, minC, maxC };
  const asNamed = { ...checkReading(enteredValue, enteredUnit, log), minC, maxC };
  // A slow clock can date a reading before its equipment existed.
  const inForce =
    equipment && (settingsAt(equipment.history, log.loggedAt) ?? equipment.history[0]);
  if (asNamed.outOfRange || !inForce) return asNamed;
  const verdict = checkReading(enteredValue, enteredUnit, inForce);
  return verdict.outOfRange ? { ...verdict, minC: inForce.minC, maxC: inForce.maxC } : asNamed;
}

/** "38 °F", or "not in use". */
export function readingText({ enteredValue, enteredUnit }: TempLog): string {
  return enteredValue === null ? "not in use" : degreesText(enteredValue, enteredUnit);
}

/** A reading as it stands: the record itself or, once it is corrected, its latest correction. */
export interface StandingReading extends TempLog {
  /** When the original was logged. */
  takenAt: number;
  /** The original, then any earlier corrections. */
  replaced: TempLog[];
}

export const originalId = (log: Pick<TempLog, "id" | "correctsId">) => log.correctsId ?? log.id;

/** The version that says who took a reading. */
export const originalOf = (reading: StandingReading): TempLog => reading.replaced[0] ?? reading;

/** Puts each correction in its original's place and time. Oldest first. */
export function standingReadings(logs: readonly TempLog[]): StandingReading[] {
  const versionsOfEach = groupBy(
    logs,
    (log) => `${log.orgId} ${log.storeId} ${log.equipmentId} ${originalId(log)}`,
  );
  return Object.values(versionsOfEach)
    .flatMap((versions) => {
      const replaced = sortBy(versions, [
        (log) => Number(log.correctsId !== null),
        "loggedAt",
        "id",
      ]);
      const latest = replaced.pop();
      return latest ? { ...latest, takenAt: (replaced[0] ?? latest).loggedAt, replaced } : [];
    })
    .sort((a, b) => a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1));
}
