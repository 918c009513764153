import { without } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { LANE_NAMES } from "../../timing";
import { askBack, notFollowed } from "../declined";
import {
  betterEnd,
  dimensionsOf,
  isGood,
  isTested,
  isTime,
  type Bound,
  type Dimension,
  type MeasureQuery,
} from "../query";
import type { Clues } from "./clues";
import type { Asked } from "./measure";
import { firstEnd } from "./ordering";

const SOME: Bound = { is: "above", value: 0 };
const NONE: Bound = { is: "exactly", value: 0 };
const ALL: Bound = { is: "exactly", value: 100 };
const REPEATED: Bound = { is: "at least", value: 2 };

const askForLane = () => askBack("Which lane do you mean?", Object.values(LANE_NAMES));

/** What is ranked when the question does not say. */
export function impliedGrouping({ measure, having }: Asked, clues: Clues): Dimension | undefined {
  const { subject, facets } = measure;
  const isOrdered = clues.hasAny("order");
  if (isOrdered && clues.take("ask:when"))
    return subject === "timings" && !clues.has("past") ? "part" : "day";
  if (clues.has("peers") && !facets.store && (facets.person || facets.equipment))
    return facets.person ? "person" : notFollowed();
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
    (isRanked || !clues.hasAny("stat")) &&
    !clues.has("ask:when")
  )
    return "item";
  if (
    subject === "fixes" &&
    (isRanked || clues.has("noun:item")) &&
    !facets.item &&
    clues.has("noun:item", "noun:action", "noun:problem", "ask:what") &&
    measure.stat === "count"
  )
    return "item";
  // "Is Rick the slowest?" sets whatever it names first among its kind.
  const [named] = dimensionsOf(facets);
  if (isOrdered && clues.has("ask:whether") && !clues.has("vague") && named && named !== "store")
    return facets.store ? notFollowed() : named;
  if (subject === "readings" && isRanked && (facets.equipment || isOneStore)) return "piece";
  if (isOneStore && isOrdered && isRanked)
    return clues.has("ask:whether") ? "store" : notFollowed();
  return isRanked || isCompared ? "store" : undefined;
}

export function groupsForm(
  { measure, having: said }: Asked,
  by: Dimension,
  clues: Clues,
): MeasureQuery {
  // Lanes are not timed evenly through the day, so their joint average would mislead.
  if (
    by === "part" &&
    measure.subject === "timings" &&
    measure.stat === "mean" &&
    !measure.facets.lane
  )
    askForLane();
  if (clues.has("peers") && isTime(by)) notFollowed();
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
  const most = (measure.latestEach ?? 1) > 1 ? undefined : clues.takePart("most");
  if (most && !first) notFollowed();

  // Every inspection has every category.
  if (
    by === "category" &&
    measure.subject === "inspections" &&
    measure.stat !== "mean" &&
    measure.bounds.length === 0
  )
    notFollowed();

  const having = [...said];
  const isAlways = isTested(measure) && !clues.has("none") && clues.take("always");
  if (isAlways) having.push(ALL);
  else if (clues.take("none")) having.push(NONE);
  else if (clues.take("repeat"))
    having.push(measure.stat === "count" && measure.latestEach !== 1 ? REPEATED : notFollowed());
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

  const query = {
    ...measure,
    stat: isAlways ? "rate" : measure.stat,
    form: "groups",
    by,
    first,
    most,
    having,
    runnerUp: Boolean(first) && clues.take("second"),
    // Anyone who inspects is "the inspector", whatever their role.
    role: role === "inspector" && measure.subject !== "actions" ? undefined : role,
  } as const;
  const named = measure.facets[by]?.flat() ?? [];
  const isPlaced = clues.has("peers")
    ? named.length > 0
    : named.length === 1 && (first || said.some(({ value }) => value === null));
  if (!isPlaced) return query;
  const placed = clues.has("comparative") || !first ? (betterEnd(measure) ?? "highest") : first;
  return {
    ...query,
    first: placed,
    having: [],
    facets: omit(measure.facets, [by]),
    spotlight: named,
  };
}

/** "Which stores miss the target" is about their averages, which only one lane's target can judge. */
export function againstTarget(asked: Asked, by: Dimension, clues: Clues): MeasureQuery | null {
  const { measure, having } = asked;
  const [condition] = measure.conditions;
  const isPlain =
    without(clues.all("stat"), "mean").length + clues.all("order").length + having.length === 0;
  if (measure.subject !== "timings" || !condition || !isPlain) return null;
  if (
    clues.has("noun:timing", "each", "always", "none", "rank", "compare", "repeat") ||
    clues.contrasts().length > 0
  )
    return null;
  if (!measure.facets.lane && by !== "lane") askForLane();
  const bound: Bound = { is: isGood(condition) ? "at most" : "above", value: "target" };
  return { ...measure, conditions: [], stat: "mean", form: "groups", by, having: [bound] };
}
