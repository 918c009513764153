import { range } from "es-toolkit/math";
import { expect, test } from "vitest";
import { creation } from "./support/collections";
import {
  admin,
  author,
  canGet,
  canList,
  canWrite,
  IN_ORG,
  manager,
  member,
  newcomer,
  org,
  otherStore,
  seed,
  store,
} from "./support/world";

test.each([
  { role: "admin" },
  { storeIds: [otherStore.id] },
  { orgId: "rival" },
  { disabled: true },
  { email: "other@example.test" },
  { deletionRequestedAt: 1 },
  { mutedAlerts: ["flag"] },
  { displayName: " " },
])("neither a person nor their admin can set %j", async (fields) => {
  for (const caller of [author, admin])
    expect(await canWrite(caller, ["users", { id: author.id, ...fields }])).toBe(false);
});

test.each([{ plan: "pro" }, { entitledUntil: 9e12 }])("an admin cannot set %j", async (fields) => {
  expect(await canWrite(admin, ["organisations", { id: org.id, ...fields }])).toBe(false);
});

test("a new account can learn that it has no user document, but cannot make one", async () => {
  expect(await canGet(newcomer, "users", newcomer.id)).toBe(true);
  expect(await canWrite(newcomer, ["users", newcomer])).toBe(false);
});

test.each([
  ["disabling", { disabled: true }],
  ["unassigning", { storeIds: [] }],
])("%s takes effect at once, on the person's own draft too", async (id, change) => {
  const person = member(id, "manager");
  const [write] = creation("inspections", { person });
  await seed(["users", person]);
  expect(await canWrite(person, write)).toBe(true);

  await seed(["users", { id, ...change }]);
  expect(await canGet(person, "inspections", write[1].id)).toBe(false);
  expect(await canWrite(person, ["inspections", { ...write[1], deviceAt: 1 }])).toBe(false);
  expect(await canWrite(person, ["users", person])).toBe(false);
  expect(await canGet(person, "users", id)).toBe(true);
});

test.each([
  ["tempLogs", "storeId"],
  ["stores", "id"],
])("a query of %s may name 30 stores, if all are the caller's", async (name, field) => {
  const storeIds = range(200).map((number) => `store${number}`);
  const district = member("district", "manager", { storeIds });
  await seed(["users", district]);
  const canName = (ids) => canList(district, name, IN_ORG, [field, "in", ids]);
  expect(await canName(storeIds.slice(-30))).toBe(true);
  expect(await canName([storeIds[0], store.id])).toBe(false);
});

test.each(["stores", "actions", "inspections"])(
  "only an admin lists %s without naming stores",
  async (name) => {
    const canListAll = (person) => canList(person, name, IN_ORG);
    expect(await Promise.all([admin, manager].map(canListAll))).toEqual([true, false]);
  },
);
