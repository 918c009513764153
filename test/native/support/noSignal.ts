import { addEventListener } from "@react-native-community/netinfo";
import { deleteApp, getApps } from "firebase/app";
import { setLogLevel } from "firebase/firestore";
import { attachBackend } from "@/lib/backend";
import { createFirebaseClient } from "@/lib/firebaseClient";
import { EMULATOR_OPTIONS, pointAtEmulators } from "../../../dev/emulatorClient";
import { HOST, portsFrom } from "../../../dev/ports";

/** Firestore's streams go through this, and hang. */
class UnansweredRequest {
  open() {}
  setRequestHeader() {}
  send() {}
  abort() {}
}

/**
 * Attaches the real Firebase SDK with both of its transports cut, so that it opens no socket.
 * Only the server calls named in `replies` get an answer.
 */
export function attachUnreachableFirebase(replies) {
  jest.mocked(addEventListener).mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  globalThis.XMLHttpRequest = UnansweredRequest;
  globalThis.fetch = async (url, { body }) => {
    const { name, input } = url.endsWith("/api") ? JSON.parse(body).data : {};
    if (!replies[name]) throw new TypeError("Network request failed");
    const result = await replies[name](input);
    return { status: 200, json: async () => ({ result }) };
  };
  setLogLevel("silent");
  attachBackend(pointAtEmulators(createFirebaseClient(EMULATOR_OPTIONS), HOST, portsFrom(0)));
}

export const detachFirebase = () => Promise.all(getApps().map(deleteApp));
