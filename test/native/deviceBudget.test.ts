import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { range, sumBy } from "es-toolkit/math";
import { draftWrite, withServerCopy } from "@/domain/draft";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { CACHE, openShelf } from "@/lib/deviceStorage";
import { createQueue } from "@/services/outbox/createQueue";
import { cacheEntry, withinBudget } from "@/stores/boundedCache";
import { SHIFT_PARTS } from "@/stores/shiftParts";
import { draft, photo } from "../support/builders";
import { offlineWeek, PHOTOS_IN_WEEK } from "../support/offlineWeek";

const MB = 1_000_000;
const ROOM = { web: 5 * 1024 * 1024, android: 6 * 1024 * 1024 };
const SPARE = 1 / 8;

// The ids are as long as real ones.
const manager = { id: "u".repeat(28), role: "manager" };
const store = { id: "s".repeat(20), orgId: "o".repeat(20), timezone: "UTC" };
const cooler = { id: "e".repeat(20), name: "Walk-in cooler", minC: 0, maxC: 5 };
const TEMPLATE_ID = "t".repeat(20);

async function bytesStored() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return sumBy(pairs, ([key, row]) => Buffer.byteLength(key + row));
}

async function fillCaches() {
  const plenty = range(10_000).map(() => ({ note: "冷蔵庫のドアが開いたままでした" }));
  const budgets = SHIFT_PARTS.flatMap(({ budgetKB }) => budgetKB ?? []);
  for (const [index, budgetKB] of budgets.entries()) {
    const records = withinBudget(plenty, budgetKB);
    expect(records.length).toBeLessThan(plenty.length);
    const kept = { records, syncedAt: Date.now(), storeId: store.id, whole: false };
    await cacheEntry(manager.id, `checklistLogs${index}`).write(kept);
  }
  return budgets.length;
}

async function answerLongestTemplate(queue) {
  const items = range(1000).map((index) => ({
    ...STARTER_QUESTIONS[index % STARTER_QUESTIONS.length],
    id: String(index).padStart(20, "i"),
  }));
  await openShelf(manager.id, "templates").write(TEMPLATE_ID, { id: TEMPLATE_ID, items });
  const failed = { result: "fail", note: "Seen on the line, and shown to the shift lead" };
  const answers = Object.fromEntries(
    items.map(({ id }, index) => [id, index % 10 ? { result: "pass" } : failed]),
  );
  const full = {
    ...withServerCopy(undefined, draft(manager, store, TEMPLATE_ID)),
    answers,
    unsent: answers,
  };
  await openShelf(manager.id, "drafts").write(full.id, full);
  const writes = [{ collection: "inspections", record: draftWrite(full) }];
  await queue.put({ id: full.id, label: "Inspection draft", writes, replaceable: true });
}

afterEach(() => AsyncStorage.clear());

test("full caches take at most 2 MB, in bytes and with their keys", async () => {
  await fillCaches();
  expect(await bytesStored()).toBeGreaterThan(1 * MB);
  expect(await bytesStored()).toBeLessThanOrEqual(2 * MB);
});

test("a week offline at ten times the usual load fits beside full caches and the longest draft", async () => {
  const caches = await fillCaches();
  const shelf = openShelf(manager.id, "outbox");
  const queue = createQueue({ shelf, newRevision: () => randomUUID().slice(-12), onChange() {} });
  const week = offlineWeek(
    { manager, store, cooler, equipment: Array(4).fill(cooler) },
    TEMPLATE_ID,
  );
  for (const work of week) await queue.put(work);
  for (const { id: workId, label } of week.slice(0, PHOTOS_IN_WEEK)) {
    const record = photo(manager, store, { ownerId: workId });
    const row = { id: record.id, label, record, confirmed: null, held: false, workId, form: null };
    await openShelf(manager.id, "photos").write(record.id, row);
  }
  await answerLongestTemplate(queue);

  await queue.load();
  expect(queue.list()).toHaveLength(3511);
  expect((await openShelf(manager.id, CACHE).readAll()).values).toHaveLength(caches);
  expect(await bytesStored()).toBeLessThanOrEqual((1 - SPARE) * Math.min(ROOM.web, ROOM.android));
});
