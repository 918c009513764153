import { once } from "node:events";
import { startEmulators } from "./emulators";
import { runInterruptibly } from "./interruption";
import { TEST_PORTS } from "./settings";

runInterruptibly(async (interrupted) => {
  const stop = await startEmulators({ ports: TEST_PORTS, watch: true });
  if (!interrupted.aborted) {
    console.log("The tests' emulators are up, and each suite will use them. Ctrl-C stops them.");
    await once(interrupted, "abort");
  }
  await stop();
});
