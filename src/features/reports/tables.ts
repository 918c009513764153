import { maxBy } from "es-toolkit/array";
import { dateText, HOUR } from "@/domain/calendar";
import { UNKNOWN_ITEM, type FailedItemRow, type ReportNames } from "@/domain/reportRows";
import type { ReportView } from "@/domain/reportFilter";
import type { Selection } from "@/domain/reportRecords";
import type { PersonReport } from "@/domain/reports/accountability";
import { DAY_PART_DETAILS } from "@/domain/reports/dayParts";
import type { SpeedFigures } from "@/domain/reports/figures";
import { forBoth, type Compared } from "@/domain/reports/period";
import { rankedValue, RANKINGS, type RankedStore } from "@/domain/reports/ranking";
import type { LaneSpeed } from "@/domain/reports/speed";
import type { TrendPoint } from "@/domain/reports/trend";
import { CATEGORY_NAMES, type Category } from "@/domain/template";
import { LANE_NAMES, secondsText } from "@/domain/timing";
import { counted, durationText, grouped, percentText } from "@/domain/wording";
import { faults, figureOf, rankedFigure, share, standing, type Figure } from "./figures";

export interface Row {
  id: string;
  title: string;
  detail?: string;
  /** Its place in the ranking. Null for a store without the figure. */
  rank?: number | null;
  figures: Figure[];
}

interface ViewWords {
  name: string;
  /** The heading of the first column. */
  subject: string;
  note: string;
  empty: { title: string; message: string };
}

const LONGER = "Try a longer range.";
const FIX_WORDS = {
  note: "A verified fix is judged by the next inspection, or by a week of readings. It counts on the day of its verdict.",
  empty: {
    title: "No fix has a verdict",
    message: `A verified action gets one from the next inspection or a week of readings. ${LONGER}`,
  },
};
export const VIEWS: Record<ReportView, ViewWords> = {
  ranking: {
    name: "Ranking",
    subject: "Store",
    note: "Ties share a rank. Overdue actions are counted as they stand now.",
    empty: { title: "No store to rank", message: `Nothing was recorded in these days. ${LONGER}` },
  },
  risk: {
    name: "Risk",
    subject: "Store",
    note: "Worst first. Tap a store for the records behind each reason.",
    empty: {
      title: "No store is at risk",
      message: "A low grade, a flag, a missed log or an overdue action will put one here.",
    },
  },
  people: {
    name: "Accountability",
    subject: "Person",
    note: "Open, overdue and oldest are as they stand now. The rest is for actions raised in the range.",
    empty: { title: "No actions", message: `None is open, and none was raised. ${LONGER}` },
  },
  items: {
    name: "Failed items",
    subject: "Item",
    note: "Each fail is one inspection.",
    empty: {
      title: "No item failed",
      message: `No inspection in these days has a fail. ${LONGER}`,
    },
  },
  fixes: { name: "Fixes by store", subject: "Store", ...FIX_WORDS },
  fixItems: { name: "Fixes by item", subject: "Item or equipment", ...FIX_WORDS },
  signals: {
    name: "Record signals",
    subject: "Store",
    note: "These are facts about the records, and each can have an ordinary cause. Syncing late is never one.",
    empty: {
      title: "Nothing stands out",
      message:
        "A long run of identical readings, very fast work or a device clock that is ahead would show here.",
    },
  },
  speed: {
    name: "Speed",
    subject: "Lane",
    note: "Average minutes and seconds, and the share within target. Red marks under half. Estimates are left out.",
    empty: { title: "Nothing was timed", message: "Open Timers from Home to time a few orders." },
  },
  days: {
    name: "Daily scores",
    subject: "Day",
    note: "The points of the trend, newest first. Days with no inspection are left out.",
    empty: { title: "No inspections", message: "Start one from Home, or try a longer range." },
  },
};

export function storeRow(ranked: RankedStore): Row {
  const { store, figures, rank } = ranked;
  const facts = [store.code, counted(figures.current.inspections, "inspection")];
  return {
    id: store.id,
    title: store.name,
    detail: [...facts, ...(store.archived ? ["Archived"] : [])].join(" · "),
    rank: rank.current,
    figures: RANKINGS.map((by) => rankedFigure(by, rankedValue(ranked, by), { at: store.id })),
  };
}

/** Minutes only crowd a table once there are hours. */
const roughly = (ms: number) => durationText(ms < HOUR ? ms : Math.round(ms / HOUR) * HOUR);
const wait = (label: string) => ({ ...faults(label), text: roughly, sizeText: roughly });

export function personRow(report: PersonReport, names: ReportNames): Row {
  const { userId: person, openActions, overdueActions, meanAgeMs, followThrough } = report;
  const { assigned, acknowledged } = followThrough.current;
  const open: Selection = { show: "openActions", person };
  const overdue: Selection = { show: "overdueActions", person };
  const raised: Selection = { show: "actionsRaised", person };
  const acknowledgedPct = forBoth(followThrough, (each) => each.acknowledgedPct);
  const msToDone = forBoth(followThrough, (each) => each.meanMsToDone);
  return {
    id: person,
    title: names.person(person),
    figures: [
      figureOf(faults("Open"), standing(openActions.length), open),
      {
        ...figureOf(faults("Overdue"), standing(overdueActions.length), overdue),
        alarming: overdueActions.length > 0,
      },
      {
        ...figureOf(wait("Oldest"), standing(report.oldestAgeMs), open),
        note: meanAgeMs === null ? undefined : `Average ${roughly(meanAgeMs)}`,
      },
      {
        ...figureOf(share("Acknowledged", "None raised"), acknowledgedPct, raised),
        note: assigned > 0 ? `${grouped(acknowledged)} of ${grouped(assigned)}` : undefined,
      },
      figureOf({ ...wait("Time to done"), whenAbsent: "None done" }, msToDone, raised),
    ],
  };
}

export function itemRow({ itemId, fails, storeIds }: FailedItemRow, names: ReportNames): Row {
  const item = names.item(itemId);
  const facts = [
    item?.critical && "Critical",
    item && CATEGORY_NAMES[item.category].full,
    counted(storeIds.length, "store"),
  ];
  return {
    id: itemId,
    title: item?.text ?? UNKNOWN_ITEM,
    detail: facts.filter(Boolean).join(" · "),
    figures: [figureOf(faults("Fails"), fails, { show: "inspections", item: itemId })],
  };
}

function speedFigure(label: string, speed: Compared<SpeedFigures | null>, records: Selection) {
  const sizeText = (seconds: number) => `${seconds} s`;
  const measure = { ...faults(label), text: secondsText, sizeText, whenAbsent: "Not timed" };
  const average = forBoth(speed, (each) => each?.averageSeconds ?? null);
  return {
    ...figureOf(measure, average, records),
    ...(speed.current && {
      note: `${percentText(speed.current.withinTargetPct)} within`,
      alarming: speed.current.withinTargetPct < 50,
    }),
  };
}

/** Nothing for a lane that was never timed. */
export function laneRows({ lane, allDay, parts }: LaneSpeed): Row[] {
  if (!allDay.current) return [];
  const figures = [
    speedFigure("All day", allDay, { show: "timings", lane }),
    ...parts.map(({ part, speed }) =>
      speedFigure(DAY_PART_DETAILS[part].name, speed, { show: "timings", lane, part }),
    ),
  ];
  const timed = parts.filter(({ speed }) => speed.current);
  const slowest =
    timed.length > 1 && maxBy(timed, ({ speed }) => speed.current?.averageSeconds ?? 0);
  const detail =
    counted(allDay.current.count, "timing") +
    (slowest ? `. ${DAY_PART_DETAILS[slowest.part].name} is slowest` : "");
  return [{ id: lane, title: LANE_NAMES[lane], detail, figures }];
}

/** Nothing for a day with no inspection. */
export function dayRows({ date, scorePct, inspections }: TrendPoint, category?: Category): Row[] {
  if (scorePct === null) return [];
  return [
    {
      id: date,
      title: dateText(date, "ddd, MMM D, YYYY"),
      detail: counted(inspections.length, "inspection"),
      figures: [rankedFigure("score", standing(scorePct), { since: date, until: date, category })],
    },
  ];
}
