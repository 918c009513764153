import { setImmediate as microtasksDone } from "node:timers/promises";
import { integer, noBias, sample } from "fast-check";
import { DAY, HOUR } from "@/domain/calendar";
import { createDevice, toldOfStorageFault } from "./device";
import { checkAllArrived, checkNothingLost } from "./invariants";
import { storageCopy } from "./storageCopy";
import { WORK_KINDS } from "./work";

const MOVES = 70;
const storages = [await storageCopy(), await storageCopy(), await storageCopy()];

function createWorld(seed, server, sabotage) {
  const dice = sample(noBias(integer({ min: 0, max: 2 ** 30 })), { seed, numRuns: 1009 });
  let rolls = 0;
  let clock = Date.now() - HOUR;
  const below = (count) => dice[rolls++ % dice.length] % count;
  const world = {
    ...{ server, sabotage, below, healed: false, ledger: [], arrivals: [], kinds: [], devices: [] },
    pick: (choices) => choices[below(choices.length)],
    mishap: () => !world.healed && below(8) === 0,
    tick: () => ++clock,
    newId: (person) => `${person.id}_${world.tick()}`,
  };
  world.kinds = WORK_KINDS.map((kind) => kind(world));
  world.devices = storages.map((storage, index) => createDevice(world, index, storage));
  return world;
}

async function advance(world, steps, lanes = world.devices.flatMap((device) => device.lanes)) {
  for (let step = 0; step < steps; step++) {
    await microtasksDone();
    const due = lanes.filter((lane) => !lane.hung && lane.steps.length > 0);
    if (due.length === 0) return true;
    await world.pick(due).steps.shift()();
  }
  return false;
}

async function settle(world, lanes?) {
  if (!(await advance(world, 20_000, lanes))) throw new Error("The devices never come to rest");
}

function restart(device, person = device.session.person) {
  device.kill();
  device.launch(person);
}

const FAULTS = {
  kill: (_, device) => restart(device),
  async switchUser(world, device) {
    device.session.outbox.close();
    // Signing in takes longer than a storage call, but not always longer than a reply.
    await settle(world, device.lanes.slice(0, 2));
    device.launch(world.pick(world.server.people));
  },
  signal: (world, device) => (device.offline = world.below(2) === 0),
  hang: (world, device) => (world.pick([device.requests, device.replies]).hung = true),
  fillDisk: (world, { disk }) => (disk.capacity = disk.used() + world.below(500)),
  breakDisk: (_, { disk }) => (disk.unreadable = true),
  expireToken: (_, device) => (device.tokenExpired = true),
  setClock: (world, device) => (device.clockError = world.pick([-30, -2, 2, 30]) * HOUR),
  changeAccess: (world, { session }) =>
    world.server.setAccess(session.person, world.below(2) === 0),
  lapseOrRenew: (world) => world.server.setPlan(Date.now() + world.pick([-30, 30, 30]) * DAY),
  wait: (world) => world.server.passTime(world.pick([1000, 31_000])),
};

function mend(device) {
  Object.assign(device, { offline: false });
  Object.assign(device.disk, { capacity: Infinity, unreadable: false });
  device.lanes.forEach((lane) => (lane.hung = false));
}

const idsOf = (units) => units.map(({ id }) => id);

async function move(world) {
  const device = world.pick(world.devices);
  const { session } = device;
  const roll = world.below(20);
  if (roll < 6) return world.pick(Object.values(FAULTS))(world, device);
  if (roll < 8) return mend(device);
  if (!session.open) return restart(device);
  const failed = session.units.filter((unit) => unit.failure);
  const kind = world.pick(world.kinds);
  const visible = await world.server.snapshot();
  const tap = async () => {
    if (roll === 8 && failed.length > 0) return session.discard(world.pick(failed));
    if (roll === 9) return session.outbox.retry(idsOf(failed));
    return roll < 13 ? kind.sync?.(session, visible) : kind.act(session);
  };
  tap().catch(toldOfStorageFault);
}

/** Each person in turn signs in on every device. */
async function visitAll(world, visit) {
  for (const person of world.server.people) {
    world.devices.forEach((device) => restart(device, person));
    await settle(world);
    for (const { session } of world.devices) {
      const visible = await world.server.snapshot();
      await Promise.all([visit(session, visible), settle(world)]);
    }
  }
}

/** Plays one seed's faults, heals them, and throws if a promise was broken. Returns the ledger. */
export async function runSchedule(seed, server, sabotage = (_ports) => ({})) {
  const world = createWorld(seed, server, sabotage);
  const sync = (...seen) => Promise.all(world.kinds.map((kind) => kind.sync?.(...seen)));
  try {
    world.devices.forEach((device) => device.launch(server.people[device.index % 2]));
    await settle(world);
    for (let count = 0; count < MOVES; count++) {
      await move(world);
      await advance(world, world.below(24));
      await microtasksDone();
    }

    world.healed = true;
    world.devices.forEach(mend);
    await settle(world);
    for (const { session } of world.devices)
      if (session.open) checkNothingLost(world, session, await server.snapshot());
    await visitAll(world, (...seen) => checkNothingLost(world, ...seen));

    await server.setPlan(Date.now() + 30 * DAY);
    for (const person of server.people) await server.setAccess(person, true);
    await visitAll(world, async (session, visible) => {
      await session.outbox.retry(idsOf(session.units));
      await sync(session, visible);
    });
    await server.eventually(async () => {
      const stored = await server.snapshot();
      world.kinds.forEach((kind) => kind.checkServer?.(stored));
    });
    await visitAll(world, async (session, visible) => {
      checkAllArrived(world, session, visible);
      await sync(session, visible);
      world.kinds.forEach((kind) => kind.checkDevice?.(session, visible));
    });
    return world.ledger;
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  } finally {
    world.devices.forEach((device) => device.kill());
  }
}
