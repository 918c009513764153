import { countBy } from "es-toolkit/array";
import { getAuth } from "firebase-admin/auth";
import { expect, test } from "vitest";
import { createOrganisation, restoreClaims } from "@/domain/account";
import { DAY } from "@/domain/calendar";
import { organisationSchema } from "@/domain/organisation";
import { userSchema } from "@/domain/people";
import { STARTER_QUESTIONS } from "@/domain/starterTemplate";
import { LANES, timerTargetId } from "@/domain/timing";
import { seedAccount } from "../../dev/sample/seeding";
import { freshEmail, records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { footprint, stored } from "../support/server";

const FOUNDING = { displayName: " Ada ", organisationName: "Test Grill", timezone: "US/Eastern" };
const claimsOf = async ({ auth }) => (await auth.currentUser.getIdTokenResult(true)).claims;

async function signUp() {
  const account = await seedAccount(freshEmail());
  return { ...account, client: await clientFor(account) };
}

test("founding gives a 14-day trial, an admin, claims and the defaults, whatever else is sent", async () => {
  const { uid, email, client } = await signUp();
  const { orgId } = await client.call(createOrganisation, { ...FOUNDING, plan: "pro" });

  const org = organisationSchema.parse(await stored("organisations", orgId));
  const trialEndsAt = org.createdAt + 14 * DAY;
  expect(org).toMatchObject({
    plan: "trial",
    timezone: "America/New_York",
    trialEndsAt,
    entitledUntil: trialEndsAt,
  });
  expect(userSchema.parse(await stored("users", uid))).toMatchObject({
    orgId,
    email,
    displayName: "Ada",
    role: "admin",
  });
  expect(await claimsOf(client)).toMatchObject({ orgId, role: "admin" });
  expect((await stored("templateVersions", org.templateVersionId)).items).toEqual(
    STARTER_QUESTIONS,
  );
  const targets = await Promise.all(
    LANES.map((lane) => stored("timerTargets", timerTargetId(orgId, lane))),
  );
  expect(targets.map((target) => target.targetSeconds)).toEqual([240, 90, 300]);
  expect(countBy(Object.keys(await footprint(orgId)), (path) => path.split("/")[0])).toMatchObject({
    checklistTemplates: 2,
    templateItems: STARTER_QUESTIONS.length,
  });
});

test("two requests at once found one organisation", async () => {
  const { uid, client } = await signUp();
  const found = () => client.call(createOrganisation, { ...FOUNDING, organisationName: uid });
  const [first, second] = await Promise.all([found(), found()]);
  expect(second).toEqual(first);
  expect((await records("organisations").where("name", "==", uid).get()).size).toBe(1);
});

test.each([createOrganisation, restoreClaims])(
  "$name finishes a sign-up cut off before the claims, and changes nothing else",
  async (call) => {
    const { uid, client } = await signUp();
    const { orgId } = await client.call(createOrganisation, FOUNDING);
    await getAuth().setCustomUserClaims(uid, null);
    const before = await footprint(orgId);

    await client.call(call, { ...FOUNDING, organisationName: "Another" });
    expect(await claimsOf(client)).toMatchObject({ orgId, role: "admin" });
    expect(await footprint(orgId)).toEqual(before);
  },
);

test("a member who founds again stays what and where they are", async () => {
  const { orgId, inspector } = await seedChain();
  const client = await clientFor(inspector);
  expect(await client.call(createOrganisation, FOUNDING)).toEqual({ orgId });
  expect(await claimsOf(client)).toMatchObject({ orgId, role: "inspector" });
});

test("an account without an organisation has no claims to restore", async () => {
  const { client } = await signUp();
  expect(await client.refusal(restoreClaims, {})).toMatchObject({ code: "not-found" });
});
