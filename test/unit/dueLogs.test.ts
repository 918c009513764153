import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { HOUR, localInstant, MINUTE } from "@/domain/calendar";
import { foldChecklist } from "@/domain/checklistFold";
import { changeSettings, firstSettings } from "@/domain/dated";
import { dueOn, dutyStatus } from "@/domain/dueLogs";
import { equipmentHistory } from "@/domain/equipmentHistory";
import { correctionOf } from "@/domain/readingEntry";
import { awaitedCheck, leftToRead, nextInRound } from "@/domain/rounds";
import { checklistTick, reading } from "../support/builders";

const ZONE = "America/New_York";
const [MONDAY, TUESDAY, WEDNESDAY] = ["2026-06-01", "2026-06-02", "2026-06-03"];
const at = (clock, date = MONDAY) => localInstant(date, clock, ZONE);
const utc = (instant) => new Date(instant).toISOString().slice(5, 16);

const ivy = { id: "ivy" };
const org = { entitledUntil: Infinity, lapses: [] };
const store = {
  ...{ id: "elm", orgId: "org", startsAt: 0 },
  ...firstSettings({ timezone: ZONE, archived: false, closedWeekdays: [], closedDates: [] }, 0),
};
const coolerAt = (checkTimes, since = 0) => ({
  ...{ id: "cooler", storeId: store.id, name: "Cooler", position: 0 },
  ...firstSettings({ minC: 0, maxC: 5, checkTimes, archived: false }, since),
});
const cooler = coolerAt(["10:00", "14:00", "18:00"]);
const templates = ["opening", "closing"].map((kind) => ({
  kind,
  ...firstSettings({ lines: [{ id: "walk", text: "Walk" }] }, 0),
}));

function changed(record, settings, when) {
  const { from: _from, ...latest } = record.history.at(-1);
  return { ...record, ...changeSettings(record.history, { ...latest, ...settings }, when) };
}
const read = (when, fields = {}) => reading(ivy, store, cooler, { at: when, ...fields });
const day = (sources = {}, date = MONDAY) =>
  dueOn(date, {
    org,
    store,
    equipment: [cooler],
    templates,
    tempLogs: [],
    checklistLogs: [],
    ...sources,
  });
const statuses = (duties, now) => duties.map((duty) => dutyStatus(duty, now)).join(" ");
const owed = ({ checks, checklists }) =>
  [
    ...checks.map(({ time }) => time),
    ...checklists.flatMap(({ required, log }) => (required ? log.kind : [])),
  ].join(" ");

describe("a check's time", () => {
  test.each([
    ["08:59", MONDAY, "upcoming upcoming upcoming"],
    ["09:00", MONDAY, "due upcoming upcoming"],
    ["11:00", MONDAY, "due upcoming upcoming"],
    ["11:01", MONDAY, "late upcoming upcoming"],
    ["13:00", MONDAY, "missed due upcoming"],
    ["23:59", MONDAY, "missed missed late"],
    ["00:00", TUESDAY, "missed missed missed"],
  ])("at %s on %s: %s", (clock, date, expected) => {
    expect(statuses(day().checks, at(clock, date))).toBe(expected);
  });

  test.each([
    [
      "2026-03-08",
      ["03-08T07:30", "03-08T08:30", "03-08T15:00"],
      "03-09T04:00",
      ["03-08T15:00", "03-09T03:59"],
    ],
    [
      "2026-11-01",
      ["11-01T06:30", "11-01T08:30", "11-01T16:00"],
      "11-02T05:00",
      ["11-01T16:00", "11-02T04:59"],
    ],
  ])("follows the wall clock when it changes on %s", (date, checksDue, dayEnd, listsDue) => {
    const { checks, checklists } = day(
      { equipment: [coolerAt(["01:30", "02:30", "10:00"])] },
      date,
    );
    expect(checks.map(({ dueAt }) => utc(dueAt))).toEqual(checksDue);
    expect(utc(checks.at(-1).missedAt)).toBe(dayEnd);
    expect(checklists.map(({ dueAt }) => utc(dueAt))).toEqual(listsDue);
  });

  test("runs past midnight, but never opens before it", () => {
    const sources = { equipment: [coolerAt(["00:30", "23:30"])] };
    const days = { yesterday: day(sources), today: day(sources, TUESDAY) };
    expect(days.today.checks[0].opensAt).toBe(at("00:00", TUESDAY));
    expect(awaitedCheck(days, "cooler", at("00:30", TUESDAY))).toMatchObject({ date: MONDAY });
    expect(awaitedCheck(days, "cooler", at("00:31", TUESDAY))).toMatchObject({ date: TUESDAY });
    const tempLogs = [read(at("00:10", TUESDAY), { date: MONDAY })];
    expect(statuses(day({ ...sources, tempLogs }).checks, Infinity)).toBe("missed done");
    expect(statuses(day({ ...sources, tempLogs }, TUESDAY).checks, Infinity)).toBe("missed missed");
  });

  test("keeps the timezone that the store had", () => {
    const moved = changed(store, { timezone: "America/Chicago" }, at("12:00"));
    const shifts = day({ store: moved }).checks.map(
      ({ dueAt }, index) => dueAt - day().checks[index].dueAt,
    );
    expect(shifts).toEqual([0, HOUR, HOUR]);
    expect(day({ store: moved }, "2026-05-29")).toEqual(day({}, "2026-05-29"));
  });

  test("leaves out the times that a move east jumps over", () => {
    const moved = changed(store, { timezone: "Europe/London" }, at("09:30"));
    const { checks, checklists } = day({ store: moved });
    expect(checks.map(({ time, dueAt }) => [time, utc(dueAt)])).toEqual([["18:00", "06-01T18:00"]]);
    expect(checklists.map(({ required }) => required)).toEqual([false, true]);
    expect(day({ store: moved }, TUESDAY).checks).toHaveLength(3);
  });

  const edited = (settings, clock) => ({ equipment: [changed(cooler, settings, at(clock))] });
  const movedTo = (timezone, clock) => ({ store: changed(store, { timezone }, at(clock)) });
  test.each([
    ["its store moves west", "13:10", movedTo("America/Chicago", "13:30")],
    ["its store moves east", "12:20", movedTo("America/Halifax", "12:30")],
    ["the next is brought forward", "12:20", edited({ checkTimes: ["10:00", "13:00"] }, "12:30")],
    ["the next is put back", "13:10", edited({ checkTimes: ["10:00", "15:00"] }, "13:30")],
    ["its equipment is archived", "13:10", edited({ archived: true }, "13:30")],
    ["its store is archived", "13:10", { store: changed(store, { archived: true }, at("13:30")) }],
  ])("keeps a check's outcome when %s afterwards", (_change, taken, sources) => {
    const tempLogs = [read(at(taken))];
    const outcome = (given) => dutyStatus(day({ ...given, tempLogs }).checks[0], Infinity);
    expect(outcome(sources)).toBe(outcome({}));
  });
});

describe("what fills a check", () => {
  test("the first reading in its time does, and the others are extra", () => {
    const tempLogs = ["08:00", "12:30", "12:40", "13:00"].map((clock) => read(at(clock)));
    const { checks, readings } = day({ tempLogs });
    expect(statuses(checks, Infinity)).toBe("doneLate done missed");
    expect(checks.map(({ doneAt }) => doneAt)).toEqual([at("12:30"), at("13:00"), null]);
    expect(readings).toHaveLength(4);
  });

  test("one reading fills one check, however the times overlap and the records are ordered", () => {
    const times = fc.uniqueArray(fc.constantFrom("09:00", "09:30", "10:00", "11:00", "13:00"));
    fc.assert(
      fc.property(times, fc.array(fc.nat(8 * 60)), (checkTimes, minutes) => {
        const equipment = [coolerAt(checkTimes)];
        const tempLogs = minutes.map((minute, index) =>
          read(at("07:00") + minute * MINUTE, { id: `r${index}` }),
        );
        const { checks } = day({ equipment, tempLogs });
        const used = checks.flatMap((check) => check.reading?.id ?? []);
        expect(new Set(used).size).toBe(used.length);
        expect(day({ equipment, tempLogs: tempLogs.toReversed() }).checks).toEqual(checks);
      }),
    );
  });

  test("the latest correction stands in its original's place and time", () => {
    const original = read(at("10:00"), { value: 83 });
    const [first, second] = ["14:00", "18:00"].map((clock) =>
      read(at(clock), { correctsId: original.id }),
    );
    const { checks, readings } = day({ tempLogs: [second, original, first] });
    expect(statuses(checks, Infinity)).toBe("done missed missed");
    expect(readings).toEqual([{ ...second, takenAt: at("10:00"), replaced: [original, first] }]);
    expect(correctionOf(readings[0]).correctsId).toBe(original.id);
  });

  test("a correction from another store or for other equipment replaces nothing", () => {
    const original = read(at("10:00"));
    const strays = [{ storeId: "oak" }, { equipmentId: "freezer" }].map((fields) =>
      read(at("10:05"), { correctsId: original.id, ...fields }),
    );
    expect(day({ tempLogs: [original, ...strays] }).checks[0].reading).toMatchObject({
      id: original.id,
      replaced: [],
    });
  });

  test("not in use fills it, and leaves a gap in the history as a missed check does", () => {
    const unused = read(at("14:00"), { enteredValue: null, readingC: null, reason: "Empty" });
    const sources = {
      org,
      store,
      tempLogs: [read(at("10:00")), unused, read(at("10:00", TUESDAY))],
    };
    const { trace, missed } = equipmentHistory(
      cooler,
      { from: MONDAY, to: TUESDAY },
      sources,
      at("15:30", TUESDAY),
    );
    expect(trace.map(({ readingC }) => readingC)).toEqual([3.33, null, null, 3.33]);
    expect(missed).toMatchObject([{ date: MONDAY, time: "18:00" }]);
  });
});

test.each([
  ["an ordinary day", {}, "10:00 14:00 18:00 opening closing"],
  [
    "a store that starts at noon",
    { store: { ...store, startsAt: at("12:00") } },
    "14:00 18:00 closing",
  ],
  [
    "a store archived at noon",
    { store: changed(store, { archived: true }, at("12:00")) },
    "10:00 opening",
  ],
  ["a closed weekday", { store: changed(store, { closedWeekdays: [1] }, 1) }, ""],
  ["a closed date", { store: changed(store, { closedDates: [MONDAY] }, 1) }, ""],
  [
    "a day marked closed afterwards",
    { store: changed(store, { closedDates: [MONDAY] }, at("09:00", TUESDAY)) },
    "10:00 14:00 18:00 opening closing",
  ],
  [
    "equipment added at noon",
    { equipment: [coolerAt(cooler.checkTimes, at("12:00"))] },
    "14:00 18:00 opening closing",
  ],
  [
    "equipment archived at noon",
    { equipment: [changed(cooler, { archived: true }, at("12:00"))] },
    "10:00 opening closing",
  ],
  [
    "check times changed at noon",
    { equipment: [changed(cooler, { checkTimes: ["08:00", "16:00"] }, at("12:00"))] },
    "10:00 16:00 opening closing",
  ],
  [
    "a plan that ends at noon",
    { org: { entitledUntil: at("12:00"), lapses: [] } },
    "10:00 opening",
  ],
  [
    "a lapse that was mended",
    { org: { ...org, lapses: [{ from: 0, to: at("15:00") }] } },
    "18:00 closing",
  ],
])("what is due with %s", (_, sources, expected) => {
  expect(owed(day(sources))).toBe(expected);
});

test("a closing is on time through 23:59, can be finished the next day, and is then missed", () => {
  const closingAt = (when) => {
    const tick = checklistTick(ivy, store, { at: when, kind: "closing", date: MONDAY });
    return day({ checklistLogs: [foldChecklist(tick, templates[1].history, [tick])] })
      .checklists[1];
  };
  const midnight = at("00:00", TUESDAY);
  expect(statuses([closingAt(midnight - 1), closingAt(midnight)], Infinity)).toBe("done doneLate");
  const moments = [midnight - 1, midnight, at("23:59", TUESDAY), at("00:00", WEDNESDAY)];
  expect(moments.map((now) => dutyStatus(day().checklists[1], now))).toEqual([
    "due",
    "late",
    "late",
    "missed",
  ]);
});

test("a store added after the last check can still do a round that day, and only that day", () => {
  const sources = { store: { ...store, startsAt: at("20:00") } };
  const leftOn = (yesterday, today, clock) =>
    leftToRead(
      { yesterday: day(sources, yesterday), today: day(sources, today) },
      sources.store,
      [cooler],
      at(clock, today),
    );
  expect(leftOn("2026-05-31", MONDAY, "21:00")).toEqual([cooler]);
  expect(leftOn(MONDAY, TUESDAY, "07:00")).toEqual([]);
});

test("a round goes on from where it was joined, and comes back for the rest", () => {
  const [a, b, c] = ["a", "b", "c"].map((id) => ({ id }));
  expect([
    nextInRound([a, b, c], b),
    nextInRound([a, c], c),
    nextInRound([a], a),
    nextInRound([a], b),
  ]).toEqual([c, a, undefined, undefined]);
});
