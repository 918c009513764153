import { addDays, localDate } from "@/domain/calendar";
import type { ReadingFields } from "@/domain/readingEntry";
import { awaitedCheck, type OpenDays } from "@/domain/rounds";
import type { Store } from "@/domain/store";
import { readingText, type TempLog } from "@/domain/tempLog";
import type { DatedCollection } from "@/services/dayFilters";
import type { RecordQuery } from "@/services/recordQuery";
import { createMirror } from "./createMirror";
import { LOG_BUDGETS_KB } from "./logBudgets";
import { stampFor } from "./ownRecords";
import { requirePlan } from "./plan";
import type { Scope } from "./shiftPart";
import { saveWork } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";

export const KEPT_DAYS = 30;

/** The current store's logs, the latest days first, so that a limit cuts off the oldest. */
export function recentLogsQuery<Name extends DatedCollection>(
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
  budgetKB: LOG_BUDGETS_KB.tempLogs,
  pausesForBacklogOf: "tempLogs",
  queries: (scope) => [recentLogsQuery("tempLogs", scope, 3000)],
});

type Placing = Pick<TempLog, "date" | "loggedAt">;

/** `id` is chosen when the form opens, so that a double tap saves one record. */
async function save(store: Store, id: string, fields: ReadingFields & Placing, after: string[]) {
  requirePlan("write");
  const record: TempLog = { ...stampFor(store, id), ...fields, userId: currentUser().id };
  await saveWork({
    id,
    label: `${record.equipmentName} ${record.enteredValue === null ? "is" : "at"} ${readingText(record)}`,
    writes: [{ collection: "tempLogs", record }],
    after,
  });
  return record;
}

/** A reading belongs to the day of the check that it fills. */
export function saveReading(store: Store, id: string, fields: ReadingFields, days: OpenDays) {
  const loggedAt = Date.now();
  const date =
    awaitedCheck(days, fields.equipmentId, loggedAt)?.date ?? localDate(loggedAt, store.timezone);
  return save(store, id, { ...fields, date, loggedAt }, []);
}

export function saveCorrection(store: Store, id: string, fields: ReadingFields, wrong: TempLog) {
  // It has to follow the version that it replaces, whether this phone's clock is slow or fast.
  const loggedAt = Math.max(Date.now(), wrong.loggedAt + 1);
  return save(store, id, { ...fields, date: wrong.date, loggedAt }, [wrong.id]);
}
