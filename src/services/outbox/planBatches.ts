import { chunk, groupBy, partition } from "es-toolkit/array";
import type { OutboxUnit } from "./outboxUnit";

const BATCH_SIZE = 100;

/**
 * What can be sent now, in batches that may go side by side. The rules allow a batch 20 distinct
 * look-ups, so a batch holds one store's records, and a unit of several writes goes alone.
 */
export function planBatches(units: readonly OutboxUnit[]): OutboxUnit[][] {
  const queued = new Set(units.map((unit) => unit.id));
  const ready = units.filter((unit) => !unit.failure && !unit.after?.some((id) => queued.has(id)));
  const [single, compound] = partition(ready, (unit) => unit.writes.length === 1);
  const byStore = Object.values(groupBy(single, (unit) => unit.writes[0].record.storeId));
  return [
    ...byStore.flatMap((group) => chunk(group, BATCH_SIZE)),
    ...compound.map((unit) => [unit]),
  ];
}
