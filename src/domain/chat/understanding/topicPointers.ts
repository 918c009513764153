import { without } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { notFollowed } from "../declined";
import { type Meaning, type SaidState } from "../reading/meaning";
import { Clues } from "./clues";
import { adding, namesTopic, over } from "./merging";
import { fittingSubject } from "./subjects";
import type { Thread } from "./thread";

const MERITS: SaidState[] = ["done", "onTime", "passed", "compliant", "acknowledged", "verified"];

/** After "who finished?", "who didn't?" is whoever left one unfinished, and not whoever did none. */
export function withOpposite(meaning: Meaning, { meaning: earlier }: Thread): Meaning {
  const [test, another] = earlier.conditions;
  if (!meaning.marks.includes("didNot") || namesTopic(meaning)) return meaning;
  if (another || earlier.bounds.length > 0 || earlier.marks.includes("none")) notFollowed();
  if (!test || MERITS.includes(test.state) === Boolean(test.negated)) return meaning;
  const conditions = [{ ...test, negated: !test.negated }];
  return { ...meaning, conditions, marks: [...without(meaning.marks, "none"), "also"] };
}

/** After an inspection, "what did they miss?" is not about checks. */
export function withMissedItems(meaning: Meaning, { subject }: Thread): Meaning {
  const clues = new Clues(meaning);
  const failed: Meaning = { ...meaning, conditions: [{ state: "failed" }] };
  const isOfItems =
    (subject === "inspections" || subject === "items") &&
    isEqual(meaning.conditions, [{ state: "missed", negated: false }]) &&
    (clues.hasAny("refer") || clues.dimensions().length + meaning.periods.length === 0);
  return isOfItems && fittingSubject(new Clues(failed)) === "items" ? failed : meaning;
}

/** After fixes, what "keeps coming back" is a fix and not a fail. */
export function withFixes(meaning: Meaning, { subject }: Thread): Meaning {
  const recurs =
    subject === "fixes" && meaning.marks.includes("repeat") && meaning.conditions.length === 0;
  return recurs ? { ...meaning, conditions: [{ state: "cameBack" }] } : meaning;
}

/** "Which items?" and "what happened?" ask for what lies behind the last figure. */
export function withDetails(meaning: Meaning, { subject, meaning: earlier }: Thread): Meaning {
  const clues = new Clues(meaning);
  if (
    clues.dimensions().length + meaning.periods.length > 0 ||
    clues.has("chain") ||
    (clues.has("us") && !(clues.has("past") && earlier.marks.includes("lastVisit")))
  )
    return meaning;
  const asksWhatMoved = clues.has("ask:what") && clues.hasAny("change") && !namesTopic(meaning);
  if (
    asksWhatMoved &&
    subject === "inspections" &&
    !earlier.facets.category &&
    !earlier.marks.includes("lastVisit")
  )
    return adding(meaning, {}, "by:category");
  if (
    (subject === "inspections" || (subject === "items" && meaning.conditions.length === 0)) &&
    fittingSubject(clues) === "items" &&
    !clues.says("passed", "critical") &&
    !clues.hasAny("order")
  ) {
    const critical = earlier.conditions.filter(
      ({ state, negated }) => state === "critical" && !negated,
    );
    return adding(
      { ...meaning, conditions: [{ state: "failed" }, ...critical] },
      {},
      // "What are they still failing?" is of the store, and not of the category that came first.
      clues.has("refer:place") && earlier.marks.includes("by:category")
        ? "refer:place"
        : "refer:thing",
    );
  }
  if (meaning.conditions.length > 0 || earlier.conditions.length + earlier.bounds.length === 0)
    return meaning;
  if (meaning.marks.join() === "ask:how")
    return { ...meaning, marks: ["ask:which", "refer:records"] };
  // After flags, "what were the readings?" means theirs.
  const isOfThose =
    clues.has("past") &&
    clues.hasAny("noun") &&
    !clues.hasAny("stat", "change") &&
    !earlier.marks.includes("stat:rate") &&
    !clues.has("also", "lastVisit", "order:latest", "refer:place", "order:most", "order:least") &&
    fittingSubject(new Clues(over(earlier, meaning))) === subject &&
    subject !== "items";
  return isOfThose ? adding(meaning, {}, "refer:records") : meaning;
}
