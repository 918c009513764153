import { range } from "es-toolkit/math";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { memoryServer } from "./memoryServer";
import { runSchedule } from "./schedule";

beforeEach(() => void vi.setSystemTime(Date.UTC(2027, 0, 8)));
afterEach(() => void vi.useRealTimers());

async function play(seeds, sabotage?) {
  let saved = 0;
  for (const seed of seeds)
    saved += (await runSchedule(seed, memoryServer(), sabotage)).filter(
      (entry) => entry.saved,
    ).length;
  return saved;
}

test.each([1, 251, 501, 751])("250 schedules from seed %i lose nothing", async (first) => {
  expect(await play(range(first, first + 250))).toBeGreaterThan(2500);
});

const withTransport =
  (change) =>
  ({ transport }) => ({ transport: { ...transport, ...change(transport) } });
const withShelf =
  (change) =>
  ({ shelf }) => ({ shelf: { ...shelf, ...change(shelf) } });
const underNewId = (write) => ({
  ...write,
  record: { ...write.record, id: `${write.record.id}-again` },
});

test.each([
  [
    "takes no reply for an acknowledgement",
    /Lost/,
    withTransport(({ commit }) => ({ commit: (writes) => commit(writes).catch(() => true) })),
  ],
  [
    "takes every refusal for a repeat",
    /Lost/,
    withTransport(() => ({ diagnose: async () => null })),
  ],
  [
    "never refreshes its token",
    /Lost|Stuck/,
    withTransport(() => ({ refreshToken: async () => {} })),
  ],
  [
    "resends under a new id",
    /Duplicate/,
    withTransport(({ commit }) => ({
      commit: (writes) =>
        commit(writes).catch(async (error) => {
          await commit(writes.map(underNewId));
          throw error;
        }),
    })),
  ],
  [
    "hides a full disk",
    /Lost/,
    withShelf(({ write }) => ({ write: (id, unit) => write(id, unit).catch(() => {}) })),
  ],
  [
    "takes a failed read as empty",
    /Lost/,
    withShelf(({ read }) => ({ read: (id) => read(id).catch(() => null) })),
  ],
  [
    "forgets dependencies at a restart",
    /Out of order/,
    withShelf(({ write }) => ({ write: (id, unit) => write(id, { ...unit, after: [] }) })),
  ],
  [
    "cannot tell a replacement from what it sent",
    /Lost|Disagrees/,
    () => ({ newRevision: () => "same" }),
  ],
])("catches an outbox that %s", async (_, complaint, sabotage) => {
  await expect(play(range(1, 1001), sabotage)).rejects.toThrow(complaint);
});
