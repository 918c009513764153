import { getFirestore } from "firebase-admin/firestore";
import { REACTIONS } from "../../functions/src/subjects";
import { records } from "./chain";

export const stored = async (collection, id) => (await records(collection).doc(id).get()).data();

/** When each of an organisation's documents was last changed, by path, in every collection. */
export async function footprint(orgId) {
  // These are left out, since triggers leave them some time after the write that they follow.
  const collections = (await getFirestore().listCollections()).filter(
    ({ id }) => !["rollupMarks", "weeklyRuns", "alertCues", "alertMarks"].includes(id),
  );
  const snapshots = await Promise.all(
    collections.map((collection) => collection.where("orgId", "==", orgId).select().get()),
  );
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) =>
      docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
    ),
  );
}

/** Delivers a record's creation again, as production may and the emulator never does. */
export async function redeliver(collection, record, services?) {
  const { createTime } = await records(collection).doc(record.id).get();
  const change = { record, before: null, receivedAt: createTime.toMillis(), services };
  await Promise.all(
    REACTIONS.filter((each) => each.collection === collection).map((each) => each.run(change)),
  );
}
