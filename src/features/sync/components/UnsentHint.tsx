import { useSyncState } from "@/stores/ownRecords";
import { Hint } from "@/ui/Hint";

type UnsentHintProps = { workId: string };

/** On a record's card, says that the server does not have it yet. */
export function UnsentHint({ workId }: UnsentHintProps) {
  const state = useSyncState(workId);
  if (state === "sent") return null;
  return <Hint>{state === "failed" ? "Could not be sent" : "Not sent yet"}</Hint>;
}
