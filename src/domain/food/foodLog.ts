import { MINUTE } from "../calendar";
import {
  degreesText,
  limitsText,
  shownLimits,
  type TemperatureLimits,
  type Unit,
} from "../temperature";
import { durationText } from "../wording";
import { mustBeCold, type FoodTerms } from "./foodLimits";

/** With the longest notes, this many still fit in one document. */
export const MOST_READINGS = 50;

export interface LoggedReading {
  id: string;
  userId: string;
  at: number;
  /** As typed. Null when a batch was taken out of cooling. */
  enteredValue: number | null;
  enteredUnit: Unit;
  /** What was done about a miss, why a batch was ended, or why a reading was corrected. */
  note: string | null;
  /** The original reading that this one replaces, never another correction. */
  correctsId: string | null;
}

/** What a check or a batch is of. Its first reading settles this. */
export interface FoodSubject extends FoodTerms {
  id: string;
  orgId: string;
  storeId: string;
  date: string;
  food: string;
}

/** One person's reading of some food. */
export interface FoodReading extends FoodSubject, LoggedReading {
  deviceAt: number;
  /** The id of the first reading of its check or batch. */
  logId: string;
}

export interface FoodTarget {
  stage: "check" | "first" | "final";
  limitC: number;
  /** The deadline, or when the check was made. */
  at: number;
}

/** A check or a cooling batch, folded from its readings. It belongs to the day on which it began. */
export interface FoodLog extends FoodSubject {
  userId: string;
  startedAt: number;
  /** Oldest first, corrections included. */
  readings: [LoggedReading, ...LoggedReading[]];
  status: "cooling" | "passed" | "missed" | "ended";
  /** The limit that it is heading for, or that it met or missed. */
  target: FoodTarget;
  /** The limits that have an action, and whose flag the server has withdrawn. */
  withdrawn?: FoodTarget["stage"][];
  /** When the server will look again: to call it missed, or to keep work on a phone's own flag. */
  reviewAt?: number;
}

export const FOOD_STATUS_NAMES: Record<FoodLog["status"], string> = {
  cooling: "Cooling",
  passed: "Passed",
  missed: "Flagged",
  ended: "Ended early",
};

export const isFoodFlag = ({ status }: Pick<FoodLog, "status">) => status === "missed";

export const atMost = (maxC: number): TemperatureLimits => ({ minC: -Infinity, maxC });
export const atLeast = (minC: number): TemperatureLimits => ({ minC, maxC: Infinity });

export function rangeOf({ kind, limitC }: FoodTerms): TemperatureLimits {
  return mustBeCold(kind) ? atMost(limitC) : atLeast(limitC);
}

/** "70 °F": the warmest reading that meets a cooling limit. */
export function ceilingText(limitC: number, unit: Unit): string {
  return degreesText(shownLimits(atMost(limitC), unit).high, unit);
}

/** "165 °F or above", or both stages of cooling. */
export function foodLimitText(terms: FoodTerms, unit: Unit): string {
  const { cooling } = terms;
  const final = limitsText(rangeOf(terms), unit);
  if (!cooling) return final;
  const first = limitsText(atMost(cooling.firstC), unit);
  const within = (minutes: number) => `within ${durationText(minutes * MINUTE)}`;
  return `${first} ${within(cooling.firstMinutes)}, and ${final} ${within(cooling.finalMinutes)} in all`;
}

export function foodReadingText({ enteredValue, enteredUnit }: LoggedReading): string {
  return enteredValue === null ? "Ended" : degreesText(enteredValue, enteredUnit);
}

export interface StandingFoodReading extends LoggedReading {
  /** It says who took the reading, and when. */
  original: LoggedReading;
  /** The original, then any earlier corrections. */
  replaced: LoggedReading[];
}

/** Puts each correction in its original's place. */
export function standingFoodReadings(readings: readonly LoggedReading[]): StandingFoodReading[] {
  return readings
    .filter(({ correctsId }) => correctsId === null)
    .map((original) => {
      const replaced = [original, ...readings.filter((each) => each.correctsId === original.id)];
      return { ...(replaced.pop() ?? original), original, replaced };
    });
}

/** Still cooling, or past its deadline with no word yet of what became of it. */
export function awaitsReading({ status, cooling, readings, target }: FoodLog): boolean {
  if (status !== "missed" || !cooling) return status === "cooling";
  return !readings.some(({ at }) => at > target.at);
}
