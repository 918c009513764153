import * as z from "zod/mini";
import { DAY, localText } from "./calendar";
import { planAt, trialDaysLeft } from "./entitlement";
import { LIMITS } from "./limits";
import type { Organisation, PaidPlan, Plan } from "./organisation";
import { serverCall } from "./serverCall";
import { counted, grouped } from "./wording";

const RECEIPT_LENGTH = 100_000;
/** Admins are warned this long before the trial ends. */
export const TRIAL_WARNING = 7 * DAY;

export const PLAN_NAMES: Record<Plan, string> = {
  trial: "Free trial",
  starter: "Starter",
  pro: "Pro",
  lapsed: "Lapsed",
};

export const PLAN_FEATURES: Record<PaidPlan, string[]> = {
  starter: [
    `Up to ${LIMITS.starterStores} stores, with any number of people`,
    "Inspections, timers and food-safety logs",
    "Corrective actions, reports and game plans",
  ],
  pro: [
    "Everything in Starter",
    `All your stores, up to ${grouped(LIMITS.stores)}`,
    "Coach chat and weekly summaries",
  ],
};

export interface Redemption {
  /** The plan that the receipt is for. */
  plan: PaidPlan;
  /** False where a later or a longer plan stands instead. */
  inForce: boolean;
}

export const redeemReceipt = serverCall<Redemption>()(
  "redeemReceipt",
  "admin",
  z.object({ receipt: z.string().check(z.minLength(1), z.maxLength(RECEIPT_LENGTH)) }),
);

/** "9 days left", "Active until Mar 3, 2027" or "Read-only since Jan 8, 2027". */
export function planTerm(org: Organisation, now: number): string {
  const plan = planAt(org, now);
  const day = (at: number) => localText(at, org.timezone, "MMM D, YYYY");
  // A slow clock would give a new organisation a day too many.
  const daysLeft = trialDaysLeft(org, Math.max(now, org.createdAt));
  if (plan === "trial") return `${counted(daysLeft, "day")} left`;
  if (plan === "lapsed") return `Read-only since ${day(org.entitledUntil)}`;
  return `Active until ${day(org.entitledUntil - 1)}`;
}

export function planSummary(org: Organisation, now: number): string {
  return `${PLAN_NAMES[planAt(org, now)]} · ${planTerm(org, now)}`;
}

export function trialIsEnding(org: Organisation, now: number): boolean {
  return planAt(org, now) === "trial" && org.entitledUntil - now <= TRIAL_WARNING;
}
