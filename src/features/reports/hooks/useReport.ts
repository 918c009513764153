import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { canSeeStore } from "@/domain/people";
import { latestToday, monthsBehind, rangeOf, reportFilterSchema } from "@/domain/reportFilter";
import { NOT_FOUND } from "@/hooks/useLiveRecords";
import { PATIENCE, useWaitingError } from "@/hooks/useWaitingError";
import { visibleTo } from "@/services/recordQuery";
import { useStoreListStore } from "@/stores/chainMirrors";
import { useDeviceStore, useOnline } from "@/stores/useDeviceStore";
import {
  covers,
  followReport,
  sharedReport,
  useReportStore,
  type ReportReach,
} from "@/stores/useReportStore";
import { useMe } from "@/stores/useSessionStore";

/** Firestore tells nothing of a query's progress, so a larger report is simply given longer. */
const PATIENCE_PER_STORE = 50;

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function useFollowed(reach: ReportReach | null) {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
  const key = reach && focused && inFront ? JSON.stringify(reach) : null;
  useEffect(() => (key ? followReport(JSON.parse(key) as ReportReach) : undefined), [key]);
  const state = useReportStore();
  const held = reach && covers(state.reach, reach) ? state : null;
  const waitingError = useWaitingError(
    key !== null && !held?.fresh,
    PATIENCE + (reach?.storeCount ?? 0) * PATIENCE_PER_STORE,
  );
  return { held, loadError: held?.error ?? waitingError };
}

/**
 * The live report that the address asks for. While `report` is null, show `problem` if there is
 * one, and otherwise <Unavailable> with `error`.
 */
export function useReport() {
  const filter = reportFilterSchema.parse(useLocalSearchParams());
  const me = useMe();
  const online = useOnline();
  const list = useStoreListStore();
  // The device keeps only part of a large chain's list.
  const listed = list.live || (list.whole && list.syncedAt !== null);
  const allStores = list.records.filter((store) => canSeeStore(me, store.id));
  const stores = allStores.filter(({ id }) => !filter.store || id === filter.store);
  const today = useDeviceStore(({ now }) => latestToday(stores, now));
  const { range, problem } = rangeOf(filter, today, stores.filter((each) => !each.archived).length);

  const reach = {
    access: visibleTo(me),
    storeId: filter.store ?? null,
    storeCount: stores.length,
    months: monthsBehind(range),
  };
  const { held, loadError } = useFollowed(listed && stores.length > 0 && !problem ? reach : null);
  const error =
    useWaitingError(!online || !list.live) ??
    (list.live && stores.length === 0 ? NOT_FOUND : loadError);

  return {
    filter,
    allStores,
    stores,
    today,
    range,
    problem,
    error,
    report:
      held?.sources && !error
        ? sharedReport({ ...held.sources, now: held.now, range, stores })
        : null,
    actions: held?.sources?.actions,
    updating: !!held?.sources && !(held.fresh && list.live),
  };
}

export type ReportLoad = ReturnType<typeof useReport>;
