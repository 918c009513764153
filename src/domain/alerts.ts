import * as z from "zod/mini";
import { addDays, localDate, localInstant } from "./calendar";
import { ALERT_KINDS, hasRole, mutedAlertsField } from "./people";
import type { AlertKind, Role, User } from "./people";
import { serverCall } from "./serverCall";

const LEAST_ROLE: Record<AlertKind, Role> = {
  flag: "manager",
  escalation: "manager",
  digest: "inspector",
  weekly: "manager",
  trial: "admin",
};

export function alertKindsFor(person: Pick<User, "role">): AlertKind[] {
  return ALERT_KINDS.filter((kind) => hasRole(person, LEAST_ROLE[kind]));
}

export function receivesAlert(person: User, kind: AlertKind): boolean {
  return (
    !person.disabled && hasRole(person, LEAST_ROLE[kind]) && !person.mutedAlerts?.includes(kind)
  );
}

export const digestDueAt = (date: string, zone: string) => localInstant(date, "06:00", zone);

/** The date of the first digest that is due after this instant. */
export function nextDigestDate(now: number, zone: string): string {
  const today = localDate(now, zone);
  return now < digestDueAt(today, zone) ? today : addDays(today, 1);
}

export const alertChoicesSchema = z.object({ mutedAlerts: mutedAlertsField });

export const chooseAlerts = serverCall()("chooseAlerts", "inspector", alertChoicesSchema);
