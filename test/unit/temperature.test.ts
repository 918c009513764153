import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { EQUIPMENT_PRESETS } from "@/domain/equipment";
import {
  breachText,
  checkReading,
  fromCelsius,
  isImplausible,
  limitsText,
  parseReading,
  toCelsius,
  UNITS,
} from "@/domain/temperature";

const { cooler, freezer, hot } = EQUIPMENT_PRESETS;
const tenths = fc.integer({ min: -999, max: 4999 });

describe("checkReading", () => {
  test.each([
    [45, "F", cooler, 7.22, true],
    [41, "F", cooler, 5, false],
    [41.1, "F", cooler, 5.06, true],
    [32, "F", cooler, 0, false],
    [31.9, "F", cooler, -0.06, true],
    [39.2, "F", { minC: 0, maxC: 4 }, 4, false],
    [5, "C", cooler, 5, false],
    [5.01, "C", cooler, 5.01, true],
    [0, "F", freezer, -17.78, false],
    [-18, "C", freezer, -18, false],
    [135, "F", hot, 57.22, false],
    [134.9, "F", hot, 57.17, true],
  ])("%d °%s against %j is %d °C, flagged: %s", (value, unit, limits, readingC, outOfRange) => {
    expect(checkReading(value, unit, limits)).toEqual({ readingC, outOfRange });
  });

  test("never passes something that is not a number", () => {
    expect(checkReading(NaN, "C", cooler).outOfRange).toBe(true);
  });

  test("limits typed in °F judge a reading in °F as plain comparison would", () => {
    fc.assert(
      fc.property(tenths, fc.nat(50), fc.integer({ min: -5, max: 55 }), (low, width, above) => {
        const limits = { minC: toCelsius(low / 10, "F"), maxC: toCelsius((low + width) / 10, "F") };
        expect(checkReading((low + above) / 10, "F", limits).outOfRange).toBe(
          above < 0 || above > width,
        );
      }),
    );
  });

  test("a reading survives the trip through °C", () => {
    fc.assert(
      fc.property(tenths, fc.constantFrom(...UNITS), (value, unit) => {
        expect(fromCelsius(toCelsius(value / 10, unit), unit)).toBe(value / 10);
      }),
    );
  });
});

describe("parseReading", () => {
  test.each([
    ["45", 45],
    [" 5,9 ", 5.9],
    ["−18", -18],
    ["- 18", -18],
    ["+3", 3],
    [".5", 0.5],
    ["4.", 4],
    ["38 °", 38],
    ["-0", 0],
  ])("reads %j", (typed, value) => {
    expect(parseReading(typed)).toBe(value);
  });

  test.each([
    "",
    " ",
    "-",
    ".",
    "cold",
    "1e3",
    "0x10",
    "1,234",
    "1.2.3",
    "--4",
    "4 5",
    "Infinity",
    "12345",
  ])("refuses %j", (typed) => {
    expect(parseReading(typed)).toBeNull();
  });
});

describe("what a person is told", () => {
  test.each([
    [cooler, "F", "32–41 °F"],
    [cooler, "C", "0–5 °C"],
    [freezer, "F", "−22 to 0 °F"],
    [freezer, "C", "−30 to −17.8 °C"],
    [hot, "F", "135–194 °F"],
    [hot, "C", "57.3–90 °C"],
  ])("%j in °%s", (limits, unit, text) => {
    expect(limitsText(limits, unit)).toBe(text);
  });

  test("the limits shown pass, and a tenth beyond them is flagged", () => {
    const hundredths = fc.integer({ min: -4000, max: 9000 });
    fc.assert(
      fc.property(
        hundredths,
        fc.integer({ min: 20, max: 3000 }),
        fc.constantFrom(...UNITS),
        (min, width, unit) => {
          const limits = { minC: min / 100, maxC: (min + width) / 100 };
          const [low, high] = limitsText(limits, unit)
            .match(/−?[\d.]+/g)
            .map(parseReading);
          const flags = [low - 0.1, low, high, high + 0.1].map(
            (value) => checkReading(value, unit, limits).outOfRange,
          );
          expect(flags).toEqual([true, false, false, true]);
        },
      ),
    );
  });

  test("a lost minus or the wrong unit is implausible, and a warm cooler is not", () => {
    expect([
      isImplausible(18, freezer),
      isImplausible(38, cooler),
      isImplausible(12, cooler),
    ]).toEqual([true, true, false]);
  });

  test("which way a reading is out", () => {
    expect([breachText(7, cooler), breachText(-1, cooler)]).toEqual(["Too warm", "Too cold"]);
  });
});
