import type { ChecklistKind } from "@/domain/checklist";
import { dueOn } from "@/domain/dueLogs";
import type { Store } from "@/domain/store";
import { NOT_FOUND, useLiveRecords } from "@/hooks/useLiveRecords";
import { useChecklistTemplatesStore } from "@/stores/chainMirrors";
import { holdsLogsSince, useLogSources } from "@/stores/dueLogs";
import { useChecklistLogsStore, useFoldedChecklists } from "@/stores/useChecklistLogsStore";

/** Any store's checklist for any day: from the server when it answers, else from the device. */
export function useChecklist(store: Store, date: string, kind: ChecklistKind) {
  const kept = useChecklistLogsStore();
  const knowsLines = useChecklistTemplatesStore((mirror) => mirror.syncedAt !== null);
  const live = useLiveRecords({
    orgId: store.orgId,
    storeIds: [store.id],
    limit: 1,
    collection: "checklistLogs",
    where: [
      ["date", "==", date],
      ["kind", "==", kind],
    ],
  });
  const checklistLogs = useFoldedChecklists(live.records ?? kept.records);
  const { checklists } = dueOn(date, { ...useLogSources(store), checklistLogs });
  const checklist = checklists.find(({ log }) => log.kind === kind);
  const loaded = live.records !== null || holdsLogsSince(kept, store, date);
  return { checklist, loaded, error: !checklist && loaded && knowsLines ? NOT_FOUND : live.error };
}
