import { createHash } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { expect, test, vi } from "vitest";
import { MINUTE } from "@/domain/calendar";
import { describeLink, LINK_LIFE, redeemLink, requestLink } from "@/domain/signInLink";
import { fieldOverrides } from "../../firestore.indexes.json";
import {
  links,
  LINKS_PER_ADDRESS,
  LINKS_PER_NETWORK,
  mailSignInLink,
} from "../../functions/src/accounts/links";
import { accountWith } from "../../functions/src/accounts/mailboxOwner";
import { inspectLink, spendLink } from "../../functions/src/accounts/redeeming";
import { spendAllowance } from "../../functions/src/platform/rateLimit";
import { freshEmail, records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { followLink, unprovedAccount } from "../support/links";
import { latestLink, latestSecret, mailTo } from "../support/mail";

const chain = await seedChain();
const visitor = await clientFor();
const SPENT = { code: "link-spent" };

async function askFor(email) {
  await visitor.call(requestLink, { email, purpose: "signIn" });
  return latestSecret(email);
}

test("a member, a removed person and a stranger get the same reply and the same mail", async () => {
  const removed = await chain.addPerson("inspector", []);
  await records("users").doc(removed.id).update({ disabled: true });
  const stranger = freshEmail();
  const texts = new Set();
  for (const email of [chain.admin.email, removed.email, stranger]) {
    const untidy = ` ${email.toUpperCase()} `;
    expect(await visitor.call(requestLink, { email: untidy, purpose: "password" })).toBeNull();
    texts.add(mailTo(email)[0].text.replace(latestSecret(email), ""));
  }
  expect(texts.size).toBe(1);
  expect(await accountWith(stranger)).toBeUndefined();
  expect(await visitor.refusal(redeemLink, { secret: latestSecret(removed.email) })).toMatchObject({
    code: "account-disabled",
  });
});

test("the secret travels in the fragment, and only its hash is kept, until it expires", async () => {
  const email = freshEmail();
  const secret = await askFor(email);
  expect(latestLink(email).split("#")[0]).toMatch(/\/link\?purpose=signIn$/);
  const { docs } = await links().where("email", "==", email).get();
  expect(docs.map(({ id }) => id)).toEqual([createHash("sha256").update(secret).digest("hex")]);
  expect(docs[0].data()).toEqual({ email, invitationId: null, expiresAt: expect.anything() });
  expect(await visitor.refusal(redeemLink, { secret: docs[0].id })).toMatchObject(SPENT);

  const tallies = (await getFirestore().collection("rateLimits").get()).docs;
  expect(JSON.stringify(tallies.map((tally) => [tally.id, tally.data()]))).not.toContain(email);
  for (const { ref } of [docs[0], tallies[0]]) {
    expect(fieldOverrides).toContainEqual(
      expect.objectContaining({
        collectionGroup: ref.parent.id,
        fieldPath: "expiresAt",
        ttl: true,
      }),
    );
  }
});

test("looking at a link does not spend it, and a member keeps their place and password", async () => {
  const { id, email, orgId } = chain.manager;
  const secret = await askFor(email);
  expect(await visitor.call(describeLink, { secret })).toEqual({ email, joining: null });
  expect(await followLink(email)).toMatchObject({
    uid: id,
    password: "unchanged",
    claims: { orgId, role: "manager" },
  });
  expect(await visitor.refusal(describeLink, { secret })).toMatchObject(SPENT);
  expect((await clientFor(chain.manager)).auth.currentUser.uid).toBe(id);
});

test("a link redeemed twice at once signs in once", async () => {
  const email = freshEmail();
  const secret = await askFor(email);
  const attempts = await Promise.allSettled([1, 2].map(() => spendLink({ secret }, Date.now())));
  expect(attempts.map(({ value, reason }) => value?.password ?? reason.code).sort()).toEqual([
    "link-spent",
    "none",
  ]);
  expect(await accountWith(email)).toMatchObject({ emailVerified: true });
});

test("a link expires", async () => {
  const email = freshEmail();
  const askedAt = Date.now();
  const secret = await askFor(email);
  expect(await inspectLink(secret, askedAt + LINK_LIFE - 1)).toMatchObject({ email });
  await expect(spendLink({ secret }, Date.now() + LINK_LIFE)).rejects.toMatchObject(SPENT);
});

test("proving the mailbox ends the password and sessions of whoever signed up with it", async () => {
  const { uid, email } = await unprovedAccount();
  // Revocation counts in whole seconds, which this test may not span, so the call is watched.
  const revoke = vi.spyOn(getAuth(), "revokeRefreshTokens");
  const grant = await spendLink({ secret: await askFor(email) }, Date.now());
  expect(grant.password).toBe("removed");
  expect(revoke.mock.calls).toEqual([[uid]]);
  await expect(clientFor({ email })).rejects.toMatchObject({ code: "auth/wrong-password" });
  expect(await accountWith(email)).toMatchObject({ uid, emailVerified: true });
});

test("an address gets only so many links, and its earlier ones still work", async () => {
  const email = freshEmail();
  const secret = await askFor(email);
  for (let asked = 1; asked < LINKS_PER_ADDRESS.most; asked++) await askFor(email);
  expect(await visitor.refusal(requestLink, { email, purpose: "password" })).toMatchObject({
    code: "too-many-attempts",
  });
  expect(mailTo(email)).toHaveLength(LINKS_PER_ADDRESS.most);
  expect(await visitor.refusal(redeemLink, { secret })).toBeNull();
});

test("a network gets only so many links, whatever the addresses", async () => {
  const call = { origin: freshEmail("network"), now: Date.now() };
  await spendAllowance(LINKS_PER_NETWORK, call.origin, call.now, LINKS_PER_NETWORK.most);
  await expect(mailSignInLink({ email: freshEmail(), purpose: "signIn" }, call)).rejects.toThrow(
    "Too many links from this network. Try again in 15 min.",
  );
});

test("a rate limit holds under uses at once, for one subject, until its time is up", async () => {
  const limit = { what: "questions", most: 2, per: 10 * MINUTE };
  const [subject, now] = [freshEmail(), Date.now()];
  const use = (at, who = subject) =>
    spendAllowance(limit, who, at).then(
      () => "allowed",
      ({ message }) => message,
    );
  expect((await Promise.all([use(now), use(now), use(now)])).sort()).toEqual([
    "Too many questions. Try again in 10 min.",
    "allowed",
    "allowed",
  ]);
  expect(await use(now, freshEmail())).toBe("allowed");
  expect(await use(now + limit.per - 1)).toBe("Too many questions. Try again in 1 min.");
  expect(await use(now + limit.per)).toBe("allowed");
});
