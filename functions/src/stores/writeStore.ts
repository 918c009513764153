import type { Transaction } from "firebase-admin/firestore";
import type { Store } from "@/domain/store";
import { records } from "../platform/database";
import { markSettings } from "../reports/marks";

export function writeStore(transaction: Transaction, store: Store): void {
  transaction.set(records("stores").doc(store.id), store);
  markSettings(transaction, store.orgId, store.id);
}
