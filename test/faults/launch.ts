import { asyncNoop, noop } from "es-toolkit/function";
import { appCopier } from "./appCopy";
import { createLane, createTimers } from "./lanes";
import { createNetwork } from "./network";

const copyApp = await appCopier([
  ...["appForeground", "async-storage", "deviceConnection", "deviceFiles", "deviceLocale"],
  ...["expo-crypto", "jpeg", "photoLibrary"],
  ...["backend", "firestore", "firestoreTransport", "keepListening", "recordReads"],
  ...["accounts", "founding", "membership", "wipePerson"],
  ...["createOutbox", "shiftParts"],
]);

/** The app's own session, outbox, draft sync and photo sync, from its start until it is killed. */
export function launchApp(world, device) {
  const { store, people } = world.server;
  const { template } = world;
  const lanes = Array.from({ length: 5 }, createLane);
  const [toDisk, fromDisk, timed, requests, replies] = lanes;
  const timers = createTimers(timed);
  const network = createNetwork(world, device, { requests, replies });
  const personOf = (userId) => people.find(({ id }) => id === userId);
  const signedIn = () => personOf(app.useSessionStore.getState().me.id);
  const profileOf = async (userId) => ({ ...personOf(userId) });
  const SHIFT_PARTS = [];

  /** The real one, with all that it is given noted in the ledger. */
  function createOutbox(ports) {
    const person = signedIn();
    const outbox = app.createOutbox({ ...ports, ...world.sabotage(ports) });
    async function put(work) {
      const entry = { work, device, person, saved: false, discarded: false };
      world.ledger.push(entry);
      await outbox.put(work);
      entry.saved = true;
    }
    return { ...outbox, put };
  }

  const app = copyApp(
    {
      appForeground: { watchForeground: () => noop },
      "async-storage": device.disk.api,
      deviceConnection: { watchConnection: () => noop },
      deviceFiles: { deviceFiles: { folder: device.disk.folder, dropTemporary: noop } },
      deviceLocale: { deviceUnit: () => "F" },
      "expo-crypto": { randomUUID: () => String(world.tick()) },
      jpeg: { jpeg: { toFile: async (uri) => uri, toBase64: async () => "preview" } },
      backend: { backend: noop },
      firestoreTransport: { firestoreTransport: (_, id) => network.transportFor(personOf(id)) },
      keepListening: { reopenStreams: async () => network.catchUp() },
      recordReads: {
        readRecords: (query) => network.read(signedIn(), query),
        watchRecords: (query, { onRecords }) => network.watch(signedIn(), query, onRecords),
      },
      accounts: { closeAccount: asyncNoop },
      founding: { forgetFounding: asyncNoop },
      membership: {
        ...{ readProfile: profileOf, ensureClaims: asyncNoop },
        watchProfile: (id, onChange) => network.listen(() => profileOf(id), onChange),
      },
      createOutbox: { createOutbox },
      shiftParts: { SHIFT_PARTS },
    },
    { ...timers, now: device.now },
  );
  const services = { mediaStore: network.mediaStore };
  for (const part of app.SYNC_PARTS)
    SHIFT_PARTS.push({ ...part, open: (me) => part.open(me, services) });

  // The settings that it kept from an earlier day. It never hears that the plan has lapsed.
  const org = { plan: "pro", entitledUntil: Infinity, templateVersionId: template.id };
  app.useOrganisationStore.setState({ records: [org], live: true });
  app.useStoreListStore.setState({ records: [store], byId: new Map([[store.id, store]]) });
  app.useTemplatesStore.setState({ versions: { [template.id]: template } });
  return { app, timers, network, lanes, toDisk, fromDisk, requests, replies };
}
