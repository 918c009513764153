import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User as AuthUser,
} from "firebase/auth";
import type { Credentials } from "@/domain/account";
import { AppError } from "@/domain/errors";
import { backend } from "@/lib/backend";
import { within } from "@/lib/deadline";
import { explain, rethrowExplained } from "./firebaseErrors";

const AUTH_WAIT = 20_000;

/** Someone known to Auth, who may not belong to an organisation yet. */
export interface Account {
  uid: string;
  email: string;
}

const accountOf = ({ uid, email }: AuthUser): Account => ({ uid, email: email ?? "" });

async function awaitSignIn(attempt: Promise<{ user: AuthUser }>): Promise<Account> {
  return accountOf((await within(AUTH_WAIT, attempt).catch(rethrowExplained)).user);
}

export const openAccount = ({ email, password }: Credentials) =>
  awaitSignIn(signInWithEmailAndPassword(backend().auth, email, password));

export const createAccount = ({ email, password }: Credentials) =>
  awaitSignIn(createUserWithEmailAndPassword(backend().auth, email, password));

export const openAccountWithToken = (token: string) =>
  awaitSignIn(signInWithCustomToken(backend().auth, token));

/** For the first minutes after a link, while Auth asks for no earlier password. */
export async function choosePassword(password: string): Promise<void> {
  const user = backend().auth.currentUser;
  if (!user) throw new AppError("signed-out");
  await within(AUTH_WAIT, updatePassword(user, password)).catch((cause: { code?: string }) => {
    throw cause.code === "auth/requires-recent-login" ? new AppError("link-spent") : explain(cause);
  });
}

export const closeAccount = () => signOut(backend().auth);

export const openAccountId = () => backend().auth.currentUser?.uid;

export function watchAccount(onChange: (account: Account | null) => void): () => void {
  return onAuthStateChanged(backend().auth, (user) => onChange(user && accountOf(user)));
}

/** Gets a new token. Only Auth's own word that the user is disabled or the token dead signs out. */
export async function refreshToken(auth = backend().auth): Promise<void> {
  try {
    if (!auth.currentUser) throw new AppError("signed-out");
    await within(AUTH_WAIT, auth.currentUser.getIdToken(true));
  } catch (cause) {
    const error = explain(cause);
    if (error.code === "signed-out" || error.code === "account-disabled") await signOut(auth);
    throw error;
  }
}
