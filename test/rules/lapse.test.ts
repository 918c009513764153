import { expect, test } from "vitest";
import { HOUR } from "@/domain/calendar";
import { canStillSync, SYNC_GRACE } from "@/domain/entitlement";
import { changedStore } from "@/domain/store";
import { AUTHORED, creation } from "./support/collections";
import { author, canGet, canWrite, org, seed, store } from "./support/world";

test.each([
  ["from a fast clock, before the lapse", -HOUR, HOUR, true],
  ["begun just before the lapse", HOUR, -1, true],
  ["begun after the lapse", 2 * HOUR, HOUR, false],
  ["sent as the grace ends", SYNC_GRACE - HOUR, -1, true],
  ["sent after the grace", SYNC_GRACE + HOUR, -1, false],
])("the rules and canStillSync agree on work %s", async (_name, lapsedFor, begunAfter, syncs) => {
  const lapsed = { ...org, entitledUntil: Date.now() - lapsedFor };
  const at = lapsed.entitledUntil + begunAfter;
  await seed(["organisations", lapsed]);
  expect(canStillSync(lapsed, at, Date.now())).toBe(syncs);
  for (const name of AUTHORED)
    expect(await canWrite(author, ...creation(name, { at })), name).toBe(syncs);
});

test.each(AUTHORED)("long after a lapse, %s can still be read and repeated", async (name) => {
  const writes = creation(name);
  await seed(["organisations", { ...org, plan: "lapsed", entitledUntil: 0 }], ...writes);
  expect(await canGet(author, name, writes.at(-1)[1].id)).toBe(true);
  expect(await canWrite(author, ...writes)).toBe(true);
});

test.each([
  ["Starter's active store", "starter", false, SYNC_GRACE + HOUR, AUTHORED],
  ["Starter's newly archived store", "starter", true, SYNC_GRACE - HOUR, AUTHORED],
  ["Starter's long archived store", "starter", true, SYNC_GRACE + HOUR, ["actionEvents", "photos"]],
  ["Pro's long archived store", "pro", true, SYNC_GRACE + HOUR, AUTHORED],
])("what %s takes", async (_name, plan, archived, age, taken) => {
  await seed(
    ["organisations", { ...org, plan }],
    ["stores", { ...store, archived, history: [{ from: 0 }, { from: Date.now() - age }] }],
  );
  for (const name of AUTHORED)
    expect(await canWrite(author, ...creation(name)), name).toBe(taken.includes(name));
});

test.each([
  ["a new timezone", [{ timezone: "Asia/Tokyo" }], false],
  ["two edits of its closed days", [{ closedWeekdays: [1] }, { closedWeekdays: [2] }], false],
  ["being restored", [{ archived: false }], true],
  ["being restored and archived again", [{ archived: false }, { archived: true }], true],
])("whether Starter's long archived store takes logs after %s", async (_name, changes, takes) => {
  const history = [
    { archived: false, from: 0 },
    { archived: true, from: Date.now() - SYNC_GRACE - HOUR },
  ];
  const changed = changes.reduce((was, change) => changedStore(was, change, Date.now()), {
    ...{ ...store, code: "0101", startsAt: 0, archived: true, history },
    ...{ timezone: "UTC", closedWeekdays: [], closedDates: [] },
  });
  await seed(["organisations", { ...org, plan: "starter" }], ["stores", changed]);
  expect(await canWrite(author, ...creation("tempLogs"))).toBe(takes);
});
