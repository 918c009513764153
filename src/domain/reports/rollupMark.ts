import { uniq } from "es-toolkit/array";
import { addDays, localDate } from "../calendar";
import type { Store } from "../store";
import { storeInstant } from "../storeDay";

/** Says that a rollup is out of date, or will be at `dueAt`. Only the server sees marks. */
export interface RollupMark {
  orgId: string;
  /** Null for every store of the organisation. */
  storeId: string | null;
  date: string;
  /** That day alone, or every day from it to the store's today. */
  reach: "day" | "onward";
  dueAt: number;
}

export function markId({ orgId, storeId, date, reach }: RollupMark): string {
  return `${orgId}_${storeId ?? "all"}_${date}_${reach}`;
}

/** The store's today. A move to a timezone further west takes back no day that had begun. */
export function latestDay({ history, timezone }: Store, now: number): string {
  const dates = uniq(history.map((settings) => settings.timezone)).map((zone) =>
    localDate(now, zone),
  );
  return dates.sort().at(-1) ?? localDate(now, timezone);
}

/** Falls due as the store's next day begins, so that a day with no record still gets its entry. */
export function nextDayMark(store: Store, now: number): RollupMark {
  const date = addDays(latestDay(store, now), 1);
  const dueAt = storeInstant(store, date, "00:00");
  return { orgId: store.orgId, storeId: store.id, date, reach: "onward", dueAt };
}
