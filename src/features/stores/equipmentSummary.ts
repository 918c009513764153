import type { Equipment } from "@/domain/equipment";
import { limitsText, type Unit } from "@/domain/temperature";

/** "32–41 °F · 10:00, 14:00" */
export function equipmentSummary(piece: Equipment, unit: Unit): string {
  return `${limitsText(piece, unit)} · ${piece.checkTimes.join(", ") || "No set check times"}`;
}
