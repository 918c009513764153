import { union, uniq, uniqBy, uniqWith } from "es-toolkit/array";
import { omit, pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";
import { notFollowed } from "../declined";
import { dimensionsOf, type Dimension, type Facets } from "../query";
import { isOf, type Families, type Mark, type Meaning } from "../reading/meaning";
import { lastDays, oneBefore, whole } from "../reading/periods";
import { Clues } from "./clues";
import { USUAL_DAYS } from "./dates";

const SHAPE_FLAGS: Mark[] = [
  "comparative",
  "vague",
  "compare",
  "rank",
  "peers",
  "each",
  "single",
  "second",
  "always",
  "both",
  "repeat",
  "none",
  "yardstick",
  "before",
];
const DATE_FLAGS: Mark[] = [
  "ever",
  "now",
  "lately",
  "lastVisit",
  "yardstick",
  "before",
  "sameDays",
  "always",
];
/** These tie one question to the one before, and say nothing of the next. */
const PASSING: Mark[] = [
  "only",
  "present",
  "ofVisits",
  "overall",
  "allDay",
  "there",
  "then",
  "loose",
  "choice",
  "notes",
  "withFails",
  "perfect",
];

const among = (mark: Mark, ...families: (keyof Families)[]) =>
  families.some((family) => isOf(mark, family));
const isShape = (mark: Mark) =>
  among(mark, "ask", "by", "order", "change", "role") || SHAPE_FLAGS.includes(mark);
export const namesTopic = ({ marks, conditions, facets }: Meaning) =>
  marks.some((mark) => isOf(mark, "noun")) ||
  conditions.length > 0 ||
  dimensionsOf(facets).some((each) => !["store", "person", "weekday", "part"].includes(each));

/** The later question's own parts, and the earlier one's wherever it has none. */
export function over(earlier: Meaning, later: Meaning): Meaning {
  const own = <Part>(mine: Part[], theirs: Part[]) => (mine.length > 0 ? mine : theirs);
  const replaced = (["stat", "order", "change", "by"] as const).filter((family) =>
    later.marks.some((mark) => isOf(mark, family)),
  );
  const isRedated =
    later.periods.length > 0 ||
    later.marks.some((mark) => DATE_FLAGS.includes(mark)) ||
    (later.marks.includes("by:month") && earlier.periods[0]?.unit === "month") ||
    // "When did they last pass?"
    (later.marks.includes("order:latest") && later.conditions.length > 0);
  const kept = earlier.marks.filter(
    (mark) =>
      !among(mark, "refer", ...replaced) &&
      !PASSING.includes(mark) &&
      !(mark === "now" && replaced.includes("change")) &&
      !(mark === "hours" && later.facets.part) &&
      !(mark === "second" && replaced.includes("order")) &&
      !(isRedated && DATE_FLAGS.includes(mark)),
  );
  const clues = new Clues(later);
  // "How many of those are critical?" adds a test, where "and late?" changes it.
  const narrows =
    clues.has("refer:records", "only") || (clues.says("critical") && !clues.has("also"));
  const isNewQuestion =
    clues.hasAny("ask") &&
    (namesTopic(later) ||
      (clues.hasAny("by") && clues.has("order:worst", "order:best", "order:lowest"))) &&
    !clues.hasAny("change") &&
    !clues.has("also", "compare", "comparative", "ask:why", "by:week", "by:month");
  const isOfSome = earlier.conditions.some(({ state }) => state !== "open" && state !== "done");
  if (clues.has("refer:records") && clues.has("stat:rate") && isOfSome) notFollowed();
  return {
    marks: uniq([
      ...kept.filter((mark) => !(mark === "noun:speed" && later.facets.category)),
      ...later.marks,
    ]),
    conditions: narrows
      ? uniqBy([...later.conditions, ...earlier.conditions], ({ state }) => state)
      : own(later.conditions, earlier.conditions),
    facets: { ...omit(earlier.facets, dimensionsOf(later.except)), ...later.facets },
    except: { ...omit(earlier.except, dimensionsOf(later.facets)), ...later.except },
    periods: isRedated ? later.periods : earlier.periods.slice(0, isNewQuestion ? 1 : 2),
    bounds: later.facets.grade && !narrows ? later.bounds : own(later.bounds, earlier.bounds),
    most: later.most ?? earlier.most,
  };
}

export const adding = (meaning: Meaning, facets: Facets, ...marks: Mark[]): Meaning => ({
  ...meaning,
  facets: { ...meaning.facets, ...facets },
  marks: union(meaning.marks, marks),
});

export const unshaped = (meaning: Meaning): Meaning => ({
  ...meaning,
  marks: meaning.marks.filter((mark) => !isShape(mark)),
  most: meaning.marks.includes("lastVisit") ? meaning.most : undefined,
});

/** Only where and when, with the shape of the question if that is wanted. */
export function withoutTopic(
  meaning: Meaning,
  keepsShape: boolean,
  ...alsoKept: Dimension[]
): Meaning {
  const isKept = (mark: Mark) =>
    mark === "ever" || (keepsShape && isShape(mark) && mark !== "ask:fix");
  return {
    ...{ conditions: [], bounds: [], most: keepsShape ? meaning.most : undefined },
    periods: keepsShape ? meaning.periods : meaning.periods.slice(0, 1),
    marks: meaning.marks.filter(isKept),
    facets: pick(meaning.facets, ["store", ...alsoKept]),
    except: pick(meaning.except, ["store"]),
  };
}

/** "Compare that with Riverside" and "and the month before?" build on what was named. */
export function joined(earlier: Meaning, later: Meaning, today: string): Meaning {
  const clues = new Clues(later);
  const [period = lastDays(USUAL_DAYS, today)] = earlier.periods;
  const compares = clues.has("compare", "comparative") || clues.hasAny("change");
  if (clues.has("before") && later.periods.length === 0) {
    // "Has that happened before?" is not about the period before.
    if (clues.has("ask:whether") && !compares) notFollowed();
    const marks = later.marks.filter((mark) => mark !== "before");
    return {
      ...later,
      marks,
      periods: compares ? [period, oneBefore(period)] : [oneBefore(period)],
    };
  }
  if (!compares) return later;
  // After May, "has that improved?" means since.
  const isSince =
    clues.has("ask:whether") &&
    clues.hasAny("change") &&
    !clues.has("past") &&
    later.periods.length === 0;
  if (isSince && period.to < today)
    return { ...later, periods: [period.unit ? whole(period.unit, today) : notFollowed(), period] };
  const facets = { ...later.facets };
  for (const each of dimensionsOf(facets)) {
    const named = facets[each] ?? [];
    if (named.length === 1)
      facets[each] = uniqWith([...(earlier.facets[each] ?? []), ...named], isEqual);
  }
  const [named, another] = later.periods;
  const current =
    earlier.periods[0] ??
    (clues.has("yardstick", "refer:thing") &&
      named &&
      (named.unit ? whole(named.unit, today) : clues.has("yardstick") && period));
  const periods = named && !another && current ? [current, named] : later.periods;
  return { ...later, facets, periods };
}
