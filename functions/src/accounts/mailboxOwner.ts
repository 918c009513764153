import { randomUUID } from "node:crypto";
import { getAuth, type UserRecord } from "firebase-admin/auth";
import type { LinkGrant } from "@/domain/signInLink";

export async function accountWith(email: string): Promise<UserRecord | undefined> {
  return (await getAuth().getUsers([{ email }])).users[0];
}

/** Gives an address's account to whoever has just proved the mailbox, and to nobody else. */
export async function handToMailboxOwner(
  email: string,
): Promise<{ uid: string; password: LinkGrant["password"] }> {
  const auth = getAuth();
  const account = await accountWith(email);
  if (!account) {
    const { uid } = await auth.createUser({ email, emailVerified: true });
    return { uid, password: "none" };
  }
  const { uid } = account;
  if (account.emailVerified) return { uid, password: "unchanged" };

  // A stranger may have signed up with this address. Unlinking their password would take the
  // address with it, so it gives way to one that nobody knows and any password policy accepts.
  await auth.updateUser(uid, { password: `Aa1-${randomUUID()}` });
  await auth.revokeRefreshTokens(uid);
  // Last, so that no earlier session can get a token that says "verified".
  await auth.updateUser(uid, { emailVerified: true });
  return { uid, password: "removed" };
}
