import type { Transaction } from "firebase-admin/firestore";
import { AppError } from "@/domain/errors";
import type { User } from "@/domain/people";
import { writeClaims } from "../accounts/claims";
import { withdrawInvitationTo } from "../accounts/inviting";
import { getInOrg, list, records, recordsOfOrg, transact } from "../platform/database";

const isActiveAdmin = ({ role, disabled }: User) => role === "admin" && !disabled;

export const activeMembers = (orgId: string) =>
  recordsOfOrg("users", orgId).where("disabled", "==", false);

/** Enough admins to tell whether one is the last. Reading them locks out a second demotion. */
export function twoActiveAdmins(orgId: string, transaction: Transaction): Promise<User[]> {
  return list(activeMembers(orgId).where("role", "==", "admin").limit(2), transaction);
}

/** Changes one member's document, and never leaves their organisation without an admin. */
export async function changeMember(
  orgId: string,
  userId: string,
  decide: (person: User, transaction: Transaction) => Promise<Partial<User>>,
): Promise<null> {
  const member = await transact(async (transaction) => {
    const before = await getInOrg("users", orgId, userId, transaction);
    if (before.deletionRequestedAt !== null) throw new AppError("not-found");
    const after = { ...before, ...(await decide(before, transaction)) };
    const stepsDown = isActiveAdmin(before) && !isActiveAdmin(after);
    if (stepsDown && (await twoActiveAdmins(orgId, transaction)).length < 2)
      throw new AppError("last-admin");
    // Accepting an earlier invitation would undo this decision.
    await withdrawInvitationTo(before, transaction);
    transaction.set(records("users").doc(userId), after);
    return after;
  });
  if (!member.disabled) await writeClaims(member);
  return null;
}
