import { describe, expect, test } from "vitest";
import { draftWork, outboxRig, pass, work } from "./outboxRig";

const DRAFT_KEY = "linewalk/ada/outbox/draft";

test("a double tap saves once, and a submit replaces its draft for good", async () => {
  const { saveOffline, disk } = outboxRig();
  await saveOffline(work("a"), work("a", { text: "second tap" }));
  await saveOffline(draftWork("early"), work("draft", { text: "submit" }), draftWork("late"));
  const restarted = outboxRig(disk);
  await restarted.outbox.load();
  expect(restarted.shown()).toEqual(["a", "submit"]);
});

test("work that the device cannot store is refused, and neither shown nor sent", async () => {
  const { outbox, disk, sent, shown } = outboxRig();
  disk.capacity = 0;
  await expect(outbox.put(work("a"))).rejects.toMatchObject({ code: "device-full" });
  await outbox.flush();
  expect([shown(), sent()]).toEqual([[], []]);
});

test("a failed read never reports an empty queue", async () => {
  const { saveOffline, disk } = outboxRig();
  await saveOffline(work("a"));
  const { outbox, onChange, shown } = outboxRig(disk);
  disk.unreadable = true;
  await expect(outbox.load()).rejects.toMatchObject({ code: "device-unreadable" });
  expect(onChange).not.toHaveBeenCalled();

  disk.unreadable = false;
  await outbox.load();
  disk.unreadable = true;
  await outbox.flush();
  expect([shown(), disk.rows.size]).toEqual([["a"], 1]);
});

test("a newer release's unit is reported, never sent and never overwritten", async () => {
  const { outbox, disk, onChange, sent } = outboxRig();
  const row = JSON.stringify({ format: 2, value: draftWork("newer") });
  disk.rows.set(DRAFT_KEY, row);
  await expect(outbox.put(draftWork("mine"))).rejects.toMatchObject({ code: "newer-format" });
  await outbox.load();
  await outbox.put(work("a"));
  await pass();
  expect(onChange).toHaveBeenLastCalledWith({ units: [], unreadable: 1 });
  expect([sent(), [...disk.rows]]).toEqual([[["a"]], [[DRAFT_KEY, row]]]);
});

test("a damaged unit is kept and reported, and does not block later work with its id", async () => {
  const { outbox, disk, onChange, sent } = outboxRig();
  disk.rows.set(DRAFT_KEY, '{"format":1,"val');
  await outbox.put(draftWork("mine"));
  await pass();
  await outbox.load();
  expect(onChange).toHaveBeenLastCalledWith({ units: [], unreadable: 1 });
  expect([sent(), [...disk.rows.values()]]).toEqual([[["mine"]], ['{"format":1,"val']]);
});

describe("work that depends on a refused unit", () => {
  async function refusedChain() {
    const rig = outboxRig();
    await rig.saveOffline(
      work("a"),
      work("b", { after: ["a"] }),
      work("c", { after: ["b"] }),
      work("free", { after: ["sent long ago"] }),
    );
    rig.refuse("a");
    await rig.outbox.flush();
    rig.refuse();
    rig.transport.commit.mockClear();
    return rig;
  }

  test("waits while the rest go on, then follows it in order", async () => {
    const { outbox, sent, shown } = await refusedChain();
    expect(shown()).toEqual(["a: store-unassigned", "b", "c"]);
    await outbox.retry(["a"]);
    await pass();
    expect(sent()).toEqual([["a"], ["b"], ["c"]]);
  });

  test("is set aside for its author when that unit is discarded", async () => {
    const { outbox, sent, shown } = await refusedChain();
    await outbox.discard(["a"]);
    await outbox.flush();
    expect([shown(), sent()]).toEqual([["b: needs-discarded-work", "c"], []]);
    await outbox.retry(["b"]);
    await pass();
    expect(sent()).toEqual([["b"], ["c"]]);
  });

  test("cannot be discarded while it waits, nor can a unit that was just retried", async () => {
    const { outbox, transport, shown } = await refusedChain();
    transport.ready.mockRejectedValue(new Error("offline"));
    await Promise.all([outbox.retry(["a"]), outbox.discard(["a", "b"])]);
    expect(shown()).toEqual(["a", "b", "c"]);
  });
});
