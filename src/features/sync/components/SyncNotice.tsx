import { router } from "expo-router";
import { useSyncState } from "@/stores/ownRecords";
import { Notice } from "@/ui/Notice";

type SyncNoticeProps = { workId: string };

/** On a record's own screen, says that the server does not have it yet. */
export function SyncNotice({ workId }: SyncNoticeProps) {
  const state = useSyncState(workId);
  if (state === "sent") return null;
  if (state === "waiting")
    return <Notice tone="warn" message="Saved on this device, and waiting to be sent." />;
  return (
    <Notice
      message="Saved on this device, but the server refused it."
      action={{ label: "See why", onPress: () => router.navigate("/sync") }}
    />
  );
}
