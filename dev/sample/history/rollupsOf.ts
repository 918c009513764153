import { groupBy, union } from "es-toolkit/array";
import { addDays, localDate } from "@/domain/calendar";
import { dayEntry } from "@/domain/reports/dayEntry";
import { datesIn, monthOf } from "@/domain/reports/period";
import { withDays } from "@/domain/reports/rollup";
import { nextDayMark } from "@/domain/reports/rollupMark";
import type { Store } from "@/domain/store";
import { daysBehindRuns } from "@/domain/trustSignals";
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
> &
  Partial<Pick<ChainRecords, "foodLogs">>;

function byStoreDay<Record extends { storeId: string; date: string }>(records: readonly Record[]) {
  const groups = groupBy(records, ({ storeId, date }) => storeId + date);
  return (storeId: string, date: string) => groups[storeId + date] ?? [];
}

/** What the rollup job would have left, with the marks that keep it going from tomorrow. */
export function rollupsOf(chain: RolledUpRecords, now: number) {
  const tempLogs = byStoreDay(chain.tempLogs);
  const foodLogs = byStoreDay(chain.foodLogs ?? []);
  const checklistLogs = byStoreDay(chain.checklistLogs);
  const inspections = byStoreDay(chain.inspections);
  const timerSessions = byStoreDay(chain.timerSessions);
  const actions = byStoreDay(chain.actions);
  const equipment = groupBy(chain.equipment, (piece) => piece.storeId);
  const judged = groupBy(chain.actions, ({ storeId, holdDate }) => storeId + holdDate);
  function withRuns(storeId: string, date: string) {
    const on = (dates: string[]) => dates.flatMap((each) => tempLogs(storeId, each));
    return on(daysBehindRuns(date, on([addDays(date, -1), date])));
  }
  const entryOn = (store: Store, date: string) =>
    dayEntry(date, {
      store,
      org: chain.organisations[0],
      templates: chain.checklistTemplates,
      equipment: equipment[store.id] ?? [],
      tempLogs: withRuns(store.id, date),
      foodLogs: foodLogs(store.id, date),
      checklistLogs: checklistLogs(store.id, date),
      inspections: inspections(store.id, date),
      timerSessions: timerSessions(store.id, date),
      actions: union(actions(store.id, date), judged[store.id + date] ?? []),
    });
  const rollups = chain.stores.flatMap((store) => {
    const { startsAt, timezone } = store;
    const dates = datesIn({ from: localDate(startsAt, timezone), to: localDate(now, timezone) });
    const entries = dates.map((date) => entryOn(store, date));
    return Object.entries(groupBy(entries, ({ date }) => monthOf(date))).map(([month, days]) =>
      withDays({ store, month }, days, now),
    );
  });
  return { rollups, rollupMarks: chain.stores.map((store) => nextDayMark(store, now)) };
}
