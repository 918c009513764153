import type { PaidPlan, Plan } from "@/domain/organisation";

/** What the seller believes. It grants nothing: the server checks the receipt and writes the plan. */
export interface BillingState {
  plan: Plan | null;
  trialEndsAt: number | null;
  receipt: string | null;
}

/** How plans are sold. The operator supplies it. A refusal rejects. */
export interface Billing {
  /** Asked in the background, so it must show no prompt. */
  plan(): Promise<BillingState>;
  /** Changes nothing for someone who has had a trial or a plan. */
  startTrial(): Promise<BillingState>;
  purchase(plan: PaidPlan): Promise<BillingState>;
  /** Fetches what this buyer has already paid for, perhaps on another device. */
  restore(): Promise<BillingState>;
}
