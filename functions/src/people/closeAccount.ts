import { getAuth } from "firebase-admin/auth";
import type { Transaction } from "firebase-admin/firestore";
import { leavingNeeds, type DeletionRequest } from "@/domain/access";
import { AppError } from "@/domain/errors";
import type { User } from "@/domain/people";
import { writeClaims } from "../accounts/claims";
import { grantPlan } from "../plans/grantPlan";
import { subscriptionsOf } from "../plans/subscriptions";
import { getInOrg, list, records, transact } from "../platform/database";
import { activeMembers, twoActiveAdmins } from "./changeMember";
import { deletionMarks, unlessAlreadyErased } from "./erasure";

export async function disableSignIn(userId: string): Promise<void> {
  await getAuth().updateUser(userId, { disabled: true }).catch(unlessAlreadyErased);
}

async function promote(transaction: Transaction, leaver: User, successorId: string | null) {
  if (!successorId || successorId === leaver.id) throw new AppError("last-admin");
  const person = await getInOrg("users", leaver.orgId, successorId, transaction);
  if (person.disabled) throw new AppError("last-admin");
  const successor: User = { ...person, role: "admin" };
  transaction.set(records("users").doc(successorId), successor);
  return successor;
}

async function closeOrganisation(transaction: Transaction, orgId: string, now: number) {
  const org = await getInOrg("organisations", orgId, orgId, transaction);
  const bought = await transaction.get(subscriptionsOf(orgId));
  const closed = { ...org, name: "Closed organisation", closedAt: now };
  await grantPlan(transaction, closed, { plan: "lapsed", at: now, until: now }, now);
  for (const { ref } of bought.docs) transaction.delete(ref);
}

/** Disables the account now, and leaves it marked for the erasure job. */
export async function closeAccount({ id, orgId }: User, request: DeletionRequest, now: number) {
  const successor = await transact(async (transaction) => {
    const leaver = await getInOrg("users", orgId, id, transaction);
    const needs = leavingNeeds(leaver, [
      ...(await twoActiveAdmins(orgId, transaction)),
      ...(await list(activeMembers(orgId).limit(2), transaction)),
    ]);
    if (needs === "closure") {
      if (!request.closeOrganisation) throw new AppError("sole-member");
      await closeOrganisation(transaction, orgId, now);
    }
    const heir =
      needs === "successor" ? await promote(transaction, leaver, request.successorId) : null;
    transaction.update(records("users").doc(id), deletionMarks(now));
    return heir;
  });
  await Promise.all([disableSignIn(id), successor && writeClaims(successor)]);
}
