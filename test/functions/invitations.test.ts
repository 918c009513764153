import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { expect, test, vi } from "vitest";
import { removeAccess } from "@/domain/access";
import { createOrganisation } from "@/domain/account";
import { DAY } from "@/domain/calendar";
import { AppError, errorMessage } from "@/domain/errors";
import {
  acceptInvitation,
  findMyInvitations,
  invitationSchema,
  invitePeople,
  resendInvitation,
  revokeInvitation,
} from "@/domain/invitation";
import { LIMITS } from "@/domain/limits";
import { describeLink, redeemLink, requestLink } from "@/domain/signInLink";
import { forgetAddress } from "../../functions/src/accounts/forgetAddress";
import {
  INVITATIONS_PER_ADDRESS,
  INVITATIONS_PER_ORG,
  inviteAgain,
  inviteAll,
} from "../../functions/src/accounts/inviting";
import { links } from "../../functions/src/accounts/links";
import { derivedId } from "../../functions/src/platform/database";
import { spendAllowance } from "../../functions/src/platform/rateLimit";
import { freshEmail, records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { followLink, unprovedAccount } from "../support/links";
import { latestSecret, mailTo } from "../support/mail";
import { footprint, stored } from "../support/server";

const FOUNDING = {
  displayName: "Robin",
  organisationName: "Robin's Grill",
  timezone: "US/Eastern",
};
const visitor = await clientFor();
const codeOf = async (client, call, input) => (await client.refusal(call, input))?.code;
const tryToJoin = (email) =>
  codeOf(visitor, redeemLink, { secret: latestSecret(email), displayName: "Robin" });

/** A new chain whose admin has invited one inspector. */
async function invited(email = freshEmail()) {
  const chain = await seedChain({ presets: [] });
  const admin = await clientFor(chain.admin);
  const request = { emails: [email], role: "inspector", storeIds: [chain.store.id] };
  await admin.call(invitePeople, request);
  const [{ id: invitationId }] = await chain.all("invitations");
  return { chain, admin, request, email, invitationId };
}

test("several are invited at once, once each, and members are left as they are", async () => {
  const { chain, admin, request, email } = await invited();
  const [other, member, sentFrom] = [freshEmail(), chain.inspector.email, Date.now()];
  const emails = [email, other, other.toUpperCase(), member];
  expect(await admin.call(invitePeople, { ...request, emails, role: "manager" })).toEqual({
    invited: [email, other],
    members: [member],
    failed: [],
  });
  expect([email, other, member].map((each) => mailTo(each).length)).toEqual([2, 1, 0]);
  expect(mailTo(other)[0].text).toContain(
    "Ada Admin has invited you to join Test Grill as a manager.",
  );
  const invitations = (await chain.all("invitations")).map((each) => invitationSchema.parse(each));
  expect(invitations).toMatchObject([{ role: "manager" }, { role: "manager" }]);
  expect(invitations[0].expiresAt - 7 * DAY).toSatisfy((at) => at >= sentFrom && at <= Date.now());
});

test("the link joins with the invitation's role and stores, and then every copy is spent", async () => {
  const { chain, admin, request, email, invitationId } = await invited();
  const first = { secret: latestSecret(email) };
  expect(await visitor.refusal(redeemLink, first)).toMatchObject({ field: "displayName" });
  expect(await codeOf(visitor, describeLink, first)).toBeUndefined();
  await admin.call(resendInvitation, { invitationId });

  const { uid, claims, password } = await followLink(email, " Robin ");
  const place = { orgId: chain.orgId, role: "inspector", email };
  expect({ claims, password }).toMatchObject({ claims: place, password: "none" });
  const { storeIds } = request;
  expect(await stored("users", uid)).toMatchObject({ ...place, storeIds, displayName: "Robin" });
  expect(await codeOf(visitor, describeLink, first)).toBe("link-spent");
  for (const call of [resendInvitation, revokeInvitation])
    expect(await codeOf(admin, call, { invitationId })).toBe("conflict");
});

test.each([
  ["revoked", ({ admin, invitationId }) => admin.call(revokeInvitation, { invitationId })],
  [
    "revoked while it is resent",
    async ({ chain, admin, invitationId }) => {
      const sendMail = () => admin.call(revokeInvitation, { invitationId });
      const services = { appUrl: () => "https://app.example.test/", messenger: { sendMail } };
      const resending = inviteAgain(invitationId, { me: chain.admin, now: Date.now(), services });
      await expect(resending).rejects.toMatchObject({ code: "conflict" });
    },
  ],
  [
    "expired",
    ({ invitationId }) => records("invitations").doc(invitationId).update({ expiresAt: 1 }),
  ],
  [
    "from a removed admin",
    ({ chain }) => records("users").doc(chain.admin.id).update({ disabled: true }),
  ],
  [
    "from a demoted admin",
    ({ chain }) => records("users").doc(chain.admin.id).update({ role: "manager" }),
  ],
])("an invitation that is %s admits nobody, and holds up no sign-up", async (_how, close) => {
  const scene = await invited();
  const { email, invitationId } = scene;
  await close(scene);
  expect(await tryToJoin(email)).toBe("invitation-closed");

  await visitor.call(requestLink, { email, purpose: "signIn" });
  const { client } = await followLink(email);
  const acceptance = { invitationId, displayName: "Robin" };
  expect(await codeOf(client, acceptInvitation, acceptance)).toBe("invitation-closed");
  expect(await client.call(createOrganisation, FOUNDING)).toEqual({ orgId: expect.any(String) });
});

test("another organisation's invitation or store is not found, and nothing is written", async () => {
  const [ours, theirs] = await Promise.all([invited(), invited()]);
  const traces = () => Promise.all([ours, theirs].map(({ chain }) => footprint(chain.orgId)));
  const before = await traces();
  const email = freshEmail();
  const storeIds = [ours.chain.store.id, theirs.chain.store.id];
  const input = {
    ...ours.request,
    emails: [email],
    storeIds,
    invitationId: theirs.invitationId,
    displayName: "Ada",
  };
  for (const call of [invitePeople, resendInvitation, revokeInvitation, acceptInvitation])
    expect(await codeOf(ours.admin, call, input), call.name).toBe("not-found");
  expect(await traces()).toEqual(before);
  expect([mailTo(email).length, mailTo(theirs.email).length]).toEqual([0, 1]);
});

test("a lapsed plan sends no invitation, and still revokes one", async () => {
  const { chain, admin, request, email, invitationId } = await invited();
  await chain.changeOrg({ entitledUntil: Date.now() - 1 });
  expect(await codeOf(admin, invitePeople, request)).toBe("plan-lapsed");
  expect(await codeOf(admin, resendInvitation, { invitationId })).toBe("plan-lapsed");
  expect(mailTo(email)).toHaveLength(1);
  await admin.call(revokeInvitation, { invitationId });
  expect(await stored("invitations", invitationId)).toMatchObject({ status: "revoked" });
});

test("a mail that fails or passes a limit leaves no invitation, and the rest go", async () => {
  const { chain, admin, request, email } = await invited();
  const [good, bouncing, pestered, now] = [freshEmail(), freshEmail(), freshEmail(), Date.now()];
  await spendAllowance(INVITATIONS_PER_ADDRESS, pestered, now, INVITATIONS_PER_ADDRESS.most);
  const sendMail = async ({ to }) => to === bouncing && Promise.reject(new AppError("mail-failed"));
  const inviteFrom = (appUrl, emails) =>
    inviteAll(
      { ...request, emails },
      { me: chain.admin, now, services: { appUrl: () => appUrl, messenger: { sendMail } } },
    );

  const outcome = await inviteFrom("https://app.example.test/", [bouncing, good, pestered]);
  expect(outcome.invited).toEqual([good]);
  expect(Object.fromEntries(outcome.failed.map(Object.values))).toEqual({
    [bouncing]: errorMessage("mail-failed"),
    [pestered]: "Too many invitations to this address. Try again in 1 h.",
  });
  expect((await inviteFrom("", [freshEmail()])).failed[0].message).toContain("must set APP_URL");
  const listed = (await chain.all("invitations")).map((invitation) => invitation.email);
  expect(listed.sort()).toEqual([email, good].sort());

  await spendAllowance(INVITATIONS_PER_ORG, chain.orgId, now, INVITATIONS_PER_ORG.most - 5);
  expect(await codeOf(admin, invitePeople, request)).toBe("too-many-attempts");
});

test("a mail server that is down is not tried for the whole of a long list", async () => {
  const { admin: me, all } = await seedChain({ presets: [] });
  const emails = Array.from({ length: LIMITS.invitationsAtOnce }, () => freshEmail());
  const sendMail = vi.fn().mockRejectedValue(new AppError("mail-failed"));
  const services = { appUrl: () => "https://app.example.test", messenger: { sendMail } };
  const { failed } = await inviteAll(
    { emails, role: "admin", storeIds: [] },
    { me, services, now: Date.now() },
  );
  expect([failed.length, sendMail.mock.calls.length]).toEqual([50, 5]);
  expect(await all("invitations")).toEqual([]);
});

test("an invitee who signs up without the link is told, but joins only with proof", async () => {
  const { chain, email, invitationId } = await invited();
  const { uid, client: unproved } = await unprovedAccount(email);
  const acceptance = { invitationId, displayName: "Robin" };
  expect(await unproved.call(createOrganisation, FOUNDING)).toEqual({ orgId: null });
  expect(await unproved.call(findMyInvitations, {})).toEqual({ invited: true, offers: [] });
  expect(await codeOf(unproved, acceptInvitation, acceptance)).toBe("not-found");
  expect(await stored("users", uid)).toBeUndefined();

  await visitor.call(requestLink, { email, purpose: "signIn" });
  const { client } = await followLink(email);
  expect((await client.call(findMyInvitations, {})).offers).toEqual([
    { invitationId, organisationName: "Test Grill", role: "inspector" },
  ]);
  await client.call(acceptInvitation, acceptance);
  await client.call(acceptInvitation, { ...acceptance, displayName: "A repeat" });
  expect(await stored("users", uid)).toMatchObject({ orgId: chain.orgId, displayName: "Robin" });
});

test("an invitee may found their own, and leave it for the invitation while it is empty", async () => {
  const { chain, email } = await invited();
  const { client } = await unprovedAccount(email);
  const { orgId } = await client.call(createOrganisation, { ...FOUNDING, despiteInvitation: true });
  const org = records("organisations").doc(orgId);
  await org.update({ plan: "pro" });
  expect(await tryToJoin(email)).toBe("already-member");
  await org.update({ plan: "trial" });
  for (const held of [records("stores").doc(), records("users").doc()]) {
    await held.set({
      ...(held.parent.id === "users" ? chain.inspector : chain.store),
      id: held.id,
      orgId,
    });
    expect(await tryToJoin(email)).toBe("already-member");
    await held.delete();
  }
  for (const name of ["foodLimits", "coachNotes", "subscriptions"])
    await getFirestore().collection(name).add({ orgId });

  const { joining } = await visitor.call(describeLink, { secret: latestSecret(email) });
  expect(joining).toMatchObject({ closes: "Robin's Grill", displayName: "Robin" });
  const { claims } = await followLink(email, "Robin");
  expect(claims).toMatchObject({ orgId: chain.orgId, role: "inspector" });
  expect(await footprint(orgId)).toEqual({});
});

test("someone from another chain joins only once their access there is removed", async () => {
  const earlier = await seedChain({ presets: [] });
  const { id: userId, email } = earlier.inspector;
  const { chain } = await invited(email);
  expect(await tryToJoin(email)).toBe("already-member");

  await (await clientFor(earlier.admin)).call(removeAccess, { userId });
  expect(await followLink(email, "Ivy")).toMatchObject({
    uid: userId,
    claims: { orgId: chain.orgId },
  });
  expect([await getAuth().getUser(userId), await stored("users", userId)]).toMatchObject([
    { disabled: false },
    { disabled: false, storeIds: [chain.store.id] },
  ]);
});

test("forgetting an address leaves no invitation, link or tally of it", async () => {
  const { email } = await invited();
  const queries = [
    records("invitations").where("email", "==", email),
    links().where("email", "==", email),
    getFirestore().collection("rateLimits").where("subjectKey", "==", derivedId(email)),
  ];
  const counts = () => Promise.all(queries.map(async (query) => (await query.get()).size));
  expect(await counts()).toEqual([1, 1, 1]);
  await forgetAddress(email);
  expect(await counts()).toEqual([0, 0, 0]);
});
