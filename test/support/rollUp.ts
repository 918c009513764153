import { groupBy } from "es-toolkit/array";
import { dayEntry } from "@/domain/reports/dayEntry";
import { datesIn, monthOf } from "@/domain/reports/period";
import { withDays } from "@/domain/reports/rollup";

/** A store's rollups for a range of days, from records that are all at hand. */
export function rollUp(range, sources, now) {
  return Object.entries(groupBy(datesIn(range), monthOf)).map(([month, dates]) => {
    const days = dates.map((date) => dayEntry(date, sources));
    return withDays({ store: sources.store, month }, days, now);
  });
}
