import { uniqBy } from "es-toolkit/array";
import * as z from "zod/mini";
import { CHECKLIST_KINDS, checklistLineSchema } from "./checklist";
import { editOf } from "./edit";
import { LIMITS } from "./limits";
import { organisationNameField } from "./organisation";
import { serverCall } from "./serverCall";
import { timezoneField } from "./timezones";
import { DEFAULT_TARGETS, secondsField, type Lane, type TimerTarget } from "./timing";

// What an admin sets once for every store.

export const organisationDetailsSchema = z.object({
  name: organisationNameField,
  timezone: timezoneField,
});

export const editOrganisation = serverCall()(
  "editOrganisation",
  "admin",
  z.object(editOf(organisationDetailsSchema.shape)),
);

export const targetsSchema = z.object({
  drive_thru: secondsField,
  window: secondsField,
  kitchen: secondsField,
} satisfies Record<Lane, unknown>);

export function targetsByLane(targets: readonly TimerTarget[]): Record<Lane, number> {
  const set = targets.map(({ lane, targetSeconds }) => [lane, targetSeconds] as const);
  return { ...DEFAULT_TARGETS, ...Object.fromEntries(set) };
}

export const editTargets = serverCall()(
  "editTargets",
  "admin",
  z.object(editOf(targetsSchema.shape)),
);

export const TOO_MANY_LINES = `A checklist can have up to ${LIMITS.checklistLines} lines.`;

export const linesSchema = z.object({
  lines: z.array(checklistLineSchema).check(
    z.minLength(1, "Keep at least one line."),
    z.maxLength(LIMITS.checklistLines, TOO_MANY_LINES),
    z.refine((lines) => uniqBy(lines, ({ id }) => id).length === lines.length),
  ),
});

export const editChecklistLines = serverCall()(
  "editChecklistLines",
  "admin",
  z.object({ kind: z.enum(CHECKLIST_KINDS), ...editOf(linesSchema.shape) }),
);
