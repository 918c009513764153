import { chunk, groupBy, unionBy, sortBy, uniq } from "es-toolkit/array";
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
import { list, records, recordsOfOrg } from "../platform/database";
import { nextPosition } from "./changeEquipment";
import { settingChange, type ChangeContext } from "./settingChange";

async function getEach<Name extends "equipment" | "stores">(
  name: Name,
  ids: readonly string[],
  { transaction, orgId }: ChangeContext,
) {
  const snapshots = await transaction.getAll(...uniq(ids).map((id) => records(name).doc(id)));
  return snapshots.map((snapshot) => {
    const record = snapshot.data();
    if (!record || record.orgId !== orgId) throw new AppError("not-found");
    return record;
  });
}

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
  const sources = sortBy(await getEach("equipment", wanted.equipmentIds, context), ["position"]);
  if (sources.some(({ archived }) => archived)) throw new AppError("conflict");
  const storeIds = (await getEach("stores", wanted.storeIds, context)).map(({ id }) => id);
  const found = await Promise.all(
    chunk(storeIds, 30).map((ids) =>
      list(recordsOfOrg("equipment", orgId).where("storeId", "in", ids), transaction),
    ),
  );
  const byStore = groupBy(found.flat(), ({ storeId }) => storeId);

  const fullStoreIds: string[] = [];
  for (const storeId of storeIds) {
    const before = byStore[storeId] ?? [];
    const after = withCopies(storeId, before, sources, now);
    if (after.filter(({ archived }) => !archived).length > LIMITS.equipmentPerStore) {
      fullStoreIds.push(storeId);
      continue;
    }
    for (const piece of after.filter((each) => !before.includes(each)))
      transaction.set(records("equipment").doc(piece.id), piece);
  }
  return { fullStoreIds };
});
