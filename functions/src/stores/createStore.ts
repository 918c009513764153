import type { Transaction } from "firebase-admin/firestore";
import { firstSettings } from "@/domain/dated";
import {
  DEFAULT_CHECK_TIMES,
  EQUIPMENT_PRESETS,
  PRESET_IDS,
  type Equipment,
  type PresetId,
} from "@/domain/equipment";
import { startOn, storeCodeKey, type NewStore, type Store } from "@/domain/store";
import { derivedId, findInOrg, records, transact } from "../platform/database";
import { requireFreeCode, requireRoom } from "./storeGuards";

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

/** Writes a store and its equipment. The caller has checked the plan and the code. */
export function writeNewStore(
  transaction: Transaction,
  { id, orgId }: Pick<Store, "id" | "orgId">,
  { name, code, timezone, presets, startDate }: Omit<NewStore, "requestId">,
  now: number,
): Store {
  const store: Store = {
    ...{ id, orgId, name, code, codeKey: storeCodeKey(code), managerId: null, createdAt: now },
    startsAt: startDate ? startOn(startDate, timezone, now) : now,
    ...firstSettings({ timezone, archived: false, closedWeekdays: [], closedDates: [] }, now),
  };
  transaction.create(records("stores").doc(id), store);
  for (const piece of presetEquipment(store, presets))
    transaction.create(records("equipment").doc(piece.id), piece);
  return store;
}

export function createStore(orgId: string, details: NewStore, now: number) {
  const id = derivedId(orgId, details.requestId);
  return transact(async (transaction): Promise<Store> => {
    const existing = await findInOrg("stores", orgId, id, transaction);
    if (existing) return existing;
    await requireRoom(transaction, orgId, 1, now);
    await requireFreeCode(transaction, orgId, details.code);
    return writeNewStore(transaction, { id, orgId }, details, now);
  });
}
