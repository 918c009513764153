import { askCoach, type Asking } from "@/domain/chat/chatCall";
import { randomId } from "@/lib/ids";
import { callServer } from "@/services/callServer";
import { requireConnection } from "./requireConnection";
import { usePreferencesStore } from "./usePreferencesStore";

/** Sending the same question again retries it, and gives no second answer. */
export async function sendQuestion(asking: Asking): Promise<void> {
  requireConnection();
  await callServer(askCoach, asking);
}

export function newQuestion(question: string, followsId: string | null): Asking {
  return { question, followsId, requestId: randomId(), unit: usePreferencesStore.getState().unit };
}
