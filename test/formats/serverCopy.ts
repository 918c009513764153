import { mapValues } from "es-toolkit/object";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { PASSWORD } from "../support/chain";

const toJson = (value) => (value instanceof Timestamp ? { timestamp: value.toMillis() } : value);
const fromJson = (value) => (value?.timestamp ? Timestamp.fromMillis(value.timestamp) : value);

async function documentsOf(orgId, alsoFrom = []) {
  const collections = await getFirestore().listCollections();
  const queries = [...collections.map((each) => each.where("orgId", "==", orgId)), ...alsoFrom];
  return (await Promise.all(queries.map((query) => query.get()))).flatMap(({ docs }) => docs);
}

/** An organisation's documents, and those that these queries find. */
export async function copyServer(orgId, alsoFrom) {
  return (await documentsOf(orgId, alsoFrom)).map((document) => ({
    collection: document.ref.parent.id,
    id: document.id,
    data: mapValues(document.data(), toJson),
  }));
}

/** Puts the organisation and its accounts back as they were recorded, whatever became of them. */
export async function restoreServer({ documents, all }) {
  const [{ id: orgId }] = all("organisations");
  await getAuth().deleteUsers(all("users").map(({ id }) => id));
  for (const { id: uid, email, role } of all("users")) {
    await getAuth().createUser({ uid, email, password: PASSWORD });
    await getAuth().setCustomUserClaims(uid, { orgId, role });
  }

  // In one batch, so that no trigger sees a part of it.
  const batch = getFirestore().batch();
  const recorded = new Map(documents.map((each) => [`${each.collection}/${each.id}`, each.data]));
  for (const { ref } of await documentsOf(orgId)) if (!recorded.has(ref.path)) batch.delete(ref);
  for (const [path, data] of recorded)
    batch.set(getFirestore().doc(path), mapValues(data, fromJson));
  await batch.commit();
}
