import { addDays } from "@/domain/calendar";
import type { ReadingFields } from "@/domain/readingEntry";
import type { Store } from "@/domain/store";
import { readingText, type TempLog } from "@/domain/tempLog";
import type { RecordQuery } from "@/services/recordQuery";
import { createMirror } from "./createMirror";
import { stampFor } from "./ownRecords";
import { requirePlan } from "./plan";
import type { Scope } from "./shiftPart";
import { saveWork } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";

export const KEPT_DAYS = 30;

/** The current store's logs, the latest days first, so that a limit cuts off the oldest. */
export function recentLogsQuery<Name extends "tempLogs" | "checklistLogs">(
  collection: Name,
  { me, storeIds, today }: Scope,
  limit: number,
): RecordQuery<Name> {
  return {
    ...{ collection, orgId: me.orgId, storeIds, limit },
    where: [["date", ">=", addDays(today, -KEPT_DAYS)]],
    orderBy: ["date", "desc"],
  };
}

export const useTempLogsStore = createMirror<"tempLogs">({
  name: "tempLogs",
  budgetKB: 450,
  queries: (scope) => [recentLogsQuery("tempLogs", scope, 3000)],
});

/**
 * `id` is chosen when the form opens, so that a double tap saves one record.
 * `dateAt` gives the day that it belongs to, where that may be an earlier one.
 */
export async function saveReading(
  store: Store,
  id: string,
  fields: ReadingFields,
  dateAt: (loggedAt: number) => string | undefined,
) {
  requirePlan("write");
  const stamp = stampFor(store, id);
  const record: TempLog = {
    ...stamp,
    ...fields,
    date: dateAt(stamp.deviceAt) ?? stamp.date,
    userId: currentUser().id,
    loggedAt: stamp.deviceAt,
  };
  await saveWork({
    id,
    label: `${record.equipmentName} ${record.enteredValue === null ? "is" : "at"} ${readingText(record)}`,
    writes: [{ collection: "tempLogs", record }],
    after: record.correctsId === null ? [] : [record.correctsId],
  });
  return record;
}
