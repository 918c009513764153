import { randomUUID } from "node:crypto";
import { range } from "es-toolkit/math";
import { expect, onTestFinished, test } from "vitest";
import { serveDue, serveUntilNoneDue } from "../../functions/src/platform/serveDue";
import { deleteAll, inBatches } from "../../functions/src/platform/writes";
import { records } from "../support/chain";

// No trigger or job follows this collection.
const queue = records("templateVersions");

async function queueOf(count) {
  const orgId = randomUUID();
  const ours = queue.where("orgId", "==", orgId);
  const add = (numbers) =>
    inBatches(numbers, (batch, n) => batch.set(queue.doc(`${orgId}_${n}`), { orgId, n }));
  onTestFinished(() => deleteAll(ours));
  await add(range(1, count + 1));
  const left = async () => (await ours.get()).docs.map((each) => each.get("n"));
  return { ours, add, left, serving: { orgId, atOnce: 1, pageSize: 2 } };
}

test("a whole page of failures holds up nothing, nor does work that falls due meanwhile wait", async () => {
  const { add, left, serving } = await queueOf(7);
  async function serve([due]) {
    if ([1, 2].includes(due.get("n"))) throw new Error("Damaged");
    if (due.get("n") === 7) await add([0]);
    await due.ref.delete();
  }
  await serveUntilNoneDue(queue, { ...serving, serve });
  expect(await left()).toEqual([1, 2]);
});

test("what stays due is served once a run, and nothing is begun after time is up", async () => {
  const { serving } = await queueOf(5);
  expect(await serveDue(queue, { ...serving, serve: async () => {} })).toBe(5);

  const clock = new AbortController();
  const serve = async ([due]) => due.get("n") === 3 && clock.abort();
  expect(await serveDue(queue, { ...serving, serve, timeUp: clock.signal })).toBe(3);
});

test("more than a page is deleted whole", async () => {
  const { ours, left } = await queueOf(501);
  await deleteAll(ours);
  expect(await left()).toEqual([]);
});
