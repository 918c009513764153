import { groupBy, uniq } from "es-toolkit/array";
import { addDays, latestDateIn, localDate } from "../calendar";
import type { Store } from "../store";
import { storeInstant, type PlanHistory } from "../storeDay";
import { LONG_RUN } from "../trustSignals";
import { datesIn, monthOf } from "./period";

/** Says that a rollup is out of date, or will be at `dueAt`. Only the server sees marks. */
export interface RollupMark {
  orgId: string;
  /** Null for every store of the organisation. */
  storeId: string | null;
  date: string;
  /**
   * That day alone, that day and those that a run of readings can reach from it, or every day from
   * it to the store's today.
   */
  reach: "day" | "run" | "onward";
  dueAt: number;
  /** Its rebuild failed, and `dueAt` is the next try. */
  failed?: true;
}

export function markId({ orgId, storeId, date, reach }: RollupMark): string {
  return `${orgId}_${storeId ?? "all"}_${date}_${reach}`;
}

/** It reaches back far enough for yesterday's checklists, which are still open, in any timezone. */
export function settingsMark(orgId: string, storeId: string | null, changedAt: number): RollupMark {
  const date = addDays(localDate(changedAt, "UTC"), -2);
  return { orgId, storeId, date, reach: "onward", dueAt: changedAt };
}

/** The store's today. A move to a timezone further west takes back no day that had begun. */
export function latestDay({ history }: Store, now: number): string {
  const zones = history.map((settings) => settings.timezone);
  return latestDateIn(zones, now);
}

/** Falls due as the store's next day begins, so that a day with no record still gets its entry. */
export function nextDayMark(store: Store, now: number): RollupMark {
  const date = addDays(latestDay(store, now), 1);
  const dueAt = storeInstant(store, date, "00:00");
  return { orgId: store.orgId, storeId: store.id, date, reach: "onward", dueAt };
}

/** None while a store is archived or its plan is lapsed. The change that ends either leaves a mark. */
export function marksToCome(org: PlanHistory, store: Store, now: number): RollupMark[] {
  const mark = nextDayMark(store, now);
  return store.archived || mark.dueAt >= org.entitledUntil ? [] : [mark];
}

export interface MarkedMonth {
  month: string;
  dates: string[];
  /** Every one of its days so far is marked. */
  afresh: boolean;
}

/** The days that one store's marks name. */
export function markedMonths(
  store: Store,
  marks: readonly RollupMark[],
  now: number,
): MarkedMonth[] {
  const datesOf = (reach: RollupMark["reach"]) =>
    marks.filter((mark) => mark.reach === reach).map((mark) => mark.date);
  const [from] = datesOf("onward").sort();
  const today = latestDay(store, now);
  const onward = from ? datesIn({ from, to: today }) : [];
  const runs = datesOf("run").flatMap((first) =>
    datesIn({ from: first, to: addDays(first, LONG_RUN.days - 1) }).filter(
      (date) => date === first || date <= today,
    ),
  );
  return Object.entries(groupBy(uniq([...datesOf("day"), ...runs, ...onward]), monthOf)).map(
    ([month, dates]) => ({ month, dates, afresh: onward.includes(`${month}-01`) }),
  );
}
