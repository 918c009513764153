import { uniq } from "es-toolkit/array";
import type { Selection } from "../reportRecords";
import type { DayEntry } from "../reports/dayEntry";
import { monthOf, type DateRange } from "../reports/period";
import { rollupId } from "../reports/rollup";

export const inspectionPath = ({ id }: { id: string }) => `/inspections/${id}`;
export const actionPath = ({ id }: { id: string }) => `/actions/${id}`;

/** The list of records behind a report's figure, in one store or in all of the reader's. */
export function recordsPath(range: DateRange, selection: Selection, store?: string | null): string {
  const given = Object.entries({ from: range.from, to: range.to, store, ...selection }).flatMap(
    ([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []),
  );
  return `/records?${given.join("&")}`;
}

export function rollupIdsOf(orgId: string, days: readonly DayEntry[]): string[] {
  return uniq(days.map(({ storeId: id, date }) => rollupId({ id, orgId }, monthOf(date))));
}
