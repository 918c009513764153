import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { AppError } from "@/domain/errors";
import { records } from "../platform/database";

/** Refuses, as not found, unless every one of these stores is the organisation's. */
export async function requireStores(
  orgId: string,
  storeIds: readonly string[],
  transaction?: Transaction,
): Promise<void> {
  if (storeIds.length === 0) return;
  const wanted = [...storeIds.map((id) => records("stores").doc(id)), { fieldMask: ["orgId"] }];
  const stores = await (transaction?.getAll(...wanted) ?? getFirestore().getAll(...wanted));
  if (stores.some((store) => store.get("orgId") !== orgId)) throw new AppError("not-found");
}
