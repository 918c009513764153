import { expect, test } from "vitest";
import { actionEventSchema, isOverdue, raiseForReading } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { HOUR } from "@/domain/calendar";
import { rejudgeReading } from "@/domain/tempLog";
import { reading } from "../support/builders";

const equipment = {
  history: [
    { minC: 0, maxC: 5, from: 100 },
    { minC: 0, maxC: 3, from: 200 },
  ],
};
const taken = (value, at, maxC, fields = {}) =>
  reading(
    { id: "ivy" },
    { id: "elm", orgId: "org", timezone: "UTC" },
    { id: "cooler", name: "Cooler", minC: 0, maxC },
    { value, unit: "C", at, ...fields },
  );

test.each([
  ["passes when taken before the limit tightened", taken(4, 199, 5), false, 5],
  ["is flagged by limits that the phone had not seen", taken(4, 200, 5), true, 3],
  ["stays flagged by the limits that it names", taken(2, 200, 1), true, 1],
  [
    "is flagged whatever the phone claimed",
    taken(9, 150, 5, { outOfRange: false, readingC: 2 }),
    true,
    5,
  ],
  ["meets the first limits when dated before the equipment", taken(9, 50, 99), true, 5],
])("a reading %s", (_name, log, outOfRange, maxC) => {
  expect(rejudgeReading(log, equipment)).toEqual({
    readingC: log.enteredValue,
    outOfRange,
    minC: 0,
    maxC,
  });
});

test("unknown equipment leaves the named limits, and equipment not in use is never flagged", () => {
  expect(rejudgeReading(taken(9, 200, 5), null).outOfRange).toBe(true);
  expect(rejudgeReading(taken(9, 200, 5, { enteredValue: null }), equipment)).toMatchObject({
    readingC: null,
    outOfRange: false,
  });
});

test("only a flagged reading raises an action, overdue after two hours", () => {
  expect(raiseForReading(taken(4, 0, 5), "max")).toBeNull();
  const action = foldAction([actionEventSchema.parse(raiseForReading(taken(9, 0, 5), "max"))]);
  expect(action).toMatchObject({ title: "Cooler at 9 °C", assigneeId: "max", status: "open" });
  expect([isOverdue(action, 2 * HOUR), isOverdue(action, 2 * HOUR + 1)]).toEqual([false, true]);
  expect(isOverdue({ ...action, status: "done" }, 3 * HOUR)).toBe(false);
});
