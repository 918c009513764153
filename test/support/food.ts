import { MINUTE } from "@/domain/calendar";
import { FOOD_CODE_LIMITS, termsFor } from "@/domain/food/foodLimits";
import { stamp } from "./builders";

/** The first reading of a check or, by default, of a cooling batch. */
export function foodReading(
  author,
  store,
  { kind = "cooling", value = 135, unit = "F", at = Date.now(), ...fields } = {},
) {
  const stamped = stamp(author, store, at);
  return {
    ...stamped,
    ...termsFor(kind, FOOD_CODE_LIMITS),
    ...{ logId: stamped.id, userId: author.id, food: "Chili", at },
    ...{ enteredValue: value, enteredUnit: unit, note: null, correctsId: null },
    ...fields,
  };
}

/** Another reading of the same food, some minutes after its first. */
export function laterReading(author, store, first, minutes, value, fields = {}) {
  const at = first.at + Math.round(minutes * MINUTE);
  return foodReading(author, store, { kind: first.kind, logId: first.id, value, at, ...fields });
}
