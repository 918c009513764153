import { beforeEach, expect, test } from "vitest";
import { actionIdFor, raiseForReading } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { addDays, DAY, HOUR, localDate } from "@/domain/calendar";
import { changeSettings } from "@/domain/dated";
import { reading } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { redeliver, stored } from "../support/server";

let chain, client;
beforeEach(async () => {
  chain = await seedChain({ since: Date.now() - 2 * DAY });
  client = await clientFor(chain.inspector);
});

async function log(options) {
  const record = reading(chain.inspector, chain.store, chain.cooler, options);
  await client.write(["tempLogs", record]);
  return record;
}

async function actionFor(record) {
  const read = () => stored("actions", actionIdFor(record, "templog", record.id));
  await expect.poll(read).toBeDefined();
  return read();
}

test("45 °F raises the one action that the phone showed, however often it is handled", async () => {
  const warm = await log({ value: 45 });
  const action = await actionFor(warm);
  expect(action).toMatchObject({
    title: "Walk-in cooler at 45 °F",
    assigneeId: chain.manager.id,
    dueAt: warm.loggedAt + 2 * HOUR,
  });
  expect(action).toEqual(foldAction([raiseForReading(warm, chain.manager.id)]));

  await records("stores").doc(chain.store.id).update({ managerId: chain.admin.id });
  await client.write(["tempLogs", warm]);
  await Promise.all([redeliver("tempLogs", warm), redeliver("tempLogs", warm)]);
  expect(await chain.all("actionEvents")).toEqual([raiseForReading(warm, chain.manager.id)]);
  expect(await chain.all("actions")).toEqual([action]);
});

test("the action goes to the named manager, and to an admin once no manager is left", async () => {
  const named = await chain.addPerson("manager", [chain.store]);
  await records("stores").doc(chain.store.id).update({ managerId: named.id });
  expect((await actionFor(await log({ value: 45 }))).assigneeId).toBe(named.id);

  await records("users").doc(named.id).update({ disabled: true });
  await records("users").doc(chain.manager.id).update({ storeIds: [] });
  expect((await actionFor(await log({ value: 45 }))).assigneeId).toBe(chain.admin.id);
});

test("a tightened limit flags readings taken after it, on a phone that had not seen it", async () => {
  const changedAt = Date.now() - DAY;
  const tighter = { minC: 0, maxC: 3, checkTimes: [], archived: false };
  await records("equipment")
    .doc(chain.cooler.id)
    .update(changeSettings(chain.cooler.history, tighter, changedAt));

  const earlier = await log({ value: 40, at: changedAt - 1 });
  const later = await log({ value: 40, at: changedAt });
  await Promise.all([redeliver("tempLogs", earlier), actionFor(later)]);
  expect(await stored("tempLogs", earlier.id)).toEqual(earlier);
  expect(await stored("tempLogs", later.id)).toEqual({ ...later, outOfRange: true, maxC: 3 });
  expect(await chain.all("actionEvents")).toHaveLength(1);
});

test("a phone's own verdict is not trusted", async () => {
  const record = await log({ enteredValue: 45, maxC: 50 });
  await actionFor(record);
  expect(await stored("tempLogs", record.id)).toMatchObject({
    readingC: 7.22,
    outOfRange: true,
    maxC: 5,
  });
});

test("a reading from the future counts from its arrival, and so does its action", async () => {
  const record = await log({ value: 45, at: Date.now() + 3 * DAY });
  const { dueAt } = await actionFor(record);
  const snapshot = await records("tempLogs").doc(record.id).get();
  const loggedAt = snapshot.createTime.toMillis();
  expect(snapshot.data()).toEqual({
    ...record,
    loggedAt,
    date: localDate(loggedAt, chain.store.timezone),
  });
  expect(dueAt).toBe(loggedAt + 2 * HOUR);
});

test("tomorrow's log cannot be filled in today", async () => {
  const at = Date.now();
  const date = localDate(at, chain.store.timezone);
  const record = await log({ at, date: addDays(date, 1) });
  await expect.poll(() => stored("tempLogs", record.id)).toEqual({ ...record, date });
});
