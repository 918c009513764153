import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { actionSchema } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { actionEvent, manualRaise } from "../support/builders";

const store = { id: "elm", orgId: "org", timezone: "UTC" };
const ivy = { id: "ivy", role: "inspector" };
const ian = { id: "ian", role: "inspector" };
const max = { id: "max", role: "manager" };
const ada = { id: "ada", role: "admin" };

const raise = manualRaise(max, store, ivy, { at: 0 });
const event = (author, type, at, fields = {}) =>
  actionEvent(author, store, raise.actionId, type, { at, ...fields });
const fold = (...events) => foldAction([raise, ...events]);
const done = event(ivy, "done", 20);
const reopen = event(max, "reopened", 30);

test("there is no action until it is raised", () => {
  expect(foldAction([done])).toBeNull();
});

test("an action moves from open to verified", () => {
  const steps = [event(ivy, "acknowledged", 10), done, event(max, "verified", 30)];
  expect([0, 1, 2, 3].map((count) => fold(...steps.slice(0, count)).status)).toEqual([
    "open",
    "acknowledged",
    "done",
    "verified",
  ]);
  expect(actionSchema.parse(fold(...steps))).toMatchObject({
    acknowledgedAt: 10,
    doneAt: 20,
    doneNote: "Fixed",
    verifiedAt: 30,
  });
});

test("a late acknowledgement does not move the status back", () => {
  expect(fold(done, event(ivy, "acknowledged", 99)).status).toBe("done");
});

test.each([
  ["an acknowledgement from someone else", [], event(ian, "acknowledged", 50)],
  ["a done from a manager who is not the assignee", [], event(max, "done", 50)],
  ["a done with a blank note", [], event(ivy, "done", 50, { note: " " })],
  ["an inspector's edit", [], event(ivy, "edited", 50, { terms: { dueAt: 9 } })],
  ["an inspector's verify", [done], event(ivy, "verified", 50)],
  ["an inspector's reopen", [done], event(ivy, "reopened", 50)],
  ["a verify with nothing done", [], event(max, "verified", 50)],
  ["a reopen with nothing done", [], event(max, "reopened", 50)],
  ["a second raise", [], manualRaise(ada, store, ian, { at: 50, actionId: raise.actionId })],
  ["a done that had not seen the reopen", [done, reopen], event(ivy, "done", 50)],
])("%s changes nothing but the history", (_name, earlier, extra) => {
  const after = fold(...earlier, extra);
  const grown = { updatedAt: 50, eventCount: earlier.length + 2, history: after.history };
  expect(after).toEqual({ ...fold(...earlier), ...grown });
  expect(after.history.at(-1)).toEqual({ ...extra, applied: earlier.includes(reopen) });
});

test("a reopen clears the work, and work that follows it counts", () => {
  expect(fold(done, reopen)).toMatchObject({
    status: "open",
    reopenId: reopen.id,
    acknowledgedAt: 20,
    doneAt: null,
    doneNote: null,
  });
  expect(
    fold(done, reopen, event(ivy, "done", 40, { reopenId: reopen.id, note: "Again" })),
  ).toMatchObject({ status: "done", doneNote: "Again" });
});

test("when two managers reopen at once, work that follows either counts", () => {
  const other = event(ada, "reopened", 31);
  for (const { id } of [reopen, other])
    expect(fold(done, reopen, other, event(ivy, "done", 40, { reopenId: id })).status).toBe("done");
});

test("the last edit wins per field, and work counts from the assignee at that time", () => {
  const edits = [
    event(max, "edited", 25, { terms: { assigneeId: "ian", title: "First" } }),
    event(ada, "edited", 26, { terms: { title: "Second" } }),
  ];
  expect(fold(...edits)).toMatchObject({
    assigneeId: "ian",
    title: "Second",
    dueAt: raise.terms.dueAt,
  });
  const attempts = [done, event(ivy, "done", 27), event(ian, "done", 20), event(ian, "done", 27)];
  expect(attempts.map((attempt) => fold(...edits, attempt).status)).toEqual([
    "done",
    "open",
    "open",
    "done",
  ]);
});

describe("a reassignment that syncs late", () => {
  const toIan = event(max, "edited", 10, { terms: { assigneeId: "ian" } });
  const verify = event(ada, "verified", 30);

  test("leaves a verified action verified", () => {
    expect(fold(done, verify, toIan)).toMatchObject({
      status: "verified",
      assigneeId: "ian",
      doneAt: 20,
      doneNote: "Fixed",
      verifiedAt: 30,
    });
  });

  test("leaves a reopen standing, and the verified work that followed it", () => {
    const reopenId = reopen.id;
    const again = [event(ivy, "done", 40, { reopenId }), event(ada, "verified", 50, { reopenId })];
    expect(fold(done, reopen, toIan)).toMatchObject({ status: "open", reopenId });
    expect(fold(done, reopen, ...again, toIan)).toMatchObject({ status: "verified", doneAt: 40 });
  });

  test.each([
    ["that nobody reviewed", done, []],
    ["that only an inspector verified", done, [event(ian, "verified", 30)]],
    ["that came after the review", event(ivy, "done", 40), [verify]],
    ["when the review was of the new assignee's", done, [event(ian, "done", 25), verify]],
    ["from someone who was never the assignee", event(max, "done", 20), [verify]],
    [
      "from someone who became the assignee only later",
      event(max, "done", 20),
      [verify, event(ada, "edited", 25, { terms: { assigneeId: "max" } })],
    ],
  ])("does not apply a done %s", (_name, attempt, others) => {
    expect(fold(attempt, ...others, toIan).history).toContainEqual({ ...attempt, applied: false });
  });
});

test.each(["orgId", "storeId", "actionId"])("an event with another %s is left out", (field) => {
  expect(fold({ ...done, [field]: "other" })).toEqual(fold());
});

const anyEvents = (reopenIds) =>
  fc
    .array(
      fc.tuple(
        fc.constantFrom(ivy, ivy, ian, max, ada),
        fc.constantFrom("acknowledged", "done", "verified", "reopened", "edited"),
        fc.nat(40),
        fc.constantFrom(...reopenIds),
        fc.constantFrom("ivy", "ian"),
      ),
      { maxLength: 20, size: "max" },
    )
    .map((rows) =>
      rows.map(([author, type, at, reopenId, assigneeId], index) =>
        event(author, type, at, {
          id: `e${index}`,
          reopenId,
          terms: type === "edited" ? { assigneeId } : {},
        }),
      ),
    );

test("any order, with any repeats, gives one result", () => {
  fc.assert(
    fc.property(anyEvents([null, reopen.id, "e0", "e1", "e2"]), fc.gen(), (others, draw) => {
      const events = [raise, done, reopen, ...others];
      const sent = [...events, ...draw(fc.subarray, events)];
      expect(foldAction(draw(fc.shuffledSubarray, sent, { minLength: sent.length }))).toEqual(
        foldAction(events),
      );
    }),
  );
});

test("no work that had not seen a reopen undoes it", () => {
  fc.assert(
    fc.property(anyEvents([null]), (stale) => {
      expect(fold(done, reopen, ...stale.filter(({ type }) => type !== "edited")).status).toBe(
        "open",
      );
    }),
  );
});
