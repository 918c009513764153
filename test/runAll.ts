import concurrently from "concurrently";
import { runInterruptibly } from "../dev/runner/interruption";
import { DEV_PORTS } from "../dev/runner/settings";

// One suite that computes runs beside one that waits on the emulators. More would crowd two cores.
runInterruptibly(async (interrupted) => {
  async function inTurn(...suites) {
    interrupted.throwIfAborted();
    await concurrently(suites, { maxProcesses: 1, timings: true }).result.catch(() => {
      process.exitCode = 1;
    });
  }

  const built = inTurn("npm:typecheck", "npm:test:build");
  const served = inTurn({ command: "npm:test:server", env: { LINEWALK_PORT: DEV_PORTS.web + 10 } });
  await Promise.all([
    built.then(() => inTurn("npm:test:native", "npm:lint", "npm:test:unit")),
    // It waits for the build too, since each start of Metro blanks NativeWind's one cache.
    Promise.all([served, built]).then(() => inTurn("npm:test:e2e")),
  ]);
  interrupted.throwIfAborted();
  console.log(process.exitCode ? "A suite failed: see the tables above." : "Every suite passed.");
});
