import { range } from "es-toolkit/math";
import { expect, test, vi } from "vitest";
import { list } from "../../functions/src/platform/database";
import { loadReport } from "../../functions/src/reports/loadReport";

// Storing 50,000 actions would slow every other test, so a query is reduced to its terms.
vi.mock("../../functions/src/platform/database", () => {
  const query = (terms) => ({
    terms,
    where: (field, _is, value) => query({ ...terms, [field]: value }),
    limit: (most) => query({ ...terms, most }),
  });
  return { recordsOfOrg: (name) => query({ name }), onlyFields: (whole) => whole, list: vi.fn() };
});

const NOW = Date.UTC(2026, 2, 15);
const STORE = { id: "elm", name: "Elm Street", code: "ELM", archived: false };

function reportAmong(actionsByStatus) {
  list.mockImplementation(async ({ terms: { name, status, most = Infinity } }) =>
    name === "stores"
      ? [STORE]
      : range(Math.min(actionsByStatus[status] ?? 0, most)).map((index) => ({
          ...{ id: `${status}-${index}`, storeId: STORE.id, assigneeId: "ada", status },
          ...{ createdAt: NOW - 2, dueAt: NOW - 1 },
        })),
  );
  const march = { from: "2026-03-01", to: "2026-03-15" };
  return loadReport({ orgId: "grill", storeIds: null }, march, NOW);
}

test("the server's report counts each of 50,000 unresolved actions", async () => {
  const { overdueActions } = await reportAmong({ open: 30_000, acknowledged: 20_000 });
  expect(overdueActions).toHaveLength(50_000);
});

test.each([{ open: 30_000, acknowledged: 20_001 }, { open: Infinity }])(
  "the server refuses a report of %o",
  async (actionsByStatus) => {
    await expect(reportAmong(actionsByStatus)).rejects.toThrow("up to 50,000 unresolved actions");
  },
);
