import { beforeEach, expect, test, vi } from "vitest";
import { removeAccess, requestDeletion } from "@/domain/access";
import { DAY, HOUR } from "@/domain/calendar";
import { organisationSchema } from "@/domain/organisation";
import { redeemReceipt } from "@/domain/subscription";
import { localReceiptCheck } from "../../dev/functions/localReceiptCheck";
import { localReceipt } from "../../dev/localReceipt";
import { plans } from "../../functions/src/plans";
import { renewPlans } from "../../functions/src/plans/renewPlans";
import { applyPurchase } from "../../functions/src/plans/subscriptions";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { footprint, stored } from "../support/server";

let chain, admin;
beforeEach(async () => {
  chain = await seedChain({ presets: [] });
  admin = await clientFor(chain.admin);
});

const org = async () => organisationSchema.parse(await stored("organisations", chain.orgId));
const redeem = (receipt) => admin.call(redeemReceipt, { receipt });
const codeOf = async (receipt, client = admin) =>
  (await client.refusal(redeemReceipt, { receipt }))?.code;

test("a receipt ends a lapse, and the lapse is remembered", async () => {
  const paidAt = Date.now();
  await chain.changeOrg({ entitledUntil: paidAt - 3 * DAY });
  expect(await redeem(localReceipt("pro", paidAt))).toEqual({ plan: "pro", inForce: true });
  const renewed = await org();
  expect(renewed).toMatchObject({
    plan: "pro",
    entitledUntil: paidAt + 31 * DAY,
    lapses: [{ from: paidAt - 3 * DAY }],
  });
  expect(renewed.lapses[0].to).toBeGreaterThanOrEqual(paidAt);
});

test("a forged, repeated or older receipt changes nothing", async () => {
  const older = localReceipt("pro", Date.now() - DAY);
  const latest = localReceipt("starter");
  await redeem(older);
  await redeem(latest);
  const before = await footprint(chain.orgId);
  expect(await codeOf("pro")).toBe("purchase-refused");
  expect(await codeOf(localReceipt("pro").replace("local", "forger"))).toBe("purchase-refused");
  expect(await redeem(latest)).toEqual({ plan: "starter", inForce: true });
  expect(await redeem(older)).toEqual({ plan: "pro", inForce: false });
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("a receipt binds to one organisation, even when two present it at once", async () => {
  const rival = await seedChain({ presets: [] });
  const rivalAdmin = await clientFor(rival.admin);
  const receipt = localReceipt("pro");
  const codes = await Promise.all([codeOf(receipt), codeOf(receipt, rivalAdmin)]);
  expect(codes.filter(Boolean)).toEqual(["purchase-elsewhere"]);
  const both = [await org(), await stored("organisations", rival.orgId)];
  expect(both.map(({ plan }) => plan)).toEqual(codes.map((code) => (code ? "trial" : "pro")));
});

test("a closed organisation frees its subscription for the buyer's next one", async () => {
  const receipt = localReceipt("pro");
  await redeem(receipt);
  for (const { id: userId } of [chain.manager, chain.inspector])
    await admin.call(removeAccess, { userId });
  await admin.call(requestDeletion, { successorId: null, closeOrganisation: true });
  // As a renewal does that was waiting for the seller meanwhile.
  await applyPurchase(chain.orgId, receipt, await localReceiptCheck(receipt), Date.now());
  const founder = await clientFor((await seedChain({ presets: [] })).admin);
  expect(await founder.call(redeemReceipt, { receipt })).toEqual({ plan: "pro", inForce: true });
});

test.each([
  ["without a receipt check", undefined, 0, "purchase-refused"],
  ["after its period", localReceiptCheck, 31 * DAY, "no-purchase"],
])("a purchase is refused %s", async (_name, receiptCheck, later, code) => {
  const before = await footprint(chain.orgId);
  const redeeming = plans.operations[0].run(
    { receipt: localReceipt("pro") },
    {
      account: { uid: chain.admin.id, orgId: chain.orgId },
      services: { receiptCheck },
      now: Date.now() + later,
    },
  );
  await expect(redeeming).rejects.toMatchObject({ code });
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("Starter keeps three stores active and deletes none, and Pro brings the rest back", async () => {
  for (const name of ["Oak", "Ash", "Yew"]) await chain.addStore(name);
  const archived = async () => (await chain.all("stores")).map((store) => store.archived).sort();
  await redeem(localReceipt("starter"));
  expect(await archived()).toEqual([false, false, false, true]);
  await redeem(localReceipt("pro"));
  expect(await archived()).toEqual([false, false, false, false]);
});

test("the server finds a renewal by itself, and asks the seller only near the end", async () => {
  const receipt = localReceipt("pro");
  await redeem(receipt);
  const bought = await localReceiptCheck(receipt);
  const end = bought.paidUntil;
  const seller = vi.fn(async () => bought);
  const runAt = (now) =>
    renewPlans.run(now, { receiptCheck: async (asked) => (asked === receipt ? seller() : null) });

  await runAt(end - 2 * DAY);
  expect(seller).not.toHaveBeenCalled();
  await runAt(end - HOUR);
  await runAt(end - HOUR);
  expect(seller).toHaveBeenCalledOnce();
  expect((await org()).entitledUntil).toBe(end + DAY);

  seller.mockResolvedValue({ ...bought, paidAt: end, paidUntil: end + 30 * DAY });
  await runAt(end + HOUR);
  await runAt(end + 3 * HOUR);
  expect(seller).toHaveBeenCalledTimes(2);
  expect(await org()).toMatchObject({ plan: "pro", entitledUntil: end + 31 * DAY, lapses: [] });
});
