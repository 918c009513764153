import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { HOST } from "../ports";
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE } from "../sample/people";
import { seedSampleChain } from "../sample/seedSampleChain";
import { attachAdmin } from "./adminAccess";
import { runJobs } from "./devFunctions";
import { startEmulators } from "./emulators";
import { spawnExpo } from "./expo";
import { interruption } from "./interruption";
import { requireFreePorts, runCommand } from "./prerequisites";
import { DEV_PORTS, scratch } from "./settings";

const JOBS_EVERY = 4000;

function printWelcome() {
  const logins = SAMPLE_PEOPLE.map(({ role, email }) => `    ${role.padEnd(10)} ${email}`);
  console.log(`\nLinewalk is at http://${HOST}:${DEV_PORTS.web}\n`);
  console.log(
    `  Sign up, or use a test login with the password ${SAMPLE_PASSWORD}\n${logins.join("\n")}\n`,
  );
  console.log("  Ctrl-C stops everything and keeps the data.\n");
}

async function keepRunningJobs(signal: AbortSignal) {
  while (!signal.aborted) {
    await runJobs(DEV_PORTS).catch(
      (error: Error) => signal.aborted || console.error(error.message),
    );
    await sleep(JOBS_EVERY, null, { ref: false });
  }
}

runCommand(async () => {
  const { phone } = parseArgs({ options: { phone: { type: "boolean" } } }).values;
  await requireFreePorts([DEV_PORTS.web]);
  const interrupted = interruption();
  console.log("Starting the emulators…");
  const stopEmulators = await startEmulators({
    ports: DEV_PORTS,
    dataFolder: scratch("data"),
    listenOn: phone ? "0.0.0.0" : HOST,
    watch: true,
  });
  attachAdmin(DEV_PORTS);
  await seedSampleChain(DEV_PORTS);

  const jobs = new AbortController();
  void keepRunningJobs(jobs.signal);
  const expo = spawnExpo([
    "start",
    "dev",
    phone ? "--lan" : "--localhost",
    "--port",
    String(DEV_PORTS.web),
  ]);
  const expoExited = once(expo, "exit");
  const answers = () =>
    fetch(`http://${HOST}:${DEV_PORTS.web}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (expo.exitCode === null && expo.signalCode === null && !(await answers())) await sleep(500);
  if (expo.exitCode === null) printWelcome();

  await Promise.race([interrupted, expoExited]);
  console.log("Stopping…");
  jobs.abort();
  expo.kill();
  await Promise.all([expoExited, stopEmulators()]);
  process.exit(expo.exitCode ?? 0);
});
