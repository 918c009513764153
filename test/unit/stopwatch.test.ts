import { expect, test } from "vitest";
import { elapsedBetween, sleepBetween } from "@/domain/stopwatch";
import { secondsText, timingFigures } from "@/domain/timing";

const start = { launch: "a", monotonic: 500, slept: 7000, wall: 1_000_000 };

test.each([
  ["a wall clock set back", { monotonic: 30_500, wall: 0 }, 30_000, false],
  ["a sleep", { monotonic: 10_500, slept: 27_000, wall: 1_030_000 }, 30_000, true],
  ["a restart", { launch: "b", monotonic: 40, slept: 0, wall: 1_030_000 }, 30_000, true],
])("the time across %s", (_case, end, elapsedMs, estimated) => {
  expect(elapsedBetween(start, { ...start, ...end })).toEqual({ elapsedMs, estimated });
});

test("time in the background is sleep only where the monotonic clock missed it", () => {
  expect(sleepBetween(start, { ...start, monotonic: 60_400, wall: 1_060_000 })).toBe(0);
  expect(sleepBetween(start, { ...start, monotonic: 5500, wall: 1_060_000 })).toBe(55_000);
});

test("figures leave estimates out", () => {
  const estimate = { seconds: 3000, overTarget: true, estimated: true };
  const timings = [100, 201, 250].map((seconds) => ({
    seconds,
    overTarget: seconds > 240,
    estimated: false,
  }));
  expect(timingFigures([...timings, estimate])).toEqual({
    count: 3,
    averageSeconds: 184,
    withinTargetPct: 66.7,
  });
  expect(timingFigures([estimate])).toBeNull();
  expect([5, 250, 3600].map(secondsText)).toEqual(["0:05", "4:10", "60:00"]);
});
