import { setImmediate as microtasksDone } from "node:timers/promises";
import { integer, noBias, sample } from "fast-check";
import { HOUR } from "@/domain/calendar";
import { createDevice } from "./device";
import { WORK_KINDS } from "./work";

const ITEMS = [1, 2, 3, 4].map((position) => ({ id: `item-${position}` }));

/** Three devices and their server. All that happens to them follows from the seed. */
export function createWorld(seed, server, sabotage = (_ports) => ({})) {
  const dice = sample(noBias(integer({ min: 0, max: 2 ** 30 })), { seed, numRuns: 1009 });
  let rolls = 0;
  let clock = Date.now() - HOUR;
  const below = (count) => dice[rolls++ % dice.length] % count;
  const world = {
    ...{ server, sabotage, below, healed: false, ledger: [], arrivals: [], kinds: [], devices: [] },
    template: { id: server.templateVersionId, items: ITEMS },
    images: new Map(),
    pick: (choices) => choices[below(choices.length)],
    mishap: () => !world.healed && below(8) === 0,
    tick: () => ++clock,
    newId: (person) => `${person.id}_${world.tick()}`,
    passTime(ms) {
      clock += ms;
      world.devices.forEach((device) => device.timers.pass(ms));
      world.devices.forEach((device) => device.sense());
    },
    setAccess: (person, granted) =>
      server.saveAccess(Object.assign(person, { storeIds: granted ? [server.store.id] : [] })),
  };
  world.kinds = WORK_KINDS.map((kind) => kind(world));
  // Half of the schedules dwell on drafts, or two devices would seldom meet over one.
  world.acts = world.kinds.flatMap(({ act, amongDrafts = 0 }) =>
    Array(seed % 2 ? 1 : amongDrafts).fill(act),
  );
  world.devices = [0, 1, 2].map((index) => createDevice(world, index));
  return world;
}

export async function advance(
  world,
  steps,
  lanes = world.devices.flatMap((device) => device.lanes),
) {
  for (let step = 0; step < steps; step++) {
    await microtasksDone();
    const due = lanes.filter((lane) => !lane.hung && lane.steps.length > 0);
    if (due.length === 0) return true;
    await world.pick(due).steps.shift()();
  }
  return false;
}

export async function settle(world, lanes?) {
  if (!(await advance(world, 20_000, lanes))) throw new Error("The devices never come to rest");
}
