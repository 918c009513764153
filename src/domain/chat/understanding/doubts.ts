import { difference } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { dimensionsOf, isTested, isTime, type Query } from "../query";
import type { Meaning } from "../reading/meaning";
import { Clues } from "./clues";
import { namesTopic } from "./merging";
import type { Thread } from "./thread";

export interface Reading {
  /** The question's own words. */
  said: Meaning;
  /** What they came to, after the question before. */
  meaning: Meaning;
  query: Query;
}

const whatIsAsked = ({ marks, conditions, bounds, facets }: Meaning) => [
  ...[new Set(marks), conditions, bounds],
  omit(facets, ["store"]),
];

function choosesAmong(query: Query): boolean {
  if (query.form === "change") return query.by !== undefined || !query.series;
  if (query.form === "groups") return query.first !== undefined || !isTime(query.by);
  return !["figure", "episodes", "overview", "why"].includes(query.form);
}

type Sign = (clues: Clues, reading: Reading, earlier: Thread | null) => unknown;

/** Each is a way for every word to be known, and the query still be some other question's. */
const SIGNS: Sign[] = [
  // It builds on a reading that was offered and never confirmed.
  (_, { said, meaning }, earlier) =>
    earlier?.offered && !isEqual(whatIsAsked(said), whatIsAsked(meaning)),
  // "There" points to nothing that the query has.
  (clues, { said, meaning }) =>
    clues.has("there") &&
    !meaning.facets.store &&
    dimensionsOf(meaning.facets).every((each) => said.facets[each]),
  // What it is about was said in words too loose to name a figure: "the same number".
  (clues, { said, query }) => clues.has("loose") && !namesTopic(said) && "subject" in query,
  // Only a time of day, or "hit", says that it is about service times.
  (_, { meaning, query }) => {
    const meant = new Clues(meaning);
    const isNamed =
      (meant.hasAny("noun") && !meant.has("should")) ||
      meant.hasAny("order", "stat") ||
      meant.touches("lane") ||
      meaning.bounds.length > 0 ||
      (meant.touches("part") && !meant.has("hours"));
    return "subject" in query && query.subject === "timings" && !isNamed;
  },
  // It asks about "that reading", and the last answer came down to no one record.
  (clues, { query }, earlier) =>
    clues.has("refer:record") &&
    !earlier?.record &&
    !("subject" in query && (isTested(query) || query.latestEach)),
  // It asks which is the most of something, and the query has nothing to choose among.
  (clues, { query }) =>
    clues.has("choice") && clues.hasAny("order", "change") && !choosesAmong(query),
  // It follows a declined question, and does not say what it is about.
  (clues, { said, query }, earlier) =>
    earlier?.declined &&
    (!namesTopic(said) || (clues.has("refer:thing") && clues.has("ask:who", "ask:when"))) &&
    "subject" in query,
  // "Has that failed?" asks about an item, and none was singled out.
  (clues, { query }, earlier) =>
    clues.has("refer:thing") &&
    clues.says("failed") &&
    clues.has("perfect", "stat:count") &&
    !clues.hasAny("noun") &&
    !query.facets.item &&
    earlier?.subject !== "inspections",
  // Nothing in it says scores, and the question before was about something else.
  (clues, { said, query }, earlier) =>
    "subject" in query &&
    query.subject === "inspections" &&
    !namesTopic(said) &&
    !clues.touches("store") &&
    !["inspections", "items", undefined].includes(earlier?.subject),
  // It asks for something new, and comes to the very query that was just answered.
  (clues, { said, query }, earlier) => {
    const added = new Clues({
      ...said,
      marks: difference(said.marks, earlier?.meaning.marks ?? []),
    });
    const isNew = choosesAmong(query)
      ? clues.has("compare") && said.periods.length > 0
      : added.hasAny("order", "change") && !clues.has("vague", "comparative");
    return isNew && JSON.stringify(query) === JSON.stringify(earlier?.query);
  },
  // It counts or picks out inspections, and nothing in it says inspections.
  (_, { meaning, query }) =>
    "subject" in query &&
    (query.stat === "count" || meaning.marks.includes("order:earliest")) &&
    query.subject === "inspections" &&
    !namesTopic(meaning) &&
    !isTested(query),
  // "Is the kitchen the reason?" and "how fast do they fix things?" ask for no reasons or advice.
  (clues, { query }) =>
    query.form === "why" &&
    (clues.has("ask:fix")
      ? clues.has("stat:duration", "stat:count")
      : clues.has("ask:why") && clues.has("ask:whether")),
  // One word of an action's title may be about anything.
  (clues, { said }) =>
    said.facets.title?.flat().every((words) => !words.includes(" ")) &&
    !clues.has("noun:action", "titleVerb"),
];

export const isInDoubt = (reading: Reading, earlier: Thread | null) =>
  SIGNS.some((sign) => sign(new Clues(reading.said), reading, earlier));
