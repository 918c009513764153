import { isEqual } from "es-toolkit/predicate";
import { fitHistory, foldAction, keepVerdict } from "@/domain/actionFold";
import { findInOrg, records, recordsOfStore, transact } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import { reaction } from "../platform/trigger";
import { handOverActions } from "./handOver";

/** Rebuilds an action from all of its events, so that neither order nor repeats matter. */
export const refoldAction = reaction("actionEvents", async ({ record: event }) => {
  const store = await findInOrg("stores", event.orgId, event.storeId);
  if (!store) return;
  const reference = records("actions").doc(event.actionId);
  const action = await transact(async (transaction) => {
    const stored = await transaction.get(reference);
    const { docs } = await transaction.get(
      recordsOfStore("actionEvents", event).where("actionId", "==", event.actionId),
    );
    const events = docs.map((document) => {
      const sent = document.data();
      const settled = settleTime(sent.at, sent.date, document.createTime.toMillis(), store);
      // Replay and exports find an event by its own time.
      if (settled.at !== sent.at || settled.date !== sent.date)
        transaction.update(document.ref, settled);
      return { ...sent, ...settled };
    });
    const folded = foldAction(events);
    const fitted = folded && fitHistory(keepVerdict(folded, stored.data()));
    if (fitted && !isEqual(fitted, stored.data())) transaction.set(reference, fitted);
    return fitted;
  });
  // It may have been assigned offline, or reopened, after its assignee lost access.
  if (action) await handOverActions(action.orgId, action.assigneeId, [action]);
});
