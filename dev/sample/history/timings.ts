import { MINUTE } from "@/domain/calendar";
import { DEFAULT_TARGETS, judgeTiming, type TimerSession } from "@/domain/timing";
import { DELAYS } from "./notes";
import type { Scene } from "./scene";

export function timingsOf(scene: Scene): TimerSession[] {
  const { timings, pace, lunchDriveThruPace = pace } = scene.story;
  return scene.days.flatMap((day) =>
    timings.flatMap(([clock, lane]): TimerSession[] => {
      const dice = scene.dice("timing", day.daysAgo, clock, lane);
      const inLunchQueue = lane === "drive_thru" && clock >= "11:00" && clock < "14:00";
      const targetSeconds = DEFAULT_TARGETS[lane];
      const share = day.level(inLunchQueue ? lunchDriveThruPace : pace) * dice.between(0.72, 1.28);
      const startedAt = day.instantOf(clock) + dice.whole(0, 25 * MINUTE);
      const endedAt = startedAt + Math.round(share * targetSeconds * 1000);
      const verdict = judgeTiming(endedAt - startedAt, targetSeconds);
      if (!verdict || endedAt > scene.now) return [];
      const note = verdict.overTarget && dice.chance(0.4) ? dice.pick(DELAYS[lane]) : null;
      return [
        {
          ...scene.stamp(dice.pick(scene.crewIds), day.date, endedAt, `${lane} ${clock}`),
          ...verdict,
          inspectionId: null,
          lane,
          startedAt,
          endedAt,
          targetSeconds,
          estimated: false,
          note,
        },
      ];
    }),
  );
}
