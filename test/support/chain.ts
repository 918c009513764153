import { randomUUID } from "node:crypto";
import { PRESET_IDS } from "@/domain/equipment";
import { attachAdmin } from "../../dev/runner/adminAccess";
import { TEST_PORTS } from "../../dev/runner/settings";
import { seedAccount, seedMember } from "../../dev/sample/seeding";
import { foundOrganisation } from "../../functions/src/accounts/foundOrganisation";
import { list, records, recordsOfOrg, transact } from "../../functions/src/platform/database";
import { createStore } from "../../functions/src/stores/createStore";
import { publishTemplate } from "../../functions/src/templates/publishTemplate";
import { AFTERNOON_ZONE } from "./afternoonZone";

export { SAMPLE_PASSWORD as PASSWORD } from "../../dev/sample/people";
export { records };

attachAdmin(TEST_PORTS);

export const freshEmail = (name = "person") => `${name}-${randomUUID().slice(0, 8)}@example.test`;

/**
 * A new organisation with one store and a person in each role, made by the server's own code.
 * Each test seeds its own, so none needs to clear the emulators.
 */
export async function seedChain({
  timezone = AFTERNOON_ZONE,
  since = Date.now(),
  presets = [...PRESET_IDS],
} = {}) {
  const founding = { displayName: "Ada Admin", organisationName: "Test Grill", timezone };
  const admin = await foundOrganisation(await seedAccount(freshEmail("admin")), founding, since);
  const { orgId } = admin;

  const all = (collection) => list(recordsOfOrg(collection, orgId));
  const addStore = (name, details = {}) =>
    createStore(
      orgId,
      {
        requestId: randomUUID(),
        name,
        code: randomUUID().slice(0, 6),
        timezone,
        presets,
        ...details,
      },
      since,
    );
  const addPerson = (role, stores, displayName = `Other ${role}`) =>
    seedMember({
      orgId,
      role,
      displayName,
      email: freshEmail(role),
      storeIds: stores.map(({ id }) => id),
    });
  const changeOrg = (fields) => records("organisations").doc(orgId).update(fields);

  /** Makes these the only active items. Each needs only what differs from a plain required one. */
  async function setTemplate(questions) {
    const before = await all("templateItems");
    const items = questions.map((question, position) => ({
      ...{ id: `item-${position + 1}`, text: `Item ${position + 1}`, category: "guest", weight: 1 },
      ...{ required: true, critical: false, orgId, active: true, position, ...question },
    }));
    const retired = before
      .filter(({ id }) => !items.some((item) => item.id === id))
      .map((item) => ({ ...item, active: false }));
    const templateVersionId = await transact(async (transaction) =>
      publishTemplate(transaction, orgId, [...items, ...retired], before, Date.now()),
    );
    await changeOrg({ templateVersionId });
    return templateVersionId;
  }

  const store = await addStore("Elm Street", { code: "0101" });
  const [manager, inspector, equipment] = await Promise.all([
    addPerson("manager", [store], "Max Manager"),
    addPerson("inspector", [store], "Ivy Inspector"),
    all("equipment"),
  ]);
  equipment.sort((a, b) => a.position - b.position);
  return {
    orgId,
    admin,
    manager,
    inspector,
    store,
    equipment,
    cooler: equipment[0],
    all,
    addStore,
    addPerson,
    changeOrg,
    setTemplate,
  };
}
