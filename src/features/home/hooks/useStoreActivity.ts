import { orderBy } from "es-toolkit/array";
import type { Store } from "@/domain/store";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useWithOwn } from "@/stores/ownRecords";
import { unresolvedActionsIn, useActionsStore, useFoldedActions } from "@/stores/useActionsStore";
import {
  submittedInspectionsIn,
  useInspectionsStore,
  useScored,
} from "@/stores/useInspectionsStore";
import { useTempLogsStore } from "@/stores/useTempLogsStore";

const SHOWN = 10;

/** A store's recent records: from the server when it answers, else what the device keeps. */
export function useStoreActivity({ id, orgId }: Store) {
  const place = { orgId, storeIds: [id] };
  const live = {
    inspections: useLiveRecords(submittedInspectionsIn(place, SHOWN)),
    actions: useLiveRecords(unresolvedActionsIn(place)),
    readings: useLiveRecords({
      collection: "tempLogs",
      ...place,
      orderBy: ["loggedAt", "desc"],
      limit: SHOWN,
    }),
  };
  const kept = {
    inspections: useInspectionsStore(),
    actions: useActionsStore(),
    readings: useTempLogsStore(),
  };
  const here = (record: { storeId: string }) => record.storeId === id;
  const readings = useWithOwn("tempLogs", live.readings.records ?? kept.readings.records).filter(
    here,
  );
  return {
    known: live.inspections.records !== null || kept.inspections.storeId === id,
    error: live.inspections.error,
    inspections: useScored(live.inspections.records ?? kept.inspections.records).filter(here),
    actions: useFoldedActions(live.actions.records ?? kept.actions.records).filter(
      (action) => here(action) && action.status !== "verified",
    ),
    readings: orderBy(readings, ["loggedAt"], ["desc"]).slice(0, SHOWN),
  };
}
