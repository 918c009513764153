import * as z from "zod/mini";
import { HOUR } from "./calendar";
import {
  authoredRecord,
  dateField,
  idField,
  instantField,
  noteField,
  requiredText,
  storeRecord,
} from "./fields";
import { LIMITS } from "./limits";
import { ROLES } from "./people";
import { degreesText } from "./temperature";
import type { TempLog } from "./tempLog";

export const ACTION_STATUSES = ["open", "acknowledged", "done", "verified"] as const;
export type ActionStatus = (typeof ACTION_STATUSES)[number];

/** Still waiting on the assignee. */
export const OUTSTANDING: readonly ActionStatus[] = ["open", "acknowledged"];

export const FLAG_DUE_AFTER = 2 * HOUR;

/** The author of a hand-over, which no person made. */
export const SERVER_AUTHOR = "linewalk";

export const actionTermsSchema = z.object({
  title: requiredText("Say what needs doing.", LIMITS.titleLength),
  assigneeId: idField,
  dueAt: instantField,
});
export type ActionTerms = z.infer<typeof actionTermsSchema>;

const actionSourceSchema = z.object({
  sourceType: z.enum(["answer", "templog", "foodlog", "manual"]),
  sourceId: z.nullable(idField),
  inspectionId: z.nullable(idField),
  /** The template item or the piece of equipment that the action is about. */
  subjectId: z.nullable(idField),
  critical: z.boolean(),
});
export type ActionSource = z.infer<typeof actionSourceSchema>;

export const actionEventSchema = z.object({
  ...authoredRecord,
  userId: idField,
  role: z.enum(ROLES),
  actionId: idField,
  type: z.enum(["raised", "edited", "acknowledged", "done", "verified", "reopened"]),
  /** The latest reopen that the author had seen, so that a stale event cannot undo a newer one. */
  reopenId: z.nullable(idField),
  /** All three on a raise, the changed ones on an edit, else none. */
  terms: z.partial(actionTermsSchema),
  /** Set on a raise. */
  source: z.nullable(actionSourceSchema),
  note: z.nullable(noteField),
  at: instantField,
});
export type ActionEvent = z.infer<typeof actionEventSchema>;

const holdSchema = z.object({
  verdict: z.enum(["held", "cameBack"]),
  /** The item's id, or the equipment's name. */
  subject: z.string(),
  /** The inspection or reading that decided it. For a week in range, its last reading. */
  evidenceId: idField,
  /** How many readings it took to decide. */
  readings: z.int(),
});
export type Hold = z.infer<typeof holdSchema>;

export const actionSchema = z.object({
  ...storeRecord,
  ...actionTermsSchema.shape,
  ...actionSourceSchema.shape,
  status: z.enum(ACTION_STATUSES),
  doneNote: z.nullable(noteField),
  createdBy: idField,
  createdAt: instantField,
  /** The store-local day on which it was raised. */
  date: dateField,
  /** When it was first taken up. A reopen leaves this, and clears the next two. */
  acknowledgedAt: z.nullable(instantField),
  doneAt: z.nullable(instantField),
  verifiedAt: z.nullable(instantField),
  updatedAt: instantField,
  reopenId: z.nullable(idField),
  /** Whether the fix held, and the store-local day that decided it: see judgeFix. */
  hold: z.nullable(holdSchema),
  holdDate: z.nullable(dateField),
  /** Every event so far. It only grows, so it also tells the fresher of two copies. */
  eventCount: z.int(),
  /** Oldest first. Shorter than `eventCount` once it has been cut to fit: see fitHistory. */
  history: z.array(z.extend(actionEventSchema, { applied: z.boolean() })),
});
export type Action = z.infer<typeof actionSchema>;
export type HistoryEntry = Action["history"][number];

export type Verdict = Pick<Action, "hold" | "holdDate">;
export const NO_VERDICT: Verdict = { hold: null, holdDate: null };

/** One source gives one action. An action raised by hand takes its raise event's id as the key. */
export function actionIdFor(
  { orgId, storeId }: { orgId: string; storeId: string },
  sourceType: ActionSource["sourceType"],
  sourceKey: string,
): string {
  return `${orgId}_${storeId}_${sourceType}_${sourceKey}`;
}

export function isOutstanding({ status }: Pick<Action, "status">): boolean {
  return OUTSTANDING.includes(status);
}

export function isOverdue(action: Pick<Action, "status" | "dueAt">, now: number): boolean {
  return isOutstanding(action) && action.dueAt < now;
}

/** The raise that a flagged reading stands for, the same on the phone and on the server. */
export function raiseForReading(log: TempLog, assigneeId: string): ActionEvent | null {
  if (!log.outOfRange || log.enteredValue === null) return null;
  const actionId = actionIdFor(log, "templog", log.id);
  return {
    id: `flag_${log.id}`,
    orgId: log.orgId,
    storeId: log.storeId,
    date: log.date,
    deviceAt: log.deviceAt,
    userId: log.userId,
    role: "inspector",
    actionId,
    type: "raised",
    reopenId: null,
    terms: {
      title: `${log.equipmentName} at ${degreesText(log.enteredValue, log.enteredUnit)}`,
      assigneeId,
      dueAt: log.loggedAt + FLAG_DUE_AFTER,
    },
    source: {
      sourceType: "templog",
      sourceId: log.id,
      inspectionId: null,
      subjectId: log.equipmentId,
      critical: true,
    },
    note: log.correctiveNote,
    at: log.loggedAt,
  };
}
