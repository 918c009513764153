import { describe, expect, test } from "vitest";
import { NO_VERDICT, raiseForReading } from "@/domain/action";
import { foldAction, withUnconfirmed } from "@/domain/actionFold";
import { DAY, HOUR } from "@/domain/calendar";
import { judgeFix } from "@/domain/fixHold";
import { excerpt, lastFails } from "@/domain/lastFail";
import { actionEvent, draft, manualRaise, reading, submitted } from "../support/builders";
import { fixEvents, itemRaise } from "../support/fixes";
import { chainInMemory } from "./rollupRig";

const VERIFIED = Date.parse("2026-06-10T16:00Z");
const WEEK = 7 * DAY;
const { stores, equipment, manager, inspector } = chainInMemory(["America/New_York", "UTC"], 0);
const [store, elsewhere] = stores;

const fixed = (raise) =>
  foldAction([raise, ...fixEvents(manager, store, raise.actionId, VERIFIED, "Soaked")]);
const judge = (action, evidence, now = VERIFIED + WEEK + 1) =>
  judgeFix(action, { store, inspections: [], tempLogs: [], ...evidence }, now);

/** A scored inspection of an hour, begun this long after the fix was verified. */
function visit(after, result, where = store) {
  const startedAt = VERIFIED + after;
  return submitted(
    inspector,
    where,
    "v1",
    { nozzles: result },
    {
      ...{ startedAt, at: startedAt + HOUR },
      failedItemIds: result === "fail" ? ["nozzles"] : [],
      passedItemIds: result === "pass" ? ["nozzles"] : [],
    },
  );
}
const first = visit(-3 * DAY, "fail");
const raise = itemRaise(manager, store, first.inspection, "nozzles");

describe("the fix of a failed item", () => {
  const action = fixed(raise);

  test.each([
    ["no later inspection", [], undefined],
    ["a pass", [[DAY, "pass"]], "held"],
    ["a fail", [[DAY, "fail"]], "cameBack"],
    ["N/A", [[DAY, "na"]], undefined],
    [
      "N/A, then a fail",
      [
        [DAY, "na"],
        [2 * DAY, "fail"],
      ],
      "cameBack",
    ],
    [
      "a pass that arrives after a later fail",
      [
        [2 * DAY, "fail"],
        [DAY, "pass"],
      ],
      "held",
    ],
    ["a fail begun as it was verified", [[0, "fail"]], undefined],
    ["a fail begun just after", [[1, "fail"]], "cameBack"],
    ["a pass a year on", [[366 * DAY, "pass"]], "held"],
    ["a pass later still", [[366 * DAY + 1, "pass"]], undefined],
    ["a fail in another store", [[DAY, "fail", elsewhere]], undefined],
  ])("after %s", (_name, visits, verdict) => {
    const inspections = [first, ...visits.map((each) => visit(...each))].map(
      (each) => each.inspection,
    );
    expect(judge(action, { inspections }).hold?.verdict).toBe(verdict);
  });

  test("names its evidence, and keeps the verdict until it is reopened", () => {
    const { inspection } = visit(DAY, "fail");
    const judged = { ...action, ...judge(action, { inspections: [inspection] }) };
    expect(judged).toMatchObject({ holdDate: "2026-06-11", hold: { evidenceId: inspection.id } });
    expect(withUnconfirmed(judged, [raise])).toEqual(judged);
    const reopen = actionEvent(manager, store, action.id, "reopened", { at: VERIFIED + WEEK });
    for (const stored of [judged, { ...judged, history: [] }]) {
      const reopened = withUnconfirmed(stored, [reopen]);
      expect(reopened).toMatchObject(NO_VERDICT);
      expect(judge(reopened, { inspections: [inspection] })).toEqual(NO_VERDICT);
    }
  });

  test("is not judged by its own inspection, nor when raised by hand", () => {
    const inspections = [{ ...first.inspection, startedAt: VERIFIED + 1 }];
    expect(judge(action, { inspections })).toEqual(NO_VERDICT);
    const byHand = fixed(manualRaise(manager, store, manager, { at: VERIFIED - DAY }));
    expect(judge(byHand, { inspections })).toEqual(NO_VERDICT);
  });
});

describe("the fix of a flagged reading", () => {
  const take = (after, value, fields = {}) =>
    reading(inspector, store, equipment[0], { at: VERIFIED + after, value, ...fields });
  const correct = (log, value) => take(30 * DAY, value, { correctsId: log.id, date: log.date });
  const flag = take(-DAY, 45);
  const action = fixed(raiseForReading(flag, manager.id));
  const verdictOn = (logs, now?) => judge(action, { tempLogs: [flag, ...logs] }, now).hold?.verdict;
  const [good, bad] = [take(HOUR, 38), take(DAY, 45)];

  test.each([
    ["no reading", [], undefined],
    ["only “not in use”", [take(DAY, 38, { enteredValue: null, readingC: null })], undefined],
    ["a reading in range", [good], "held"],
    ["a flag", [bad, good], "cameBack"],
    ["a flag as it was verified", [good, take(0, 45)], "held"],
    ["a flag as the week ends", [good, take(WEEK, 45)], "cameBack"],
    ["a flag just after the week", [good, take(WEEK + 1, 45)], "held"],
    ["a flag on other equipment", [good, take(DAY, 45, { equipmentId: "freezer" })], "held"],
    ["a flag that was mistyped", [bad, correct(bad, 38)], "held"],
    ["a reading corrected to a flag", [good, correct(good, 48)], "cameBack"],
    ["its own flag corrected away", [good, correct(flag, 38)], undefined],
  ])("after %s", (_name, logs, verdict) => expect(verdictOn(logs)).toBe(verdict));

  test("comes back at once, but holds only when the week is over", () => {
    expect(verdictOn([bad], bad.loggedAt)).toBe("cameBack");
    expect(verdictOn([good], VERIFIED + WEEK)).toBeUndefined();
    const last = take(2 * DAY, 37);
    expect(judge(action, { tempLogs: [last, good] })).toEqual({
      holdDate: "2026-06-17",
      hold: { verdict: "held", subject: "Walk-in cooler", evidenceId: last.id, readings: 2 },
    });
  });
});

describe("what failed last time", () => {
  const FAILED = "Failed Jun 7: “Seen on the line”";
  const told = (later = [], fields = {}) =>
    lastFails({
      inspections: [first, ...later].map((each) => each.inspection),
      answers: [first, ...later].flatMap((each) => each.answers),
      ...{ actions: [], ownEvents: [], allActions: true, zone: store.timezone, ...fields },
    }).get("nozzles");

  test("goes by the last answer, sent or not, looking past N/A and drafts", () => {
    const unscored = (result) =>
      submitted(inspector, store, "v1", { nozzles: result }, { at: VERIFIED });
    const begun = { inspection: draft(inspector, store, "v1"), answers: [] };
    expect(told([visit(DAY, "na"), begun]).lines).toEqual([FAILED, "No action was raised"]);
    expect(told([visit(DAY, "pass")])).toBeUndefined();
    expect(told([unscored("pass")])).toBeUndefined();
    expect(told([unscored("fail")]).lines[0]).toMatch(/^Failed Jun 10/);
  });

  test("says how far the action got, and nothing that the device cannot know", () => {
    const actions = [foldAction([raise])];
    const [done] = fixEvents(manager, store, raise.actionId, VERIFIED, "Soaked");
    expect(told([], { actions }).lines[1]).toBe("Not fixed yet: its action is due Jun 14");
    expect(told([], { actions, ownEvents: [done] }).lines[1]).toBe(
      "Fixed, not verified yet: “Soaked”",
    );
    expect(told([], { actions: [{ ...fixed(raise), history: [] }, ...actions] })).toEqual({
      label: "Fixed Jun 10",
      lines: [FAILED, "Fixed and verified: “Soaked”"],
    });
    expect(told([], { answers: [], allActions: false }).lines).toEqual(["Failed Jun 7"]);
  });

  test("follows an earlier action that was still open when the item failed again", () => {
    const again = [visit(-2 * DAY, "fail")];
    expect(told(again, { actions: [foldAction([raise])] }).lines[1]).toMatch(/^Not fixed yet/);
    expect(told(again, { actions: [fixed(raise)] }).label).toBe("Fixed Jun 10");
    expect(told([visit(DAY, "fail")], { actions: [fixed(raise)] }).label).toBe("Failed last time");
  });

  test("cuts a long note once, between characters", () => {
    expect(excerpt("🧊".repeat(160))).toBe("🧊".repeat(160));
    expect(excerpt(excerpt("🧊".repeat(161)))).toBe(`${"🧊".repeat(160)}…`);
  });
});
