import { changesIn } from "@/domain/edit";
import { newEquipment, type Equipment } from "@/domain/equipment";
import {
  addEquipment,
  archiveEquipment,
  changedEquipment,
  editEquipment,
  equipmentDetailsSchema,
  pieceNamed,
  restoreEquipment,
} from "@/domain/equipmentEditing";
import { AppError } from "@/domain/errors";
import { parseInput } from "@/domain/fields";
import { LIMITS } from "@/domain/limits";
import { derivedId, getInOrg, list, records, recordsOfStore } from "../platform/database";
import { markSettings } from "../reports/marks";
import { settingChange, type ChangeContext } from "./settingChange";

export function nextPosition(pieces: readonly Equipment[]): number {
  return Math.max(-1, ...pieces.map(({ position }) => position)) + 1;
}

/** Names are unique among a store's active pieces, because copying matches by name. */
function requirePlace(piece: Equipment, inStore: readonly Equipment[]): void {
  const others = inStore.filter(({ id, archived }) => id !== piece.id && !archived);
  if (pieceNamed(piece.name, others)) {
    const message = "This store already has equipment with this name.";
    throw new AppError("invalid-input", { field: "name", message });
  }
  if (others.length >= LIMITS.equipmentPerStore) {
    const message = `A store can have up to ${LIMITS.equipmentPerStore} pieces of equipment.`;
    throw new AppError("over-limit", { message });
  }
}

async function revise(
  equipmentId: string,
  { transaction, orgId, now }: ChangeContext,
  changeTo: (piece: Equipment) => Parameters<typeof changedEquipment>[1],
): Promise<void> {
  const piece = await getInOrg("equipment", orgId, equipmentId, transaction);
  const next = changedEquipment(piece, changeTo(piece), now);
  // Two edits that are each sound can leave the limits crossed.
  parseInput(equipmentDetailsSchema, next);
  if (!next.archived)
    requirePlace(next, await list(recordsOfStore("equipment", next), transaction));
  transaction.set(records("equipment").doc(equipmentId), next);
  markSettings(transaction, orgId, next.storeId);
}

export const equipmentChanges = [
  settingChange(addEquipment, async ({ requestId, ...details }, { transaction, orgId, now }) => {
    const { id: storeId } = await getInOrg("stores", orgId, details.storeId, transaction);
    const inStore = await list(recordsOfStore("equipment", { orgId, storeId }), transaction);
    const id = derivedId(orgId, storeId, requestId);
    // After a lost reply the same request comes again, perhaps corrected.
    const added = inStore.find((piece) => piece.id === id);
    const piece = added
      ? changedEquipment(added, details, now)
      : newEquipment({ ...details, id, orgId, position: nextPosition(inStore) }, now);
    requirePlace(piece, inStore);
    transaction.set(records("equipment").doc(id), piece);
    markSettings(transaction, orgId, storeId);
  }),
  settingChange(editEquipment, ({ equipmentId, ...edit }, context) =>
    revise(equipmentId, context, (piece) => changesIn(edit, piece)),
  ),
  settingChange(archiveEquipment, ({ equipmentId }, context) =>
    revise(equipmentId, context, () => ({ archived: true })),
  ),
  settingChange(restoreEquipment, ({ equipmentId }, context) =>
    revise(equipmentId, context, () => ({ archived: false })),
  ),
];
