import { DAY, HOUR } from "./calendar";
import { planAt } from "./entitlement";
import type { Grant, Organisation } from "./organisation";

/** A seller may charge only as a period ends, and stores must not stop while that is confirmed. */
export const RENEWAL_GRACE = DAY;
/** How long a seller may go on retrying a failed payment. */
const LATEST_RENEWAL = 60 * DAY;

/** Whether a payment counts: it is not an old one, and it upgrades or outlasts what is paid for. */
export function advancesPlan(stored: Organisation, payment: Grant, now: number): boolean {
  const awaited = stored.storeMove?.grant;
  const org = awaited ? withGrant(stored, awaited, now) : stored;
  if (org.closedAt || payment.at < (org.planSetAt ?? 0)) return false;
  const current = planAt(org, now);
  const upgrades = current === "trial" || (current === "starter" && payment.plan === "pro");
  return upgrades || payment.until > org.entitledUntil;
}

export function withGrant(
  org: Organisation,
  { plan, at, until }: Grant,
  now: number,
): Organisation {
  const granted = { ...org, plan, planSetAt: at };
  if (plan === "lapsed") return { ...granted, entitledUntil: Math.min(org.entitledUntil, now) };
  const endedLapse = org.entitledUntil < now ? [{ from: org.entitledUntil, to: now }] : [];
  return {
    ...granted,
    entitledUntil: until,
    trialEndsAt: plan === "trial" ? until : org.trialEndsAt,
    lapses: [...org.lapses, ...endedLapse],
  };
}

/** When to ask the seller whether a subscription has renewed. Null once it no longer can. */
export function nextRenewalCheck(paidUntil: number, now: number): number | null {
  return now > paidUntil + LATEST_RENEWAL ? null : Math.max(paidUntil - DAY, now + HOUR);
}
