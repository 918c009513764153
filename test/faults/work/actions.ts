import assert from "node:assert/strict";
import { groupBy, sortBy } from "es-toolkit/array";
import { actionIdFor, raiseForReading } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { actionEvent, manualRaise, reading } from "../../support/builders";

const STEPS = {
  open: ["acknowledged", "done"],
  acknowledged: ["done"],
  done: ["verified", "reopened"],
  verified: ["reopened"],
};

export function foldActions({ actionEvents, tempLogs }, { manager }) {
  const events = [
    ...actionEvents,
    ...tempLogs.flatMap((log) => raiseForReading(log, manager.id) ?? []),
  ];
  return Object.values(groupBy(events, (event) => event.actionId)).flatMap(
    (group) => foldAction(group) ?? [],
  );
}

const byId = (actions) => sortBy(actions, ["id"]);
/** What does not depend on the times, which the server may correct. */
const outline = (actions) =>
  byId(actions).map(({ id, status, history }) => [
    id,
    status,
    history.map((event) => event.id).sort(),
  ]);

/** Readings, some of them flagged, and several people's events on the same actions. */
export function actionWork(world) {
  const { store, cooler, manager } = world.server;
  const heard = new Map();

  function shownOn(session) {
    const writes = session.units.flatMap((unit) => unit.writes);
    const own = (name) =>
      writes.flatMap((write) => (write.collection === name ? write.record : []));
    const confirmed = (heard.get(session.device) ?? []).flatMap((action) => action.history);
    return foldActions(
      { actionEvents: [...confirmed, ...own("actionEvents")], tempLogs: own("tempLogs") },
      world.server,
    );
  }

  return {
    act(session) {
      const { person, device, units } = session;
      const fields = { id: world.newId(person), at: device.now() };
      const save = (collection, record, after = []) =>
        session.save({ id: record.id, label: collection, writes: [{ collection, record }], after });
      const action = world.pick(shownOn(session));
      if (action && world.below(3) > 0) {
        const type = world.pick(STEPS[person === manager ? action.status : "open"]);
        const event = actionEvent(person, store, action.id, type, {
          ...fields,
          reopenId: action.reopenId,
        });
        return save(
          "actionEvents",
          event,
          units.map(({ id }) => id).filter((id) => action.id.endsWith(id)),
        );
      }
      if (world.below(3) > 0)
        return save(
          "tempLogs",
          reading(person, store, cooler, { ...fields, value: world.pick([38, 45]) }),
        );
      const actionId = actionIdFor({ orgId: store.orgId, storeId: store.id }, "manual", fields.id);
      return save("actionEvents", manualRaise(person, store, manager, { ...fields, actionId }));
    },
    sync: (session, { actions }) => heard.set(session.device, actions),
    checkServer: (stored) =>
      assert.deepEqual(outline(stored.actions), outline(foldActions(stored, world.server))),
    checkDevice: (session, { actions }) => assert.deepEqual(byId(shownOn(session)), byId(actions)),
  };
}
