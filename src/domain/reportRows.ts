import type { ReportFilter } from "./reportFilter";
import { failedItemsOf } from "./reports/failedItems";
import type { FixSubject } from "./reports/fixTally";
import type { Compared } from "./reports/period";
import { rankStores, type RankedStore } from "./reports/ranking";
import type { Report } from "./reports/report";
import type { Question } from "./template";

// What a table on screen and its CSV have in common.

/** Reports hold ids. These give the words for them. */
export interface ReportNames {
  person(userId: string): string;
  item(itemId: string): Question | undefined;
}

export const UNKNOWN_ITEM = "An item no longer on the checklist";

export function fixSubjectName({ kind, subject }: FixSubject, names: ReportNames): string {
  return kind === "equipment" ? subject : (names.item(subject)?.text ?? UNKNOWN_ITEM);
}

export const namesItems = (view: ReportFilter["view"]) => view === "items" || view === "fixItems";

/** The ranking in the chosen direction. Stores without the figure come last either way. */
export function sortedRanking(
  report: Report,
  { sort, first }: Pick<ReportFilter, "sort" | "first">,
): RankedStore[] {
  const bestFirst = rankStores(report, sort);
  if (first === "best") return bestFirst;
  return bestFirst.sort((a, b) => (b.rank.current ?? 0) - (a.rank.current ?? 0));
}

/** A count has not risen from nought when there was nothing to count before. */
export function comparedIf(comparable: boolean, { current, before }: Compared<number | null>) {
  return { current, before: comparable ? before : null };
}

export function failedItemRows(report: Report) {
  const comparable = report.figures.before.inspections > 0;
  return failedItemsOf(report).map((row) => ({ ...row, fails: comparedIf(comparable, row.fails) }));
}
export type FailedItemRow = ReturnType<typeof failedItemRows>[number];
