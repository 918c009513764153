import * as fc from "fast-check";
import { expect, test } from "vitest";
import { foldAction } from "@/domain/actionFold";
import { HOUR, localInstant, MINUTE } from "@/domain/calendar";
import { explainFlag, raiseForFood } from "@/domain/food/foodFlag";
import { foldFoodLog, foodLogAt } from "@/domain/food/foodFold";
import { awaitsReading } from "@/domain/food/foodLog";
import { coolingReminders } from "@/domain/food/foodReminders";
import { actionEvent } from "../support/builders";
import { foodReading, laterReading } from "../support/food";

const store = { id: "elm", orgId: "grill", timezone: "America/New_York", history: [] };
const [ivy, tom] = [{ id: "ivy" }, { id: "tom" }];
// The batch runs over midnight, and over the hour that the clocks skip.
const start = foodReading(ivy, store, { at: localInstant("2025-03-08", "23:00", store.timezone) });
const MS = 1 / MINUTE;

const read = (minutes, value, fields) => laterReading(tom, store, start, minutes, value, fields);
const batch = (...readings) => foldFoodLog([start, ...readings.map((each) => read(...each))]);
const summary = ({ status, target }) =>
  `${status} ${target.stage} ${(target.at - start.at) / MINUTE}`;
const C = { unit: "C" };

test.each([
  ["nothing more", [], "cooling first 120"],
  ["70 °F at 2 hours", [[120, 70]], "cooling final 360"],
  ["70.1 °F at 2 hours", [[120, 70.1]], "cooling first 120"],
  ["21.11 °C at 2 hours", [[120, 21.11, C]], "cooling final 360"],
  ["21.12 °C at 2 hours", [[120, 21.12, C]], "cooling first 120"],
  ["70 °F a moment late", [[120 + MS, 70]], "missed first 120"],
  ["41 °F within 2 hours", [[120, 41]], "passed final 360"],
  ["41 °F in 5 hours, with no reading in the first 2", [[300, 41]], "missed first 120"],
  ["135 °F still, after 30 minutes", [[30, 135]], "cooling first 150"],
  ["134.9 °F after 30 minutes", [[30, 134.9]], "cooling first 120"],
  ["135 °F after its deadline", [[121, 135]], "missed first 120"],
  ["an end at its deadline", [[120, null]], "ended first 120"],
  ["an end a moment late", [[120 + MS, null]], "missed first 120"],
])("a batch with %s", (_name, readings, expected) => {
  expect(summary(batch(...readings))).toBe(expected);
});

test.each([
  ["41 °F at 6 hours", [360, 41], "passed"],
  ["41.1 °F at 6 hours", [360, 41.1], "cooling"],
  ["5 °C at 6 hours", [360, 5, C], "passed"],
  ["5.01 °C at 6 hours", [360, 5.01, C], "cooling"],
  ["41 °F a moment late", [360 + MS, 41], "missed"],
  ["140 °F, which wins no time back", [90, 140], "cooling"],
])("a batch that was at 70 °F in an hour, then %s", (_name, reading, status) => {
  expect(summary(batch([60, 70], reading))).toBe(`${status} final 360`);
});

test.each([
  [batch(), 2 * HOUR, "Chili not cooled to 70 °F in 2 h"],
  [batch([60, 65]), 6 * HOUR, "Chili not cooled to 41 °F in 6 h"],
])("a deadline that passes with no reading is a miss (%#)", (log, allowed, title) => {
  const deadline = start.at + allowed;
  expect(foodLogAt(log, deadline).status).toBe("cooling");
  expect(coolingReminders([log]).map(({ at }) => at)).toEqual([deadline - 20 * MINUTE, deadline]);
  const missed = foodLogAt(log, deadline + 1);
  expect(missed).toMatchObject({ status: "missed", date: "2025-03-08" });
  expect(coolingReminders([missed])).toEqual([]);
  expect(raiseForFood(missed, store, "max")).toMatchObject({
    ...{ at: deadline, date: "2025-03-09" },
    terms: { title, dueAt: deadline + 2 * HOUR },
  });
  expect([missed, foldFoodLog([read(400, null)], missed)].map(awaitsReading)).toEqual([
    true,
    false,
  ]);
});

test("a correction counts at its original's time", () => {
  const slip = read(100, 6);
  const fixed = read(130, 68, { correctsId: slip.id });
  expect(summary(foldFoodLog([start, slip]))).toBe("passed final 360");
  expect(summary(foldFoodLog([start, slip, fixed]))).toBe("cooling final 360");
});

test("readings of another batch, store or organisation are left out, and none count without the first", () => {
  const strays = [{ logId: "other" }, { storeId: "oak" }, { orgId: "rival" }].map((fields) =>
    read(60, 40, fields),
  );
  expect(foldFoodLog([start, ...strays])).toEqual(batch());
  expect(foldFoodLog([read(60, 40)])).toBeNull();
});

test("a flag that comes back reopens the action that was closed as withdrawn", () => {
  const max = { id: "max", role: "manager" };
  const raise = raiseForFood(foodLogAt(batch(), Infinity), store, max.id);
  const events = [raise];
  const explain = (log, minutes) =>
    events.push(...explainFlag(foldAction(events), log, store, start.at + minutes * MINUTE));
  const stillHot = batch([60, 140]);
  explain(stillHot, 130);
  events.push(
    actionEvent(max, store, raise.actionId, "done", { at: raise.at + HOUR / 2, note: "Seen" }),
  );
  expect(foldAction(events)).toMatchObject({ title: "Flag withdrawn: Chili", status: "done" });
  explain(foodLogAt(stillHot, Infinity), 181);
  expect(foldAction(events)).toMatchObject({ title: raise.terms.title, status: "open" });
});

const histories = fc
  .uniqueArray(
    fc.tuple(fc.integer({ min: 1, max: 45 }), fc.constantFrom(38, 41, 42, 70, 71, 110)),
    { selector: ([tens]) => tens, maxLength: 8 },
  )
  .map((pairs) => [start, ...pairs.map(([tens, value]) => read(10 * tens, value))]);

test("a batch passes exactly when it was read at 70 °F within 2 hours and at 41 °F within 6", () => {
  fc.assert(
    fc.property(histories, (readings) => {
      const reached = (value, hours) =>
        readings.some((each) => each.enteredValue <= value && each.at - start.at <= hours * HOUR);
      expect(foodLogAt(foldFoodLog(readings), Infinity)).toMatchObject({
        status: reached(70, 2) && reached(41, 6) ? "passed" : "missed",
        target: { stage: reached(70, 2) ? "final" : "first" },
      });
    }),
  );
});

test("order, repeats and whatever the server had already concluded change nothing", () => {
  const deliveries = histories.chain((readings) =>
    fc.tuple(
      fc.constant(readings),
      fc.shuffledSubarray([...readings, ...readings], { minLength: 2 * readings.length }),
      fc.subarray(readings),
    ),
  );
  fc.assert(
    fc.property(deliveries, ([readings, shuffled, synced]) => {
      const whole = foldFoodLog(readings);
      expect(foldFoodLog(shuffled)).toEqual(whole);
      const onServer = foodLogAt(foldFoodLog([start, ...synced]), Infinity);
      expect(foodLogAt(foldFoodLog(shuffled, onServer), Infinity)).toEqual(
        foodLogAt(whole, Infinity),
      );
    }),
  );
});
