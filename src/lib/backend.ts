import type { FirebaseClient } from "./firebaseClient";

let client: FirebaseClient | undefined;

/** The entry calls this once, with the hosted project or the emulators. */
export function attachBackend(chosen: FirebaseClient): void {
  client = chosen;
}

export function backend(): FirebaseClient {
  if (!client) throw new Error("Start the app with startLinewalk, which attaches Firebase.");
  return client;
}
