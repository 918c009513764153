import { groupBy, uniqBy, windowed } from "es-toolkit/array";
import { describe, expect, test } from "vitest";
import { actionEventSchema, actionSchema, isOutstanding } from "@/domain/action";
import { addDays, localDate, MINUTE } from "@/domain/calendar";
import { checklistLogSchema, checklistTickSchema } from "@/domain/checklist";
import { planAt } from "@/domain/entitlement";
import { inspectionAnswerSchema, inspectionSchema } from "@/domain/inspection";
import { canSeeStore } from "@/domain/people";
import { accountabilityOf } from "@/domain/reports/accountability";
import { speedOf } from "@/domain/reports/figures";
import { changeOf } from "@/domain/reports/period";
import { buildReport } from "@/domain/reports/report";
import { risksOf } from "@/domain/reports/risk";
import { standingReadings, tempLogSchema } from "@/domain/tempLog";
import { timerSessionSchema } from "@/domain/timing";
import { storeIdFor, userIdFor } from "../../dev/sample/history/setting";
import { SAMPLE_LOGINS } from "../../dev/sample/people";
import { sampleChain } from "../../dev/sample/sampleChain";

const prefix = "story";
const SCHEMAS = {
  inspections: inspectionSchema,
  inspectionAnswers: inspectionAnswerSchema,
  tempLogs: tempLogSchema,
  timerSessions: timerSessionSchema,
  checklistTicks: checklistTickSchema,
  checklistLogs: checklistLogSchema,
  actionEvents: actionEventSchema,
  actions: actionSchema,
};

describe.each([
  ["a weekday afternoon", "2026-07-16T19:20Z"],
  ["the small hours after the clocks change", "2026-03-09T04:30Z"],
])("the sample chain on %s", (_when, moment) => {
  const now = Date.parse(moment);
  const chain = sampleChain({ prefix, now });
  const to = localDate(now, "America/New_York");
  const report = buildReport({ ...chain, range: { from: addDays(to, -29), to }, now });
  const store = (name) => report.stores.find((each) => each.store.name === name);

  test("is the same each time, and never lapses", () => {
    expect(sampleChain({ prefix, now }).rollups).toEqual(chain.rollups);
    expect(planAt(chain.organisations[0], Date.parse("2100-01-01"))).toBe("pro");
  });

  test.each(Object.entries(SCHEMAS))(
    "holds only %s that the app could have made",
    (name, schema) => {
      const isSound = (record) => {
        const authorId = record.userId ?? record.inspectorId;
        const author = chain.users.find(({ id }) => id === authorId);
        const mayWrite = () =>
          record.id.includes(`${authorId}_`) &&
          canSeeStore(author, record.storeId) &&
          record.deviceAt <= now;
        return schema.safeParse(record).success && (!authorId || mayWrite());
      };
      expect(chain[name].filter((record) => !isSound(record))).toEqual([]);
      expect(uniqBy(chain[name], ({ id }) => id).length).toBe(chain[name].length);
      expect(chain[name].length).toBeLessThan(10_000);
    },
  );

  test("has one store improving, one slipping and one with nothing to worry about", () => {
    const scoreChange = ({ figures: { current, before } }) =>
      changeOf({ current: current.scorePct, before: before.scorePct });
    expect(scoreChange(store("Lakeview"))).toBeGreaterThan(4);
    expect(scoreChange(store("Harbor Road"))).toBeLessThan(-4);
    const atRisk = risksOf(report).map((each) => each.store.name);
    expect(atRisk[0]).toBe("Harbor Road");
    expect(atRisk).not.toContain("Riverside");
  });

  test("has a failing cooler, a slow lunch drive-thru and someone who ignores their actions", () => {
    expect(store("Elm Street").figures.current.flags).toBeGreaterThan(3);
    const driveThru = (atLunch) =>
      speedOf(
        store("Midway Plaza")
          .days.current.flatMap((day) => day.timings)
          .filter(({ lane, part }) => lane === "drive_thru" && (part === "lunch") === atLunch),
      );
    expect(driveThru(true).averageSeconds).toBeGreaterThan(270);
    expect(driveThru(false).averageSeconds).toBeLessThan(220);
    const [worst] = accountabilityOf(report);
    expect(worst.userId).toBe(userIdFor(prefix, "rick"));
    expect(worst.followThrough.current.acknowledgedPct).toBeLessThan(30);
  });

  test("has a batch cooling, and a cooling miss and a cooking miss with their actions", () => {
    expect(chain.foodLogs.find(({ food }) => food === "Chili, 2 pans").status).toBe("cooling");
    const raised = chain.actions.filter(({ sourceType }) => sourceType === "foodlog");
    expect(raised.map(({ title }) => title)).toEqual([
      "Fried chicken cooked to 158 °F",
      "Sausage gravy not cooled to 70 °F in 2 h",
    ]);
  });

  test("gives each test login something to do, and applies every action event", () => {
    const waitingOn = chain.actions.filter(isOutstanding).map((action) => action.assigneeId);
    for (const { key } of SAMPLE_LOGINS) expect(waitingOn).toContain(userIdFor(prefix, key));
    expect(chain.actions.flatMap(({ history }) => history).filter((e) => !e.applied)).toEqual([]);
  });

  test("has a well-run store whose readings vary and whose work takes time", () => {
    const ofStore = (name) => chain[name].filter((r) => r.storeId === storeIdFor(prefix, "0103"));
    const readings = standingReadings(ofStore("tempLogs"));
    const runs = Object.values(groupBy(readings, (log) => log.equipmentId))
      .flatMap((logs) => windowed(logs, 4))
      .filter((run) => uniqBy(run, (log) => log.enteredValue).length === 1);
    expect(runs).toEqual([]);
    const gaps = windowed(readings, 2).map(([first, next]) => next.takenAt - first.takenAt);
    expect(Math.min(...gaps)).toBeGreaterThan(MINUTE / 2);
    const visits = ofStore("inspections").map((each) => each.submittedAt - each.startedAt);
    expect(Math.min(...visits)).toBeGreaterThan(30 * MINUTE);
  });
});
