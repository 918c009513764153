import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { range } from "es-toolkit/math";
import { DocumentReference } from "firebase-admin/firestore";
import { afterEach, expect, test, vi } from "vitest";
import { addDays, DAY, HOUR, localDate, localInstant, MINUTE } from "@/domain/calendar";
import { editChecklistLines } from "@/domain/chainSettings";
import { changeSettings } from "@/domain/dated";
import { editEquipment, equipmentDetails } from "@/domain/equipmentEditing";
import { archiveStore, restoreStore } from "@/domain/storeEditing";
import { PROJECT_ID } from "../../dev/ports";
import { list } from "../../functions/src/platform/database";
import { loadReport } from "../../functions/src/reports/loadReport";
import { rollupMarks } from "../../functions/src/reports/marks";
import { rebuildMarked } from "../../functions/src/reports/rebuildRollups";
import { sendEvents } from "../support/actions";
import { actionEvent, draft, manualRaise, reading, timing } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { rebuildRollupsOf, settleRollups } from "../support/rollups";
import { redeliver } from "../support/server";

afterEach(() => vi.restoreAllMocks());

const put = (name, record) => records(name).doc(record.id).set(record);

/** A store that is ten days old, with one cooler. Days are counted from its today. */
async function watchedChain() {
  const chain = await seedChain({ since: Date.now() - 10 * DAY, presets: ["cooler"] });
  const { orgId, store, inspector, cooler } = chain;
  await chain.changeOrg({ entitledUntil: Date.now() + 100 * DAY });
  const today = localDate(Date.now(), store.timezone);
  const marks = () => list(rollupMarks().where("orgId", "==", orgId));
  const read = (from, to = from, now = Date.now()) => {
    const dates = { from: addDays(today, from), to: addDays(today, to) };
    return loadReport({ orgId, storeIds: [store.id] }, dates, now);
  };
  await expect.poll(marks).toContainEqual(expect.objectContaining({ storeId: null }));
  await rebuildRollupsOf(orgId);
  return {
    ...{ ...chain, marks, read },
    at: (day, clock) => localInstant(addDays(today, day), clock, store.timezone),
    take: (fields?) => reading(inspector, store, cooler, fields),
    /** The store's figures after a run of the job. */
    async figures(from, to = from, now = Date.now()) {
      await settleRollups(orgId, now);
      return (await read(from, to, now)).figures.current;
    },
  };
}

/** Runs `meanwhile` once the job has read a store's records, and before it writes their rollup. */
function beforeNextRollupWrite(meanwhile) {
  const spy = vi.spyOn(DocumentReference.prototype, "update");
  spy.mockImplementationOnce(async function (...write) {
    spy.mockRestore();
    expect(this.parent.id).toBe("rollups");
    await meanwhile();
    return this.update(...write);
  });
}

test("80 handlers at once for one store, beside overlapping runs, count every record", async () => {
  const { orgId, take, at, figures } = await watchedChain();
  const logs = range(80).map((n) => take({ at: at(-1, "10:00") + n, value: n < 8 ? 45 : 38 }));
  await Promise.all(
    logs.map(async (log, n) => {
      await put("tempLogs", log);
      await redeliver("tempLogs", log);
      if (n % 20 === 0) await settleRollups(orgId);
    }),
  );
  // The emulator's own deliveries may still be putting the mark's time forward.
  expect(await figures(-1, -1, Date.now() + HOUR)).toMatchObject({ readings: 80, flags: 8 });
});

test.each([
  ["a record that arrives during a run keeps its mark", false],
  ["a slow run does not overwrite a later one", true],
])("%s", async (_name, overtaken) => {
  const { orgId, inspector, store, at, marks, figures } = await watchedChain();
  const dayMark = async () => (await marks()).find(({ reach }) => reach === "day")?.nonce;
  async function arrive() {
    const before = await dayMark();
    await put("timerSessions", timing(inspector, store, { at: at(-5, "12:00") }));
    await expect.poll(dayMark).not.toBe(before);
  }
  await arrive();
  beforeNextRollupWrite(async () => {
    await arrive();
    if (overtaken) await settleRollups(orgId);
  });
  await settleRollups(orgId);
  expect((await figures(-5)).speed.count).toBe(2);
});

test("a week-old reading fills its own day's check, and its correction takes its place", async () => {
  const { take, at, figures } = await watchedChain();
  expect((await figures(-7)).checks).toMatchObject({ onTime: 0, missed: 3 });
  const checks = { onTime: 1, missed: 2 };

  const original = take({ at: at(-7, "14:10"), value: 83 });
  await put("tempLogs", original);
  await expect.poll(() => figures(-7)).toMatchObject({ readings: 1, flags: 1, checks });

  await put("tempLogs", take({ value: 38, correctsId: original.id, reason: "Mistyped" }));
  await expect.poll(() => figures(-7)).toMatchObject({ readings: 1, flags: 0, checks });
  await expect.poll(() => figures(-6, 1)).toMatchObject({ readings: 0 });
});

test("a record that the server moves marks both days, and a draft marks none", async () => {
  const { inspector, store, take, marks, figures } = await watchedChain();
  const begun = draft(inspector, store, "v1", { at: Date.now() - 3 * DAY });
  await put("inspections", begun);
  await redeliver("inspections", begun);
  const early = take({ at: Date.now() + 40 * DAY });
  const { writeTime } = await put("tempLogs", early);

  const marked = async () =>
    (await marks()).flatMap((each) => (each.reach === "onward" ? [] : each.date));
  await expect.poll(marked).toEqual([localDate(writeTime.toMillis(), store.timezone), early.date]);
  expect((await figures(0, 1)).readings).toBe(1);
  expect((await figures(2, 50)).readings).toBe(0);
});

test("finishing an action today counts on the day that it was raised", async () => {
  const { orgId, manager, inspector, store, at, read } = await watchedChain();
  const raise = manualRaise(manager, store, inspector, { at: at(-6, "09:00") });
  const tallies = async () => {
    await settleRollups(orgId);
    return (await read(-6)).days.current[0].actions;
  };
  await sendEvents(raise);
  await expect.poll(tallies).toMatchObject([{ userId: inspector.id, assigned: 1, done: 0 }]);
  const done = actionEvent(inspector, store, raise.actionId, "done");
  await sendEvents(done);
  await expect.poll(tallies).toMatchObject([{ done: 1, msToDone: done.at - raise.at }]);
});

test("a silent store misses each day's logs, and an outage of 40 days catches up", async () => {
  const { at, marks, figures } = await watchedChain();
  expect((await figures(2, 2, at(2, "15:30"))).checks).toMatchObject({ missed: 1, late: 1 });
  expect(await figures(2, 41, at(43, "06:00"))).toMatchObject({
    checks: { due: 120, missed: 120 },
    checklists: { due: 80, missed: 80 },
  });
  expect(await marks()).toMatchObject([{ dueAt: at(44, "00:00") }]);
});

test("changes of equipment, lines, plan and store each rebuild what is due", async () => {
  const { orgId, admin, store, cooler, all, changeOrg, at, marks, figures } = await watchedChain();
  const { call } = await clientFor(admin);
  const due = async () => {
    const { checks, checklists } = await figures(2, 2, at(5, "06:00"));
    return [checks.due, checklists.due];
  };
  expect(await due()).toEqual([3, 2]);

  const seen = equipmentDetails(cooler);
  await call(editEquipment, {
    ...seen,
    seen,
    equipmentId: cooler.id,
    checkTimes: ["09:00", "15:00"],
  });
  expect(await due()).toEqual([2, 2]);

  const closing = (await all("checklistTemplates")).find(({ kind }) => kind === "closing");
  const emptied = changeSettings(closing.history, { lines: [] }, Date.now());
  await put("checklistTemplates", { ...closing, ...emptied });
  await rebuildRollupsOf(orgId, undefined, at(5, "06:00"));
  expect(await due()).toEqual([2, 1]);
  const lines = closing.lines.slice(1);
  await call(editChecklistLines, { kind: "closing", lines, seen: closing, overwrite: true });
  expect(await due()).toEqual([2, 2]);

  await changeOrg({ entitledUntil: at(2, "12:00") });
  await expect.poll(due).toEqual([1, 1]);
  await figures(6, 6, at(6, "06:00"));
  expect(await marks()).toEqual([]);

  await changeOrg({ entitledUntil: at(30, "12:00") });
  await expect.poll(due).toEqual([2, 2]);
  expect(await marks()).toHaveLength(1);

  await call(archiveStore, { storeId: store.id });
  expect(await due()).toEqual([0, 0]);
  await figures(6, 6, at(6, "06:00"));
  expect(await marks()).toEqual([]);

  await call(restoreStore, { storeId: store.id });
  expect(await due()).toEqual([2, 2]);
});

test("a run that is out of time leaves its marks for the next", async () => {
  const { orgId, at, marks } = await watchedChain();
  const before = await marks();
  await rebuildMarked(at(3, "06:00"), { orgId, timeUp: AbortSignal.abort() });
  expect(await marks()).toEqual(before);
});

test("a damaged rollup holds up no other store, and the operator's script mends it", async () => {
  const { orgId, admin, inspector, store, addStore, all, at, marks, read } = await watchedChain();
  const other = await addStore("Oak Avenue");
  for (const rollup of await all("rollups")) await put("rollups", { ...rollup, days: "[[" });
  const timings = [store, other].map((each) => timing(inspector, each, { at: at(-5, "12:00") }));
  for (const each of timings) await put("timerSessions", each);
  const dayMarks = async () => (await marks()).filter(({ reach }) => reach === "day");
  await expect.poll(dayMarks).toHaveLength(2);

  const now = Date.now();
  expect(await rebuildMarked(now, { orgId })).toBe(1);
  expect(await dayMarks()).toMatchObject([
    { storeId: store.id, dueAt: now + 5 * MINUTE, failed: true },
  ]);
  const [{ date }] = timings;
  // More stores than one query can name.
  const storeIds = [...range(40).map(String), other.id];
  const report = await loadReport({ orgId, storeIds }, { from: date, to: date }, now);
  expect(report.stores).toMatchObject([
    { store: { id: other.id }, figures: { current: { speed: { count: 1 } } } },
  ]);

  const command = ["run", "--silent", "rebuild-rollups", "--", "--project", PROJECT_ID];
  const rebuild = (...order) =>
    promisify(execFile)("npm", [...command, "--org", admin.email, ...order]);
  await expect(rebuild("--store=9999")).rejects.toMatchObject({
    stderr: expect.stringContaining("Test Grill has no store with code 9999."),
  });
  expect((await rebuild()).stdout).toBe(`Test Grill (${orgId}): rebuilt 2 stores.\n`);
  expect((await read(-5)).figures.current).toMatchObject({
    speed: { count: 1 },
    checks: { missed: 3 },
  });
});
