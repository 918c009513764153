import { planAt } from "@/domain/entitlement";
import { AppError, toAppError } from "@/domain/errors";
import type { Organisation, PaidPlan } from "@/domain/organisation";
import { redeemReceipt, type Redemption } from "@/domain/subscription";
import { openShelf } from "@/lib/deviceStorage";
import type { Billing, BillingState } from "@/services/billing";
import { callServer } from "@/services/callServer";
import { requireConnection } from "./requireConnection";
import type { ShiftPart } from "./shiftPart";
import { useDeviceStore } from "./useDeviceStore";
import { currentUser } from "./useSessionStore";

let seller: Billing | undefined;
let checkedOn: string | null = null;

// Billing knows the device's buyer, not our people. Only someone who bought here hands in its
// receipts unasked, or the next admin to sign in could bind one to another organisation.
const buyerNote = (userId: string) => openShelf<true>(userId, "billing");

const mayPass = (cause: unknown) => ["offline", "unexpected"].includes(toAppError(cause).code);

async function receiptFrom(ask: () => Promise<BillingState>): Promise<string> {
  requireConnection();
  // Without the note, a payment that the server misses is still found by Restore.
  await buyerNote(currentUser().id)
    .write("bought", true)
    .catch(() => {});
  const { receipt } = await ask().catch((cause: unknown) => {
    throw new AppError("purchase-refused", { cause });
  });
  if (!receipt) throw new AppError("no-purchase");
  return receipt;
}

export async function buyPlan(billing: Billing, plan: PaidPlan): Promise<Redemption> {
  const receipt = await receiptFrom(() => billing.purchase(plan));
  return callServer(redeemReceipt, { receipt }).catch((cause: unknown) => {
    if (!mayPass(cause)) throw cause;
    checkedOn = null;
    throw new AppError("purchase-unconfirmed", { cause });
  });
}

export async function restorePurchase(billing: Billing): Promise<Redemption> {
  return callServer(redeemReceipt, { receipt: await receiptFrom(() => billing.restore()) });
}

async function reconcile(billing: Billing, userId: string, org: Organisation) {
  const { plan, receipt } = await billing.plan();
  if (!plan && planAt(org, Date.now()) === "trial") await billing.startTrial();
  if (receipt && (await buyerNote(userId).read("bought")) && currentUser().id === userId)
    await callServer(redeemReceipt, { receipt });
}

/** At launch and each day, tells the seller of a trial, and the server of a payment that it missed. */
export const billingPart: ShiftPart = {
  async open(_me, { billing }) {
    seller = billing;
  },
  follow({ me, org, today }) {
    const due = me.role === "admin" && checkedOn !== today && useDeviceStore.getState().online;
    if (!seller || !org || !due) return;
    checkedOn = today;
    reconcile(seller, me.id, org).catch((cause: unknown) => {
      if (mayPass(cause)) checkedOn = null;
    });
  },
  close() {
    seller = undefined;
    checkedOn = null;
  },
};
