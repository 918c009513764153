import type { Transaction } from "firebase-admin/firestore";
import type { StoreMove } from "@/domain/organisation";
import { changedStore, type Store } from "@/domain/store";
import { records, recordsOfOrg } from "../platform/database";
import { markSettings } from "../reports/marks";

export function storesAwaitingChoice(orgId: string) {
  return recordsOfOrg("stores", orgId).where("awaitingChoice", "==", true);
}

export function writeStanding(
  transaction: Transaction,
  stores: readonly Store[],
  standing: StoreMove["to"],
  now: number,
): void {
  const change = { archived: standing !== "active", awaitingChoice: standing === "awaitingChoice" };
  for (const store of stores)
    transaction.set(records("stores").doc(store.id), changedStore(store, change, now));
  const [first, second] = stores;
  // One mark serves them all, which halves the largest transaction.
  if (first) markSettings(transaction, first.orgId, second ? null : first.id);
}
