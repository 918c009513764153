import { orderBy } from "es-toolkit/array";
import { addDays } from "@/domain/calendar";
import type { Equipment } from "@/domain/equipment";
import { AppError } from "@/domain/errors";
import { noteField, parseInput } from "@/domain/fields";
import type { Store } from "@/domain/store";
import { checkReading, degreesText, type Unit } from "@/domain/temperature";
import type { TempLog } from "@/domain/tempLog";
import type { RecordQuery } from "@/services/recordQuery";
import { createMirror } from "./createMirror";
import { stampFor, useWithOwn } from "./ownRecords";
import type { Scope } from "./shiftPart";
import { saveWork } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";

export const KEPT_DAYS = 30;

/** The current store's logs, the latest days first, so that a limit cuts off the oldest. */
export function recentLogsQuery<Name extends "tempLogs" | "checklistLogs">(
  collection: Name,
  { me, storeIds, today }: Scope,
  limit: number,
): RecordQuery<Name> {
  return {
    ...{ collection, orgId: me.orgId, storeIds, limit },
    where: [["date", ">=", addDays(today, -KEPT_DAYS)]],
    orderBy: ["date", "desc"],
  };
}

export const useTempLogsStore = createMirror<"tempLogs">({
  name: "tempLogs",
  budgetKB: 450,
  queries: (scope) => [recentLogsQuery("tempLogs", scope, 3000)],
});

/** The current store's recent readings, sent or not, newest first. */
export function useTempLogs(storeId: string): TempLog[] {
  const logs = useWithOwn(
    "tempLogs",
    useTempLogsStore((mirror) => mirror.records),
  );
  return orderBy(
    logs.filter((log) => log.storeId === storeId),
    ["loggedAt"],
    ["desc"],
  );
}

interface Reading {
  /** Chosen when the form opens, so that a double tap saves one record. */
  id: string;
  store: Store;
  equipment: Equipment;
  value: number;
  unit: Unit;
  note: string;
}

export async function saveReading({
  id,
  store,
  equipment,
  value,
  unit,
  note,
}: Reading): Promise<void> {
  const verdict = checkReading(value, unit, equipment);
  const correctiveNote = verdict.outOfRange ? parseInput(noteField, note) : null;
  if (correctiveNote === "") {
    throw new AppError("invalid-input", { message: "Say what you did about it.", field: "note" });
  }
  const stamp = stampFor(store, id);
  const record: TempLog = {
    ...stamp,
    ...verdict,
    userId: currentUser().id,
    equipmentId: equipment.id,
    equipmentName: equipment.name,
    minC: equipment.minC,
    maxC: equipment.maxC,
    enteredValue: value,
    enteredUnit: unit,
    correctiveNote,
    correctsId: null,
    reason: null,
    loggedAt: stamp.deviceAt,
  };
  await saveWork({
    id,
    label: `${equipment.name} at ${degreesText(value, unit)}`,
    writes: [{ collection: "tempLogs", record }],
  });
}
