import { sumBy } from "es-toolkit/math";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { inspectionOutcome } from "@/domain/inspection";
import { GRADES, isPassing, RESULTS, scoreAnswers } from "@/domain/scoring";

const answer = (weight, result, critical = false) => ({ weight, result, critical });
const anyAnswers = fc.array(
  fc.record({
    weight: fc.integer({ min: 1, max: 5 }),
    critical: fc.boolean(),
    result: fc.constantFrom(...RESULTS, null),
  }),
  { maxLength: 80, size: "max" },
);

test("weights 2, 1, 1 answered pass, fail, N/A give 66.7 and a D", () => {
  expect(scoreAnswers([answer(2, "pass"), answer(1, "fail"), answer(1, "na")])).toEqual({
    scorePct: 66.7,
    grade: "D",
    criticalFail: false,
  });
});

test.each([
  [1799, 90, "A"],
  [1798, 89.9, "B"],
  [1599, 80, "B"],
  [1598, 79.9, "C"],
  [1399, 70, "C"],
  [1398, 69.9, "D"],
  [1199, 60, "D"],
  [1198, 59.9, "F"],
  [0, 0, "F"],
])("%d of 2,000 rounds half up to %d, grade %s", (passed, scorePct, grade) => {
  expect(scoreAnswers([answer(passed, "pass"), answer(2000 - passed, "fail")])).toMatchObject({
    scorePct,
    grade,
  });
});

test("a critical failure caps the grade at D and never lifts an F", () => {
  expect(scoreAnswers([answer(99, "pass"), answer(1, "fail", true)])).toEqual({
    scorePct: 99,
    grade: "D",
    criticalFail: true,
  });
  expect(scoreAnswers([answer(1, "pass"), answer(1, "fail", true)]).grade).toBe("F");
});

test("A to C pass", () => {
  expect(GRADES.filter(isPassing)).toEqual(["A", "B", "C"]);
});

test("nothing scorable gives no score", () => {
  expect(scoreAnswers([])).toBeNull();
  expect(scoreAnswers([answer(5, "na", true), answer(1, undefined)])).toBeNull();
});

test("the score matches exact arithmetic, in either order", () => {
  fc.assert(
    fc.property(anyAnswers, (answers) => {
      const weightOf = (result) =>
        BigInt(sumBy(answers, (each) => (each.result === result ? each.weight : 0)));
      const whole = weightOf("pass") + weightOf("fail");
      fc.pre(whole > 0n);
      expect(scoreAnswers(answers).scorePct).toBe(
        Number((weightOf("pass") * 2000n + whole) / (2n * whole)) / 10,
      );
      expect(scoreAnswers(answers.toReversed())).toEqual(scoreAnswers(answers));
    }),
  );
});

test("passing an item never scores or grades worse than failing it", () => {
  fc.assert(
    fc.property(anyAnswers, fc.boolean(), (others, critical) => {
      const [passed, failed] = ["pass", "fail"].map((result) =>
        scoreAnswers([...others, answer(3, result, critical)]),
      );
      expect(passed.scorePct).toBeGreaterThan(failed.scorePct);
      expect(GRADES.indexOf(passed.grade)).toBeLessThanOrEqual(GRADES.indexOf(failed.grade));
    }),
  );
});

test("an outcome leaves out categories with nothing scorable", () => {
  const results = { a: "pass", b: "fail", c: "na", d: "pass" };
  const items = Object.entries({
    a: "guest",
    b: "guest",
    c: "speed",
    d: "brand",
    e: "product",
  }).map(([id, category]) => ({ id, category, weight: 1, critical: false }));
  expect(inspectionOutcome(items, (id) => results[id])).toEqual({
    scorePct: 66.7,
    grade: "D",
    criticalFail: false,
    categoryPcts: { guest: 50, brand: 100 },
    failedItemIds: ["b"],
    passedItemIds: ["a", "d"],
  });
  expect(inspectionOutcome(items, () => "na")).toBeNull();
});
