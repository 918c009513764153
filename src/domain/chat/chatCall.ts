import * as z from "zod/mini";
import { HOUR } from "../calendar";
import { idField, requiredText } from "../fields";
import { serverCall } from "../serverCall";
import { UNITS } from "../temperature";
import type { Thread } from "./understanding/thread";

export const QUESTION_LENGTH = 300;
export const QUESTIONS_AN_HOUR = 60;

export const STARTER_PROMPTS = [
  "What should I fix first?",
  "Which items fail most often?",
  "Who has the most overdue actions?",
  "Which store improved the most?",
  "Compare drive-thru times by store",
];

export const questionFormSchema = z.object({
  question: requiredText("Type a question.", QUESTION_LENGTH),
});

const askingSchema = z.extend(questionFormSchema, {
  /** Chosen by the caller, so that a repeat or a retry gives one answer. */
  requestId: z.uuid(),
  /** The note of the answer before, which a follow-up builds on. */
  followsId: z.nullable(idField),
  unit: z.enum(UNITS),
});
export type Asking = z.infer<typeof askingSchema>;

export const askCoach = serverCall<{ noteId: string }>()("askCoach", "manager", askingSchema);

/** What a chat note holds beside its answer. */
export const chatFields = z.partial(
  z.object({
    asking: askingSchema,
    /** What was understood, as JSON, for the next question. It holds ids, never people's names. */
    thread: z.nullable(z.string()),
    prompts: z.array(z.string()),
    /** The question's words that meant nothing. They are never sent to a writer. */
    strangeWords: z.array(z.string()),
  }),
).shape;

/** After this long a pause, a question is no longer about the stores of the one before. */
const THREAD_LASTS = 2 * HOUR;

type Earlier = { askerId?: string | null; createdAt: number; thread?: string | null };

/** What a question may build on. Someone else's note is as good as none. */
export function threadFrom(note: Earlier | null, askerId: string, now: number): Thread | null {
  const isLive = note?.askerId === askerId && now - note.createdAt < THREAD_LASTS;
  return isLive && note.thread ? (JSON.parse(note.thread) as Thread) : null;
}
