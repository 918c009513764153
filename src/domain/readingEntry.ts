import { noteProblem } from "./fields";
import { checkReading, parseReading, type Unit } from "./temperature";
import { originalId, originalOf, type StandingReading, type TempLog } from "./tempLog";

/** What a reading is of, and the limits that it is judged by. */
export type ReadingSubject = Pick<
  TempLog,
  "equipmentId" | "equipmentName" | "minC" | "maxC" | "correctsId"
>;

export type ReadingFields = ReadingSubject &
  Pick<
    TempLog,
    "enteredValue" | "enteredUnit" | "readingC" | "outOfRange" | "correctiveNote" | "reason"
  >;

/** A correction keeps its original's name and limits, whatever has changed since. */
export function correctionOf(reading: StandingReading): ReadingSubject {
  const { equipmentId, equipmentName, minC, maxC } = originalOf(reading);
  return { equipmentId, equipmentName, minC, maxC, correctsId: originalId(reading) };
}

interface Entry {
  /** Null when the equipment is not in use. */
  typed: string | null;
  unit: Unit;
  correctiveNote: string;
  reason: string;
}

function problemWith(note: string | null, whenEmpty: string): string | null {
  if (note === null) return null;
  return note === "" ? whenEmpty : noteProblem(note);
}

/** The record that an entry would make, and what keeps it from being saved. */
export function reviewEntry(subject: ReadingSubject, entry: Entry) {
  const { typed, unit } = entry;
  const value = typed === null ? null : parseReading(typed);
  const verdict =
    value === null ? { readingC: null, outOfRange: false } : checkReading(value, unit, subject);
  const correcting = subject.correctsId !== null;
  const fields: ReadingFields = {
    ...subject,
    ...verdict,
    enteredValue: value,
    enteredUnit: unit,
    correctiveNote: verdict.outOfRange ? entry.correctiveNote.trim() : null,
    reason: correcting || typed === null ? entry.reason.trim() : null,
  };
  const problems = {
    typed: typed !== null && value === null ? "Enter the reading on the keypad." : null,
    correctiveNote: problemWith(fields.correctiveNote, "Say what you did about it."),
    reason: problemWith(
      fields.reason,
      correcting ? "Say why you are correcting it." : "Say why it is not in use.",
    ),
  };
  return { fields, problems, valid: Object.values(problems).every((problem) => problem === null) };
}
