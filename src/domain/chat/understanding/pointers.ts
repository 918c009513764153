import { compact, union, without } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { askBack, notFollowed } from "../declined";
import { dimensionsOf, isTime, type Facets } from "../query";
import { isOf, type Mark, type Meaning, type SaidState } from "../reading/meaning";
import { since, whole } from "../reading/periods";
import { Clues } from "./clues";
import { requireSameLength } from "./dates";
import { namesTopic, over } from "./merging";
import { fittingSubject } from "./subjects";
import type { Thread } from "./thread";

const adding = (meaning: Meaning, facets: Facets, ...marks: Mark[]): Meaning => ({
  ...meaning,
  facets: { ...meaning.facets, ...facets },
  marks: union(meaning.marks, marks),
});

/** "The last one" is the foot of a list, or else the latest record. */
function withPlace({ place, ...meaning }: Meaning, listed: Facets[]): Meaning {
  if (place === undefined) return meaning;
  const clues = new Clues(meaning);
  const found = listed.length > 1 || place === 0 ? listed.at(place) : undefined;
  const namesItsOwn = dimensionsOf(found ?? {}).some((each) => meaning.facets[each]);
  const isOfRecords =
    (clues.has("ask:when") && !clues.has("lastVisit", "order:latest")) ||
    (clues.has("ask:who") && clues.has("did", "past"));
  if (found && !namesItsOwn && !isOfRecords) return adding(meaning, found, "also");
  if (clues.has("ask:why", "compare") && (found || place >= 0)) notFollowed();
  if (place === -1) return adding(meaning, {}, "order:latest", "refer:records");
  return place === 0 && clues.has("ask:when")
    ? adding(meaning, {}, "order:earliest", "refer:records")
    : notFollowed();
}

/** "The other one", "which is better?" and "compare them", after two things were named. */
function withPair(meaning: Meaning, { listed = [], focus, meaning: earlier }: Thread): Meaning {
  const clues = new Clues(meaning);
  const [by, another] = dimensionsOf(listed[0] ?? {});
  if (listed.length !== 2 || !by || another || meaning.facets[by]) return meaning;
  if (clues.has("refer:other")) {
    const [other, second] = listed.filter(
      (each) => !isEqual(each[by], focus[by] ?? earlier.facets[by]),
    );
    if (!other || second) notFollowed();
    return adding({ ...meaning, marks: without(meaning.marks, "refer:other") }, other, "also");
  }
  const isChoice = clues.has("ask:which", "ask:who") && clues.has("comparative");
  const isOfBoth =
    (isChoice || clues.has("compare", "both")) &&
    !clues.has("peers", "chain", "before", "noun:target");
  const namesOthers =
    meaning.periods.length + clues.contrasts().length > 0 ||
    (clues.has("compare") &&
      !clues.has("refer:records", "refer:place") &&
      dimensionsOf(meaning.facets).length > 0) ||
    clues.all("by").some((each) => each !== by);
  return isOfBoth && !namesOthers
    ? adding(meaning, { [by]: listed.flatMap((each) => each[by] ?? []) }, "also")
    : meaning;
}

/** "That day" and "the same period". One that points to nothing stays unused, and so declines. */
function withDates(
  meaning: Meaning,
  { focus, otherPeriod, meaning: earlier }: Thread,
  today: string,
): Meaning {
  if (meaning.periods.length > 0) return meaning;
  const clues = new Clues(meaning);
  const comparesThem =
    (clues.has("compare", "comparative") || clues.hasAny("change")) &&
    !clues.has("before", "sinceThen", "bothPeriods", "peers", "change:trend", "ask:who") &&
    !namesTopic(meaning) &&
    clues.dimensions().every(isTime);
  if (otherPeriod && comparesThem) {
    const marks = meaning.marks.filter((mark) => !isOf(mark, "by"));
    return adding({ ...meaning, marks, periods: [otherPeriod, ...earlier.periods] }, {}, "also");
  }
  function dated(mark: Mark, periods: Meaning["periods"]) {
    const redated = { ...meaning, periods, marks: without(meaning.marks, mark) };
    const stores = { ...pick(earlier.facets, ["store"]), ...meaning.facets };
    // "What happened that day?" leaves the topic behind.
    return meaning.marks.includes("ask:how")
      ? adding(redated, stores)
      : adding(redated, {}, "also");
  }
  if (meaning.marks.includes("sameDays")) return dated("sameDays", earlier.periods);
  const then = earlier.periods.at(-1);
  if (then && clues.has("sinceThen")) {
    const period = since(then, today);
    const isOfChange = clues.has("ask:why") || clues.hasAny("change");
    return dated("sinceThen", (isOfChange && period.ends) || [period]);
  }
  const both = compact([otherPeriod, ...earlier.periods]);
  // After June and May, "which store moved most?" is between them.
  const isOfMoves =
    clues.hasAny("change") &&
    (clues.hasAny("by") || clues.has("ask:who")) &&
    !clues.has("change:trend", "before", "lastVisit", "each");
  if (both.length === 2 && (isOfMoves || clues.has("bothPeriods")))
    return dated("bothPeriods", both);
  for (const unit of ["day", "week", "month"] as const) {
    const [named, another] = earlier.periods.filter((each) => each.unit === unit);
    const date = (focus[unit] ?? focus.day)?.[0]?.[0] ?? (another ? undefined : named?.from);
    if (date && meaning.marks.includes(`refer:${unit}`))
      return dated(`refer:${unit}`, [whole(unit, date)]);
  }
  return meaning;
}

/** "The week before" must follow a week, and after one inspection "before that" is another. */
function withBefore(meaning: Meaning, { subject, record, meaning: earlier }: Thread): Meaning {
  const clues = new Clues(meaning);
  if (!clues.has("before") || meaning.periods.length > 0) return meaning;
  const wasOfOne = subject === "readings" && record && earlier.periods.length === 0;
  if (wasOfOne || new Clues(earlier).has("lastVisit", "order:latest", "now")) {
    const isOfDates = clues.has("dayBefore", "weekBefore", "monthBefore");
    if (isOfDates || subject !== "inspections" || earlier.conditions.length > 0) notFollowed();
    const marks = without(meaning.marks, "before");
    return adding({ ...meaning, marks }, {}, "lastVisit", "change:any", "refer:records");
  }
  requireSameLength(clues, earlier.periods[0]);
  return meaning;
}

const MERITS: SaidState[] = ["done", "onTime", "passed", "compliant", "acknowledged", "verified"];

/** After "who finished?", "who didn't?" is whoever left one unfinished, and not whoever did none. */
function withOpposite(meaning: Meaning, { meaning: earlier }: Thread): Meaning {
  const [test, another] = earlier.conditions;
  if (!meaning.marks.includes("didNot") || namesTopic(meaning)) return meaning;
  if (another || earlier.bounds.length > 0 || earlier.marks.includes("none")) notFollowed();
  if (!test || MERITS.includes(test.state) === Boolean(test.negated)) return meaning;
  const conditions = [{ ...test, negated: !test.negated }];
  return { ...meaning, conditions, marks: [...without(meaning.marks, "none"), "also"] };
}

/** After an inspection, "what did they miss?" is not about checks. */
function withMissedItems(meaning: Meaning, { subject }: Thread): Meaning {
  const clues = new Clues(meaning);
  const failed: Meaning = { ...meaning, conditions: [{ state: "failed" }] };
  const isOfItems =
    (subject === "inspections" || subject === "items") &&
    isEqual(meaning.conditions, [{ state: "missed", negated: false }]) &&
    (clues.hasAny("refer") || clues.dimensions().length + meaning.periods.length === 0);
  return isOfItems && fittingSubject(new Clues(failed)) === "items" ? failed : meaning;
}

/** "What failed?", after one inspection was picked out. */
function withVisit(meaning: Meaning, { focus, record, meaning: earlier }: Thread): Meaning {
  if (record?.subject !== "inspections" || meaning.periods.length > 0) return meaning;
  const clues = new Clues(meaning);
  const goesWithoutSaying =
    (focus.day || (clues.hasAny("refer") && !clues.says("critical"))) &&
    (fittingSubject(clues) === "items" || clues.touches("category")) &&
    !clues.has("chain", "ever", "repeat", "order:most") &&
    !new Clues(earlier).has("lastVisit", "noun:item");
  const isOfOthers =
    clues.touches("store") || clues.has("lastVisit", "compare") || clues.hasAny("change");
  if (isOfOthers || !(goesWithoutSaying || clues.has("refer:record"))) return meaning;
  const marks = without(meaning.marks, "refer:record");
  if (!isEqual(earlier.facets.store, record.facets.store)) marks.push("ofItsStore");
  return adding({ ...meaning, marks, periods: [whole("day", record.range.from)] }, record.facets);
}

/** "That flag" is among the last answer's records. No query finds again the few that it picked. */
function withRecords(meaning: Meaning, { listed, record, meaning: earlier }: Thread): Meaning {
  const [clues, before] = [new Clues(meaning), new Clues(earlier)];
  const werePicked =
    before.hasAny("order") && !before.has("lastVisit", "vague", "comparative") && !listed?.length;
  const isOfATie =
    !record && clues.has("refer:thing") && clues.has("past") && clues.has("ask:who", "ask:whether");
  if (werePicked && (isOfATie || (earlier.most && clues.has("refer:records")))) notFollowed();
  if (werePicked || !clues.has("refer:record")) return meaning;
  return adding({ ...meaning, marks: without(meaning.marks, "refer:record") }, {}, "refer:records");
}

/** "Which items?" and "what happened?" ask for what lies behind the last figure. */
function withDetails(meaning: Meaning, { subject, meaning: earlier }: Thread): Meaning {
  const clues = new Clues(meaning);
  if (clues.dimensions().length + meaning.periods.length > 0 || clues.has("chain", "us"))
    return meaning;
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
      "refer:thing",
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
    !clues.has("also", "lastVisit", "order:latest", "refer:place") &&
    fittingSubject(new Clues(over(earlier, meaning))) === subject &&
    subject !== "items";
  return isOfThose ? adding(meaning, {}, "refer:records") : meaning;
}

/** Puts the things themselves in place of words that point into the last answer. */
export function withPointersResolved(said: Meaning, thread: Thread | null, today: string): Meaning {
  const meaning = withPlace(said, thread?.listed ?? []);
  return thread
    ? [
        withPair,
        withDates,
        withBefore,
        withOpposite,
        withMissedItems,
        withDetails,
        withVisit,
        withRecords,
      ].reduce((soFar, resolve) => resolve(soFar, thread, today), meaning)
    : meaning;
}

/** Asks about a "he" or a "there" that stands for nothing. */
export function requireReferents(meaning: Meaning): Meaning {
  const clues = new Clues(meaning);
  if (clues.touches("person") || clues.has("ask:who")) return meaning;
  const isCompared =
    clues.has("refer:thing") && (clues.has("comparative") || clues.hasAny("change"));
  if (
    (clues.has("refer:records") || isCompared) &&
    !namesTopic(meaning) &&
    !clues.touches("store") &&
    !clues.has("chain")
  )
    notFollowed();
  if (clues.has("refer:person")) askBack("Who do you mean?");
  if (clues.has("refer:place") && !clues.touches("store", "piece") && !clues.has("chain"))
    askBack("Which store do you mean?");
  return meaning;
}
