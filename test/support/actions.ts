import { chunk } from "es-toolkit/array";
import { getFirestore } from "firebase-admin/firestore";
import { records } from "./chain";

/** Stores events as if phones had sent them. The trigger then folds them. */
export async function sendEvents(...events) {
  for (const event of events) await records("actionEvents").doc(event.id).set(event);
}

/** Stores actions that are already folded, for lists that nobody will act on. */
export async function storeActions(actions) {
  for (const some of chunk(actions, 500)) {
    const batch = getFirestore().batch();
    for (const action of some) batch.set(records("actions").doc(action.id), action);
    await batch.commit();
  }
}
