import { compact, difference, uniq } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import type { Transaction } from "firebase-admin/firestore";
import { foldAction } from "@/domain/actionFold";
import { MINUTE } from "@/domain/calendar";
import {
  explainFlag,
  flaggedStages,
  foodActionId,
  missTitle,
  raiseForFood,
  retitleFlag,
} from "@/domain/food/foodFlag";
import { foldFoodLog } from "@/domain/food/foodFold";
import { foodLimitsAt, stricterTerms } from "@/domain/food/foodLimits";
import { isFoodFlag, type FoodLog } from "@/domain/food/foodLog";
import type { Store } from "@/domain/store";
import { findInOrg, list, records, recordsOfStore, transact } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import { dayMarks, markWithin } from "../reports/marks";
import { findStoreManager } from "../stores/findStoreManager";
import { findStrayWork, keepStrayWork } from "./strayWork";

/** A backlog may arrive in parts, so a batch is not called missed while it is still coming in. */
const SYNC_PAUSE = MINUTE;

/** From its events, since a step that synced with the reading may not be folded yet. */
async function currentAction(transaction: Transaction, log: FoodLog, actionId: string) {
  // Many stores' new misses come at once, and their queries would wait on each other's locks.
  if (!(await findInOrg("actions", log.orgId, actionId, transaction))) return null;
  const events = recordsOfStore("actionEvents", log).where("actionId", "==", actionId);
  return foldAction(await list(events, transaction));
}

/** Gives a new miss its action, and tells the action of an earlier one what became of it. */
async function followFlag(transaction: Transaction, store: Store, log: FoodLog, before?: FoodLog) {
  const [was, is] = [before, log].map((each) => each && isFoodFlag(each) && foodActionId(each));
  const corrected = !!is && !!before && missTitle(before) !== missTitle(log);
  if (was === is && !corrected) return;
  const actions = compact(
    await Promise.all(uniq(compact([was, is])).map((id) => currentAction(transaction, log, id))),
  );
  const tell = was === is ? retitleFlag : explainFlag;
  const events = actions.flatMap((action) => tell(action, log, store, Date.now()));
  if (is && !actions.some(({ id }) => id === is)) {
    const manager = await findStoreManager(store);
    const raises = compact([raiseForFood(log, store, manager?.id ?? log.userId)]);
    // Written with the flag, so that a phone which showed both never sees one without the other.
    const action = foldAction(raises);
    if (action) transaction.set(records("actions").doc(action.id), action);
    events.push(...raises);
  }
  for (const event of events) transaction.set(records("actionEvents").doc(event.id), event);
}

/** Rebuilds a check or a batch from all of its readings, so that neither order nor repeats matter. */
export async function refoldFoodLog(
  place: { orgId: string; storeId: string },
  logId: string,
  now: number,
): Promise<void> {
  const [store, limits] = await Promise.all([
    findInOrg("stores", place.orgId, place.storeId),
    findInOrg("foodLimits", place.orgId, place.orgId),
  ]);
  if (!store) return;
  const reference = records("foodLogs").doc(logId);
  await transact(async (transaction) => {
    const before = (await transaction.get(reference)).data();
    const { docs } = await transaction.get(
      recordsOfStore("foodReadings", place).where("logId", "==", logId),
    );
    const folded = foldFoodLog(
      docs.map((document) => {
        const sent = document.data();
        const settled = settleTime(sent.at, sent.date, document.createTime.toMillis(), store);
        return { ...sent, ...settled, ...stricterTerms(sent, foodLimitsAt(limits, settled.at)) };
      }),
    );
    if (!folded) return;

    let log = folded;
    const arrivals = docs.map(({ createTime }) => createTime.toMillis() + SYNC_PAUSE);
    if (folded.status === "cooling") {
      const reviewAt = Math.max(folded.target.at + 1, ...arrivals);
      const stillMissed =
        before &&
        isFoodFlag(before) &&
        before.target.stage === folded.target.stage &&
        before.target.at >= folded.target.at;
      log = {
        ...folded,
        ...(stillMissed || now >= reviewAt ? { status: "missed" } : { reviewAt }),
      };
    }
    const withdrawn = difference(before ? flaggedStages(before) : [], flaggedStages(log));
    if (withdrawn.length > 0) log = { ...log, withdrawn };

    // The reading that makes a phone's flag a real one may be in a later part of its backlog.
    const strays = await findStrayWork(transaction, log);
    const quietAt = Math.max(...arrivals, ...strays.map(({ arrivedAt }) => arrivedAt + SYNC_PAUSE));
    const kept = now >= quietAt ? strays : [];
    if (kept.length > 0)
      log = { ...log, withdrawn: [...withdrawn, ...kept.map(({ stage }) => stage)] };
    else if (strays.length > 0)
      log = { ...log, reviewAt: Math.min(quietAt, log.reviewAt ?? quietAt) };

    if (isEqual(log, before)) return;
    await followFlag(transaction, store, log, before);
    for (const work of kept) await keepStrayWork(transaction, store, log, work);
    transaction.set(reference, log);
    markWithin(transaction, dayMarks(log, before, Date.now()));
  });
}
