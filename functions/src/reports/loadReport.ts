import type { Query } from "firebase-admin/firestore";
import { OUTSTANDING } from "@/domain/action";
import { monthsRead, type DateRange } from "@/domain/reports/period";
import { buildReport, type Report } from "@/domain/reports/report";
import { MOST_REPORTED, TOO_MANY_ACTIONS } from "@/domain/reports/reportLimit";
import { list, onlyFields, recordsOfOrg } from "../platform/database";
import { listWhereIn } from "../platform/listWhereIn";

export interface ReportScope {
  orgId: string;
  /** Null for every store. */
  storeIds: readonly string[] | null;
}

/** The report that the app shows for the same stores and dates. The caller decides on access. */
export async function loadReport(
  { orgId, storeIds }: ReportScope,
  range: DateRange,
  now: number,
): Promise<Report> {
  const inScope = <Record>(query: Query<Record>, field = "storeId") =>
    storeIds ? listWhereIn(query, field, storeIds) : list(query);
  const { first, last } = monthsRead(range);
  const [stores, rollups, ...byStatus] = await Promise.all([
    inScope(onlyFields(recordsOfOrg("stores", orgId), ["id", "name", "code", "archived"]), "id"),
    inScope(recordsOfOrg("rollups", orgId).where("month", ">=", first).where("month", "<=", last)),
    ...OUTSTANDING.map((status) => {
      const open = recordsOfOrg("actions", orgId)
        .where("status", "==", status)
        .limit(MOST_REPORTED + 1);
      return inScope(
        onlyFields(open, ["id", "storeId", "assigneeId", "status", "createdAt", "dueAt"]),
      );
    }),
  ]);
  const actions = byStatus.flat();
  if (actions.length > MOST_REPORTED) throw TOO_MANY_ACTIONS;
  return buildReport({ range, now, stores, rollups, actions });
}
