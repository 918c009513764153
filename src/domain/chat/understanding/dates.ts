import { orderBy } from "es-toolkit/array";
import { addDays, dateText, daysBetween, localDate } from "../../calendar";
import { latestToday, LONGEST_RANGE } from "../../reportFilter";
import { isWithin, periodBefore, type DateRange } from "../../reports/period";
import type { ChatSources } from "../chatSources";
import { Declined, notFollowed } from "../declined";
import type { Mark, Period } from "../reading/meaning";
import { lastDays, oneBefore, whole } from "../reading/periods";
import type { Clues } from "./clues";

/** As in Reports. */
export const USUAL_DAYS = 30;

export interface Horizon {
  today: string;
  /** The first day of the oldest store. */
  firstDay: string;
}

export function horizonOf({ stores, now }: ChatSources): Horizon {
  const today = latestToday(stores, now);
  const [oldest] = orderBy(stores, ["startsAt"], ["asc"]);
  return {
    today,
    firstDay: oldest ? localDate(Math.min(now, oldest.startsAt), oldest.timezone) : today,
  };
}

export function allTime({ today, firstDay }: Horizon): DateRange {
  return lastDays(Math.min(daysBetween(firstDay, today) + 1, LONGEST_RANGE), today);
}

/** The part of a period that can hold records. */
function recorded({ from, to }: DateRange, { today, firstDay }: Horizon): DateRange {
  if (from > to) notFollowed();
  if (from > today) throw new Declined("I can’t answer for days that are still to come.");
  if (to < firstDay) {
    const began = dateText(firstDay, "MMM D, YYYY");
    throw new Declined(`I can’t answer for those dates: your records begin on ${began}.`);
  }
  const last = to > today ? today : to;
  const first = [from, firstDay].find(
    (day) => day >= from && daysBetween(day, last) < LONGEST_RANGE,
  );
  if (!first) throw new Declined(`I can’t answer for more than ${LONGEST_RANGE} days at once.`);
  return { from: first, to: last };
}

export interface Dates {
  range: DateRange;
  /** The question gave dates. */
  given: boolean;
  /** The earlier period, if the question sets two side by side. */
  against?: DateRange;
  /** The whole week or month before, if the question named one. */
  previous?: DateRange;
}

const DAYS_BEFORE = { dayBefore: [1], weekBefore: [7], monthBefore: [28, 29, 30, 31] };

/** Only a week has "the week before". */
export function requireSameLength(clues: Clues, period?: Period): void {
  const [, lengths] = Object.entries(DAYS_BEFORE).find(([mark]) => clues.has(mark as Mark)) ?? [];
  const days = period ? daysBetween(period.from, period.to) + 1 : USUAL_DAYS;
  if (lengths && !lengths.includes(days)) notFollowed();
}

const aWeekBefore = (period: Period): Period => ({
  ...period,
  from: addDays(period.from, -7),
  to: addDays(period.to, -7),
});

function periodsAsked(clues: Clues, { today }: Horizon): Period[] {
  const periods = clues.takePart("periods");
  const [first, second] = periods;
  const comparesOthers = clues.contrasts().length > 0 || clues.has("peers", "noun:target");
  const compares = clues.has("compare") && !comparesOthers;
  const moves = clues.all("change").some((way) => way !== "trend");
  if (clues.take("before")) {
    // "Before June" is not "the month before".
    if (second || !(compares || moves)) notFollowed();
    requireSameLength(clues, first);
    const period = first ?? lastDays(USUAL_DAYS, today);
    return [period, oneBefore(period)];
  }
  if (!first) return [];
  if (second)
    return periods.length === 2 && first.from === second.from && first.to === second.to
      ? [first, first.recurs === undefined ? oneBefore(first) : aWeekBefore(first)]
      : periods;
  if (first.ends && (compares || moves)) {
    const [from, to] = first.ends;
    const areDays =
      from.unit === "day" && from.from < to.from && daysBetween(from.from, to.from) > 1;
    const comparesGroups = !moves && clues.hasAny("by") && from.from < to.from;
    if (!areDays && !comparesGroups && from.from !== to.from) return first.ends;
  }
  // "Better than last week" sets this week beside it.
  const isYardstick =
    (clues.has("yardstick") || (compares && clues.has("now"))) &&
    !comparesOthers &&
    !isWithin(today, first);
  if (!isYardstick) return periods;
  return [first.unit ? whole(first.unit, today) : notFollowed(), first];
}

export function datesOf(clues: Clues, horizon: Horizon): Dates {
  clues.take("yardstick");
  const asked = orderBy(periodsAsked(clues, horizon), ["from"], ["desc"]);
  const [range, against, third] = asked.map((period) => recorded(period, horizon));
  // "Has it had a critical fail?" asks about something too rare for the usual days.
  const isRare =
    clues.has("perfect") &&
    (clues.says("critical") || clues.touches("grade")) &&
    !clues.has("noun:action") &&
    !clues.hasAny("change");
  const isEver = clues.take("ever") || isRare || clues.has("by:month", "order:earliest", "always");
  if (!range)
    return {
      range: isEver ? allTime(horizon) : lastDays(USUAL_DAYS, horizon.today),
      given: clues.has("ever"),
    };
  // "The July 3 weekend" is more than that one day.
  if (asked[0]?.unit === "day" && clues.meaning.facets.weekday) notFollowed();
  const overlap = against && against.to >= range.from;
  if (third || (overlap && !clues.has("compare"))) notFollowed();
  if (against && clues.take("sameDays")) {
    // "The same time last month" is as many days of it as this month has had.
    if (!asked[0]?.unit || asked[0].unit !== asked[1]?.unit) notFollowed();
    const [to = against.to] = [
      against.to,
      addDays(against.from, daysBetween(range.from, range.to)),
    ].sort();
    return { range, against: { from: against.from, to }, given: true };
  }
  // With nothing beside it, "the same time last month" has no length.
  if (clues.has("sameDays") && range.to < horizon.today) notFollowed();
  const previous = asked[0]?.unit ? oneBefore(asked[0]) : undefined;
  return { range, against, previous, given: true };
}

/** A range beside the period before it or, where records do not go back so far, its two halves. */
export function sideBySide({ range, against, previous }: Dates, { firstDay }: Horizon) {
  if (against) return { range, against };
  if (previous && previous.from >= firstDay) return { range, against: previous };
  const from = range.from > firstDay ? range.from : firstDay;
  const half = Math.floor((daysBetween(from, range.to) + 1) / 2);
  const isCovered = periodBefore(range).from >= firstDay || half === 0;
  const later = isCovered ? range : { from: addDays(range.to, 1 - half), to: range.to };
  return { range: later, against: periodBefore(later) };
}
