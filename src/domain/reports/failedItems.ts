import { orderBy, uniq } from "es-toolkit/array";
import type { DayEntry, ScoredInspection } from "./dayEntry";
import { forBoth, type Compared } from "./period";
import type { Report } from "./report";

export interface FailedItem {
  itemId: string;
  fails: Compared<number>;
  /** Where it failed in the range. */
  storeIds: string[];
  inspections: ScoredInspection[];
}

function failsByItem(days: readonly DayEntry[]) {
  const fails = new Map<string, ScoredInspection[]>();
  for (const inspection of days.flatMap((day) => day.inspections)) {
    for (const itemId of inspection.failedItemIds) {
      const earlier = fails.get(itemId);
      if (earlier) earlier.push(inspection);
      else fails.set(itemId, [inspection]);
    }
  }
  return fails;
}

/** Every item that failed in the range: most fails first, then most stores. */
export function failedItemsOf({ days }: Pick<Report, "days">): FailedItem[] {
  const fails = forBoth(days, failsByItem);
  const items = [...fails.current].map(([itemId, inspections]) => ({
    itemId,
    fails: forBoth(fails, (each) => each.get(itemId)?.length ?? 0),
    storeIds: uniq(inspections.map((inspection) => inspection.storeId)),
    inspections,
  }));
  return orderBy(
    items,
    [(item) => item.fails.current, (item) => item.storeIds.length, "itemId"],
    ["desc", "desc", "asc"],
  );
}
