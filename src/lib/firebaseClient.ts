import { getApps, initializeApp, type FirebaseOptions } from "firebase/app";
import { getAuth, initializeAuth, inMemoryPersistence, type Auth } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";
import { authPersistence } from "./authPersistence";

export interface FirebaseClient {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** Another client of this project, signed out, that stores no session. Delete its app after use. */
  spare(): FirebaseClient;
}

let sparesMade = 0;

function clientAround(auth: Auth): FirebaseClient {
  function spare() {
    const app = initializeApp(auth.app.options, `spare-${++sparesMade}`);
    return clientAround(initializeAuth(app, { persistence: inMemoryPersistence }));
  }
  return { auth, db: getFirestore(auth.app), functions: getFunctions(auth.app), spare };
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const firstStart = getApps().length === 0;
  const app = initializeApp(options);
  return clientAround(
    firstStart ? initializeAuth(app, { persistence: authPersistence }) : getAuth(app),
  );
}
