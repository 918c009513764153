import { groupBy } from "es-toolkit/array";
import { localDate } from "@/domain/calendar";
import { rollUp } from "@/domain/reports/rollup";
import { nextDayMark } from "@/domain/reports/rollupMark";
import type { ChainRecords } from "./generateRecords";

export type RolledUpRecords = Pick<
  ChainRecords,
  | "organisations"
  | "stores"
  | "equipment"
  | "checklistTemplates"
  | "tempLogs"
  | "checklistLogs"
  | "inspections"
  | "timerSessions"
  | "actions"
>;

function byStore<Record extends { storeId: string }>(records: readonly Record[]) {
  const groups = groupBy(records, (record) => record.storeId);
  return (storeId: string) => groups[storeId] ?? [];
}

/** What the rollup job would have left, with the marks that keep it going from tomorrow. */
export function rollupsOf(chain: RolledUpRecords, now: number) {
  const tempLogs = byStore(chain.tempLogs);
  const checklistLogs = byStore(chain.checklistLogs);
  const inspections = byStore(chain.inspections);
  const timerSessions = byStore(chain.timerSessions);
  const actions = byStore(chain.actions);
  const rollups = chain.stores.flatMap((store) => {
    const { id, startsAt, timezone } = store;
    const sources = {
      store,
      org: chain.organisations[0],
      templates: chain.checklistTemplates,
      equipment: chain.equipment,
      tempLogs: tempLogs(id),
      checklistLogs: checklistLogs(id),
      inspections: inspections(id),
      timerSessions: timerSessions(id),
      actions: actions(id),
    };
    const range = { from: localDate(startsAt, timezone), to: localDate(now, timezone) };
    return rollUp(range, sources, now);
  });
  return { rollups, rollupMarks: chain.stores.map((store) => nextDayMark(store, now)) };
}
