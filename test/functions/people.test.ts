import { getAuth } from "firebase-admin/auth";
import { doc, getDoc } from "firebase/firestore/lite";
import { beforeEach, expect, test } from "vitest";
import { changeAccess, deleteRemovedPerson, removeAccess, restoreAccess } from "@/domain/access";
import { manualRaise } from "../support/builders";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { footprint, stored } from "../support/server";

let chain, admin;
beforeEach(async () => {
  chain = await seedChain({ presets: [] });
  admin = await clientFor(chain.admin);
});

const access = (person, role, ...stores) => ({
  userId: person.id,
  role,
  storeIds: stores.map(({ id }) => id),
});
const sees = (client, store) =>
  getDoc(doc(client.reader, "stores", store.id)).then(
    () => true,
    ({ code }) => code,
  );
const codeOf = async (client, call, input) => (await client.refusal(call, input))?.code ?? null;

test("a new role and new stores hold at once, on a token from before", async () => {
  const oak = await chain.addStore("Oak Avenue");
  const ivy = await clientFor(chain.inspector);
  await admin.call(changeAccess, access(chain.inspector, "manager", oak, oak));
  expect([await sees(ivy, oak), await sees(ivy, chain.store)]).toEqual([true, "permission-denied"]);
  expect(await stored("users", chain.inspector.id)).toEqual({
    ...chain.inspector,
    role: "manager",
    storeIds: [oak.id],
  });
  expect((await getAuth().getUser(chain.inspector.id)).customClaims.role).toBe("manager");

  await admin.call(changeAccess, access(chain.inspector, "admin"));
  await ivy.call(changeAccess, access(chain.admin, "inspector"));
  expect(await codeOf(admin, changeAccess, access(chain.admin, "admin"))).toBe("admins-only");
});

test("removal shuts out an old token and hands over open actions, until access is restored", async () => {
  const ivy = await clientFor(chain.inspector);
  const raise = manualRaise(chain.admin, chain.store, chain.inspector);
  const assignee = async () => (await stored("actions", raise.actionId))?.assigneeId;
  await admin.write(["actionEvents", raise]);
  await expect.poll(assignee).toBe(chain.inspector.id);

  await admin.call(removeAccess, { userId: chain.inspector.id });
  expect(await sees(ivy, chain.store)).toBe("permission-denied");
  await expect.poll(assignee).toBe(chain.manager.id);

  await admin.call(restoreAccess, { userId: chain.inspector.id });
  expect(await sees(ivy, chain.store)).toBe(true);
});

test("the last admin is neither demoted nor removed, and a removed admin does not count", async () => {
  await admin.call(removeAccess, { userId: (await chain.addPerson("admin", [])).id });
  const before = await footprint(chain.orgId);
  expect(await codeOf(admin, changeAccess, access(chain.admin, "manager"))).toBe("last-admin");
  expect(await codeOf(admin, removeAccess, { userId: chain.admin.id })).toBe("last-admin");
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("of two admins who step down at once, one stays", async () => {
  const partner = await chain.addPerson("admin", []);
  const partnerClient = await clientFor(partner);
  const codes = await Promise.all([
    codeOf(admin, changeAccess, access(chain.admin, "manager")),
    codeOf(partnerClient, changeAccess, access(partner, "manager")),
  ]);
  expect(codes.filter(Boolean)).toEqual(["last-admin"]);
  expect((await chain.all("users")).filter(({ role }) => role === "admin")).toHaveLength(1);
});

test("another organisation's people and stores are not found, and nothing is written", async () => {
  const rival = await seedChain({ presets: [] });
  const traces = () => Promise.all([footprint(chain.orgId), footprint(rival.orgId)]);
  const before = await traces();
  for (const [call, input] of [
    [changeAccess, access(rival.manager, "inspector")],
    [changeAccess, access(chain.manager, "manager", chain.store, rival.store)],
    [changeAccess, access(chain.manager, "manager", { id: "nowhere" })],
    [removeAccess, { userId: rival.manager.id }],
    [restoreAccess, { userId: rival.manager.id }],
    [deleteRemovedPerson, { userId: rival.manager.id }],
  ])
    expect(await codeOf(admin, call, input), call.name).toBe("not-found");
  expect(await traces()).toEqual(before);
});

test("a lapsed plan lets access be taken away, but not given", async () => {
  await chain.changeOrg({ entitledUntil: 0 });
  const ivy = { userId: chain.inspector.id };
  await admin.call(changeAccess, access(chain.manager, "inspector"));
  await admin.call(removeAccess, ivy);
  expect(await codeOf(admin, changeAccess, access(chain.manager, "admin"))).toBe("plan-lapsed");
  expect(await codeOf(admin, restoreAccess, ivy)).toBe("plan-lapsed");
});
