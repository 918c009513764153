import { randomUUID } from "node:crypto";
import { range } from "es-toolkit/math";
import { expect, test } from "vitest";
import { foldAction } from "@/domain/actionFold";
import { DAY, HOUR, MINUTE } from "@/domain/calendar";
import { accountabilityOf } from "@/domain/reports/accountability";
import { failedItemsOf } from "@/domain/reports/failedItems";
import { changeOf, monthsRead } from "@/domain/reports/period";
import { rankStores } from "@/domain/reports/ranking";
import { buildReport } from "@/domain/reports/report";
import { risksOf } from "@/domain/reports/risk";
import { withDays } from "@/domain/reports/rollup";
import { nextDayMark } from "@/domain/reports/rollupMark";
import { gradeFor } from "@/domain/scoring";
import { changedStore } from "@/domain/store";
import { CATEGORIES } from "@/domain/template";
import { LANES } from "@/domain/timing";
import { manualRaise, reading, submitted, timing } from "../support/builders";
import { rollUp } from "../support/rollUp";
import { chainInMemory } from "./rollupRig";

const march = (day, clock = "12:00") =>
  Date.parse(`2026-03-${String(day).padStart(2, "0")}T${clock}Z`);
const chain = chainInMemory(Array(5).fill("UTC"), march(1, "00:00"));
const { stores, inspector, manager } = chain;
const WEEK = { from: "2026-03-08", to: "2026-03-14" };

const inspected = (store, at, scorePct, fields = {}) => ({
  ...submitted(inspector, store, "v1", {}, { at }).inspection,
  ...{ scorePct, grade: gradeFor(scorePct), ...fields },
});
const raised = (store, at, to = inspector) => foldAction([manualRaise(manager, store, to, { at })]);

function reportOn(records, { dates = WEEK, builtAt = march(20), now = builtAt } = {}) {
  const all = { ...chain, ...records };
  const days = { from: "2026-03-01", to: dates.to };
  const rollups = all.stores.flatMap((store) => rollUp(days, { ...all, store }, builtAt));
  return { rollups, ...buildReport({ ...all, range: dates, now, rollups }) };
}

test("a report reads the months of its range and of as many days before it", () => {
  expect(monthsRead(WEEK)).toEqual({ first: "2026-03", last: "2026-03" });
  expect(monthsRead({ ...WEEK, to: "2026-03-15" }).first).toBe("2026-02");
  expect(changeOf({ current: 80.3, before: 80.1 })).toBe(0.2);
  expect(changeOf({ current: 80.3, before: null })).toBeNull();
});

test("ties share a rank, and a store without the figure has none", () => {
  const report = reportOn({
    inspections: [
      ...[70, 85, 95, 85].map((score, n) => inspected(stores[n + 1], march(9), score)),
      inspected(stores[1], march(2), 99),
    ],
    tempLogs: [reading(inspector, stores[2], chain.equipment[2], { at: march(9, "10:00") })],
    timerSessions: [300, 100].map((seconds, n) =>
      timing(inspector, stores[n], { at: march(9), seconds }),
    ),
    actions: [raised(stores[0], march(9))],
  });
  const ranks = (by) =>
    rankStores(report, by)
      .map(({ store, rank }) => `${store.code}:${rank.current ?? "-"}`)
      .join(" ");
  expect(ranks("score")).toBe("04:1 03:2 05:2 02:4 01:-");
  expect(ranks("logsOnTime")).toBe("03:1 01:2 02:2 04:2 05:2");
  expect(ranks("withinTarget")).toBe("02:1 01:2 03:- 04:- 05:-");
  expect(ranks("overdueActions")).toBe("02:1 03:1 04:1 05:1 01:5");
  expect(rankStores(report, "score")[3].rank).toEqual({ current: 4, before: 1 });
});

test("stores at risk come worst first, with their reasons in words", () => {
  const warm = reading(inspector, stores[1], chain.equipment[1], { at: march(9), value: 45 });
  const report = reportOn({
    stores: [stores[0], stores[1], changedStore(stores[2], { archived: true }, march(12))],
    inspections: [inspected(stores[1], march(9), 55, { criticalFail: true })],
    tempLogs: [warm],
    actions: [raised(stores[1], march(16)), raised(stores[1], march(18))],
  });
  expect(
    risksOf(report).map(({ store, reasons }) => [store.code, ...reasons.map(({ text }) => text)]),
  ).toEqual([
    [
      "02",
      "20 of 21 temperature checks missed",
      "Latest grade F, on Mar 9",
      "14 of 14 checklists overdue",
      "1 inspection with a critical fail",
      "2 actions overdue by up to 3 days",
      "1 reading out of range",
    ],
    [
      "01",
      "No reading taken and no checklist finished",
      "21 of 21 temperature checks missed",
      "14 of 14 checklists overdue",
    ],
  ]);
});

test("with no inspection in the range, the latest grade is that of the period before", () => {
  const inspections = [inspected(stores[0], march(2), 95), inspected(stores[0], march(6), 72)];
  const gradeIn = (dates) => reportOn({ inspections }, { dates }).stores[0].latest?.grade;
  expect(gradeIn(WEEK)).toBe("C");
  expect(gradeIn({ from: "2026-03-01", to: "2026-03-05" })).toBe("A");
  expect(gradeIn({ from: "2026-03-13", to: "2026-03-14" })).toBeUndefined();
});

test("an action raised long before the range is still open, overdue and ageing", () => {
  const [person] = accountabilityOf(
    reportOn({ actions: [raised(stores[0], march(20) - 400 * DAY)] }),
  );
  expect(person.overdueActions).toHaveLength(1);
  expect(person.oldestAgeMs).toBe(400 * DAY);
  expect(person.followThrough.current).toMatchObject({ assigned: 0, acknowledgedPct: null });
});

test.each([
  [march(9, "11:00") + MINUTE - 1, { due: 0, late: 0, missed: 0 }, { late: 0, missed: 0 }],
  [march(9, "11:01"), { due: 1, late: 1, missed: 0 }, { late: 1, missed: 0 }],
  [march(9, "13:00"), { due: 1, late: 0, missed: 1 }, { late: 1, missed: 0 }],
  [march(10, "00:00"), { due: 3, late: 0, missed: 3 }, { late: 2, missed: 0 }],
  [march(11, "00:00"), { due: 3, late: 0, missed: 3 }, { late: 0, missed: 2 }],
])(
  "a day built at its midnight turns late and missed by the clock alone: %#",
  (now, checks, checklists) => {
    const dates = { from: "2026-03-09", to: "2026-03-09" };
    const report = reportOn({}, { dates, builtAt: march(9, "00:00"), now });
    expect(report.stores[0].figures.current).toMatchObject({ checks, checklists });
  },
);

test("a day that was built before it began holds nothing that could be missed", () => {
  const report = reportOn({}, { builtAt: march(7), now: march(20) });
  expect(report.figures.current).toMatchObject({ checks: { due: 0 }, checklists: { due: 0 } });
});

test("a run that began before midnight keeps the new day that a later run has built", () => {
  const [store] = stores;
  const [stored] = rollUp(
    { from: "2026-03-09", to: "2026-03-09" },
    { ...chain, store },
    march(9, "00:00"),
  );
  const slow = withDays({ store, month: "2026-03", stored }, [], march(8, "23:59"));
  expect(slow).toEqual({ ...stored, revision: 2 });
});

test("a store that moves west waits for a day that has yet to begin", () => {
  const now = march(9, "01:00");
  const moved = changedStore(stores[0], { timezone: "Pacific/Honolulu" }, now);
  expect(nextDayMark(moved, now)).toMatchObject({ date: "2026-03-10", dueAt: march(10, "10:00") });
});

test("the busiest month, failing 1,000 items ten times a day, fills under half a document", () => {
  const [store] = stores;
  const people = range(30).map(() => ({ id: randomUUID().slice(0, 28) }));
  const outcome = {
    failedItemIds: range(1000).map(() => randomUUID()),
    categoryPcts: Object.fromEntries(CATEGORIES.map((category) => [category, 33.3])),
  };
  const eachDay = (count, make) =>
    range(31 * count).map((n) =>
      make(march(1, "00:10") + Math.floor((n * (DAY - MINUTE)) / count), n),
    );
  const checkTimes = range(10, 22).map((hour) => `${hour}:00`);
  const [cooler] = chain.equipment;
  const history = [{ ...cooler.history[0], checkTimes }];
  const records = {
    stores: [store],
    equipment: range(100).map((n) => ({ ...cooler, id: `piece${n}`, history })),
    inspections: eachDay(10, (at) =>
      inspected(store, at, 33.3, { ...outcome, id: `${people[0].id}_${randomUUID()}` }),
    ),
    timerSessions: eachDay(72, (at, n) => timing(inspector, store, { at, lane: LANES[n % 3] })),
    actions: eachDay(30, (at, n) => raised(store, at, people[n % 30])),
  };
  const dates = { from: "2026-03-01", to: "2026-03-31" };
  const report = reportOn(records, { dates, builtAt: march(31) + 12 * HOUR });
  expect(report.rollups[0].days.length).toBeLessThan(2 ** 19);
  expect(report.figures.current.checks.missed).toBe(31 * 1200);
  expect(failedItemsOf(report).map(({ fails }) => fails.current)).toEqual(Array(1000).fill(310));
});
