import * as z from "zod/mini";
import { idField, instantField, orgRecord, requiredText } from "./fields";
import type { Store } from "./store";

/** From the least authority to the most. */
export const ROLES = ["inspector", "manager", "admin"] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  inspector: "Inspector",
  manager: "Manager",
  admin: "Admin",
};

export const displayNameField = requiredText("Enter your name.");

export const ALERT_KINDS = ["flag", "escalation", "digest", "weekly", "trial"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const mutedAlertsField = z.array(z.enum(ALERT_KINDS)).check(z.maxLength(ALERT_KINDS.length));

export const userSchema = z.object({
  ...orgRecord,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  /** Admins see every store, whatever this holds. */
  storeIds: z.array(idField),
  disabled: z.boolean(),
  deletionRequestedAt: z.nullable(instantField),
  /** True from a deletion request until the personal fields are erased. */
  awaitsErasure: z.optional(z.boolean()),
  /** The kinds of mail that this person has turned off. */
  mutedAlerts: z.optional(mutedAlertsField),
  createdAt: instantField,
});
export type User = z.infer<typeof userSchema>;

export function hasRole({ role }: { role: Role }, least: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(least);
}

export function canSeeStore(
  user: Pick<User, "role" | "storeIds" | "disabled">,
  storeId: string,
): boolean {
  return !user.disabled && (user.role === "admin" || user.storeIds.includes(storeId));
}

export function nameOf(user: User | undefined): string {
  return user && user.deletionRequestedAt === null ? user.displayName : "Removed user";
}

/** The store's named manager; else its assigned manager with the fewest stores; else an admin. */
export function storeManager(
  store: Pick<Store, "id" | "managerId">,
  people: readonly User[],
): User | null {
  const eligible = people
    .filter((person) => hasRole(person, "manager") && canSeeStore(person, store.id))
    .sort(
      (a, b) =>
        a.storeIds.length - b.storeIds.length ||
        a.createdAt - b.createdAt ||
        (a.id < b.id ? -1 : 1),
    );
  return (
    eligible.find((person) => person.id === store.managerId) ??
    eligible.find((person) => person.role === "manager") ??
    eligible[0] ??
    null
  );
}
