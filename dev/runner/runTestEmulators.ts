import { spawn } from "node:child_process";
import { once } from "node:events";
import { startEmulators } from "./emulators";
import { runInterruptibly } from "./interruption";
import { TEST_PORTS } from "./settings";

// Keeps the tests' emulators up for one command or, without one, until Ctrl-C.
runInterruptibly(async (interrupted) => {
  const [command, ...args] = process.argv.slice(2);
  const stop = await startEmulators({ ports: TEST_PORTS, watch: !command });
  if (interrupted.aborted) {
    process.exitCode = 1;
  } else if (command) {
    const [code] = (await once(spawn(command, args, { stdio: "inherit" }), "exit")) as [
      number | null,
    ];
    process.exitCode = code ?? 1;
  } else {
    console.log("The tests' emulators are up, and each suite will use them. Ctrl-C stops them.");
    await once(interrupted, "abort");
  }
  await stop();
});
