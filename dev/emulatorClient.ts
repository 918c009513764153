import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import type { FirebaseClient } from "@/lib/firebaseClient";
import { PROJECT_ID, type Ports } from "./ports";

export const EMULATOR_OPTIONS = { projectId: PROJECT_ID, apiKey: "emulator" };

export function pointAtEmulators(
  client: FirebaseClient,
  host: string,
  ports: Ports,
): FirebaseClient {
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return { ...client, spare: () => pointAtEmulators(client.spare(), host, ports) };
}
