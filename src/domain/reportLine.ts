import { chunk } from "es-toolkit/array";
import { meanScore } from "./reports/figures";
import type { DateRange } from "./reports/period";
import type { Trend } from "./reports/trend";
import type { Category } from "./template";

/** Past this, a point a day is too close to tap and too jagged to show a direction. */
const MOST_DAILY_POINTS = 31;

export interface LineStep extends DateRange {
  scorePct: number | null;
}

/** The points to draw for a trend: days or, in a long range, weeks counted back from its end. */
export function lineOf({ points }: Trend, category?: Category) {
  const unit = points.length > MOST_DAILY_POINTS ? "week" : "day";
  const newestFirst = chunk([...points].reverse(), unit === "week" ? 7 : 1);
  const steps = newestFirst.reverse().map((days): LineStep => {
    const inspections = days.flatMap((day) => day.inspections);
    const [to = "", from = to] = [days[0]?.date, days.at(-1)?.date];
    return { from, to, scorePct: meanScore(inspections, category) };
  });
  return { unit, steps };
}
