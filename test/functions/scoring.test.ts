import { expect, test } from "vitest";
import { DAY, localDate, MINUTE } from "@/domain/calendar";
import { draft, submitted } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { redeliver, stored } from "../support/server";

const { inspector, store, setTemplate } = await seedChain();
const client = await clientFor(inspector);
const version = await setTemplate([
  { id: "a", weight: 2 },
  { id: "b" },
  { id: "c", critical: true },
  { id: "d", weight: 5, category: "brand", required: false },
]);
const RESULTS = { a: "pass", b: "fail", c: "na" };

async function scored({ inspection, writes }) {
  await client.write(...writes);
  await expect.poll(() => stored("inspections", inspection.id)).toHaveProperty("grade");
  return stored("inspections", inspection.id);
}

test("an inspection is scored by the template that it began with, and a draft is not scored", async () => {
  const begun = draft(inspector, store, version, { draft: { a: { result: "pass" } } });
  await client.write(["inspections", begun]);
  await redeliver("inspections", begun);
  expect(await stored("inspections", begun.id)).toEqual(begun);

  await setTemplate([{ id: "a" }, { id: "b", weight: 5, critical: true }]);
  const visit = submitted(inspector, store, version, RESULTS, {
    id: begun.id,
    startedAt: begun.startedAt,
  });
  expect(await scored(visit)).toEqual({
    ...visit.inspection,
    scorePct: 66.7,
    grade: "D",
    criticalFail: false,
    categoryPcts: { guest: 66.7 },
    passedItemIds: ["a"],
    failedItemIds: ["b"],
  });
});

test("a critical failure caps the stored grade", async () => {
  const visit = submitted(inspector, store, version, {
    a: "pass",
    b: "pass",
    c: "fail",
    d: "pass",
  });
  expect(await scored(visit)).toMatchObject({ scorePct: 88.9, grade: "D", criticalFail: true });
});

test.each([
  ["left out", ["a", "b"]],
  ["listed without its answer", ["a", "b", "c"]],
])("with a required item %s, the answers are kept and there is no grade", async (_, itemIds) => {
  const visit = submitted(inspector, store, version, { a: "pass", b: "pass" }, { itemIds });
  await client.write(...visit.writes);
  await redeliver("inspections", visit.inspection);
  for (const [collection, record] of visit.writes)
    expect(await stored(collection, record.id)).toEqual(record);
});

test("only listed answers to the template's items, from the same store, count", async () => {
  const visit = submitted(inspector, store, version, { ...RESULTS, invented: "pass" });
  const [passed] = visit.answers;
  const strays = [
    { templateItemId: "d" },
    { templateItemId: "b", storeId: "other" },
    { templateItemId: "b", orgId: "other" },
  ];
  await Promise.all(
    strays.map((fields, number) =>
      records("inspectionAnswers")
        .doc(`${passed.inspectionId}_stray${number}`)
        .set({ ...passed, ...fields }),
    ),
  );
  expect(await scored(visit)).toMatchObject({ scorePct: 66.7, passedItemIds: ["a"] });
});

test("another organisation's template gives no score", async () => {
  const foreign = await (await seedChain()).setTemplate([{ id: "a" }]);
  const { inspection, writes } = submitted(inspector, store, foreign, RESULTS);
  await Promise.all(writes.map(([name, record]) => records(name).doc(record.id).set(record)));
  await redeliver("inspections", inspection);
  expect(await stored("inspections", inspection.id)).toEqual(inspection);
});

test("a future time becomes the time of arrival, keeps the duration, and survives a repeat", async () => {
  const at = Date.now() + 3 * DAY;
  const visit = submitted(inspector, store, version, RESULTS, { at, startedAt: at - 20 * MINUTE });
  const result = await scored(visit);
  const arrival = (await records("inspections").doc(result.id).get()).createTime.toMillis();
  expect(result).toMatchObject({
    submittedAt: arrival,
    startedAt: arrival - 20 * MINUTE,
    date: localDate(arrival, store.timezone),
    deviceAt: at,
  });
  await redeliver("inspections", visit.inspection);
  expect(await stored("inspections", result.id)).toEqual(result);
});

test("an inspection never starts after it ends", async () => {
  const result = await scored(
    submitted(inspector, store, version, RESULTS, { startedAt: Date.now() + DAY }),
  );
  expect(result.startedAt).toBe(result.submittedAt);
});
