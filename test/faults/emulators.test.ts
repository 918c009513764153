import { expect, test, vi } from "vitest";
import { HOUR } from "@/domain/calendar";
import { firestoreTransport } from "@/services/outbox/firestoreTransport";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { runSchedule } from "./schedule";
import { AUTHORED, FOLDED } from "./work";

// The emulator now and then garbles the listen stream, and the SDK then stops reading for about a
// minute. So the transport's reads go over REST, as the same person and under the same rules.
// A schedule finishes each request before the next, so no write is pending during a read.
vi.mock("firebase/firestore", async (importOriginal) => {
  const { doc, getDoc, getFirestore, setLogLevel } = await import("firebase/firestore/lite");
  setLogLevel("silent");
  async function getDocFromServer({ firestore, path }) {
    const snapshot = await getDoc(doc(getFirestore(firestore.app), path));
    return Object.assign(snapshot, { metadata: { hasPendingWrites: false } });
  }
  return { ...(await importOriginal()), getDocFromServer };
});

async function emulatedServer() {
  const chain = await seedChain({ since: Date.now() - 48 * HOUR });
  const people = [chain.manager, chain.inspector];
  const clients = await Promise.all(people.map((person) => clientFor(person)));
  const collections = [...AUTHORED, ...Object.keys(FOLDED)];
  return {
    ...chain,
    people,
    templateVersionId: await chain.setTemplate([{}, {}, {}, {}]),
    transportFor: (person) => firestoreTransport(clients[people.indexOf(person)], person.id),
    saveAccess: ({ id, storeIds }) => records("users").doc(id).update({ storeIds }),
    setPlan: (entitledUntil) => chain.changeOrg({ entitledUntil }),
    eventually: (check) => vi.waitFor(check, { timeout: 60_000, interval: 200 }),
    snapshot: async () =>
      Object.fromEntries(
        await Promise.all(collections.map(async (name) => [name, await chain.all(name)])),
      ),
  };
}

test.each([1, 2, 3])(
  "schedule %i loses nothing under the real rules and triggers",
  async (seed) => {
    const ledger = await runSchedule(seed, await emulatedServer());
    expect(ledger.some((entry) => entry.saved)).toBe(true);
  },
);
