import { xor, zipObject } from "es-toolkit/array";
import type { AuthoredCollection, AuthoredRecords } from "@/domain/collections";
import type { OutboxUnit, RecordWrite } from "./outboxUnit";

const STAMP = ["id", "orgId", "storeId", "date", "deviceAt", "userId"] as const;

/** The records that pile up are stored by position. A list's order is part of the stored format. */
// prettier-ignore
const POSITIONS: { [Name in AuthoredCollection]?: (keyof AuthoredRecords[Name])[] } = {
  actionEvents: [...STAMP, "role", "actionId", "type", "reopenId", "terms", "source", "note", "at"],
  checklistTicks: [...STAMP, "kind", "lineId", "done", "at"],
  foodReadings: [...STAMP, "logId", "food", "kind", "limitC", "cooling", "enteredValue",
    "enteredUnit", "note", "correctsId", "at"],
  inspectionAnswers: [...STAMP, "inspectionId", "templateItemId", "result", "note"],
  tempLogs: [...STAMP, "equipmentId", "equipmentName", "minC", "maxC", "enteredValue",
    "enteredUnit", "readingC", "outOfRange", "correctiveNote", "correctsId", "reason", "loggedAt"],
  timerSessions: [...STAMP, "inspectionId", "lane", "startedAt", "endedAt", "seconds",
    "targetSeconds", "overTarget", "estimated", "note"],
};

type StoredWrite = RecordWrite | [collection: AuthoredCollection, ...values: unknown[]];

const fieldsOf = (collection: AuthoredCollection): string[] => POSITIONS[collection] ?? [];

/** A record with other fields than its list's keeps its names, so that none is lost. */
function packWrite(write: RecordWrite): StoredWrite {
  const fields = fieldsOf(write.collection);
  const values = new Map(Object.entries(write.record));
  if (write.remove || xor(fields, [...values.keys()]).length > 0) return write;
  return [write.collection, ...fields.map((field) => values.get(field))];
}

function unpackWrite(stored: StoredWrite): RecordWrite {
  if (!Array.isArray(stored)) return stored;
  const [collection, ...values] = stored;
  return { collection, record: zipObject(fieldsOf(collection), values) } as unknown as RecordWrite;
}

/** Thousands of units must fit on the device, so a row leaves out what goes without saying. */
export type StoredUnit = Omit<OutboxUnit, "id" | "failure" | "writes"> &
  Partial<Pick<OutboxUnit, "id" | "failure">> & { writes: StoredWrite[] };

export function packUnit({ id, failure, after, writes, ...rest }: OutboxUnit): StoredUnit {
  return {
    ...rest,
    writes: writes.map(packWrite),
    ...(id !== writes[0].record.id && { id }),
    ...(failure && { failure }),
    ...(after && after.length > 0 && { after }),
  };
}

export function unpackUnit(stored: StoredUnit): OutboxUnit {
  const writes = stored.writes.map(unpackWrite) as OutboxUnit["writes"];
  return { id: writes[0].record.id, failure: null, ...stored, writes };
}
