import { noop } from "es-toolkit/function";
import { AppError } from "@/domain/errors";
import { createOutbox } from "@/services/outbox/createOutbox";
import { memoryDisk } from "./memoryDisk";

/** Calls that take effect in order, each when the schedule says. Clearing it is a kill mid-await. */
function createLane() {
  const lane = {
    steps: [],
    hung: false,
    enter: (effect) =>
      new Promise((resolve, reject) => {
        lane.steps.push(() => Promise.resolve().then(effect).then(resolve, reject));
      }),
  };
  return lane;
}

/** The effect and the news of it are separate steps, so anything can happen in between. */
const roundTrip = (out, back) => (effect) => out.enter(effect).finally(() => back.enter(noop));

/** A person is told of these, and nothing reads "Saved". Any other error fails the run. */
export function toldOfStorageFault(error) {
  if (!["device-full", "device-unreadable"].includes(error.code)) throw error;
}

export function createDevice(world, index, mountStorage) {
  const lanes = Array.from({ length: 4 }, createLane);
  const [toDisk, fromDisk, requests, replies] = lanes;
  const disk = memoryDisk(roundTrip(toDisk, fromDisk));
  const { openShelf, CACHE } = mountStorage(disk);
  const device = {
    ...{ index, lanes, requests, replies, disk, openShelf, launch, kill },
    ...{ session: null, offline: false, tokenExpired: false, clockError: 0 },
    now: () => world.tick() + device.clockError,
  };

  const request = (effect) =>
    roundTrip(
      requests,
      replies,
    )(async () => {
      if (device.offline) throw new AppError("offline");
      if (world.mishap()) await effect();
      const reply = await effect();
      if (world.mishap()) throw new AppError("offline");
      return reply;
    });

  const overBadNetwork = (transport) => ({
    ready: () => request(transport.ready),
    diagnose: (unit) => request(() => transport.diagnose(unit)),
    refreshToken: () =>
      request(async () => {
        await transport.refreshToken();
        device.tokenExpired = false;
      }),
    commit: (writes) =>
      request(async () => {
        const taken = !device.tokenExpired && (await transport.commit(writes));
        if (taken) world.arrivals.push(writes.map(({ record }) => record.id));
        return taken;
      }),
  });

  function kill() {
    device.session?.outbox.close();
    lanes.forEach((lane) => Object.assign(lane, { steps: [], hung: false }));
  }

  /** Signs this person in. Without a kill first, the last person's calls are still under way. */
  function launch(person) {
    device.session?.outbox.close();
    const announce = (units, how) =>
      Promise.allSettled(
        units.flatMap((unit) => world.kinds.map((kind) => kind.onDeparture?.(session, unit, how))),
      );
    const ports = {
      shelf: openShelf(person.id, "outbox"),
      transport: overBadNetwork(world.server.transportFor(person)),
      newRevision: () => String(world.tick()),
      exclusively: (task) => task(),
      onChange: ({ units }) => (session.units = units),
      onDelivered: async (units) => device.session === session && announce(units, "delivered"),
    };
    const outbox = createOutbox({ ...ports, ...world.sabotage(ports) });
    const session = {
      ...{ device, person, outbox, units: [], open: false },
      async save(work) {
        const entry = { work, device, person, saved: false, discarded: false };
        world.ledger.push(entry);
        await outbox.put(work);
        entry.saved = true;
      },
      async discard(unit) {
        for (const entry of world.ledger)
          if (entry.device === device && entry.work.id === unit.id) entry.discarded = true;
        await Promise.all([announce([unit], "discarded"), outbox.discard([unit.id])]);
      },
    };
    device.session = session;
    openShelf(person.id, CACHE).write("stores", "x".repeat(600)).catch(toldOfStorageFault);
    Promise.all([outbox.load(), ...world.kinds.map((kind) => kind.open?.(session))]).then(() => {
      session.open = true;
      void outbox.flush();
    }, toldOfStorageFault);
  }

  return device;
}
