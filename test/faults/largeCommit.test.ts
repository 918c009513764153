import { range } from "es-toolkit/math";
import { getApps } from "firebase/app";
import { runTransaction } from "firebase/firestore";
import { expect, test, vi } from "vitest";
import { firestoreTransport } from "@/services/outbox/firestoreTransport";
import { SMALL_COMMIT } from "@/services/outbox/outboxUnit";
import { submitted } from "../support/builders";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";

vi.mock("firebase/firestore", async (importOriginal) => {
  const sdk = await importOriginal();
  return { ...sdk, runTransaction: vi.fn(sdk.runTransaction) };
});

test("a large commit obeys the rules, can be repeated, and survives a request that times out", async () => {
  const { manager, inspector, store, setTemplate, all } = await seedChain();
  const items = range(SMALL_COMMIT).map((index) => ({ id: `item-${index}` }));
  const templateId = await setTemplate(items);
  const results = Object.fromEntries(items.map(({ id }) => [id, "pass"]));
  const submitBy = (person) =>
    submitted(person, store, templateId, results).writes.map(([collection, record]) => ({
      collection,
      record,
    }));
  const aroundRequest = vi.fn((_writes, request) => request());
  const { commit } = firestoreTransport(await clientFor(manager), manager.id, aroundRequest);
  const [first, second] = [submitBy(manager), submitBy(manager)];

  expect(await commit(submitBy(inspector))).toBe(false);
  expect(await commit(first)).toBe(true);
  expect(await commit(first)).toBe(true);

  runTransaction.mockRejectedValue({ code: "deadline-exceeded" });
  await expect(commit(second)).rejects.toMatchObject({ code: "offline" });
  expect(await commit(second)).toBe(true);
  expect(await all("inspectionAnswers")).toHaveLength(2 * SMALL_COMMIT);
  // The fifth took the stream, which has no time limit, so nothing may be paused for it.
  expect(aroundRequest).toHaveBeenCalledTimes(4);
  expect(getApps(), "No spare client is left signed in").toHaveLength(1);
});
