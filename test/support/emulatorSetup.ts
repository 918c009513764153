import { ensureTestEmulators } from "../../dev/runner/emulators";
import { requireIndexes } from "./indexCheck";

export default async function emulatorSetup() {
  // These emulators live too briefly to repay Java's optimising compiler.
  process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";
  const stopEmulators = await ensureTestEmulators();
  return () => requireIndexes().finally(stopEmulators);
}
