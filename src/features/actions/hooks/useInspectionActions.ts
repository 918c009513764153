import type { Action } from "@/domain/action";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useActionsStore, useFoldedActions } from "@/stores/useActionsStore";
import type { ScoredInspection } from "@/stores/useInspectionsStore";

/** The actions raised from an inspection's failed items, by item id. */
export function useInspectionActions(inspection: ScoredInspection): Map<string | null, Action> {
  const { id, orgId, storeId, failedItemIds } = inspection;
  const kept = useActionsStore((mirror) => mirror.records);
  const { records } = useLiveRecords(
    failedItemIds.length === 0
      ? null
      : {
          collection: "actions",
          orgId,
          storeIds: [storeId],
          where: [["inspectionId", "==", id]],
          limit: failedItemIds.length,
        },
  );
  const raised = useFoldedActions(kept.concat(records ?? [])).filter(
    (action) => action.inspectionId === id && action.storeId === storeId,
  );
  return new Map(raised.map((action) => [action.subjectId, action]));
}
