import * as fc from "fast-check";
import { expect, test } from "vitest";
import { changeSettings, firstSettings, settingsAt } from "@/domain/dated";

const first = firstSettings({ maxC: 5 }, 100);

test("each value holds from its instant until the next", () => {
  const { maxC, history } = changeSettings(first.history, { maxC: 4 }, 200);
  expect(maxC).toBe(4);
  expect([99, 100, 199, 200].map((at) => settingsAt(history, at)?.maxC)).toEqual([
    undefined,
    5,
    5,
    4,
  ]);
});

test("saving the same values adds no history", () => {
  expect(changeSettings(first.history, { maxC: 5 }, 200)).toEqual(first);
});

test("a change takes effect without moving the past, even if the clock steps back", () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(3), fc.nat(1000)), { minLength: 1 }),
      fc.nat(1000),
      (changes, ago) => {
        let { history } = first;
        for (const [maxC, at] of changes) {
          const past = Math.max(at, history.at(-1).from) - 1 - ago;
          const before = settingsAt(history, past);
          ({ history } = changeSettings(history, { maxC }, at));
          expect(settingsAt(history, past)).toEqual(before);
          expect(settingsAt(history, Infinity).maxC).toBe(maxC);
        }
      },
    ),
  );
});
