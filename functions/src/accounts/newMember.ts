import type { User } from "@/domain/people";

export function newMember(
  details: Pick<User, "id" | "orgId" | "email" | "displayName" | "role" | "storeIds">,
  now: number,
): User {
  return { ...details, disabled: false, deletionRequestedAt: null, createdAt: now };
}
