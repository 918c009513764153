import { difference, groupBy, sortBy, unionBy, uniq } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { newEquipment, type Equipment } from "@/domain/equipment";
import {
  changedEquipment,
  copyEquipment,
  equipmentDetails,
  pieceNamed,
} from "@/domain/equipmentEditing";
import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { getAllInOrg, records, recordsOfOrg } from "../platform/database";
import { listAmong } from "../platform/listAmong";
import { markSettings } from "../reports/marks";
import { nextPosition } from "./changeEquipment";
import { settingChange } from "./settingChange";

/** A store's equipment once it has these too. A piece that needs no change keeps its identity. */
function withCopies(storeId: string, before: Equipment[], sources: Equipment[], now: number) {
  return sources.reduce((pieces, source) => {
    const namesake = pieceNamed(source.name, pieces);
    const place = { id: records("equipment").doc().id, storeId, position: nextPosition(pieces) };
    const copy = namesake
      ? changedEquipment(namesake, { ...equipmentDetails(source), archived: false }, now)
      : newEquipment({ ...source, ...place }, now);
    return isEqual(copy, namesake) ? pieces : unionBy([copy], pieces, ({ id }) => id);
  }, before);
}

export const equipmentCopy = settingChange(copyEquipment, async (wanted, context) => {
  const { transaction, orgId, now } = context;
  const storeIds = uniq(wanted.storeIds);
  await getAllInOrg("stores", orgId, storeIds, transaction);
  const sources = sortBy(await getAllInOrg("equipment", orgId, wanted.equipmentIds, transaction), [
    "position",
  ]);
  if (sources.some(({ archived }) => archived)) throw new AppError("conflict");
  const found = await listAmong(
    recordsOfOrg("equipment", orgId),
    { field: "storeId", values: storeIds, mostEach: 15 },
    transaction,
  );
  const byStore = groupBy(found, ({ storeId }) => storeId);

  const fullStoreIds: string[] = [];
  for (const storeId of storeIds) {
    const before = byStore[storeId] ?? [];
    const after = withCopies(storeId, before, sources, now);
    if (after.filter(({ archived }) => !archived).length > LIMITS.equipmentPerStore) {
      fullStoreIds.push(storeId);
      continue;
    }
    const changed = difference(after, before);
    for (const piece of changed) transaction.set(records("equipment").doc(piece.id), piece);
    if (changed.length > 0) markSettings(transaction, orgId, storeId);
  }
  return { fullStoreIds };
});
