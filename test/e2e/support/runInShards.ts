import { spawn } from "node:child_process";
import { once } from "node:events";
import { HOST } from "../../../dev/ports";
import { withTriggersOff } from "../../../dev/runner/adminAccess";
import { runInterruptibly } from "../../../dev/runner/interruption";
import { TEST_PORTS } from "../../../dev/runner/settings";
import emulatorSetup from "../../support/emulatorSetup";

/** After each write the Firestore emulator scans all that it holds, so each shard starts empty. */
const SHARDS = 4;

async function playwright(args, env = {}) {
  const runner = spawn(
    process.execPath,
    [require.resolve("@playwright/test/cli"), "test", ...args],
    {
      stdio: "inherit",
      env: { ...process.env, ...env },
    },
  );
  const [status] = await once(runner, "exit");
  if (status !== 0) process.exitCode = 1;
}

/** Deleted documents would still be scanned. A reset drops the triggers too, until they are turned on. */
const emptyFirestore = () =>
  withTriggersOff(TEST_PORTS, async () => {
    const reply = await fetch(`http://${HOST}:${TEST_PORTS.firestore}/reset`, { method: "POST" });
    if (!reply.ok) throw new Error(`The emulator was not emptied: ${await reply.text()}`);
  });

async function runAllShards(interrupted) {
  for (let shard = 1; shard <= SHARDS && !interrupted.aborted; shard++) {
    if (shard > 1) await emptyFirestore();
    await playwright(
      [`--shard=${shard}/${SHARDS}`, `--output=test-results/${shard}`],
      shard > 1 && { REUSE_WEB_BUILD: "1" },
    );
  }
}

runInterruptibly(async (interrupted) => {
  const chosen = process.argv.slice(2);
  if (chosen.length > 0) return playwright(chosen);
  const stopEmulators = await emulatorSetup();
  await runAllShards(interrupted).finally(stopEmulators);
});
