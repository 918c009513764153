import path from "node:path";
import { portsFrom } from "../ports";

export const ROOT = path.resolve(__dirname, "../..");

/** Emulator data, logs, sent mail and builds for tests. Git ignores it. */
export const scratch = (...parts: string[]) => path.join(ROOT, ".dev", ...parts);

const firstPort = Number(process.env.LINEWALK_PORT || 8400);
if (!Number.isInteger(firstPort) || firstPort < 1024 || firstPort > 65000) {
  console.error(
    `LINEWALK_PORT is "${process.env.LINEWALK_PORT}": set it to a whole number from 1024 to 65000.`,
  );
  process.exit(1);
}

export const DEV_PORTS = portsFrom(firstPort);
/** Tests have their own, so that they can run beside the app. */
export const TEST_PORTS = portsFrom(firstPort + 10);

/** Keeps the Firebase CLI from calling out of this machine. */
export const STAY_LOCAL = {
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
};
