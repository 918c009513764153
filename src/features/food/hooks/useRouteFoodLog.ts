import { useLocalSearchParams } from "expo-router";
import { useLiveRecord } from "@/hooks/useLiveRecord";
import { useStoreById } from "@/stores/chain";
import { useFoldedFoodLogs, useFoodLogsStore } from "@/stores/useFoodLogsStore";

/** The check or batch that the route names: the server's copy, else the device's. */
export function useRouteFoodLog() {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const kept = useFoodLogsStore((mirror) => mirror.byId.get(logId));
  const live = useLiveRecord("foodLogs", kept ? null : logId);
  const known = kept ?? live.record;
  const log = useFoldedFoodLogs(known ? [known] : []).find(({ id }) => id === logId);
  return { log, store: useStoreById(log?.storeId), error: live.error };
}
