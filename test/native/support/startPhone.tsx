import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, renderRouter } from "expo-router/testing-library";
import { DEVICE, openShelf } from "@/lib/deviceStorage";
import { ServicesProvider } from "@/providers/ServicesProvider";
import { cacheEntry } from "@/stores/boundedCache";
import { useSessionStore } from "@/stores/useSessionStore";
import { EMULATOR_OPTIONS } from "../../../dev/emulatorClient";
import { attachUnreachableFirebase, detachFirebase } from "./noSignal";
import { cooler, organisation, person, store, template } from "./records";

/** Lets storage, promises and this much of Jest's fake time run their course. */
export const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

async function saveSession(me, cached, items) {
  const authUser = {
    ...{ uid: me.id, email: me.email, emailVerified: false, isAnonymous: false },
    stsTokenManager: { refreshToken: "refresh", accessToken: "expired", expirationTime: 1 },
  };
  await AsyncStorage.setItem(
    `firebase:authUser:${EMULATOR_OPTIONS.apiKey}:[DEFAULT]`,
    JSON.stringify(authUser),
  );
  await openShelf(DEVICE, "session").write("me", me);
  await openShelf(me.id, "templates").write(organisation.templateVersionId, template(items));
  const mirrors = {
    ...{ organisation: [organisation], stores: [store], people: [me], equipment: [cooler] },
    ...{ actions: [], tempLogs: [], checklistLogs: [], inspections: [], ...cached },
  };
  for (const [name, records] of Object.entries(mirrors)) {
    const kept = { records, syncedAt: Date.now(), storeId: store.id, whole: true };
    await cacheEntry(me.id, name).write(kept);
  }
}

async function quit() {
  cleanup();
  useSessionStore.setState(useSessionStore.getInitialState());
  await detachFirebase();
}

afterEach(async () => {
  await quit();
  await AsyncStorage.clear();
});

/**
 * Starts the real routes as a phone with no signal would.
 * `me`: whose session is saved, or null. `cached`: records by mirror name. `items`: the template.
 * `services`: the OperatorServices. `replies`: functions that answer server calls, by name.
 */
export async function startPhone({
  me = person("manager"),
  at = "/",
  cached = {},
  items = [{}, {}, {}],
  services = {},
  replies = {},
} = {}) {
  async function launch(initialUrl) {
    // renderRouter does this too, but Firebase sets its first timers before then.
    // Without `now`, the clock would jump by however long the machine has really taken.
    jest.useFakeTimers({ now: Date.now() });
    attachUnreachableFirebase(replies);
    renderRouter("app", {
      initialUrl,
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>{children}</ServicesProvider>
      ),
    });
    await settle();
  }
  if (me) await saveSession(me, cached, items);
  await launch(at);
  return { restart: () => quit().then(() => launch("/")) };
}
