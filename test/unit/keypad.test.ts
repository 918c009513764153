import * as fc from "fast-check";
import { expect, test } from "vitest";
import { afterKey } from "@/domain/keypad";
import { parseReading } from "@/domain/temperature";

const press = (keys) => keys.reduce(afterKey, "");

test.each([
  ["4 5", "45"],
  [". 5", "0.5"],
  ["sign . 5", "-0.5"],
  ["1 8 sign", "-18"],
  ["1 sign sign", "1"],
  ["0 0 7", "7"],
  ["1 . . 2", "1.2"],
  ["1 2 3 4", "123"],
  ["1 . 2 3 4", "1.23"],
  ["4 5 erase", "4"],
  ["erase", ""],
])("%s shows %j", (keys, shown) => {
  expect(press(keys.split(" "))).toBe(shown);
});

test("whatever is pressed, anything with a digit is a reading", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(..."0019.", "sign", "erase")), (keys) => {
      const typed = press(keys);
      expect(parseReading(typed) === null).toBe(typed === "" || typed === "-");
    }),
  );
});
