import * as fc from "fast-check";
import { expect, test } from "vitest";
import { csvText, sheetsInText } from "@/domain/imports/fileFormats";
import { ITEM_SHAPE, itemsTable, planItems } from "@/domain/imports/itemImport";
import { findTable, readRows } from "@/domain/imports/readRows";
import { planStores, STORE_SHAPE, storesTable } from "@/domain/imports/storeImport";

const read = (shape, text) => readRows(shape, findTable(shape, sheetsInText(shape, text)));
const outline = ({ entries }) =>
  entries.map(({ outcome, title, detail }) => [outcome, title, detail]);
const store = (code, name) => ({ code, name, timezone: "Europe/Paris", archived: false });
const item = (text, more = {}) => ({
  ...{ id: text, text, category: "guest", weight: 3 },
  ...{ required: true, critical: true, active: true, ...more },
});
const REPLACE = { mode: "replace", category: "speed", weight: 2 };

test("stores are matched by code, keep their zone, and are not added again without their zeros", () => {
  const stores = [store("A1", "Elm"), store("B2", "Oak"), store("0042", "Ash")];
  const reading = read(STORE_SHAPE, "code,name\na1,Elm\nb2,Oak Mall\nC3,Fir\n42,Ash");
  const plan = planStores(reading, stores, "UTC");
  expect(outline(plan)).toEqual([
    ["refused", "Line 5", expect.stringContaining("only in leading zeros")],
    ["unchanged", "Elm", "A1 · Europe/Paris"],
    ["changed", "Oak Mall", "Oak → Oak Mall"],
    ["added", "Fir", "C3 · UTC"],
  ]);
  expect(plan.toSave).toEqual([
    { code: "B2", name: "Oak Mall", timezone: "Europe/Paris" },
    { code: "C3", name: "Fir", timezone: "UTC" },
  ]);
});

test("items keep what the file has no column for, and Replace names those left out", () => {
  const items = [item("Ice"), item("Soap", { active: false }), item("Bins")];
  const reading = read(ITEM_SHAPE, "Question\nIce\nSoap\nMats");
  expect(outline(planItems(reading, items, REPLACE))).toEqual([
    ["unchanged", "Ice", "Guest Experience · Weight 3 · Required · Critical · Active"],
    ["changed", "Soap", "Inactive → Active"],
    ["added", "Mats", "Speed of Service · Weight 2 · Required · Not critical · Active"],
    ["retired", "Bins", "Guest Experience"],
  ]);
  expect(planItems(reading, items, { ...REPLACE, mode: "add" }).activeItems).toBe(4);
  expect(planItems(read(ITEM_SHAPE, "Question\nBins\nIce"), items, REPLACE).reorders).toBe(true);
});

test("a CSV keeps text as text and figures as figures", () => {
  expect(csvText([["=1+1\nx", "@a", "a;b", "Café", -18, null]])).toBe(
    `\uFEFF"'=1+1\nx","'@a","a;b",Café,-18,\r\n`,
  );
});

test("an export imports back with nothing changed, whatever people typed", () => {
  const unit = fc.constantFrom(..."=+-@'\",;|\t\n 0aé厨", "e\u0301");
  const typed = fc.string({ unit, minLength: 1, maxLength: 8 }).filter((text) => text.trim());
  fc.assert(
    fc.property(typed, (text) => {
      const stores = [store("0042", text), store("-7", "Elm")];
      const storesFile = read(STORE_SHAPE, csvText(storesTable(stores)));
      const items = [item(text), item("Ice", { active: false, required: false })];
      const itemsFile = read(ITEM_SHAPE, csvText(itemsTable(items)));
      const plans = [planStores(storesFile, stores, "UTC"), planItems(itemsFile, items, REPLACE)];
      expect(plans.flatMap(outline).map(([outcome]) => outcome)).toEqual(
        Array(4).fill("unchanged"),
      );
      expect(plans[1].reorders).toBe(false);
    }),
    { numRuns: 150 },
  );
});

test("a row with no category changes the active item, and revives no retired namesake", () => {
  const twins = [item("Ice"), item("Ice", { id: "retired", category: "speed", active: false })];
  const reading = read(ITEM_SHAPE, "Question,Weight\nIce,5");
  const plan = planItems(reading, twins, { ...REPLACE, mode: "add" });
  expect(outline(plan)).toEqual([["changed", "Ice", "Weight 3 → Weight 5"]]);
  expect(plan.activeItems).toBe(1);
});
