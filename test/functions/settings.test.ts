import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  editChecklistLines,
  editOrganisation,
  editTargets,
  targetsByLane,
} from "@/domain/chainSettings";
import { checklistTemplateId } from "@/domain/checklist";
import * as equipment from "@/domain/equipmentEditing";
import { STARTER_LINES } from "@/domain/starterTemplate";
import { addStore } from "@/domain/store";
import {
  archiveStore,
  editStore,
  keepStores,
  restoreStore,
  storeDetails,
} from "@/domain/storeEditing";
import {
  addTemplateItem,
  editTemplateItem,
  itemDetails,
  reorderTemplate,
} from "@/domain/templateEditing";
import { DEFAULT_TARGETS } from "@/domain/timing";
import { settings } from "../../functions/src/settings";
import { stores } from "../../functions/src/stores";
import { templates } from "../../functions/src/templates";
import { AFTERNOON_ZONE } from "../support/afternoonZone";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { edit } from "../support/edits";
import { footprint, stored } from "../support/server";

const FOUNDED = { name: "Test Grill", timezone: AFTERNOON_ZONE };
const opening = (lines) => ({
  kind: "opening",
  ...edit({ lines: STARTER_LINES.opening }, { lines }),
});

async function signedInChain() {
  const chain = await seedChain();
  return { chain, admin: await clientFor(chain.admin) };
}

test("an admin renames the organisation, and can change nothing else of it", async () => {
  const { chain, admin } = await signedInChain();
  const before = await stored("organisations", chain.orgId);
  const change = { name: "Copper Skillet", timezone: "Europe/London" };
  await admin.call(
    editOrganisation,
    edit({ ...FOUNDED, plan: "trial" }, { ...change, plan: "pro" }),
  );
  expect(await stored("organisations", chain.orgId)).toEqual({ ...before, ...change });
});

test("a changed target is dated, and the others are left alone", async () => {
  const { chain, admin } = await signedInChain();
  await admin.call(editTargets, edit(DEFAULT_TARGETS, { window: 60 }));
  for (const kitchen of [0, 3601, 1.5])
    expect(await admin.refusal(editTargets, edit(DEFAULT_TARGETS, { kitchen }))).toMatchObject({
      field: "kitchen",
    });
  const targets = await chain.all("timerTargets");
  expect(targetsByLane(targets)).toEqual({ ...DEFAULT_TARGETS, window: 60 });
  expect(targets.map(({ history }) => history.map((past) => past.targetSeconds))).toEqual([
    [240],
    [300],
    [90, 60],
  ]);
});

test("checklist lines are dated, never empty, and never overwritten unawares", async () => {
  const { chain, admin } = await signedInChain();
  const line = { id: "ice", text: "Fill the ice bin" };
  const tooMany = Array.from({ length: 61 }, (_, n) => ({ ...line, id: `line${n}` }));
  for (const lines of [[], [line, line], tooMany])
    expect(await admin.refusal(editChecklistLines, opening(lines))).toMatchObject({
      field: "lines",
    });
  await admin.call(editChecklistLines, opening([line]));
  expect(await admin.refusal(editChecklistLines, opening(tooMany.slice(1)))).toMatchObject({
    code: "conflict",
  });
  expect(
    await stored("checklistTemplates", checklistTemplateId(chain.orgId, "opening")),
  ).toMatchObject({
    lines: [line],
    history: [{ lines: STARTER_LINES.opening }, { lines: [line] }],
  });
});

/** A sound request for each operation: first those that name this chain's records, then the rest. */
async function requestsFor(chain) {
  await chain.setTemplate([{}]);
  const item = itemDetails(await stored("templateItems", `${chain.orgId}_item-1`));
  const [storeId, equipmentId] = [chain.store.id, chain.cooler.id];
  const cooler = equipment.equipmentDetails(chain.cooler);
  const fresh = { requestId: randomUUID(), name: "New" };
  const naming = [
    [editStore, { storeId, ...edit(storeDetails(chain.store), fresh) }],
    [archiveStore, { storeId }],
    [restoreStore, { storeId }],
    [keepStores, { storeIds: [storeId] }],
    [equipment.addEquipment, { ...cooler, ...fresh, storeId }],
    [equipment.editEquipment, { equipmentId, ...edit(cooler, fresh) }],
    [equipment.archiveEquipment, { equipmentId }],
    [equipment.restoreEquipment, { equipmentId }],
    [equipment.copyEquipment, { equipmentIds: [equipmentId], storeIds: [storeId] }],
    [editTemplateItem, { itemId: "item-1", ...edit(item, { weight: 2 }) }],
    [reorderTemplate, { category: "guest", ...edit({ itemIds: ["item-1"] }) }],
  ];
  const others = [
    [addStore, { ...fresh, code: "2", timezone: "UTC", presets: [] }],
    [addTemplateItem, { ...item, ...fresh, text: "New" }],
    [editOrganisation, edit(FOUNDED, fresh)],
    [editTargets, edit(DEFAULT_TARGETS, { window: 60 })],
    [editChecklistLines, opening(STARTER_LINES.closing)],
  ];
  return { naming, all: [...naming, ...others] };
}

test("another organisation's ids are not found, and nothing is written", async () => {
  const { chain, admin } = await signedInChain();
  const rival = await seedChain();
  const requests = [
    ...(await requestsFor(rival)).naming,
    [equipment.copyEquipment, { equipmentIds: [chain.cooler.id], storeIds: [rival.store.id] }],
    [equipment.copyEquipment, { equipmentIds: [rival.cooler.id], storeIds: [chain.store.id] }],
    [
      editStore,
      {
        storeId: chain.store.id,
        ...edit(storeDetails(chain.store), { managerId: rival.admin.id }),
      },
    ],
  ];
  const traces = () => Promise.all([footprint(chain.orgId), footprint(rival.orgId)]);
  const before = await traces();
  for (const [call, input] of requests)
    expect(await admin.refusal(call, input), call.name).toMatchObject({ code: "not-found" });
  expect(await traces()).toEqual(before);
});

test("a lapsed plan refuses every change", async () => {
  const { chain, admin } = await signedInChain();
  const { all } = await requestsFor(chain);
  const served = [stores, settings, templates].flatMap(({ operations }) => operations);
  expect(new Set(all.map(([call]) => call.name))).toEqual(
    new Set(served.map(({ call }) => call.name)),
  );

  await chain.changeOrg({ entitledUntil: 0 });
  const before = await footprint(chain.orgId);
  for (const [call, input] of all)
    expect(await admin.refusal(call, input), call.name).toMatchObject({ code: "plan-lapsed" });
  expect(await footprint(chain.orgId)).toEqual(before);
});
