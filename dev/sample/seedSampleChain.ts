import { randomUUID } from "node:crypto";
import { PRESET_IDS } from "@/domain/equipment";
import type { Store } from "@/domain/store";
import { foundOrganisation } from "../../functions/src/accounts/foundOrganisation";
import { records } from "../../functions/src/platform/database";
import { createStore } from "../../functions/src/stores/createStore";
import type { Ports } from "../ports";
import { withTriggersOff } from "../runner/adminAccess";
import { SAMPLE_PEOPLE } from "./people";
import { seedAccount, seedMember } from "./seeding";

const STORES = [
  { name: "Elm Street", code: "0101", timezone: "America/New_York" },
  { name: "Harbor Road", code: "0102", timezone: "America/Chicago" },
];

/** Seeds the sample chain, unless it is there already. */
export async function seedSampleChain(ports: Ports, now = Date.now()): Promise<void> {
  const [owner, ...staff] = SAMPLE_PEOPLE;
  if (!owner || !(await records("users").where("email", "==", owner.email).get()).empty) return;
  await withTriggersOff(ports, async () => {
    const founding = {
      displayName: owner.displayName,
      organisationName: "Copper Skillet",
      timezone: "America/New_York",
    };
    const { orgId } = await foundOrganisation(await seedAccount(owner.email), founding, now);
    const stores: Store[] = [];
    for (const store of STORES) {
      stores.push(
        await createStore(
          orgId,
          { ...store, requestId: randomUUID(), presets: [...PRESET_IDS] },
          now,
        ),
      );
    }
    for (const { storeCodes, ...person } of staff) {
      const storeIds = stores
        .filter((store) => storeCodes.includes(store.code))
        .map((store) => store.id);
      await seedMember({ ...person, orgId, storeIds }, now);
    }
  });
}
