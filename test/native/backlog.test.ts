import { range } from "es-toolkit/math";
import { SMALL_COMMIT } from "@/services/outbox/outboxUnit";
import { withMirrorsPaused } from "@/stores/createMirror";
import { useTempLogsStore } from "@/stores/useTempLogsStore";

const mockWatchers = new Set();
jest.mock("@/services/recordReads", () => ({
  watchRecords(_query, watcher) {
    mockWatchers.add(watcher);
    return () => mockWatchers.delete(watcher);
  },
}));

const writes = (collection, count) => range(count).map(() => ({ collection }));
const BACKLOG = writes("tempLogs", SMALL_COMMIT + 1);

const serverHolds = (...ids) =>
  mockWatchers.forEach((watcher) => watcher.onRecords(ids.map((id) => ({ id }))));
const shown = () => [...useTempLogsStore.getState().byId.keys()];

beforeEach(() => {
  useTempLogsStore.part.follow({ me: { orgId: "org" }, storeIds: ["elm"], today: "2026-03-02" });
  serverHolds("earlier");
});
afterEach(() => useTempLogsStore.part.close());

test("the readings stay as they were while a backlog is sent, then catch up", async () => {
  await withMirrorsPaused(BACKLOG, async () => serverHolds("earlier", "sent"));
  expect(shown()).toEqual(["earlier"]);
  serverHolds("earlier", "sent");
  expect(shown()).toEqual(["earlier", "sent"]);
});

test("they follow the server again after a backlog fails", async () => {
  const sending = withMirrorsPaused(BACKLOG, () => Promise.reject(new Error("Timed out")));
  await expect(sending).rejects.toThrow("Timed out");
  serverHolds("earlier", "later");
  expect(shown()).toEqual(["earlier", "later"]);
});

test("a backlog with few readings does not pause them", async () => {
  const mixed = [...writes("tempLogs", 25), ...writes("checklistTicks", 100)];
  await withMirrorsPaused(mixed, async () => serverHolds("earlier", "sent"));
  expect(shown()).toEqual(["earlier", "sent"]);
});

test("a reply that comes after sign-out starts no listener", async () => {
  await withMirrorsPaused(BACKLOG, async () => useTempLogsStore.part.close());
  expect(mockWatchers.size).toBe(0);
});
