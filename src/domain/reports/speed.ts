import { groupBy } from "es-toolkit/array";
import { LANES, type Lane } from "../timing";
import { DAY_PARTS, type DayPart } from "./dayParts";
import { speedOf, type SpeedFigures } from "./figures";
import { forBoth, type Compared } from "./period";
import type { Report } from "./report";

export interface LaneSpeed {
  lane: Lane;
  allDay: Compared<SpeedFigures | null>;
  parts: { part: DayPart; speed: Compared<SpeedFigures | null> }[];
}

/** Every lane and part of the day, in order, with null where nothing was timed. */
export function speedByLane({ days }: Pick<Report, "days">): LaneSpeed[] {
  const byLane = forBoth(days, (each) => {
    const tallies = each.flatMap((day) => day.timings);
    return groupBy(tallies, (tally): string => tally.lane);
  });
  return LANES.map((lane) => {
    const tallies = forBoth(byLane, (each) => each[lane] ?? []);
    const parts = DAY_PARTS.map((part) => ({
      part,
      speed: forBoth(tallies, (each) => speedOf(each.filter((tally) => tally.part === part))),
    }));
    return { lane, allDay: forBoth(tallies, speedOf), parts };
  });
}
