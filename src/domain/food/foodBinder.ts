import type { BinderEntry } from "../binder/entry";
import { MINUTE } from "../calendar";
import type { Store } from "../store";
import { storeTimeText } from "../storeZone";
import { durationText } from "../wording";
import { flaggedStages, foodActionId } from "./foodFlag";
import { foodLogAt } from "./foodFold";
import { FOOD_KIND_NAMES, type CoolingTerms } from "./foodLimits";
import {
  ceilingText,
  FOOD_STATUS_NAMES,
  foodLimitText,
  foodReadingText,
  isFoodFlag,
  standingFoodReadings,
  type FoodLog,
} from "./foodLog";

const TONES = { cooling: "neutral", passed: "good", missed: "bad", ended: "neutral" } as const;

function headStartText({ elapsedMinutes, firstMinutes }: CoolingTerms): string {
  const length = durationText(Math.min(elapsedMinutes, firstMinutes) * MINUTE);
  return `Began to cool ${elapsedMinutes > firstMinutes ? "over " : ""}${length} earlier`;
}

function entriesOf(log: FoodLog, store: Store): BinderEntry[] {
  const { date, food, kind, cooling, status, target } = log;
  const unit = log.readings[0].enteredUnit;
  const deadline = storeTimeText(store, target.at, "HH:mm");
  const aboutBatch = [
    cooling?.elapsedMinutes ? headStartText(cooling) : [],
    cooling && isFoodFlag(log)
      ? `No reading of ${ceilingText(target.limitC, unit)} by ${deadline}`
      : [],
  ].flat();
  return standingFoodReadings(log.readings).map((reading) => {
    const { original, replaced } = reading;
    const entry: BinderEntry = {
      id: original.id,
      kind: "food",
      date,
      at: original.at,
      userId: original.userId,
      title: `${food} (${FOOD_KIND_NAMES[kind].toLowerCase()})`,
      value: foodReadingText(reading),
      limit: null,
      verdict: { label: "Later reading", tone: "neutral" },
      corrections: replaced.map((was, index) => {
        const { userId, at, note: reason } = replaced[index + 1] ?? reading;
        return { was: foodReadingText(was), userId, at, reason };
      }),
      notes: original.note ? [original.note] : [],
      actionIds: [],
    };
    if (original.id !== log.id) return entry;
    return {
      ...entry,
      limit: foodLimitText(log, unit),
      verdict: { label: FOOD_STATUS_NAMES[status], tone: TONES[status] },
      notes: [...aboutBatch, ...entry.notes],
      actionIds: flaggedStages(log).map((stage) => foodActionId(log, stage)),
    };
  });
}

/** A line for each reading. The first of a check or batch carries its limits, and its result by `upTo`. */
export function foodBinderEntries(
  logs: readonly FoodLog[],
  store: Store,
  upTo: number,
): BinderEntry[] {
  return logs
    .filter((log) => log.storeId === store.id)
    .flatMap((log) => entriesOf(foodLogAt(log, upTo), store));
}
