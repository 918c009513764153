import { differenceBy } from "es-toolkit/array";
import type { Transaction } from "firebase-admin/firestore";
import { AppError } from "@/domain/errors";
import { storeManager } from "@/domain/people";
import type { Store } from "@/domain/store";
import {
  archiveStore,
  editedStore,
  editStore,
  keepStores,
  restoreStore,
} from "@/domain/storeEditing";
import { getAllInOrg, getInOrg, list } from "../platform/database";
import { settingChange } from "../settings/settingChange";
import { storesAwaitingChoice, writeStanding } from "./fitStoresToPlan";
import { activeStores, requireFreeCode, requireRoom } from "./storeGuards";
import { writeStore } from "./writeStore";

async function requireAbleManager(transaction: Transaction, store: Store): Promise<void> {
  if (store.managerId === null) return;
  const person = await getInOrg("users", store.orgId, store.managerId, transaction);
  if (storeManager(store, [person])) return;
  throw new AppError("invalid-input", {
    field: "managerId",
    message: "Choose an admin, or a manager who has this store.",
  });
}

export const storeChanges = [
  settingChange(editStore, async ({ storeId, ...edit }, { transaction, orgId, now }) => {
    const store = await getInOrg("stores", orgId, storeId, transaction);
    const next = editedStore(store, edit, now);
    if (next.codeKey !== store.codeKey) await requireFreeCode(transaction, orgId, next.code);
    if (next.managerId !== store.managerId) await requireAbleManager(transaction, next);
    writeStore(transaction, next);
  }),

  settingChange(archiveStore, async ({ storeId }, { transaction, orgId, now }) => {
    const store = await getInOrg("stores", orgId, storeId, transaction);
    writeStanding(transaction, [store], "archived", now);
  }),

  settingChange(restoreStore, async ({ storeId }, { transaction, orgId, now }) => {
    const store = await getInOrg("stores", orgId, storeId, transaction);
    if (!store.archived) return;
    await requireRoom(transaction, orgId, 1, now);
    writeStanding(transaction, [store], "active", now);
  }),

  settingChange(keepStores, async ({ storeIds }, { transaction, org, orgId, now }) => {
    const kept = await getAllInOrg("stores", orgId, storeIds, transaction);
    // A choice sent after someone else has upgraded would archive stores for nothing.
    if (org.plan !== "starter")
      throw new AppError("conflict", { message: "Your plan now includes every store." });
    const active = await list(activeStores(orgId), transaction);
    const waiting = await list(storesAwaitingChoice(orgId), transaction);
    const others = differenceBy([...active, ...waiting], kept, ({ id }) => id);
    writeStanding(transaction, others, "archived", now);
    writeStanding(transaction, kept, "active", now);
  }),
];
