import { isEqual } from "es-toolkit/predicate";
import type { Transaction } from "firebase-admin/firestore";
import { firstSettings } from "@/domain/dated";
import {
  DEFAULT_CHECK_TIMES,
  EQUIPMENT_PRESETS,
  newEquipment,
  PRESET_IDS,
  type PresetId,
} from "@/domain/equipment";
import { changedEquipment } from "@/domain/equipmentEditing";
import { changedStore, startOn, storeCodeKey, type NewStore, type Store } from "@/domain/store";
import { derivedId, findAllInOrg, findInOrg, records, transact } from "../platform/database";
import { requireFreeCode, requireRoom } from "./storeGuards";
import { writeStore } from "./writeStore";

export function presetEquipment(
  { id: storeId, orgId, createdAt }: Store,
  presets: readonly PresetId[],
) {
  return PRESET_IDS.filter((preset) => presets.includes(preset)).map((preset, position) => {
    const place = { id: derivedId(orgId, storeId, preset), orgId, storeId, position };
    const details = { ...EQUIPMENT_PRESETS[preset], checkTimes: DEFAULT_CHECK_TIMES };
    return newEquipment({ ...place, ...details }, createdAt);
  });
}

export function newStore(
  { id, orgId }: Pick<Store, "id" | "orgId">,
  { name, code, timezone, startDate }: Omit<NewStore, "requestId" | "presets">,
  now: number,
): Store {
  return {
    ...{ id, orgId, name, code, codeKey: storeCodeKey(code), managerId: null, createdAt: now },
    startsAt: startDate ? startOn(startDate, timezone, now) : now,
    ...firstSettings({ timezone, archived: false, closedWeekdays: [], closedDates: [] }, now),
  };
}

/** Writes a store and its equipment. The caller has checked the plan and the code. */
export function writeNewStore(
  transaction: Transaction,
  ids: Pick<Store, "id" | "orgId">,
  { presets, ...details }: Omit<NewStore, "requestId">,
  now: number,
): Store {
  const store = newStore(ids, details, now);
  writeStore(transaction, store);
  for (const piece of presetEquipment(store, presets))
    transaction.create(records("equipment").doc(piece.id), piece);
  return store;
}

/** The pieces to add, archive or restore so that the store has just these presets. */
async function presetChanges(
  transaction: Transaction,
  store: Store,
  presets: readonly PresetId[],
  now: number,
) {
  const everyPreset = presetEquipment(store, PRESET_IDS);
  const wanted = presetEquipment(store, presets).map(({ id }) => id);
  const ids = everyPreset.map(({ id }) => id);
  const held = await findAllInOrg("equipment", store.orgId, ids, transaction);
  return everyPreset.flatMap((preset) => {
    const piece = held.find(({ id }) => id === preset.id);
    const archived = !wanted.includes(preset.id);
    if (archived === (piece?.archived ?? true)) return [];
    return piece ? changedEquipment(piece, { archived }, now) : preset;
  });
}

/** After a lost reply the same request comes again, perhaps corrected. */
async function correctStore(
  transaction: Transaction,
  added: Store,
  { name, code, timezone, presets }: NewStore,
  now: number,
) {
  const store = changedStore(added, { name, code, timezone }, now);
  if (store.codeKey !== added.codeKey) await requireFreeCode(transaction, store.orgId, code);
  const pieces = await presetChanges(transaction, added, presets, now);
  for (const piece of pieces) transaction.set(records("equipment").doc(piece.id), piece);
  if (pieces.length > 0 || !isEqual(store, added)) writeStore(transaction, store);
  return store;
}

export function createStore(orgId: string, details: NewStore, now: number) {
  const id = derivedId(orgId, details.requestId);
  return transact(async (transaction): Promise<Store> => {
    const existing = await findInOrg("stores", orgId, id, transaction);
    if (existing) return correctStore(transaction, existing, details, now);
    await requireRoom(transaction, orgId, 1, now);
    await requireFreeCode(transaction, orgId, details.code);
    return writeNewStore(transaction, { id, orgId }, details, now);
  });
}
