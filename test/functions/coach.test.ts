import { uniq } from "es-toolkit/array";
import { FieldValue } from "firebase-admin/firestore";
import { describe, expect, test } from "vitest";
import { addDays, DAY, HOUR, localDate, localInstant } from "@/domain/calendar";
import { mondayAfter, weekBefore } from "@/domain/coach/week";
import { planToday, retryWeeklySummary, summariseInspection } from "@/domain/coachNote";
import { percentText } from "@/domain/wording";
import { builtInWriter } from "../../functions/src/coach/coachWriter";
import { recentVisits } from "../../functions/src/coach/recentVisits";
import { loadReport } from "../../functions/src/reports/loadReport";
import { leaveMarks } from "../../functions/src/reports/marks";
import { manualRaise } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { inspect, notesOf, onPro, runWeekly } from "../support/coach";
import { loopbackModel } from "../support/loopbackModel";

const statuses = async (chain) =>
  (await notesOf(chain, "inspection_summary")).map(({ status }) => status);

/** A chain on Pro, with the Monday and the instant of its first weekly summary. */
async function weeklyChain(timezone = "Asia/Kolkata") {
  const since = Date.now();
  const chain = await seedChain({ timezone, since });
  await onPro(chain);
  await inspect(chain, chain.store, { greeting: "pass", oil: "fail", glass: "pass" }, since);
  await expect.poll(() => statuses(chain)).toEqual(["ready"]);
  const monday = mondayAfter(since, timezone);
  return { ...chain, since, monday, dueAt: localInstant(monday, "06:00", timezone) };
}

test("a week waits for a store whose failed rebuild is not yet due again", async () => {
  const chain = await weeklyChain();
  const { orgId, store, monday, dueAt } = chain;
  const mark = { orgId, storeId: store.id, date: addDays(monday, -9), reach: "day" };
  await leaveMarks([{ ...mark, dueAt: dueAt + HOUR, failed: true }]);
  expect(await runWeekly(chain, dueAt)).toEqual([]);
  expect(await runWeekly(chain, dueAt + HOUR)).toHaveLength(2);
});

test("an earlier visit is compared although its score is not stored yet", async () => {
  const chain = await seedChain();
  const { id } = await inspect(chain, chain.store, { greeting: "pass", oil: "fail" });
  await expect.poll(() => statuses(chain)).toEqual(["ready"]);
  const scored = await chain.all("inspections");
  await records("inspections").doc(id).update({ grade: FieldValue.delete() });
  expect((await recentVisits(scored[0])).visits).toEqual(scored);
});

test("a failed summary is retried into the same note, by the store's own people only", async () => {
  const [chain, rival] = await Promise.all([seedChain(), seedChain()]);
  await chain.changeOrg({ name: "Failing coach" });
  const { id: inspectionId } = await inspect(chain, chain.store, { greeting: "pass", oil: "fail" });
  await expect.poll(() => statuses(chain)).toEqual(["failed"]);
  await chain.changeOrg({ name: "Test Grill" });

  for (const stranger of [rival.admin, await chain.addPerson("manager", [])]) {
    const client = await clientFor(stranger);
    expect(await client.refusal(summariseInspection, { inspectionId })).toMatchObject({
      code: "not-found",
    });
    expect(await client.refusal(planToday, { storeId: chain.store.id })).toMatchObject({
      code: "not-found",
    });
  }
  const client = await clientFor(chain.inspector);
  await Promise.all([1, 2].map(() => client.call(summariseInspection, { inspectionId })));
  expect(await chain.all("coachNotes")).toMatchObject([
    { status: "ready", refId: inspectionId, body: expect.stringContaining("50.0%, grade F") },
  ]);
});

test("a new store gets one plan a day, of real first steps, even with no equipment", async () => {
  const chain = await seedChain({ timezone: "Pacific/Kiritimati", presets: [] });
  const client = await clientFor(chain.inspector);
  await Promise.all([1, 2].map(() => client.call(planToday, { storeId: chain.store.id })));
  const plans = await notesOf(chain, "game_plan");
  expect(plans.map(({ date }) => date)).toEqual(
    uniq(plans.map(({ createdAt }) => localDate(createdAt, "Pacific/Kiritimati"))),
  );
  expect(plans[0].steps.map(({ goal }) => goal.kind)).toEqual([
    "inspection",
    "checklist",
    "timings",
  ]);
});

test("no note or model request holds a word from another store or organisation", async () => {
  const [chain, rival] = await Promise.all([weeklyChain(), seedChain()]);
  async function plant(owner, marker) {
    const store = await owner.addStore(marker);
    await owner.setTemplate([
      { id: "oil", text: "Oil" },
      { id: "marked", text: marker },
    ]);
    await inspect(owner, store, { oil: "fail", marked: "fail" }, chain.since);
    const raise = manualRaise(owner.admin, store, owner.admin, {
      title: marker,
      at: Date.now() - DAY,
    });
    await records("actionEvents").doc(raise.id).set(raise);
    await expect.poll(() => owner.all("actions")).toHaveLength(1);
  }
  await Promise.all([plant(chain, "Unassignedword"), plant(rival, "Rivalword")]);
  await inspect(chain, chain.store, { oil: "fail" });
  await expect.poll(() => statuses(chain)).toEqual(["ready", "ready", "ready"]);
  await (await clientFor(chain.manager)).call(planToday, { storeId: chain.store.id });
  const { writer, requests } = await loopbackModel();
  await runWeekly(chain, chain.dueAt, writer);

  const notes = await chain.all("coachNotes");
  const ofStore = notes.filter(({ storeId }) => storeId === chain.store.id);
  expect(ofStore.map(({ status }) => status)).toEqual(Array(4).fill("ready"));
  expect(JSON.stringify([notes, requests])).not.toContain("Rivalword");
  expect(JSON.stringify(ofStore)).not.toContain("Unassignedword");
  const askedOfStore = requests
    .map((each) => JSON.stringify(each))
    .filter((each) => each.includes(`store=${chain.store.id}`));
  expect(askedOfStore).toEqual([expect.not.stringContaining("Unassignedword")]);
  expect(notes.find(({ storeId }) => storeId === null).body).toContain("Unassignedword");
});

describe("the weekly summary", () => {
  test("comes at 06:00 on Monday, once, with the report's figures, and catches up", async () => {
    const chain = await weeklyChain();
    const { orgId, monday, dueAt } = chain;
    expect(await runWeekly(chain, dueAt - 1)).toEqual([]);
    const notes = await runWeekly(chain, dueAt);
    expect(new Set(notes.map(({ storeId }) => storeId))).toEqual(new Set([null, chain.store.id]));
    const { figures } = await loadReport({ orgId, storeIds: null }, weekBefore(monday), dueAt);
    for (const { body } of notes)
      expect(body).toContain(`**${percentText(figures.current.scorePct)}**`);
    expect(await runWeekly(chain, dueAt + HOUR)).toEqual(notes);

    const later = await runWeekly(chain, dueAt + 16 * DAY);
    expect(later.map(({ date }) => date).sort()).toEqual(
      [0, 0, 7, 7, 14, 14].map((days) => addDays(monday, days)),
    );
  });

  test("follows the main timezone when it is edited, and does not repeat a week", async () => {
    const chain = await weeklyChain();
    async function moveTo(timezone, monday) {
      await chain.changeOrg({ timezone });
      const dueAt = localInstant(monday, "06:00", timezone);
      await expect.poll(() => chain.all("weeklyRuns")).toMatchObject([{ monday, dueAt }]);
      return dueAt;
    }
    // Until the first run is set, a move west on a Monday would name an earlier week.
    await moveTo(chain.store.timezone, chain.monday);
    const dueAt = await moveTo("America/St_Johns", chain.monday);
    expect(await runWeekly(chain, dueAt - 1)).toEqual([]);
    expect(await runWeekly(chain, dueAt)).toHaveLength(2);
    await moveTo("Pacific/Honolulu", addDays(chain.monday, 7));
    expect(await runWeekly(chain, dueAt + DAY)).toHaveLength(2);
  });

  test("carries on where it stopped when a run's time is up", async () => {
    const chain = await weeklyChain();
    const timeUp = new AbortController();
    const write = (briefing) => (timeUp.abort(), builtInWriter.write(briefing));
    expect(await runWeekly(chain, chain.dueAt, { atOnce: 1, write }, timeUp.signal)).toHaveLength(
      1,
    );
    expect(await runWeekly(chain, chain.dueAt + HOUR)).toHaveLength(2);
  });

  test("is retried only by those who may read it, and is refused on Starter", async () => {
    const chain = await weeklyChain();
    const failed = await runWeekly(chain, chain.dueAt, {
      atOnce: 1,
      write: () => Promise.reject(new Error("Down")),
    });
    const [ofChain, ofStore] = [null, chain.store.id].map((id) => ({
      noteId: failed.find(({ storeId }) => storeId === id).id,
    }));
    const [manager, admin] = await Promise.all([chain.manager, chain.admin].map(clientFor));
    expect(await manager.refusal(retryWeeklySummary, ofChain)).toMatchObject({ code: "not-found" });
    await manager.call(retryWeeklySummary, ofStore);

    await chain.changeOrg({ plan: "starter" });
    expect(await admin.refusal(retryWeeklySummary, ofChain)).toMatchObject({ code: "needs-pro" });
    const notes = await runWeekly(chain, chain.dueAt + 8 * DAY);
    expect(Object.fromEntries(notes.map(({ id, status }) => [id, status]))).toEqual({
      [ofChain.noteId]: "failed",
      [ofStore.noteId]: "ready",
    });
  });
});
