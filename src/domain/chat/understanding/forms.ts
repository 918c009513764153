import { uniq } from "es-toolkit/array";
import { daysBetween } from "../../calendar";
import { periodBefore } from "../../reports/period";
import { notFollowed } from "../declined";
import {
  isDuty,
  isTested,
  isTime,
  standsNow,
  type Dimension,
  type Measure,
  type MeasureQuery,
} from "../query";
import type { Clues } from "./clues";
import { sideBySide, type Horizon } from "./dates";
import { againstTarget, groupsForm, impliedGrouping } from "./groupForms";
import type { Asked } from "./measure";
import { firstEnd, wayMoved } from "./ordering";
import { datedForm, extremeForm, ranksRecords } from "./recordForms";

const DAYS_IN_A_SERIES = 14;

/** Nobody can be named for a check that was missed, and "who is slowest" asks for a store. */
function isPersonal(measure: Measure, clues: Clues): boolean {
  const { subject, stat, conditions } = measure;
  if (subject === "actions") return true;
  if (subject === "fixes" || subject === "signals") return false;
  if (isDuty(subject))
    return (
      subject !== "logs" &&
      !clues.has("none") &&
      stat === "count" &&
      conditions.length > 0 &&
      conditions.every(
        (each) => !each.negated && each.state !== "missed" && each.state !== "overdue",
      )
    );
  return stat === "count" && !clues.has("none") && (clues.has("did") || !isTested(measure));
}

function groupingOf(measure: Measure, clues: Clues): Dimension | undefined {
  const said = clues.takeAll("by").map((by) => {
    const isHabit =
      by === "day" &&
      !clues.has("past", "each") &&
      clues.meaning.periods.length === 0 &&
      clues.has("ask:which", "ask:what");
    return isHabit && clues.hasAny("order") ? "weekday" : by;
  });
  const contrasts = clues
    .contrasts()
    .filter((each) => !(each === "equipment" && said.includes("piece")));
  // Several stores can be counted together, but not several lanes or categories.
  const others = uniq([...said, ...contrasts.filter((each) => each !== "store")]);
  if (others.length > 1 || (said.length === 0 && contrasts.length > 1)) notFollowed();
  if (
    others[0] !== "store" &&
    others.length > 0 &&
    contrasts.includes("store") &&
    clues.has("compare")
  )
    notFollowed();
  const personal = isPersonal(measure, clues);
  if (isDuty(measure.subject) && clues.touches("person") && !personal) notFollowed();
  if (clues.has("role:manager") && !personal) notFollowed();
  const by = others[0] ?? contrasts[0];
  // "Which items failed at both?" and "the top item of each store" would need two groupings.
  if (said.length === 0 && contrasts.length > 0 && measure.subject !== "items") clues.take("both");
  const isOfItems =
    measure.subject === "items" ||
    (measure.subject === "fixes" && clues.has("ask:what", "noun:problem"));
  const asksForItems = isOfItems && !measure.facets.item && !clues.hasAny("stat");
  if (
    asksForItems &&
    by &&
    by !== "item" &&
    clues.has("each") &&
    (clues.has("ask:which", "ask:what") || clues.hasAny("order"))
  )
    notFollowed();
  if (
    asksForItems &&
    said.length === 0 &&
    by === "store" &&
    !clues.has("compare", "comparative", "ask:who")
  )
    return "item";
  // No signal is known by its person, so "is anyone faking?" is answered by the signals.
  if (measure.subject === "signals" && !clues.hasAny("order") && clues.take("ask:who")) return by;
  return clues.take("ask:who") ? (by ?? (personal ? "person" : "store")) : by;
}

function whyForm({ measure, dates }: Asked, clues: Clues): MeasureQuery {
  if (measure.latestEach && clues.has("change:any")) notFollowed();
  // The answer gives the real figures, whatever the question takes them to be.
  clues.takeAll("change");
  clues.takeAll("order");
  clues.take("vague", "comparative", "repeat", "compare", "peers", "by:store", "rank");
  const isOfVisit =
    measure.subject === "inspections" && !dates.given && (measure.grades || clues.says("failed"));
  if (isOfVisit || (measure.latestEach && measure.subject !== "inspections"))
    return {
      ...measure,
      looksBack: !dates.given,
      form: "records",
      sort: "at",
      first: "highest",
      most: 1,
      explained: true,
    };
  // A whole period's figures do not explain the first or the last of anything.
  const isOfOne = clues.has("order:earliest", "order:latest") && !clues.has("ask:fix");
  if (isOfOne && !measure.latestEach) notFollowed();
  return {
    ...measure,
    form: "why",
    hasMoved: clues.hasAny("change") || dates.against !== undefined,
    praises: clues.has("order:best", "change:better") && !clues.has("ask:fix"),
    versus: clues.has("compare") && clues.contrasts().includes("store"),
    against: dates.against ?? dates.previous ?? periodBefore(measure.range),
  };
}

function changeForm(
  asked: Asked,
  by: Dimension | undefined,
  clues: Clues,
  horizon: Horizon,
): MeasureQuery {
  const { measure, dates, having } = asked;
  // "Does it beat the worst?" compares two of a kind, and not two periods.
  const isOfRivals = !dates.against && !clues.hasAny("change") && clues.all("order").length > 1;
  if (having.length > 0 || standsNow(measure) || isOfRivals) notFollowed();
  const isTrend = clues.hasAny("change") && !dates.against;
  const way = wayMoved(clues, measure);
  clues.take("compare", "rank");
  if (measure.latestEach) {
    if (
      measure.subject !== "inspections" ||
      by ||
      !measure.facets.store ||
      dates.against ||
      isTested(measure)
    )
      notFollowed();
    const latestEach = Math.max(2, measure.latestEach);
    return {
      ...measure,
      latestEach,
      form: "records",
      sort: "at",
      first: "highest",
      most: latestEach,
      explained: clues.take("withFails"),
    };
  }
  if (by && isTime(by) && !dates.against) return { ...measure, form: "groups", by };
  const periods = sideBySide(dates, horizon);
  if (by && !isTime(by)) {
    // Scores can move without a grade doing so.
    if (clues.has("noun:grade")) notFollowed();
    if (clues.hasAny("change")) clues.take("order:most", "order:top");
    return { ...measure, ...periods, form: "change", by, way, most: clues.takePart("most") };
  }
  // "Which improved more?" needs two things to choose from.
  const isChoice = clues.has("ask:which", "ask:who") && clues.has("comparative");
  if ((by && !clues.has("each")) || (isChoice && (!dates.against || clues.hasAny("change"))))
    notFollowed();
  if (dates.against) firstEnd(clues, measure);
  const step =
    daysBetween(periods.against.from, periods.range.to) < DAYS_IN_A_SERIES ? "day" : "week";
  return {
    ...measure,
    ...periods,
    form: "change",
    series: isTrend ? step : clues.has("each") ? by : undefined,
  };
}

function plainForm({ measure: asked }: Asked, clues: Clues): MeasureQuery {
  // "Fails per inspection" is no figure that the coach has.
  if (clues.has("each") && clues.hasAny("stat")) notFollowed();
  let measure = asked;
  if (clues.take("none")) {
    const [only, another] = measure.conditions;
    if (!only || another || measure.subject === "items") notFollowed();
    measure = { ...measure, conditions: [{ ...only, negated: !only.negated }] };
  }
  // "Is the drive-thru slow?" is answered by its figure, but "how many slow cars" is not.
  if (
    clues.take("vague") &&
    (measure.stat !== "count" || isTested(measure)) &&
    !clues.has("noun:timing", "noun:inspection", "noun:reading")
  )
    clues.takeAll("order");
  if (clues.has("noun:target")) clues.take("compare");
  // "3 of 4" answers "always?".
  if (isTested(measure)) clues.take("always", "single");

  const namesRecords =
    clues.has("noun:inspection", "noun:grade", "noun:reading", "noun:temperature") ||
    measure.subject === "actions";
  if (measure.subject === "signals" && !clues.hasAny("stat"))
    return { ...measure, form: "records", sort: "at", first: "highest" };
  const wantsList =
    !clues.hasAny("stat") && !clues.has("ask:how", "ask:whether") && measure.stat !== "rate";
  const isListed = clues.take("ask:when") || (wantsList && (isTested(measure) || namesRecords));
  if (!isListed) return { ...measure, form: "figure" };
  return {
    ...measure,
    form: "records",
    sort: "at",
    first: standsNow(measure) ? "lowest" : "highest",
  };
}

/** The shape of the answer: one figure, groups, records, a change or reasons. */
export function formOf(asked: Asked, clues: Clues, horizon: Horizon): MeasureQuery {
  const { measure, dates } = asked;
  if (measure.subject === "items" && clues.take("notes")) {
    const most = clues.take("order:latest") && measure.facets.item ? 1 : undefined;
    clues.takeAll("stat");
    return {
      ...measure,
      stat: "count",
      form: "records",
      sort: "at",
      first: "highest",
      most,
      withNotes: true,
    };
  }
  if (clues.take("ask:why", "ask:fix"))
    return asked.having.length > 0 ? notFollowed() : whyForm(asked, clues);
  if (measure.subject === "readings" && clues.has("stat:duration"))
    return dates.against || asked.having.length > 0
      ? notFollowed()
      : { ...measure, form: "episodes" };
  const said = groupingOf(measure, clues);
  // "Who missed checks at Elm Street" has only one store to name.
  const isOfOneRecord = measure.latestEach || clues.has("order:latest", "order:earliest");
  const isLone =
    said === "store" &&
    !isOfOneRecord &&
    clues.has("ask:who") &&
    measure.facets.store?.flat().length === 1 &&
    !clues.has("compare");
  const hasNoAuthor = isDuty(measure.subject) || ["fixes", "signals"].includes(measure.subject);
  if (isLone && (hasNoAuthor || measure.stat !== "count")) notFollowed();
  const by = isLone ? "person" : said;

  const isAgainstBefore = clues.has("comparative") && !by && !clues.has("peers", "noun:target");
  if (dates.against || clues.hasAny("change") || isAgainstBefore) {
    // "The biggest drop" is some store's.
    const isRanked = !by && clues.has("order:most", "order:top") && !clues.has("comparative");
    if (isRanked && measure.facets.store) notFollowed();
    const ranked = measure.subject === "items" && !measure.facets.item ? "item" : "store";
    return changeForm(asked, isRanked ? ranked : by, clues, horizon);
  }
  const dated = datedForm(asked, by, clues);
  if (dated) return dated;
  if (ranksRecords(measure, by, clues)) return extremeForm(asked, by, clues);
  const grouping = by ?? impliedGrouping(asked, clues);
  if (!grouping) return plainForm(asked, clues);
  return againstTarget(asked, grouping, clues) ?? groupsForm(asked, grouping, clues);
}
