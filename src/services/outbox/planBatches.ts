import { compact, groupBy, partition, union, uniq } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { SMALL_COMMIT, type OutboxUnit } from "./outboxUnit";

/** The units that wait for nothing, oldest first. */
export function sendable(units: readonly OutboxUnit[]): OutboxUnit[] {
  const queued = new Set(units.map((unit) => unit.id));
  return units.filter((unit) => !unit.failure && !unit.after?.some((id) => queued.has(id)));
}

/**
 * The units that the server judges by one another. Part of a cooling batch could look like a miss,
 * and a flag without the reading before it like more of an episode that was already mailed.
 */
function inseparable(units: OutboxUnit[]): OutboxUnit[] {
  const latestOf = new Map<string, OutboxUnit>();
  return units.flatMap((unit) => {
    const [{ collection, record }] = unit.writes;
    if (collection !== "tempLogs") return collection === "foodReadings" ? [unit] : [];
    const before = latestOf.get(record.equipmentId);
    latestOf.set(record.equipmentId, unit);
    return record.outOfRange ? compact([before, unit]) : [];
  });
}

/** A batch's records are checked in turn, so a backlog goes as many large commits as it can fill. */
function inEvenParts(units: OutboxUnit[]): OutboxUnit[][] {
  const together = uniq(inseparable(units));
  const parts = Math.floor(units.length / Math.max(SMALL_COMMIT + 1, together.length));
  if (parts < 2) return [units];
  const ordered = union(together, units);
  const startOf = (part: number) => Math.floor((part * units.length) / parts);
  return range(parts).map((part) => ordered.slice(startOf(part), startOf(part + 1)));
}

/**
 * Batches that may go side by side. The rules allow a batch 20 distinct look-ups, so a batch holds
 * one store's records, and a unit of several writes goes alone. So does one that can be replaced,
 * because a large batch that was given up on may still land after the replacement.
 */
export function planBatches(units: readonly OutboxUnit[]): OutboxUnit[][] {
  const [alone, rest] = partition(units, (unit) => unit.writes.length > 1 || !!unit.replaceable);
  const byStore = groupBy(rest, (unit) => unit.writes[0].record.storeId);
  return [...Object.values(byStore).flatMap(inEvenParts), ...alone.map((unit) => [unit])];
}
