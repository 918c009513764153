import { buildBinder } from "@/domain/binder/binder";
import type { DateRange } from "@/domain/reports/period";
import type { Store } from "@/domain/store";
import { useWaitingError } from "@/hooks/useWaitingError";
import { useOrganisation } from "@/stores/chain";
import { useWithOwn } from "@/stores/ownRecords";
import { useActionsStore, useFoldedActions } from "@/stores/useActionsStore";
import { useFoldedChecklists } from "@/stores/useChecklistLogsStore";
import { useWithOwnFood } from "@/stores/useFoodLogsStore";
import { useDeviceRecords } from "./useDeviceRecords";
import { useServerRecords } from "./useServerRecords";

const NONE: never[] = [];

/** From the device at once, then from the server if it answers, with this person's unsent work. */
export function useBinder(store: Store, range: DateRange) {
  const org = useOrganisation();
  const orgError = useWaitingError(!org);
  const kept = useDeviceRecords(store, range);
  const server = useServerRecords(store, range);
  const found = server.found ?? kept;
  const unresolved = useActionsStore((mirror) => mirror.records);
  const withOwn = {
    tempLogs: useWithOwn("tempLogs", found?.tempLogs ?? NONE),
    checklistLogs: useFoldedChecklists(found?.checklistLogs ?? NONE),
    foodLogs: useWithOwnFood(found?.foodLogs ?? NONE),
    actions: useFoldedActions([...(found?.actions ?? NONE), ...unresolved]),
  };
  const binder =
    org && found && buildBinder(range, { ...found, ...withOwn, org, store }, found.coverage);
  return { binder, error: server.error ?? orgError };
}
