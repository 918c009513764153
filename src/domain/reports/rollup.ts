import { sortBy, uniqBy } from "es-toolkit/array";
import type { Store } from "../store";
import { hasDuties, hasRecords, type DayEntry } from "./dayEntry";
import { settleTally, tallyDuties, type DutyTally } from "./dutyTally";
import { packDays, unpackDays } from "./packedDays";
import { latestDay } from "./rollupMark";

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

/** What differs comes first: the web SDK sorts thousands of these, a character at a time. */
export function rollupId(store: Pick<Store, "id" | "orgId">, month: string): string {
  return `${store.id}_${month}_${store.orgId}`;
}

interface StoreMonth {
  store: Store;
  month: string;
  stored?: Rollup;
  /** Keep none of the stored days, which may be damaged. */
  afresh?: boolean;
}

/** The month with these of its days rebuilt. */
export function withDays(
  { store, month, stored, afresh }: StoreMonth,
  rebuilt: readonly DayEntry[],
  now: number,
): Rollup {
  const today = latestDay(store, now);
  const kept = stored && !afresh ? unpackDays(stored) : [];
  // A fast clock can mark a day to come, on which nothing is due yet. And a slow run can find a day
  // that has begun since its own `now`.
  const lastBegun = kept.findLast(hasDuties)?.date ?? today;
  const hasBegun = ({ date }: DayEntry) => date <= today || date <= lastBegun;
  const days = uniqBy([...rebuilt, ...kept], (day) => day.date)
    .map((day) => {
      const settle = (tally: DutyTally) =>
        hasBegun(day) ? settleTally(tally, now) : tallyDuties([]);
      return { ...day, checks: settle(day.checks), checklists: settle(day.checklists) };
    })
    .filter((day) => hasDuties(day) || hasRecords(day));
  return {
    id: rollupId(store, month),
    orgId: store.orgId,
    storeId: store.id,
    month,
    days: packDays(sortBy(days, ["date"])),
    revision: (stored?.revision ?? 0) + 1,
  };
}
