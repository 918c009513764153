import { localClock } from "../calendar";
import type { Store } from "../store";
import { zoneAt } from "../storeZone";
import type { TimerSession } from "../timing";

export const DAY_PARTS = ["breakfast", "lunch", "afternoon", "dinner", "night"] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Each lasts until the next begins, in store time. */
export const DAY_PART_DETAILS: Record<DayPart, { name: string; from: string }> = {
  breakfast: { name: "Breakfast", from: "04:00" },
  lunch: { name: "Lunch", from: "11:00" },
  afternoon: { name: "Afternoon", from: "14:00" },
  dinner: { name: "Dinner", from: "17:00" },
  night: { name: "Late night", from: "21:00" },
};

export function dayPartOf({ startedAt }: Pick<TimerSession, "startedAt">, store: Store): DayPart {
  const clock = localClock(startedAt, zoneAt(store, startedAt));
  return DAY_PARTS.findLast((part) => DAY_PART_DETAILS[part].from <= clock) ?? "night";
}
