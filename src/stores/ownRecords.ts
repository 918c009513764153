import { useShallow } from "zustand/react/shallow";
import { localDate } from "@/domain/calendar";
import type { AuthoredCollection, AuthoredRecords } from "@/domain/collections";
import type { Store } from "@/domain/store";
import { authoredId } from "@/lib/ids";
import type { OutboxUnit, RecordWrite } from "@/services/outbox/outboxUnit";
import { useEchoStore } from "./useEchoStore";
import { useOutboxStore } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";

export function newRecordId(): string {
  return authoredId(currentUser().id);
}

/** The fields that every record written now, in this store, begins with. */
export function stampFor(store: Store, id = newRecordId()) {
  const deviceAt = Date.now();
  return {
    id,
    orgId: store.orgId,
    storeId: store.id,
    date: localDate(deviceAt, store.timezone),
    deviceAt,
  };
}

const writesOf = (units: OutboxUnit[]) => units.flatMap((unit) => unit.writes);
const into = (name: AuthoredCollection, writes: RecordWrite[]) =>
  writes.filter((write) => write.collection === name);

function overlay<Record extends RecordWrite["record"]>(
  fromServer: readonly Record[],
  delivered: RecordWrite[],
  unsent: RecordWrite[],
): Record[] {
  const records = new Map(fromServer.map((record) => [record.id, record]));
  for (const { record, remove } of [...delivered, ...unsent]) {
    if (remove) records.delete(record.id);
    // The server's copy of the same write wins, because it may hold a score or a correction.
    else if (record.deviceAt > (records.get(record.id)?.deviceAt ?? -1))
      records.set(record.id, record as Record);
  }
  return [...records.values()];
}

/** The server's records plus all of this person's that may not have come back yet, in any store. */
export function withOwn<Name extends AuthoredCollection>(
  name: Name,
  fromServer: readonly AuthoredRecords[Name][],
) {
  const { echoes } = useEchoStore.getState();
  return overlay(
    fromServer,
    into(name, echoes),
    into(name, writesOf(useOutboxStore.getState().units)),
  );
}

const NONE: never[] = [];

export function useWithOwn<Name extends AuthoredCollection>(
  name: Name,
  fromServer: readonly AuthoredRecords[Name][] = NONE,
) {
  const delivered = useEchoStore(useShallow(({ echoes }) => into(name, echoes)));
  const unsent = useOutboxStore(useShallow(({ units }) => into(name, writesOf(units))));
  return overlay(fromServer, delivered, unsent);
}

// Every row of a list asks after its own work, so the queue is indexed once for all of them.
const indexes = new WeakMap<OutboxUnit[], Map<string, OutboxUnit>>();

function indexOf(units: OutboxUnit[]) {
  const index = indexes.get(units) ?? new Map(units.map((unit) => [unit.id, unit]));
  indexes.set(units, index);
  return index;
}

/** Where a piece of work stands, by the id that it was saved under. */
export function useSyncState(workId: string): "waiting" | "failed" | "sent" {
  return useOutboxStore(({ units }) => {
    const unit = indexOf(units).get(workId);
    if (!unit) return "sent";
    return unit.failure ? "failed" : "waiting";
  });
}
