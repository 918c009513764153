import { uniq } from "es-toolkit/array";
import { round } from "es-toolkit/math";
import { pick } from "es-toolkit/object";
import * as z from "zod/mini";
import { changeSettings } from "./dated";
import { editOf } from "./edit";
import { equipmentSchema, type Equipment } from "./equipment";
import { clockField, idField } from "./fields";
import { LIMITS } from "./limits";
import { serverCall } from "./serverCall";
import { toCelsius, unroundedIn, type Unit } from "./temperature";
import { compareNames } from "./wording";

const MOST_CHECK_TIMES = 12;
const LIMIT_RANGE = "Enter a limit from −80 to 300 °C (−112 to 572 °F).";

const limitField = z
  .number("Enter a temperature, such as 41 or −17.5.")
  .check(z.gte(-80, LIMIT_RANGE), z.lte(300, LIMIT_RANGE));

export const equipmentDetailsSchema = z
  .object({
    name: equipmentSchema.shape.name,
    minC: limitField,
    maxC: limitField,
    checkTimes: z.array(clockField).check(
      z.overwrite((times) => uniq(times).sort()),
      z.maxLength(MOST_CHECK_TIMES, `Choose up to ${MOST_CHECK_TIMES} check times.`),
    ),
  })
  .check(
    z.refine(({ minC, maxC }) => minC < maxC, {
      path: ["maxC"],
      message: "The highest must be above the lowest.",
    }),
  );
export type EquipmentDetails = z.output<typeof equipmentDetailsSchema>;

export const addEquipment = serverCall()(
  "addEquipment",
  "admin",
  z.safeExtend(equipmentDetailsSchema, { requestId: z.uuid(), storeId: idField }),
);

export const editEquipment = serverCall()(
  "editEquipment",
  "admin",
  z.object({ equipmentId: idField, ...editOf(equipmentDetailsSchema.shape) }),
);

const onePiece = z.object({ equipmentId: idField });
export const archiveEquipment = serverCall()("archiveEquipment", "admin", onePiece);
export const restoreEquipment = serverCall()("restoreEquipment", "admin", onePiece);

/** How many stores one call may copy this many pieces to, so that it fits one transaction. */
export function storesPerCopy(pieces: number): number {
  return Math.min(120, Math.floor(1200 / pieces));
}

/** `fullStoreIds` had no room for it all, and were left as they were. */
export const copyEquipment = serverCall<{ fullStoreIds: string[] }>()(
  "copyEquipment",
  "admin",
  z
    .object({
      equipmentIds: z
        .array(idField)
        .check(z.minLength(1, "Choose what to copy."), z.maxLength(LIMITS.equipmentPerStore)),
      storeIds: z
        .array(idField)
        .check(z.minLength(1, "Choose at least one store."), z.maxLength(LIMITS.stores)),
    })
    .check(z.refine((copy) => copy.storeIds.length <= storesPerCopy(copy.equipmentIds.length))),
);

export function equipmentDetails(piece: EquipmentDetails): EquipmentDetails {
  return pick(piece, ["name", "minC", "maxC", "checkTimes"]);
}

/** The piece after a change. Its dated settings keep the values that they had. */
export function changedEquipment(
  piece: Equipment,
  change: Partial<EquipmentDetails & Pick<Equipment, "archived">>,
  now: number,
): Equipment {
  const next = { ...piece, ...change };
  const settings = pick(next, ["minC", "maxC", "checkTimes", "archived"]);
  return { ...next, ...changeSettings(piece.history, settings, now) };
}

/** The piece with this name, whatever its case: one in use before an archived one. */
export function pieceNamed(name: string, pieces: readonly Equipment[]): Equipment | undefined {
  const namesakes = pieces.filter((piece) => compareNames(piece.name, name) === 0);
  return namesakes.find(({ archived }) => !archived) ?? namesakes[0];
}

/** The shortest number that, typed in this unit, gives exactly this limit. */
export function limitIn(unit: Unit, celsius: number): number {
  const exact = unroundedIn(unit, celsius);
  const short = [round(exact), round(exact, 1)];
  return (short.find((value) => toCelsius(value, unit) === celsius) ?? round(exact, 2)) + 0;
}
