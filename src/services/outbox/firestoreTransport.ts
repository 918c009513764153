import { doc, getDocFromServer, waitForPendingWrites, writeBatch } from "firebase/firestore";
import type { CollectionName, Records } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import type { FirebaseClient } from "@/lib/firebaseClient";
import { refreshToken } from "../accounts";
import { explain } from "../firebaseErrors";
import { diagnoseRefusal } from "./diagnoseRefusal";
import type { OutboxTransport } from "./outboxUnit";

export function firestoreTransport(
  { auth, db }: Pick<FirebaseClient, "auth" | "db">,
  userId: string,
): OutboxTransport {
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
        const batch = writeBatch(db);
        for (const { collection, record, remove } of writes) {
          const target = doc(db, collection, record.id);
          if (remove) batch.delete(target);
          else batch.set(target, record, { merge: true });
        }
        await batch.commit();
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
