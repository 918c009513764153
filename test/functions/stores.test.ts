import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { equipmentSchema } from "@/domain/equipment";
import { addStore, storeSchema } from "@/domain/store";
import { records, seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { footprint, stored } from "../support/server";

const request = (fields = {}) => ({
  requestId: randomUUID(),
  name: "Oak Avenue",
  code: "Oak-1",
  timezone: "america/chicago",
  presets: ["cooler"],
  ...fields,
});

let chain, admin;
beforeEach(async () => {
  chain = await seedChain({ presets: [] });
  admin = await clientFor(chain.admin);
});

async function refusalsAtOnce(...codes) {
  const refusals = await Promise.all(
    codes.map((code) => admin.refusal(addStore, request({ code }))),
  );
  return refusals.flatMap((refusal) => refusal?.code ?? []);
}

test("a store is added once with its equipment, however often the request arrives", async () => {
  const details = request({ presets: ["cooler", "cooler"] });
  const { storeId } = await admin.call(addStore, details);
  expect(storeSchema.parse(await stored("stores", storeId))).toMatchObject({
    orgId: chain.orgId,
    code: "Oak-1",
    timezone: "America/Chicago",
  });
  expect((await chain.all("equipment")).map((piece) => equipmentSchema.parse(piece))).toMatchObject(
    [{ storeId, name: "Walk-in cooler", minC: 0, maxC: 5 }],
  );

  const before = await footprint(chain.orgId);
  expect(await admin.call(addStore, details)).toEqual({ storeId });
  const rival = await clientFor((await seedChain()).admin);
  expect(await rival.call(addStore, { ...details, orgId: chain.orgId })).not.toEqual({ storeId });
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("a taken code or a bad value is refused beside its field", async () => {
  await admin.call(addStore, request());
  const before = await footprint(chain.orgId);
  for (const [field, value, message] of [
    ["code", " OAK-1 ", "Another store already has this code."],
    ["code", "ｏａｋ-１", "Another store already has this code."],
    ["code", "x".repeat(21), "Keep this to 20 characters or fewer."],
    ["name", "  ", "Enter the store's name."],
    ["timezone", "Mars/Olympus", "Choose a timezone from the list."],
  ])
    expect(await admin.refusal(addStore, request({ [field]: value }))).toMatchObject({
      field,
      message,
    });
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("two requests at once cannot share a code", async () => {
  expect(await refusalsAtOnce("oak", "OAK")).toEqual(["store-code-taken"]);
});

test("Starter stops at three active stores, even when asked twice at once", async () => {
  await chain.changeOrg({ plan: "starter" });
  await chain.addStore("Second");
  expect(await refusalsAtOnce("3", "4")).toEqual(["starter-store-limit"]);
  await records("stores").doc(chain.store.id).update({ archived: true });
  expect(await refusalsAtOnce("5")).toEqual([]);
});

test("a lapsed plan adds no store", async () => {
  await chain.changeOrg({ entitledUntil: 0 });
  expect(await refusalsAtOnce("2")).toEqual(["plan-lapsed"]);
  expect(await chain.all("stores")).toHaveLength(1);
});
