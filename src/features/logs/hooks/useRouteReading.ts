import { uniqBy } from "es-toolkit/array";
import { useLocalSearchParams } from "expo-router";
import { standingReadings } from "@/domain/tempLog";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useStoreById } from "@/stores/chain";
import { useWithOwn } from "@/stores/ownRecords";
import { useTempLogsStore } from "@/stores/useTempLogsStore";

const MOST_A_DAY = 200;

/** The reading that the route names by any of its versions, as it stands after corrections. */
export function useRouteReading() {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const kept = useWithOwn(
    "tempLogs",
    useTempLogsStore((mirror) => mirror.records),
  );
  const onDevice = kept.find(({ id }) => id === readingId);
  const live = useLiveRecord("tempLogs", onDevice ? null : readingId);
  const named = onDevice ?? live.record;
  const sameDay = useLiveRecords(
    named && {
      orgId: named.orgId,
      storeIds: [named.storeId],
      limit: MOST_A_DAY,
      collection: "tempLogs",
      where: [
        ["equipmentId", "==", named.equipmentId],
        ["date", "==", named.date],
      ],
    },
  );
  const store = useStoreById(named?.storeId);
  if (!named) return { reading: undefined, store, error: live.error };

  const versions = [...(sameDay.records ?? []), ...kept, named].filter(
    ({ id, correctsId, equipmentId }) =>
      equipmentId === named.equipmentId && (correctsId ?? id) === (named.correctsId ?? named.id),
  );
  return { reading: standingReadings(uniqBy(versions, ({ id }) => id))[0], store, error: null };
}
