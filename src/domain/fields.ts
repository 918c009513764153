import * as z from "zod/mini";
import { AppError, errorMessage } from "./errors";
import { LIMITS } from "./limits";
import { grouped } from "./wording";

export const idField = z
  .string()
  .check(z.regex(/^[A-Za-z0-9][\w-]{0,399}$/, "That is not a valid id."));
/** Epoch milliseconds. */
export const instantField = z.int().check(z.gte(0));
/** A store-local day, YYYY-MM-DD. */
export const dateField = z.iso.date("Enter a date.");
/** A browser reports the years 0002, 0020 and 0202 while 2025 is being typed. */
export const EARLIEST_DATE = "2000-01-01";

export const clockField = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time such as 14:00."));

function textUpTo(max: number) {
  // The security rules count an emoji as two characters, where z.maxLength would count one.
  const fits = (text: string) => text.length <= max;
  return z
    .string()
    .check(z.trim(), z.refine(fits, `Keep this to ${grouped(max)} characters or fewer.`));
}

export function requiredText(whenEmpty: string, max: number = LIMITS.nameLength) {
  return textUpTo(max).check(z.minLength(1, whenEmpty));
}

export const noteField = textUpTo(LIMITS.noteLength);

export const emailField = z.pipe(
  textUpTo(254).check(z.toLowerCase()),
  z.email("Enter an email address such as name@example.com."),
);

/** A part of an address that is left out when it cannot be read. */
export const ifReadable = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.optional(z.catch(z.optional(schema), undefined));

/** Every document names its organisation. */
export const orgRecord = { id: idField, orgId: idField };
export const storeRecord = { ...orgRecord, storeId: idField };

/**
 * What every record written on a phone carries. The server pulls a record's own time and date back
 * if they lie in the future, but never changes `deviceAt`.
 */
export const authoredRecord = { ...storeRecord, date: dateField, deviceAt: instantField };

/** The parsed value, or an error that names the first field at fault. */
export function parseInput<Schema extends z.ZodMiniType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value, { error: () => errorMessage("invalid-input") });
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new AppError("invalid-input", { message: issue?.message, field: issue?.path.join(".") });
}

/** Why a value cannot be saved in a field, or null if it can. */
export function fieldProblem(field: z.ZodMiniType, value: unknown): string | null {
  return field.safeParse(value).error?.issues[0]?.message ?? null;
}

export const noteProblem = (note: string) => fieldProblem(noteField, note);
