import { requestDeletion, type DeletionRequest } from "@/domain/access";
import { callServer } from "@/services/callServer";
import { queueDrafts } from "./draftSync";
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
