import type { Coverage } from "@/domain/binder/binder";
import { localDate } from "@/domain/calendar";
import { datesIn, type DateRange } from "@/domain/reports/period";
import type { Store } from "@/domain/store";
import { useBinderCopy } from "@/stores/binderCopy";
import { useChecklistTemplatesStore, useEquipmentStore } from "@/stores/chainMirrors";
import { holdsLogsSince } from "@/stores/dueLogs";
import { useChecklistLogsStore } from "@/stores/useChecklistLogsStore";
import { useFlagActionsStore } from "@/stores/useFlagActionsStore";
import { useFoodLogsStore } from "@/stores/useFoodLogsStore";
import { useTempLogsStore } from "@/stores/useTempLogsStore";

/** What the device keeps of a range. Null if it can vouch for none of its days. */
export function useDeviceRecords(store: Store, range: DateRange) {
  const upTo = useBinderCopy((copy) => copy.upTo);
  const pieces = useEquipmentStore();
  const lines = useChecklistTemplatesStore();
  const readings = useTempLogsStore();
  const checklists = useChecklistLogsStore();
  const food = useFoodLogsStore();
  const actions = useFlagActionsStore((mirror) => mirror.records);

  const from = datesIn(range).find((date) =>
    [readings, checklists].every((mirror) => holdsLogsSince(mirror, store, date)),
  );
  const knowsDuties = pieces.syncedAt !== null && lines.syncedAt !== null;
  if (!from || !knowsDuties || from > localDate(upTo, store.timezone)) return null;
  const foodFrom = datesIn(range).find((date) => holdsLogsSince(food, store, date)) ?? null;
  const coverage: Coverage = { from, foodFrom, upTo, source: "device" };
  return {
    coverage,
    equipment: pieces.records,
    templates: lines.records,
    foodLogs: food.records,
    tempLogs: readings.records,
    checklistLogs: checklists.records,
    actions,
  };
}
