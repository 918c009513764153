import { range } from "es-toolkit/math";
import { expect, test, vi } from "vitest";
import { firestoreQueries } from "@/services/recordQuery";

vi.mock("@/lib/backend", () => ({ backend: () => ({}) }));
vi.mock("firebase/firestore", () => ({
  collection: () => [],
  where: (_field, _op, value) => [{ values: [value].flat() }],
  query: (...parts) => parts.flat(),
}));

const since = ["date", ">=", "2026-06-01"];
const until = ["date", "<=", "2026-06-30"];
const unresolved = ["status", "in", ["open", "acknowledged", "done"]];

test.each([[[]], [[since, until]], [[unresolved]], [[unresolved, since, until]]])(
  "each query for 100 stores is within Firestore's limits on alternatives and filters: %j",
  (where) => {
    const storeIds = range(100).map(String);
    const queries = firestoreQueries({ collection: "actions", orgId: "org", storeIds, where });
    for (const filters of queries) {
      const alternatives = filters.reduce((count, { values }) => count * values.length, 1);
      expect(alternatives).toBeLessThanOrEqual(30);
      expect(alternatives * filters.length).toBeLessThanOrEqual(98);
    }
    expect(queries.flatMap((filters) => filters.at(-1).values)).toEqual(storeIds);
  },
);
