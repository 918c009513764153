import { useLocalSearchParams } from "expo-router";
import { useKeptRecord } from "@/hooks/useLiveRecord";
import { useStoreById } from "@/stores/chain";
import { useFoldedFoodLogs, useFoodLogsStore } from "@/stores/useFoodLogsStore";

/** The check or batch that the route names: the server's copy, else the device's. */
export function useRouteFoodLog() {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const kept = useFoodLogsStore((mirror) => mirror.byId.get(logId));
  const { record: known, error } = useKeptRecord("foodLogs", logId, kept);
  const log = useFoldedFoodLogs(known ? [known] : []).find(({ id }) => id === logId);
  return { log, store: useStoreById(log?.storeId), error };
}
