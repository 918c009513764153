import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { HOST } from "../ports";
import { emailFor } from "../sample/history/setting";
import { SAMPLE_LOGINS, SAMPLE_PASSWORD, SAMPLE_PREFIX } from "../sample/people";
import { seedSampleChain } from "../sample/seedSampleChain";
import { attachAdmin } from "./adminAccess";
import { runJobs } from "./devFunctions";
import { startEmulators } from "./emulators";
import { startDevServer } from "./expo";
import { requireFreePorts, SetupError } from "./prerequisites";
import { runInterruptibly } from "./interruption";
import { showSentMail } from "./sentMail";
import { DEV_PORTS, scratch } from "./settings";

const JOBS_EVERY = 4000;

function phoneAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `exp://${address}:${DEV_PORTS.web}`);
}

function printWelcome(phone: boolean) {
  const logins = SAMPLE_LOGINS.map(
    ({ role, key }) => `    ${role.padEnd(10)} ${emailFor(SAMPLE_PREFIX, key)}`,
  );
  console.log(`\nLinewalk is at http://${HOST}:${DEV_PORTS.web}\n`);
  if (phone) for (const address of phoneAddresses()) console.log(`  In Expo Go: ${address}\n`);
  console.log(
    `  Sign up, or use a test login with the password ${SAMPLE_PASSWORD}\n${logins.join("\n")}\n`,
  );
  console.log("  Sign-in links, invitations and alerts are printed here, and never sent.");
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

function appAnswers(): Promise<boolean> {
  return fetch(`http://${HOST}:${DEV_PORTS.web}/status`).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Serves the app and runs the jobs, until Ctrl-C or until Expo gives up. */
async function serveApp(phone: boolean, interrupted: AbortSignal) {
  const expo = startDevServer(DEV_PORTS.web, phone ? "lan" : "localhost");
  const ended = new AbortController();
  const exited = once(expo, "exit").finally(() => ended.abort());
  interrupted.addEventListener("abort", () => expo.kill());
  void keepRunningJobs(ended.signal);
  showSentMail(DEV_PORTS, ended.signal);
  while (!ended.signal.aborted && !(await appAnswers())) await sleep(500);
  if (!ended.signal.aborted) printWelcome(phone);
  await exited;
  if (expo.exitCode) throw new SetupError("Expo stopped: its own message is above.");
}

runInterruptibly(async (interrupted) => {
  const { phone = false } = parseArgs({ options: { phone: { type: "boolean" } } }).values;
  await requireFreePorts([DEV_PORTS.web]);
  console.log("Starting the emulators…");
  const stopEmulators = await startEmulators({
    ports: DEV_PORTS,
    dataFolder: scratch("data"),
    listenOn: phone ? "0.0.0.0" : HOST,
    watch: true,
  });
  try {
    attachAdmin(DEV_PORTS);
    if (!interrupted.aborted) await seedSampleChain(DEV_PORTS);
    if (!interrupted.aborted) await serveApp(phone, interrupted);
  } finally {
    await stopEmulators();
  }
});
