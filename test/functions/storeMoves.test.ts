import { randomUUID } from "node:crypto";
import { countBy, range } from "es-toolkit";
import { getFirestore, Transaction } from "firebase-admin/firestore";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { DAY, MINUTE } from "@/domain/calendar";
import { keepStores } from "@/domain/storeEditing";
import { applyPurchase } from "../../functions/src/plans/subscriptions";
import { list, onlyFields, recordsOfOrg } from "../../functions/src/platform/database";
import { deleteAll, inBatches } from "../../functions/src/platform/writes";
import { newStore } from "../../functions/src/stores/createStore";
import { finishStoreMoves } from "../../functions/src/stores/moveStores";
import { OPERATIONS } from "../../functions/src/subjects";
import { records, seedChain } from "../support/chain";
import { moveToPlan } from "../support/plans";
import { stored } from "../support/server";

const { orgId, admin } = await seedChain({ presets: [] });
const ofChain = recordsOfOrg("stores", orgId);
const others = range(259).map((n) =>
  newStore(
    { id: `${orgId}-${100 + n}`, orgId },
    { name: `Store ${n}`, code: String(1000 + n), timezone: "UTC" },
    Date.now(),
  ),
);
await inBatches(others, (batch, store) => batch.set(records("stores").doc(store.id), store));
afterAll(() => deleteAll(ofChain));

const subscriptionId = randomUUID();
const buy = (plan, paidAt = Date.now(), paidUntil = paidAt + 30 * DAY) =>
  applyPurchase(orgId, "receipt", { subscriptionId, plan, paidAt, paidUntil }, Date.now());

function keep(stores) {
  const { run } = OPERATIONS.find(({ call }) => call === keepStores);
  const storeIds = stores.map(({ id }) => id);
  return run({ storeIds }, { account: { uid: admin.id, orgId }, now: Date.now() });
}

async function standing() {
  const { plan, storeMove } = await stored("organisations", orgId);
  const stores = await list(onlyFields(ofChain, ["archived", "awaitingChoice"]));
  const counts = countBy(stores, ({ archived, awaitingChoice }) =>
    awaitingChoice ? "waiting" : archived ? "archived" : "active",
  );
  return { plan, ...counts, moving: storeMove?.to };
}

/** The server dies after the first transaction of this work. */
async function crashDuring(work) {
  const database = getFirestore();
  const whole = database.runTransaction.bind(database);
  const transactions = vi.spyOn(database, "runTransaction");
  transactions.mockImplementationOnce(whole).mockRejectedValue(new Error("Crashed"));
  await expect(work()).rejects.toThrow("Crashed");
  transactions.mockRestore();
}

const heal = () => finishStoreMoves.run(Date.now() + 2 * MINUTE);

test("a move that is cut short stays within the plan, and the job finishes it", async () => {
  await crashDuring(() => buy("starter"));
  expect(await standing()).toEqual({
    plan: "trial",
    active: 10,
    waiting: 250,
    moving: "awaitingChoice",
  });
  await heal();
  expect(await standing()).toEqual({ plan: "starter", active: 3, waiting: 257 });

  await crashDuring(() => buy("pro"));
  expect(await standing()).toEqual({ plan: "pro", active: 253, waiting: 7, moving: "active" });
  await heal();
  expect(await standing()).toEqual({ plan: "pro", active: 260 });
  const { history } = await stored("stores", others.at(-1).id);
  expect(history.map(({ archived }) => archived)).toEqual([false, true, false]);
});

test("a later upgrade turns an unfinished move to Starter back", async () => {
  await crashDuring(() => buy("starter"));
  await buy("pro");
  expect(await standing()).toEqual({ plan: "pro", active: 260 });
});

test("an older payment does not, and a choice that is cut short is finished too", async () => {
  const earlier = Date.now() - 1;
  await crashDuring(() => buy("starter"));
  await buy("pro", earlier, earlier + 365 * DAY);
  expect(await standing()).toEqual({ plan: "starter", active: 3, waiting: 257 });

  const chosen = [others[5], others.at(-1)];
  await crashDuring(() => keep(chosen));
  expect(await standing()).toMatchObject({ plan: "starter", active: 2, moving: "archived" });
  await heal();
  expect(await standing()).toEqual({ plan: "starter", active: 2, archived: 258 });
  expect(await list(ofChain.where("archived", "==", false))).toMatchObject(
    chosen.map(({ id }) => ({ id })),
  );
});

test("long histories make the parts smaller", async () => {
  const chain = await seedChain({ presets: [] });
  const itsStores = recordsOfOrg("stores", chain.orgId);
  onTestFinished(() => deleteAll(itsStores));
  // One long value costs the emulator far less than years of short ones.
  const history = [{ ...chain.store.history[0], closedDates: ["0".repeat(700_000)] }];
  for (const n of range(5)) {
    const { id } = await chain.addStore(`Store ${n}`, { code: `9${n}` });
    if (n > 1) await records("stores").doc(id).update({ history });
  }

  const { mock } = vi.spyOn(Transaction.prototype, "set");
  await moveToPlan(chain, "starter");
  const writers = mock.contexts.filter((_, n) => mock.calls[n][0].parent.id === "stores");
  expect(writers.map((transaction) => transaction === writers[0])).toEqual([true, true, false]);
  expect(await stored("organisations", chain.orgId)).toMatchObject({ plan: "starter" });
});
