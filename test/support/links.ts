import { getAuth } from "firebase-admin/auth";
import { signInWithCustomToken } from "firebase/auth";
import { redeemLink } from "@/domain/signInLink";
import { freshEmail, PASSWORD } from "./chain";
import { clientFor } from "./client";
import { latestSecret } from "./mail";

/** Redeems the newest link mailed to an address, in a client of its own. */
export async function followLink(email, displayName?) {
  const client = await clientFor();
  const redemption = { secret: latestSecret(email), ...(displayName && { displayName }) };
  const { token, password } = await client.call(redeemLink, redemption);
  const { user } = await signInWithCustomToken(client.auth, token);
  return { client, password, uid: user.uid, claims: (await user.getIdTokenResult()).claims };
}

/** An account made with a password, by someone who has not proved its mailbox. */
export async function unprovedAccount(email = freshEmail()) {
  const { uid } = await getAuth().createUser({ email, password: PASSWORD });
  return { uid, email, client: await clientFor({ email }) };
}
