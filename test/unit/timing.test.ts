import * as fc from "fast-check";
import { expect, test } from "vitest";
import { judgeTiming } from "@/domain/timing";

test.each([
  [250_000, 250, true],
  [240_999, 240, false],
  [241_000, 241, true],
  [1000, 1, false],
  [3_600_000, 3600, true],
])("%d ms against 240 s is %d s, over: %s", (elapsed, seconds, overTarget) => {
  expect(judgeTiming(elapsed, 240)).toEqual({ seconds, overTarget });
});

test.each([0, 999, -5000, 3_601_000, NaN, Infinity])("%d ms is rejected", (elapsed) => {
  expect(judgeTiming(elapsed, 240)).toBeNull();
});

test("part of a second changes nothing", () => {
  const wholeSeconds = fc.integer({ min: 1, max: 3600 });
  fc.assert(
    fc.property(wholeSeconds, fc.nat(999), wholeSeconds, (seconds, part, target) => {
      expect(judgeTiming(seconds * 1000 + part, target)).toEqual({
        seconds,
        overTarget: seconds > target,
      });
    }),
  );
});
