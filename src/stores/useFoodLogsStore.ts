import { groupBy, sortBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { useShallow } from "zustand/react/shallow";
import { foldFoodLog, foodLogAt, hasRunOut } from "@/domain/food/foodFold";
import { foodLimitsAt, type FoodLimits } from "@/domain/food/foodLimits";
import { foodReadingText, isFoodFlag, type FoodLog, type FoodReading } from "@/domain/food/foodLog";
import { createMirror } from "./createMirror";
import { useWithOwn } from "./ownRecords";
import { requirePlan } from "./plan";
import { useDeviceStore } from "./useDeviceStore";
import { saveWork, useOutboxStore } from "./useOutboxStore";
import { recentLogsQuery } from "./useTempLogsStore";

export const useFoodLogsStore = createMirror<"foodLogs">({
  name: "foodLogs",
  budgetKB: 68,
  keepFirst: ({ status }) => status === "cooling",
  queries: (scope) => [recentLogsQuery("foodLogs", scope, 1500)],
});

export const useFoodLimitsStore = createMirror<"foodLimits">({
  name: "foodLimits",
  budgetKB: 2,
  abridge: (limits) => ({ ...limits, history: limits.history.slice(-1) }),
  queries: ({ me }) => [{ collection: "foodLimits", orgId: me.orgId, limit: 1 }],
});

export function useFoodLimits(): FoodLimits {
  const chain = useFoodLimitsStore((mirror) => mirror.records[0]);
  return foodLimitsAt(chain, Infinity);
}

/** The server's logs with this person's readings in any store, oldest first. */
export function useWithOwnFood(fromServer: readonly FoodLog[]): FoodLog[] {
  const own = groupBy(useWithOwn("foodReadings"), (reading) => reading.logId);
  const kept = useFoodLogsStore((mirror) => mirror.byId);
  const byId = new Map(fromServer.map((log) => [log.id, log]));
  for (const [id, readings] of Object.entries(own)) {
    const folded = foldFoodLog(readings, byId.get(id) ?? kept.get(id));
    if (folded) byId.set(id, folded);
  }
  return sortBy([...byId.values()], ["startedAt", "id"]);
}

/** The same as they stand now, with each deadline that has passed as a miss. */
export function useFoldedFoodLogs(fromServer: readonly FoodLog[]): FoodLog[] {
  const logs = useWithOwnFood(fromServer);
  // It changes only as a deadline passes, so the clock's ticks render nothing.
  const lastDeadline = useDeviceStore(({ now }) =>
    Math.max(0, ...logs.filter((log) => hasRunOut(log, now)).map((log) => log.target.at)),
  );
  return logs.map((log) => foodLogAt(log, lastDeadline + 1));
}

/** What the device knows of a store's checks and batches. */
export function useKeptFoodLogs(storeId: string): FoodLog[] {
  const logs = useFoldedFoodLogs(useFoodLogsStore((mirror) => mirror.records));
  return logs.filter((log) => log.storeId === storeId);
}

/** The misses that this phone can see, and that the server had not flagged when last heard from. */
export function useUnconfirmedFoodFlags(): FoodLog[] {
  const { records, byId, storeId } = useFoodLogsStore(
    useShallow((mirror) => pick(mirror, ["records", "byId", "storeId"])),
  );
  const unsentIds = useOutboxStore(
    useShallow(({ units }) =>
      units.filter(({ writes }) => writes[0].collection === "foodReadings").map(({ id }) => id),
    ),
  );
  return useFoldedFoodLogs(records).filter((log) => {
    const stored = byId.get(log.id);
    if (stored && isFoodFlag(stored) && stored.target.stage === log.target.stage) return false;
    // In another store, what became of a log once it was sent is not known here.
    return isFoodFlag(log) && (log.storeId === storeId || unsentIds.includes(log.id));
  });
}

export async function saveFoodReading(record: FoodReading): Promise<void> {
  requirePlan("write");
  // It waits for no earlier reading: a batch that reached the server in parts would look missed.
  await saveWork({
    id: record.id,
    label: `${record.food}: ${foodReadingText(record)}`,
    writes: [{ collection: "foodReadings", record }],
  });
}
