import { uniqBy, uniqWith } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import type { ChatSources } from "../chatSources";
import { askBack, notFollowed, notRecorded } from "../declined";
import {
  hasCondition,
  isDuty,
  isGood,
  isTested,
  type Bound,
  type Measure,
  type Stat,
  type Subject,
} from "../query";
import type { Noun, Order } from "../reading/meaning";
import { lastDays } from "../reading/periods";
import { asksHowLong, frameActions } from "./actionFrames";
import type { Clues } from "./clues";
import { datesOf, type Dates, type Horizon } from "./dates";
import { asksWhatIsLeft, withImplied } from "./implied";
import { conditionsOf } from "./subjects";
import { thresholds } from "./thresholds";

/** The subjects whose records have an amount to average, and what one record is called. */
const MEASURED: Partial<Record<Subject, Noun>> = {
  inspections: "inspection",
  timings: "timing",
  readings: "reading",
};

const EXTREMES: Order[] = ["highest", "lowest", "warmest", "coldest", "longest", "slowest"];

function statOf(measure: Measure, clues: Clues): Stat {
  const { subject, conditions } = measure;
  const tested = isTested(measure);
  const isCounted =
    clues.has("stat:count", "none") ||
    (clues.has("order:most", "order:least") && !clues.hasAny("change"));
  if (clues.has("stat:rate") && tested) return "rate";
  if (clues.has("stat:rate") && subject !== "inspections") notFollowed();
  if (
    subject === "actions" &&
    (asksHowLong(clues) || clues.has("noun:age")) &&
    measure.bounds.length === 0
  )
    return "mean";
  if (clues.has("stat:duration") && subject !== "timings" && subject !== "actions")
    return subject === "readings" && !conditions.every(isGood) && clues.all("stat").length === 1
      ? "count"
      : notFollowed();
  if (clues.says("compliant") && !clues.has("stat:count")) return "rate";
  if (tested) {
    if (clues.has("stat:mean") && clues.has("noun:score") && subject === "inspections")
      return "mean";
    // "The highest flagged reading" is one record.
    const isOfOne =
      !clues.hasAny("by", "stat") &&
      !clues.has("ask:who", "comparative") &&
      clues.contrasts().length === 0;
    const isExtreme = clues.all("order").some((order) => EXTREMES.includes(order));
    if (MEASURED[subject] && isOfOne && isExtreme && !clues.has("vague")) return "mean";
    // Five weekdays hold more of anything than a weekend does.
    const isUneven = uniqBy(measure.facets.weekday ?? [], ({ length }) => length).length > 1;
    if (isUneven && !clues.has("stat:count")) return "rate";
    const isMerit = conditions.length > 0 && conditions.every(isGood);
    const isJudged =
      clues.hasAny("order", "change") ||
      clues.has("rank", "compare", "ask:how", "each") ||
      // Nearly every store has some logs on time, so "which stores" is answered by their shares.
      (clues.has("by:store", "by:piece") &&
        (isDuty(subject) || subject === "readings") &&
        !measure.latestEach);
    return isMerit && isJudged && !isCounted ? "rate" : "count";
  }
  const onlyRecords = MEASURED[subject];
  // Food's temperatures are listed, but never averaged or ranked.
  const isShaped =
    clues.all("order").some((order) => order !== "latest") ||
    clues.hasAny("by", "change") ||
    clues.has("compare", "rank");
  if (subject === "food" && clues.has("noun:temperature") && isShaped && !isCounted) notFollowed();
  const isTheirLatest =
    subject === "readings" && measure.facets.person && clues.has("order:latest");
  if (!onlyRecords || isCounted || isTheirLatest) return "count";
  const isJudged =
    clues.has("stat:mean", "stat:duration", "ask:how", "ask:why", "ask:fix", "rank", "lastVisit") ||
    clues.hasAny("order") ||
    (clues.hasAny("change") && !clues.has("did")) ||
    clues.touches("category");
  const namesOnlyRecords =
    clues.all("noun").join() === onlyRecords ||
    (subject === "readings" && clues.touches("person") && !clues.touches("equipment"));
  return namesOnlyRecords &&
    !isJudged &&
    (subject === "inspections" ||
      clues.has("did") ||
      (subject === "readings" && clues.touches("person")))
    ? "count"
    : "mean";
}

/** Whether "the latest" is meant though not said: "Elm Street's grade", "the freezer's temperature". */
function meansLatest(measure: Measure, clues: Clues, dates: Dates): boolean {
  const { subject, grades } = measure;
  if (subject === "items") return clues.take("lastVisit", "now");
  const isPlain =
    !dates.given &&
    !clues.hasAny("stat", "change") &&
    !clues.touches("day", "week", "month", "weekday", "part", "person");
  if (subject === "inspections") {
    const isStanding = grades
      ? clues.has("by:store") && !clues.has("past", "noun:inspection")
      : !isTested(measure);
    const isGrade = (grades !== undefined || clues.has("noun:grade")) && !clues.hasAny("order");
    return (
      clues.take("lastVisit") ||
      (clues.take("now") && !dates.given && !clues.has("stat:mean")) ||
      (isPlain && isGrade && isStanding)
    );
  }
  // A person's last reading is one, of equipment or of food.
  if (subject !== "readings" || (clues.meaning.facets.person && clues.has("order:latest")))
    return false;
  // "Is the walk-in in range?", "are the freezers OK?"
  const isOfNow =
    (isTested(measure)
      ? clues.has("present")
      : clues.has("ask:whether") && clues.has("ask:how") && !clues.has("past", "perfect")) &&
    isPlain &&
    clues.touches("equipment", "piece") &&
    !clues.has("always", "repeat");
  if (clues.take("now") || isOfNow) return true;
  const asksValue =
    !clues.hasAny("order") && !clues.has("ask:how", "compare", "rank", "did", "none");
  return (
    !isTested(measure) &&
    (clues.has("order:latest") || (isPlain && asksValue && clues.has("noun:temperature")))
  );
}

function signalledRecords(clues: Clues): Measure["signalsIn"] {
  const isOfLogs = clues.has("noun:log", "noun:reading", "noun:temperature", "noun:check");
  if (!clues.has("noun:inspection")) return isOfLogs ? "tempLogs" : undefined;
  return isOfLogs ? notFollowed() : "inspections";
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
      : { dates: datesOf(clues, horizon), conditions: withImplied(subject, said, clues, horizon) };
  const { bounds, having, stat } = thresholds(subject, clues, sources.unit);
  const { facets, except } = clues.meaning;
  if (except.grade || (subject === "inspections" && except.category && !clues.has("by:category")))
    notFollowed();

  const measure: Measure = {
    ...{ subject, stat: "count", range: dates.range, bounds, except, ...framing },
    facets: omit(facets, ["grade"]),
    grades: facets.grade?.flat(),
  };
  // A category has a percentage, but no grade or pass mark.
  if (subject === "inspections" && facets.category && (facets.grade || said.length > 0))
    notFollowed();
  // No food check is ever due, so only a batch can miss anything.
  if (subject === "food" && clues.says("missed") && facets.food?.join() !== "cooling")
    notFollowed();
  if (facets.part && clues.has("hours") && subject !== "timings")
    measure.byClock = facets.part.flat().includes("lunch") ? notFollowed() : true;
  if (subject === "signals") measure.signalsIn = signalledRecords(clues);
  const isOwnWork =
    (subject === "actions" && measure.frame !== "unverified") ||
    (clues.has("iDid") && !isDuty(subject));
  clues.take("quoted");
  if (
    clues.has("me") &&
    isOwnWork &&
    !clues.touches("person") &&
    !clues.has("ask:who", "by:store", "ask:fix")
  )
    measure.facets.person = [[sources.askerId]];

  const mayMeanLogs =
    subject === "actions" && !clues.hasAny("noun") && !clues.touches("person") && said.length < 2;
  if (mayMeanLogs && hasCondition(said, "overdue")) measure.orLogs = "overdue";
  else if (mayMeanLogs && dates.given && asksWhatIsLeft(clues, horizon)) measure.orLogs = "toDo";
  else if (mayMeanLogs && measure.range.to > horizon.today) measure.orLogs = "ahead";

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
    const isWaiting = measure.conditions.some(
      ({ state }) => state === "overdue" || state === "cooling",
    );
    if (isWaiting || clues.all("stat").every((each) => each === "count"))
      measure.range = lastDays(isWaiting ? 2 : 1, horizon.today);
  }
  measure.stat = stat ?? statOf(measure, clues);
  if (measure.stat === "rate" && !isTested(measure)) notFollowed();
  // Only some cars and orders are timed, so nothing says how many there were.
  const isTraffic = clues.has("served") && !clues.has("did", "noun:time") && !isTested(measure);
  if (isTraffic && measure.stat === "count") notRecorded();
  const isAveraged = clues.has("each")
    ? clues.has("by:store", "by:day")
    : clues.has("by:store") &&
      clues.says("overTarget") &&
      !clues.hasAny("order") &&
      !clues.has("noun:timing");
  if (clues.has("stat:mean") && measure.stat === "count" && !isAveraged) notFollowed();
  // An inspection can fail many items, so their fails do not count inspections.
  if (subject === "items" && clues.has("ofVisits") && !facets.item) notFollowed();
  const isOfSomeDay =
    subject === "checklists" &&
    clues.says("done") &&
    !clues.says("onTime", "late") &&
    clues.has("ask:who", "ask:whether");
  if (
    isOfSomeDay &&
    !dates.given &&
    !clues.hasAny("stat", "order", "change") &&
    !clues.has("now", "present")
  )
    askBack("For which dates?", ["Today", "Yesterday", "Last 30 days"]);
  clues.takeAll("stat");
  return { measure, dates, having };
}
