import { localDate, MINUTE } from "@/domain/calendar";
import type { User } from "@/domain/people";
import { allFinished } from "@/lib/allFinished";
import { watchForeground } from "@/lib/appForeground";
import { reopenStreams } from "@/services/keepListening";
import type { OperatorServices } from "@/services/operatorServices";
import { nearStores, workableStores } from "./chain";
import { useOrganisationStore, useStoreListStore } from "./chainMirrors";
import type { Scope } from "./shiftPart";
import { SHIFT_PARTS } from "./shiftParts";
import { useDeviceStore, watchReconnection } from "./useDeviceStore";
import { useEchoStore } from "./useEchoStore";
import { useInspectionsStore } from "./useInspectionsStore";
import { sendNow } from "./useOutboxStore";
import { usePreferencesStore } from "./usePreferencesStore";
import { currentUser, useSessionStore } from "./useSessionStore";

const LONG_SLEEP = 5 * MINUTE;

let stops: (() => void)[] = [];

function currentScope(): Scope {
  const me = currentUser();
  const org = useOrganisationStore.getState().records[0] ?? null;
  const stores = workableStores(useStoreListStore.getState().records, me);
  const near = nearStores(stores, usePreferencesStore.getState().recentStoreIds);
  const [store] = near;
  return {
    me,
    org,
    storeIds: store ? [store.id] : [],
    nearStoreIds: near.map(({ id }) => id).sort(),
    today: localDate(Date.now(), (store ?? org)?.timezone ?? "UTC"),
  };
}

function followScope() {
  const scope = currentScope();
  SHIFT_PARTS.forEach((part) => part.follow?.(scope));
}

const reconnect = () => void reopenStreams().then(sendNow);

/** Loads one person's data from the device, then starts their listeners and their sync. */
export async function openShift(me: User, services: OperatorServices): Promise<void> {
  await allFinished(SHIFT_PARTS.map((part) => part.open(me, services)));

  // Following the scope changes the stores that it is read from, so changes are gathered up.
  let state: "idle" | "due" | "closed" = "idle";
  function followSoon() {
    if (state !== "idle") return;
    state = "due";
    queueMicrotask(() => {
      if (state === "closed") return;
      state = "idle";
      followScope();
    });
  }

  stops = [
    () => (state = "closed"),
    ...[
      useSessionStore,
      useOrganisationStore,
      useStoreListStore,
      usePreferencesStore,
      useDeviceStore,
      useEchoStore,
      useInspectionsStore,
    ].map((store) => store.subscribe(followSoon)),
    watchReconnection(reconnect),
    watchForeground((awayMs) => (awayMs > LONG_SLEEP ? reconnect() : void sendNow())),
  ];
  followScope();
  void sendNow();
}

export function closeShift(): void {
  stops.forEach((stop) => stop());
  stops = [];
  SHIFT_PARTS.forEach((part) => part.close());
}
