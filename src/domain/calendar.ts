import dayjs, { extend } from "dayjs";
import utcPlugin from "dayjs/plugin/utc.js";
import { uniq } from "es-toolkit/array";
import { attempt } from "es-toolkit/util";

extend(utcPlugin);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DATE = "YYYY-MM-DD";
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Older Android phones lack these names. Each twin has shown the same clock since March 2025. */
const OLDER_TWINS: Record<string, string> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "America/Nuuk": "America/Godthab",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

function nameOnThisDevice(timeZone: string): string {
  const twin = OLDER_TWINS[timeZone];
  if (!twin) return timeZone;
  const [unknown] = attempt(() => new Intl.DateTimeFormat("en-US", { timeZone }));
  return unknown ? twin : timeZone;
}

function formatterFor(zone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(zone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone: nameOnThisDevice(zone),
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    formatters.set(zone, formatter);
  }
  return formatter;
}

/** What the zone's wall clock shows, to the minute, as if it were UTC. */
function wallClock(epochMs: number, zone: string): number {
  // Hermes's formatToParts is unreliable, so the digits come from the formatted text.
  const digits = formatterFor(zone).format(epochMs).split(/\D+/).filter(Boolean).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = digits;
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

export function localDate(epochMs: number, zone: string): string {
  return localText(epochMs, zone, DATE);
}

/** The date in whichever of these zones is furthest ahead. */
export function latestDateIn(zones: readonly string[], epochMs: number): string {
  const dates = uniq(zones).map((zone) => localDate(epochMs, zone));
  return dates.sort().at(-1) ?? localDate(epochMs, "UTC");
}

export function localClock(epochMs: number, zone: string): string {
  return localText(epochMs, zone, "HH:mm");
}

/** An instant on the zone's wall clock, in a dayjs pattern. */
export function localText(epochMs: number, zone: string, pattern: string): string {
  return dayjs.utc(wallClock(epochMs, zone)).format(pattern);
}

/** A time that happens twice is the first; one that the clocks skip moves forward by the gap. */
export function localInstant(date: string, clock: string, zone: string): number {
  const wall = dayjs.utc(`${date}T${clock}`).valueOf();
  const withOffsetAt = (probe: number) => wall - (wallClock(probe, zone) - probe);
  const before = withOffsetAt(wall - DAY);
  if (wallClock(before, zone) === wall) return before;
  const after = withOffsetAt(wall + DAY);
  return wallClock(after, zone) === wall ? after : before;
}

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, "day").format(DATE);
}

export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), "day");
}

/** Sunday is 0. */
export function weekdayOf(date: string): number {
  return dayjs.utc(date).day();
}

export function dateText(date: string, pattern = "MMM D"): string {
  return dayjs.utc(date).format(pattern);
}

/** "today", "yesterday", "Monday" within a week, else the date. */
export function relativeDayText(date: string, today: string): string {
  const days = daysBetween(today, date);
  const near = ["yesterday", "today", "tomorrow"][days + 1];
  if (near) return near;
  if (Math.abs(days) < 7) return dateText(date, "dddd");
  return dateText(date, date.slice(0, 4) === today.slice(0, 4) ? "MMM D" : "MMM D, YYYY");
}
