import { addDays, localDate } from "@/domain/calendar";
import { dueOn, type LogSources } from "@/domain/dueLogs";
import type { OpenDays } from "@/domain/rounds";
import type { Store } from "@/domain/store";
import type { PlanHistory } from "@/domain/storeDay";
import { useOrganisation } from "./chain";
import { useChecklistTemplatesStore, useEquipmentStore } from "./chainMirrors";
import type { MirrorState } from "./createMirror";
import { useWithOwn } from "./ownRecords";
import { useChecklistLogsStore, useFoldedChecklists } from "./useChecklistLogsStore";
import { useDeviceStore } from "./useDeviceStore";
import { KEPT_DAYS, useTempLogsStore } from "./useTempLogsStore";

/** Nothing is due until the organisation has loaded. */
const NO_PLAN: PlanHistory = { entitledUntil: 0, lapses: [] };

type HeldLogs = Pick<MirrorState<{ date: string }>, "records" | "whole" | "storeId" | "syncedAt">;

/** Whether a mirror of recent logs has all of this store's from a date on, as it last heard. */
export function holdsLogsSince(mirror: HeldLogs, store: Store, date: string) {
  const { storeId, syncedAt, whole, records } = mirror;
  if (storeId !== store.id || syncedAt === null) return false;
  if (whole) return date >= addDays(localDate(syncedAt, store.timezone), -KEPT_DAYS);
  return date > (records.at(-1)?.date ?? date);
}

/** What the device holds of a store's settings and logs, with this person's unsent work. */
export function useLogSources(store: Store): LogSources {
  const org = useOrganisation() ?? NO_PLAN;
  const equipment = useEquipmentStore((mirror) => mirror.records);
  const templates = useChecklistTemplatesStore((mirror) => mirror.records);
  const tempLogs = useWithOwn(
    "tempLogs",
    useTempLogsStore((mirror) => mirror.records),
  );
  const checklistLogs = useFoldedChecklists(useChecklistLogsStore((mirror) => mirror.records));
  return { org, store, equipment, templates, tempLogs, checklistLogs };
}

export interface DueLogs extends OpenDays {
  /** False until the device has this store's logs. Until then, nothing may be called late. */
  loaded: boolean;
}

/** What is due in the current store. It changes with the records and the day, not the clock. */
export function useDueLogs(store: Store): DueLogs {
  const today = useDeviceStore(({ now }) => localDate(now, store.timezone));
  const yesterday = addDays(today, -1);
  const sources = useLogSources(store);
  const hasReadings = useTempLogsStore((mirror) => holdsLogsSince(mirror, store, yesterday));
  const hasTicks = useChecklistLogsStore((mirror) => holdsLogsSince(mirror, store, yesterday));
  return {
    yesterday: dueOn(yesterday, sources),
    today: dueOn(today, sources),
    loaded: hasReadings && hasTicks,
  };
}
