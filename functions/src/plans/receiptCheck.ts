import type { PaidPlan } from "@/domain/organisation";

/** A subscription as its seller knows it now. */
export interface Purchase {
  /** The same through every renewal. */
  subscriptionId: string;
  plan: PaidPlan;
  /** When it was last bought, changed or renewed. */
  paidAt: number;
  paidUntil: number;
}

/**
 * Asks the seller about the subscription that a receipt belongs to. The operator supplies it.
 * It resolves with null for a receipt that the seller did not issue, and rejects if it cannot tell.
 */
export type ReceiptCheck = (receipt: string) => Promise<Purchase | null>;
