import { countBy, range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { importItems } from "@/domain/imports/itemImport";
import { importStores } from "@/domain/imports/storeImport";
import { LIMITS } from "@/domain/limits";
import { saveStores } from "../../functions/src/stores/saveStores";
import { OPERATIONS } from "../../functions/src/subjects";
import { submitted } from "../support/builders";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { footprint, stored } from "../support/server";

let chain, admin;
beforeEach(async () => {
  chain = await seedChain({ presets: [] });
  admin = await clientFor(chain.admin);
});

const storeRows = (...codes) => ({
  rows: codes.map((code) => ({ code, name: `Store ${code}`, timezone: "America/Chicago" })),
  presets: ["cooler"],
});
const itemRows = (mode, ...rows) => ({ mode, rows, category: "speed", weight: 2 });

async function importTwice(call, input) {
  const reply = await admin.call(call, input);
  const afterFirst = await footprint(chain.orgId);
  await admin.call(call, input);
  expect(await footprint(chain.orgId)).toEqual(afterFirst);
  return reply;
}

async function askedAfter(input) {
  const { templateVersionId } = await importTwice(importItems, input);
  const { items } = await stored("templateVersions", templateVersionId);
  return items.map(({ text, category, weight }) => `${text}, ${category}, ${weight}`);
}

test("new stores get the presets and start date, and a repeat writes nothing", async () => {
  const input = { ...storeRows("0101", "0042"), startDate: "2099-01-05" };
  expect(await importTwice(importStores, input)).toEqual({ added: 1, changed: 1, unchanged: 0 });
  const [piece, ...others] = await chain.all("equipment");
  expect(others).toEqual([]);
  expect(await stored("stores", piece.storeId)).toMatchObject({
    code: "0042",
    startsAt: Date.parse("2099-01-05T06:00Z"),
  });
  expect(await stored("stores", chain.store.id)).toMatchObject({
    name: "Store 0101",
    startsAt: chain.store.startsAt,
  });
});

test("a large batch finds its stores, whether their codes lie together or far apart", async () => {
  const numbered = (...span) => range(...span).map((n) => `s${100 + n}`);
  // JavaScript puts the burger first of these two, and Firestore puts it last.
  const unusual = ["s🍔", "s﨎"];
  const save = (codes) => admin.call(importStores, { ...storeRows(...codes), presets: [] });
  await save([...numbered(96), ...unusual]);
  expect(await save([...numbered(60, 100), ...unusual])).toMatchObject({ added: 4, unchanged: 38 });
  expect(await save(numbered(0, 104, 2))).toMatchObject({ added: 2, unchanged: 50 });
  expect(await save(numbered(0, 108, 3))).toMatchObject({ added: 1, unchanged: 35 });
});

test("one large batch sent twice at once adds each store once", async () => {
  const batch = { ...storeRows(...range(31).map(String)), presets: [] };
  await Promise.all(range(2).map(() => saveStores(chain.orgId, batch, Date.now())));
  expect(await chain.all("stores")).toHaveLength(32);
});

test.each([
  ["different files on Starter", "starter", ["a", "b", "c"], { done: 1, "starter-store-limit": 2 }],
  ["one file", "pro", ["a", "a", "a"], { done: 3 }],
])("three imports at once of %s add two stores", async (_, plan, files, outcomes) => {
  await chain.changeOrg({ plan });
  // Called in this process, because the emulator would spread the calls out.
  const { run } = OPERATIONS.find(({ call }) => call === importStores);
  const request = { account: { uid: chain.admin.id, orgId: chain.orgId }, now: Date.now() };
  const results = await Promise.allSettled(
    files.map((file) => run(storeRows(`${file}1`, `${file}2`), request)),
  );
  expect(countBy(results, ({ reason }) => reason?.code ?? "done")).toEqual(outcomes);
  expect(await chain.all("stores")).toHaveLength(3);
});

test("Add keeps the other items, Replace retires them, and a draft is scored as it began", async () => {
  const begunWith = await chain.setTemplate([{}, {}]);
  expect(await askedAfter(itemRows("add", { text: "Ice" }, { text: "Item 1", weight: 5 }))).toEqual(
    ["Item 1, guest, 5", "Item 2, guest, 1", "Ice, speed, 2"],
  );
  const rows = [{ text: "Soap", category: "brand" }, { text: "Soap" }, { text: "Item 1" }];
  expect(await askedAfter(itemRows("replace", ...rows))).toEqual([
    "Soap, brand, 2",
    "Item 1, guest, 5",
  ]);

  const answers = { "item-1": "pass", "item-2": "fail" };
  const draft = submitted(chain.admin, chain.store, begunWith, answers);
  await admin.write(...draft.writes);
  await expect
    .poll(() => stored("inspections", draft.inspection.id))
    .toMatchObject({ scorePct: 50 });
});

test("a refused import writes nothing", async () => {
  await chain.changeOrg({ plan: "starter" });
  const before = await footprint(chain.orgId);
  const tooMany = range(LIMITS.templateItems + 1).map((n) => ({ text: `Item ${n}` }));
  for (const [call, input, code] of [
    [importItems, itemRows("replace", ...tooMany), "over-limit"],
    [importItems, itemRows("replace", { text: "Ice", active: false }), "invalid-input"],
    [importItems, itemRows("add", { text: "Ice", weight: 6 }), "invalid-input"],
    [importStores, storeRows("1", " "), "invalid-input"],
    [importStores, storeRows("1", "2", "3"), "starter-store-limit"],
  ])
    expect(await admin.refusal(call, input)).toMatchObject({ code });
  expect(await footprint(chain.orgId)).toEqual(before);
});
