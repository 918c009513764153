import { randomUUID } from "node:crypto";
import { compact, uniq } from "es-toolkit/array";
import { getFirestore, type CollectionReference, type Transaction } from "firebase-admin/firestore";
import { markId, settingsMark, type RollupMark } from "@/domain/reports/rollupMark";
import { inBatches } from "../platform/writes";

export interface DayRecord {
  orgId: string;
  storeId: string;
  date: string;
  holdDate?: string | null;
}

export function rollupMarks() {
  return getFirestore().collection("rollupMarks") as CollectionReference<RollupMark>;
}

/** A write that changes nothing keeps the old update time, and the job would not notice it. */
const freshWrite = (mark: RollupMark) =>
  [rollupMarks().doc(markId(mark)), { ...mark, nonce: randomUUID() }] as const;

/** It reads nothing, so any number of triggers can leave the same mark at once. */
export function leaveMarks(marks: readonly RollupMark[]): Promise<void> {
  return inBatches(marks, (batch, mark) => batch.set(...freshWrite(mark)));
}

/** Both days, when the server has moved a record or its verdict from one to another. */
export function dayMarks(
  record: DayRecord,
  before: DayRecord | null | undefined,
  dueAt: number,
  reach: RollupMark["reach"] = "day",
): RollupMark[] {
  const { orgId, storeId } = record;
  const dates = uniq(compact([record.date, before?.date, record.holdDate, before?.holdDate]));
  return dates.map((date) => ({ orgId, storeId, date, reach, dueAt }));
}

/**
 * A trigger's event holds a document twice, and is dropped past 512 KB. So a document that can grow
 * that far has no trigger, and is marked by the transaction that writes it.
 */
export function markWithin(transaction: Transaction, marks: readonly RollupMark[]): void {
  for (const mark of marks) transaction.set(...freshWrite(mark));
}

/** With any write to what says which logs are due, in one store or, given null, in all. */
export function markSettings(transaction: Transaction, orgId: string, storeId: string | null) {
  markWithin(transaction, [settingsMark(orgId, storeId, Date.now())]);
}
