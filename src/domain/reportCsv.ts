import { round } from "es-toolkit/math";
import { HOUR } from "./calendar";
import type { CsvCell } from "./csv";
import type { ReportFilter, ReportView } from "./reportFilter";
import {
  failedItemRows,
  fixSubjectName,
  sortedRanking,
  UNKNOWN_ITEM,
  type ReportNames,
} from "./reportRows";
import { accountabilityOf } from "./reports/accountability";
import { DAY_PART_DETAILS } from "./reports/dayParts";
import { holdRatesByStore, holdRatesBySubject, type HoldRate } from "./reports/holdRates";
import { changeOf, forBoth, type Compared } from "./reports/period";
import { rankedValue } from "./reports/ranking";
import type { Report, StoreReport } from "./reports/report";
import { risksOf } from "./reports/risk";
import { signalsByStore } from "./reports/signalCounts";
import { speedByLane } from "./reports/speed";
import { trendOf } from "./reports/trend";
import { CATEGORY_NAMES } from "./template";
import { LANE_NAMES } from "./timing";
import { SIGNAL_KINDS, SIGNAL_NAMES } from "./trustSignals";

type Column<Row> = [heading: string, cell: (row: Row) => CsvCell];

function table<Row>(rows: readonly Row[], columns: Column<NoInfer<Row>>[]): CsvCell[][] {
  return [
    columns.map(([heading]) => heading),
    ...rows.map((row) => columns.map(([, cell]) => cell(row))),
  ];
}

function withChange<Row>(heading: string, figure: (row: Row) => Compared<number | null>) {
  return [
    [heading, (row) => figure(row).current],
    [`${heading}, change`, (row) => changeOf(figure(row))],
  ] satisfies Column<Row>[];
}

const hours = (ms: number | null) => (ms === null ? null : round(ms / HOUR, 1));

const STORE: Column<StoreReport>[] = [
  ["Store", ({ store }) => store.name],
  ["Code", ({ store }) => store.code],
  ["Latest grade", ({ latest }) => latest?.grade ?? "Not inspected"],
];

type Judged = { rate: Compared<HoldRate> };
const HOLD_RATE: Column<Judged>[] = [
  ["Held", ({ rate }) => rate.current.held],
  ["Came back", ({ rate }) => rate.current.cameBack],
  ...withChange("Held %", ({ rate }: Judged) => forBoth(rate, (each) => each.heldPct)),
];

type Writer = (report: Report, filter: ReportFilter, names: ReportNames) => CsvCell[][];

/** Each table of Reports as spreadsheet rows, headings first. Figures stay numbers. */
export const REPORT_CSV: Record<ReportView, Writer> = {
  ranking: (report, filter) =>
    table(sortedRanking(report, filter), [
      ["Rank", (row) => row.rank.current],
      ...STORE,
      ["Inspections", (row) => row.figures.current.inspections],
      ...withChange("Score %", (row: StoreReport) => rankedValue(row, "score")),
      ...withChange("Logs on time %", (row: StoreReport) => rankedValue(row, "logsOnTime")),
      ...withChange("Within target %", (row: StoreReport) => rankedValue(row, "withinTarget")),
      ["Overdue actions", (row) => row.overdueActions.length],
    ]),

  risk: (report) =>
    table(risksOf(report), [
      ...STORE,
      ["Risk", (row) => row.level],
      ["Reasons", (row) => row.reasons.map((reason) => reason.text).join("; ")],
    ]),

  people(report, _filter, names) {
    const people = accountabilityOf(report);
    type Person = (typeof people)[number];
    return table(people, [
      ["Person", (row) => names.person(row.userId)],
      ["Open actions", (row) => row.openActions.length],
      ["Overdue actions", (row) => row.overdueActions.length],
      ["Oldest (hours)", (row) => hours(row.oldestAgeMs)],
      ["Average age (hours)", (row) => hours(row.meanAgeMs)],
      ["Assigned", (row) => row.followThrough.current.assigned],
      ...withChange("Acknowledged %", (row: Person) =>
        forBoth(row.followThrough, (each) => each.acknowledgedPct),
      ),
      ...withChange("Time to done (hours)", (row: Person) =>
        forBoth(row.followThrough, (each) => hours(each.meanMsToDone)),
      ),
    ]);
  },

  items(report, _filter, names) {
    const items = failedItemRows(report).map((row) => ({ ...row, item: names.item(row.itemId) }));
    return table(items, [
      ["Item", ({ item }) => item?.text ?? UNKNOWN_ITEM],
      ["Category", ({ item }) => (item ? CATEGORY_NAMES[item.category].full : null)],
      ...withChange("Fails", (row: (typeof items)[number]) => row.fails),
      ["Stores", (row) => row.storeIds.length],
    ]);
  },

  fixes: (report) => table(holdRatesByStore(report), [...STORE, ...HOLD_RATE]),

  fixItems: (report, _filter, names) =>
    table(holdRatesBySubject(report), [
      ["Item or equipment", (row) => fixSubjectName(row, names)],
      ...HOLD_RATE,
    ]),

  signals(report) {
    const stores = signalsByStore(report);
    const counts = SIGNAL_KINDS.map((kind): Column<(typeof stores)[number]> => [
      SIGNAL_NAMES[kind],
      (row) => row.signals[kind],
    ]);
    return table(stores, [...STORE, ...counts]);
  },

  speed(report) {
    const slots = speedByLane(report).flatMap(({ lane, allDay, parts }) => [
      { lane, name: "All day", speed: allDay },
      ...parts.map(({ part, speed }) => ({ lane, name: DAY_PART_DETAILS[part].name, speed })),
    ]);
    type Slot = (typeof slots)[number];
    return table(slots, [
      ["Lane", (row) => LANE_NAMES[row.lane]],
      ["Part of day", (row) => row.name],
      ["Timings", (row) => row.speed.current?.count ?? 0],
      ...withChange("Average (seconds)", (row: Slot) =>
        forBoth(row.speed, (each) => each?.averageSeconds ?? null),
      ),
      ...withChange("Within target %", (row: Slot) =>
        forBoth(row.speed, (each) => each?.withinTargetPct ?? null),
      ),
    ]);
  },

  days: (report, { category }) =>
    table(trendOf(report, { category }).points, [
      ["Date", (point) => point.date],
      ["Inspections", (point) => point.inspections.length],
      [`${category ? CATEGORY_NAMES[category].full : "Score"} %`, (point) => point.scorePct],
    ]),
};
