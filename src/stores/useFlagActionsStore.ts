import { abridgeForBinder } from "@/domain/binder/binderText";
import type { RecordFilter } from "@/services/recordQuery";
import { createMirror } from "./createMirror";
import { LOG_BUDGETS_KB } from "./logBudgets";
import { recentLogsQuery } from "./useTempLogsStore";

const MOST_KEPT = 300;

/** Narrows a query of actions to those that flags raised. */
export function ofFlags<Filter extends RecordFilter<"actions">>(filter: Filter): Filter {
  return {
    ...filter,
    where: [["sourceType", "in", ["templog", "foodlog"]], ...(filter.where ?? [])],
  };
}

/** What became of the current store's recent flags, verified or not, for episodes and the binder. */
export const useFlagActionsStore = createMirror<"actions">({
  name: "flagActions",
  budgetKB: LOG_BUDGETS_KB.flagActions,
  abridge: abridgeForBinder,
  queries: (scope) => [ofFlags(recentLogsQuery("actions", scope, MOST_KEPT))],
});
