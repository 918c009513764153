import { localClock, MINUTE } from "@/domain/calendar";
import type { FoodReview } from "@/domain/food/foodEntry";
import { mustBeCold } from "@/domain/food/foodLimits";
import {
  ceilingText,
  FOOD_STATUS_NAMES,
  foodLimitText,
  foodReadingText,
  isFoodFlag,
  type FoodLog,
} from "@/domain/food/foodLog";
import { WARNING_MINUTES } from "@/domain/food/foodReminders";
import type { Unit } from "@/domain/temperature";
import { durationText } from "@/domain/wording";
import type { Badge } from "@/features/logs/dutyBadge";

export const STATUS_TONES = {
  cooling: "info",
  passed: "good",
  missed: "bad",
  ended: "neutral",
} as const;

export function foodTitle({ food, cooling, readings }: FoodLog): string {
  return cooling ? food : `${food} · ${foodReadingText(readings.at(-1) ?? readings[0])}`;
}

export const lastNote = ({ readings }: FoodLog) => readings.findLast(({ note }) => note)?.note;

/** The countdown while it is cooling, then its result. */
export function foodBadge({ status, target }: FoodLog, now: number): Badge {
  if (status !== "cooling") return { label: FOOD_STATUS_NAMES[status], tone: STATUS_TONES[status] };
  const left = Math.max(0, target.at - now);
  const tone = left <= WARNING_MINUTES * MINUTE ? "warn" : "info";
  return { label: `${durationText(left)} left`, tone };
}

/** "Must reach 70 °F by 14:40". */
export function batchText({ status, target }: FoodLog, unit: Unit, zone: string): string {
  const limit = ceilingText(target.limitC, unit);
  const deadline = localClock(target.at, zone);
  return {
    cooling: `Must reach ${limit} by ${deadline}`,
    passed: `Cooled to ${limit} in time`,
    missed: `No reading of ${limit} by ${deadline}`,
    ended: `Taken out of cooling before ${deadline}`,
  }[status];
}

/** What the number on the keypad would mean. `before` is the log that it would join. */
export function entryVerdict(
  { reading, outcome }: FoodReview,
  before: FoodLog | undefined,
  zone: string,
) {
  const { enteredUnit: unit, cooling, kind } = reading;
  const tone = outcome ? STATUS_TONES[outcome.status] : ("neutral" as const);
  if (cooling) {
    const batch = outcome ?? before;
    return { tone, verdict: batch ? batchText(batch, unit, zone) : "Its temperature now" };
  }
  const limit = `limit is ${foodLimitText(reading, unit)}`;
  if (!outcome) return { tone, verdict: `The ${limit}` };
  const breach = mustBeCold(kind) ? "Too warm" : "Not hot enough";
  return { tone, verdict: `${isFoodFlag(outcome) ? breach : "Passes"}: the ${limit}` };
}
