import { sortBy } from "es-toolkit/array";
import type { ErrorCode } from "@/domain/errors";
import type { Shelf } from "@/lib/deviceStorage";
import { inTurn } from "@/lib/inTurn";
import type { OutboxUnit, Work } from "./outboxUnit";

export interface QueueState {
  /** Oldest first. */
  units: OutboxUnit[];
  unreadable: number;
}

export interface QueuePorts {
  shelf: Shelf<OutboxUnit>;
  newRevision(): string;
  onChange(state: QueueState): void;
}

/** The stored half of the outbox. Storage changes first, so what it reports is always on the device. */
export function createQueue({ shelf, newRevision, onChange }: QueuePorts) {
  const turn = inTurn();
  let units = new Map<string, OutboxUnit>();
  let unreadable = 0;

  const list = () => [...units.values()];

  const change = (task: () => Promise<void>) =>
    turn(async () => {
      await task();
      onChange({ units: list(), unreadable });
    });

  async function store(unit: OutboxUnit) {
    await shelf.write(unit.id, unit);
    units.set(unit.id, unit);
  }

  // Storage is asked, not memory, because another tab may have replaced the unit.
  async function isCurrent(unit: OutboxUnit): Promise<boolean> {
    const stored = await shelf.read(unit.id);
    if (stored?.revision === unit.revision) return true;
    if (stored) units.set(unit.id, stored);
    else units.delete(unit.id);
    return false;
  }

  return {
    list,
    load: () =>
      change(async () => {
        const stored = await shelf.readAll();
        units = new Map(sortBy(stored.values, ["queuedAt"]).map((unit) => [unit.id, unit]));
        unreadable = stored.unreadable;
      }),
    put: (work: Work) =>
      change(async () => {
        const earlier = await shelf.read(work.id);
        if (earlier && !earlier.replaceable) units.set(earlier.id, earlier);
        else
          await store({
            ...work,
            revision: newRevision(),
            queuedAt: earlier?.queuedAt ?? Date.now(),
            failure: null,
          });
      }),
    mark: (unit: OutboxUnit, failure: ErrorCode | null) =>
      change(async () => {
        if (await isCurrent(unit)) await store({ ...unit, failure });
      }),
    remove: (done: readonly OutboxUnit[]) =>
      change(async () => {
        const current = await Promise.all(done.map(isCurrent));
        const ids = done.filter((_, index) => current[index]).map((unit) => unit.id);
        await shelf.remove(ids);
        ids.forEach((id) => units.delete(id));
      }),
  };
}
