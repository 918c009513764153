import type { PlanProgress, PlanStep } from "@/domain/coach/planStep";
import type { Store } from "@/domain/store";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useActiveEquipment } from "@/stores/chain";
import { useDueLogs } from "@/stores/dueLogs";
import { useFoldedActions } from "@/stores/useActionsStore";
import { useRecentInspections } from "@/stores/useInspectionsStore";
import { useTimings } from "@/stores/useTimingsStore";

/** The current store's records of today, this person's unsent work included. */
export function usePlanProgress(store: Store, steps: readonly PlanStep[]): PlanProgress {
  const ids = steps.flatMap(({ goal }) => ("actionId" in goal ? goal.actionId : []));
  const place = { orgId: store.orgId, storeIds: [store.id] };
  const { records } = useLiveRecords(
    ids.length > 0
      ? { collection: "actions", ...place, where: [["id", "in", ids]], limit: ids.length }
      : null,
  );
  return {
    day: useDueLogs(store).today,
    equipmentIds: useActiveEquipment(store.id).map(({ id }) => id),
    inspections: useRecentInspections(store.id),
    timings: useTimings().filter(({ storeId }) => storeId === store.id),
    actions: useFoldedActions(records ?? []),
  };
}
