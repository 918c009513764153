import { setImmediate as microtasksDone } from "node:timers/promises";
import { DAY, HOUR, MINUTE } from "@/domain/calendar";
import { toldOfStorageFault } from "./device";
import { checkAllArrived, checkNothingLost } from "./invariants";
import { advance, createWorld, settle } from "./world";

const MOVES = 70;
const ECHOES_GONE = 6 * MINUTE;

const FAULTS = {
  kill: (_, device) => device.restart(),
  async switchUser(world, device) {
    // Signing in takes longer than a storage call, but not always longer than a reply.
    const storage = [device.toDisk, device.fromDisk];
    if (!device.session.open) await settle(world, storage);
    device.session.open = false;
    await Promise.all([device.app.signOut(), settle(world, storage)]);
    device.signIn(world.pick(world.server.people));
  },
  signal: (world, device) => (device.offline = world.below(2) === 0),
  hang: (world, device) => (world.pick([device.requests, device.replies]).hung = true),
  fillDisk: (world, { disk }) => (disk.capacity = disk.used() + world.below(500)),
  breakDisk: (_, { disk }) => (disk.unreadable = true),
  expireToken: (_, device) => (device.tokenExpired = true),
  setClock: (world, device) => (device.clockError = world.pick([-30, -2, 2, 30]) * HOUR),
  changeAccess: (world, { session }) => world.setAccess(session.person, world.below(2) === 0),
  lapseOrRenew: (world) => world.server.setPlan(Date.now() + world.pick([-30, 30, 30]) * DAY),
  wait: (world) => world.passTime(world.pick([1000, 31_000, ECHOES_GONE])),
};

function mend(device) {
  Object.assign(device, { offline: false });
  Object.assign(device.disk, { capacity: Infinity, unreadable: false });
  device.lanes.forEach((lane) => (lane.hung = false));
  device.sense();
}

const idsOf = (units) => units.map(({ id }) => id);

async function move(world) {
  const device = world.pick(world.devices);
  const { session } = device;
  const roll = world.below(20);
  if (roll < 6) return world.pick(Object.values(FAULTS))(world, device);
  if (roll < 8) return mend(device);
  if (!session.open) return device.restart();
  const failed = () => idsOf(session.app.unsentWork().failed);
  if (roll >= 10 && roll < 13) return hear(world, session, await world.server.snapshot());
  const tap = async () => {
    if (roll === 8 && failed().length > 0) return session.discard(world.pick(failed()));
    return roll === 9 ? session.app.retryUnsent(failed()) : world.pick(world.acts)(session);
  };
  tap()
    .catch((error) => (error.code === "signed-out" && !session.open) || toldOfStorageFault(error))
    .catch((error) => (world.failure ??= error));
}

function hear(world, session, visible) {
  session.device.network.catchUp();
  world.kinds.forEach((kind) => kind.sync?.(session, visible));
}

/** Each person in turn signs in on every device, and takes each step on all of them. */
async function visitAll(world, ...steps) {
  for (const person of world.server.people) {
    world.devices.forEach((device) => device.restart(person));
    await settle(world);
    for (const step of steps) {
      const visible = await world.server.snapshot();
      const taken = world.devices.map(async ({ session }) => step(session, visible));
      await Promise.all([...taken, settle(world)]);
    }
  }
}

/** Plays one seed's faults, heals them, and throws if a promise was broken. Returns the ledger. */
export async function runSchedule(seed, server, sabotage?) {
  const world = createWorld(seed, server, sabotage);
  try {
    world.devices.forEach((device) => device.restart(server.people[device.index % 2]));
    await settle(world);
    for (let count = 0; count < MOVES; count++) {
      await move(world);
      await advance(world, world.below(24));
      await microtasksDone();
      if (world.failure) throw world.failure;
    }

    // Nothing may spin while a fault lasts.
    await settle(world);
    world.healed = true;
    world.devices.forEach(mend);
    await settle(world);
    for (const { session } of world.devices)
      if (session.open) checkNothingLost(world, session, await server.snapshot());
    await visitAll(world, (...seen) => checkNothingLost(world, ...seen));

    await server.setPlan(Date.now() + 30 * DAY);
    for (const person of server.people) await world.setAccess(person, true);
    await visitAll(
      world,
      ({ app, units }) => app.retryUnsent(idsOf(units)),
      ({ device }) => device.network.catchUp(),
      ({ device }) => device.timers.pass(MINUTE),
    );
    await server.eventually(async () => {
      const stored = await server.snapshot();
      world.kinds.forEach((kind) => kind.checkServer?.(stored));
    });
    world.passTime(ECHOES_GONE);
    await visitAll(
      world,
      (...seen) => checkAllArrived(world, ...seen),
      (session) => Promise.all(session.units.map(({ id }) => session.discard(id))),
      ({ device }) => device.sense(),
      (...seen) => {
        hear(world, ...seen);
        world.kinds.forEach((kind) => kind.checkDevice?.(...seen));
      },
    );
    return world.ledger;
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  }
}
