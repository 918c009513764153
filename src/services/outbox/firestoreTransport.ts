import { doc, getDocFromServer, waitForPendingWrites, writeBatch } from "firebase/firestore";
import type { CollectionName, Records } from "@/domain/collections";
import { canStillSync } from "@/domain/entitlement";
import { AppError } from "@/domain/errors";
import { canSeeStore } from "@/domain/people";
import type { FirebaseClient } from "@/lib/firebaseClient";
import { refreshToken } from "../accounts";
import { explain } from "../firebaseErrors";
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

    async diagnose({ writes: [{ collection, record, remove }] }) {
      const [stored, me, org] = await Promise.all([
        peek(collection, record.id),
        peek("users", userId),
        peek("organisations", record.orgId),
      ]);
      // The server may have corrected the record since the lost reply, but never its deviceAt.
      if (!remove && stored?.deviceAt === record.deviceAt) return null;
      if (stored && "status" in stored && stored.status === "submitted") return "already-submitted";
      if (!me || me.disabled) return "account-disabled";
      if (!org || !canSeeStore(me, record.storeId)) return "store-unassigned";
      const beganAt = "startedAt" in record ? record.startedAt : record.deviceAt;
      return canStillSync(org, beganAt, Date.now()) ? "write-refused" : "plan-lapsed";
    },
  };
}
