import { getFirestore, type CollectionReference, type Timestamp } from "firebase-admin/firestore";

/**
 * Short-lived records, which only the server reads. A TTL policy in firestore.indexes.json
 * deletes each some time after `expiresAt`, so a reader still compares that with the time.
 */
export function expiringRecords<Fields>(
  name: "signInLinks" | "rateLimits" | "alertCues" | "alertMarks",
) {
  return getFirestore().collection(name) as CollectionReference<Fields & { expiresAt: Timestamp }>;
}
