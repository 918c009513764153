import { error as logError } from "firebase-functions/logger";
import { nextRenewalCheck } from "@/domain/planGrant";
import { list } from "../platform/database";
import type { Job } from "../platform/job";
import type { ReceiptCheck } from "./receiptCheck";
import { applyPurchase, subscriptions, type Subscription } from "./subscriptions";

const MOST_PER_RUN = 200;

async function renew(known: Subscription, receiptCheck: ReceiptCheck, now: number) {
  // Put off first, so that one that keeps failing never holds up the rest.
  await subscriptions()
    .doc(known.id)
    .update({ checkAt: nextRenewalCheck(known.paidUntil, now) });
  const purchase = await receiptCheck(known.receipt);
  if (purchase && purchase.paidUntil > now)
    await applyPurchase(known.orgId, known.receipt, purchase, now);
}

/** Asks the seller about subscriptions near their end, so a renewal needs nobody to open the app. */
export const renewPlans: Job = {
  name: "renewPlans",
  schedule: "every 15 minutes",
  async run(now, { receiptCheck }) {
    if (!receiptCheck) return;
    const due = await list(subscriptions().where("checkAt", "<=", now).limit(MOST_PER_RUN));
    for (const known of due) await renew(known, receiptCheck, now).catch(logError);
  },
};
