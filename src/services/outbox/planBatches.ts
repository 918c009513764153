import { groupBy, partition } from "es-toolkit/array";
import type { OutboxUnit } from "./outboxUnit";

/** The units that wait for nothing, oldest first. */
export function sendable(units: readonly OutboxUnit[]): OutboxUnit[] {
  const queued = new Set(units.map((unit) => unit.id));
  return units.filter((unit) => !unit.failure && !unit.after?.some((id) => queued.has(id)));
}

/**
 * Batches that may go side by side. The rules allow a batch 20 distinct look-ups, so a batch holds
 * one store's records, and a unit of several writes goes alone. So does one that can be replaced,
 * because a large batch that was given up on may still land after the replacement.
 */
export function planBatches(units: readonly OutboxUnit[]): OutboxUnit[][] {
  const [alone, rest] = partition(units, (unit) => unit.writes.length > 1 || !!unit.replaceable);
  return [
    ...Object.values(groupBy(rest, (unit) => unit.writes[0].record.storeId)),
    ...alone.map((unit) => [unit]),
  ];
}
