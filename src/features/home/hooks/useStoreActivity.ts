import { useState } from "react";
import type { Store } from "@/domain/store";
import { standingReadings } from "@/domain/tempLog";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useWithOwn } from "@/stores/ownRecords";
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
  const [depth, setDepth] = useState(SHOWN);
  const live = {
    inspections: useLiveRecords(submittedInspectionsIn(place, depth + 1)),
    readings: useLiveRecords({
      collection: "tempLogs",
      ...place,
      orderBy: ["loggedAt", "desc"],
      limit: SHOWN,
    }),
  };
  const kept = {
    inspections: useInspectionsStore(),
    readings: useTempLogsStore(),
  };
  const here = (record: { storeId: string }) => record.storeId === id;
  const readings = useWithOwn("tempLogs", live.readings.records ?? kept.readings.records).filter(
    here,
  );
  const inspections = useScored(live.inspections.records ?? kept.inspections.records).filter(here);
  return {
    known: live.inspections.records !== null || kept.inspections.storeId === id,
    error: live.inspections.error,
    inspections: inspections.slice(0, depth),
    /** Null when there are no earlier ones. */
    showEarlier: inspections.length > depth ? () => setDepth(depth + SHOWN) : null,
    readingsKnown: live.readings.records !== null || kept.readings.storeId === id,
    readingsError: live.readings.error,
    readings: standingReadings(readings).reverse().slice(0, SHOWN),
  };
}
