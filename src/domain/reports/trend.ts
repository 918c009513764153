import { groupBy } from "es-toolkit/array";
import type { Category } from "../template";
import type { ScoredInspection } from "./dayEntry";
import { meanScore, scoreIn } from "./figures";
import { datesIn, forBoth, type Compared } from "./period";
import { daysOf, type Report } from "./report";

export interface TrendPoint {
  date: string;
  /** Null, a gap in the line, on a day with no inspection. */
  scorePct: number | null;
  inspections: ScoredInspection[];
}

export interface Trend {
  scorePct: Compared<number | null>;
  /** One for each day of the range. */
  points: TrendPoint[];
}

/** The score line of the chain or one store, overall or in one category. */
export function trendOf(
  report: Report,
  { storeId, category }: { storeId?: string; category?: Category } = {},
): Trend {
  const counted = forBoth(daysOf(report, storeId), (days) =>
    days.flatMap((day) => day.inspections).filter((each) => scoreIn(each, category) !== undefined),
  );
  const byDate = groupBy(counted.current, (inspection) => inspection.date);
  return {
    scorePct: forBoth(counted, (inspections) => meanScore(inspections, category)),
    points: datesIn(report.ranges.current).map((date) => {
      const inspections = byDate[date] ?? [];
      return { date, scorePct: meanScore(inspections, category), inspections };
    }),
  };
}
