import {
  getFirestore,
  type CollectionReference,
  type Query,
  type Timestamp,
} from "firebase-admin/firestore";

/**
 * Short-lived records, which only the server reads. A TTL policy in firestore.indexes.json
 * deletes each some time after `expiresAt`, so a reader still compares that with the time.
 */
export function expiringRecords<Fields>(
  name: "signInLinks" | "rateLimits" | "alertCues" | "alertMarks",
) {
  return getFirestore().collection(name) as CollectionReference<Fields & { expiresAt: Timestamp }>;
}

export async function deleteAll<Record>(query: Query<Record>): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
