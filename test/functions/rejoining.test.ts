import { beforeEach, expect, test } from "vitest";
import { changeAccess, removeAccess, restoreAccess } from "@/domain/access";
import { invitePeople, resendInvitation } from "@/domain/invitation";
import { redeemLink } from "@/domain/signInLink";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { followLink } from "../support/links";
import { latestSecret } from "../support/mail";
import { stored } from "../support/server";

const visitor = await clientFor();

// Each test begins with an inspector who was removed, and then invited back as an admin.
let admin, userId, email, invitationId;
const inviteAs = (role) => admin.call(invitePeople, { emails: [email], role, storeIds: [] });
beforeEach(async () => {
  const chain = await seedChain({ presets: [] });
  admin = await clientFor(chain.admin);
  ({ id: userId, email } = chain.inspector);
  await admin.call(removeAccess, { userId });
  await inviteAs("admin");
  [{ id: invitationId }] = await chain.all("invitations");
});

async function expectLinkRefused() {
  const redemption = { secret: latestSecret(email), displayName: "Ivy" };
  expect((await visitor.refusal(redeemLink, redemption))?.code).toBe("invitation-closed");
}

test("only an invitation sent after the last removal lets someone back in", async () => {
  await admin.call(restoreAccess, { userId });
  const onceRestored = await stored("invitations", invitationId);
  await admin.call(removeAccess, { userId });
  await expectLinkRefused();
  expect(onceRestored.status).toBe("revoked");

  await inviteAs("manager");
  await followLink(email, "Ivy");
  expect(await stored("users", userId)).toMatchObject({ disabled: false, role: "manager" });
});

test("an invitation does not outrank a role given after it", async () => {
  await admin.call(changeAccess, { userId, role: "inspector", storeIds: [] });
  await expectLinkRefused();
});

test("an invitation left pending to a member changes no role", async () => {
  await records("users").doc(userId).update({ disabled: false });
  await followLink(email, "Ivy");
  expect(await stored("users", userId)).toMatchObject({ role: "inspector" });
});

test("an invitation left pending through a removal is closed until it is sent again", async () => {
  for (const disabled of [false, true]) await records("users").doc(userId).update({ disabled });
  await expectLinkRefused();

  await admin.call(resendInvitation, { invitationId });
  await followLink(email, "Ivy");
  expect(await stored("users", userId)).toMatchObject({ disabled: false, role: "admin" });
});
