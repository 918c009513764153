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
  const [store, equipment, corrected] = await Promise.all([
    findInOrg("stores", sent.orgId, sent.storeId),
    findInOrg("equipment", sent.orgId, sent.equipmentId),
    sent.correctsId === null ? null : findInOrg("tempLogs", sent.orgId, sent.correctsId),
  ]);
  if (!store) return;

  const { at: loggedAt, date } = settleTime(sent.loggedAt, sent.date, receivedAt, store);
  // A correction belongs to its original's day, and is judged by the limits of that time.
  const original =
    corrected?.storeId === store.id && corrected.equipmentId === sent.equipmentId
      ? corrected
      : null;
  const verdict = rejudgeReading(
    { ...sent, loggedAt: original?.loggedAt ?? loggedAt },
    equipment?.storeId === store.id ? equipment : null,
  );
  const day = original && original.date < date ? original.date : date;
  const log = { ...sent, ...verdict, loggedAt, date: day };
  if (!isEqual(log, sent)) await records("tempLogs").doc(log.id).set(log);
  if (!log.outOfRange) return;

  const raise = raiseForReading(log, (await findStoreManager(store))?.id ?? log.userId);
  if (raise) await appendEvent(raise);
});
