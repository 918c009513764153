import { DAY } from "./calendar";
import type { ErrorCode } from "./errors";
import { LIMITS } from "./limits";
import type { Organisation, Plan } from "./organisation";

export const TRIAL_LENGTH = 14 * DAY;
/** How long work begun before a lapse may still sync. firestore.rules holds the same figure. */
export const SYNC_GRACE = 14 * DAY;

type Entitlement = Pick<Organisation, "plan" | "entitledUntil">;

/** What is being asked of the plan: any change, a Pro feature, or this many active stores. */
export type PlanNeed = "write" | "pro" | { activeStores: number };

export function planAt({ plan, entitledUntil }: Entitlement, now: number): Plan {
  return now < entitledUntil ? plan : "lapsed";
}

/** The one plan check: why the plan refuses this, or null if it allows it. */
export function planRefusal(org: Entitlement, need: PlanNeed, now: number): ErrorCode | null {
  const plan = planAt(org, now);
  if (plan === "lapsed") return "plan-lapsed";
  if (need === "write") return null;
  if (need === "pro") return plan === "starter" ? "needs-pro" : null;
  if (plan === "starter" && need.activeStores > LIMITS.starterStores) return "starter-store-limit";
  return need.activeStores > LIMITS.stores ? "store-limit" : null;
}

export function canStillSync(
  { entitledUntil }: Entitlement,
  beganAt: number,
  now: number,
): boolean {
  return now < entitledUntil || (beganAt < entitledUntil && now < entitledUntil + SYNC_GRACE);
}

export function wasLapsedAt(
  org: Pick<Organisation, "entitledUntil" | "lapses">,
  at: number,
): boolean {
  return at >= org.entitledUntil || org.lapses.some(({ from, to }) => at >= from && at < to);
}

export function trialDaysLeft(org: Entitlement, now: number): number {
  return planAt(org, now) === "trial" ? Math.ceil((org.entitledUntil - now) / DAY) : 0;
}
