import * as z from "zod/mini";
import { dateField, idField, orgRecord } from "./fields";

export const coachNoteSchema = z.object({
  ...orgRecord,
  kind: z.enum(["inspection_summary", "weekly", "game_plan", "chat"]),
  refId: z.nullable(idField),
  storeId: z.nullable(idField),
  date: dateField,
  body: z.string(),
  status: z.enum(["pending", "ready", "failed"]),
});
export type CoachNote = z.infer<typeof coachNoteSchema>;
