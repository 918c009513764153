import { failedItemRows, namesItems, sortedRanking } from "@/domain/reportRows";
import type { ReportFilter, ReportView } from "@/domain/reportFilter";
import { accountabilityOf } from "@/domain/reports/accountability";
import type { Report } from "@/domain/reports/report";
import { risksOf, type StoreAtRisk } from "@/domain/reports/risk";
import { speedByLane } from "@/domain/reports/speed";
import { trendOf } from "@/domain/reports/trend";
import { signalRows, storeFixRows, subjectFixRows } from "../fixAndSignalRows";
import { dayRows, itemRow, laneRows, personRow, storeRow, type Row } from "../tables";
import { useReportNames } from "./useReportNames";

export type Entry = Row | (StoreAtRisk & { id: string });

/**
 * The trend, and the rows of the chosen view. `entries` is null until their names have loaded: show
 * <Unavailable> with `error`.
 */
export function useReportTables(report: Report, { view, category, sort, first }: ReportFilter) {
  const names = useReportNames(namesItems(view) ? report : null);
  const trend = trendOf(report, { category });
  const risks = risksOf(report);
  const entriesOf: Record<ReportView, () => Entry[]> = {
    ranking: () => sortedRanking(report, { sort, first }).map(storeRow),
    risk: () => risks.map((risk) => ({ ...risk, id: risk.store.id })),
    people: () => accountabilityOf(report).map((person) => personRow(person, names)),
    items: () => failedItemRows(report).map((item) => itemRow(item, names)),
    fixes: () => storeFixRows(report),
    fixItems: () => subjectFixRows(report, names),
    signals: () => signalRows(report),
    speed: () => speedByLane(report).flatMap(laneRows),
    days: () => trend.points.flatMap((point) => dayRows(point, category)).reverse(),
  };
  const entries = names.ready ? entriesOf[view]() : null;
  return { trend, atRisk: risks.length, entries, error: names.error };
}
