import { describe, expect, test } from "vitest";
import { PAID_PLANS } from "@/domain/organisation";
import type { Billing } from "@/services/billing";
import type { ReceiptCheck } from "../../functions/src/plans/receiptCheck";

interface Buyer {
  /** The Billing that each launch of the app would get. */
  launch(): Billing;
  /** Makes the seller turn down this buyer's payments. */
  decline(): void;
}

interface Seller {
  /** Someone who has never had a trial or a plan. */
  newBuyer(): Buyer | Promise<Buyer>;
  receiptCheck: ReceiptCheck;
}

/** What Linewalk relies on from a Billing and its receipt check. Run it against a sandbox. */
export function billingContract(name: string, { newBuyer, receiptCheck }: Seller) {
  describe(`${name} keeps the Billing contract`, () => {
    test("a new buyer has no plan, and nothing to restore", async () => {
      const billing = (await newBuyer()).launch();
      expect(await billing.plan()).toEqual({ plan: null, trialEndsAt: null, receipt: null });
      expect((await billing.restore()).receipt).toBeNull();
    });

    test("a trial starts once, and has no receipt", async () => {
      const buyer = await newBuyer();
      const trial = await buyer.launch().startTrial();
      expect(trial).toMatchObject({ plan: "trial", receipt: null });
      expect(trial.trialEndsAt).toBeGreaterThan(Date.now());
      expect(await buyer.launch().startTrial()).toEqual(trial);
      expect(await buyer.launch().plan()).toEqual(trial);
    });

    test.each(PAID_PLANS)("buying %s gives a receipt that later launches find", async (plan) => {
      const buyer = await newBuyer();
      const bought = await buyer.launch().purchase(plan);
      const purchase = await receiptCheck(bought.receipt);
      expect([bought.plan, purchase.plan]).toEqual([plan, plan]);
      expect(purchase.paidUntil).toBeGreaterThan(Math.max(purchase.paidAt, Date.now()));

      for (const method of ["startTrial", "plan", "restore"]) {
        const state = await buyer.launch()[method]();
        expect(state.plan, method).toBe(plan);
        expect(await receiptCheck(state.receipt), method).toEqual(purchase);
      }
    });

    test("a change of plan is never dated before the purchase that it replaces", async () => {
      const billing = (await newBuyer()).launch();
      const first = await receiptCheck((await billing.purchase("starter")).receipt);
      const second = await receiptCheck((await billing.purchase("pro")).receipt);
      expect(second.plan).toBe("pro");
      expect(second.paidAt).toBeGreaterThanOrEqual(first.paidAt);
    });

    test("two buyers never share a subscription", async () => {
      const subscribe = async () => {
        const { receipt } = await (await newBuyer()).launch().purchase("pro");
        return (await receiptCheck(receipt)).subscriptionId;
      };
      expect(await subscribe()).not.toBe(await subscribe());
    });

    test("a declined purchase rejects, and leaves the plan as it was", async () => {
      const buyer = await newBuyer();
      const before = await buyer.launch().purchase("starter");
      buyer.decline();
      await expect(buyer.launch().purchase("pro")).rejects.toThrow();
      expect(await buyer.launch().plan()).toEqual(before);
    });

    test.each(["pro", "null", '{"plan":"pro"}'])("%s is not taken for a receipt", async (text) => {
      expect(await receiptCheck(text)).toBeNull();
    });
  });
}
