import { uniq, uniqWith } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { data, listed, say } from "../../coach/phrase";
import type { ChatSources } from "../chatSources";
import { Declined, notFollowed, notRecorded } from "../declined";
import type { Dimension } from "../query";
import { settledTags } from "./grammar";
import { emptyMeaning, holds, isOf, type Meaning } from "./meaning";
import { STREET_WORDS } from "./nicknames";
import { touches, type Placed } from "./placed";
import { strangeWordsOf, type Token } from "./tokens";

const LONGEST_LIST = 25;
const STORES_NAMED = 6;
const STRANGE_STORE =
  /the \? (store|location)\b|\? (street|road|avenue|square|plaza)|^how is (\? )+doing|\bat \?|\b(did|does|has) \? (get|score|do|have|fail|pass|miss)/;
const WHOLE_CHAIN = /\b((chain|company)(wide)?|organi[sz]ation)\b/;
const ALL_SO_MANY = /\ball (\d+) (?:of \w+ )?(?:stores|locations|restaurants)\b/;
const DONE_YET =
  /^(?!.*\b(been|ever|always|lately|recently)\b)(ha(s|ve) .* (done|finished|completed) .*(check|round|opening|closing)|did .* (do|finish) .*\d [ap]m)/;

/** A bare number can only be the length of a list: "worst 3", "3 slowest", "which 2 stores". */
function listLength(number: number, here: Placed, last?: Placed, next?: Placed): number {
  const orders = (other?: Placed) =>
    isOf(other?.tag, "order") || other?.tag === "lastVisit" || other?.tag === "ask:fix";
  const fits = Number.isInteger(number) && number >= 1 && number <= LONGEST_LIST;
  const isLength =
    (orders(last) && touches(last, here)) ||
    orders(next) ||
    isOf(next?.tag, "by") ||
    next?.tag === "noun:item";
  return fits && isLength && !/^(store|location|number)$/.test(here.before)
    ? number
    : notFollowed();
}

function requireRecordedThings(tokens: readonly Token[], { stores }: ChatSources): void {
  const strangeWords = strangeWordsOf(tokens);
  const blanked = tokens.map(({ text, tags }) => (tags || STREET_WORDS.has(text) ? text : "?"));
  const names = listed(stores.map(({ name }) => data(name)));
  const yours =
    stores.length > 0 && stores.length <= STORES_NAMED ? say` I know only ${names}.` : "";
  if (STRANGE_STORE.test(blanked.join(" ")))
    throw new Declined(
      say`I can’t answer that. If it names a store, that is not one of yours.${yours}`,
      {
        strangeWords,
        prompts: ["Which stores do we have?"],
      },
    );
  if (tokens.some(({ tags }) => tags?.includes("foreign"))) notRecorded(strangeWords);
}

/** A manager's stores must not pass for the whole chain, nor three for "all six". */
function requireOwnStores(text: string, { people, askerId, stores }: ChatSources): void {
  const isAdmin = people.some(({ id, role }) => id === askerId && role === "admin");
  const count = Number(ALL_SO_MANY.exec(text)?.[1] ?? stores.length);
  const counts = [stores.length, stores.filter(({ archived }) => !archived).length];
  if ((WHOLE_CHAIN.test(text) && !isAdmin) || !counts.includes(count))
    throw new Declined("I can’t answer that, since I know only your own stores. Ask about those.", {
      prompts: ["Which stores do we have?"],
    });
}

/** Everything that the words say. One that means nothing is passed over, and so puts it in doubt. */
export function meaningOf(tokens: readonly Token[], sources: ChatSources): Meaning {
  requireRecordedThings(tokens, sources);
  // Beside an unknown word, "up" is likelier to be part of it than a rise.
  const hasStrange = tokens.some(({ tags }) => !tags);
  const placed = settledTags(
    tokens.filter(({ text }) => !(hasStrange && /^(up|down)$/.test(text))),
    sources,
  );

  const opener = tokens.find(({ text }) => text !== "so")?.text ?? "";
  const meaning = emptyMeaning();
  const { marks } = meaning;
  if (tokens.some(({ text }) => text === "just" || text === "only")) marks.push("only");
  if (/^(and|but|just|only|then)$/.test(opener)) marks.push("also");
  if (/^(is|are|was|were|do|does|did|has|have|any)\b/.test(opener)) marks.push("ask:whether");
  if (/^(on|by)$/.test(opener) && !placed.some(({ tag }) => isOf(tag, "ask") || isOf(tag, "stat")))
    marks.push("also");
  if (opener === "is") marks.push("present");
  const text = tokens.map((token) => token.text).join(" ");
  requireOwnStores(text, sources);
  if (/ then( too)?$/.test(text)) marks.push("then");
  if (/\b(scored|averaged)\b/.test(text)) marks.push("past");
  if (/\b(how many|which) (inspection|audit|visit)s? (had|has|have|with|failed|found)\b/.test(text))
    marks.push("ofVisits");
  if (
    /\b(has|have)\b.*\b(had|failed|been|gotten)\b/.test(text) &&
    !/recent|lately|still/.test(text)
  )
    marks.push("perfect");
  let negating = false;
  let excepting: Dimension | "next" | null = null;

  for (const [at, here] of placed.entries()) {
    const { tag } = here;
    if (holds(tag, "facet")) {
      excepting = excepting === "next" || excepting === tag.facet ? tag.facet : null;
      const into = excepting ? meaning.except : meaning.facets;
      into[tag.facet] = uniqWith([...(into[tag.facet] ?? []), tag.values], isEqual);
      continue;
    }
    if (excepting === "next") notFollowed();
    excepting = tag === "except" ? "next" : null;
    if (tag === "not") negating = true;
    else if (holds(tag, "state")) {
      if (placed[at - 1]?.tag === "or" && meaning.conditions.length > 0) marks.push("or");
      meaning.conditions.push({ state: tag.state, negated: negating !== Boolean(tag.negated) });
      negating = false;
    } else if (holds(tag, "period")) meaning.periods.push(tag.period);
    else if (holds(tag, "bound")) meaning.bounds.push(tag.bound);
    else if (holds(tag, "place"))
      meaning.place = meaning.place === undefined ? tag.place : notFollowed();
    else if (holds(tag, "number")) {
      if (meaning.most !== undefined) notFollowed();
      const isEveryStore = here.before === "all" && placed[at + 1]?.tag === "by:store";
      if (!isEveryStore)
        meaning.most = listLength(tag.number, here, placed[at - 1], placed[at + 1]);
    } else if (typeof tag === "string" && tag !== "except" && tag !== "or") marks.push(tag);
  }
  if (excepting === "next") notFollowed();
  if (DONE_YET.test(text) && meaning.periods.length === 0) marks.push("now");
  return { ...meaning, marks: uniq(marks), conditions: uniqWith(meaning.conditions, isEqual) };
}
