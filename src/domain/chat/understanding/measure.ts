import { uniqBy, uniqWith } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { toCelsius, type Unit } from "../../temperature";
import type { ChatSources } from "../chatSources";
import { notFollowed, notRecorded } from "../declined";
import {
  isDuty,
  isGood,
  isTested,
  type Bound,
  type Condition,
  type Measure,
  type Stat,
  type Subject,
} from "../query";
import type { Noun, SaidBound } from "../reading/meaning";
import { lastDays } from "../reading/periods";
import { asksHowLong, frameActions } from "./actionFrames";
import type { Clues } from "./clues";
import { datesOf, type Dates, type Horizon } from "./dates";
import { conditionsOf } from "./subjects";

/** The subjects whose records have an amount to average, and what one record is called. */
const MEASURED: Partial<Record<Subject, Noun>> = { inspections: "inspection", timings: "timing", readings: "reading" };

/** What goes without saying: "nozzles" means their fails, and "best at logs" means on time. */
function withImplied(subject: Subject, said: Condition[], clues: Clues): Condition[] {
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
    if (clues.has("now") && clues.meaning.facets.food?.join() === "cooling") return [{ state: "cooling" }];
    // Lanes have different targets, so the worst is not the one that takes longest.
    const comparesLanes = clues.has("by:lane") || clues.contrasts().includes("lane");
    if (comparesLanes && clues.has("order:best", "order:worst")) return [{ state: "overTarget", negated: true }];
  }
  if (
    subject === "inspections" &&
    said.some(({ state, negated }) => state === "critical" && !negated)
  )
    return said.filter(({ state, negated }) => state !== "failed" || negated);
  if (!isDuty(subject)) return said;

  const isPresent =
    clues.has("now") ||
    (clues.says("overdue") &&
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

/** A threshold in the terms of the subject's own amounts. Null if it cannot be one. */
function onAmount({ is, value, unit }: SaidBound, subject: Subject, preferred: Unit): Bound | null {
  if (value === null) return null;
  if (subject === "inspections") return !unit || unit === "percent" ? { is, value } : null;
  if (subject === "timings")
    return unit === "seconds" || (!unit && value >= 30) ? { is, value } : null;
  if (subject === "actions") return unit === "ms" ? { is, value } : null;
  if (subject !== "readings") return null;
  if (unit === "F" || unit === "C") return { is, value: toCelsius(value, unit) };
  return !unit || unit === "degrees" ? { is, value: toCelsius(value, preferred) } : null;
}

/** "Stores below 80" tests each store's average, and "inspections below 80" each record. */
function thresholds(subject: Subject, clues: Clues, unit: Unit) {
  const isGrouped =
    (clues.all("by").length > 0 || clues.has("ask:who")) &&
    !clues.has("each", "order:most", "order:least");
  const isOfRecords =
    clues.has("noun:inspection", "noun:timing", "single", "ever", "any", "none", "stat:count") ||
    subject === "readings" ||
    subject === "actions";
  const onMeans = isGrouped && (clues.has("stat:mean") || !isOfRecords);
  const found: { bounds: Bound[]; having: Bound[]; stat?: Stat } = { bounds: [], having: [] };
  for (const said of clues.takePart("bounds")) {
    const bound = onAmount(said, subject, unit);
    if (bound && !onMeans) {
      found.bounds.push(bound);
      continue;
    }
    found.having.push(bound ?? { is: said.is, value: said.value });
    if (bound) found.stat = "mean";
    else if (said.unit === "percent") found.stat = "rate";
    else if (said.unit === "records") found.stat = "count";
    else if (said.value !== null) notFollowed();
  }
  return found;
}

function statOf(measure: Measure, clues: Clues): Stat {
  const { subject, conditions } = measure;
  const tested = isTested(measure);
  const isCounted =
    clues.has("stat:count", "none") ||
    (clues.has("order:most", "order:least") && clues.all("change").length === 0);
  if (clues.has("stat:rate") && tested) return "rate";
  if (clues.has("stat:rate") && subject !== "inspections") notFollowed();
  if (
    subject === "actions" &&
    (asksHowLong(clues) || clues.has("noun:age")) &&
    measure.bounds.length === 0
  )
    return "mean";
  if (clues.has("stat:duration") && subject !== "timings" && subject !== "actions") notFollowed();
  if (clues.says("compliant") && !clues.has("stat:count")) return "rate";
  if (tested) {
    if (clues.has("stat:mean") && clues.has("noun:score") && subject === "inspections")
      return "mean";
    const isMerit = conditions.length > 0 && conditions.every(isGood);
    const isJudged =
      clues.all("order").length + clues.all("change").length > 0 ||
      clues.has("rank", "compare", "ask:how", "each");
    return isMerit && isJudged && !isCounted ? "rate" : "count";
  }
  const onlyRecords = MEASURED[subject];
  // Food's temperatures are listed, but never averaged or ranked.
  const isShaped = clues.all("order").some((order) => order !== "latest") || clues.all("by").length + clues.all("change").length > 0 || clues.has("compare", "rank");
  if (subject === "food" && clues.has("noun:temperature") && isShaped && !isCounted) notFollowed();
  if (!onlyRecords || isCounted) return "count";
  const isJudged =
    clues.has(
      "stat:mean",
      "stat:duration",
      "ask:how",
      "ask:why",
      "ask:fix",
      "rank",
      "lastVisit",
      "change:better",
      "change:worse",
      "change:trend",
    ) ||
    clues.all("order").length > 0 ||
    clues.touches("category");
  const namesOnlyRecords = clues.all("noun").join() === onlyRecords;
  return namesOnlyRecords && !isJudged && (subject === "inspections" || clues.has("did"))
    ? "count"
    : "mean";
}

/** Whether "the latest" is meant though not said: "Elm Street's grade", "the freezer's temperature". */
function meansLatest(measure: Measure, clues: Clues, dates: Dates): boolean {
  const { subject, grades } = measure;
  if (subject === "items") return clues.take("lastVisit", "now");
  const isPlain =
    !dates.given &&
    clues.all("stat").length + clues.all("change").length === 0 &&
    !clues.touches("day", "week", "month", "weekday", "part", "person");
  if (subject === "inspections") {
    const isStanding = grades
      ? clues.has("by:store") && !clues.has("past", "noun:inspection")
      : !isTested(measure);
    const isGrade =
      (grades !== undefined || clues.has("noun:grade")) && clues.all("order").length === 0;
    return (
      clues.take("lastVisit") ||
      (clues.take("now") && !dates.given && !clues.has("stat:mean")) ||
      (isPlain && isGrade && isStanding)
    );
  }
  if (subject !== "readings") return false;
  if (clues.take("now")) return true;
  const asksValue =
    clues.all("order").length === 0 && !clues.has("ask:how", "compare", "rank", "did", "none");
  return (
    !isTested(measure) &&
    (clues.has("order:latest") || (isPlain && asksValue && clues.has("noun:temperature")))
  );
}

export interface Asked {
  measure: Measure;
  dates: Dates;
  /** Thresholds on the figure itself. */
  having: Bound[];
}

export function measureOf(
  subject: Subject,
  clues: Clues,
  sources: ChatSources,
  horizon: Horizon,
): Asked {
  const named = conditionsOf(subject, clues);
  // "Passed or failed" is answered by either.
  const said =
    subject === "actions" ? uniqWith(named, isEqual) : uniqBy(named, ({ state }) => state);
  if (said.length === 1) clues.take("or");
  const { dates, ...framing } =
    subject === "actions"
      ? frameActions(said, clues, horizon)
      : { dates: datesOf(clues, horizon), conditions: withImplied(subject, said, clues) };
  const { bounds, having, stat } = thresholds(subject, clues, sources.unit);
  const { facets, except } = clues.meaning;
  if (except.grade || (subject === "inspections" && except.category && !clues.has("by:category")))
    notFollowed();

  const measure: Measure = {
    ...{ subject, stat: "count", range: dates.range, bounds, except, ...framing },
    facets: omit(facets, ["grade"]),
    grades: facets.grade?.flat(),
  };
  const isOwnWork =
    subject === "actions" ||
    ((clues.has("did") || clues.says("done") || clues.has("iDid")) && !isDuty(subject));
  clues.take("quoted");
  if (
    clues.has("me") &&
    isOwnWork &&
    !clues.touches("person") &&
    !clues.has("ask:who", "by:store", "ask:fix")
  )
    measure.facets.person = [[sources.askerId]];

  if (meansLatest(measure, clues, dates)) {
    const isOfVisits =
      clues.has("lastVisit", "order:latest") &&
      clues.all("order").every((each) => each === "latest");
    measure.latestEach = (isOfVisits && clues.takePart("most")) || 1;
    measure.looksBack = !dates.given;
  } else if (
    subject !== "actions" &&
    clues.take("now") &&
    !dates.given &&
    subject !== "inspections"
  ) {
    // Yesterday's checklists can still be finished, and its batches may still be cooling.
    const isWaiting = measure.conditions.some(({ state }) => state === "overdue" || state === "cooling");
    if (isWaiting || clues.all("stat").every((each) => each === "count"))
      measure.range = lastDays(isWaiting ? 2 : 1, horizon.today);
  }
  measure.stat = stat ?? statOf(measure, clues);
  if (measure.stat === "rate" && !isTested(measure)) notFollowed();
  if (clues.has("stat:mean") && measure.stat === "count" && !clues.has("each")) notFollowed();
  clues.takeAll("stat");
  return { measure, dates, having };
}
