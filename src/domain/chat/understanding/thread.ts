import { intersection, orderBy, uniq, uniqWith, without } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { dimensionsOf, type Facets, type Query, type RecordQuery, type Subject } from "../query";
import { emptyMeaning, holds, type Meaning, type Period } from "../reading/meaning";
import { whole } from "../reading/periods";
import type { Token } from "../reading/tokens";
import { Clues } from "./clues";
import type { Reading } from "./doubts";
import { namesTopic } from "./merging";
import { rivalsOf, type Rivals } from "./rivals";

/** What one question leaves for the next. */
export interface Thread {
  meaning: Meaning;
  query?: Query;
  subject?: Subject;
  /** What the answer singled out, which "there", "he" or "why?" would mean. */
  focus: Facets;
  /** What "the second one" or "the other one" would mean. */
  listed?: Facets[];
  /** What "it" or "that inspection" would mean. */
  record?: RecordQuery;
  /** The dates that "and last month?" moved away from. */
  otherPeriod?: Period;
  /** The stores or dates that it may have meant instead. */
  rivals?: Rivals;
  /** The reading that was offered in place of an answer. */
  offered?: Meaning;
  /** The answer was a question back. */
  awaitsReply?: boolean;
  /** There was no answer, so there is nothing to build on. */
  declined?: boolean;
}

/** After "Elm's score" and "and Harbor's?", those two are as good as a list. */
function pairOf(earlier: Thread | null, { facets, marks }: Meaning): Facets[] {
  const swapped = dimensionsOf(facets).flatMap((each) => {
    const both = uniqWith(
      [...(earlier?.meaning.facets[each] ?? []), ...(facets[each] ?? [])],
      isEqual,
    );
    return both.length === 2 ? both.map((values) => ({ [each]: [values] })) : [];
  });
  const isThird = earlier?.meaning.marks.includes("also") && earlier.listed?.length === 2;
  return swapped.length === 2 && marks.includes("also") && !isThird ? swapped : [];
}

/** Writes in what the query took for granted, so that a follow-up does not lose it. */
function speltOut(meaning: Meaning, query: Query): Meaning {
  let marks = [...meaning.marks];
  // In "what should I fix tomorrow?", tomorrow is not the records' date.
  let periods = meaning.periods.filter(
    ({ from }) => query.form !== "priorities" || from <= query.range.from,
  );
  if ("subject" in query && query.subject === "items") marks.push("noun:item");
  if ("subject" in query && query.subject === "inspections" && query.latestEach)
    marks = [...without(marks, "now"), "lastVisit"];
  const [named, another] = periods;
  if (
    "subject" in query &&
    query.subject === "inspections" &&
    !namesTopic(meaning) &&
    (query.form === "change" || marks.includes("by:category"))
  )
    marks.push("noun:score");
  if (named?.ends && !another && "against" in query && query.range.from === named.ends[1].from)
    periods = named.ends;
  if (named?.unit && !another && "against" in query && query.range.from > named.to)
    periods.push(whole(named.unit, query.range.from));
  // "Has it always been an A?" does not narrow what follows to the As.
  const facets = marks.includes("always") ? omit(meaning.facets, ["grade"]) : meaning.facets;
  return { ...meaning, facets, marks: uniq(marks), periods: orderBy(periods, ["from"], ["desc"]) };
}

/** What an answered question leaves. */
export function threadAfter(
  earlier: Thread | null,
  { said, meaning, query }: Reading,
  { focus = {}, listed, record }: Pick<Partial<Thread>, "focus" | "listed" | "record">,
): Thread {
  const clues = new Clues(meaning);
  const isChoice = clues.hasAny("order") && clues.has("ask:which", "ask:who", "by:store");
  // A plain ranking or comparison puts something first without being about it.
  const isOfAll =
    !isChoice &&
    (clues.contrasts().length > 0 || (clues.has("rank", "compare") && !meaning.facets.store));
  const ownList = query.form === "figure" || !listed ? pairOf(earlier, meaning) : listed;
  const [period, another] = earlier?.meaning.periods ?? [];
  const isRedated =
    !another &&
    meaning.periods.length === 1 &&
    !isEqual(period, meaning.periods[0]) &&
    !namesTopic(said);
  return {
    meaning: speltOut(meaning, query),
    query,
    subject: "subject" in query ? query.subject : undefined,
    focus: isOfAll ? {} : focus,
    // "And the third one?" is still of the same list.
    listed: said.place === undefined ? ownList : earlier?.listed,
    record,
    rivals: rivalsOf(said, meaning, earlier),
    otherPeriod: isRedated ? period : undefined,
  };
}

/** The stores and dates still under discussion if a question is declined. */
export function scopeAfter(tokens: readonly Token[], earlier: Thread | null): Meaning {
  const tags = tokens.flatMap((token) => token.tags ?? []);
  const named = tags.flatMap((tag) =>
    holds(tag, "facet") && tag.facet === "store" ? [tag.values] : [],
  );
  const periods = tags.flatMap((tag) => (holds(tag, "period") ? tag.period : []));
  const mayNameAnother = tokens.some((token) => !token.tags);
  const store = named.length > 0 || mayNameAnother ? named : (earlier?.meaning.facets.store ?? []);
  const widens =
    intersection(tags, ["by:store", "chain", "except", "peers"]).length > 0 ||
    (tags.includes("ask:who") && named.length === 0);
  return {
    ...emptyMeaning(),
    facets: widens || store.length === 0 ? {} : { store },
    periods: [...periods, ...(earlier?.meaning.periods ?? [])].slice(0, 1),
  };
}
