import { doc, onSnapshot } from "firebase/firestore";
import { restoreClaims } from "@/domain/account";
import type { User } from "@/domain/people";
import { backend } from "@/lib/backend";
import { within } from "@/lib/deadline";
import { refreshToken } from "./accounts";
import { callServer } from "./callServer";
import { rethrowExplained } from "./firebaseErrors";
import { keepListening } from "./keepListening";
import { READ_WAIT } from "./recordReads";

const profileOf = (userId: string) => doc(backend().db, "users", userId);

/** Null if the account belongs to no organisation. */
export function readProfile(userId: string): Promise<User | null> {
  // A single read gives up at the first dropped or slow connection, where a listener tries again.
  let stop = () => {};
  const first = new Promise<User | null>((resolve) => (stop = watchProfile(userId, resolve)));
  return within(READ_WAIT, first).finally(stop);
}

export function watchProfile(userId: string, onChange: (profile: User | null) => void): () => void {
  return keepListening((onError) =>
    onSnapshot(
      profileOf(userId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onChange((snapshot.data() as User | undefined) ?? null);
      },
      onError,
    ),
  );
}

/** The rules need the orgId claim, which an older token or a cut-off sign-up lacks. */
export async function ensureClaims({ orgId }: User): Promise<void> {
  const claimed = async () => {
    const token = await backend().auth.currentUser?.getIdTokenResult().catch(rethrowExplained);
    return token?.claims.orgId === orgId;
  };
  if (await claimed()) return;
  await refreshToken();
  if (await claimed()) return;
  await callServer(restoreClaims, {});
  await refreshToken();
}
