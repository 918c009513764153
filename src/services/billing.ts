import type { Plan } from "@/domain/organisation";

export type PaidPlan = Extract<Plan, "starter" | "pro">;

/** What the seller believes. It grants nothing: the server checks the receipt and writes the plan. */
export interface BillingState {
  plan: Plan | null;
  trialEndsAt: number | null;
  receipt: string | null;
}

/** How plans are sold. The operator supplies it. A refusal rejects. */
export interface Billing {
  plan(): Promise<BillingState>;
  startTrial(): Promise<BillingState>;
  purchase(plan: PaidPlan): Promise<BillingState>;
  restore(): Promise<BillingState>;
}
