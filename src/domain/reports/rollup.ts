import { groupBy, sortBy, uniqBy } from "es-toolkit/array";
import type { Store } from "../store";
import { dayEntry, isBlank, type DayEntry, type DaySources } from "./dayEntry";
import { settleTally } from "./dutyTally";
import { packDays, unpackDays } from "./packedDays";
import { datesIn, monthOf, type DateRange } from "./period";

/** One store's month, as reports read it. Only the server writes it. */
export interface Rollup {
  id: string;
  orgId: string;
  storeId: string;
  /** "2026-03" */
  month: string;
  /** See packDays. */
  days: string;
  /** Goes up with every rebuild, even one that changes nothing, so that a slower one is refused. */
  revision: number;
}

type StoreKey = Pick<Store, "id" | "orgId">;

export function rollupId(store: StoreKey, month: string): string {
  return `${store.orgId}_${store.id}_${month}`;
}

/** The month with these of its days rebuilt. */
export function withDays(
  { store, month, stored }: { store: StoreKey; month: string; stored?: Rollup },
  rebuilt: readonly DayEntry[],
  now: number,
): Rollup {
  const days = uniqBy([...rebuilt, ...(stored ? unpackDays(stored) : [])], (day) => day.date)
    .filter((day) => !isBlank(day))
    .map((day) => ({
      ...day,
      checks: settleTally(day.checks, now),
      checklists: settleTally(day.checklists, now),
    }));
  return {
    id: rollupId(store, month),
    orgId: store.orgId,
    storeId: store.id,
    month,
    days: packDays(sortBy(days, ["date"])),
    revision: (stored?.revision ?? 0) + 1,
  };
}

/** A store's rollups for a range of days, from records that are all at hand. */
export function rollUp(range: DateRange, sources: DaySources, now: number): Rollup[] {
  return Object.entries(groupBy(datesIn(range), monthOf)).map(([month, dates]) => {
    const days = dates.map((date) => dayEntry(date, sources));
    return withDays({ store: sources.store, month }, days, now);
  });
}
