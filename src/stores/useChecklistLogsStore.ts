import { groupBy } from "es-toolkit/array";
import {
  CHECKLIST_KINDS,
  CHECKLIST_NAMES,
  checklistLogId,
  type ChecklistItem,
  type ChecklistLog,
} from "@/domain/checklist";
import { withTicks } from "@/domain/checklistFold";
import type { Store } from "@/domain/store";
import { useChecklistTemplatesStore } from "./chainMirrors";
import { createMirror } from "./createMirror";
import { LOG_BUDGETS_KB } from "./logBudgets";
import { stampFor, useWithOwn } from "./ownRecords";
import { requirePlan } from "./plan";
import { saveWork } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";
import { KEPT_DAYS, recentLogsQuery } from "./useTempLogsStore";

export const useChecklistLogsStore = createMirror<"checklistLogs">({
  name: "checklistLogs",
  budgetKB: LOG_BUDGETS_KB.checklistLogs,
  queries: (scope) => [
    recentLogsQuery("checklistLogs", scope, (KEPT_DAYS + 2) * CHECKLIST_KINDS.length),
  ],
});

/** The server's checklists as they will stand once it has this person's ticks. */
export function useFoldedChecklists(fromServer: readonly ChecklistLog[]): ChecklistLog[] {
  const ownTicks = useWithOwn("checklistTicks");
  const templates = useChecklistTemplatesStore((mirror) => mirror.records);
  const logs = new Map(fromServer.map((log) => [log.id, log]));
  for (const [id, ticks] of Object.entries(groupBy(ownTicks, checklistLogId))) {
    const [key] = ticks;
    const template = templates.find(({ kind }) => kind === key?.kind);
    const folded = key && template && withTicks(key, template.history, logs.get(id), ticks);
    if (folded) logs.set(id, folded);
  }
  return [...logs.values()];
}

/** Ticks a line that is not done, and unticks one that is. */
export async function toggleLine(store: Store, { kind, date }: ChecklistLog, item: ChecklistItem) {
  requirePlan("write");
  const stamp = stampFor(store);
  // It has to beat the tick that it answers, whether this phone's clock is slow or fast.
  const at = Math.max(stamp.deviceAt, (item.tick?.at ?? 0) + 1);
  const tick = { userId: currentUser().id, kind, date, lineId: item.id, done: !item.done, at };
  await saveWork({
    id: stamp.id,
    label: `${CHECKLIST_NAMES[kind]} checklist: ${tick.done ? "ticked" : "unticked"} “${item.text}”`,
    writes: [{ collection: "checklistTicks", record: { ...stamp, ...tick } }],
    after: item.tick ? [item.tick.id] : [],
  });
}
