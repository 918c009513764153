import { uniq } from "es-toolkit/array";
import { create } from "zustand";
import type { Unit } from "@/domain/temperature";
import type { Lane } from "@/domain/timing";
import { deviceUnit } from "@/lib/deviceLocale";
import { openShelf, type Shelf } from "@/lib/deviceStorage";
import type { ShiftPart } from "./shiftPart";

export const NEAR_STORES = 30;

/** What this person last chose on this device. */
interface Preferences {
  unit: Unit;
  lane: Lane;
  /** The current store first. */
  recentStoreIds: string[];
}

export const usePreferencesStore = create<Preferences>(() => ({
  unit: deviceUnit(),
  lane: "drive_thru",
  recentStoreIds: [],
}));

let shelf: Shelf<Preferences> | null = null;
let lastCurrent: string | undefined;

export function prefer(choice: Partial<Preferences>): void {
  usePreferencesStore.setState(choice);
  // A choice that cannot be stored still holds until the app closes.
  shelf?.write("all", usePreferencesStore.getState()).catch(() => {});
}

export function switchStore(storeId: string): void {
  const { recentStoreIds } = usePreferencesStore.getState();
  prefer({ recentStoreIds: uniq([storeId, ...recentStoreIds]).slice(0, NEAR_STORES) });
}

export const preferencesPart: ShiftPart = {
  async open(me) {
    shelf = openShelf(me.id, "preferences");
    usePreferencesStore.setState((await shelf.read("all")) ?? {});
  },
  follow({ storeIds: [current] }) {
    // Putting it first stops a store that is added or restored from taking its place mid-shift.
    // At launch the list may be a stale copy that lacks the chosen store, so that choice stands.
    const moved = lastCurrent !== undefined && current !== lastCurrent;
    const { recentStoreIds } = usePreferencesStore.getState();
    if (current && (moved || !recentStoreIds.includes(current))) switchStore(current);
    lastCurrent = current;
  },
  close() {
    lastCurrent = undefined;
    shelf = null;
    usePreferencesStore.setState(usePreferencesStore.getInitialState());
  },
};
