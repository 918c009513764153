import { range } from "es-toolkit/math";
import { addDays, localDate } from "@/domain/calendar";
import type { Equipment } from "@/domain/equipment";
import { equipmentHistory } from "@/domain/equipmentHistory";
import type { Store } from "@/domain/store";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { holdsLogsSince, useLogSources } from "@/stores/dueLogs";
import { useWithOwn } from "@/stores/ownRecords";
import { useNow } from "@/stores/useDeviceStore";
import { useTempLogsStore } from "@/stores/useTempLogsStore";

export const LONGEST_HISTORY = 30;
const MOST_READINGS = 1000;

/** The last few days, cut short at `from` where the readings at hand do not go back that far. */
export function useEquipmentHistory(store: Store, piece: Equipment, days: number) {
  const now = useNow();
  const to = localDate(now, store.timezone);
  const kept = useTempLogsStore();
  const live = useLiveRecords({
    orgId: store.orgId,
    storeIds: [store.id],
    limit: MOST_READINGS,
    collection: "tempLogs",
    where: [
      ["equipmentId", "==", piece.id],
      ["date", ">", addDays(to, -LONGEST_HISTORY)],
    ],
    orderBy: ["date", "desc"],
  });
  const atHand = live.records
    ? {
        records: live.records,
        whole: live.records.length < MOST_READINGS,
        storeId: store.id,
        syncedAt: now,
      }
    : kept;
  const { org } = useLogSources(store);
  const tempLogs = useWithOwn("tempLogs", atHand.records);
  const dates = range(1 - days, 1).map((offset) => addDays(to, offset));
  const from = dates.find((date) => holdsLogsSince(atHand, store, date));
  return {
    shown: from
      ? { from, to, ...equipmentHistory(piece, { from, to }, { org, store, tempLogs }, now) }
      : null,
    cutShort: from !== dates[0],
    fromDevice: !live.records,
    error: live.error,
  };
}
