import { HOUR, localDate } from "@/domain/calendar";
import { askCoach, QUESTIONS_AN_HOUR, threadFrom } from "@/domain/chat/chatCall";
import { writeNote, type NoteKey } from "../coach/writeNote";
import { requirePlan } from "../plans/requirePlan";
import { derivedId, findInOrg } from "../platform/database";
import { inTurnIfLarge } from "../platform/inTurnIfLarge";
import { operation } from "../platform/operation";
import { spendAllowance, type RateLimit } from "../platform/rateLimit";
import type { Subject } from "../platform/subject";
import { loadSources } from "./loadSources";

export const QUESTIONS: RateLimit = { what: "questions", most: QUESTIONS_AN_HOUR, per: HOUR };

export const answerQuestion = operation(askCoach, async (sent, { me, services, now }) => {
  const org = await requirePlan(me.orgId, "pro", now);
  const id = derivedId("chat", me.id, sent.requestId);
  const stored = await findInOrg("coachNotes", org.id, id);
  if (stored?.status === "ready" || (stored?.pendingUntil ?? 0) > now) return { noteId: id };
  await spendAllowance(QUESTIONS, me.id, now);

  const asking = stored?.asking ?? sent;
  const key: NoteKey = {
    ...{ id, orgId: org.id, kind: "chat", refId: null, storeId: null },
    ...{ askerId: me.id, date: localDate(now, org.timezone), asking },
  };
  await writeNote(key, services.coachWriter, async () => {
    const [{ replyTo }, earlier, sources] = await Promise.all([
      // Building the vocabulary would slow the start of every other function.
      import("@/domain/chat/reply"),
      asking.followsId ? findInOrg("coachNotes", org.id, asking.followsId) : null,
      loadSources(me, org, asking.unit, now),
    ]);
    const { sections, footer, prompts, strangeWords, thread } = await inTurnIfLarge(
      sources.stores.length,
      () => replyTo(asking.question, threadFrom(earlier, me.id, now), sources),
    );
    return {
      sections,
      footer,
      fields: { prompts, strangeWords, thread: thread && JSON.stringify(thread) },
    };
  });
  return { noteId: id };
});

export const chat: Subject = { operations: [answerQuestion] };
