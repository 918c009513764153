import { sortBy } from "es-toolkit/array";
import { forBoth, type Compared } from "./period";
import type { Report, StoreReport } from "./report";

export const RANKINGS = ["score", "logsOnTime", "withinTarget", "overdueActions"] as const;
export type Ranking = (typeof RANKINGS)[number];

export interface RankedStore extends StoreReport {
  /** The figure that it is ranked by. */
  value: Compared<number | null>;
  /** Null for a store without that figure. */
  rank: Compared<number | null>;
}

/** Overdue actions are counted as they stand now, so they have no figure for the period before. */
export function rankedValue(store: StoreReport, by: Ranking): Compared<number | null> {
  if (by === "overdueActions") return { current: store.overdueActions.length, before: null };
  return forBoth(store.figures, ({ scorePct, logsOnTimePct, speed }) => {
    if (by === "withinTarget") return speed?.withinTargetPct ?? null;
    return by === "score" ? scorePct : logsOnTimePct;
  });
}

/** Best first, then by name. Ties share a rank and the next is skipped: 1, 2, 2, 4. */
export function rankStores(report: Report, by: Ranking): RankedStore[] {
  const rows = report.stores.map((store) => ({ ...store, value: rankedValue(store, by) }));
  const ranksIn = (period: keyof Compared<unknown>) => {
    const bestFirst = rows
      .flatMap((row) => row.value[period] ?? [])
      .sort((a, b) => (by === "overdueActions" ? a - b : b - a));
    return (value: number | null) => (value === null ? null : bestFirst.indexOf(value) + 1);
  };
  const [rankNow, rankBefore] = [ranksIn("current"), ranksIn("before")];
  const ranked = rows.map((row) => ({
    ...row,
    rank: { current: rankNow(row.value.current), before: rankBefore(row.value.before) },
  }));
  return sortBy(ranked, [(row) => row.rank.current ?? Infinity]);
}
