import { range } from "es-toolkit/math";
import { expect, test } from "vitest";
import { outboxRig, pass, work } from "./outboxRig";

test("a long queue is refused, retried and sent with one redraw a batch", async () => {
  const { outbox, onChange, saveOffline, refuse, shown } = outboxRig();
  const ids = range(1200).map(String);
  await saveOffline(...ids.map((id) => work(id)));

  onChange.mockClear();
  refuse(...ids);
  await outbox.flush();
  expect(shown()).toEqual(ids.map((id) => `${id}: store-unassigned`));
  // Two full rounds of four batches, and one batch of 200.
  expect(onChange).toHaveBeenCalledTimes(9);

  onChange.mockClear();
  refuse();
  await outbox.retry(ids);
  await pass();
  expect(onChange.mock.calls.map(([{ units }]) => units.length)).toEqual([
    1200, 1075, 950, 825, 700, 575, 450, 325, 200, 0,
  ]);
});

test("a connection too slow for a full round still empties the queue", async () => {
  const { outbox, transport, saveOffline, sent, shown } = outboxRig();
  await saveOffline(...range(250).map((id) => work(String(id))));
  transport.commit.mockImplementation(
    async ({ length }) => length <= 100 || Promise.reject(new Error("timed out")),
  );
  await outbox.flush();
  await pass(60_000);
  expect(sent().map(({ length }) => length)).toEqual([125, 125, 100, 150, 100, 50]);
  expect(shown()).toEqual([]);
});

test("a full device gives up its largest cache, and keeps those that new work needs", async () => {
  const { disk, saveOffline } = outboxRig();
  disk.rows.set("linewalk/ada/cache/equipment", "x".repeat(400));
  disk.rows.set("linewalk/ada/cache/tempLogs", "x".repeat(4000));
  disk.capacity = disk.used();
  await saveOffline(work("a"));
  expect([...disk.rows.keys()]).toEqual(["linewalk/ada/cache/equipment", "linewalk/ada/outbox/a"]);
});
