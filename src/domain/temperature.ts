export const UNITS = ["F", "C"] as const;
export type Unit = (typeof UNITS)[number];

export interface TemperatureLimits {
  minC: number;
  maxC: number;
}

const PLAUSIBLE: TemperatureLimits = { minC: -40, maxC: 230 };
const PLAUSIBLE_DRIFT_C = 30;

/** The number that a person typed, with a decimal point or comma, or null if it is not one. */
export function parseReading(text: string): number | null {
  const typed = text
    .trim()
    .replace(/^[−–-]\s*/, "-")
    .replace(/\s*°$/, "")
    .replace(",", ".");
  // Three decimals are refused, because "1,234" may be a thousand.
  return /^[+-]?(\d{1,4}(\.\d{0,2})?|\.\d{1,2})$/.test(typed) ? Number(typed) + 0 : null;
}

// Adding zero turns −0 into 0.
const toHundredths = (degrees: number) => Math.round(degrees * 100) / 100 + 0;

export function toCelsius(value: number, unit: Unit): number {
  return toHundredths(unit === "F" ? ((value - 32) * 5) / 9 : value);
}

export function unroundedIn(unit: Unit, celsius: number): number {
  return unit === "F" ? (celsius * 9) / 5 + 32 : celsius;
}

/** For display, to one decimal. */
export function fromCelsius(celsius: number, unit: Unit): number {
  return Math.round(unroundedIn(unit, celsius) * 10) / 10 + 0;
}

/** Reading and limits are compared at 0.01 °C, so 41 °F passes 0–5 °C. */
export function checkReading(value: number, unit: Unit, { minC, maxC }: TemperatureLimits) {
  const readingC = toCelsius(value, unit);
  const inRange = readingC >= toHundredths(minC) && readingC <= toHundredths(maxC);
  return { readingC, outOfRange: !inRange };
}

/** More likely a slip of the finger, a lost minus or the wrong unit than a real temperature. */
export function isImplausible(readingC: number, { minC, maxC }: TemperatureLimits): boolean {
  const lowest = Math.min(minC, Math.max(PLAUSIBLE.minC, minC - PLAUSIBLE_DRIFT_C));
  const highest = Math.max(maxC, Math.min(PLAUSIBLE.maxC, maxC + PLAUSIBLE_DRIFT_C));
  return readingC < lowest || readingC > highest;
}

export const signed = (value: number) => String(value).replace("-", "−");

export function degreesText(value: number, unit: Unit): string {
  return `${signed(value)} °${unit}`;
}

/** Rounded inwards, so that typing a limit as shown is never flagged. */
export function shownLimits(limits: TemperatureLimits, unit: Unit) {
  const shown = (celsius: number, inwards: number) => {
    const nearest = fromCelsius(celsius, unit);
    return checkReading(nearest, unit, limits).outOfRange
      ? toHundredths(nearest + inwards)
      : nearest;
  };
  return { low: shown(limits.minC, 0.1), high: shown(limits.maxC, -0.1) };
}

/** "32–41 °F", "165 °F or above", or "−25 to −18 °C" where a dash would read as a minus. */
export function limitsText(limits: TemperatureLimits, unit: Unit): string {
  const { low, high } = shownLimits(limits, unit);
  if (high === Infinity) return `${degreesText(low, unit)} or above`;
  if (low === -Infinity) return `${degreesText(high, unit)} or below`;
  return `${signed(low)}${low < 0 ? " to " : "–"}${degreesText(high, unit)}`;
}

/** Which way a flagged reading is out. */
export function breachText(readingC: number, { maxC }: TemperatureLimits): string {
  return readingC > maxC ? "Too warm" : "Too cold";
}
