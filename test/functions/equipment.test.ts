import { randomUUID } from "node:crypto";
import { range, sortBy } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { equipmentSchema } from "@/domain/equipment";
import {
  addEquipment,
  archiveEquipment,
  copyEquipment,
  editEquipment,
  equipmentDetails,
  restoreEquipment,
  storesPerCopy,
} from "@/domain/equipmentEditing";
import { LIMITS } from "@/domain/limits";
import { transact } from "../../functions/src/platform/database";
import { saveStores } from "../../functions/src/stores/saveStores";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { edit } from "../support/edits";
import { footprint, stored } from "../support/server";

let chain, admin;
beforeEach(async () => {
  chain = await seedChain({ presets: ["cooler", "freezer"] });
  admin = await clientFor(chain.admin);
});

const shakes = (fields = {}) => ({
  ...{ requestId: randomUUID(), storeId: chain.store.id, name: "Shake machine" },
  ...{ minC: -2, maxC: 4, checkTimes: ["15:00", "07:30", "15:00"], ...fields },
});
const editOfCooler = (change) => ({
  equipmentId: chain.cooler.id,
  ...edit(equipmentDetails(chain.cooler), change),
});
const roundOf = async ({ id }) =>
  sortBy(
    (await chain.all("equipment")).filter(({ storeId }) => storeId === id),
    ["position"],
  );
const copyTo = (stores) => ({
  equipmentIds: chain.equipment.map(({ id }) => id),
  storeIds: stores.map(({ id }) => id),
});

test("a piece is added once, as last sent, at the end of the round", async () => {
  const request = shakes();
  await admin.call(addEquipment, { ...request, name: "Shak machine" });
  await admin.call(addEquipment, request);
  const [, , added, ...more] = await roundOf(chain.store);
  expect(added).toEqual(equipmentSchema.parse(added));
  expect([added, ...more]).toMatchObject([
    { name: "Shake machine", checkTimes: ["07:30", "15:00"] },
  ]);
});

test("a bad piece is refused beside its field", async () => {
  for (const [field, value] of [
    ["name", "walk-in COOLER"],
    ["maxC", -2],
    ["minC", -400],
    ["checkTimes", range(10, 23).map((hour) => `${hour}:00`)],
  ])
    expect(await admin.refusal(addEquipment, shakes({ [field]: value }))).toMatchObject({ field });
  expect(await roundOf(chain.store)).toHaveLength(2);
});

test("limits are dated, and two edits can neither cross them nor overwrite each other", async () => {
  await admin.call(editEquipment, editOfCooler({ maxC: 2 }));
  expect(await admin.refusal(editEquipment, editOfCooler({ minC: 3 }))).toMatchObject({
    field: "maxC",
  });
  expect(await admin.refusal(editEquipment, editOfCooler({ maxC: 4 }))).toMatchObject({
    code: "conflict",
  });
  expect(await stored("equipment", chain.cooler.id)).toMatchObject({
    maxC: 2,
    history: [{ maxC: 5 }, { maxC: 2 }],
  });
});

test("an archived piece frees its name, and comes back once the name is free again", async () => {
  const cooler = { equipmentId: chain.cooler.id };
  await admin.call(archiveEquipment, cooler);
  await admin.call(addEquipment, shakes({ name: chain.cooler.name }));
  expect(await admin.refusal(restoreEquipment, cooler)).toMatchObject({ field: "name" });
  await admin.call(archiveEquipment, { equipmentId: (await roundOf(chain.store))[2].id });
  await admin.call(restoreEquipment, cooler);
  expect((await roundOf(chain.store)).map(({ archived }) => archived)).toEqual([
    false,
    false,
    true,
  ]);
});

test("a copy updates namesakes, adds the rest, leaves other pieces, and is safe to repeat", async () => {
  const most = storesPerCopy(chain.equipment.length);
  const rows = range(most).map((n) => ({ name: `Store ${n}`, code: `${n}`, timezone: "UTC" }));
  await saveStores(chain.orgId, { rows, presets: ["cooler", "hot"] }, Date.now());
  const others = (await chain.all("stores")).filter(({ id }) => id !== chain.store.id);
  await admin.call(editEquipment, editOfCooler({ maxC: 3, checkTimes: ["09:00"] }));

  expect(await admin.call(copyEquipment, copyTo(others))).toEqual({ fullStoreIds: [] });
  expect(await chain.all("equipment")).toHaveLength(2 + 3 * most);
  expect(await roundOf(others.at(-1))).toMatchObject([
    { name: "Walk-in cooler", checkTimes: ["09:00"], history: [{ maxC: 5 }, { maxC: 3 }] },
    { name: "Hot holding", history: [{}] },
    { name: "Freezer", maxC: -17.78, history: [{}] },
  ]);

  const before = await footprint(chain.orgId);
  await admin.call(copyEquipment, copyTo(others));
  expect(await admin.refusal(copyEquipment, copyTo([...others, chain.store]))).toMatchObject({
    code: "invalid-input",
  });
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("a full store takes no more, and a copy names it and serves the others", async () => {
  const full = await chain.addStore("Full", { presets: [] });
  const roomy = await chain.addStore("Roomy", { presets: [] });
  await transact(async (transaction) => {
    for (const n of range(LIMITS.equipmentPerStore)) {
      const piece = { ...chain.cooler, id: randomUUID(), storeId: full.id, name: `Well ${n}` };
      transaction.create(records("equipment").doc(piece.id), piece);
    }
  });
  expect(await admin.refusal(addEquipment, shakes({ storeId: full.id }))).toMatchObject({
    message: "A store can have up to 100 pieces of equipment.",
  });
  expect(await admin.call(copyEquipment, copyTo([full, roomy]))).toEqual({
    fullStoreIds: [full.id],
  });
  expect([(await roundOf(full)).length, (await roundOf(roomy)).length]).toEqual([100, 2]);
});
