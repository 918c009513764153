import { deleteUnusedAccount, requestDeletion, type DeletionRequest } from "@/domain/access";
import type { Account } from "@/services/accounts";
import { callServer } from "@/services/callServer";
import { queueDrafts } from "./draftSync";
import { forgetFounding } from "./founding";
import { signOutForGood } from "./session";
import { sendNow } from "./useOutboxStore";
import { currentUser, requireStillSignedIn } from "./useSessionStore";

export const sendAllWork = () => queueDrafts().then(sendNow);

/** Sends what it can, closes the account, and only then wipes this person from the device. */
export async function deleteMyData(request: DeletionRequest): Promise<void> {
  const { id } = currentUser();
  await sendAllWork();
  requireStillSignedIn(id);
  await callServer(requestDeletion, request);
  await signOutForGood(id);
}

export async function deleteAccountWithoutOrganisation({ uid, email }: Account): Promise<void> {
  await callServer(deleteUnusedAccount, {});
  await forgetFounding(email);
  await signOutForGood(uid);
}
