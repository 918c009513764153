import { isEqual } from "es-toolkit/predicate";
import { create } from "zustand";
import { cacheEntry } from "./boundedCache";
import type { ShiftPart } from "./shiftPart";
import { useChecklistLogsStore } from "./useChecklistLogsStore";
import { useFlagActionsStore } from "./useFlagActionsStore";
import { useFoodLogsStore } from "./useFoodLogsStore";
import { useTempLogsStore } from "./useTempLogsStore";

const MIRRORS = [useTempLogsStore, useChecklistLogsStore, useFoodLogsStore, useFlagActionsStore];

/** The moment up to which the device's copy of the binder is known to be whole. */
export const useBinderCopy = create<{ upTo: number }>(() => ({ upTo: 0 }));

let stops: (() => void)[] = [];

/**
 * A mirror is stamped only when its records change. Live mirrors share one stream, so the latest
 * stamp among them vouches for all. Copies that were never live together go by the earliest.
 */
export const binderCopyPart: ShiftPart = {
  async open(me) {
    const cache = cacheEntry<number[]>(me.id, "binderCopy");
    let liveTogether = await cache.read();
    function review() {
      const states = MIRRORS.map((mirror) => mirror.getState());
      const stamps = states.map(({ syncedAt }) => syncedAt ?? 0);
      if (states.every(({ live }) => live) && !isEqual(stamps, liveTogether)) {
        liveTogether = stamps;
        void cache.write(stamps);
      }
      const upTo = isEqual(stamps, liveTogether) ? Math.max(...stamps) : Math.min(...stamps);
      useBinderCopy.setState({ upTo });
    }
    stops = MIRRORS.map((mirror) => mirror.subscribe(review));
    review();
  },
  close() {
    stops.forEach((stop) => stop());
    useBinderCopy.setState({ upTo: 0 });
  },
};
