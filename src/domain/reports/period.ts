import { range as upTo } from "es-toolkit/math";
import { addDays, daysBetween } from "../calendar";

/** Store-local days, both ends included. */
export interface DateRange {
  from: string;
  to: string;
}

/** A figure for the chosen range, and for the period before it. */
export interface Compared<Value> {
  current: Value;
  before: Value;
}

export function forBoth<From, To>(both: Compared<From>, map: (value: From) => To): Compared<To> {
  return { current: map(both.current), before: map(both.before) };
}

/** To one decimal. Null when either period has no figure. */
export function changeOf({ current, before }: Compared<number | null>): number | null {
  return current === null || before === null ? null : Math.round((current - before) * 10) / 10;
}

/** As many days again, ending the day before the range begins. */
export function periodBefore({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
}

export function datesIn({ from, to }: DateRange): string[] {
  return upTo(daysBetween(from, to) + 1).map((days) => addDays(from, days));
}

export function isWithin(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** "2026-03" */
export function monthOf(date: string): string {
  return date.slice(0, 7);
}

/** The first and last month whose rollups a report on this range reads. */
export function monthsRead(range: DateRange): { first: string; last: string } {
  return { first: monthOf(periodBefore(range).from), last: monthOf(range.to) };
}
