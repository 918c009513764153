import { OUTSTANDING } from "@/domain/action";
import { replyTo } from "@/domain/chat/reply";
import { composeNote } from "@/domain/coach/composeNote";
import { noteParagraphs } from "@/domain/coach/noteMarkdown";
import { markdownOf } from "@/domain/coach/phrase";
import { canSeeStore } from "@/domain/people";
import { isWithin } from "@/domain/reports/period";
import { buildReport } from "@/domain/reports/report";
import { userIdFor } from "../../dev/sample/history/setting";
import { sampleChain } from "../../dev/sample/sampleChain";

const prefix = "chat";

/** Thursday, July 16, 2026, at 15:20 in New York. */
export const NOW = Date.parse("2026-07-16T19:20Z");

/** Every record of the sample chain at that moment, by collection. */
export const SAMPLE = sampleChain({ prefix, now: NOW });

function sourcesFor(me, chain, unit) {
  const stores = chain.stores.filter(({ id }) => canSeeStore(me, id));
  const at = (storeIds, records) => records.filter(({ storeId }) => storeIds.includes(storeId));
  return {
    ...{ org: chain.organisations[0], askerId: me.id, now: NOW, unit, stores },
    items: chain.templateItems,
    people: chain.users.filter((user) => stores.some(({ id }) => canSeeStore(user, id))),
    equipment: async () => chain.equipment.filter(({ storeId }) => canSeeStore(me, storeId)),
    targets: async () => chain.timerTargets,
    checklistTemplates: async () => chain.checklistTemplates,
    report: async (storeIds, range) =>
      buildReport({
        ...{ ...chain, range, now: NOW, stores: stores.filter(({ id }) => storeIds.includes(id)) },
        actions: chain.actions.filter(({ status }) => OUTSTANDING.includes(status)),
      }),
    dated: async (collection, storeIds, range) =>
      at(storeIds, chain[collection] ?? []).filter(({ date }) => isWithin(date, range)),
    answers: async (ids) => chain.inspectionAnswers.filter(({ id }) => ids.includes(id)),
    actions: async (storeIds, { status, changedSince }) =>
      at(storeIds, chain.actions).filter(
        (action) => action.status === status || action.updatedAt >= changedSince,
      ),
  };
}

/**
 * A conversation with the coach about the sample chain, in memory. Each call follows the one before.
 *
 *   const ask = conversation();
 *   const { outcome, markdown, text } = await ask("How is Elm Street doing?");
 *   await ask("and last month?");
 *
 * `outcome` is "answered", "asked" (a question back), "offered" (a reading to confirm) or "declined".
 * `text` is the answer as it reads on screen, with people's names. `as`
 * is a person's key in the sample story.
 */
export function conversation({ as = "admin", unit = "F", chain = SAMPLE } = {}) {
  const userOf = (userId) => chain.users.find(({ id }) => id === userId);
  const sources = sourcesFor(userOf(userIdFor(prefix, as)), chain, unit);
  let thread = null;
  return async (question) => {
    const reply = await replyTo(question, thread, sources);
    thread = JSON.parse(JSON.stringify(reply.thread));
    const markdown = `${composeNote(reply)}\n\n${markdownOf(reply.footer ?? [])}`.trim();
    const text = noteParagraphs(markdown, (userId) => userOf(userId).displayName).join("\n");
    return {
      outcome: reply.outcome,
      prompts: reply.prompts,
      strangeWords: reply.strangeWords,
      markdown,
      text,
    };
  };
}

/** The answer to the last of these questions, in a conversation of their own. */
export async function askSample(...questions) {
  const ask = conversation();
  for (const question of questions.slice(0, -1)) await ask(question);
  return ask(questions.at(-1));
}

/** An answer's text, less the lines about what else the question may have meant. */
export const mainAnswer = ({ text }) => text.replace(/\nOr did you mean .*/g, "");
