import { range } from "es-toolkit/math";
import { expect, test } from "vitest";
import {
  admin,
  allowed,
  databaseOf,
  manager,
  member,
  org,
  otherStore,
  seed,
  store,
} from "./support/world";

// access.test.ts tries every kind of caller on one rollup. These are the queries that reports make.
test("a report's query is allowed only if all of its stores are the caller's", async () => {
  const storeIds = range(45).map((n) => `store${n}`);
  const district = member("district", "manager", { storeIds });
  await seed(["users", district]);
  const canList = (person, orgId, stores?) => {
    const months = databaseOf(person)
      .collection("rollups")
      .where("orgId", "==", orgId)
      .where("month", ">=", "2026-01");
    const query = stores ? months.where("storeId", "in", stores) : months;
    return allowed(query.get({ source: "server" }));
  };

  expect(await canList(admin, org.id)).toBe(true);
  expect(await canList(admin, "rival")).toBe(false);
  expect(await canList(manager, org.id)).toBe(false);
  expect(await canList(manager, org.id, [store.id, otherStore.id])).toBe(false);
  expect(await canList(district, org.id, storeIds.slice(0, 30))).toBe(true);
  expect(await canList(district, org.id, storeIds.slice(30))).toBe(true);
});
