import { describe, expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/calendar";
import { changeSettings } from "@/domain/dated";
import { foodRows, FOOD_TABLE } from "@/domain/exports/foodTable";
import { cellsOf, headingsOf } from "@/domain/exports/recordTable";
import { foodBinderEntries } from "@/domain/food/foodBinder";
import { reviewFoodEntry } from "@/domain/food/foodEntry";
import { foodActionId, raiseForFood } from "@/domain/food/foodFlag";
import { foldFoodLog } from "@/domain/food/foodFold";
import {
  FOOD_CODE_LIMITS,
  foodLimitsAt,
  foodLimitsSchema,
  stricterTerms,
  termsFor,
} from "@/domain/food/foodLimits";
import { awaitsReading, foodLimitText } from "@/domain/food/foodLog";
import { stamp } from "../support/builders";
import { foodReading, laterReading } from "../support/food";

const store = { id: "elm", orgId: "grill", timezone: "UTC", history: [] };
const ivy = { id: "ivy" };
const at = Date.parse("2025-06-02T12:00Z");
const first = (kind, value, fields) => foodReading(ivy, store, { kind, value, at, ...fields });

test.each([
  ["poultry", "F", 165, 164.9],
  ["poultry", "C", 73.89, 73.88],
  ["reheating", "F", 165, 164.9],
  ["reheating", "C", 73.89, 73.88],
  ["groundMeat", "F", 155, 154.9],
  ["groundMeat", "C", 68.33, 68.32],
  ["wholeCuts", "F", 145, 144.9],
  ["wholeCuts", "C", 62.78, 62.77],
  ["receiving", "F", 41, 41.1],
  ["receiving", "C", 5, 5.01],
])("%s in °%s passes at %d and is flagged at %d", (kind, unit, passing, failing) => {
  const statusAt = (value) => foldFoodLog([first(kind, value, { unit })]).status;
  const asShown = parseFloat(foodLimitText(termsFor(kind, FOOD_CODE_LIMITS), unit));
  expect([passing, asShown, failing].map(statusAt)).toEqual(["passed", "passed", "missed"]);
});

test("a miss raises an action that is due in 2 hours, and a pass raises none", () => {
  const raise = (...reading) => raiseForFood(foldFoodLog([first(...reading)]), store, "max");
  expect(raise("receiving", 48, { food: "Milk", note: "Refused" })).toMatchObject({
    terms: { title: "Milk received at 48 °F", assigneeId: "max", dueAt: at + 2 * HOUR },
    note: "Refused",
  });
  expect(raise("reheating", 150).terms.title).toBe("Chili reheated to 150 °F");
  expect(raise("poultry", 170)).toBeNull();
});

describe("limits", () => {
  const changed = { ...FOOD_CODE_LIMITS, poultry: 75, receiving: 8, firstMinutes: 90 };

  test("are the Food Code's until the moment that they change", () => {
    const chain = changeSettings([], changed, at);
    expect(foodLimitsAt(null, at)).toEqual(FOOD_CODE_LIMITS);
    expect(foodLimitsAt(chain, at - 1)).toEqual(FOOD_CODE_LIMITS);
    expect(foodLimitsAt(chain, at)).toEqual(changed);
  });

  test("that a phone named are tightened by those in force, and never loosened", () => {
    const judged = (kind) => stricterTerms(termsFor(kind, FOOD_CODE_LIMITS), changed);
    expect(judged("poultry").limitC).toBe(75);
    expect(judged("receiving").limitC).toBe(5);
    expect(judged("cooling").cooling).toMatchObject({ firstMinutes: 90, finalMinutes: 360 });
  });

  test.each([
    ["poultry", NaN],
    ["poultry", 165],
    ["coolFirst", 60],
    ["coolFinal", 21.11],
    ["finalMinutes", 120],
    ["firstMinutes", 2],
  ])("refuse %s of %d beside its field", (name, value) => {
    const { error } = foodLimitsSchema.safeParse({ ...FOOD_CODE_LIMITS, [name]: value });
    expect(error.issues[0].path).toEqual([name]);
  });
});

describe("an entry", () => {
  const blank = { food: "Chili", typed: "", unit: "F", note: "", elapsedMinutes: null };
  const review = (purpose, entry, minutes = 0) =>
    reviewFoodEntry(
      purpose,
      { ...blank, ...entry },
      { ...stamp(ivy, store, at + minutes * MINUTE), userId: ivy.id },
    );
  const lacking = ({ problems }) => Object.keys(problems).filter((name) => problems[name]);
  const fresh = (kind) => ({ kind, limits: FOOD_CODE_LIMITS });

  test("needs a food and a number, and a note only for a miss", () => {
    expect(lacking(review(fresh("poultry"), { food: "  " }))).toEqual(["food", "typed"]);
    expect(lacking(review(fresh("poultry"), { typed: "164" }))).toEqual(["note"]);
    expect(review(fresh("poultry"), { typed: "165", note: "Discarded" })).toMatchObject({
      valid: true,
      reading: { note: null },
    });
  });

  test("of a batch already under 135 °F says when its clock began", () => {
    expect(lacking(review(fresh("cooling"), { typed: "134.9" }))).toEqual(["elapsed"]);
    const deadline = (typed) =>
      review(fresh("cooling"), { typed, elapsedMinutes: 30 }).outcome.target.at;
    expect(deadline("120")).toBe(at + 90 * MINUTE);
    expect(deadline("135")).toBe(at + 120 * MINUTE);
  });

  test("of a batch found after its first deadline is a flag at once, however cold", () => {
    const found = review(fresh("cooling"), { typed: "40", elapsedMinutes: 121 });
    expect(lacking(found)).toEqual(["note"]);
    expect(foodBinderEntries([found.outcome], store, at)).toMatchObject([
      {
        verdict: { label: "Flagged" },
        notes: ["Began to cool over 2 h earlier", expect.stringContaining("No reading of 70 °F")],
      },
    ]);
  });

  test("needs a note past a deadline, to end a batch and to correct one", () => {
    const log = foldFoodLog([first("cooling", 135)]);
    const next = { log, correctsId: null };
    expect(lacking(review(next, { typed: "90" }, 120))).toEqual([]);
    expect(lacking(review(next, { typed: "60" }, 121))).toEqual(["note"]);
    expect(lacking(review(next, { typed: null }, 5))).toEqual(["note"]);
    expect(lacking(review({ log, correctsId: log.id }, { typed: "140" }, 5))).toEqual(["note"]);
  });

  test("that corrects a batch's first reading says afresh when its clock began", () => {
    const start = first("cooling", 150);
    const correct = (log, entry, minutes) =>
      review({ log, correctsId: start.id }, { note: "Mistyped", ...entry }, minutes);
    const log = foldFoodLog([start]);
    expect(lacking(correct(log, { typed: "105" }, 5))).toEqual(["elapsed"]);
    const cooler = correct(log, { typed: "105", elapsedMinutes: 45 }, 5);
    const tooOld = correct(cooler.outcome, { typed: "95", elapsedMinutes: 121 }, 6);
    const hot = correct(tooOld.outcome, { typed: "150", elapsedMinutes: 121 }, 7);
    const readings = [start];
    for (const [{ reading, outcome }, status, minutes] of [
      [cooler, "cooling", 75],
      [tooOld, "missed", -1],
      [hot, "cooling", 120],
    ]) {
      expect(outcome).toMatchObject({ status, target: { at: at + minutes * MINUTE } });
      readings.unshift(reading);
      expect(foldFoodLog(readings)).toMatchObject({ status, target: outcome.target });
    }
    const withoutTheMiddle = foldFoodLog([start, cooler.reading, hot.reading]);
    expect(foldFoodLog([tooOld.reading], withoutTheMiddle).target).toEqual(hot.outcome.target);
  });

  test("that corrects a pass away after its deadline shows the miss, and asks what was done", () => {
    const start = first("cooling", 135);
    const cold = laterReading(ivy, store, start, 300, 38);
    const log = foldFoodLog([start, laterReading(ivy, store, start, 60, 68), cold]);
    const correctedAt = (minutes) => review({ log, correctsId: cold.id }, { typed: "48" }, minutes);
    expect([360, 420].map(correctedAt)).toMatchObject([
      { outcome: { status: "cooling" }, needsRemedy: false, begunEarlier: false },
      { outcome: { status: "missed" }, needsRemedy: true, begunEarlier: false },
    ]);
    const stillAsks = (minutes) => awaitsReading(correctedAt(minutes).outcome);
    expect([360, 420].map(stillAsks)).toEqual([true, false]);
  });
});

test("the export and the binder keep a corrected reading beside what replaced it", () => {
  const wrong = first("poultry", 16, { note: "Kept cooking" });
  const right = laterReading({ id: "max" }, store, wrong, 3, 166, {
    correctsId: wrong.id,
    note: "Mistyped",
  });
  const log = { ...foldFoodLog([right, wrong]), withdrawn: ["check"] };
  const headings = headingsOf(FOOD_TABLE);
  const rows = cellsOf(FOOD_TABLE, store, foodRows([log]), (id) => id);
  const column = (name) => rows.map((row) => row[headings.indexOf(name)]);
  expect(["Reading", "Replaced", "Result", "Logged by"].map(column)).toEqual([
    [16, 166],
    ["Yes", "No"],
    [null, "Passed"],
    ["ivy", "max"],
  ]);
  expect(foodBinderEntries([log], store, at)).toMatchObject([
    {
      ...{ value: "166 °F", limit: "165 °F or above", userId: "ivy", at },
      corrections: [{ was: "16 °F", userId: "max", reason: "Mistyped" }],
      actionIds: [foodActionId(log)],
    },
  ]);
});

test("the binder calls a batch missed only as far as its records are known", () => {
  const log = foldFoodLog([first("cooling", 135)]);
  const [known, later] = [0, 1].map((ms) => foodBinderEntries([log], store, at + 2 * HOUR + ms)[0]);
  expect(known).toMatchObject({ verdict: { label: "Cooling" }, actionIds: [] });
  expect(later).toMatchObject({
    verdict: { label: "Flagged" },
    notes: ["No reading of 70 °F by 14:00"],
  });
});
