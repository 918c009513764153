import { getFirestore, type CollectionReference } from "firebase-admin/firestore";
import { AppError } from "@/domain/errors";
import type { Organisation } from "@/domain/organisation";
import { advancesPlan, nextRenewalCheck, RENEWAL_GRACE } from "@/domain/planGrant";
import { derivedId, getInOrg, transact } from "../platform/database";
import { finishMove } from "../stores/moveStores";
import { grantPlan } from "./grantPlan";
import type { Purchase } from "./receiptCheck";

/** Binds a seller's subscription to the organisation that first redeemed it. No client reads it. */
export interface Subscription {
  id: string;
  orgId: string;
  receipt: string;
  paidAt: number;
  paidUntil: number;
  checkAt: number | null;
}

export const subscriptions = () =>
  getFirestore().collection("subscriptions") as CollectionReference<Subscription>;

/** A closing organisation deletes these, so that their buyer can use them for another. */
export const subscriptionsOf = (orgId: string) => subscriptions().where("orgId", "==", orgId);

/** Records a checked purchase, and writes the plan if the purchase advances it. */
export async function applyPurchase(
  orgId: string,
  receipt: string,
  { subscriptionId, plan, paidAt, paidUntil }: Purchase,
  now: number,
): Promise<Organisation> {
  const reference = subscriptions().doc(derivedId(subscriptionId));
  const grant = { plan, at: paidAt, until: paidUntil + RENEWAL_GRACE };
  const granted = await transact(async (transaction) => {
    const known = (await transaction.get(reference)).data();
    if (known && known.orgId !== orgId) throw new AppError("purchase-elsewhere");
    const before = await getInOrg("organisations", orgId, orgId, transaction);
    // It may have closed while the seller was being asked.
    if (before.closedAt) return before;
    const org = advancesPlan(before, grant, now)
      ? await grantPlan(transaction, before, grant, now)
      : before;
    if (!known || paidAt > known.paidAt || paidUntil > known.paidUntil) {
      const checkAt = nextRenewalCheck(paidUntil, now);
      transaction.set(reference, { id: reference.id, orgId, receipt, paidAt, paidUntil, checkAt });
    }
    return org;
  });
  return finishMove(granted, now);
}
