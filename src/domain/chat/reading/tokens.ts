import { compact, maxBy, uniq } from "es-toolkit/array";
import type { ChatSources } from "../chatSources";
import { boundAt } from "./bounds";
import { withoutIdioms } from "./idioms";
import { COMMON_WORDS, LEXICON, phraseAt, wordsOfPhrases, type Phrases } from "./lexicon";
import { holds, isOf, type Match, type Tag } from "./meaning";
import {
  dishNames,
  equipmentNames,
  itemNicknames,
  quotedItemAt,
  storeAndPeopleNames,
  titleNames,
} from "./names";
import { refuseOtherRequests } from "./otherRequests";
import { lastDays, periodAt } from "./periods";
import { PLAN_WORDS, withoutPlannedVisit } from "./plannedVisit";
import { rephrased } from "./rephrasings";
import { respelt } from "./spelling";
import { wordsOf } from "./words";

/** A run of a question's words. Its tags are null if it means nothing to the coach. */
export interface Token {
  text: string;
  tags: Tag[] | null;
}

const BEFORE_A_NAME = /^(does|has|did|is|by)$/;
const ACTION_WORD = /^(actions?|tasks?|overdue|open|fixes)$/;
const EQUIPMENT_WORD = /^(walk|hot|make)$/;
const PREAMBLE =
  /^\s*(?:i|we)\W?(?:m|re|ve|am|are|have)? (?:putting|preparing|prepping|writing|doing|got|have|only have|just got|new|back|in a)\b[^.,;?]*[.,;](?=\s*\w+\s+\w)/i;
const DAYS_OF_DISHES = 7;
const DAYS_OF_TITLES = 30;
/** Past this, each typo would cost thousands of reads. */
const MOST_STORES_FOR_TITLES = 100;

export const strangeWordsOf = (tokens: readonly Token[]) =>
  uniq(tokens.flatMap(({ text, tags }) => (!tags || tags.includes("foreign") ? text : [])));

async function tokensWith(freeNames: Phrases, text: string, sources: ChatSources, today: string) {
  const typed = wordsOf(text);
  const properNames = storeAndPeopleNames(sources);
  const properWords = new Set(wordsOfPhrases(properNames));
  // A large chain has thousands of pieces, so they are read only if one may have been named.
  const mayNameEquipment = typed.some(
    (word) =>
      EQUIPMENT_WORD.test(word) ||
      !(COMMON_WORDS.has(word) || properWords.has(word) || /^\d/.test(word)),
  );
  const equipment = equipmentNames(mayNameEquipment ? await sources.equipment() : []);
  const things = new Map([...freeNames, ...itemNicknames(sources), ...equipment]);
  const items = sources.items.map((item) => ({ id: item.id, words: wordsOf(item.text) }));
  const known = new Set([
    ...COMMON_WORDS,
    ...PLAN_WORDS,
    ...properWords,
    ...wordsOfPhrases(things),
    ...items.flatMap((item) => item.words),
  ]);
  const places = new Set(sources.stores.flatMap(({ name }) => wordsOf(name)));
  const names = new Set([...places, ...[...properWords].filter((word) => !COMMON_WORDS.has(word))]);
  const { words: mended, mends } = respelt(text, { known, names, places });
  const plain = withoutIdioms(mended.join(" ")).split(" ");
  const asked = withoutPlannedVisit(plain, properNames, today).join(" ");
  refuseOtherRequests(asked);
  const words = compact(rephrased(asked).split(" "));
  const aboutActions = words.some((word) => ACTION_WORD.test(word));

  /** The longest reading wins, and of equals the first. */
  function matchAt(at: number): Match | undefined {
    const rest = words.slice(at);
    const common = phraseAt(rest, LEXICON);
    const name = phraseAt(rest, properNames);
    const isNumber = /^\d+(\.\d+)?$/.test(rest[0] ?? "");
    // Someone may be called Will, Max or June.
    const nameFirst =
      common?.tags.every((tag) => tag === "foreign") || BEFORE_A_NAME.test(words[at - 1] ?? "");
    const readings = compact([
      nameFirst && name,
      boundAt(rest, aboutActions),
      periodAt(rest, today),
      common,
      name,
      phraseAt(rest, things),
      common?.tags.length !== 0 && quotedItemAt(rest, items),
      isNumber && { length: 1, tags: [{ number: Number(rest[0]) }] },
    ]);
    return maxBy(readings, ({ length }) => length);
  }

  const tokens: Token[] = [];
  for (let at = 0; at < words.length;) {
    const { length = 1, tags = null } = matchAt(at) ?? {};
    tokens.push({ text: words.slice(at, at + length).join(" "), tags });
    at += length;
  }
  return { tokens, mends };
}

/** "I'm putting a report together. How was June?" can do without a first part that names nothing. */
async function withoutPreamble(text: string, sources: ChatSources, today: string) {
  const [preamble] = PREAMBLE.exec(text) ?? [];
  if (!preamble) return text;
  const { tokens } = await tokensWith(new Map(), preamble, sources, today);
  const names = (tag: Tag) =>
    isOf(tag, "noun") ||
    (typeof tag === "object" && !(holds(tag, "facet") && tag.facet === "part"));
  return tokens.some(({ tags }) => tags?.some(names)) ? text : text.slice(preamble.length);
}

/** Foods and actions are named only in their records, which are read only if a word means nothing else. */
export async function tokensOf(typed: string, sources: ChatSources, today: string) {
  const text = await withoutPreamble(typed, sources, today);
  const read = await tokensWith(new Map(), text, sources, today);
  if (strangeWordsOf(read.tokens).length + read.mends.length === 0) return read;
  const storeIds = sources.stores.map(({ id }) => id);
  const [logs, actions] = await Promise.all([
    sources.dated("foodLogs", storeIds, lastDays(DAYS_OF_DISHES, today)),
    storeIds.length <= MOST_STORES_FOR_TITLES
      ? sources.dated("actions", storeIds, lastDays(DAYS_OF_TITLES, today))
      : null,
  ]);
  const dishes = dishNames((logs ?? []).map(({ food }) => food));
  return tokensWith(new Map([...titleNames(actions ?? []), ...dishes]), text, sources, today);
}
