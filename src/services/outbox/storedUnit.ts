import type { OutboxUnit } from "./outboxUnit";

/** Thousands of units must fit on the device, so a row leaves out what goes without saying. */
export type StoredUnit = Omit<OutboxUnit, "id" | "failure"> & Partial<OutboxUnit>;

export function packUnit({ id, failure, after, ...rest }: OutboxUnit): StoredUnit {
  return {
    ...rest,
    ...(id !== rest.writes[0].record.id && { id }),
    ...(failure && { failure }),
    ...(after && after.length > 0 && { after }),
  };
}

export function unpackUnit(stored: StoredUnit): OutboxUnit {
  return { id: stored.writes[0].record.id, failure: null, ...stored };
}
