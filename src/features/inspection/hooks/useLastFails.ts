import { lastFails } from "@/domain/lastFail";
import { useFailedAnswersStore, useItemFixesStore } from "@/stores/lastFailMirrors";
import { withOwn } from "@/stores/ownRecords";
import { useActionsStore } from "@/stores/useActionsStore";
import { useInspectionsStore } from "@/stores/useInspectionsStore";

/** What failed last time in this store, by item id. */
export function useLastFails(storeId: string, zone: string) {
  const inspections = useInspectionsStore((mirror) => mirror.records);
  const answers = useFailedAnswersStore((mirror) => mirror.records);
  const unresolved = useActionsStore();
  const verified = useItemFixesStore();
  // Unsent work is read and not followed: every answer changes the outbox, but none changes this.
  return lastFails({
    inspections: withOwn("inspections", inspections).filter((each) => each.storeId === storeId),
    answers: withOwn("inspectionAnswers", answers),
    actions: [...unresolved.records, ...verified.records],
    ownEvents: withOwn("actionEvents", []),
    allActions: unresolved.whole && verified.whole && unresolved.storeId === storeId,
    zone,
  });
}
