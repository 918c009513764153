import * as z from "zod/mini";
import { chatFields } from "./chat/chatCall";
import { planStepSchema } from "./coach/planStep";
import { dateField, idField, instantField, orgRecord } from "./fields";
import { serverCall } from "./serverCall";

export const coachNoteSchema = z.object({
  ...orgRecord,
  kind: z.enum(["inspection_summary", "weekly", "game_plan", "chat"]),
  /** The inspection that a summary is about. */
  refId: z.nullable(idField),
  /** Null for the chain's weekly summary, and for chat. */
  storeId: z.nullable(idField),
  /** The only person who may read a chat note. */
  askerId: z.optional(idField),
  ...chatFields,
  /** For a weekly summary, the Monday after its week. */
  date: dateField,
  /** Markdown. A person is a link to their id, never a name. */
  body: z.string(),
  /** A game plan's items. */
  steps: z.optional(z.array(planStepSchema)),
  status: z.enum(["pending", "ready", "failed"]),
  /** A note still pending after this has lost its writer. Null once it is settled. */
  pendingUntil: z.nullable(instantField),
  createdAt: instantField,
});
export type CoachNote = z.infer<typeof coachNoteSchema>;
export type NoteKind = CoachNote["kind"];

// Each writes its note if it is missing or has failed, and otherwise does nothing.

export const summariseInspection = serverCall()(
  "summariseInspection",
  "inspector",
  z.object({ inspectionId: idField }),
);

export const planToday = serverCall()("planToday", "inspector", z.object({ storeId: idField }));

export const retryWeeklySummary = serverCall()(
  "retryWeeklySummary",
  "manager",
  z.object({ noteId: idField }),
);
