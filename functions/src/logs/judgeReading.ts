import { isEqual } from "es-toolkit/predicate";
import { raiseForReading } from "@/domain/action";
import { rejudgeReading } from "@/domain/tempLog";
import { appendEvent } from "../actions/appendEvent";
import { findInOrg, records } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import { reaction } from "../platform/trigger";
import { findStoreManager } from "../stores/findStoreManager";

/** Judges a new reading again, and raises its one action if it is out of range. */
export const judgeReading = reaction("tempLogs", async ({ record: sent, before, receivedAt }) => {
  if (before) return;
  const [store, equipment] = await Promise.all([
    findInOrg("stores", sent.orgId, sent.storeId),
    findInOrg("equipment", sent.orgId, sent.equipmentId),
  ]);
  if (!store) return;

  const { at: loggedAt, date } = settleTime(sent.loggedAt, sent.date, receivedAt, store);
  const timed = { ...sent, loggedAt, date };
  const log = {
    ...timed,
    ...rejudgeReading(timed, equipment?.storeId === store.id ? equipment : null),
  };
  if (!isEqual(log, sent)) await records("tempLogs").doc(log.id).set(log);
  if (!log.outOfRange) return;

  const raise = raiseForReading(log, (await findStoreManager(store))?.id ?? log.userId);
  if (raise) await appendEvent(raise);
});
