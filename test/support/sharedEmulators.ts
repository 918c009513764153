import emulatorSetup from "./emulatorSetup";

/** Vitest sets each suite up before the first test, and ends none until the last, so one start serves all. */
export default function sharedEmulators({ vitest }) {
  if (vitest.getProvidedContext().emulators) return;
  vitest.provide("emulators", true);
  return emulatorSetup();
}
