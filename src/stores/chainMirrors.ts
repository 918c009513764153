import { DAY } from "@/domain/calendar";
import { CHECKLIST_KINDS } from "@/domain/checklist";
import { historySince } from "@/domain/dated";
import { LIMITS } from "@/domain/limits";
import { canSeeStore } from "@/domain/people";
import { LANES } from "@/domain/timing";
import { visibleTo } from "@/services/recordQuery";
import { createMirror } from "./createMirror";
import { adminsIn, assignedTo } from "./peopleQueries";

/** Archived stores do not count towards the limit, so the list can run past it. */
const MOST_STORES = 2 * LIMITS.stores;
const MOST_EQUIPMENT = 4000;

export const useOrganisationStore = createMirror<"organisations">({
  name: "organisation",
  budgetKB: 10,
  queries: ({ me }) => [{ collection: "organisations", orgId: me.orgId, limit: 1 }],
});

export const useStoreListStore = createMirror<"stores">({
  name: "stores",
  budgetKB: 200,
  keepFirst: (store, { nearStoreIds }) => nearStoreIds.includes(store.id),
  queries: ({ me }) => [{ collection: "stores", ...visibleTo(me), limit: MOST_STORES }],
});

/** The admins and the people of the near stores. For anyone else, see useNames and usePeopleOf. */
export const usePeopleStore = createMirror<"users">({
  name: "people",
  budgetKB: 120,
  keepFirst: (person, { storeIds }) => storeIds.some((id) => canSeeStore(person, id)),
  queries: ({ me, nearStoreIds }) => [
    adminsIn(me.orgId),
    ...(nearStoreIds.length > 0 ? [assignedTo(me.orgId, nearStoreIds)] : []),
  ],
});

export const useEquipmentStore = createMirror<"equipment">({
  name: "equipment",
  budgetKB: 150,
  keepFirst: (equipment, { storeIds }) => equipment.storeId === storeIds[0],
  queries: ({ me, nearStoreIds }) => [
    { collection: "equipment", orgId: me.orgId, storeIds: nearStoreIds, limit: MOST_EQUIPMENT },
  ],
});

export const useTimerTargetsStore = createMirror<"timerTargets">({
  name: "timerTargets",
  budgetKB: 20,
  queries: ({ me }) => [{ collection: "timerTargets", orgId: me.orgId, limit: LANES.length }],
});

export const useChecklistTemplatesStore = createMirror<"checklistTemplates">({
  name: "checklistTemplates",
  budgetKB: 100,
  // Every edit adds all the lines to the history, and a shift needs only the last few days'.
  abridge: (lines) => ({ ...lines, history: historySince(lines.history, Date.now() - 3 * DAY) }),
  queries: ({ me }) => [
    { collection: "checklistTemplates", orgId: me.orgId, limit: CHECKLIST_KINDS.length },
  ],
});
