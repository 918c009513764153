import type { SiblingWindows } from "./siblingWindows.types";

/** A phone runs one copy of the app. */
export const siblingWindows: SiblingWindows = {
  exclusively: (_name, task) => task(),
  claim: () => () => {},
  isClaimed: async () => false,
  watchShelf: () => () => {},
};
