import { addDays, localDate, localInstant, weekdayOf } from "../calendar";
import type { Selection } from "../reportRecords";
import type { DateRange } from "../reports/period";
import type { Report, StoreReport } from "../reports/report";
import type { Question } from "../template";
import { recordsPath, rollupIdsOf } from "./evidence";
import type { Fact } from "./fact";
import { link, type Phrase } from "./phrase";

/** The seven days that end the day before. */
export function weekBefore(date: string): DateRange {
  return { from: addDays(date, -7), to: addDays(date, -1) };
}

export function summaryDueAt(monday: string, zone: string): number {
  return localInstant(monday, "06:00", zone);
}

/** The Monday that follows the week in which an instant lies. */
export function mondayAfter(at: number, zone: string): string {
  const date = localDate(at, zone);
  return addDays(date, 7 - ((weekdayOf(date) + 6) % 7));
}

/** One week of the chain or, given one of the report's stores, of that store and no other. */
export function weekOf(
  orgId: string,
  chain: Report,
  items: ReadonlyMap<string, Question>,
  only?: StoreReport,
) {
  const report: Report = only ? { ...chain, ...only, stores: [only] } : chain;
  const recordIds = rollupIdsOf(orgId, [...report.days.before, ...report.days.current]);
  return {
    report,
    items,
    isChain: !only,
    /** Words that lead to some of the week's records. */
    behind: (label: Phrase | string, selection: Selection) =>
      link(label, recordsPath(report.ranges.current, selection, only?.store.id)),
    fact: (kind: string, figures: Fact["figures"], says: Phrase, more?: Partial<Fact>): Fact => ({
      kind,
      figures,
      says,
      recordIds,
      ...more,
    }),
  };
}
export type Week = ReturnType<typeof weekOf>;
