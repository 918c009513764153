import { expect, test } from "vitest";
import { latestToday, monthsBehind, rangeOf, reportFilterSchema } from "@/domain/reportFilter";
import { lineOf } from "@/domain/reportLine";
import { datesIn } from "@/domain/reports/period";

const today = "2026-03-01";
const asked = (address, stores = 5) => rangeOf(reportFilterSchema.parse(address), today, stores);

test("a preset ends today, and an unreadable one is 30 days", () => {
  expect(asked({ days: "7" })).toEqual({ range: { from: "2026-02-23", to: today }, problem: null });
  expect(asked({ days: "many" }).range.from).toBe("2026-01-31");
});

test.each([
  ["2025-03-01", today, null],
  [today, today, null],
  ["2025-02-28", today, "A report covers up to 366 days. Choose a shorter range."],
  [today, "2026-02-28", "The last day cannot be before the first."],
  [today, "2026-03-02", "Choose today or an earlier day."],
  ["0026-02-01", "0026-02-02", "Choose a day in 2000 or later."],
  ["2026-02-30", today, "Enter a date."],
  [today, undefined, "Enter a date."],
])("from %s to %s: %s", (from, to, problem) => {
  expect(asked({ from, to }).problem).toBe(problem);
});

test("the largest chain gets any 90 days, and a refusal for a year", () => {
  const range = { from: "2025-12-02", to: today };
  expect(monthsBehind(range)).toHaveLength(7);
  expect(asked(range, 2000).problem).toBeNull();
  expect(asked({ from: "2025-03-02", to: today }, 2000).problem).toContain("2,000 stores");
});

test("today is that of the store furthest east", () => {
  const stores = [{ timezone: "America/New_York" }, { timezone: "America/Los_Angeles" }];
  expect(latestToday(stores, Date.parse("2026-03-01T06:00Z"))).toBe(today);
});

test("a long trend is drawn by week, as the mean of its inspections, with gaps", () => {
  const scores = { "2026-02-23": [60, 90], [today]: [90] };
  const points = datesIn({ from: "2026-01-29", to: today }).map((date) => ({
    date,
    inspections: (scores[date] ?? []).map((scorePct) => ({ scorePct })),
  }));
  const { steps } = lineOf({ points });
  expect(steps[0]).toEqual({ from: "2026-01-29", to: "2026-02-01", scorePct: null });
  expect(steps.at(-1)).toEqual({ from: "2026-02-23", to: today, scorePct: 80 });
  expect(lineOf({ points: points.slice(1) }).steps).toHaveLength(31);
});
