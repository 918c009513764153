import { deleteApp } from "firebase/app";
import { updateCurrentUser } from "firebase/auth";
import {
  doc,
  getDocFromServer,
  runTransaction,
  waitForPendingWrites,
  writeBatch,
  type DocumentReference,
  type Firestore,
  type SetOptions,
} from "firebase/firestore";
import type { AuthoredCollection, CollectionName, Records } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import type { FirebaseClient } from "@/lib/firebaseClient";
import { refreshToken } from "../accounts";
import { explain } from "../firebaseErrors";
import { diagnoseRefusal } from "./diagnoseRefusal";
import {
  SMALL_COMMIT,
  type AroundRequest,
  type OutboxTransport,
  type RecordWrite,
} from "./outboxUnit";

/** Other records are written once. A merge names each field twice, which adds a third to the upload. */
const CHANGING: AuthoredCollection[] = ["inspections", "photos"];

/** What a batch and a transaction have in common. */
interface Writer {
  set(target: DocumentReference, record: object, options: SetOptions): unknown;
  delete(target: DocumentReference): unknown;
}

function addTo(writer: Writer, db: Firestore, writes: RecordWrite[]) {
  for (const { collection, record, remove } of writes) {
    const target = doc(db, collection, record.id);
    if (remove) writer.delete(target);
    else writer.set(target, record, { merge: CHANGING.includes(collection) });
  }
}

/**
 * A transaction that reads nothing is one request, which gives up after 15 seconds. It passes by
 * the SDK's local copy of each write, which for hundreds of them takes longer than the sending.
 * A client does nothing else until its transaction is answered, so each gets a client of its own.
 */
async function inOneRequest(client: FirebaseClient, writes: RecordWrite[]) {
  const { auth, db } = client.spare();
  try {
    await updateCurrentUser(auth, client.auth.currentUser);
    await runTransaction(db, async (writer) => addTo(writer, db, writes), { maxAttempts: 1 });
  } finally {
    await deleteApp(db.app);
  }
}

export function firestoreTransport(
  client: FirebaseClient,
  userId: string,
  aroundRequest: AroundRequest = (_writes, request) => request(),
): OutboxTransport {
  const { auth, db } = client;

  function requireAuthor() {
    if (auth.currentUser?.uid !== userId) throw new AppError("signed-out");
  }

  async function peek<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Records[Name] | undefined> {
    requireAuthor();
    try {
      const snapshot = await getDocFromServer(doc(db, name, id));
      // The SDK lays unsent writes over what it read, and those prove nothing.
      if (snapshot.metadata.hasPendingWrites) throw new AppError("offline");
      return snapshot.data() as Records[Name] | undefined;
    } catch (cause) {
      if (explain(cause).code === "not-found") return undefined;
      throw cause;
    }
  }

  /** The SDK keeps these in order, and tries them for as long as it takes. */
  function overStream(writes: RecordWrite[]) {
    const batch = writeBatch(db);
    addTo(batch, db, writes);
    return batch.commit();
  }

  let requestFailed = false;

  /** After a request fails for any reason but the rules, the next large commit takes the stream. */
  async function send(writes: RecordWrite[]) {
    const patiently = requestFailed || writes.length <= SMALL_COMMIT;
    if (patiently) return overStream(writes).then(() => void (requestFailed = false));
    await aroundRequest(writes, () => inOneRequest(client, writes)).catch((cause: unknown) => {
      if (explain(cause).code === "not-found") throw cause;
      requestFailed = true;
      throw new AppError("offline", { cause });
    });
  }

  return {
    async ready() {
      await auth.authStateReady();
      requireAuthor();
      // The SDK retries a hung write by itself. Sending it again would only pile up copies.
      await waitForPendingWrites(db);
    },

    async commit(writes) {
      requireAuthor();
      try {
        await send(writes);
        return true;
      } catch (cause) {
        if (explain(cause).code === "offline") throw cause;
        return false;
      }
    },

    refreshToken: () => refreshToken(auth),

    diagnose: (unit) => diagnoseRefusal(unit, userId, peek),
  };
}
