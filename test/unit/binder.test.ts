import { groupBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { expect, test } from "vitest";
import { raiseForReading } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { buildBinder, entriesIn } from "@/domain/binder/binder";
import {
  abridgeForBinder,
  caveatsOf,
  completenessText,
  emptyDayText,
  followUpLines,
} from "@/domain/binder/binderText";
import { blankChecklist } from "@/domain/checklistFold";
import { firstSettings } from "@/domain/dated";
import { episodesOf } from "@/domain/episodes";
import { exposureOf } from "@/domain/exposure";
import { foldFoodLog } from "@/domain/food/foodFold";
import { binderPage } from "@/domain/print/binderPage";
import { standingReadings } from "@/domain/tempLog";
import { LOG_BUDGETS_KB } from "@/stores/logBudgets";
import { generateRecords } from "../../dev/sample/history/generateRecords";
import { SAMPLE_STORY } from "../../dev/sample/sampleStory";
import { actionEvent } from "../support/builders";
import { foodReading } from "../support/food";
import { cooler, corrected, june, notInUse, org, read, store } from "./logRig";

const range = { from: "2025-06-01", to: "2025-06-03" };
const templates = [
  { kind: "opening", ...firstSettings({ lines: [{ id: "a", text: "Sinks" }] }, 0) },
];
const nameOf = (id) => id.toUpperCase();

function binderOf(records, coverage = {}) {
  const none = { templates: [], tempLogs: [], checklistLogs: [], foodLogs: [], actions: [] };
  return buildBinder(
    range,
    { org, store, equipment: [cooler], ...none, ...records },
    {
      from: "2025-06-02",
      foodFrom: "2025-06-02",
      upTo: june("02 16:00"),
      source: "device",
      ...coverage,
    },
  );
}
const gapsOf = (binder) =>
  entriesIn(binder, "Gaps").map(({ date, verdict, notes }) => `${date} ${verdict.label}: ${notes}`);

test.each([
  ["02 11:00", []],
  [
    "02 11:01",
    ["2025-06-02 Overdue: No reading for the 10:00 check", "2025-06-02 Overdue: Not started"],
  ],
  [
    "02 13:00",
    ["2025-06-02 Missed: No reading for the 10:00 check", "2025-06-02 Overdue: Not started"],
  ],
])("complete up to %s, only what was a gap by then is one", (moment, gaps) => {
  expect(gapsOf(binderOf({ templates }, { upTo: june(moment) }))).toEqual(gaps);
});

test("it says from and up to when it is complete, and leaves out the days before", () => {
  const binder = binderOf({});
  expect(completenessText(binder)).toBe("Complete from Jun 2, 2025 up to Jun 2, 2025 at 16:00.");
  expect(caveatsOf(binder)).toContain("Earlier days need a connection.");
  expect(binder.days.map((day) => day.date)).toEqual(["2025-06-03", "2025-06-02"]);
  expect(emptyDayText(binder, "2025-06-03")).toBe("Nothing on this device.");

  expect(completenessText(binderOf({}, { foodFrom: "2025-06-03" }))).toMatch(
    /16:00, except for food checks before Jun 3\.$/,
  );

  const until = (upTo) => completenessText(binderOf({}, { upTo }));
  expect(until(june("04 00:00") - 1)).toMatch(/up to Jun 3, 2025 at 23:59/);
  expect(until(june("04 00:00"))).toBe("Complete from Jun 2, 2025 to Jun 3, 2025.");
});

test("a late reading and a unit not in use are no gaps, and a reading keeps its own limits", () => {
  const binder = binderOf({ tempLogs: [read("02 11:30", 38, { maxC: 4 }), notInUse("02 14:00")] });
  expect(binder.days[1].entries).toMatchObject([
    { value: "38 °F", limit: "32–39.2 °F", notes: ["Late for the 10:00 check"] },
    { value: null, verdict: { label: "Not in use" }, notes: ["Being repaired"] },
  ]);
});

test("a flag on the first day is timed from the evening before", () => {
  const binder = binderOf({ tempLogs: [read("01 18:00", 37), read("02 10:00", 45)] });
  expect(entriesIn(binder, "Readings").map((entry) => entry.notes[0])).toEqual([
    "Last in range 16 h earlier, at 37 °F",
  ]);
});

test("a flag shows each stage of its action, from the device's shortened copy too", () => {
  const flag = read("02 10:00", 45);
  const raise = raiseForReading(flag, "max");
  const step = (id, type, moment) =>
    actionEvent({ id, role: "manager" }, store, raise.actionId, type, { at: june(moment) });
  const events = [raise, step("max", "done", "02 12:30"), step("ada", "verified", "02 15:00")];
  const after = (count) => {
    const actions = count ? [abridgeForBinder(foldAction(events.slice(0, count)))] : [];
    const binder = binderOf({ tempLogs: [flag], actions });
    return followUpLines(binder, entriesIn(binder, "Flags")[0], nameOf);
  };
  expect([0, 1, 2, 3].map(after)).toEqual([
    ["Its action has not loaded"],
    ["Action open, with MAX, overdue since Jun 2, 12:00"],
    ["Action done by MAX, Jun 2, 12:30: Fixed", "Not verified yet"],
    ["Action done by MAX, Jun 2, 12:30: Fixed", "Verified by ADA, Jun 2, 15:00"],
  ]);
});

test("on paper a corrected flag stays, struck through, and people's text stays text", () => {
  const flag = read("02 10:00", 83);
  const mended = { ...corrected(flag, "02 10:05", 38), reason: "<b>Swapped</b>" };
  const binder = binderOf({ tempLogs: [flag, mended] });
  const paper = String(binderPage({ binder, organisationName: "Grill", nameOf }, 0).markup);
  expect(entriesIn(binder, "Flags")).toHaveLength(1);
  expect(paper).toContain("<s>83 °F</s>, corrected by IVY, Jun 2, 10:05: &lt;b&gt;Swapped");
});

test("a batch is flagged only if its time ran out while the record was complete", () => {
  const foodLogs = [foldFoodLog([foodReading({ id: "ivy" }, store, { at: june("02 15:00") })])];
  const flagsBy = (moment) => entriesIn(binderOf({ foodLogs }, { upTo: june(moment) }), "Flags");
  expect(flagsBy("02 17:00")).toEqual([]);
  expect(flagsBy("02 17:05")).toMatchObject([
    { title: "Chili (cooling)", actionIds: [expect.any(String)] },
  ]);
});

const now = Date.parse("2026-07-17T03:50Z");
const [elmStreet] = SAMPLE_STORY.stores;
const sample = generateRecords({ ...SAMPLE_STORY, stores: [elmStreet] }, { prefix: "binder", now });

test("the sample chain has an open episode, and a closed one that passed 4 hours", () => {
  const episodes = episodesOf(standingReadings(sample.tempLogs));
  const byPiece = groupBy(episodes, ({ flags }) => flags[0].equipmentName);
  const dryWell = byPiece["Hot holding"].find(({ flags }) => flags.length === 2);
  expect(byPiece["Walk-in cooler"].at(-1).end).toBeNull();
  expect(dryWell.end).toMatchObject({ enteredValue: 148, replaced: [{ outOfRange: false }] });
  expect(exposureOf(dryWell, now).overLimit).toBe(true);
});

test.each([
  ["tempLogs", 31 * 6 * 3 + 60, sample.tempLogs],
  ["checklistLogs", 31 * 2, sample.checklistLogs.filter((log) => log.completedAt)],
  [
    "flagActions",
    30,
    sample.actions
      .filter((each) => each.sourceType === "templog" && each.verifiedAt)
      .map(abridgeForBinder),
  ],
])("the device has room for a usual store's month of %s: %i", (name, count, records) => {
  const eachKB = sumBy(records, (record) => JSON.stringify(record).length) / records.length / 1000;
  // Real ids are longer than the sample's, so a quarter must be left spare.
  expect(1.25 * count * eachKB).toBeLessThan(LOG_BUDGETS_KB[name]);
});

test("a checklist's wording is printed at each change, also when an edit is undone", () => {
  const formsOf = (...texts) => {
    const checklistLogs = texts.map((text, index) => {
      const date = `2025-06-0${index + 1}`;
      const key = { orgId: store.orgId, storeId: store.id, date, kind: "opening" };
      return {
        ...blankChecklist(key, [{ id: "a", text }]),
        startedAt: june(`0${index + 1} 09:00`),
      };
    });
    const coverage = { from: range.from, upTo: june("03 16:00") };
    return binderOf({ templates, checklistLogs }, coverage).forms.flatMap(({ lines }) => lines);
  };
  expect(formsOf("Sinks", "Sinks", "Taps")).toEqual(["Sinks", "Taps"]);
  expect(formsOf("Sinks", "Taps", "Sinks")).toEqual(["Sinks", "Taps", "Sinks"]);
});
