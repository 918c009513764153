import type { Credentials, Founding } from "@/domain/account";
import { toAppError } from "@/domain/errors";
import { acceptInvitation } from "@/domain/invitation";
import { redeemLink, type LinkGrant, type Redemption } from "@/domain/signInLink";
import { countForOthers } from "@/lib/deviceStorage";
import {
  createAccount,
  openAccount,
  openAccountWithToken,
  type Account,
} from "@/services/accounts";
import { callServer } from "@/services/callServer";
import { forgetFounding, planFounding, plannedFounding } from "./founding";
import { admit, signOut } from "./session";
import { OUTBOX_SHELF } from "./useOutboxStore";

export async function signIn(credentials: Credentials): Promise<void> {
  await admit(await openAccount(credentials));
}

export async function signUp({
  email,
  password,
  ...founding
}: Credentials & Founding): Promise<void> {
  const triedBefore = (await plannedFounding(email)) !== null;
  await planFounding(email, founding);
  const account = await createAccount({ email, password }).catch(async (error: unknown) => {
    const { code } = toAppError(error);
    // The address may be taken by this very sign-up, cut off a moment ago.
    if (triedBefore && code === "email-taken") {
      return openAccount({ email, password }).catch((cause: unknown) => {
        throw toAppError(cause).code === "wrong-credentials" ? error : cause;
      });
    }
    // Without a reply, the account may have been made after all.
    if (!triedBefore && code !== "offline") await forgetFounding(email);
    throw error;
  });
  await admit(account);
}

/** For an account that signed in and has no organisation yet. */
export async function foundOrganisation(account: Account, founding: Founding): Promise<void> {
  await planFounding(account.email, founding);
  await admit(account);
}

export async function joinByInvitation(
  account: Account,
  acceptance: { invitationId: string; displayName: string },
): Promise<void> {
  await callServer(acceptInvitation, acceptance);
  await admit(account);
}

/** A link is spent once the server answers, so a retry after a later failure needs that answer. */
const unusedGrants = new Map<string, LinkGrant>();

/** Whoever was signed in stays so until the link has proved good. */
export async function signInWithLink(redemption: Redemption): Promise<LinkGrant["password"]> {
  const grant = unusedGrants.get(redemption.secret) ?? (await callServer(redeemLink, redemption));
  unusedGrants.set(redemption.secret, grant);
  await signOut();
  await admit(await openAccountWithToken(grant.token));
  unusedGrants.delete(redemption.secret);
  return grant.password;
}

export const countOthersUnsent = (userId: string | null) => countForOthers([OUTBOX_SHELF], userId);
