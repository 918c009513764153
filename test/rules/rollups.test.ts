import { range } from "es-toolkit/math";
import { expect, test } from "vitest";
import { admin, canList, manager, member, org, otherStore, seed, store } from "./support/world";

// access.test.ts tries every kind of caller on one rollup. These are the queries that reports make.
test("a report's query is allowed only if all of its stores are the caller's", async () => {
  const storeIds = range(45).map((n) => `store${n}`);
  const district = member("district", "manager", { storeIds });
  await seed(["users", district]);
  const canReport = (person, orgId, stores?) =>
    canList(
      person,
      "rollups",
      ["orgId", "==", orgId],
      ["month", ">=", "2026-01"],
      ...(stores ? [["storeId", "in", stores]] : []),
    );

  expect(await canReport(admin, org.id)).toBe(true);
  expect(await canReport(admin, "rival")).toBe(false);
  expect(await canReport(manager, org.id)).toBe(false);
  expect(await canReport(manager, org.id, [store.id, otherStore.id])).toBe(false);
  expect(await canReport(district, org.id, storeIds.slice(0, 30))).toBe(true);
  expect(await canReport(district, org.id, storeIds.slice(30))).toBe(true);
});
