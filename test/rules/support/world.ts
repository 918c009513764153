import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { memoize } from "es-toolkit/function";
import { setLogLevel } from "firebase/firestore";
import { afterAll } from "vitest";
import { DAY } from "@/domain/calendar";
import { HOST } from "../../../dev/ports";
import { TEST_PORTS } from "../../../dev/runner/settings";

export const RULES = readFileSync("firestore.rules", "utf8");

setLogLevel("silent");
// In a project of its own, a test file fires no trigger and meets no other file's data.
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: { host: HOST, port: TEST_PORTS.firestore, rules: RULES },
});
afterAll(() => environment.cleanup());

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

export const databaseOf = memoize((person) => {
  const { id, orgId, role, claims = { orgId, role } } = person;
  return (
    person === signedOut
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(id, claims)
  ).firestore();
});

function commit(database, writes) {
  const batch = database.batch();
  for (const [collection, record] of writes)
    batch.set(database.collection(collection).doc(record.id), record, { merge: true });
  return batch.commit();
}

/** Stores [collection, record] pairs with the rules off. */
export const seed = (...writes) =>
  environment.withSecurityRulesDisabled((context) => commit(context.firestore(), writes));

/** False only for the rules' own denial. Any other failure fails the test. */
export const allowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );

/** Sends [collection, record] pairs in one batch, as the outbox does. */
export const canWrite = (person, ...writes) => allowed(commit(databaseOf(person), writes));

await seed(
  ["organisations", org],
  ["organisations", { ...org, id: "rival", orgId: "rival" }],
  ["templateVersions", { id: "v1", orgId: org.id }],
  ...[store, otherStore, rivalStore].map((each) => ["stores", each]),
  ...MEMBERS.map((each) => ["users", each]),
);
