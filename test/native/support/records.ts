import { DAY } from "@/domain/calendar";
import { firstSettings } from "@/domain/dated";
import { equipmentSchema } from "@/domain/equipment";
import { organisationSchema } from "@/domain/organisation";
import { userSchema } from "@/domain/people";
import { storeSchema } from "@/domain/store";
import { AFTERNOON_ZONE } from "../../support/afternoonZone";

// One small chain, as the server last described it to the phone.

const orgId = "org";
const timezone = AFTERNOON_ZONE;
const createdAt = Date.now() - DAY;
const trialEndsAt = createdAt + 14 * DAY;

export const organisation = organisationSchema.parse({
  ...{ id: orgId, orgId, name: "Copper Skillet", timezone, createdAt },
  ...{ plan: "trial", trialEndsAt, entitledUntil: trialEndsAt, lapses: [] },
  templateVersionId: "version",
});

export const store = storeSchema.parse({
  ...{ id: "elm", orgId, name: "Elm Street", code: "0101", codeKey: "0101", managerId: null },
  ...firstSettings({ timezone, archived: false, closedWeekdays: [], closedDates: [] }, createdAt),
  ...{ startsAt: createdAt, createdAt },
});

export const cooler = equipmentSchema.parse({
  ...{ id: "cooler", orgId, storeId: store.id, name: "Walk-in cooler", position: 0 },
  ...firstSettings({ minC: 0, maxC: 5, checkTimes: [], archived: false }, createdAt),
});

export function person(role, fields = {}) {
  return userSchema.parse({
    ...{ id: role, orgId, role, displayName: `The ${role}`, email: `${role}@example.test` },
    ...{ storeIds: [store.id], disabled: false, deletionRequestedAt: null, createdAt, ...fields },
  });
}

/** The current template version. Its items are "Item 1", "Item 2" and so on, with these fields. */
export function template(items) {
  return {
    ...{ id: organisation.templateVersionId, orgId, createdAt },
    items: items.map((fields, index) => ({
      ...{ id: `item${index + 1}`, text: `Item ${index + 1}`, category: "guest" },
      ...{ weight: 1, required: true, critical: false, ...fields },
    })),
  };
}
