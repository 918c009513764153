import { randomUUID } from "node:crypto";
import { initializeApp } from "firebase/app";
import { getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { doc, getFirestore, setLogLevel, writeBatch } from "firebase/firestore";
import * as lite from "firebase/firestore/lite";
import { getFunctions, httpsCallable } from "firebase/functions";
import { EMULATOR_OPTIONS, pointAtEmulators } from "../../dev/emulatorClient";
import { HOST } from "../../dev/ports";
import { TEST_PORTS } from "../../dev/runner/settings";
import { PASSWORD } from "./chain";

setLogLevel("silent");

function freshClient() {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const services = { auth: getAuth(app), db: getFirestore(app), functions: getFunctions(app) };
  return { ...services, spare: freshClient };
}

/** The real client SDK, signed in as this person, or signed out without one. */
export async function clientFor(person?) {
  const client = pointAtEmulators(freshClient(), HOST, TEST_PORTS);
  const reader = lite.getFirestore(client.db.app);
  lite.connectFirestoreEmulator(reader, HOST, TEST_PORTS.firestore);
  if (person) await signInWithEmailAndPassword(client.auth, person.email, PASSWORD);

  const call = async ({ name }, input) =>
    (await httpsCallable(client.functions, "api")({ name, input })).data;
  return {
    ...client,
    /** Reads over REST, since the emulator now and then garbles the full SDK's gRPC listen stream. */
    reader,
    call,
    /** The coded error of a call, or null if it was not refused. */
    refusal: (contract, input) =>
      call(contract, input).then(
        () => null,
        (error) => error.details ?? Promise.reject(error),
      ),
    /** Writes [collection, record] pairs in one batch, as the outbox does. */
    write(...writes) {
      const batch = writeBatch(client.db);
      for (const [collection, record] of writes)
        batch.set(doc(client.db, collection, record.id), record, { merge: true });
      return batch.commit();
    },
  };
}
