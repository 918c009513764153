import { range, sumBy } from "es-toolkit/math";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { foldAction } from "@/domain/actionFold";
import { DAY, HOUR, MINUTE } from "@/domain/calendar";
import { foodActionId, raiseForFood } from "@/domain/food/foodFlag";
import { foldFoodLog, foodLogAt } from "@/domain/food/foodFold";
import { editFoodLimits, FOOD_CODE_LIMITS } from "@/domain/food/foodLimits";
import { unpackDays } from "@/domain/reports/packedDays";
import { flagMissedCooling } from "../../functions/src/food";
import { sendEvents } from "../support/actions";
import { actionEvent } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { edit } from "../support/edits";
import { foodReading, laterReading } from "../support/food";
import { settleRollups } from "../support/rollups";
import { redeliver, stored } from "../support/server";

let chain, client;
beforeEach(async () => {
  chain = await seedChain({ since: Date.now() - 2 * DAY, presets: [] });
  client = await clientFor(chain.inspector);
});

const first = (options) => foodReading(chain.inspector, chain.store, options);
const later = (...reading) => laterReading(chain.inspector, chain.store, ...reading);
const correction = (original, minutes, value) =>
  later(original, minutes, value, { correctsId: original.id, note: "Mistyped" });
const runJob = () => flagMissedCooling.run(Date.now() + 2 * MINUTE, {});
const shownOnPhone = (...readings) =>
  raiseForFood(foodLogAt(foldFoodLog(readings), Date.now()), chain.store, chain.manager.id);

/** Resolves with its log, once the server has folded it in. */
async function send(reading, sender = client) {
  await sender.write(["foodReadings", reading]);
  const log = () => stored("foodLogs", reading.logId);
  await expect
    .poll(async () => (await log())?.readings.map(({ id }) => id) ?? [])
    .toContain(reading.id);
  return log();
}

/** Resolves with the event, once the server has reacted to it. */
async function managerSends(...step) {
  const event = actionEvent(chain.manager, chain.store, ...step);
  await (await clientFor(chain.manager)).write(["actionEvents", event]);
  await redeliver("actionEvents", event);
  return event;
}

async function reportedFlags() {
  await settleRollups(chain.store.orgId);
  return sumBy((await chain.all("rollups")).flatMap(unpackDays), (day) => day.flags);
}

test("undercooked chicken raises the one action that the phone showed, and counts in reports", async () => {
  const chicken = first({ kind: "poultry", value: 158, note: "Kept cooking" });
  await send(chicken);
  await send(first({ kind: "poultry", value: 165 }));
  await Promise.all([redeliver("foodReadings", chicken), redeliver("foodReadings", chicken)]);
  expect(await chain.all("actionEvents")).toEqual([shownOnPhone(chicken)]);
  expect(await chain.all("actions")).toMatchObject([foldAction([shownOnPhone(chicken)])]);
  await expect.poll(reportedFlags).toBe(1);
});

test("a silent deadline is a miss, a late-synced reading withdraws it, and the next deadline still counts", async () => {
  const start = first({ at: Date.now() - 7 * HOUR });
  const log = await send(start);
  await Promise.all([runJob(), runJob()]);
  await redeliver("foodReadings", start);
  expect(await stored("foodLogs", start.id)).toEqual(foodLogAt(foldFoodLog([start]), Date.now()));
  expect(await chain.all("actionEvents")).toEqual([shownOnPhone(start)]);
  await expect.poll(reportedFlags).toBe(1);

  const inTime = laterReading(chain.manager, chain.store, start, 110, 68);
  expect(await send(inTime, await clientFor(chain.manager))).toMatchObject({
    status: "cooling",
    withdrawn: ["first"],
  });
  await expect
    .poll(() => stored("actions", foodActionId(log)))
    .toMatchObject({
      title: "Flag withdrawn: Chili",
      history: [
        { type: "raised" },
        { applied: true, note: expect.stringContaining("taken in time") },
      ],
    });
  await expect.poll(reportedFlags).toBe(0);

  await runJob();
  expect((await chain.all("actions")).map(({ title }) => title).sort()).toEqual([
    "Chili not cooled to 41 °F in 6 h",
    "Flag withdrawn: Chili",
  ]);
});

test("an action's title follows a miss that is corrected to another, until a manager rewrites it", async () => {
  const chicken = first({ kind: "poultry", food: "Chicken", value: 128, at: Date.now() - HOUR });
  const log = await send(chicken);
  const title = async () => (await stored("actions", foodActionId(log))).title;
  await send(correction(chicken, 1, 158));
  await expect.poll(title).toBe("Chicken cooked to 158 °F");
  await managerSends(foodActionId(log), "edited", { terms: { title: "Mend the fryer" } });
  await send(correction(chicken, 2, 159));
  expect(await chain.all("actionEvents")).toHaveLength(3);
  expect(await title()).toBe("Mend the fryer");
});

test("a flag that stands again reopens an action whose done is yet to be folded", async () => {
  const chicken = first({ kind: "poultry", food: "Chicken", value: 158, at: Date.now() - HOUR });
  const actionId = foodActionId(await send(chicken));
  const action = () => stored("actions", actionId);
  await send(correction(chicken, 1, 168));
  await expect.poll(action).toMatchObject({ title: "Flag withdrawn: Chicken" });
  const unfolded = await action();
  await sendEvents(actionEvent(chain.manager, chain.store, actionId, "done"));
  await expect.poll(action).toMatchObject({ status: "done" });
  await records("actions").doc(actionId).set(unfolded);
  await send(correction(chicken, 2, 158));
  await expect.poll(action).toMatchObject({ title: "Chicken cooked to 158 °F", status: "open" });
});

test("a correction that brings a missed deadline forward leaves its flag standing", async () => {
  const start = first({ value: 150, at: Date.now() - 3 * HOUR });
  await send(start);
  await runJob();
  const cooling = { ...start.cooling, elapsedMinutes: 45 };
  expect(await send({ ...correction(start, 170, 105), cooling })).toMatchObject({
    status: "missed",
    target: { at: start.at + 75 * MINUTE },
  });
  expect(await chain.all("actionEvents")).toEqual([shownOnPhone(start)]);
});

describe("work on an action that only a phone had raised", () => {
  const markDone = (...seen) =>
    managerSends(shownOnPhone(...seen).actionId, "done", { note: "Threw it out" });

  test.each([
    ["before", "passes the batch", 40],
    ["after", "passes the batch", 40],
    ["before", "meets the first limit", 68],
    ["after", "meets the first limit", 68],
  ])("is kept when it arrives %s a reading that %s", async (order, _effect, value) => {
    const start = first({ at: Date.now() - 3 * HOUR });
    await send(start);
    const inTime = later(start, 110, value);
    if (order === "after") await send(inTime);
    const done = await markDone(start);
    if (order === "before") await send(inTime);
    await runJob();
    await redeliver("actionEvents", done);
    await redeliver("foodReadings", inTime);
    await runJob();
    expect(await chain.all("actions")).toMatchObject([
      {
        ...{ title: "Flag withdrawn: Chili", status: "done", doneNote: "Threw it out" },
        createdAt: shownOnPhone(start).at,
        history: [{ type: "raised" }, { id: done.id }, { type: "edited" }],
      },
    ]);
    const log = await stored("foodLogs", start.id);
    expect(log.withdrawn).toEqual(["first"]);
    expect(log.reviewAt).toBe(log.status === "cooling" ? log.target.at + 1 : undefined);
  });

  test("is kept when it arrives before a check that was corrected to a pass", async () => {
    const slip = first({ kind: "poultry", value: 107, at: Date.now() - HOUR });
    await markDone(slip);
    await client.write(["foodReadings", correction(slip, 5, 170)]);
    await send(slip);
    await runJob();
    expect(await chain.all("actions")).toMatchObject([
      { title: "Flag withdrawn: Chili", doneNote: "Threw it out" },
    ]);
  });

  test("waits for the real raise while the reading that makes the miss is on its way", async () => {
    const start = first({ at: Date.now() - 3 * HOUR });
    const slip = later(start, 110, 9);
    const fixed = later(start, 130, 90, { correctsId: slip.id, note: "Mistyped" });
    await send(start);
    await send(slip);
    const done = await markDone(start, slip, fixed);
    await send(fixed);
    expect(await chain.all("actionEvents")).toEqual([done]);
    await runJob();
    await expect
      .poll(() => chain.all("actions"))
      .toMatchObject([foldAction([shownOnPhone(start, slip, fixed), done])]);
  });
});

test("batches that cannot be reviewed hold up no other", async () => {
  const start = first({ at: Date.now() - 3 * HOUR });
  await send(start);
  // More than the job takes at once, due before it, and with no id to look up.
  const broken = range(21).map(() => records("foodLogs").doc());
  onTestFinished(() => Promise.all(broken.map((log) => log.delete())));
  const place = { orgId: chain.orgId, storeId: chain.store.id, date: start.date };
  await Promise.all(broken.map((log) => log.set({ ...place, id: "", reviewAt: 0 })));
  await runJob();
  expect((await stored("foodLogs", start.id)).status).toBe("missed");
});

test("a good batch that syncs late, a reading at a time, raises nothing", async () => {
  const start = first({ at: Date.now() - DAY });
  for (const reading of [start, later(start, 100, 66), later(start, 300, 40)]) {
    const sentAt = Date.now();
    await send(reading);
    await flagMissedCooling.run(sentAt + MINUTE / 2, {});
  }
  expect((await stored("foodLogs", start.id)).status).toBe("passed");
  expect(await chain.all("actionEvents")).toEqual([]);
});

test("a fast clock buys no time, and another organisation's reading changes nothing", async () => {
  const start = first({ at: Date.now() + DAY });
  const log = await send(start);
  expect(log.target.at).toBeLessThanOrEqual(Date.now() + 2 * HOUR);
  const rival = await seedChain({ presets: [] });
  const stray = laterReading(rival.inspector, rival.store, start, 1, 40);
  await (await clientFor(rival.inspector)).write(["foodReadings", stray]);
  await redeliver("foodReadings", stray);
  expect(await stored("foodLogs", start.id)).toEqual(log);
});

test("only an admin changes a limit, which binds a stale phone and leaves the past alone", async () => {
  const [admin, manager] = await Promise.all([chain.admin, chain.manager].map(clientFor));
  const change = (fields) => edit(FOOD_CODE_LIMITS, fields);
  expect(await manager.refusal(editFoodLimits, change({ poultry: 60 }))).not.toBeNull();
  expect(await admin.refusal(editFoodLimits, change({ coolFinal: 30 }))).toMatchObject({
    field: "coolFinal",
  });
  await admin.call(editFoodLimits, change({ poultry: 75 }));
  expect(await admin.refusal(editFoodLimits, change({ poultry: 80 }))).toMatchObject({
    code: "conflict",
  });

  const cooked = (at) => send(first({ kind: "poultry", value: 165, at }));
  expect(await cooked(Date.now() - HOUR)).toMatchObject({ status: "passed", limitC: 73.89 });
  expect(await cooked(Date.now())).toMatchObject({ status: "missed", limitC: 75 });
});
