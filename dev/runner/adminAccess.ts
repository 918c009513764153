import { getApps, initializeApp } from "firebase-admin/app";
import { HOST, PROJECT_ID, type Ports } from "../ports";

/** Points this process's Admin SDK at the emulators. */
export function attachAdmin(ports: Ports): void {
  process.env.METADATA_SERVER_DETECTION = "none";
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  if (getApps().length === 0) initializeApp({ projectId: PROJECT_ID });
}

/** For bulk seeding, which would otherwise wait on a trigger for every document. */
export async function withTriggersOff<Value>(
  ports: Ports,
  work: () => Promise<Value>,
): Promise<Value> {
  const turn = (how: "enable" | "disable") =>
    fetch(`http://${HOST}:${ports.hub}/functions/${how}BackgroundTriggers`, { method: "PUT" });
  await turn("disable");
  return work().finally(() => turn("enable"));
}
