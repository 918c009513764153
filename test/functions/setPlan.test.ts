import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { PROJECT_ID } from "../../dev/ports";
import { seedChain } from "../support/chain";
import { footprint, stored } from "../support/server";

// The script inherits this process's emulator addresses.
const setPlan = (org, ...order) =>
  promisify(execFile)("npm", [
    ...["run", "--silent", "set-plan", "--"],
    ...["--project", PROJECT_ID, "--org", org, ...order],
  ]);

test("the operator sets a plan to the end of a day in the chain's timezone, and ends it", async () => {
  const { orgId, admin } = await seedChain({ timezone: "America/New_York", presets: [] });
  const { stdout } = await setPlan(admin.email.toUpperCase(), "--plan=pro", "--until=2999-12-31");
  expect(stdout).toBe(`Test Grill (${orgId}): Pro · Active until Dec 31, 2999\n`);
  expect(await stored("organisations", orgId)).toMatchObject({
    plan: "pro",
    entitledUntil: Date.parse("3000-01-01T00:00-05:00"),
  });

  await setPlan(orgId, "--plan=lapsed");
  const ended = await stored("organisations", orgId);
  expect(ended.plan).toBe("lapsed");
  expect(ended.entitledUntil).toBeLessThanOrEqual(Date.now());
});

test("a mistaken order says what is wrong, and writes nothing", async () => {
  const { orgId } = await seedChain({ presets: [] });
  const before = await footprint(orgId);
  for (const [message, ...order] of [
    ["Give one of trial, starter, pro, lapsed as --plan.", orgId, "--plan=gold"],
    ["Give the plan's last day, today or later", orgId, "--plan=pro", "--until=2001-01-01"],
    ["No open organisation matches nobody@example.test.", "nobody@example.test", "--plan=lapsed"],
  ]) {
    await expect(setPlan(...order)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
  }
  expect(await footprint(orgId)).toEqual(before);
});
