import type { Credentials, Founding } from "@/domain/account";
import { toAppError } from "@/domain/errors";
import { countForOthers } from "@/lib/deviceStorage";
import { createAccount, openAccount, type Account } from "@/services/accounts";
import { abandonFounding, planFounding } from "./founding";
import { admit } from "./session";
import { OUTBOX_SHELF } from "./useOutboxStore";

export async function signIn(credentials: Credentials): Promise<void> {
  await admit(await openAccount(credentials));
}

export async function signUp({
  email,
  password,
  ...founding
}: Credentials & Founding): Promise<void> {
  await planFounding(email, founding);
  const account = await createAccount({ email, password }).catch(async (error: unknown) => {
    // Without a reply, the account may have been made after all.
    if (toAppError(error).code !== "offline") await abandonFounding();
    throw error;
  });
  await admit(account);
}

/** For an account that signed in and has no organisation yet. */
export async function foundOrganisation(account: Account, founding: Founding): Promise<void> {
  await planFounding(account.email, founding);
  await admit(account);
}

export const countOthersUnsent = (userId: string | null) => countForOthers([OUTBOX_SHELF], userId);
