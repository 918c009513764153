import { planAt } from "@/domain/entitlement";
import { AppError } from "@/domain/errors";
import { redeemReceipt } from "@/domain/subscription";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { renewPlans } from "./renewPlans";
import { applyPurchase } from "./subscriptions";

export const plans: Subject = {
  operations: [
    operation(redeemReceipt, async ({ receipt }, { me, services, now }) => {
      const purchase = await services.receiptCheck?.(receipt);
      if (!purchase) throw new AppError("purchase-refused");
      if (purchase.paidUntil <= now) throw new AppError("no-purchase");
      const org = await applyPurchase(me.orgId, receipt, purchase, now);
      return { plan: purchase.plan, inForce: planAt(org, now) === purchase.plan };
    }),
  ],
  jobs: [renewPlans],
};
