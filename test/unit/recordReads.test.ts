import { range } from "es-toolkit/math";
import { getDocsFromServer } from "firebase/firestore";
import { expect, test, vi } from "vitest";
import { PAGE, readRecords } from "@/services/recordReads";

// A query is reduced to its size and where it starts.
vi.mock("firebase/firestore", () => ({
  collection: () => ({}),
  query: (...parts) => Object.assign({}, ...parts),
  where: () => ({}),
  limit: (size) => ({ size }),
  startAfter: ({ position }) => ({ from: position + 1 }),
  getDocsFromServer: vi.fn(),
}));
vi.mock("@/lib/backend", () => ({ backend: () => ({}) }));

/** Reads from a server where every query finds this many records. */
function readAmong(found, request = {}) {
  getDocsFromServer.mockReset().mockImplementation(async ({ from = 0, size }) => ({
    docs: range(from, Math.min(from + size, found)).map((position) => ({
      position,
      data: () => position,
    })),
  }));
  return readRecords({ collection: "tempLogs", orgId: "grill", ...request });
}

test("a read of 100,000 records gives each once", async () => {
  const records = await readAmong(100_000);
  expect([records.length, new Set(records).size]).toEqual([100_000, 100_000]);
});

test.each([100_001, Infinity])("a read of %d is refused at the first too many", async (found) => {
  await expect(readAmong(found)).rejects.toMatchObject({ code: "over-limit" });
  const sizes = getDocsFromServer.mock.calls.map(([{ size }]) => size);
  expect(sizes).toEqual([...Array(100_000 / PAGE).fill(PAGE), 1]);
});

test("the limit is on the whole, where many stores take two queries", async () => {
  const request = { storeIds: range(31).map(String) };
  expect(await readAmong(50_000, request)).toHaveLength(100_000);
  await expect(readAmong(50_001, request)).rejects.toMatchObject({ code: "over-limit" });
});

test("a read with a limit of its own stops there, and is not refused", async () => {
  expect(await readAmong(Infinity, { limit: PAGE + 1 })).toEqual(range(PAGE + 1));
});
