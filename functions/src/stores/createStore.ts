import { firstSettings } from "@/domain/dated";
import {
  DEFAULT_CHECK_TIMES,
  EQUIPMENT_PRESETS,
  PRESET_IDS,
  type Equipment,
  type PresetId,
} from "@/domain/equipment";
import { AppError } from "@/domain/errors";
import { storeCodeKey, type NewStore, type Store } from "@/domain/store";
import { requirePlan } from "../plans/requirePlan";
import { derivedId, findInOrg, records, recordsOfOrg, transact } from "../platform/database";

function presetEquipment(store: Store, presets: readonly PresetId[]): Equipment[] {
  return PRESET_IDS.filter((preset) => presets.includes(preset)).map((preset, position) => {
    const { name, minC, maxC } = EQUIPMENT_PRESETS[preset];
    const settings = firstSettings(
      { minC, maxC, checkTimes: DEFAULT_CHECK_TIMES, archived: false },
      store.createdAt,
    );
    return {
      id: derivedId(store.orgId, store.id, preset),
      orgId: store.orgId,
      storeId: store.id,
      name,
      position,
      ...settings,
    };
  });
}

export function createStore(
  orgId: string,
  { requestId, name, code, timezone, presets }: NewStore,
  now: number,
) {
  const id = derivedId(orgId, requestId);
  const codeKey = storeCodeKey(code);
  return transact(async (transaction): Promise<Store> => {
    const existing = await findInOrg("stores", orgId, id, transaction);
    if (existing) return existing;

    const ofOrg = recordsOfOrg("stores", orgId);
    const active = await transaction.get(ofOrg.where("archived", "==", false).count());
    await requirePlan(orgId, { activeStores: active.data().count + 1 }, now, transaction);
    const sameCode = await transaction.get(ofOrg.where("codeKey", "==", codeKey).limit(1));
    if (!sameCode.empty) throw new AppError("store-code-taken", { field: "code" });

    const store: Store = {
      ...{ id, orgId, name, code, codeKey, managerId: null, startsAt: now, createdAt: now },
      ...firstSettings({ timezone, archived: false, closedWeekdays: [], closedDates: [] }, now),
    };
    transaction.create(records("stores").doc(id), store);
    for (const piece of presetEquipment(store, presets))
      transaction.create(records("equipment").doc(piece.id), piece);
    return store;
  });
}
