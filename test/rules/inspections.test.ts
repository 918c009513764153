import { expect, test } from "vitest";
import { draft, submitted } from "../support/builders";
import { admin, author, canDelete, canWrite, otherStore, seed, store } from "./support/world";

const SCORE = { scorePct: 100, grade: "A", criticalFail: false };
const canDiscard = (id) => canDelete(author, "inspections", id);

function visit(person = author) {
  const begun = draft(person, store, "v1", { draft: { sinks: { result: "fail" } } });
  const { id, startedAt } = begun;
  return {
    begun,
    ...submitted(person, store, "v1", { sinks: "fail", tables: "pass" }, { id, startedAt }),
  };
}

test("a draft is submitted, and the submit may be repeated even after scoring", async () => {
  const { begun, writes } = visit();
  expect(await canWrite(author, ["inspections", begun])).toBe(true);
  expect(await canWrite(author, ...writes)).toBe(true);
  await seed(["inspections", { id: begun.id, ...SCORE }]);
  expect(await canWrite(author, ...writes)).toBe(true);
});

test.each(Object.entries(SCORE))("no client can store %s", async (field, value) => {
  const { begun, inspection } = visit(admin);
  for (const stage of [begun, inspection]) {
    const scored = ["inspections", { ...stage, [field]: value }];
    expect(await canWrite(admin, scored)).toBe(false);
    expect(await canWrite(admin, ["inspections", stage])).toBe(true);
    expect(await canWrite(admin, scored)).toBe(false);
  }
});

test("a submitted inspection is read-only, and takes no late answer", async () => {
  const { begun, inspection, answers, writes } = visit();
  expect(await canWrite(author, ...writes.slice(0, 2))).toBe(true);
  for (const batch of [
    [["inspections", begun]],
    [["inspections", { ...inspection, itemIds: ["tables"] }]],
    [["inspectionAnswers", { ...answers[0], result: "pass" }]],
    [["inspectionAnswers", answers[1]]],
    writes,
  ])
    expect(await canWrite(author, ...batch)).toBe(false);
  expect(await canDiscard(begun.id)).toBe(false);
});

test("an answer goes only with the submit that lists it, in the same store", async () => {
  const { begun, inspection, answers, writes } = visit(admin);
  const [submit, answer] = writes;
  for (const batch of [
    [answer],
    [["inspections", begun], answer],
    [["inspections", { ...inspection, itemIds: ["tables"] }], answer],
    [submit, ["inspectionAnswers", { ...answers[0], storeId: otherStore.id }]],
  ])
    expect(await canWrite(admin, ...batch)).toBe(false);
});

test.each([{ storeId: otherStore.id }, { templateVersionId: "v2" }, { startedAt: 1 }])(
  "a draft cannot change to %j",
  async (fields) => {
    const { begun } = visit(admin);
    await seed(["inspections", begun]);
    expect(await canWrite(admin, ["inspections", { ...begun, ...fields }])).toBe(false);
  },
);

test("only one's own draft can be discarded before it arrives", async () => {
  expect([await canDiscard("author_unsent"), await canDiscard("manager_unsent")]).toEqual([
    true,
    false,
  ]);
});

test("a submit names one of its organisation's template versions", async () => {
  await seed(["templateVersions", { id: "theirs", orgId: "rival" }]);
  for (const version of ["unknown", "theirs", "v1"]) {
    const { writes } = submitted(author, store, version, { sinks: "pass" });
    expect(await canWrite(author, ...writes), version).toBe(version === "v1");
  }
});
