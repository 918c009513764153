import { compact, maxBy } from "es-toolkit/array";
import type { ChatSources } from "../chatSources";
import { boundAt } from "./bounds";
import { COMMON_WORDS, LEXICON, phraseAt, wordsOfPhrases, type Phrases } from "./lexicon";
import type { Match, Tag } from "./meaning";
import {
  dishNames,
  equipmentNames,
  itemNicknames,
  quotedItemAt,
  storeAndPeopleNames,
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
const DAYS_OF_DISHES = 7;

export const isStrange = ({ tags }: Token) => !tags || tags.includes("foreign");

async function tokensWith(dishes: Phrases, text: string, sources: ChatSources, today: string) {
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
  const things = new Map([...dishes, ...itemNicknames(sources), ...equipment]);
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
  const asked = withoutPlannedVisit(mended, properNames, today).join(" ");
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

/** Foods are named only in their logs, which are read only if a word means nothing else. */
export async function tokensOf(text: string, sources: ChatSources, today: string) {
  const read = await tokensWith(new Map(), text, sources, today);
  if (!read.tokens.some(isStrange) && read.mends.length === 0) return read;
  const storeIds = sources.stores.map(({ id }) => id);
  const logs = await sources.dated("foodLogs", storeIds, lastDays(DAYS_OF_DISHES, today));
  return tokensWith(dishNames((logs ?? []).map(({ food }) => food)), text, sources, today);
}
