import { range } from "es-toolkit/math";
import { expect, test } from "vitest";
import { actionIdFor } from "@/domain/action";
import { addDays, DAY, HOUR, localDate, localInstant, MINUTE } from "@/domain/calendar";
import { cameBackIn, holdRateOf } from "@/domain/reports/holdRates";
import { signalsByStore } from "@/domain/reports/signalCounts";
import { fixesThatCameBackIn } from "../../functions/src/actions/judgeFixes";
import { loadReport } from "../../functions/src/reports/loadReport";
import { sendEvents } from "../support/actions";
import { actionEvent, reading, submitted } from "../support/builders";
import { records, seedChain } from "../support/chain";
import { fixEvents, itemRaise } from "../support/fixes";
import { rebuildRollupsOf, settleRollups } from "../support/rollups";
import { redeliver, stored } from "../support/server";

const put = (name, record) => records(name).doc(record.id).set(record);

/** A store that is 20 days old. Days are counted from its today. */
async function watchedChain() {
  const chain = await seedChain({ since: Date.now() - 20 * DAY });
  const { orgId, store, inspector, cooler } = chain;
  await chain.changeOrg({ entitledUntil: Date.now() + 100 * DAY });
  await rebuildRollupsOf(orgId);
  const today = localDate(Date.now(), store.timezone);
  return {
    ...chain,
    at: (day) => localInstant(addDays(today, day), "10:00", store.timezone),
    async take(fields, piece = cooler) {
      const log = reading(inspector, store, piece, fields);
      await put("tempLogs", log);
      return log;
    },
    async report(now = Date.now()) {
      await settleRollups(orgId, now);
      const dates = { from: addDays(today, -20), to: addDays(today, 20) };
      return loadReport({ orgId, storeIds: null }, dates, now);
    },
  };
}

const expectRate = (report, held, cameBack) =>
  expect
    .poll(async () => holdRateOf((await report()).days.current))
    .toMatchObject({ held, cameBack });

test("an item's verdict follows the next inspection, whatever order things arrive in", async () => {
  const { store, manager, inspector, setTemplate, at, report } = await watchedChain();
  const version = await setTemplate([{}]);
  async function inspect(day, result) {
    const sent = submitted(inspector, store, version, { "item-1": result }, { at: at(day) });
    for (const write of sent.writes.reverse()) await put(...write);
    await expect.poll(() => stored("inspections", sent.inspection.id)).toHaveProperty("grade");
    return stored("inspections", sent.inspection.id);
  }
  const raise = itemRaise(manager, store, await inspect(-15, "fail"), "item-1");
  const action = () => stored("actions", raise.actionId);
  const again = await inspect(-2, "fail");
  await expectRate(report, 0, 0);

  await sendEvents(...fixEvents(manager, store, raise.actionId, at(-12)).reverse(), raise);
  await expect
    .poll(() => fixesThatCameBackIn(again, store))
    .toMatchObject([{ id: raise.actionId }]);
  await expectRate(report, 0, 1);
  expect(cameBackIn(await report())).toMatchObject([{ subject: "item-1", date: again.date }]);

  const between = await inspect(-9, "pass");
  await expectRate(report, 1, 0);
  await redeliver("actionEvents", raise);
  expect(await action()).toMatchObject({
    hold: { evidenceId: between.id },
    holdDate: between.date,
  });
  expect(await fixesThatCameBackIn(again, store)).toEqual([]);

  await sendEvents(actionEvent(manager, store, raise.actionId, "reopened"));
  await expectRate(report, 0, 0);
  expect(await action()).toMatchObject({ status: "open", hold: null });
});

test("equipment holds when its week ends, and a late flag or a correction changes that", async () => {
  const { store, manager, at, take, report } = await watchedChain();
  const flag = await take({ at: at(-4), value: 45 });
  const actionId = actionIdFor(flag, "templog", flag.id);
  await take({ at: at(-1) });
  await sendEvents(...fixEvents(manager, store, actionId, at(-3)));
  await expect.poll(() => stored("actions", actionId)).toMatchObject({ status: "verified" });
  await expectRate(() => report(at(3)), 0, 0);

  const later = () => report(at(5));
  await expectRate(later, 1, 0);
  const late = await take({ at: at(-2), value: 48 });
  await expectRate(later, 0, 1);
  await take({ correctsId: late.id, reason: "Mistyped" });
  await expectRate(later, 1, 0);
  expect((await stored("actions", actionId)).hold).toMatchObject({ verdict: "held", readings: 2 });
});

test("syncing late is no signal, a late reading can end a later run, and a fast clock shows", async () => {
  const { equipment, at, take, report } = await watchedChain();
  const expectSignals = (...expected) =>
    expect
      .poll(async () => signalsByStore(await report()).map((row) => row.signals))
      .toEqual(expected);
  await Promise.all(
    equipment.slice(1).map((piece, n) => take({ at: at(-12) + (n + 1) * MINUTE }, piece)),
  );
  await Promise.all(range(-12, -2).map((day) => take({ at: at(day) })));
  await expectSignals({ identicalReadings: 1, fastWork: 0, clockAhead: 0 });

  await take({ at: at(-11) + HOUR, value: 36 });
  await expectSignals();

  await take({ at: Date.now() + 3 * DAY, value: 37 });
  await expectSignals({ identicalReadings: 0, fastWork: 0, clockAhead: 1 });
});
