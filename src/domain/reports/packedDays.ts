import { uniq } from "es-toolkit/array";
import type { Grade } from "../scoring";
import { CATEGORIES } from "../template";
import { LANES } from "../timing";
import type { DayEntry, ScoredInspection } from "./dayEntry";
import { DAY_PARTS } from "./dayParts";
import type { DutyTally } from "./dutyTally";
import type { FixTally } from "./fixTally";

// A chain's report loads thousands of days, so they are stored by position, without field names.
type PackedDuties = [
  onTime: number,
  doneLate: number,
  missed: number,
  ...waiting: [dueAt: number, missedAt: number, count: number][],
];
type PackedInspection = [
  id: string,
  submittedAt: number,
  scorePct: number,
  grade: Grade,
  criticalFail: number,
  categoryPcts: (number | null)[],
  /** A "1" at the place of each of the month's items that it failed. */
  failed: string,
];
type PackedFix = [subject: number, isItem: number, held: number, cameBack: number];
/** Most days have none of these, and leave them out. */
type PackedRarities = [
  identicalReadings: number,
  fastWork: number,
  clockAhead: number,
  ...PackedFix[],
];
type PackedDay = [
  dayOfMonth: string,
  readings: number,
  flags: number,
  checks: PackedDuties,
  checklists: PackedDuties,
  inspections: PackedInspection[],
  timings: [slot: number, count: number, seconds: number, withinTarget: number][],
  actions: [userId: string, assigned: number, acknowledged: number, done: number, ms: number][],
  rarities?: PackedRarities,
];
type PackedMonth = [failedItemIds: string[], days: PackedDay[], fixSubjects: string[]];

const SLOTS = LANES.flatMap((lane) => DAY_PARTS.map((part) => ({ lane, part })));

function packDuties({ onTime, doneLate, missed, waiting }: DutyTally): PackedDuties {
  const deadlines = waiting.map((each): PackedDuties[3] => [each.dueAt, each.missedAt, each.count]);
  return [onTime, doneLate, missed, ...deadlines];
}

function unpackDuties([onTime, doneLate, missed, ...deadlines]: PackedDuties): DutyTally {
  const waiting = deadlines.map(([dueAt, missedAt, count]) => ({ dueAt, missedAt, count }));
  return { onTime, doneLate, missed, waiting };
}

function packInspection(inspection: ScoredInspection, itemIds: string[]): PackedInspection {
  const failed = new Set(inspection.failedItemIds);
  const marks = itemIds.map((id) => Number(failed.has(id)));
  return [
    inspection.id,
    inspection.submittedAt,
    inspection.scorePct,
    inspection.grade,
    Number(inspection.criticalFail),
    CATEGORIES.map((category) => inspection.categoryPcts[category] ?? null),
    marks.slice(0, marks.lastIndexOf(1) + 1).join(""),
  ];
}

function unpackInspection(
  [id, submittedAt, scorePct, grade, critical, pcts, failed]: PackedInspection,
  itemIds: string[],
  storeId: string,
  date: string,
): ScoredInspection {
  const categoryPcts: ScoredInspection["categoryPcts"] = {};
  CATEGORIES.forEach((category, index) => {
    const pct = pcts[index];
    if (typeof pct === "number") categoryPcts[category] = pct;
  });
  return {
    id,
    storeId,
    date,
    submittedAt,
    scorePct,
    grade,
    criticalFail: critical === 1,
    categoryPcts,
    failedItemIds: itemIds.filter((_, index) => failed[index] === "1"),
  };
}

type Rarities = Pick<DayEntry, "fixes" | "signals">;
const NO_RARITIES: Rarities = {
  fixes: [],
  signals: { identicalReadings: 0, fastWork: 0, clockAhead: 0 },
};

function packRarities({ fixes, signals }: Rarities, subjects: string[]): [PackedRarities?] {
  const packed: PackedRarities = [
    signals.identicalReadings,
    signals.fastWork,
    signals.clockAhead,
    ...fixes.map(({ kind, subject, held, cameBack }): PackedFix => [
      subjects.indexOf(subject),
      Number(kind === "item"),
      held,
      cameBack,
    ]),
  ];
  return packed.some(Boolean) ? [packed] : [];
}

function unpackRarities(
  [identicalReadings, fastWork, clockAhead, ...fixes]: PackedRarities,
  subjects: string[],
): Rarities {
  return {
    signals: { identicalReadings, fastWork, clockAhead },
    fixes: fixes.map(([subject, isItem, held, cameBack]): FixTally => {
      return {
        kind: isItem ? "item" : "equipment",
        subject: subjects[subject] as string,
        held,
        cameBack,
      };
    }),
  };
}

export function packDays(days: readonly DayEntry[]): string {
  const inspections = days.flatMap((day) => day.inspections);
  const itemIds = uniq(inspections.flatMap((inspection) => inspection.failedItemIds)).sort();
  const subjects = uniq(days.flatMap((day) => day.fixes.map((tally) => tally.subject)));
  const packed = days.map((day): PackedDay => [
    day.date.slice(-2),
    day.readings,
    day.flags,
    packDuties(day.checks),
    packDuties(day.checklists),
    day.inspections.map((inspection) => packInspection(inspection, itemIds)),
    day.timings.map(({ lane, part, count, seconds, withinTarget }) => {
      const slot = SLOTS.findIndex((each) => each.lane === lane && each.part === part);
      return [slot, count, seconds, withinTarget];
    }),
    day.actions.map((of) => [of.userId, of.assigned, of.acknowledged, of.done, of.msToDone]),
    ...packRarities(day, subjects),
  ]);
  return JSON.stringify([itemIds, packed, subjects] satisfies PackedMonth);
}

export function unpackDays(rollup: { storeId: string; month: string; days: string }): DayEntry[] {
  const { storeId, month } = rollup;
  const [itemIds, days, subjects] = JSON.parse(rollup.days) as PackedMonth;
  return days.map(
    ([day, readings, flags, checks, checklists, inspections, timings, actions, rare]) => {
      const { fixes, signals } = rare ? unpackRarities(rare, subjects) : NO_RARITIES;
      const date = `${month}-${day}`;
      return {
        storeId,
        date,
        readings,
        flags,
        fixes,
        signals,
        checks: unpackDuties(checks),
        checklists: unpackDuties(checklists),
        inspections: inspections.map((packed) => unpackInspection(packed, itemIds, storeId, date)),
        timings: timings.map(([slot, count, seconds, withinTarget]) => {
          const { lane, part } = SLOTS[slot] as (typeof SLOTS)[number];
          return { lane, part, count, seconds, withinTarget };
        }),
        actions: actions.map(([userId, assigned, acknowledged, done, msToDone]) => {
          return { userId, assigned, acknowledged, done, msToDone };
        }),
      };
    },
  );
}
