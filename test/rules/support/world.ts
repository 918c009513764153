import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { memoize } from "es-toolkit/function";
import { initializeApp } from "firebase/app";
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from "firebase/firestore/lite";
import { DAY } from "@/domain/calendar";
import { HOST } from "../../../dev/ports";
import { TEST_PORTS } from "../../../dev/runner/settings";

export const RULES = readFileSync("firestore.rules", "utf8");

setLogLevel("silent");
// In a project of its own, a test file fires no trigger and meets no other file's data.
const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
await initializeTestEnvironment({
  projectId,
  firestore: { host: HOST, port: TEST_PORTS.firestore, rules: RULES },
});

export const org = { id: "grill", orgId: "grill", plan: "trial", entitledUntil: Date.now() + DAY };
export const store = { id: "elm", orgId: org.id, timezone: "UTC" };
export const otherStore = { ...store, id: "oak" };
export const rivalStore = { ...store, id: "pier", orgId: "rival" };

export const member = (id, role, fields = {}) => ({
  id,
  role,
  orgId: org.id,
  displayName: id,
  storeIds: [store.id],
  disabled: false,
  ...fields,
});

export const author = member("author", "inspector");
export const inspector = member("inspector", "inspector");
export const manager = member("manager", "manager");
export const admin = member("admin", "admin", { storeIds: [] });

// `claims` is what a person's token says, where that differs from their user document.
const MEMBERS = [
  author,
  inspector,
  manager,
  admin,
  member("unassigned", "manager", { storeIds: [otherStore.id] }),
  member("demoted", "inspector", { storeIds: [], claims: { orgId: org.id, role: "admin" } }),
  member("disabled", "admin", { disabled: true }),
  member("unclaimed", "admin", { claims: {} }),
  member("rival", "admin", { orgId: "rival" }),
  member("moved", "admin", { orgId: "rival", claims: { orgId: org.id, role: "admin" } }),
];
export const newcomer = member("newcomer", "admin", { claims: {} });
const signedOut = member("signedOut", "admin");
export const CALLERS = [...MEMBERS, newcomer, signedOut];

/**
 * The full SDK reads through a gRPC listen stream, which the emulator garbles now and then
 * (firebase-tools issue 8654). Lite asks the same rules over REST.
 */
function connect(mockUserToken?) {
  const database = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(database, HOST, TEST_PORTS.firestore, { mockUserToken });
  return database;
}

const withoutRules = connect("owner");
const databaseOf = memoize((person) => {
  const { id, orgId, role, claims = { orgId, role } } = person;
  return person === signedOut ? connect() : connect({ sub: id, ...claims });
});

function commit(database, writes) {
  const batch = writeBatch(database);
  for (const [name, record] of writes)
    batch.set(doc(database, name, record.id), record, { merge: true });
  return batch.commit();
}

/** Stores [collection, record] pairs with the rules off. */
export const seed = (...writes) => commit(withoutRules, writes);

/** False only for the rules' own denial. Any other failure fails the test. */
const allowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );

/** Sends [collection, record] pairs in one batch, as the outbox does. */
export const canWrite = (person, ...writes) => allowed(commit(databaseOf(person), writes));
export const canGet = (person, name, id) => allowed(getDoc(doc(databaseOf(person), name, id)));
export const canUpdate = (person, name, id, fields) =>
  allowed(updateDoc(doc(databaseOf(person), name, id), fields));
export const canDelete = (person, name, id) =>
  allowed(deleteDoc(doc(databaseOf(person), name, id)));

/** Each filter is [field, operator, value]. */
export const canList = (person, name, ...filters) =>
  allowed(
    getDocs(
      query(collection(databaseOf(person), name), ...filters.map((filter) => where(...filter))),
    ),
  );
export const IN_ORG = ["orgId", "==", org.id];

await seed(
  ["organisations", org],
  ["organisations", { ...org, id: "rival", orgId: "rival" }],
  ["templateVersions", { id: "v1", orgId: org.id }],
  ...[store, otherStore, rivalStore].map((each) => ["stores", each]),
  ...MEMBERS.map((each) => ["users", each]),
);
