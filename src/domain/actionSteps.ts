import * as z from "zod/mini";
import {
  actionTermsSchema,
  isOutstanding,
  type Action,
  type ActionEvent,
  type ActionSource,
  type ActionTerms,
} from "./action";
import { DAY, localClock, localDate, localInstant } from "./calendar";
import { fieldError } from "./errors";
import { clockField, dateField, noteField, requiredText } from "./fields";
import type { InspectionAnswer } from "./inspection";
import { LIMITS } from "./limits";
import { hasRole, type Role, type User } from "./people";
import type { Question } from "./template";

export type ActionStep = Exclude<ActionEvent["type"], "raised">;

const CRITICAL_DUE_AFTER = DAY;
const ORDINARY_DUE_AFTER = 7 * DAY;
const FURTHEST_DUE_YEARS = 5;

/** An event claims only the authority that it needs, so a demotion refuses no more than it must. */
export const ROLE_NEEDED: Record<ActionEvent["type"], Role> = {
  raised: "inspector",
  acknowledged: "inspector",
  done: "inspector",
  edited: "manager",
  verified: "manager",
  reopened: "manager",
};

export function canTake(step: ActionStep, action: Action, me: Pick<User, "id" | "role">): boolean {
  const mine = action.assigneeId === me.id;
  const timely: Record<ActionStep, boolean> = {
    acknowledged: mine && action.status === "open",
    done: mine && isOutstanding(action),
    edited: action.status !== "verified",
    verified: action.status === "done",
    reopened: !isOutstanding(action),
  };
  return timely[step] && hasRole(me, ROLE_NEEDED[step]);
}

/** A slow clock must not put a step before the events that its author had already seen. */
export function nextEventTime(action: Pick<Action, "updatedAt">, now: number): number {
  return Math.max(now, action.updatedAt + 1);
}

export const STEP_NOTES = {
  done: z.object({ note: requiredText("Say what you did.", LIMITS.noteLength) }),
  reopened: z.object({ note: noteField }),
};
export type NotedStep = keyof typeof STEP_NOTES;

export interface Raising {
  terms: ActionTerms;
  source: ActionSource;
  note: string | null;
}

export function raisingByHand(terms: ActionTerms, note: string): Raising {
  return {
    terms,
    source: {
      sourceType: "manual",
      sourceId: null,
      inspectionId: null,
      subjectId: null,
      critical: false,
    },
    note: note || null,
  };
}

export interface FailedItem {
  item: Question;
  answer: InspectionAnswer;
}

export function raisingForItem(
  { item, answer }: FailedItem,
  assigneeId: string,
  now: number,
): Raising {
  const dueAt = now + (item.critical ? CRITICAL_DUE_AFTER : ORDINARY_DUE_AFTER);
  return {
    terms: { title: item.text, assigneeId, dueAt },
    source: {
      sourceType: "answer",
      sourceId: answer.id,
      inspectionId: answer.inspectionId,
      subjectId: item.id,
      critical: item.critical,
    },
    note: answer.note,
  };
}

/** An action as a person fills it in. The due time is on the store's clock. */
export const actionFormSchema = z.object({
  title: actionTermsSchema.shape.title,
  assigneeId: actionTermsSchema.shape.assigneeId,
  dueDate: dateField,
  dueTime: clockField,
  note: noteField,
});
export type ActionForm = z.infer<typeof actionFormSchema>;

export function formFor({ title, assigneeId, dueAt }: ActionTerms, zone: string): ActionForm {
  const [dueDate, dueTime] = [localDate(dueAt, zone), localClock(dueAt, zone)];
  return { title, assigneeId, dueDate, dueTime, note: "" };
}

export function chosenDueAt({ dueDate, dueTime }: ActionForm, zone: string, now: number): number {
  if (dueDate < localDate(now, zone)) throw fieldError("dueDate", "That day has passed.");
  const dueAt = localInstant(dueDate, dueTime, zone);
  if (dueAt <= now) throw fieldError("dueTime", "That time has passed at the store.");
  if (dueAt > now + FURTHEST_DUE_YEARS * 366 * DAY)
    throw fieldError("dueDate", `Choose a day within ${FURTHEST_DUE_YEARS} years.`);
  return dueAt;
}

/** Only what this person changed, so that someone else's edit of another field stands. */
export function changedTerms(
  before: ActionForm,
  after: ActionForm,
  zone: string,
  now: number,
): Partial<ActionTerms> {
  const changed = (field: keyof ActionForm) => before[field] !== after[field];
  return {
    ...(changed("title") && { title: after.title }),
    ...(changed("assigneeId") && { assigneeId: after.assigneeId }),
    ...((changed("dueDate") || changed("dueTime")) && { dueAt: chosenDueAt(after, zone, now) }),
  };
}
