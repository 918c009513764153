import { notFollowed, notRecorded } from "../declined";
import { isDuty, type Condition, type Subject } from "../query";
import type { Clues } from "./clues";
import type { Horizon } from "./dates";

/** What is due or left today includes the checks whose time has not yet come. */
export function asksWhatIsLeft(clues: Clues, { today }: Horizon): boolean {
  const { conditions, periods } = clues.meaning;
  return (
    (clues.has("due") || clues.says("open")) &&
    !clues.has("past", "repeat", "ever") &&
    !clues.hasAny("order") &&
    conditions.every(({ state, negated }) => state === "open" && !negated) &&
    periods.every(({ from, to }) => from === today && to === today)
  );
}

/** What goes without saying: "nozzles" means their fails, and "best at logs" means on time. */
export function withImplied(
  subject: Subject,
  said: Condition[],
  clues: Clues,
  horizon: Horizon,
): Condition[] {
  const isJudged = clues.has(
    "order:best",
    "order:worst",
    "change:better",
    "change:worse",
    "ask:why",
    "ask:fix",
  );
  if (subject === "items" && !said.some(({ state }) => state === "failed")) {
    // "How many restrooms" and "how much oil" are not about inspections.
    const isAboutFails = said.length > 0 || clues.has("noun:problem");
    if (!isAboutFails && clues.has("stat:count")) notRecorded();
    const isOpenEnded =
      isJudged || clues.has("ask:how", "noun:score", "noun:inspection", "compare", "change:trend");
    if (!isAboutFails && !isOpenEnded && (clues.has("quoted") || !clues.has("ask:whether")))
      notRecorded();
    const isScored = clues.has("noun:score") && clues.meaning.facets.item !== undefined;
    if (clues.has("noun:score") && !isScored) notFollowed();
    return [...said, { state: "failed", negated: isScored }];
  }
  if (said.length === 0) {
    const isProbed = subject === "readings" || subject === "food";
    if (isProbed && (isJudged || clues.has("noun:problem"))) return [{ state: "flagged" }];
    if ((clues.has("now") || clues.says("done")) && clues.meaning.facets.food?.join() === "cooling")
      return [{ state: "cooling", negated: clues.says("done") }];
  }
  if (
    subject === "inspections" &&
    said.some(({ state, negated }) => state === "critical" && !negated)
  )
    return said.filter(({ state, negated }) => state !== "failed" || negated);
  if (!isDuty(subject)) return said;

  if (asksWhatIsLeft(clues, horizon) && (clues.has("now") || clues.meaning.periods.length > 0)) {
    clues.take("due");
    return [{ state: "toDo" }];
  }
  // As in Reports, a checklist stays overdue for as long as it is unfinished.
  const isPresent =
    clues.has("now") ||
    (clues.says("overdue") &&
      subject !== "checklists" &&
      !clues.has("past", "order:most") &&
      clues.meaning.periods.length === 0);
  if (
    isPresent &&
    said.length === 1 &&
    clues.says("overdue", "late", "open") &&
    !clues.meaning.conditions[0]?.negated
  )
    return [{ state: "overdue" }];
  if (said.length > 1) {
    // "Done late" is one state. No duty is in two.
    const narrower = said.filter(({ state, negated }) => state !== "done" || negated);
    return narrower.length === 1 ? narrower : notFollowed();
  }
  if (clues.take("due") && !clues.has("past") && said.length === 0) notFollowed();
  if (said.length > 0 || clues.has("due")) return said;
  const isCounted = clues.has(
    "stat:count",
    "order:most",
    "order:least",
    "order:latest",
    "ask:who",
    "ask:when",
    "none",
  );
  const isWhether = clues.has("ask:whether", "ask:which") && clues.has("past");
  return [{ state: (isCounted || isWhether) && !isJudged ? "done" : "onTime" }];
}
