import * as z from "zod/mini";
import { settingsAt } from "./dated";
import type { Equipment } from "./equipment";
import { authoredRecord, idField, instantField, noteField } from "./fields";
import { checkReading, UNITS } from "./temperature";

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
  /** The mistyped reading that this one replaces. */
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
