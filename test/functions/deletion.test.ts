import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { beforeEach, expect, test } from "vitest";
import {
  deleteRemovedPerson,
  deleteUnusedAccount,
  removeAccess,
  requestDeletion,
  restoreAccess,
} from "@/domain/access";
import { acceptInvitation, invitePeople } from "@/domain/invitation";
import { nameOf } from "@/domain/people";
import { requestLink } from "@/domain/signInLink";
import { seedAccount } from "../../dev/sample/seeding";
import { erasePeople } from "../../functions/src/people/erasure";
import { draft, reading } from "../support/builders";
import { freshEmail, records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { footprint, stored } from "../support/server";

const PLAIN = { successorId: null, closeOrganisation: false };

let chain, admin;
beforeEach(async () => {
  chain = await seedChain({ presets: ["cooler"] });
  admin = await clientFor(chain.admin);
});

const invite = (email) =>
  admin.call(invitePeople, { emails: [email], role: "inspector", storeIds: [chain.store.id] });

async function everyAccount(pageToken?) {
  const page = await getAuth().listUsers(1000, pageToken);
  return [...page.users, ...(page.pageToken ? await everyAccount(page.pageToken) : [])];
}

/** Auth, and each Firestore collection, that holds this text in an id or a field. */
async function placesHolding(text) {
  const collections = await getFirestore().listCollections();
  const places = await Promise.all(
    collections.map(async (collection) => [
      collection.id,
      (await collection.get()).docs.map((document) => [document.id, document.data()]),
    ]),
  );
  return [["Auth", await everyAccount()], ...places]
    .filter(([, content]) => JSON.stringify(content).includes(text))
    .map(([name]) => name);
}

test("a request disables at once, and erasure leaves the records but no name or address", async () => {
  // Both the address and the name hold this, so one search finds either.
  const surname = randomUUID();
  const account = await seedAccount(freshEmail(surname));
  await invite(account.email);
  const leaver = await clientFor(account);
  const [{ id: invitationId }] = await chain.all("invitations");
  await leaver.call(acceptInvitation, { invitationId, displayName: `Lee ${surname}` });
  await leaver.call(requestLink, { email: account.email, purpose: "signIn" });
  await leaver.auth.currentUser.getIdToken(true);
  const lee = await stored("users", account.uid);
  const log = reading(lee, chain.store, chain.cooler);
  await leaver.write(["tempLogs", log], ["inspections", draft(lee, chain.store, "version")]);

  await leaver.call(requestDeletion, PLAIN);
  await expect(clientFor(lee)).rejects.toMatchObject({ code: "auth/user-disabled" });
  await expect(
    leaver.write(["tempLogs", reading(lee, chain.store, chain.cooler)]),
  ).rejects.toMatchObject({ code: "permission-denied" });
  expect((await admin.refusal(restoreAccess, { userId: lee.id })).code).toBe("not-found");
  expect(await placesHolding(surname)).toEqual(["Auth", "invitations", "signInLinks", "users"]);

  await erasePeople.run();
  expect(await placesHolding(surname)).toEqual([]);
  expect(await stored("tempLogs", log.id)).toMatchObject({ userId: lee.id, enteredValue: 38 });
  expect(await chain.all("inspections")).toEqual([]);
  expect(nameOf(await stored("users", lee.id))).toBe("Removed user");
});

test("an erasure that stopped short is finished by the next run, and a repeat writes nothing", async () => {
  await (await clientFor(chain.inspector)).call(requestDeletion, PLAIN);
  await getAuth().deleteUser(chain.inspector.id);
  await erasePeople.run();
  expect(await stored("users", chain.inspector.id)).toMatchObject({ email: "", displayName: "" });
  const before = await footprint(chain.orgId);
  await erasePeople.run();
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("the last admin leaves only by naming an active colleague, even on a lapsed plan", async () => {
  const rival = await seedChain({ presets: [] });
  await chain.changeOrg({ entitledUntil: 0 });
  await admin.call(removeAccess, { userId: chain.inspector.id });
  const traces = () => Promise.all([footprint(chain.orgId), footprint(rival.orgId)]);
  const before = await traces();
  for (const [successorId, code] of [
    [null, "last-admin"],
    [chain.admin.id, "last-admin"],
    [chain.inspector.id, "last-admin"],
    [rival.manager.id, "not-found"],
  ]) {
    const request = { successorId, closeOrganisation: true };
    expect(await admin.refusal(requestDeletion, request)).toMatchObject({ code });
  }
  expect(await traces()).toEqual(before);

  await admin.call(requestDeletion, { ...PLAIN, successorId: chain.manager.id });
  expect(await stored("users", chain.manager.id)).toMatchObject({ role: "admin", disabled: false });
  expect(await stored("users", chain.admin.id)).toMatchObject({ disabled: true });
});

test("a sole member must agree to close the organisation, which then keeps nobody's address", async () => {
  const invited = freshEmail("invited");
  await invite(invited);
  for (const { id } of [chain.manager, chain.inspector])
    await records("users").doc(id).update({ disabled: true });
  expect((await admin.refusal(requestDeletion, PLAIN)).code).toBe("sole-member");

  await admin.call(requestDeletion, { ...PLAIN, closeOrganisation: true });
  await erasePeople.run();
  expect(await stored("organisations", chain.orgId)).toMatchObject({
    name: "Closed organisation",
    plan: "lapsed",
  });
  expect((await chain.all("users")).map(({ email }) => email)).toEqual(["", "", ""]);
  expect(await chain.all("invitations")).toEqual([]);
});

test("an admin deletes someone's data only after removing their access", async () => {
  const ivy = { userId: chain.inspector.id };
  expect((await admin.refusal(deleteRemovedPerson, ivy)).code).toBe("conflict");
  await admin.call(removeAccess, ivy);
  await admin.call(deleteRemovedPerson, ivy);
  expect((await getAuth().getUser(ivy.userId)).disabled).toBe(true);
  await erasePeople.run();
  expect(await stored("users", ivy.userId)).toMatchObject({ email: "", displayName: "" });
});

test("erasure takes the drafts left in an earlier organisation", async () => {
  const earlier = await seedChain({ presets: [] });
  const left = { ...draft(chain.inspector, earlier.store, "version"), orgId: earlier.orgId };
  await records("inspections").doc(left.id).set(left);
  await (await clientFor(chain.inspector)).call(requestDeletion, PLAIN);
  await erasePeople.run();
  expect(await stored("inspections", left.id)).toBeUndefined();
});

test.each([
  [true, []],
  [false, [{ status: "pending" }]],
])(
  "a newcomer's account is deleted at once, with its invitations if verified: %s",
  async (emailVerified, left) => {
    const account = await seedAccount(freshEmail());
    await getAuth().updateUser(account.uid, { emailVerified });
    await invite(account.email);
    await (await clientFor(account)).call(deleteUnusedAccount, {});
    await expect(getAuth().getUser(account.uid)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
    expect(await chain.all("invitations")).toMatchObject(left);
    expect(await admin.refusal(deleteUnusedAccount, {})).toMatchObject({ code: "conflict" });
  },
);
