import { minBy } from "es-toolkit/array";
import type { DayPart } from "../reports/dayParts";
import type { Report } from "../reports/report";
import { speedByLane } from "../reports/speed";
import { LANE_NAMES } from "../timing";

/** Fewer timings than this say nothing about a rush. */
const FEWEST_TIMINGS = 3;
const SLOW_BELOW_PCT = 75;

const WHEN: Record<DayPart, string> = {
  breakfast: "at breakfast",
  lunch: "at lunch",
  afternoon: "in the afternoon",
  dinner: "at dinner",
  night: "late at night",
};

/** The lane and part of the day that most often ran over target, if any did so often. */
export function slowestService(report: Report) {
  const slow = speedByLane(report).flatMap(({ lane, parts }) =>
    parts.flatMap(({ part, speed: { current } }) =>
      current && current.count >= FEWEST_TIMINGS && current.withinTargetPct < SLOW_BELOW_PCT
        ? { lane, part, speed: current }
        : [],
    ),
  );
  const worst = minBy(slow, ({ speed }) => speed.withinTargetPct);
  return (
    worst && {
      ...worst,
      name: `${LANE_NAMES[worst.lane]} ${WHEN[worst.part]}`,
      risk: (100 - worst.speed.withinTargetPct) / 4,
    }
  );
}
