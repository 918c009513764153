import { sortBy } from "es-toolkit/array";
import { range, sumBy } from "es-toolkit/math";
import { expect, test } from "vitest";
import { raiseForReading } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { addDays, DAY, HOUR, localDate } from "@/domain/calendar";
import { checklistLogId } from "@/domain/checklist";
import { foldChecklist } from "@/domain/checklistFold";
import { judgeFix } from "@/domain/fixHold";
import { answerId, inspectionOutcome } from "@/domain/inspection";
import { daysBehind, inspectionsBehind } from "@/domain/reports/behind";
import { dayEntry } from "@/domain/reports/dayEntry";
import { buildReport } from "@/domain/reports/report";
import { rollupId, withDays } from "@/domain/reports/rollup";
import { markedMonths, markId, marksToCome, settingsMark } from "@/domain/reports/rollupMark";
import { diceFor } from "../../dev/sample/history/dice";
import { independentCount } from "../support/independentCount";
import { messyHistory, QUESTIONS } from "../support/messyHistory";
import { reportedFigures } from "../support/reportedFigures";
import { chainInMemory } from "./rollupRig";

const TIMEZONES = ["America/New_York", "Asia/Kolkata", "Pacific/Auckland", "Pacific/Honolulu"];
// Each fortnight holds a month's end, and a clock change or the new year.
const STARTS = ["2026-02-24", "2026-03-27", "2026-10-24", "2026-12-24"].map(Date.parse);

/** The triggers and the job, over maps in place of Firestore. */
function serverInMemory({ org, stores, equipment, templates, manager }) {
  const tables = {};
  const table = (name) => (tables[name] ??= new Map());
  const all = (name) => [...table(name).values()];
  const mark = (each) => table("marks").set(markId(each), each);

  function store(name, record) {
    if (!record) return;
    table(name).set(record.id, record);
    const { orgId, storeId, date } = record;
    if (name === "checklistTicks") {
      const ticks = all(name).filter((tick) => checklistLogId(tick) === checklistLogId(record));
      const { history } = table("checklistTemplates").get(record.kind);
      store("checklistLogs", foldChecklist(record, history, ticks));
    } else if (name === "actionEvents") {
      store(
        "actions",
        foldAction(all(name).filter(({ actionId }) => actionId === record.actionId)),
      );
    } else mark({ orgId, storeId, date, reach: name === "tempLogs" ? "run" : "day", dueAt: 0 });
    if (name === "tempLogs") store("actionEvents", raiseForReading(record, manager.id));
  }

  function change({ at, collection, record }) {
    table(collection).set(record.id, record);
    const own = stores.filter(({ id }) => [record.id, record.storeId].includes(id));
    for (const { id, orgId } of own.length > 0 ? own : stores) mark(settingsMark(orgId, id, at));
  }

  function receive([[name, record], ...answers]) {
    const resultOf = (itemId) =>
      answers.find(([, { id }]) => id === answerId(record.id, itemId))?.[1].result;
    store(name, { ...record, ...inspectionOutcome(QUESTIONS, resultOf) });
  }

  function judgeFixes(each, now) {
    const evidence = { store: each, inspections: all("inspections"), tempLogs: all("tempLogs") };
    for (const action of all("actions").filter(({ storeId }) => storeId === each.id)) {
      const verdict = judgeFix(action, evidence, now);
      table("actions").set(action.id, { ...action, ...verdict });
      for (const date of [action.holdDate, verdict.holdDate].filter(Boolean))
        mark({ orgId: each.orgId, storeId: each.id, date, reach: "day", dueAt: 0 });
    }
  }

  function runJob(now) {
    for (const each of all("stores")) {
      judgeFixes(each, now);
      const marks = all("marks").filter(
        ({ storeId, dueAt }) => storeId === each.id && dueAt <= now,
      );
      const names = [
        "equipment",
        "tempLogs",
        "checklistLogs",
        "inspections",
        "timerSessions",
        "actions",
      ];
      const sources = {
        ...Object.fromEntries(names.map((name) => [name, all(name)])),
        ...{ org: all("organisations")[0], store: each, templates: all("checklistTemplates") },
      };
      for (const { dates, ...month } of markedMonths(each, marks, now)) {
        const stored = table("rollups").get(rollupId(each, month.month));
        const days = dates.map((date) => dayEntry(date, sources));
        const rollup = withDays({ ...month, store: each, stored }, days, now);
        table("rollups").set(rollup.id, rollup);
      }
      for (const served of marks) table("marks").delete(markId(served));
      if (marks.some(({ reach }) => reach === "onward"))
        marksToCome(sources.org, each, now).forEach(mark);
    }
  }

  const first = { organisations: [org], stores, equipment, checklistTemplates: templates };
  for (const [collection, records] of Object.entries(first))
    for (const record of records) change({ at: stores[0].createdAt, collection, record });
  return { all, change, receive, runJob };
}

test.each(range(40))("history %i: every figure equals a count of the raw records", (seed) => {
  const dice = diceFor("reports", seed);
  const since = dice.pick(STARTS) + dice.whole(0, DAY);
  const now = since + dice.whole(12 * DAY, 15 * DAY);
  const chain = chainInMemory([TIMEZONES[0], dice.pick(TIMEZONES)], since);
  const history = messyHistory(dice, chain, since, now);
  const server = serverInMemory(chain);

  const arrivals = history.batches.flatMap((batch) =>
    range(dice.pick([1, 1, 2])).map(() => {
      const delay = dice.whole(0, dice.pick([0, HOUR, 8 * DAY]));
      return { at: Math.min(now, batch[0][1].deviceAt + delay), run: () => server.receive(batch) };
    }),
  );
  const changes = history.changes.map((each) => ({ ...each, run: () => server.change(each) }));
  // Few runs stand for outages of several days.
  const runs = range(dice.pick([2, 40]))
    .map(() => dice.whole(since, now))
    .map((at) => ({ at, run: () => server.runJob(at) }));
  for (const { run } of sortBy([...changes, ...arrivals, ...runs], ["at"])) run();
  server.runJob(now);

  const today = localDate(now, "Pacific/Auckland");
  for (const [first, last] of [
    [-6, 0],
    [-9, -8],
    [-29, 0],
  ]) {
    const dates = { from: addDays(today, first), to: addDays(today, last) };
    const [stores, rollups, actions] = ["stores", "rollups", "actions"].map(server.all);
    const report = buildReport({ range: dates, now, stores, rollups, actions });
    expect(reportedFigures(report)).toEqual(independentCount(history, QUESTIONS, dates, now));

    const { flags, checks, checklists, speed, criticalFails } = report.figures.current;
    const behind = (kind) => sumBy(daysBehind(report, { kind }), ({ count }) => count);
    expect(
      ["flags", "missedChecks", "overdueChecklists", "logsDue", "timings"].map(behind),
    ).toEqual([
      ...[flags, checks.missed, checklists.late + checklists.missed],
      ...[checks.due + checklists.due, speed?.count ?? 0],
    ]);
    expect(inspectionsBehind(report, { criticalOnly: true })).toHaveLength(criticalFails);
  }
});
