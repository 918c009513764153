import type { SiblingWindows } from "./siblingWindows.types";

export const siblingWindows = {
  exclusively: (name, task) => navigator.locks.request(name, task),
  watchShelf(name, onChange) {
    const listener = ({ key }: StorageEvent) => key?.includes(`/${name}/`) && onChange();
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
} satisfies SiblingWindows;
