import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { addDays, localDate, localInstant } from "@/domain/calendar";
import { equipmentSchema } from "@/domain/equipment";
import { addStore, storeSchema } from "@/domain/store";
import { archiveStore, editStore, restoreStore, storeDetails } from "@/domain/storeEditing";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { edit } from "../support/edits";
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

  expect(await admin.call(addStore, { ...details, code: "Corrected" })).toEqual({ storeId });
  expect(await stored("stores", storeId)).toMatchObject({ codeKey: "corrected" });
  await admin.call(addStore, { ...details, presets: ["freezer"] });
  const inUse = (await chain.all("equipment")).filter(({ archived }) => !archived);
  expect(inUse).toMatchObject([{ name: "Freezer" }]);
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

const editOfElm = (change) => ({
  storeId: chain.store.id,
  ...edit(storeDetails(chain.store), change),
});

test("an edit changes every detail, keeps the earlier settings, and is safe to repeat", async () => {
  const timezone = "America/Denver";
  const startDate = addDays(localDate(Date.now(), timezone), 7);
  const change = {
    name: "Elm & 5th",
    code: "E5",
    timezone,
    managerId: chain.manager.id,
    closedDates: [startDate],
  };
  const sent = editOfElm({ ...change, startDate, closedWeekdays: [6, 0, 6] });
  await admin.call(editStore, sent);
  await admin.call(editStore, sent);
  expect(storeSchema.parse(await stored("stores", chain.store.id))).toMatchObject({
    ...change,
    codeKey: "e5",
    startsAt: localInstant(startDate, "00:00", timezone),
    history: [chain.store.history[0], { timezone, closedWeekdays: [0, 6] }],
  });
});

test("an edit is refused beside the field at fault", async () => {
  const closed = await chain.addStore("Closed", { code: "Old" });
  await admin.call(archiveStore, { storeId: closed.id });
  const elsewhere = await chain.addPerson("manager", [closed]);
  const before = await footprint(chain.orgId);
  for (const [field, value] of [
    ["code", "OLD"],
    ["managerId", chain.inspector.id],
    ["managerId", elsewhere.id],
    ["startDate", "2020-01-01"],
    ["startDate", "2999-02-30"],
    ["closedDates", ["2020-01-01"]],
  ])
    expect(await admin.refusal(editStore, editOfElm({ [field]: value }))).toMatchObject({ field });
  expect(await footprint(chain.orgId)).toEqual(before);
});

test("two admins' edits merge, unless they change the same thing", async () => {
  await admin.call(editStore, editOfElm({ name: "First" }));
  await admin.call(editStore, editOfElm({ closedWeekdays: [1] }));
  expect(await admin.refusal(editStore, editOfElm({ name: "Second" }))).toMatchObject({
    code: "conflict",
  });
  expect(await stored("stores", chain.store.id)).toMatchObject({
    name: "First",
    closedWeekdays: [1],
  });
});

test("archiving and restoring are dated, and safe to repeat", async () => {
  const archivedAt = [];
  for (const call of [archiveStore, archiveStore, restoreStore, restoreStore]) {
    await admin.call(call, { storeId: chain.store.id });
    archivedAt.push((await stored("stores", chain.store.id)).archivedAt);
  }
  const { history } = await stored("stores", chain.store.id);
  expect(history.map(({ archived }) => archived)).toEqual([false, true, false]);
  expect(archivedAt).toEqual([history[1].from, history[1].from, undefined, undefined]);
});
