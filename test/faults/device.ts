import { memoryDisk } from "../support/memoryDisk";
import { roundTrip } from "./lanes";
import { launchApp } from "./launch";

/** A person is told of these, and nothing reads "Saved". Any other error fails the run. */
export function toldOfStorageFault(error) {
  if (!["device-full", "device-unreadable"].includes(error.code)) throw error;
}

/** A phone. Its disk, signal and clock outlast the app, whose parts it shows as its own. */
export function createDevice(world, index) {
  const device = {
    ...{ index, restart, signIn, sense },
    ...{ session: null, offline: false, tokenExpired: false, clockError: 0 },
    disk: memoryDisk((effect) => roundTrip(device.toDisk, device.fromDisk, effect)),
    now: () => world.tick() + device.clockError,
  };

  /** Kills the app wherever it stands. */
  function restart(person = device.session.person) {
    Object.assign(device, launchApp(world, device));
    signIn(person);
  }

  /** Tells the app the time and the signal, as happens every few seconds. */
  function sense() {
    device.app.useDeviceStore.setState({ online: !device.offline, now: device.now() });
  }

  /** Without a restart first, the last person's calls are still under way. */
  function signIn(person) {
    const { app } = device;
    const session = {
      ...{ device, person, app, open: false, save: app.saveWork },
      /** Work that is being submitted or discarded, and so cannot be tapped. */
      busy: new Set(),
      get units() {
        return app.useOutboxStore.getState().units;
      },
      get drafts() {
        const { drafts, unstored } = app.useDraftsStore.getState();
        // A new draft opens only once it is stored.
        const hasOpened = ({ id, answers }) => !unstored[id] || Object.keys(answers).length > 0;
        return Object.values(drafts).filter(
          (each) => hasOpened(each) && !session.busy.has(each.id),
        );
      },
      finish(id, task) {
        session.busy.add(id);
        return task().finally(() => session.busy.delete(id));
      },
      discard(id, task = () => app.discardUnsent(id)) {
        for (const entry of world.ledger)
          if (entry.device === device && entry.work.id === id) entry.discarded = true;
        world.kinds.forEach((kind) => kind.beforeDiscard?.(session, id));
        return session.finish(id, task);
      },
    };
    device.session = session;
    app.openShelf(person.id, app.CACHE).write("stores", "x".repeat(600)).catch(toldOfStorageFault);
    void app.admit({ uid: person.id }).then(() => {
      const { phase, problem } = app.useSessionStore.getState();
      session.open = phase === "member" && device.session === session;
      if (problem) toldOfStorageFault(problem);
    });
  }

  return device;
}
