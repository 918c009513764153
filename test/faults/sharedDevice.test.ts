import { signInWithEmailAndPassword } from "firebase/auth";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { expect, test } from "vitest";
import { firestoreTransport } from "@/services/outbox/firestoreTransport";
import { reading } from "../support/builders";
import { PASSWORD, seedChain } from "../support/chain";
import { clientFor } from "../support/client";

test("a write left hanging in the SDK waits for its author, and the next person's goes", async () => {
  const { manager, inspector, store, cooler, all } = await seedChain();
  const client = await clientFor(manager);
  const [first, next] = [manager, inspector].map(({ id }) => firestoreTransport(client, id));
  const logBy = (person) => [{ collection: "tempLogs", record: reading(person, store, cooler) }];
  const authors = async () => (await all("tempLogs")).map((log) => log.userId).sort();
  const writes = logBy(manager);

  await disableNetwork(client.db);
  const hanging = first.commit(writes);
  await signInWithEmailAndPassword(client.auth, inspector.email, PASSWORD);
  await enableNetwork(client.db);
  await expect(first.ready()).rejects.toMatchObject({ code: "signed-out" });
  await expect(first.commit(writes)).rejects.toMatchObject({ code: "signed-out" });
  await next.ready();
  expect(await next.commit(logBy(inspector))).toBe(true);
  expect(await authors()).toEqual([inspector.id]);

  await signInWithEmailAndPassword(client.auth, manager.email, PASSWORD);
  expect([await hanging, await first.commit(writes)]).toEqual([true, true]);
  expect(await authors()).toEqual([inspector.id, manager.id].sort());
});
