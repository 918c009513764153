import type { Subject } from "../platform/subject";
import { chainChanges } from "./changeChain";
import { equipmentChanges } from "./changeEquipment";
import { equipmentCopy } from "./copyEquipment";

export const settings: Subject = {
  operations: [...chainChanges, ...equipmentChanges, equipmentCopy],
};
