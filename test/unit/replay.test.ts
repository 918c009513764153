import { range } from "es-toolkit/math";
import { describe, expect, test } from "vitest";
import { raiseForReading } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { DAY, HOUR, localInstant, MINUTE } from "@/domain/calendar";
import { withTicks } from "@/domain/checklistFold";
import { changeSettings, firstSettings } from "@/domain/dated";
import { entriesOfKind, foldBusyHours, pastDateProblem, replayDay } from "@/domain/replay";
import { changedStore } from "@/domain/store";
import { storeTimeText } from "@/domain/storeZone";
import { actionEvent, checklistTick, draft, reading, submitted, timing } from "../support/builders";

const ZONE = "America/New_York";
const [MONDAY, TUESDAY] = ["2026-06-01", "2026-06-02"];
const at = (clock, date = MONDAY) => localInstant(date, clock, ZONE);
const LATER = at("00:00", "2027-01-01");

const ivy = { id: "ivy", role: "inspector" };
const store = {
  ...{ id: "elm", orgId: "org", code: "1", startsAt: 0 },
  ...firstSettings({ timezone: ZONE, archived: false, closedWeekdays: [], closedDates: [] }, 0),
};
const settings = (checkTimes) => ({ minC: 0, maxC: 5, checkTimes, archived: false });
const coolerAt = (...checkTimes) => ({
  ...{ id: "cooler", storeId: store.id, name: "Cooler", position: 0 },
  ...firstSettings(settings(checkTimes), 0),
});
const cooler = coolerAt("10:00", "14:00");
const closing = { kind: "closing", ...firstSettings({ lines: [{ id: "walk", text: "Walk" }] }, 0) };
const NOTHING = {
  ...{ org: { entitledUntil: Infinity, lapses: [] }, store, equipment: [], templates: [] },
  ...{
    tempLogs: [],
    checklistLogs: [],
    inspections: [],
    timings: [],
    actionEvents: [],
    actions: [],
  },
};

const day = (sources, date = MONDAY, now = LATER) =>
  replayDay(date, { ...NOTHING, ...sources }, now);
const told = (rows, where = store) =>
  rows.map((row) => `${storeTimeText(where, row.at, "HH:mm")} ${row.kind}`);
const timedAt = (...instants) => instants.map((when) => timing(ivy, store, { at: when }));
const rush = (start, count = 4) => timedAt(...range(count).map((n) => start + n * 1000));

describe("midnight", () => {
  test("the store's midnight divides two days, to the millisecond", () => {
    const midnight = at("00:00", TUESDAY);
    const timings = timedAt(midnight, midnight - 1, at("00:00"), at("00:00") - 1);
    expect(told(day({ timings }))).toEqual(["00:00 timings", "23:59 timings"]);
    expect(told(day({ timings }, TUESDAY))).toEqual(["00:00 timings"]);
  });

  test("an inspection belongs to the day it was submitted, and a draft to none", () => {
    const overnight = { at: at("00:10", TUESDAY), startedAt: at("23:40") };
    const inspections = [
      submitted(ivy, store, "v1", { a: "pass" }, overnight).inspection,
      draft(ivy, store, "v1", { at: at("12:00") }),
    ];
    expect(day({ inspections })).toEqual([]);
    expect(told(day({ inspections }, TUESDAY))).toEqual(["00:10 inspections"]);
  });

  test("a closing finished after midnight ends its own day", () => {
    const finished = at("00:20", TUESDAY);
    const tick = checklistTick(ivy, store, { at: finished, date: MONDAY, kind: "closing" });
    const sources = {
      templates: [closing],
      checklistLogs: [withTicks(tick, closing.history, undefined, [tick])],
      timings: timedAt(at("23:30")),
    };
    expect(told(day(sources))).toEqual(["23:30 timings", "00:20 checklists"]);
    expect(entriesOfKind(day(sources), "missed")).toEqual([]);
    expect(day(sources, TUESDAY, finished + HOUR)).toEqual([]);
  });
});

describe("clock changes", () => {
  test("the hour that happens twice is two rows, in the order that it happened", () => {
    const date = "2026-11-01";
    const first = at("01:00", date);
    const tempLogs = [reading(ivy, store, cooler, { at: first + 50 * MINUTE })];
    const timings = [
      ...rush(first + 70 * MINUTE, 5),
      ...rush(first + 40 * MINUTE),
      ...timedAt(first + 23.5 * HOUR),
    ];
    const rows = foldBusyHours(day({ tempLogs, timings }, date), store, []);
    expect(told(rows)).toEqual(["01:00 hour", "01:50 readings", "01:00 hour", "23:30 timings"]);
    expect([rows[0].timings.length, rows[2].timings.length]).toEqual([4, 5]);
  });

  test("a check in the hour that is skipped is missed once, an hour later", () => {
    const entries = day({ equipment: [coolerAt("02:30", "10:00")] }, "2026-03-08");
    expect(told(entries)).toEqual(["03:30 missed", "10:00 missed"]);
  });

  test("hours follow a store whose offset is not whole hours", () => {
    const nepal = changedStore(store, { timezone: "Asia/Kathmandu" }, 1);
    const timings = rush(localInstant(MONDAY, "18:44", nepal.timezone) + 58_000);
    const rows = foldBusyHours(day({ store: nepal, timings }), nepal, []);
    expect(told(rows, nepal)).toEqual(["18:00 hour"]);
  });
});

describe("what was missed", () => {
  test("later changes of check times, timezone and closed days leave a day as it was", () => {
    const after = at("12:00") + 3 * DAY;
    const moved = changedStore(store, { timezone: "Asia/Tokyo", closedWeekdays: [1] }, after);
    const equipment = [
      { ...cooler, ...changeSettings(cooler.history, settings(["08:00"]), after) },
    ];
    const sources = { store: moved, equipment, templates: [closing] };
    expect(told(entriesOfKind(day(sources), "missed"), moved)).toEqual([
      "10:00 missed",
      "14:00 missed",
      "23:59 checklists",
    ]);
    expect(day(sources, "2026-06-08")).toEqual([]);
  });

  test("today shows what is late, and nothing that can still be done on time", () => {
    const sources = { equipment: [cooler], templates: [closing] };
    expect(day(sources, MONDAY, at("11:00"))).toEqual([]);
    expect(told(day(sources, MONDAY, at("11:01")))).toEqual(["10:00 missed"]);
  });
});

test("a corrected reading keeps its place, before the action that it raised", () => {
  const wrong = reading(ivy, store, cooler, { at: at("10:05"), value: 83 });
  const right = reading(ivy, store, cooler, { at: at("14:05"), correctsId: wrong.id });
  const raise = raiseForReading(wrong, "max");
  const actionEvents = [
    actionEvent(ivy, store, raise.actionId, "done", { at: at("16:00") }),
    raise,
  ];
  const entries = day({
    equipment: [cooler],
    tempLogs: [right, wrong],
    actionEvents,
    actions: [foldAction(actionEvents)],
  });
  expect(told(entries)).toEqual([
    "10:05 readings",
    "10:05 actions",
    "14:00 missed",
    "16:00 actions",
  ]);
  expect(entries[0]).toMatchObject({
    reading: { id: right.id, replaced: [wrong] },
    check: { time: "10:00" },
  });
  expect(entries[3].step).toMatchObject({
    title: "Cooler at 83 °F",
    refusal: "it was assigned to someone else",
  });
});

test("800 timings fold into their hours, and an opened hour lists its own", () => {
  const entries = day({ timings: timedAt(...range(800).map((n) => at("06:00") + n * 72_000)) });
  const hours = foldBusyHours(entries, store, []);
  expect(hours.map((hour) => hour.timings.length)).toEqual(Array(16).fill(50));
  const opened = foldBusyHours(entries, store, [hours[1].id]);
  expect(opened.slice(2, 53)).toEqual([...entries.slice(50, 100), hours[2]]);
});

test.each([
  [MONDAY, null],
  [TUESDAY, "That day has not begun yet."],
  ...["", "2026-02-30", "0020-06-01", "yesterday"].map((date) => [date, "Choose a date."]),
])("the date %j gives %j", (date, problem) => {
  expect(pastDateProblem(date, MONDAY)).toBe(problem);
});
