import { without } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { notFollowed } from "../declined";
import type { RecordQuery } from "../query";
import { emptyMeaning, isOf, type Mark, type Meaning } from "../reading/meaning";
import { Clues } from "./clues";
import { conditionsOf, fits, fittingSubject } from "./subjects";
import type { Thread } from "./thread";

/** What the line about one record answers. */
const TOLD: Mark[] = [
  ...([
    "ask:when",
    "ask:who",
    "ask:which",
    "ask:what",
    "ask:whether",
    "choice",
    "there",
    "then",
    "loose",
  ] as const),
  ...(["by:store", "by:person", "by:day", "by:piece", "role:inspector"] as const),
  ...(["refer:thing", "refer:record", "past", "did", "also", "mended", "served", "car"] as const),
];
const TOLD_OF_ACTIONS: Mark[] = ["refer:person", "assigned", "due", "raised", "present", "perfect"];

function isTold(clues: Clues, { subject }: RecordQuery): boolean {
  const { meaning } = clues;
  const told = [...TOLD, ...(subject === "actions" ? TOLD_OF_ACTIONS : [])];
  // "Who did that one?", but not "what were their readings?"
  if (!clues.hasAny("noun")) told.push("refer:place");
  const marks = without(meaning.marks, ...told).filter((mark) => !isOf(mark, "noun"));
  // The line does not say who verified it or raised it, or when it was acknowledged.
  const isOfAStep =
    (clues.has("ask:who", "ask:when") &&
      meaning.conditions.some(({ state }) => state !== "done")) ||
    (clues.has("ask:who") && clues.has("raised"));
  return (
    isEqual(
      { ...meaning, marks, conditions: [], facets: omit(meaning.facets, ["food"]) },
      emptyMeaning(),
    ) &&
    clues.hasAny("ask", "by") &&
    fits(subject, clues) &&
    fittingSubject(clues) !== "items" &&
    !isOfAStep
  );
}

/** "Who did it?" and "was that over target?", after an answer that came down to one record. */
export function aboutTheRecord(said: Meaning, { record, focus }: Thread): RecordQuery | null {
  if (!record) return null;
  const clues = new Clues(said);
  const pointsToIt = clues.has("refer:thing", "refer:record");
  const goesWithoutSaying =
    said.conditions.length === 0 &&
    (clues.hasAny("noun")
      ? (focus.day ?? clues.has("ask:who", "ask:when")) && clues.has("past") && !clues.hasAny("by")
      : clues.has("ask:when", "ask:who", "by:store"));
  if ((pointsToIt || goesWithoutSaying) && isTold(clues, record))
    return { ...record, conditions: conditionsOf(record.subject, clues) };
  // Elsewhere "it" may be the store or the equipment.
  return pointsToIt && record.subject === "actions" && focus.person ? notFollowed() : null;
}
