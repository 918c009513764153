import { ensureTestEmulators } from "../../dev/runner/emulators";
import { requireIndexes } from "./indexCheck";

export default async function emulatorSetup() {
  const stopEmulators = await ensureTestEmulators();
  return () => requireIndexes().finally(stopEmulators);
}
