import { expect, test } from "vitest";
import { isMet } from "@/domain/coach/planStep";

const date = "2026-03-09";
const progress = ({ readings = [], checks = [], checklists = [], ...rest }) => ({
  ...{ day: { date, readings, checks, checklists }, equipmentIds: ["cooler", "freezer"] },
  ...{ inspections: [], timings: [], actions: [], ...rest },
});
const read = (equipmentId, outOfRange = false) => ({ equipmentId, outOfRange });
const timed = (fields?) => ({ lane: "window", date, seconds: 60, ...fields });
const action = (status) => ({ actions: [{ id: "a", status }] });
const finished = (kind) => ({ checklists: [{ log: { kind }, doneAt: 1 }] });
const fix = { kind: "fix", actionId: "a", itemId: "oil" };

test.each([
  [{ kind: "inspection" }, { inspections: [{ date: "2026-03-08" }] }, { inspections: [{ date }] }],
  [
    { kind: "round" },
    { readings: [read("cooler")] },
    { readings: [read("cooler"), read("freezer")] },
  ],
  [
    { kind: "everyCheck" },
    { readings: [read("cooler")], checks: [{ doneAt: 1 }, { doneAt: null }] },
    { readings: [read("cooler")], checks: [{ doneAt: 1 }] },
  ],
  [
    { kind: "inRange", equipmentId: "cooler" },
    { readings: [read("cooler"), read("cooler", true), read("freezer")] },
    { readings: [read("cooler", true), read("cooler")] },
  ],
  [{ kind: "checklist", which: "closing" }, finished("opening"), finished("closing")],
  [
    { kind: "timings", lane: "window" },
    { timings: [timed(), timed(), timed({ estimated: true }), timed({ lane: "kitchen" })] },
    { timings: [timed(), timed(), timed()] },
  ],
  [{ kind: "finish", actionId: "a" }, action("acknowledged"), action("done")],
  [{ kind: "verify", actionId: "a" }, action("done"), action("verified")],
  [fix, {}, action("verified")],
  [fix, action("open"), { inspections: [{ passedItemIds: ["oil"] }] }],
])("%j is done only once the records say so", (goal, short, enough) => {
  expect([{}, short, enough].map((records) => isMet(goal, progress(records)))).toEqual([
    false,
    false,
    true,
  ]);
});
