import type { Transaction } from "firebase-admin/firestore";
import { AppError } from "@/domain/errors";
import { storeCodeKey, type Store } from "@/domain/store";
import { requirePlan } from "../plans/requirePlan";
import { recordsOfOrg } from "../platform/database";
import { listAmong } from "./listAmong";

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
  const active = more > 0 && (await transaction.get(activeStores(orgId).count())).data();
  const need = active ? { activeStores: active.count + more } : "write";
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
