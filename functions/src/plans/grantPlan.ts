import { sortBy } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import type { Transaction } from "firebase-admin/firestore";
import { LIMITS } from "@/domain/limits";
import type { Grant, Organisation } from "@/domain/organisation";
import { withGrant } from "@/domain/planGrant";
import { list, onlyFields, records } from "../platform/database";
import { moveStores } from "../stores/moveStores";
import { activeStores } from "../stores/storeGuards";

async function keptOnStarter(transaction: Transaction, orgId: string): Promise<string[]> {
  const ages = onlyFields(activeStores(orgId), ["id", "createdAt", "codeKey"]);
  const oldestFirst = sortBy(await list(ages, transaction), ["createdAt", "codeKey"]);
  return oldestFirst.slice(0, LIMITS.starterStores).map(({ id }) => id);
}

/**
 * Every change of plan goes through here. Starter is written only once all but the oldest stores are
 * set aside, and a larger plan before they come back, so the limit holds throughout. It belongs
 * between the caller's reads and writes. Unless it is a lapse, `finishMove` follows the transaction.
 */
export async function grantPlan(
  transaction: Transaction,
  org: Organisation,
  grant: Grant,
  now: number,
): Promise<Organisation> {
  if (grant.plan === "starter") {
    const keptIds = await keptOnStarter(transaction, org.id);
    return moveStores(
      transaction,
      org,
      { to: "awaitingChoice", keptIds, grant, beganAt: now },
      now,
    );
  }
  const granted = omit(withGrant(org, grant, now), ["storeMove"]);
  if (grant.plan !== "lapsed")
    return moveStores(transaction, granted, { to: "active", keptIds: [], beganAt: now }, now);
  transaction.set(records("organisations").doc(org.id), granted);
  return granted;
}
