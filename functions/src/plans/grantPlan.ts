import type { Transaction } from "firebase-admin/firestore";
import type { Organisation } from "@/domain/organisation";
import { withGrant, type Grant } from "@/domain/planGrant";
import { records } from "../platform/database";
import { fitStoresToPlan } from "../stores/fitStoresToPlan";

/** Every change of plan goes through here. It belongs between the caller's reads and writes. */
export async function grantPlan(
  transaction: Transaction,
  org: Organisation,
  grant: Grant,
  now: number,
): Promise<Organisation> {
  await fitStoresToPlan(transaction, org.id, grant.plan, now);
  const granted = withGrant(org, grant, now);
  transaction.set(records("organisations").doc(org.id), granted);
  return granted;
}
