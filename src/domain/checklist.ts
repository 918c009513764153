import * as z from "zod/mini";
import { addDays } from "./calendar";
import { dated } from "./dated";
import {
  authoredRecord,
  dateField,
  idField,
  instantField,
  orgRecord,
  requiredText,
  storeRecord,
} from "./fields";
import { LIMITS } from "./limits";

export const CHECKLIST_KINDS = ["opening", "closing"] as const;
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];

export const CHECKLIST_NAMES: Record<ChecklistKind, string> = {
  opening: "Opening",
  closing: "Closing",
};
/** In store-local time. */
export const CHECKLIST_DEADLINES: Record<ChecklistKind, string> = {
  opening: "11:00",
  closing: "23:59",
};

export const checklistLineSchema = z.object({
  id: idField,
  text: requiredText("Say what to do.", LIMITS.titleLength),
});
export type ChecklistLine = z.infer<typeof checklistLineSchema>;

export const checklistTemplateSchema = z.object({
  ...orgRecord,
  kind: z.enum(CHECKLIST_KINDS),
  ...dated({ lines: z.array(checklistLineSchema) }),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

export const checklistTickSchema = z.object({
  // Its date is the checklist's day, which is yesterday for a closing finished after midnight.
  ...authoredRecord,
  userId: idField,
  kind: z.enum(CHECKLIST_KINDS),
  lineId: idField,
  done: z.boolean(),
  at: instantField,
});
export type ChecklistTick = z.infer<typeof checklistTickSchema>;

export const checklistLogSchema = z.object({
  ...storeRecord,
  kind: z.enum(CHECKLIST_KINDS),
  date: dateField,
  items: z.array(
    z.extend(checklistLineSchema, {
      done: z.boolean(),
      /** The latest tick on this line. */
      tick: z.nullable(z.pick(checklistTickSchema, { id: true, userId: true, at: true })),
    }),
  ),
  /** The day's first tick, which fixes its lines. */
  startedAt: z.nullable(instantField),
  completedBy: z.nullable(idField),
  completedAt: z.nullable(instantField),
});
export type ChecklistLog = z.infer<typeof checklistLogSchema>;
export type ChecklistItem = ChecklistLog["items"][number];
/** Which checklist: a store has one of each kind a day. */
export type ChecklistKey = Pick<ChecklistLog, "orgId" | "storeId" | "date" | "kind">;

export function checklistTemplateId(orgId: string, kind: ChecklistKind): string {
  return `${orgId}_${kind}`;
}

export function checklistLogId({ orgId, storeId, date, kind }: ChecklistKey): string {
  return `${orgId}_${storeId}_${date}_${kind}`;
}

/** Yesterday's is often open beside today's, and must not be taken for it. */
export function checklistTitle({ kind, date }: Pick<ChecklistKey, "kind" | "date">, today: string) {
  return date === addDays(today, -1) ? `Yesterday’s ${kind}` : `${CHECKLIST_NAMES[kind]} checklist`;
}
