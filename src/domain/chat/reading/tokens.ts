import { compact, maxBy } from "es-toolkit/array";
import type { ChatSources } from "../chatSources";
import { boundAt } from "./bounds";
import { COMMON_WORDS, LEXICON, phraseAt, wordsOfPhrases } from "./lexicon";
import type { Match, Tag } from "./meaning";
import { equipmentNames, itemNicknames, quotedItemAt, storeAndPeopleNames } from "./names";
import { periodAt } from "./periods";
import { PLAN_WORDS, withoutPlannedVisit } from "./plannedVisit";
import { respelt } from "./spelling";
import { wordsOf } from "./words";

/** A run of a question's words. Its tags are null if it means nothing to the coach. */
export interface Token {
  text: string;
  tags: Tag[] | null;
}

/** Turns of phrase whose words would each be read as something else. */
const REPHRASINGS: [RegExp, string][] = [
  [/\bthis (morning|afternoon|evening)\b/g, "today $1"],
  [/\btonight\b/g, "today night"],
  [/\blast night\b/g, "yesterday night"],
  [/^(ok|okay|well|great|good(?! morning)|cool|alright|right|now|first)\b(?= .)/, "so"],
  [/\b(a|my) quick\b/g, "a"],
  [/\b(more|less|fewer|better|worse|higher|lower|faster|slower) then\b/g, "$1 than"],
  [
    /\b(drop|dropped|fall|fell|fallen|dip|dipped|rise|rose|climbed) (below|under|above|over)\b/g,
    "went $2",
  ],
  [
    /\b(is|are|was|were|go|goes|going|went|ran|run|running) over (?=-?\d|the (last|past|weekend)|time)/g,
    "$1 just over ",
  ],
  [
    /\b(over|above|within|under|on) (?:the |our |their |its )?(drive through|window|kitchen|speed)(?: time)? (target|goal)\b/g,
    "$2 $1 $3",
  ],
  [/\b(dragging|pulling|bringing|holding) (.+) (down|back)\b/g, "hurting $2"],
  [/\b(break|broken) (.+) down\b/g, "split $2"],
  [
    /\b(what|how) (should|can|could|must) (?!i |we |you )(.+?) (do to improve|do better|do|improve)\b/g,
    "advice $3",
  ],
  [/\b(should|can) (i|we) do to (improve|fix)\b/g, "$1 $2 $3"],
  [/\b(start|beginning) of the (week|month|quarter|year)\b/g, "$1 of this $2"],
  [/\bnext (week|month|quarter)\b/g, "for next $1"],
  [/\bchecklist (items?)\b(?=.* fail)/g, "$1"],
  [/\b(not|never) (?:been )?(?:do|doing)\b/g, "$1 done"],
  [
    /\b(top|best|worst|bottom|slowest|fastest|which) (\d+) (days|weeks|months)\b/g,
    "$1 $2 of the $3",
  ],
  [/^will\b/, "predict"],
  [/\bwho (?:is|are) the (managers?|gms?) (with|who|that)\b/, "which $1"],
  [
    /^(what (?:did|was|were) .*)\b(find|found|turn up|catch|get wrong|miss(?=.* (?:inspection|audit)))\b/,
    "$1 failed",
  ],
  [/\b(which|what) (stores?|locations?) (is|are) hurting\b/, "which $2 worst"],
  [/\b(got|get|gets|made it|went|go|goes) through\b/g, "got"],
  [/\bhow (hot|warm|high) (did|has) (.+) (get|gotten|go)\b/, "highest temperature $3"],
  [/\bhow (cold|low) (did|has) (.+) (get|gotten|go)\b/, "lowest temperature $3"],
  [/\b(close|closed|closes|closing) (.+) out\b(?! of)/, "closed $2"],
  [/\b(at|in) closing (?=things|issues)/, "$1 completing "],
  [
    /\b(beat|beats|beating) (the )?(drive through|window|kitchen) (target|goal)/,
    "$3 within target",
  ],
  [
    /\b(why is|how is|at|with) the (first|last) (?:1|store)\b(?: (?:on|in) \w+ list)?/,
    "$1 the $2 on the list",
  ],
  [/\b(last|latest|most recent|first|slowest|fastest|worst|best|oldest) 1\b/g, "$1"],
];

const BEFORE_A_NAME = /^(does|has|did|is|by)$/;
const ACTION_WORD = /^(actions?|tasks?|overdue|open|fixes)$/;
const EQUIPMENT_WORD = /^(walk|hot|make)$/;

export async function tokensOf(text: string, sources: ChatSources, today: string) {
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
  const things = new Map([...itemNicknames(sources), ...equipment]);
  const items = sources.items.map((item) => ({ id: item.id, words: wordsOf(item.text) }));
  const known = new Set([
    ...COMMON_WORDS,
    ...PLAN_WORDS,
    ...properWords,
    ...wordsOfPhrases(things),
    ...items.flatMap((item) => item.words),
  ]);
  const mended = respelt(typed, { known, names: properWords });
  const asked = withoutPlannedVisit(mended, properNames, today).join(" ");
  const words = compact(
    REPHRASINGS.reduce((all, [from, to]) => all.replace(from, to), asked).split(" "),
  );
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
  return tokens;
}
