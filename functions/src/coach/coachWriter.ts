import { composeNote } from "@/domain/coach/composeNote";
import type { Briefing } from "@/domain/coach/fact";
import type { NoteKind } from "@/domain/coachNote";

/** Turns facts into Markdown. It reads no records of its own. */
export interface CoachWriter {
  /** How many notes a job may ask of it at once. */
  atOnce: number;
  write(
    briefing: Briefing,
    note: { orgId: string; kind: NoteKind; signal: AbortSignal },
  ): Promise<string>;
}

export const builtInWriter: CoachWriter = {
  atOnce: 25,
  write: async (briefing) => composeNote(briefing),
};
