import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { LIMITS } from "@/domain/limits";
import { MOST_TEMPLATE_ITEMS } from "@/domain/template";
import { addTemplateItem, editTemplateItem, reorderTemplate } from "@/domain/templateEditing";
import { saveTemplate } from "../../functions/src/templates/saveTemplate";
import { submitted } from "../support/builders";
import { seedChain } from "../support/chain";
import { clientFor } from "../support/client";
import { edit } from "../support/edits";
import { footprint, stored } from "../support/server";

const PLAIN = { category: "guest", weight: 1, required: true, critical: false, active: true };

let chain, admin, firstVersionId;
beforeEach(async () => {
  chain = await seedChain({ presets: [] });
  firstVersionId = await chain.setTemplate([{}, {}, {}]);
  admin = await clientFor(chain.admin);
});

const newItem = (text) => ({ ...PLAIN, text, requestId: randomUUID() });
const editOfItem = (n, change) => ({
  itemId: `item-${n}`,
  ...edit({ ...PLAIN, text: `Item ${n}` }, change),
});
const ids = (...numbers) => ({ itemIds: numbers.map((n) => `item-${n}`) });
const order = (...numbers) => ({ category: "guest", ...edit(ids(1, 2, 3), ids(...numbers)) });

async function asked() {
  const { templateVersionId } = await stored("organisations", chain.orgId);
  return (await stored("templateVersions", templateVersionId)).items;
}
const askedTexts = async () => (await asked()).map(({ text }) => text);

test("each change publishes a version, and its repeat writes nothing", async () => {
  const ice = newItem("Ice");
  for (const [call, input, texts] of [
    [reorderTemplate, order(3, 1, 2), ["Item 3", "Item 1", "Item 2"]],
    [addTemplateItem, { ...ice, text: "Ise" }, ["Item 3", "Item 1", "Item 2", "Ise"]],
    [addTemplateItem, ice, ["Item 3", "Item 1", "Item 2", "Ice"]],
    [editTemplateItem, editOfItem(1, { text: "Soap" }), ["Item 3", "Soap", "Item 2", "Ice"]],
    [editTemplateItem, editOfItem(3, { active: false }), ["Soap", "Item 2", "Ice"]],
  ]) {
    await admin.call(call, input);
    expect(await askedTexts()).toEqual(texts);
    const before = await footprint(chain.orgId);
    await admin.call(call, input);
    expect(await footprint(chain.orgId)).toEqual(before);
  }
});

test("an inspection begun before a change is accepted, and scored as it was asked", async () => {
  await admin.call(editTemplateItem, editOfItem(1, { weight: 5, critical: true }));
  await admin.call(editTemplateItem, editOfItem(2, { active: false }));
  const results = { "item-1": "fail", "item-2": "pass", "item-3": "pass" };
  const { inspection, writes } = submitted(chain.inspector, chain.store, firstVersionId, results);
  await (await clientFor(chain.inspector)).write(...writes);
  await expect
    .poll(() => stored("inspections", inspection.id))
    .toMatchObject({ scorePct: 66.7, criticalFail: false });
});

test("two admins keep each other's changes, and are told when they clash", async () => {
  await Promise.all([
    admin.call(editTemplateItem, editOfItem(1, { weight: 4 })),
    admin.call(reorderTemplate, order(1, 3, 2)),
  ]);
  await admin.call(editTemplateItem, editOfItem(1, { critical: true }));
  expect(await admin.refusal(editTemplateItem, editOfItem(1, { weight: 2 }))).toMatchObject({
    code: "conflict",
  });
  expect(await admin.refusal(reorderTemplate, order(2, 1, 3))).toMatchObject({ code: "conflict" });
  expect(await asked()).toMatchObject([
    { weight: 4, critical: true },
    { id: "item-3" },
    { id: "item-2" },
  ]);

  await admin.call(addTemplateItem, newItem("Ice"));
  await admin.call(reorderTemplate, { ...order(2, 1, 3), overwrite: true });
  expect(await askedTexts()).toEqual(["Item 2", "Item 1", "Item 3", "Ice"]);
});

test("the last active item stays, and a category asks nothing twice", async () => {
  await chain.setTemplate([{}]);
  expect(await admin.refusal(editTemplateItem, editOfItem(1, { active: false }))).toMatchObject({
    message: "Keep at least one item active.",
  });
  for (const text of ["item 1", "Item 2"])
    expect(await admin.refusal(addTemplateItem, newItem(text))).toMatchObject({ field: "text" });
  expect(await askedTexts()).toEqual(["Item 1"]);
});

test("the largest template fits one version, takes no more, and can be replaced", async () => {
  // Three bytes a character is the most that the length limit lets through.
  const longest = { ...PLAIN, category: "cleanliness", text: "厨".repeat(LIMITS.titleLength) };
  const largest = () => range(LIMITS.templateItems).map(() => ({ ...longest, id: randomUUID() }));
  await saveTemplate(chain.orgId, largest, Date.now());
  expect(await admin.refusal(addTemplateItem, newItem("Ice"))).toMatchObject({
    message: "A template can have up to 1,000 active items.",
  });
  await saveTemplate(chain.orgId, largest, Date.now());
  expect(await asked()).toHaveLength(LIMITS.templateItems);
  expect(await chain.all("templateItems")).toHaveLength(MOST_TEMPLATE_ITEMS);
});
