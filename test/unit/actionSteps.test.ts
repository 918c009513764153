import * as fc from "fast-check";
import { omit } from "es-toolkit/object";
import { range } from "es-toolkit/math";
import { expect, test } from "vitest";
import { actionFilterSchema } from "@/domain/actionFilter";
import { fitHistory, foldAction, withUnconfirmed } from "@/domain/actionFold";
import { whyNotApplied } from "@/domain/actionHistory";
import { canTake, changedTerms, formFor, nextEventTime, ROLE_NEEDED } from "@/domain/actionSteps";
import { actionThatIs } from "../support/actionStories";
import { actionEvent } from "../support/builders";

const store = { id: "elm", orgId: "org", timezone: "America/New_York" };
const ivy = { id: "ivy", role: "inspector" };
const ian = { id: "ian", role: "inspector" };
const max = { id: "max", role: "manager" };
const cast = { store, manager: max, assignee: ivy };
const STEPS = ["acknowledged", "done", "edited", "verified", "reopened"];

const offered = (action, person) => STEPS.filter((step) => canTake(step, action, person));

test.each([
  ["open", ["acknowledged", "done"], ["edited"]],
  ["acknowledged", ["done"], ["edited"]],
  ["done", [], ["edited", "verified", "reopened"]],
  ["verified", [], ["reopened"]],
])("when %s, the assignee is offered %j and a manager %j", (status, assignees, managers) => {
  const action = actionThatIs(status, cast);
  expect([ivy, max, ian].map((person) => offered(action, person))).toEqual([
    assignees,
    managers,
    [],
  ]);
});

test("every offered step counts, whatever the clock, and a cut history shows the same", () => {
  const turn = fc.tuple(fc.constantFrom(ivy, ian, max), fc.nat(), fc.nat(2000));
  const shown = (action) => omit(action, ["history"]);
  fc.assert(
    fc.property(fc.array(turn, { maxLength: 40, size: "max" }), (turns) => {
      let action = actionThatIs("open", cast, { at: 1000 });
      for (const [person, choice, clock] of turns) {
        const steps = offered(action, person);
        const type = steps[choice % steps.length];
        if (!type) continue;
        const event = actionEvent(person, store, action.id, type, {
          at: nextEventTime(action, clock),
          role: ROLE_NEEDED[type],
          reopenId: action.reopenId,
          terms: type === "edited" ? { assigneeId: [ivy, ian, max][clock % 3].id } : {},
          note: "x".repeat(5000),
        });
        const onPhone = withUnconfirmed(fitHistory(action), [...action.history, event]);
        action = foldAction([...action.history, event]);
        expect(action.history.at(-1).id).toBe(event.id);
        expect(whyNotApplied(action.history.at(-1), action.history)).toBeNull();
        expect(shown(onPhone)).toEqual(shown(action));
      }
    }),
  );
});

test("a thousand of the longest notes still fit in a document", () => {
  const [raise] = actionThatIs("open", cast, { at: 0 }).history;
  const edits = range(1, 1001).map((at) =>
    actionEvent(max, store, raise.actionId, "edited", {
      at,
      note: "冷".repeat(5000),
      terms: at === 1 ? { title: "Early edit" } : {},
    }),
  );
  const stored = fitHistory(foldAction([raise, ...edits]));
  expect(Buffer.byteLength(JSON.stringify(stored))).toBeLessThan(150_000);
  expect(stored).toMatchObject({ title: "Early edit", eventCount: 1001 });
  expect([stored.history[0].id, stored.history.at(-1).id]).toEqual([raise.id, edits.at(-1).id]);
});

test("an edit holds only what changed, and leaves a past due time alone", () => {
  const now = Date.parse("2027-03-13T17:00Z");
  const before = formFor({ title: "Old", assigneeId: "ivy", dueAt: now - 61_500 }, store.timezone);
  const edit = (change) => changedTerms(before, { ...before, ...change }, store.timezone, now);
  expect(edit({})).toEqual({});
  expect(edit({ title: "New" })).toEqual({ title: "New" });
  expect(edit({ dueDate: "2027-03-14" })).toEqual({ dueAt: Date.parse("2027-03-14T15:58Z") });
  expect(() => edit({ dueTime: "12:00" })).toThrow("That time has passed");
  expect(() => edit({ dueDate: "0027-03-14" })).toThrow("That day has passed");
});

test("an address that cannot be read filters nothing out", () => {
  for (const params of [{}, { status: "lost", store: "", assignee: ["ivy", "ian"] }])
    expect(actionFilterSchema.parse(params)).toEqual({ status: "active" });
});
