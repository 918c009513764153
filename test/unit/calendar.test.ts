import * as fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  daysBetween,
  HOUR,
  localClock,
  localDate,
  localInstant,
  MINUTE,
  relativeDayText,
  weekdayOf,
} from "@/domain/calendar";

const NEW_YORK = "America/New_York";
const anyZone = fc.constantFrom(
  NEW_YORK,
  "America/St_Johns",
  "America/Santiago",
  "Europe/London",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
const anyInstant = fc.noBias(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }));

test.each([
  ["a winter morning", "2026-01-15", "11:00", NEW_YORK, "2026-01-15T16:00Z"],
  ["a summer midnight", "2026-07-15", "00:00", NEW_YORK, "2026-07-15T04:00Z"],
  ["just before the clocks go forward", "2026-03-08", "01:59", NEW_YORK, "2026-03-08T06:59Z"],
  ["a skipped time", "2026-03-08", "02:30", NEW_YORK, "2026-03-08T07:30Z"],
  ["after the clocks go forward", "2026-03-08", "11:00", NEW_YORK, "2026-03-08T15:00Z"],
  ["a time that happens twice", "2026-11-01", "01:30", NEW_YORK, "2026-11-01T05:30Z"],
  ["after the clocks go back", "2026-11-01", "23:59", NEW_YORK, "2026-11-02T04:59Z"],
  ["a skipped midnight", "2024-09-08", "00:00", "America/Santiago", "2024-09-08T04:00Z"],
  ["a half-hour zone", "2026-01-01", "00:00", "Asia/Kolkata", "2025-12-31T18:30Z"],
  [
    "a half-hour zone in summer time",
    "2026-07-01",
    "11:00",
    "America/St_Johns",
    "2026-07-01T13:30Z",
  ],
  ["a half-hour gap", "2026-10-04", "02:15", "Australia/Lord_Howe", "2026-10-03T15:45Z"],
  ["fourteen hours ahead", "2026-01-01", "11:00", "Pacific/Kiritimati", "2025-12-31T21:00Z"],
])("%s", (_name, date, clock, zone, instant) => {
  expect(localInstant(date, clock, zone)).toBe(Date.parse(instant));
  expect(localDate(Date.parse(instant), zone)).toBe(date);
});

test.each([
  ["2026-03-08", 23],
  ["2026-11-01", 25],
])("%s lasts %d hours", (date, hours) => {
  const end = localInstant(date, "00:00", NEW_YORK) + hours * HOUR;
  expect([localDate(end - 1, NEW_YORK), localDate(end, NEW_YORK)]).toEqual([
    date,
    addDays(date, 1),
  ]);
});

test("the wall clock agrees with the platform's, and leads back to its instant", () => {
  fc.assert(
    fc.property(anyInstant, anyZone, (instant, timeZone) => {
      const platform = (at) => new Date(at).toLocaleString("sv-SE", { timeZone }).slice(0, 16);
      const [date, clock] = [localDate(instant, timeZone), localClock(instant, timeZone)];
      expect(`${date} ${clock}`).toBe(platform(instant));
      const back = localInstant(date, clock, timeZone);
      expect(platform(back)).toBe(platform(instant));
      expect([0, 30, 60]).toContain(Math.floor((instant - back) / MINUTE));
    }),
  );
});

test("days add and subtract across months and leap years", () => {
  expect(addDays("2028-02-28", 1)).toBe("2028-02-29");
  fc.assert(
    fc.property(fc.nat(4000), (days) => {
      const sunday = "2026-01-04";
      expect(daysBetween(sunday, addDays(sunday, days))).toBe(days);
      expect(weekdayOf(addDays(sunday, days))).toBe(days % 7);
    }),
  );
});

test.each([
  ["2026-01-10", "today"],
  ["2026-01-09", "yesterday"],
  ["2026-01-11", "tomorrow"],
  ["2026-01-05", "Monday"],
  ["2026-01-03", "Jan 3"],
  ["2025-12-30", "Dec 30, 2025"],
])("on 10 January 2026, %s reads %s", (date, text) => {
  expect(relativeDayText(date, "2026-01-10")).toBe(text);
});
