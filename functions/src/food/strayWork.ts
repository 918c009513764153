import { compact, mapAsync } from "es-toolkit/array";
import type { Transaction } from "firebase-admin/firestore";
import type { ActionEvent } from "@/domain/action";
import { fitHistory, foldAction } from "@/domain/actionFold";
import {
  explainFlag,
  foodActionId,
  raiseForWithdrawn,
  unflaggedStages,
} from "@/domain/food/foodFlag";
import type { FoodLog, FoodTarget } from "@/domain/food/foodLog";
import type { Store } from "@/domain/store";
import { records, recordsOfStore } from "../platform/database";
import { findStoreManager } from "../stores/findStoreManager";

/** Steps taken on an action that a phone showed, and that the server never raised. */
interface StrayWork {
  stage: FoodTarget["stage"];
  events: ActionEvent[];
  arrivedAt: number;
}

export async function findStrayWork(transaction: Transaction, log: FoodLog): Promise<StrayWork[]> {
  const found = await mapAsync(unflaggedStages(log), async (stage) => {
    const { docs } = await transaction.get(
      recordsOfStore("actionEvents", log).where("actionId", "==", foodActionId(log, stage)),
    );
    const events = docs.map((document) => document.data());
    if (events.length === 0 || foldAction(events)) return null;
    const arrivedAt = Math.max(...docs.map(({ createTime }) => createTime.toMillis()));
    return { stage, events, arrivedAt };
  });
  return compact(found);
}

/** Gives the work the action that it would have had if the server had flagged it, then withdrawn. */
export async function keepStrayWork(
  transaction: Transaction,
  store: Store,
  log: FoodLog,
  { stage, events }: StrayWork,
): Promise<void> {
  const assigneeId = (await findStoreManager(store))?.id ?? log.userId;
  const workedAt = Math.min(...events.map(({ at }) => at));
  const raise = raiseForWithdrawn(log, stage, store, assigneeId, workedAt);
  const raised = foldAction([raise, ...events]);
  if (!raised) return;
  transaction.set(records("actions").doc(raised.id), fitHistory(raised));
  for (const event of [raise, ...explainFlag(raised, log, store, Date.now())])
    transaction.set(records("actionEvents").doc(event.id), event);
}
