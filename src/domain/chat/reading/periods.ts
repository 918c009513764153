import { casual } from "chrono-node";
import dayjs from "dayjs";
import { addDays, daysBetween, weekdayOf } from "../../calendar";
import { periodBefore } from "../../reports/period";
import type { CalendarUnit, Match, Period } from "./meaning";
import { opening, wordCount, wordsIn } from "./words";

export const WEEKDAYS = "sunday monday tuesday wednesday thursday friday saturday".split(" ");
const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const ORDINALS = ["first", "second", "third", "fourth"];

const MONTH = `(?:${MONTHS.join("|")}|jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec)`;
const WEEKDAY = `(?:${WEEKDAYS.join("|")}|sun|mon|tues|tue|wed|thurs|thur|thu|fri|sat)`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const YEAR = String.raw`20\d\d`;
const UNIT = "(week|month|quarter|year)";
const UNITS = "(days|day|d|weeks|week|months|month|years|year)";
/** A date with no year that lies further ahead than this is last year's. */
const DAYS_AHEAD = 60;
const LONG_AGO = "2000-01-01";

const DAYS_IN: Record<CalendarUnit, number> = {
  day: 1,
  week: 7,
  month: 30,
  quarter: 90,
  year: 365,
};
const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

const unitOf = (word = "") => (word === "d" ? "day" : word.replace(/s$/, "")) as CalendarUnit;
const isWeekend = (date: string) => [6, 0].includes(weekdayOf(date));
const placeIn = (names: string[], word = "") => names.findIndex((name) => name.startsWith(word));

/** The whole day, week (from Monday), month, quarter or year around a date, or some before it. */
export function whole(unit: CalendarUnit, date: string, back = 0): Period {
  if (unit === "day" || unit === "week") {
    const into = unit === "week" ? (weekdayOf(date) + 6) % 7 : 0;
    const from = addDays(date, -into - back * DAYS_IN[unit]);
    return { from, to: addDays(from, DAYS_IN[unit] - 1), unit };
  }
  const months = MONTHS_IN[unit];
  const month = dayjs.utc(date).startOf("month");
  const start = month.subtract((month.month() % months) + back * months, "month");
  const end = start.add(months, "month").subtract(1, "day");
  return { from: start.format("YYYY-MM-DD"), to: end.format("YYYY-MM-DD"), unit };
}

export const lastDays = (days: number, today: string): Period => ({
  from: addDays(today, 1 - days),
  to: today,
});

export function oneBefore(period: Period): Period {
  return period.unit ? whole(period.unit, period.from, 1) : periodBefore(period);
}

export const since = (period: Period, today: string): Period => ({
  from: period.from,
  to: today,
  ends: period.unit && [period, whole(period.unit, today)],
});

function namedDay(text: string, today: string): Period | null {
  const [found] = casual.parse(text, dayjs(`${today}T12:00`).toDate());
  if (!found?.start.isCertain("day")) return null;
  const date = dayjs(found.start.date());
  const isLastYears =
    !found.start.isCertain("year") && daysBetween(today, date.format("YYYY-MM-DD")) > DAYS_AHEAD;
  return whole("day", date.subtract(Number(isLastYears), "year").format("YYYY-MM-DD"));
}

/** With no year, the latest one that has begun. */
function ofYear(unit: "month" | "quarter", index: number, today: string, year?: string): Period {
  const month = String(index * MONTHS_IN[unit] + 1).padStart(2, "0");
  const start = `${year ?? today.slice(0, 4)}-${month}-01`;
  return whole(unit, start, !year && start > today ? 12 / MONTHS_IN[unit] : 0);
}

const span = (first: Period | null, last: Period | null): Period | null =>
  first && last && { from: first.from, to: last.to, ends: [first, last] };

type Reader = (parts: (string | undefined)[], today: string) => Period | null;

const READERS: [string, Reader][] = [
  ["today", (_, today) => whole("day", today)],
  ["(?:the )?day before yesterday", (_, today) => whole("day", today, 2)],
  ["yesterday", (_, today) => whole("day", today, 1)],
  [
    `(?:the )?(first|second|1st|2nd) half of (${MONTH})`,
    ([, half = "", name], today) => {
      const { from, to } = ofYear("month", placeIn(MONTHS, name), today);
      return /^(f|1)/.test(half)
        ? { from, to: addDays(from, 14) }
        : { from: addDays(from, 15), to };
    },
  ],
  ["tomorrow", (_, today) => whole("day", today, -1)],
  [`(?:the )?${UNIT} before last(?! ${UNIT})`, ([, unit], today) => whole(unitOf(unit), today, 2)],
  [
    String.raw`(?:the )?(first|last) (?:(\d{1,2}) )?(days|weeks|week) (?:of|in) (${MONTH})`,
    ([, end, count = "1", unit, name], today) => {
      const { from, to } = ofYear("month", placeIn(MONTHS, name), today);
      const days = Number(count) * DAYS_IN[unitOf(unit)];
      return lastDays(days, end === "last" ? to : addDays(from, days - 1));
    },
  ],
  [
    "(?:(?:this |the )?(?:past|last)|this|the) weekend",
    ([text], today) => {
      const recurs = !/past|last/.test(text ?? "");
      const isOn = recurs && isWeekend(today);
      return { ...lastDays(2, whole("week", today, isOn ? 0 : 1).to), recurs };
    },
  ],
  [
    `(?:(?:the |this )?past|the last) ${UNIT}`,
    ([, unit], today) => lastDays(DAYS_IN[unitOf(unit)], today),
  ],
  [
    `(?:this|current|the|my|our) ${UNIT}(?! of| before| prior| starting| with(?! last| the (?:last|previous|prior|same)| ${MONTH})| that| ${MONTH})|${UNIT} to date`,
    ([, unit, toDate], today) => whole(unitOf(unit ?? toDate), today),
  ],
  [
    `(last|previous|prior|next) (?:calendar |full )?${UNIT}`,
    ([, which, unit], today) => whole(unitOf(unit), today, which === "next" ? -1 : 1),
  ],
  [
    String.raw`(\d{1,3}|a) ${UNITS} (?:ago|back)`,
    ([, count, unit], today) => whole(unitOf(unit), today, count === "a" ? 1 : Number(count)),
  ],
  [
    String.raw`(?:the )?(?:(last|past|previous|prior|trailing|rolling|next) )?([1-9]\d{0,2}|couple of|couple) ${UNITS}`,
    ([, which, count, unit], today) => {
      const days = (Number(count) || 2) * DAYS_IN[unitOf(unit)];
      return which === "next" ? { from: today, to: addDays(today, days) } : lastDays(days, today);
    },
  ],
  [
    `(?:between )?(${MONTH}) (${DAY}) (?:to|through|until|(?<=^between.*)and) (?:the )?(${DAY})(?! ${MONTH})`,
    ([, month, first, last], today) =>
      span(namedDay(`${month} ${first}`, today), namedDay(`${month} ${last}`, today)),
  ],
  [
    `(${DAY}) to (${DAY}) (?:of )?(${MONTH})`,
    ([, first, last, month], today) =>
      span(namedDay(`${month} ${first}`, today), namedDay(`${month} ${last}`, today)),
  ],
  [
    String.raw`(?:${WEEKDAY} )?(?:the )?((?:${MONTH} ${DAY}|${DAY} (?:of )?${MONTH})(?: ${YEAR})?|${YEAR}-\d\d-\d\d|\d{1,2}/\d{1,2}(?:/\d{2,4})?)`,
    ([, text = ""], today) => namedDay(text, today),
  ],
  [
    `q([1-4])(?: (${YEAR}))?|(?:the )?(${ORDINALS.join("|")}|[1-4](?:st|nd|rd|th)) quarter`,
    ([, number, year, ordinal = ""], today) => {
      const quarter = parseInt(number ?? ordinal) || ORDINALS.indexOf(ordinal) + 1;
      return ofYear("quarter", quarter - 1, today, year);
    },
  ],
  [
    String.raw`(?:on )?the (\d{1,2})(?:st|nd|rd|th)(?= at| for| in| to| and|$)`,
    ([, day], today) => {
      const { from } = whole("month", today, Number(Number(day) > Number(today.slice(8))));
      return namedDay(`${from.slice(0, 8)}${day?.padStart(2, "0")}`, today);
    },
  ],
  [
    `(?:the month (?:of )?)?(${MONTH})(?: (?:of )?(${YEAR}))?`,
    ([, name, year], today) => ofYear("month", placeIn(MONTHS, name), today, year),
  ],
  [YEAR, ([year]) => whole("year", `${year}-01-01`)],
  [
    `(${WEEKDAY}) (?:of )?(last|this) week`,
    ([, name, which], today) => {
      const { from } = whole("week", today, Number(which === "last"));
      return whole("day", addDays(from, (placeIn(WEEKDAYS, name) + 6) % 7));
    },
  ],
  [
    `(?:(last|this past|past) |this )?(${WEEKDAY})`,
    ([, last, name], today) => {
      const back = (weekdayOf(today) - placeIn(WEEKDAYS, name) + 7) % 7;
      return { ...whole("day", today, back || (last ? 7 : 0)), recurs: !last };
    },
  ],
];
const POINTS = READERS.map(([pattern, read]) => ({ pattern: opening(pattern), read }));

const LEAD = opening(
  "since(?: the (?:start|beginning) of)?|after|before|prior to|from|between|(?:the )?week (?:of|starting)",
);
const JOIN = opening("to|through|until|till|and");

export const PERIOD_WORDS = wordsIn([...POINTS.map(({ pattern }) => pattern), LEAD, JOIN]);

function pointAt(words: readonly string[], today: string) {
  const text = words.join(" ");
  for (const { pattern, read } of POINTS) {
    const parts = pattern.exec(text);
    if (!parts) continue;
    const period = read(parts, today);
    return period && { period, length: wordCount(parts[0]) };
  }
  return null;
}

/** The period that these words begin with. */
export function periodAt(words: readonly string[], today: string): Match | null {
  const found = (length: number, period: Period): Match => ({ length, tags: [{ period }] });
  const lead = pointAt(words, today) ? "" : (LEAD.exec(words.join(" "))?.[0] ?? "");
  const start = lead ? wordCount(lead) : 0;
  const first = pointAt(words.slice(start), today);
  if (!first) return null;
  const { period } = first;
  const end = start + first.length;

  if (!lead && period.unit === "day" && words[end] === "weekend" && isWeekend(period.from))
    return found(end + 1, lastDays(2, whole("week", period.from).to));
  if (lead.includes("week"))
    return period.unit === "day" ? found(end, whole("week", period.from)) : null;
  if (/^(before|prior)/.test(lead))
    return found(end, { from: LONG_AGO, to: addDays(period.from, -1) });
  if (lead === "after") return found(end, { from: addDays(period.to, 1), to: today });
  if (lead.startsWith("since")) return found(end, since(period, today));
  const joins = JOIN.test(words[end] ?? "") && (words[end] !== "and" || lead === "between");
  const last = joins ? pointAt(words.slice(end + 1), today) : null;
  const both = span(period, last?.period ?? null);
  return last && both ? found(end + 1 + last.length, both) : found(end, period);
}
