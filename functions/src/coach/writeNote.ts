import { withTimeout } from "es-toolkit/promise";
import { error as logError } from "firebase-functions/logger";
import type { Briefing } from "@/domain/coach/fact";
import { markdownOf, type Phrase } from "@/domain/coach/phrase";
import type { CoachNote } from "@/domain/coachNote";
import { records } from "../platform/database";
import { job } from "../platform/job";
import { serveDue } from "../platform/serveDue";
import { unlessOvertaken } from "../platform/writes";
import type { CoachWriter } from "./coachWriter";

/** Shorter than the app's wait for a call. */
const TIME_TO_WRITE = 40_000;
const TIME_TO_SAVE = 10_000;

const FAILED = { status: "failed", pendingUntil: null } as const;

/** Which note. Its id is derived from what it is about, so a repeat finds the same one. */
export type NoteKey = Omit<CoachNote, "body" | "status" | "pendingUntil" | "createdAt">;

/** `footer` ends the note and `fields` are stored with it. The writer sees neither. */
type Gathered = Briefing & { footer?: Phrase; fields?: Partial<NoteKey> };

/**
 * Takes a note through pending to ready or failed. It leaves alone one that is ready, or that
 * another run is writing, so it is also how a note is retried.
 */
export async function writeNote(
  key: NoteKey,
  writer: CoachWriter,
  gather: () => Promise<Gathered> | Gathered,
  timeToWrite = TIME_TO_WRITE,
): Promise<void> {
  const snapshot = await records("coachNotes").doc(key.id).get();
  const { ref, updateTime: lastUpdateTime } = snapshot;
  const stored = snapshot.data();
  const now = Date.now();
  if (stored?.status === "ready" || (stored?.pendingUntil ?? 0) > now) return;

  const pending: CoachNote = {
    ...key,
    body: "",
    status: "pending",
    pendingUntil: now + timeToWrite + TIME_TO_SAVE,
    createdAt: stored?.createdAt ?? now,
  };
  const claim = lastUpdateTime ? ref.update(pending, { lastUpdateTime }) : ref.create(pending);
  if (!(await unlessOvertaken(claim))) return;

  const signal = AbortSignal.timeout(timeToWrite);
  const outcome = await withTimeout(async () => {
    const { footer, fields, ...briefing } = await gather();
    const text = await writer.write(briefing, { orgId: key.orgId, kind: key.kind, signal });
    const body = footer ? `${text}\n\n${markdownOf(footer)}` : text;
    return { ...fields, body, status: "ready", pendingUntil: null } as const;
  }, timeToWrite).catch((error: unknown) => {
    logError(`The ${key.kind} note ${key.id} could not be written.`, error);
    return FAILED;
  });
  await unlessOvertaken(ref.update(outcome, { lastUpdateTime: (await claim).writeTime }));
}

/** Fails the notes whose writer crashed, so that they can be retried. */
export const failAbandonedNotes = job({
  name: "failAbandonedNotes",
  schedule: "every 1 minutes",
  timeARun: 45_000,
  serve: ({ now, timeUp }) =>
    serveDue(records("coachNotes").where("pendingUntil", "<=", now), {
      timeUp,
      atOnce: 50,
      serve: ([{ ref, updateTime }]) =>
        unlessOvertaken(ref.update(FAILED, { lastUpdateTime: updateTime })),
    }),
});
