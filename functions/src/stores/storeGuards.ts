import type { Transaction } from "firebase-admin/firestore";
import { AppError } from "@/domain/errors";
import { storeCodeKey, type Store } from "@/domain/store";
import { requirePlan } from "../plans/requirePlan";
import { count, recordsOfOrg } from "../platform/database";
import { listAmong } from "../platform/listAmong";

// Each reads inside the caller's transaction, so requests that arrive together take turns.

export function activeStores(orgId: string) {
  return recordsOfOrg("stores", orgId).where("archived", "==", false);
}

/** Refuses unless the plan allows a change that makes this many more stores active. */
export async function requireRoom(
  transaction: Transaction,
  orgId: string,
  more: number,
  now: number,
): Promise<void> {
  const need =
    more > 0 ? { activeStores: (await count(activeStores(orgId), transaction)) + more } : "write";
  await requirePlan(orgId, need, now, transaction);
}

/** The stores that hold these codes, archived ones included, by code key. */
export async function storesWithCodes(
  transaction: Transaction,
  orgId: string,
  codes: readonly string[],
): Promise<Map<string, Store>> {
  const found = await listAmong(
    recordsOfOrg("stores", orgId),
    { field: "codeKey", values: codes.map(storeCodeKey), mostEach: 2 },
    transaction,
  );
  return new Map(found.map((store) => [store.codeKey, store]));
}

export async function requireFreeCode(transaction: Transaction, orgId: string, code: string) {
  if ((await storesWithCodes(transaction, orgId, [code])).size > 0)
    throw new AppError("store-code-taken", { field: "code" });
}
