import { randomUUID } from "node:crypto";
import { countBy, range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { addStore } from "@/domain/store";
import { archiveStore, keepStores, restoreStore } from "@/domain/storeEditing";
import { saveStores } from "../../functions/src/stores/saveStores";
import { OPERATIONS } from "../../functions/src/subjects";
import { seedChain } from "../support/chain";
import { moveToPlan } from "../support/plans";

let chain;
beforeEach(async () => {
  chain = await seedChain({ presets: [] });
});

const outcome = (work) =>
  work.then(
    () => "done",
    (error) => error.code,
  );
const tally = async (outcomes) => countBy(await Promise.all(outcomes), String);

// The emulator would start a process for each concurrent call, and so spread them out.
function asAdmin({ name }, input) {
  const account = { uid: chain.admin.id, orgId: chain.orgId };
  const { run } = OPERATIONS.find(({ call }) => call.name === name);
  return outcome(run(input, { account, now: Date.now() }));
}

const row = (code) => ({ name: `Store ${code}`, code: String(code), timezone: "UTC" });
const add = (code) => asAdmin(addStore, { ...row(code), requestId: randomUUID(), presets: [] });
const addMany = (codes) =>
  saveStores(chain.orgId, { rows: codes.map(row), presets: [] }, Date.now());
const restore = ({ id }) => asAdmin(restoreStore, { storeId: id });

const storesThat = async (matches) => (await chain.all("stores")).filter(matches);
const activeCodes = async () =>
  (await storesThat(({ archived }) => !archived)).map(({ code }) => code).sort();

const moveTo = (plan) => moveToPlan(chain, plan);

test("ten adds at once on Starter leave exactly three active stores", async () => {
  await moveTo("starter");
  expect(await tally(range(10).map(add))).toEqual({ done: 2, "starter-store-limit": 8 });
  expect(await chain.all("stores")).toHaveLength(3);
});

test("ten adds at once on a larger plan all succeed", async () => {
  expect(await tally(range(10).map(add))).toEqual({ done: 10 });
});

test("a batch is saved whole or not at all, and adds nothing twice", async () => {
  await moveTo("starter");
  expect(await outcome(addMany([1, 2, 3]))).toBe("starter-store-limit");
  expect(await outcome(addMany(["a", "A"]))).toBe("store-code-taken");
  expect(await addMany(["0101", 1, 2])).toEqual({ added: 2, changed: 1, unchanged: 0 });
  expect(await addMany(["0101", 1, 2])).toEqual({ added: 0, changed: 0, unchanged: 3 });
});

describe("a chain of eleven that moves to Starter", () => {
  let waiting;
  beforeEach(async () => {
    await addMany(range(10));
    await moveTo("starter");
    waiting = await storesThat((store) => store.awaitingChoice);
  });

  async function archiveAllButElm() {
    for (const { id } of await storesThat((store) => !store.archived && store.code !== "0101"))
      await asAdmin(archiveStore, { storeId: id });
    return storesThat((store) => store.archived);
  }

  test("keeps its oldest three until the admin chooses, and loses none", async () => {
    expect(await activeCodes()).toEqual(["0", "0101", "1"]);
    const chosen = [chain.store, ...waiting.slice(0, 2)];
    const storeIds = chosen.map(({ id }) => id);
    expect(await asAdmin(keepStores, { storeIds: [...storeIds, waiting[2].id] })).toBe(
      "invalid-input",
    );
    expect(await asAdmin(keepStores, { storeIds })).toBe("done");
    expect(await activeCodes()).toEqual(chosen.map(({ code }) => code).sort());
    expect(await storesThat((store) => !store.awaitingChoice)).toHaveLength(11);
  });

  test("gets them all back by upgrading instead, and a late choice then does nothing", async () => {
    await moveTo("pro");
    expect(await asAdmin(keepStores, { storeIds: [chain.store.id] })).toBe("conflict");
    expect(await activeCodes()).toHaveLength(11);
  });

  test("is left with exactly three by ten restores at once", async () => {
    const archived = await archiveAllButElm();
    expect(await tally(archived.map(restore))).toEqual({ done: 2, "starter-store-limit": 8 });
    expect(await activeCodes()).toHaveLength(3);
  });

  test("is left with exactly three by adds, imports and restores at once", async () => {
    const archived = await archiveAllButElm();
    const attempts = range(3).flatMap((n) => [
      add(`add${n}`),
      outcome(addMany([`import${n}`])),
      restore(archived[n]),
    ]);
    expect(await tally(attempts)).toEqual({ done: 2, "starter-store-limit": 7 });
    expect(await activeCodes()).toHaveLength(3);
  });
});
