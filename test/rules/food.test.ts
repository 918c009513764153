import { expect, test } from "vitest";
import { foodReading, laterReading } from "../support/food";
import { author, canWrite, inspector, store } from "./support/world";

const batch = foodReading(inspector, store);
const check = foodReading(inspector, store, { kind: "poultry" });
const fresh = (fields) => foodReading(author, store, fields);
const following = (first, value, fields) => laterReading(author, store, first, 0, value, fields);

test.each([
  ["a reading of a colleague's batch", true, following(batch, 70)],
  ["an end with its reason", true, following(batch, null, { note: "Served" })],
  [
    "a correction with its reason",
    true,
    following(check, 170, { correctsId: check.id, note: "Mistyped" }),
  ],
  ["a check", true, fresh({ kind: "receiving" })],
  ["an end with no reason", false, following(batch, null)],
  ["a correction with no reason", false, following(check, 170, { correctsId: check.id })],
  ["a second reading of a check", false, following(check, 170)],
  ["a first reading with no number", false, fresh({ value: null, note: "Served" })],
  [
    "a first reading that is a correction",
    false,
    fresh({ correctsId: batch.id, note: "Mistyped" }),
  ],
  ["a reading that is not a number", false, fresh({ value: NaN })],
  ["a verdict of its own", false, fresh({ status: "passed" })],
  ["an unknown kind", false, fresh({ kind: "baking", limitC: 90 })],
  ["a blank food", false, fresh({ food: " " })],
  ["a batch with no terms", false, fresh({ cooling: null })],
  [
    "a clock that starts in the future",
    false,
    fresh({ cooling: { ...batch.cooling, elapsedMinutes: -60 } }),
  ],
  ["terms with more in them", false, fresh({ cooling: { ...batch.cooling, extra: 1 } })],
])("%s may be written: %s", async (_name, expected, reading) => {
  expect(await canWrite(author, ["foodReadings", reading])).toBe(expected);
});
