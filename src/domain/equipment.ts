import * as z from "zod/mini";
import { dated, firstSettings } from "./dated";
import { clockField, requiredText, storeRecord } from "./fields";
import type { TemperatureLimits } from "./temperature";

export const DEFAULT_CHECK_TIMES = ["10:00", "14:00", "18:00"];

export const equipmentSchema = z.object({
  ...storeRecord,
  name: requiredText("Enter the equipment's name."),
  /** Its place in the temperature round. */
  position: z.int(),
  ...dated({
    minC: z.number(),
    maxC: z.number(),
    checkTimes: z.array(clockField),
    archived: z.boolean(),
  }),
});
export type Equipment = z.infer<typeof equipmentSchema>;

export function newEquipment(
  {
    id,
    orgId,
    storeId,
    name,
    position,
    minC,
    maxC,
    checkTimes,
  }: Omit<Equipment, "archived" | "history">,
  now: number,
): Equipment {
  const settings = firstSettings({ minC, maxC, checkTimes, archived: false }, now);
  return { id, orgId, storeId, name, position, ...settings };
}

export const PRESET_IDS = ["cooler", "freezer", "prep", "hot"] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export const EQUIPMENT_PRESETS: Record<PresetId, TemperatureLimits & { name: string }> = {
  cooler: { name: "Walk-in cooler", minC: 0, maxC: 5 },
  // −17.78 °C is 0 °F, so both 0 °F and −18 °C pass.
  freezer: { name: "Freezer", minC: -30, maxC: -17.78 },
  prep: { name: "Prep line", minC: 0, maxC: 5 },
  // 57.22 °C is 135 °F.
  hot: { name: "Hot holding", minC: 57.22, maxC: 90 },
};
