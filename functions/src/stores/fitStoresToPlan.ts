import { sortBy } from "es-toolkit/array";
import type { Transaction } from "firebase-admin/firestore";
import { LIMITS } from "@/domain/limits";
import type { Plan } from "@/domain/organisation";
import { changedStore, type Store } from "@/domain/store";
import { count, list, records, recordsOfOrg } from "../platform/database";
import { markSettings } from "../reports/marks";
import { activeStores } from "./storeGuards";

export function storesAwaitingChoice(orgId: string) {
  return recordsOfOrg("stores", orgId).where("awaitingChoice", "==", true);
}

export function writeStanding(
  transaction: Transaction,
  stores: readonly Store[],
  standing: "active" | "archived" | "awaitingChoice",
  now: number,
): void {
  const change = { archived: standing !== "active", awaitingChoice: standing === "awaitingChoice" };
  for (const store of stores)
    transaction.set(records("stores").doc(store.id), changedStore(store, change, now));
  const [first, second] = stores;
  // One mark serves them all, which halves the largest transaction.
  if (first) markSettings(transaction, first.orgId, second ? null : first.id);
}

/**
 * Holds the limit from the moment a plan is written. Starter keeps the oldest stores and sets the
 * rest aside until an admin chooses; a larger plan brings back those still waiting.
 * It reads and then writes, so it belongs between the caller's reads and writes.
 */
export async function fitStoresToPlan(
  transaction: Transaction,
  orgId: string,
  plan: Plan,
  now: number,
): Promise<void> {
  if (plan === "lapsed") return;
  if (plan === "starter") {
    const active = sortBy(await list(activeStores(orgId), transaction), ["createdAt", "codeKey"]);
    return writeStanding(transaction, active.slice(LIMITS.starterStores), "awaitingChoice", now);
  }
  const waiting = await list(storesAwaitingChoice(orgId), transaction);
  const room = LIMITS.stores - (await count(activeStores(orgId), transaction));
  writeStanding(transaction, waiting.slice(0, room), "active", now);
}
