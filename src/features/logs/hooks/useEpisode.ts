import { addDays, localDate } from "@/domain/calendar";
import { episodesOf, episodeWith } from "@/domain/episodes";
import type { Store } from "@/domain/store";
import { standingReadings, type TempLog } from "@/domain/tempLog";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { datedWithin } from "@/services/dayFilters";
import { holdsLogsSince } from "@/stores/dueLogs";
import { useWithOwn } from "@/stores/ownRecords";
import { useDeviceStore } from "@/stores/useDeviceStore";
import { useTempLogsStore } from "@/stores/useTempLogsStore";

/** How far either side of a day the server is asked for its equipment's readings. */
const REACH_DAYS = 30;
/** With this many earlier days on the device, the server is not asked. */
const ENOUGH_DAYS = 14;
const MOST_READINGS = 2000;

/** One piece's readings around a day, oldest first. It never waits where the device has them. */
export function useReadingsAround(store: Store, equipmentId: string, date: string) {
  const kept = useTempLogsStore();
  const days = {
    orgId: store.orgId,
    storeIds: [store.id],
    from: addDays(date, -REACH_DAYS),
    to: addDays(date, REACH_DAYS),
  };
  const around = datedWithin("tempLogs", days, [["equipmentId", "==", equipmentId]]);
  const enough = holdsLogsSince(kept, store, addDays(date, -ENOUGH_DAYS));
  const live = useLiveRecords(enough ? null : { ...around, limit: MOST_READINGS });
  const logs = useWithOwn("tempLogs", live.records ?? kept.records);
  return {
    readings: standingReadings(logs.filter((log) => log.equipmentId === equipmentId)),
    loading: !holdsLogsSince(kept, store, date) && !live.records && !live.error,
    error: live.error,
  };
}

/** The episode in which a reading stands as a flag. `running` while its clock has not stopped. */
export function useEpisode(store: Store, log: TempLog) {
  const { readings, loading, error } = useReadingsAround(store, log.equipmentId, log.date);
  const reachesToday = useDeviceStore(
    ({ now }) => addDays(log.date, REACH_DAYS) >= localDate(now, store.timezone),
  );
  const episode = loading ? undefined : episodeWith(episodesOf(readings), log);
  return { episode, running: reachesToday && episode?.end === null, error };
}
