import { getApps, initializeApp, type FirebaseOptions } from "firebase/app";
import { getAuth, initializeAuth, type Auth } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";
import { authPersistence } from "./authPersistence";

export interface FirebaseClient {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const firstStart = getApps().length === 0;
  const app = initializeApp(options);
  return {
    auth: firstStart ? initializeAuth(app, { persistence: authPersistence }) : getAuth(app),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
