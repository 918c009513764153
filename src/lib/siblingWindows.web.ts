import type { SiblingWindows } from "./siblingWindows.types";

export const siblingWindows = {
  exclusively: (name, task) => navigator.locks.request(name, task),
  watchStorage(onChange) {
    const listener = (event: StorageEvent) => onChange(event.key ?? "");
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
} satisfies SiblingWindows;
