import { expect, test, vi } from "vitest";
import { localDate, localText } from "@/domain/calendar";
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

// Before the next test, because the calendar keeps each zone's formatter.
test.each([
  "America/Ciudad_Juarez",
  "America/Coyhaique",
  "America/Nuuk",
  "Europe/Kyiv",
  "Pacific/Kanton",
])("a phone that does not know %s still shows its clock", (timeZone) => {
  const instants = [Date.UTC(2026, 0, 15, 12), Date.UTC(2026, 6, 15, 12)];
  const { DateTimeFormat } = Intl;
  const { format } = new DateTimeFormat("en-GB", { timeZone, timeStyle: "short" });
  const oldPhone = vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
    if (options.timeZone === timeZone) throw new RangeError("Invalid timezone name!");
    return new DateTimeFormat(locale, options);
  });
  expect(instants.map((at) => localText(at, timeZone, "HH:mm"))).toEqual(instants.map(format));
  expect(oldPhone).toHaveBeenCalled();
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
