import { afterAll, describe, expect, test } from "vitest";
import { errorMessage } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { ROLES } from "@/domain/people";
import { seedAccount } from "../../dev/sample/seeding";
import { OPERATIONS } from "../../functions/src/subjects";
import { freshEmail, records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { footprint, stored } from "../support/server";

const HUGE_TEXT = "x".repeat(LIMITS.importBytes + 1);
const HUGE_LIST = Array(LIMITS.importRows * 2).fill("x");

const chain = await seedChain();
const account = await seedAccount(freshEmail());

/** Signed in as an admin, with a token that no longer tells the truth. */
async function formerAdmin(change) {
  const person = await chain.addPerson("admin", []);
  const client = await clientFor(person);
  await records("users").doc(person.id).update(change);
  return client;
}

const clients = {
  signedOut: await clientFor(),
  newcomer: await clientFor(account),
  inspector: await clientFor(chain.inspector),
  manager: await clientFor(chain.manager),
  admin: await clientFor(chain.admin),
  disabled: await formerAdmin({ disabled: true }),
  demoted: await formerAdmin({ role: "inspector" }),
  moved: await formerAdmin({ orgId: "elsewhere" }),
};

const noAccount = { signedOut: "signed-out", disabled: "account-disabled" };
const noMember = { ...noAccount, newcomer: "signed-out", moved: "signed-out" };
const REFUSED = {
  anyone: {},
  account: noAccount,
  inspector: noMember,
  manager: { ...noMember, inspector: "managers-only", demoted: "managers-only" },
  admin: { ...noMember, inspector: "admins-only", demoted: "admins-only", manager: "admins-only" },
};

const traces = async () => [await footprint(chain.orgId), await stored("users", account.uid)];
const untouched = await traces();
// No refusal may write anything. A write moves its document's time for good, so one look finds any.
afterAll(async () => void expect(await traces()).toEqual(untouched));

describe.each(OPERATIONS.map(({ call }) => call))("$name", (call) => {
  const fields = Object.entries(call.input.shape ?? {});

  test("refuses the wrong callers and bad input with a code", async () => {
    for (const [caller, code] of Object.entries(REFUSED[call.access]))
      expect(await clients[caller].refusal(call, {}), caller).toEqual({
        code,
        message: errorMessage(code),
        field: null,
      });

    const permitted = ROLES.includes(call.access) ? clients.admin : clients.newcomer;
    const badFields = fields
      .slice(0, 1)
      .flatMap(([name]) => [{ [name]: [[{}]] }, { [name]: HUGE_TEXT }]);
    for (const input of [null, "text", [], ...badFields])
      expect(await permitted.refusal(call, input)).toMatchObject({ code: "invalid-input" });
  });

  test("sets a size limit on every field", () => {
    const unbounded = fields.filter(([, field]) =>
      [HUGE_TEXT, HUGE_LIST, [HUGE_TEXT]].some((value) => field.safeParse(value).success),
    );
    expect(unbounded.map(([name]) => name)).toEqual([]);
  });
});

test.each([
  ["unheardOf", "not-found"],
  ["constructor", "not-found"],
  [7, "invalid-input"],
])("an operation named %j is %s", async (name, code) => {
  expect(await clients.admin.refusal({ name }, {})).toMatchObject({
    code,
    message: errorMessage(code),
  });
});

test("no two operations share a name", () => {
  expect(new Set(OPERATIONS.map(({ call }) => call.name)).size).toBe(OPERATIONS.length);
});
