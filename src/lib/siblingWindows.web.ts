import type { SiblingWindows } from "./siblingWindows.types";

export const siblingWindows = {
  exclusively: (name, task) => navigator.locks.request(name, task),
  claim(name) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request(name, { mode: "shared" }, () => released);
    return release;
  },
  async isClaimed(name) {
    const { held = [] } = await navigator.locks.query();
    return held.some((lock) => lock.name === name);
  },
  watchShelf(name, onChange) {
    const listener = ({ key }: StorageEvent) => key?.includes(`/${name}/`) && onChange();
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
} satisfies SiblingWindows;
