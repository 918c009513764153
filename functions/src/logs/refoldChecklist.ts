import { isEqual } from "es-toolkit/predicate";
import { checklistLogId, checklistTemplateId } from "@/domain/checklist";
import { foldChecklist } from "@/domain/checklistFold";
import { findInOrg, records, recordsOfStore, transact } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import { reaction } from "../platform/trigger";

/** Rebuilds a day's checklist from all of its ticks, so that neither order nor repeats matter. */
export const refoldChecklist = reaction("checklistTicks", async ({ record: tick, receivedAt }) => {
  const [store, template] = await Promise.all([
    findInOrg("stores", tick.orgId, tick.storeId),
    findInOrg("checklistTemplates", tick.orgId, checklistTemplateId(tick.orgId, tick.kind)),
  ]);
  if (!store || !template) return;

  // Ticks are found by their date, so one dated in the future moves to the day that it arrived.
  const { date } = settleTime(tick.at, tick.date, receivedAt, store);
  if (date !== tick.date) await records("checklistTicks").doc(tick.id).update({ date });

  const key = { ...tick, date };
  const reference = records("checklistLogs").doc(checklistLogId(key));
  await transact(async (transaction) => {
    const stored = await transaction.get(reference);
    const { docs } = await transaction.get(
      recordsOfStore("checklistTicks", key).where("date", "==", date).where("kind", "==", key.kind),
    );
    const ticks = docs.map((document) => {
      const sent = document.data();
      return { ...sent, ...settleTime(sent.at, date, document.createTime.toMillis(), store) };
    });
    const log = foldChecklist(key, template.history, ticks);
    if (log && !isEqual(log, stored.data())) transaction.set(reference, log);
  });
});
