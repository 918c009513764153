import { groupBy, sortBy } from "es-toolkit/array";
import { isOutstanding, isOverdue, type Action } from "../action";
import type { Store } from "../store";
import { compareNames } from "../wording";
import type { DayEntry, ScoredInspection } from "./dayEntry";
import { figuresOf, type Figures } from "./figures";
import { unpackDays } from "./packedDays";
import { forBoth, isWithin, periodBefore, type Compared, type DateRange } from "./period";
import type { Rollup } from "./rollup";

export type ReportedStore = Pick<Store, "id" | "name" | "code" | "archived">;
export type OpenAction = Pick<
  Action,
  "id" | "storeId" | "assigneeId" | "status" | "createdAt" | "dueAt"
>;

export interface ReportSources {
  range: DateRange;
  now: number;
  /** The stores to report on. Rollups and actions of any other are ignored. */
  stores: readonly ReportedStore[];
  /** Those of the months that monthsRead names. */
  rollups: readonly Rollup[];
  /** Every open or acknowledged action, however old. */
  actions: readonly OpenAction[];
}

/** What is known of one store, or of them all. */
interface Findings {
  figures: Compared<Figures>;
  /** By store, then oldest first. */
  days: Compared<DayEntry[]>;
  /** As they stand now, whatever the range. Soonest due first. */
  openActions: OpenAction[];
  overdueActions: OpenAction[];
}

export interface StoreReport extends Findings {
  store: ReportedStore;
  /** The last inspection in the range or, failing that, in the period before. */
  latest: ScoredInspection | null;
}

/** What trendOf, rankStores, risksOf, accountabilityOf, failedItemsOf and speedByLane read. */
export interface Report extends Findings {
  ranges: Compared<DateRange>;
  now: number;
  /** By name. An archived store is here only while it has something to show. */
  stores: StoreReport[];
}

// An open report is built again on every change and every minute, mostly from the same rollups.
const unpacked = new WeakMap<Rollup, DayEntry[]>();

function entriesOf(rollup: Rollup): DayEntry[] {
  const entries = unpacked.get(rollup) ?? unpackDays(rollup);
  unpacked.set(rollup, entries);
  return entries;
}

export function buildReport({ range, now, stores, rollups, actions }: ReportSources): Report {
  const ranges = { current: range, before: periodBefore(range) };
  const rollupsOf = groupBy(sortBy(rollups, ["month"]), (rollup) => rollup.storeId);
  const actionsOf = groupBy(actions.filter(isOutstanding), (action) => action.storeId);
  const findings = (days: Findings["days"], open: OpenAction[]): Findings => {
    const openActions = sortBy(open, ["dueAt", "id"]);
    return {
      days,
      figures: forBoth(days, (each) => figuresOf(each, now)),
      openActions,
      overdueActions: openActions.filter((action) => isOverdue(action, now)),
    };
  };

  const reports = [...stores]
    .sort((a, b) => compareNames(a.name, b.name) || compareNames(a.code, b.code))
    .flatMap((store): StoreReport[] => {
      const entries = (rollupsOf[store.id] ?? []).flatMap(entriesOf);
      const days = forBoth(ranges, (each) => entries.filter((day) => isWithin(day.date, each)));
      const open = actionsOf[store.id] ?? [];
      const both = [...days.before, ...days.current];
      if (store.archived && both.length + open.length === 0) return [];
      const latest = both.findLast((day) => day.inspections.length > 0)?.inspections.at(-1);
      return [{ store, latest: latest ?? null, ...findings(days, open) }];
    });

  const days = {
    current: reports.flatMap((each) => each.days.current),
    before: reports.flatMap((each) => each.days.before),
  };
  const open = reports.flatMap((each) => each.openActions);
  return { ranges, now, stores: reports, ...findings(days, open) };
}

/** The days of one store, or of them all. */
export function daysOf(report: Report, storeId?: string): Compared<DayEntry[]> {
  if (!storeId) return report.days;
  const found = report.stores.find(({ store }) => store.id === storeId);
  return found?.days ?? { current: [], before: [] };
}
