import { create } from "zustand";
import { AppError } from "@/domain/errors";
import type { User } from "@/domain/people";
import type { Account } from "@/services/accounts";

interface SessionState {
  /** "unaffiliated" is signed in without an organisation; "unreadable" is a device that would not open. */
  phase: "starting" | "signedOut" | "unaffiliated" | "member" | "unreadable";
  account: Account | null;
  /** Stays set after a sign-out, for the screens that are still on their way out. */
  me: User | null;
  /** Why the session ended or could not begin. */
  problem: AppError | null;
}

export const useSessionStore = create<SessionState>(() => ({
  phase: "starting",
  account: null,
  me: null,
  problem: null,
}));

function required(me: User | null): User {
  if (!me) throw new AppError("signed-out");
  return me;
}

export function currentUser(): User {
  return required(useSessionStore.getState().me);
}

/** For a later step of slow work, which must not go out under whoever has signed in since. */
export function requireStillSignedIn(userId: string): void {
  if (useSessionStore.getState().account?.uid !== userId) throw new AppError("signed-out");
}

export function useMe(): User {
  return required(useSessionStore((session) => session.me));
}
