import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, openSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import devConfig from "../../firebase.dev.json";
import { HOST, PROJECT_ID, type Ports } from "../ports";
import { bundleDevFunctions, functionsAnswer } from "./devFunctions";
import { requireEmulatorTools, requireFreePorts, SetupError } from "./prerequisites";
import { mailFolder } from "./sentMail";
import { ROOT, scratch, STAY_LOCAL, TEST_PORTS } from "./settings";

const START_WAIT = 240_000;

interface EmulatorOptions {
  ports: Ports;
  /** Where the data is kept between runs. Without it, each run starts empty. */
  dataFolder?: string;
  listenOn?: string;
  watch?: boolean;
  /** Even with triggers off, Firestore posts every write to the functions. */
  withFunctions?: boolean;
  /** A file in which the functions log all that they send to Firestore and get back. */
  trafficFile?: string;
}

export const emulatorLog = (ports: Ports) => scratch(`emulators-${ports.web}`, "output.log");

const answers = (port: number) =>
  fetch(`http://${HOST}:${port}`).then(
    ({ ok }) => ok,
    () => false,
  );

/** The CLI takes ports only from its config file, which must sit in the project's root. */
function writeConfig({ web, firestore, firestoreSocket, ...others }: Ports, host: string): string {
  const emulators = {
    ...devConfig.emulators,
    ...Object.fromEntries(Object.entries(others).map(([name, port]) => [name, { host, port }])),
    firestore: { host, port: firestore, websocketPort: firestoreSocket },
  };
  const file = path.join(ROOT, `firebase.${web}.local.json`);
  writeFileSync(file, JSON.stringify({ ...devConfig, emulators }));
  return file;
}

/** Starts Auth, Firestore and the dev functions. Returns how to stop them. */
export async function startEmulators({
  ports,
  dataFolder,
  listenOn = HOST,
  watch = false,
  withFunctions = true,
  trafficFile,
}: EmulatorOptions) {
  requireEmulatorTools();
  await requireFreePorts(Object.values(ports).filter((port) => port !== ports.web));
  const stopBundling = await bundleDevFunctions(watch);

  const logFile = emulatorLog(ports);
  const folder = path.dirname(logFile);
  mkdirSync(folder, { recursive: true });
  const log = openSync(logFile, "w");
  const cli = spawn(
    "firebase",
    [
      ...["emulators:start", "--project", PROJECT_ID],
      ...["--only", withFunctions ? "auth,firestore,functions" : "auth,firestore"],
      ...["--config", writeConfig(ports, listenOn)],
      ...(dataFolder && existsSync(dataFolder) ? ["--import", dataFolder] : []),
      ...(dataFolder ? ["--export-on-exit", dataFolder] : []),
    ],
    {
      cwd: folder,
      stdio: ["ignore", log, log],
      // In a group of its own it gets one signal, ours. A second would cut its export short.
      detached: true,
      env: {
        ...process.env,
        ...STAY_LOCAL,
        // The CLI finds a running hub through a file in here, which two checkouts must not share.
        TMPDIR: folder,
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        LINEWALK_CHECKOUT: ROOT,
        LINEWALK_APP_URL: `http://${HOST}:${ports.web}`,
        LINEWALK_MAIL_FOLDER: mailFolder(ports),
        LINEWALK_TRAFFIC_FILE: trafficFile,
      },
    },
  );
  const exited = once(cli, "exit");
  const interrupt = () => cli.killed || cli.kill("SIGINT");
  process.once("exit", interrupt);

  async function stop() {
    interrupt();
    await Promise.all([exited, stopBundling()]);
  }

  // Ctrl-C does not end this wait: a half-started CLI could export half the data over the whole.
  const deadline = Date.now() + START_WAIT;
  while (!(await (withFunctions ? functionsAnswer(ports) : answers(ports.auth)))) {
    if (cli.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new SetupError(`The emulators did not start: see ${path.relative(ROOT, logFile)}.`);
    }
    await sleep(500);
  }
  return stop;
}

/** Starts the tests' emulators, unless `npm run emulators` already has. */
export async function ensureTestEmulators(): Promise<() => Promise<void>> {
  return (await functionsAnswer(TEST_PORTS))
    ? async () => {}
    : startEmulators({ ports: TEST_PORTS });
}
