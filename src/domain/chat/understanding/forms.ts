import { uniq } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { daysBetween } from "../../calendar";
import { periodBefore } from "../../reports/period";
import { LANE_NAMES } from "../../timing";
import { askBack, notFollowed } from "../declined";
import {
  betterEnd,
  isGood,
  isTested,
  standsNow,
  type Bound,
  type Dimension,
  type Measure,
  type MeasureQuery,
} from "../query";
import type { Clues } from "./clues";
import { sideBySide, type Horizon } from "./dates";
import { isDuty, type Asked } from "./measure";
import { firstEnd, wayMoved } from "./ordering";

const SOME: Bound = { is: "above", value: 0 };
const NONE: Bound = { is: "exactly", value: 0 };
const REPEATED: Bound = { is: "at least", value: 2 };
const DAYS_IN_A_SERIES = 14;
/** What the line about one record says of it. */
const TOLD_OF_A_RECORD: Dimension[] = [
  "store",
  "person",
  "day",
  "piece",
  "lane",
  "item",
  "checklist",
];

const isTime = (by?: Dimension) => by === "day" || by === "week" || by === "month";

/** Nobody can be named for a check that was missed, and "who is slowest" asks for a store. */
function isPersonal(measure: Measure, clues: Clues): boolean {
  const { subject, stat, conditions } = measure;
  if (subject === "actions") return true;
  if (isDuty(subject))
    return (
      subject !== "logs" &&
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
    return isHabit && clues.all("order").length > 0 ? "weekday" : by;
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
  return clues.take("ask:who") ? (by ?? (personal ? "person" : "store")) : by;
}

function whyForm({ measure, dates }: Asked, clues: Clues): MeasureQuery {
  // The answer gives the real figures, whatever the question takes them to be.
  clues.takeAll("change");
  clues.takeAll("order");
  clues.take("vague", "comparative", "repeat", "compare", "peers", "by:store", "rank");
  const isOfVisit =
    measure.subject === "inspections" && !dates.given && (measure.grades || clues.says("failed"));
  if (isOfVisit || measure.latestEach)
    return {
      ...measure,
      looksBack: !dates.given,
      form: "records",
      sort: "at",
      first: "highest",
      most: 1,
    };
  return { ...measure, form: "why", against: dates.against ?? periodBefore(measure.range) };
}

function changeForm(
  asked: Asked,
  by: Dimension | undefined,
  clues: Clues,
  horizon: Horizon,
): MeasureQuery {
  const { measure, dates, having } = asked;
  if (having.length > 0 || standsNow(measure)) notFollowed();
  const isTrend = clues.all("change").length > 0 && !dates.against;
  const way = wayMoved(clues, measure);
  clues.take("compare", "rank");
  if (measure.latestEach) {
    if (measure.subject !== "inspections" || by || !measure.facets.store || dates.against)
      notFollowed();
    const latestEach = Math.max(2, measure.latestEach);
    return {
      ...measure,
      latestEach,
      form: "records",
      sort: "at",
      first: "highest",
      most: latestEach,
    };
  }
  if (by && isTime(by) && !dates.against) return { ...measure, form: "groups", by };
  const periods = sideBySide(dates, horizon);
  if (by && !isTime(by)) {
    if (clues.all("change").length > 0) clues.take("order:most", "order:top");
    return { ...measure, ...periods, form: "change", by, way, most: clues.takePart("most") };
  }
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

/** "When was the last…", "the oldest…" and "the latest grade". */
function datedForm(asked: Asked, by: Dimension | undefined, clues: Clues): MeasureQuery | null {
  const { measure, dates } = asked;
  const isRanked =
    clues.all("order").some((order) => order !== "latest" && order !== "earliest") ||
    clues.has("rank", "peers");
  const showsLatest =
    measure.latestEach &&
    measure.subject !== "items" &&
    !isTested(measure) &&
    asked.having.length === 0 &&
    !clues.has("stat:mean");
  if (measure.latestEach && (isRanked || !showsLatest || (by && !TOLD_OF_A_RECORD.includes(by)))) {
    clues.take("order:latest");
    return null;
  }
  if (!showsLatest && !clues.has("order:latest", "order:earliest")) return null;
  if (isRanked || asked.having.length > 0 || (by && !TOLD_OF_A_RECORD.includes(by))) notFollowed();
  if (clues.has("stat:count", "stat:mean", "stat:rate") && !showsLatest) notFollowed();

  clues.take("order:latest", "ask:when", "compare", "role:inspector");
  const first = clues.take("order:earliest") ? "lowest" : "highest";
  const isEach = by && (clues.has("each") || clues.contrasts().includes(by));
  const listing = { ...measure, form: "records", sort: "at", first } as const;
  if (measure.latestEach) return { ...listing, most: isEach ? undefined : clues.meaning.most };
  const looksBack = !dates.given && first === "highest" && !standsNow(measure);
  return isEach
    ? { ...listing, onePer: by }
    : { ...listing, looksBack, most: clues.takePart("most") ?? 1 };
}

/** Whether "the highest" is one record's, as in "the slowest car", and not a store's average. */
function ranksRecords(
  { subject, stat, conditions }: Measure,
  by: Dimension | undefined,
  clues: Clues,
) {
  if (
    clues.all("order").length === 0 ||
    clues.has("stat:mean", "vague", "comparative", "peers", "rank")
  )
    return false;
  if (subject === "actions") {
    const isOverdue = conditions.some(({ state }) => state === "overdue");
    if (clues.has("order:longest") && clues.says("overdue", "open")) return true;
    return !by && (stat === "mean" || (isOverdue && clues.has("ask:which", "ask:what")));
  }
  if (stat !== "mean" || (by && !TOLD_OF_A_RECORD.includes(by))) return false;
  if (clues.has("single")) return true;
  const namesRecord =
    clues.has("noun:reading") ||
    (clues.has("noun:inspection") && !clues.has("noun:score", "lastVisit"));
  if (by)
    return clues.has("each")
      ? clues.has("order:highest", "order:lowest")
      : namesRecord && subject === "readings";
  const namesAmount = clues.has(
    "noun:score",
    "noun:grade",
    "noun:temperature",
    "noun:time",
    "noun:timing",
  );
  const isOneThing = subject === "readings" && clues.touches("store") && clues.touches("equipment");
  return namesRecord || namesAmount || isOneThing;
}

function extremeForm(
  { measure, having }: Asked,
  by: Dimension | undefined,
  clues: Clues,
): MeasureQuery {
  if (having.length > 0) notFollowed();
  clues.take("single", "ask:when");
  const ranked: Measure = { ...measure, stat: "mean" };
  const isBothEnds = clues.all("order").filter((order) => order !== "top").length > 1;
  const isMostOverdue =
    measure.clock === "lateness" && clues.take("order:most", "order:top", "order:worst");
  const first = isMostOverdue ? "highest" : (firstEnd(clues, ranked) ?? "highest");
  if (isBothEnds)
    return measure.subject === "timings" || by ? notFollowed() : { ...ranked, form: "figure" };
  const listing = { ...ranked, form: "records", sort: "amount", first } as const;
  return by && clues.has("each")
    ? { ...listing, onePer: by }
    : { ...listing, most: clues.takePart("most") ?? 1 };
}

/** What is ranked when the question does not say. */
function impliedGrouping({ measure, having }: Asked, clues: Clues): Dimension | undefined {
  const { subject, facets } = measure;
  const isOrdered = clues.all("order").length > 0;
  if (isOrdered && clues.take("ask:when"))
    return subject === "timings" && !clues.has("past") ? "part" : "day";
  const isOneStore = facets.store?.flat().length === 1;
  const isCompared = clues.has("compare") && !clues.has("noun:target");
  if (
    clues.has("peers") ||
    (isOneStore && (isCompared || (clues.has("rank") && subject !== "items")))
  )
    return "store";
  const isRanked =
    (isOrdered && !clues.has("vague")) || clues.has("rank", "repeat") || having.length > 0;
  if (
    subject === "items" &&
    !facets.item &&
    (isRanked || clues.all("stat").length === 0) &&
    !clues.has("ask:when")
  )
    return "item";
  if (subject === "readings" && isRanked && (facets.equipment || isOneStore)) return "piece";
  if (isOneStore && isOrdered && isRanked)
    return clues.has("ask:whether") ? "store" : notFollowed();
  return isRanked || isCompared ? "store" : undefined;
}

function groupsForm({ measure, having: said }: Asked, by: Dimension, clues: Clues): MeasureQuery {
  const [role] = clues.takeAll("role");
  const isNamed = clues.contrasts().includes(by);
  const isRanked = clues.take("rank", "compare", "peers");
  if (
    clues.has("compare") &&
    clues.meaning.conditions.length + Number(clues.has("raised")) > 1 &&
    !isNamed
  )
    notFollowed();
  const first =
    firstEnd(clues, measure) ??
    (isRanked && !isTime(by)
      ? measure.stat === "count"
        ? "highest"
        : (betterEnd(measure) ?? "highest")
      : undefined);
  const most = clues.takePart("most");
  if (most && !first) notFollowed();

  const having = [...said];
  if (clues.take("none")) having.push(NONE);
  else if (clues.take("repeat")) having.push(measure.stat === "count" ? REPEATED : notFollowed());
  else if (
    measure.stat === "count" &&
    !first &&
    !isNamed &&
    !clues.has("each") &&
    said.length === 0
  )
    having.push(SOME);
  clues.take("single");
  if (clues.has("single") && !clues.has("none")) notFollowed();

  const query = { ...measure, form: "groups", by, first, most, having } as const;
  // Anyone who inspects is "the inspector", whatever their role.
  if (by === "person")
    return {
      ...query,
      role: role === "inspector" && measure.subject !== "actions" ? undefined : role,
    };
  const named = measure.facets.store?.flat() ?? [];
  const isPlaced =
    by === "store" &&
    (clues.has("peers")
      ? named.length > 0
      : named.length === 1 && (first || said.some(({ value }) => value === null)));
  if (!isPlaced) return query;
  const placed = clues.has("comparative") || !first ? (betterEnd(measure) ?? "highest") : first;
  return {
    ...query,
    first: placed,
    having: [],
    facets: omit(measure.facets, ["store"]),
    spotlight: named,
  };
}

/** "Which stores miss the target" is about their averages, which only one lane's target can judge. */
function againstTarget(asked: Asked, by: Dimension, clues: Clues): MeasureQuery | null {
  const { measure, having } = asked;
  const [condition] = measure.conditions;
  const isPlain = clues.all("stat").length + clues.all("order").length + having.length === 0;
  if (measure.subject !== "timings" || !condition || !isPlain) return null;
  if (
    clues.has("noun:timing", "each", "none", "rank", "compare", "repeat") ||
    clues.contrasts().length > 0
  )
    return null;
  if (!measure.facets.lane && by !== "lane")
    askBack("Which lane do you mean?", Object.values(LANE_NAMES));
  const bound: Bound = { is: isGood(condition) ? "at most" : "above", value: "target" };
  return { ...measure, conditions: [], stat: "mean", form: "groups", by, having: [bound] };
}

function plainForm({ measure: asked }: Asked, clues: Clues): MeasureQuery {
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

  const namesRecords =
    clues.has("noun:inspection", "noun:grade", "noun:reading", "noun:temperature") ||
    measure.subject === "actions";
  const wantsList =
    clues.all("stat").length === 0 &&
    !clues.has("ask:how", "ask:whether") &&
    measure.stat !== "rate";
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
  if (clues.take("ask:why", "ask:fix"))
    return asked.having.length > 0 ? notFollowed() : whyForm(asked, clues);
  const said = groupingOf(measure, clues);
  // "Who missed checks at Elm Street" has only one store to name.
  const isOfOneRecord = measure.latestEach || clues.has("order:latest", "order:earliest");
  const isLone =
    said === "store" &&
    !isOfOneRecord &&
    clues.has("ask:who") &&
    measure.facets.store?.flat().length === 1 &&
    !clues.has("compare");
  if (isLone && (isDuty(measure.subject) || measure.stat !== "count")) notFollowed();
  const by = isLone ? "person" : said;

  const isAgainstBefore = clues.has("comparative") && !by && !clues.has("peers", "noun:target");
  if (dates.against || clues.all("change").length > 0 || isAgainstBefore)
    return changeForm(asked, by, clues, horizon);
  const dated = datedForm(asked, by, clues);
  if (dated) return dated;
  if (ranksRecords(measure, by, clues)) return extremeForm(asked, by, clues);
  const grouping = by ?? impliedGrouping(asked, clues);
  if (!grouping) return plainForm(asked, clues);
  return againstTarget(asked, grouping, clues) ?? groupsForm(asked, grouping, clues);
}
