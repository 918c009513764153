import { filterAsync, sortBy } from "es-toolkit/array";
import type { Shelf } from "@/lib/deviceStorage";
import { inTurn } from "@/lib/inTurn";
import type { OutboxUnit, Work } from "./outboxUnit";
import { packUnit, unpackUnit, type StoredUnit } from "./storedUnit";

export interface QueueState {
  /** Oldest first. */
  units: OutboxUnit[];
  unreadable: number;
}

export interface QueuePorts {
  shelf: Shelf<StoredUnit>;
  newRevision(): string;
  onChange(state: QueueState): void;
}

/** The stored half of the outbox. Storage changes first, so what it reports is always on the device. */
export function createQueue({ shelf, newRevision, onChange }: QueuePorts) {
  const turn = inTurn();
  let units = new Map<string, OutboxUnit>();
  let unreadable = 0;

  const list = () => [...units.values()];
  const report = () => onChange({ units: list(), unreadable });

  const change = <Value>(task: () => Promise<Value>) => turn(() => task().finally(report));

  const read = (id: string) => shelf.read(id).then((stored) => stored && unpackUnit(stored));

  async function store(unit: OutboxUnit) {
    await shelf.write(unit.id, packUnit(unit));
    units.set(unit.id, unit);
  }

  // Storage is asked, not memory, because another tab may have replaced the unit.
  async function isCurrent(unit: OutboxUnit): Promise<boolean> {
    const stored = await read(unit.id);
    if (stored?.revision === unit.revision) return true;
    if (stored) units.set(unit.id, stored);
    else units.delete(unit.id);
    return false;
  }

  async function removeCurrent(done: readonly OutboxUnit[]) {
    const ids = (await filterAsync(done, isCurrent)).map((unit) => unit.id);
    await shelf.remove(ids);
    ids.forEach((id) => units.delete(id));
  }

  return {
    list,
    /** Those that nothing has taken the place of, here or in another tab. */
    unreplaced: async (some: OutboxUnit[]) =>
      some.some((unit) => unit.replaceable)
        ? change(() => filterAsync(some, async (unit) => !unit.replaceable || isCurrent(unit)))
        : some,
    load: () =>
      turn(async () => {
        const stored = await shelf.readAll();
        units = new Map(
          sortBy(stored.values.map(unpackUnit), ["queuedAt"]).map((unit) => [unit.id, unit]),
        );
        unreadable = stored.unreadable;
        report();
      }),
    put: (work: Work) =>
      change(async () => {
        const earlier = await read(work.id);
        if (earlier && !earlier.replaceable) units.set(earlier.id, earlier);
        else
          await store({
            ...work,
            revision: newRevision(),
            queuedAt: earlier?.queuedAt ?? Date.now(),
            failure: null,
          });
      }),
    /** Stores these units' `failure`, unless they were replaced meanwhile. */
    mark: (marked: readonly OutboxUnit[]) =>
      change(async () => {
        for (const unit of marked) if (await isCurrent(unit)) await store(unit);
      }),
    remove: (done: readonly OutboxUnit[]) => change(() => removeCurrent(done)),
    /** `first` runs in the same turn, so that no retry can send what it has cleared away. */
    discard: (ids: readonly string[], first?: (refused: OutboxUnit[]) => Promise<void>) =>
      change(async () => {
        const refused = list().filter((unit) => unit.failure && ids.includes(unit.id));
        await first?.(refused);
        const waiting = list().filter(
          (unit) => !unit.failure && refused.some(({ id }) => unit.after?.includes(id)),
        );
        // Set aside first, so that a crash between the two steps sends no orphan.
        for (const unit of await filterAsync(waiting, isCurrent))
          await store({ ...unit, failure: "needs-discarded-work" });
        await removeCurrent(refused);
        return refused;
      }),
  };
}
