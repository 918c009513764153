import { expect, test } from "vitest";
import { localDate } from "@/domain/calendar";
import { parseInput } from "@/domain/fields";
import { canonicalZone, timezoneField, zoneChoices } from "@/domain/timezones";

test.each([
  [" america/new york ", "America/New_York"],
  ["US/Eastern", "America/New_York"],
  ["US/Arizona", "America/Phoenix"],
  ["Asia/Calcutta", "Asia/Kolkata"],
  ["utc", "UTC"],
])("%j is %s", (typed, name) => {
  expect(parseInput(timezoneField, typed)).toBe(name);
});

test.each(["", "Mars/Olympus", "+05:30", "constructor"])("%j is refused", (typed) => {
  expect(() => parseInput(timezoneField, typed)).toThrow("Choose a timezone from the list.");
});

test("every zone on offer is kept as chosen, and the calendar can use it", () => {
  for (const { name } of zoneChoices("UTC")) {
    expect(canonicalZone(name)).toBe(name);
    expect(localDate(Date.UTC(2026, 5, 15, 12), name)).toMatch(/^2026-06-1[56]$/);
  }
});

test("the phone's own zone comes first, then its country", () => {
  const [first, second] = zoneChoices("America/Chicago");
  expect(first.name).toBe("America/Chicago");
  expect(second.description).toContain("United States");
});
