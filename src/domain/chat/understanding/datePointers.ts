import { compact, without } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { notFollowed } from "../declined";
import { isTime } from "../query";
import { isOf, type Mark, type Meaning } from "../reading/meaning";
import { since, whole } from "../reading/periods";
import { Clues } from "./clues";
import { requireSameLength } from "./dates";
import { adding, namesTopic } from "./merging";
import type { Thread } from "./thread";

/** "That day" and "the same period". One that points to nothing stays unused, and so declines. */
export function withDates(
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
    return clues.has("ask:how") && !clues.has("refer:thing")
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

/** "The week before" must follow a week. */
export function withBefore(
  meaning: Meaning,
  { subject, record, meaning: earlier }: Thread,
): Meaning {
  const clues = new Clues(meaning);
  if (!clues.has("before") || meaning.periods.length > 0) return meaning;
  const wasOfOne = subject === "readings" && record && earlier.periods.length === 0;
  if (wasOfOne || new Clues(earlier).has("lastVisit", "order:latest", "now")) notFollowed();
  requireSameLength(clues, earlier.periods[0]);
  return meaning;
}
