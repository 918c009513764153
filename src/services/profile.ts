import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from "firebase/auth";
import { doc, updateDoc } from "firebase/firestore";
import { AppError } from "@/domain/errors";
import type { PasswordChange } from "@/domain/profile";
import { backend } from "@/lib/backend";
import { within } from "@/lib/deadline";
import { explain, rethrowExplained } from "./firebaseErrors";

const SAVE_WAIT = 20_000;

export function saveDisplayName(userId: string, displayName: string): Promise<void> {
  const saving = updateDoc(doc(backend().db, "users", userId), { displayName });
  return within(SAVE_WAIT, saving).catch(rethrowExplained);
}

export async function changePassword({ currentPassword, password }: PasswordChange): Promise<void> {
  const user = backend().auth.currentUser;
  // The app opens before Auth does, and on a hanging network Auth stays unready.
  if (!user?.email) throw new AppError("offline");
  const proof = EmailAuthProvider.credential(user.email, currentPassword);
  const changing = reauthenticateWithCredential(user, proof).then(() =>
    updatePassword(user, password),
  );
  await within(SAVE_WAIT, changing).catch((cause: unknown) => {
    const error = explain(cause);
    if (error.code !== "wrong-credentials") throw error;
    throw new AppError("wrong-password", { field: "currentPassword" });
  });
}
