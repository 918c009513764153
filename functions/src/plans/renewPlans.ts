import { MINUTE } from "@/domain/calendar";
import { nextRenewalCheck } from "@/domain/planGrant";
import { job } from "../platform/job";
import { serveDue } from "../platform/serveDue";
import type { ReceiptCheck } from "./receiptCheck";
import { applyPurchase, subscriptions, type Subscription } from "./subscriptions";

async function renew(known: Subscription, receiptCheck: ReceiptCheck, now: number) {
  // Put off first, so that one that keeps failing is not asked about at every run.
  await subscriptions()
    .doc(known.id)
    .update({ checkAt: nextRenewalCheck(known.paidUntil, now) });
  const purchase = await receiptCheck(known.receipt);
  if (purchase && purchase.paidUntil > now)
    await applyPurchase(known.orgId, known.receipt, purchase, now);
}

/** Asks the seller about subscriptions near their end, so a renewal needs nobody to open the app. */
export const renewPlans = job({
  name: "renewPlans",
  schedule: "every 15 minutes",
  timeARun: 4 * MINUTE,
  async serve({ now, services: { receiptCheck }, timeUp }) {
    if (!receiptCheck) return;
    await serveDue(subscriptions().where("checkAt", "<=", now), {
      timeUp,
      atOnce: 1,
      serve: ([known]) => renew(known.data(), receiptCheck, now),
    });
  },
});
