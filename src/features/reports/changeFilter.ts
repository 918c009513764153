import { router } from "expo-router";
import type { ReportFilter } from "@/domain/reportFilter";
import type { Ranking } from "@/domain/reports/ranking";

/** The filter lives in the address, so that Back, a reload and a link all keep it. */
export const changeFilter = (change: Partial<ReportFilter>) => router.setParams(change);

/** Choosing the same figure again turns the ranking over. */
export function sortBy(sort: Ranking, now: ReportFilter): void {
  changeFilter({ sort, first: sort === now.sort && now.first === "best" ? "worst" : undefined });
}
