import { range } from "es-toolkit/math";
import { describe, expect, test } from "vitest";
import { addDays, DAY, HOUR, localDate, localInstant, MINUTE } from "@/domain/calendar";
import { dueOn } from "@/domain/dueLogs";
import { holdRatesBySubject } from "@/domain/reports/holdRates";
import { buildReport } from "@/domain/reports/report";
import { signalsByStore } from "@/domain/reports/signalCounts";
import { daysBehindRuns, signalsOn } from "@/domain/trustSignals";
import { sampleChain } from "../../dev/sample/sampleChain";
import { reading, submitted, timing } from "../support/builders";
import { chainInMemory } from "./rollupRig";

const DATE = "2026-06-20";
const chain = chainInMemory(["America/New_York"], 0);
const {
  inspector,
  manager,
  stores: [store],
  equipment: [cooler],
} = chain;
const equipment = [cooler, ...["b", "c", "d"].map((id) => ({ ...cooler, id }))];
const TEN = localInstant(DATE, "10:00", store.timezone);
const NOT_IN_USE = { enteredValue: null, readingC: null };

/** From only the readings that the server would have read. */
function facts({ tempLogs: all = [], ...records }) {
  const tempLogs = all.filter(({ date }) => daysBehindRuns(DATE, all).includes(date));
  const sources = { ...chain, store, equipment, tempLogs, ...records };
  return Object.values(signalsOn(dueOn(DATE, sources), sources))
    .flat()
    .map(({ fact }) => fact);
}

describe("identical readings", () => {
  const take = (at, fields = {}) => reading(inspector, store, cooler, { at, ...fields });
  const daily = (count, fields?) => range(count).map((days) => take(TEN - days * DAY, fields));

  test("are a signal from the tenth, even when the day then ends the run", () => {
    const fact = "Walk-in cooler read 38 °F in 10 readings in a row, from Jun 11";
    expect(facts({ tempLogs: daily(9) })).toEqual([]);
    expect(facts({ tempLogs: daily(10) })).toEqual([fact]);
    expect(facts({ tempLogs: [...daily(10), take(TEN + HOUR, { value: 37 })] })).toEqual([fact]);
  });

  test("are counted over 14 days", () => {
    expect(facts({ tempLogs: [...daily(9), take(TEN - 13 * DAY)] })).toHaveLength(1);
    expect(facts({ tempLogs: [...daily(9), take(TEN - 14 * DAY)] })).toEqual([]);
  });

  test("end at another value, a correction or a spell out of use, and stay on their own days", () => {
    const logs = daily(10);
    const between = TEN - 4 * DAY - HOUR;
    const correction = { value: 37, correctsId: logs[4].id };
    for (const fields of [{ value: 38.1 }, NOT_IN_USE, correction])
      expect(facts({ tempLogs: [...logs, take(between, fields)] })).toEqual([]);
    expect(facts({ tempLogs: daily(12, NOT_IN_USE) })).toEqual([]);
    expect(facts({ tempLogs: daily(12).slice(1) })).toEqual([]);
  });
});

describe("a round", () => {
  const round = (offsets, fields = []) => ({
    tempLogs: offsets.map((ms, n) =>
      reading(inspector, store, equipment[n], { at: TEN + ms, ...fields[n] }),
    ),
  });

  test("is very fast at under 5 seconds from one piece to the next, over three or more", () => {
    expect(facts(round([0, 3000, 6000]))).toEqual([
      "3 readings of the 10:00 round were logged in 6 seconds",
    ]);
    expect(facts(round([0, 1, 9999]))).toHaveLength(1);
    expect(facts(round([0, 1, 10_000]))).toEqual([]);
    expect(facts(round([0, 1]))).toEqual([]);
  });

  test("is not made fast by a second person, equipment out of use, or the server's settling", () => {
    expect(facts(round([0, 1, 2], [{ userId: manager.id }]))).toEqual([]);
    expect(facts(round([0, 1, 2], [NOT_IN_USE]))).toEqual([]);
    expect(facts(round([0, MINUTE, 2 * MINUTE], Array(3).fill({ loggedAt: TEN })))).toEqual([]);
  });
});

test.each([
  [10, 19_999, ["An inspection of 10 items took 20 seconds"]],
  [10, 20_000, []],
  [9, 1, []],
  [600, 19 * MINUTE, ["An inspection of 600 items took 19 min"]],
])("an inspection of %i items in %i ms", (items, ms, expected) => {
  const results = Object.fromEntries(range(items).map((id) => [id, "pass"]));
  const { inspection } = submitted(inspector, store, "v1", results, {
    at: TEN,
    startedAt: TEN - ms,
  });
  expect(facts({ inspections: [inspection] })).toEqual(expected);
});

test("a clock is a signal when over 5 minutes ahead, once for each person, and never when behind", () => {
  const ahead = (ms) => ({ at: TEN, deviceAt: TEN + ms });
  const logged = (ms) => [reading(inspector, store, cooler, ahead(ms))];
  for (const ms of [5 * MINUTE, 0, -9 * DAY]) expect(facts({ tempLogs: logged(ms) })).toEqual([]);
  expect(facts({ tempLogs: logged(5 * MINUTE + 1) })).toHaveLength(1);
  expect(
    facts({
      tempLogs: logged(HOUR),
      timerSessions: [timing(inspector, store, ahead(2 * HOUR))],
      inspections: [submitted(manager, store, "v1", { a: "pass" }, ahead(3 * DAY)).inspection],
    }),
  ).toEqual([
    "A device's clock was at least 2 h ahead of the server's",
    "A device's clock was at least 3 days ahead of the server's",
  ]);
});

test.each(["2026-07-16T19:20Z", "2026-03-09T04:30Z"])(
  "at %s the sample chain has each verdict, and each signal in one store, which is not the well-run one",
  (moment) => {
    const now = Date.parse(moment);
    const to = localDate(now, "America/New_York");
    const dates = { from: addDays(to, -89), to };
    const report = buildReport({ ...sampleChain({ prefix: "story", now }), range: dates, now });
    const [only, ...others] = signalsByStore(report);
    expect(report.stores.map((each) => each.store.name)).toContain("Riverside");
    expect([only, ...others].map((each) => each.store.name)).toEqual(["Union Square"]);
    expect(only.signals).toMatchObject({ fastWork: 2, clockAhead: 1 });
    expect(only.signals.identicalReadings).toBeGreaterThan(0);
    const cases = holdRatesBySubject(report).flatMap(({ kind, rate }) =>
      ["held", "cameBack"].filter((each) => rate.current[each] > 0).map((each) => kind + each),
    );
    expect(new Set(cases).size).toBe(4);
  },
);
