import assert from "node:assert/strict";
import { groupBy, maxBy } from "es-toolkit/array";
import { DAY, localDate } from "@/domain/calendar";
import { checklistLogId } from "@/domain/checklist";
import { blankChecklist, foldChecklist, withTicks } from "@/domain/checklistFold";
import { STARTER_LINES } from "@/domain/starterTemplate";
import { checklistTick } from "../../support/builders";

const HISTORY = [{ from: 0, lines: STARTER_LINES.opening }];
/** Few enough that people often tick the same one. */
const BUSY_LINES = 3;

export function foldChecklists({ checklistTicks }) {
  return Object.values(groupBy(checklistTicks, checklistLogId)).map((ticks) =>
    foldChecklist(ticks[0], HISTORY, ticks),
  );
}

/** Several people ticking and unticking one checklist. */
export function checklistWork(world) {
  const { store } = world.server;
  const began = Date.now();
  // Earlier than any device's clock, so the server never moves a tick to another day.
  const date = localDate(began - 2 * DAY, store.timezone);
  const key = { orgId: store.orgId, storeId: store.id, date, kind: "opening" };
  const heard = new Map();

  function shownOn({ device, units }) {
    const own = units.flatMap(({ writes: [{ collection, record }] }) =>
      collection === "checklistTicks" ? record : [],
    );
    return withTicks(key, HISTORY, heard.get(device), own);
  }

  return {
    act(session) {
      const { items } = shownOn(session) ?? blankChecklist(key, STARTER_LINES.opening);
      const { id: lineId, done, tick } = items[world.below(BUSY_LINES)];
      const record = checklistTick(session.person, store, {
        ...{ id: world.newId(session.person), at: session.device.now() },
        ...{ date, lineId, done: !done },
      });
      return session.save({
        ...{
          id: record.id,
          label: "checklistTicks",
          writes: [{ collection: "checklistTicks", record }],
        },
        after: session.units.flatMap(({ id }) => (id === tick?.id ? id : [])),
      });
    },
    sync: (session, { checklistLogs }) => heard.set(session.device, checklistLogs[0]),
    checkServer({ checklistTicks, checklistLogs }) {
      assert.equal(checklistLogs.length, Math.min(checklistTicks.length, 1));
      for (const ticks of Object.values(groupBy(checklistTicks, (tick) => tick.lineId))) {
        const item = checklistLogs[0].items.find(({ id }) => id === ticks[0].lineId);
        // Among ticks from fast clocks, the order of arrival decides.
        const contenders = [maxBy(ticks, ({ at }) => at), ...ticks.filter(({ at }) => at > began)];
        assert(
          contenders.some(({ id, done }) => id === item.tick?.id && done === item.done),
          `Not the latest tick: ${item.id}`,
        );
      }
    },
    checkDevice: (session, { checklistLogs }) =>
      assert.deepEqual(shownOn(session), checklistLogs[0] ?? null),
  };
}
