import { range } from "es-toolkit/math";
import { describe, expect, test } from "vitest";
import { draftWork, holdNext, outboxRig, pass, work } from "./outboxRig";

test("sends batches side by side: one store's records, a unit of several writes, or a draft", async () => {
  const { outbox, transport, saveOffline, sent, shown } = outboxRig();
  const compound = { ...work("x"), writes: [...work("x").writes, ...work("y").writes] };
  await saveOffline(
    ...range(130).map((n) => work(`r${n}`)),
    work("o", { storeId: "oak" }),
    compound,
    draftWork("first"),
  );
  const answer = holdNext(transport.commit);
  const flushed = outbox.flush();
  await pass();
  expect(sent().map((batch) => batch.length)).toEqual([130, 1, 2, 1]);
  expect(shown()).toHaveLength(130);
  answer(true);
  await flushed;
  expect(shown()).toEqual([]);
  expect(transport.ready).toHaveBeenCalledOnce();
  expect(transport.refreshToken).not.toHaveBeenCalled();
});

describe("a backlog", () => {
  const backlogOf = (size, { food = [], flags = [] }) =>
    range(size).map((n) => {
      const unit = work(`r${n}`);
      if (food.includes(n)) unit.writes[0].collection = "foodReadings";
      Object.assign(unit.writes[0].record, { equipmentId: n % 3, outOfRange: flags.includes(n) });
      return unit;
    });

  test("goes in parts, the first with all food and flags, and only a part that fails goes again", async () => {
    const { outbox, transport, saveOffline, sent, shown } = outboxRig();
    await saveOffline(...backlogOf(500, { food: [200, 499], flags: [377] }));
    transport.commit.mockRejectedValueOnce(new Error("offline"));
    await outbox.flush();
    const [first] = sent();
    expect(sent().map((batch) => batch.length)).toEqual([125, 125, 125, 125]);
    expect(first).toEqual(expect.arrayContaining(["r200", "r499", "r374", "r377"]));
    expect(new Set(shown())).toEqual(new Set(first));
    await outbox.flush();
    expect([shown(), sent().flat().length]).toEqual([[], 625]);
  });

  test.each([
    [201, 0, [201]],
    [202, 0, [101, 101]],
    [500, 166, [166, 167, 167]],
    [500, 251, [500]],
  ])("of %i with %i food readings goes as %j", async (size, food, sizes) => {
    const { outbox, saveOffline, sent } = outboxRig();
    await saveOffline(...backlogOf(size, { food: range(size - food, size) }));
    await outbox.flush();
    expect(sent().map((batch) => batch.length)).toEqual(sizes);
  });
});

describe("a refusal", () => {
  test("refreshes the token once, tries each unit alone and sets aside only the refused", async () => {
    const { outbox, transport, saveOffline, refuse, sent, shown } = outboxRig();
    await saveOffline(work("a"), work("b"), work("c", { storeId: "oak" }));
    refuse("b", "c");
    const refreshed = holdNext(transport.refreshToken);
    const flushed = outbox.flush();
    await pass();
    expect(sent()).toEqual([["a", "b"], ["c"]]);
    refreshed();
    await flushed;
    await pass(600_000);
    expect(sent().slice(2)).toEqual([["a"], ["b"], ["c"]]);
    expect(transport.refreshToken).toHaveBeenCalledOnce();
    expect(shown()).toEqual(["b: store-unassigned", "c: store-unassigned"]);

    refuse();
    await outbox.retry(["b"]);
    await pass();
    expect(shown()).toEqual(["c: store-unassigned"]);
  });

  test("of a repeat is a success", async () => {
    const { outbox, transport, refuse, delivered, shown } = outboxRig();
    refuse("a");
    transport.diagnose.mockResolvedValue(null);
    await outbox.put(work("a"));
    await pass();
    expect([delivered(), shown()]).toEqual([["a"], []]);
  });

  test.each(["refreshToken", "diagnose"])(
    "leaves work waiting when %s is cut off",
    async (step) => {
      const { outbox, transport, refuse, shown } = outboxRig();
      refuse("a");
      transport[step].mockRejectedValue(new Error("offline"));
      await outbox.put(work("a"));
      await pass();
      expect(shown()).toEqual(["a"]);
    },
  );
});

describe("a replacement while in flight", () => {
  test.each([true, false])(
    "is sent next, and alone is confirmed (first taken: %s)",
    async (taken) => {
      const { outbox, transport, sent, delivered, shown } = outboxRig();
      const answer = holdNext(transport.commit);
      await outbox.put(draftWork("old"));
      await pass();
      await outbox.put(draftWork("new"));
      answer(taken);
      await pass();
      expect([sent(), delivered(), shown()]).toEqual([[["old"], ["new"]], ["new"], []]);
    },
  );

  test("by another tab is not undone", async () => {
    const first = outboxRig();
    await first.saveOffline(draftWork("old"));
    const second = outboxRig(first.disk);
    await second.outbox.put(draftWork("new"));
    await pass(60_000);
    expect([first.sent(), second.sent(), first.shown()]).toEqual([[], [["new"]], []]);
  });
});

describe("an unreachable server", () => {
  test("is tried after 1, 2, 4 and up to 30 seconds, and from 1 again after a success", async () => {
    const { outbox, transport } = outboxRig();
    async function attemptsWithin(seconds, id) {
      const [start, attempts] = [Date.now(), []];
      transport.commit.mockImplementation(async () => {
        attempts.push((Date.now() - start) / 1000);
        throw new Error("offline");
      });
      await outbox.put(work(id));
      await pass(seconds * 1000);
      return attempts;
    }
    expect(await attemptsWithin(100, "a")).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
    transport.commit.mockReset();
    await outbox.flush();
    expect(await attemptsWithin(4, "b")).toEqual([0, 1, 3]);
  });

  test.each(["ready", "commit"])("that never answers %s is tried again", async (step) => {
    const { outbox, transport, shown } = outboxRig();
    holdNext(transport[step]);
    await outbox.put(work("a"));
    await pass(30_000);
    expect(shown()).toEqual(["a"]);
    await pass(1000);
    expect(shown()).toEqual([]);
  });
});

describe("a flush", () => {
  test("asked for during a failing one covers the caller's own work", async () => {
    const { outbox, transport, shown } = outboxRig();
    const answer = holdNext(transport.commit);
    await outbox.put(work("a"));
    await pass();
    await outbox.put(work("b"));
    const leftAfterFlush = outbox.flush().then(shown);
    answer(Promise.reject(new Error("offline")));
    expect(await leftAfterFlush).toEqual([]);
  });

  test("waits for its other batches when one fails", async () => {
    const { outbox, transport, saveOffline, shown } = outboxRig();
    await saveOffline(work("a"), work("b", { storeId: "oak" }));
    transport.commit.mockRejectedValueOnce(new Error("offline"));
    const answer = holdNext(transport.commit);
    const leftAfterFlush = outbox.flush().then(shown);
    await pass();
    answer(true);
    expect(await leftAfterFlush).toEqual(["a"]);
  });
});

test.each([true, false])(
  "once closed, a late reply (%s) changes and sends nothing",
  async (taken) => {
    const { outbox, transport, disk, sent, delivered } = outboxRig();
    const answer = holdNext(transport.commit);
    await outbox.put(work("a"));
    await pass();
    const before = [...disk.rows];
    outbox.close();
    answer(taken);
    await pass(600_000);
    expect([[...disk.rows], sent(), delivered()]).toEqual([before, [["a"]], []]);
    expect(transport.refreshToken).not.toHaveBeenCalled();
  },
);
