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
import { requirePlan } from "../plans/requirePlan";
import { getAllInOrg, getInOrg, list, transact } from "../platform/database";
import { operation } from "../platform/operation";
import { settingChange } from "../settings/settingChange";
import { finishMove, moveStores } from "./moveStores";
import { activeStores, requireFreeCode, requireRoom } from "./storeGuards";
import { writeStanding } from "./storeStanding";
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

async function keepOnly(transaction: Transaction, orgId: string, keptIds: string[], now: number) {
  const org = await requirePlan(orgId, "write", now, transaction);
  const kept = await getAllInOrg("stores", orgId, keptIds, transaction);
  // A choice sent after someone else has upgraded would archive stores for nothing.
  if (org.plan !== "starter")
    throw new AppError("conflict", { message: "Your plan now includes every store." });
  const replaced = differenceBy(await list(activeStores(orgId), transaction), kept, ({ id }) => id);
  const next = await moveStores(transaction, org, { to: "archived", keptIds, beganAt: now }, now);
  writeStanding(transaction, replaced, "archived", now);
  writeStanding(transaction, kept, "active", now);
  return next;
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

  operation(keepStores, async ({ storeIds }, { me, now }) => {
    const org = await transact((transaction) => keepOnly(transaction, me.orgId, storeIds, now));
    await finishMove(org, now);
    return null;
  }),
];
