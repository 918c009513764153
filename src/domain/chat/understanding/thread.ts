import { uniqWith, without } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { askBack, notFollowed } from "../declined";
import { dimensionsOf, type Facets, type Subject } from "../query";
import type { Mark, Meaning } from "../reading/meaning";
import { whole } from "../reading/periods";
import { Clues } from "./clues";

/** What one question leaves for the next. */
export interface Thread {
  meaning: Meaning;
  subject?: Subject;
  /** What the answer singled out, which "there", "he" or "why?" would mean. */
  focus: Facets;
  /** What "the second one" or "the other one" would mean. */
  listed?: Facets[];
  /** The answer was a question back. */
  awaitsReply?: boolean;
  /** There was no answer, so there is nothing to build on. */
  declined?: boolean;
}

/** After "Elm's score" and "and Harbor's?", those two are as good as a list. */
export function pairOf(earlier: Thread | null, { facets, marks }: Meaning): Facets[] {
  const swapped = dimensionsOf(facets).flatMap((each) => {
    const both = uniqWith([...(earlier?.meaning.facets[each] ?? []), ...(facets[each] ?? [])], isEqual);
    return both.length === 2 ? both.map((values) => ({ [each]: [values] })) : [];
  });
  const isThird = earlier?.meaning.marks.includes("also") && earlier.listed?.length === 2;
  return swapped.length === 2 && marks.includes("also") && !isThird ? swapped : [];
}

const adding = (meaning: Meaning, facets: Facets, ...marks: Mark[]): Meaning => ({
  ...meaning,
  facets: { ...meaning.facets, ...facets },
  marks: [...meaning.marks, ...marks],
});

/** "The last one" is the foot of a list, or else the latest record. */
function withPlace({ place, ...meaning }: Meaning, listed: Facets[]): Meaning {
  if (place === undefined) return meaning;
  const clues = new Clues(meaning);
  const found = listed.length > 1 || place === 0 ? listed.at(place) : undefined;
  const namesItsOwn = dimensionsOf(found ?? {}).some((each) => meaning.facets[each]);
  const isOfRecords =
    (clues.has("ask:when") && !clues.has("lastVisit", "order:latest")) || (clues.has("ask:who") && clues.has("did", "past"));
  if (found && !namesItsOwn && !isOfRecords) return adding(meaning, found, "also");
  if (clues.has("ask:why", "compare") && (found || place >= 0)) notFollowed();
  if (place === -1) return adding(meaning, {}, "order:latest", "refer:records");
  return place === 0 && clues.has("ask:when") ? adding(meaning, {}, "order:earliest", "refer:records") : notFollowed();
}

/** "The other one", "which is better?" and "compare them", after two things were named. */
function withPair(meaning: Meaning, { listed = [], focus, meaning: earlier }: Thread): Meaning {
  const clues = new Clues(meaning);
  const [by, another] = dimensionsOf(listed[0] ?? {});
  if (listed.length !== 2 || !by || another || meaning.facets[by]) return meaning;
  if (clues.has("refer:other")) {
    const [other, second] = listed.filter((each) => !isEqual(each[by], focus[by] ?? earlier.facets[by]));
    if (!other || second) notFollowed();
    return adding({ ...meaning, marks: without(meaning.marks, "refer:other") }, other, "also");
  }
  const isChoice = clues.has("ask:which", "ask:who") && clues.has("comparative");
  const isOfBoth = (isChoice || clues.has("compare", "both")) && !clues.has("peers", "chain", "before", "noun:target");
  const namesOthers = meaning.periods.length + clues.contrasts().length > 0 || clues.all("by").some((each) => each !== by);
  return isOfBoth && !namesOthers
    ? adding(meaning, { [by]: listed.flatMap((each) => each[by] ?? []) }, "also")
    : meaning;
}

/** "That day" and "the same period". One that points to nothing stays unused, and so declines. */
function withDates(meaning: Meaning, { focus, meaning: earlier }: Thread): Meaning {
  if (meaning.periods.length > 0) return meaning;
  const dated = (mark: Mark, periods: Meaning["periods"]) =>
    adding({ ...meaning, periods, marks: without(meaning.marks, mark) }, {}, "also");
  if (meaning.marks.includes("sameDays")) return dated("sameDays", earlier.periods);
  for (const unit of ["day", "week", "month"] as const) {
    const [named, another] = earlier.periods.filter((each) => each.unit === unit);
    const date = (focus[unit] ?? focus.day)?.[0]?.[0] ?? (another ? undefined : named?.from);
    if (date && meaning.marks.includes(`refer:${unit}`)) return dated(`refer:${unit}`, [whole(unit, date)]);
  }
  return meaning;
}

/** Puts the things themselves in place of words that point into the last answer. */
export function withPointersResolved(said: Meaning, thread: Thread | null): Meaning {
  const meaning = withPlace(said, thread?.listed ?? []);
  return thread ? withDates(withPair(meaning, thread), thread) : meaning;
}

/** Asks about a "he" or a "there" that stands for nothing. */
export function requireReferents(meaning: Meaning): Meaning {
  const clues = new Clues(meaning);
  if (clues.touches("person") || clues.has("ask:who")) return meaning;
  if (clues.has("refer:person")) askBack("Who do you mean?");
  if (clues.has("refer:place") && !clues.touches("store", "piece") && !clues.has("chain"))
    askBack("Which store do you mean?");
  return meaning;
}
