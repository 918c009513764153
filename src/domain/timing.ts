import { sumBy } from "es-toolkit/math";
import * as z from "zod/mini";
import { dated } from "./dated";
import { authoredRecord, idField, instantField, noteField, orgRecord } from "./fields";
import { percentOf } from "./scoring";

export const LANES = ["drive_thru", "window", "kitchen"] as const;
export type Lane = (typeof LANES)[number];

export const LANE_NAMES: Record<Lane, string> = {
  drive_thru: "Drive-thru",
  window: "Window",
  kitchen: "Kitchen",
};
export const DEFAULT_TARGETS: Record<Lane, number> = { drive_thru: 240, window: 90, kitchen: 300 };

const SHORTEST_TIMING = 1;
export const LONGEST_TIMING = 3600;

const SECONDS_RANGE = "Enter whole seconds, from 1 to 3,600.";
export const secondsField = z
  .int(SECONDS_RANGE)
  .check(z.gte(SHORTEST_TIMING, SECONDS_RANGE), z.lte(LONGEST_TIMING, SECONDS_RANGE));

export const timerTargetSchema = z.object({
  ...orgRecord,
  lane: z.enum(LANES),
  ...dated({ targetSeconds: secondsField }),
});
export type TimerTarget = z.infer<typeof timerTargetSchema>;

export const timerSessionSchema = z.object({
  ...authoredRecord,
  userId: idField,
  inspectionId: z.nullable(idField),
  lane: z.enum(LANES),
  startedAt: instantField,
  endedAt: instantField,
  seconds: secondsField,
  /** The target that this timing was judged by. */
  targetSeconds: secondsField,
  overTarget: z.boolean(),
  /** Part of it was bridged by the wall clock, so reports leave it out. */
  estimated: z.boolean(),
  note: z.nullable(noteField),
});
export type TimerSession = z.infer<typeof timerSessionSchema>;

export function timerTargetId(orgId: string, lane: Lane): string {
  return `${orgId}_${lane}`;
}

/** Whole seconds, rounded down. Null when the timing is too short or too long to be real. */
export function judgeTiming(elapsedMs: number, targetSeconds: number) {
  const seconds = Math.floor(elapsedMs / 1000);
  const real = seconds >= SHORTEST_TIMING && seconds <= LONGEST_TIMING;
  return real ? { seconds, overTarget: seconds > targetSeconds } : null;
}

export function rejectionText(elapsedMs: number): string {
  return elapsedMs < SHORTEST_TIMING * 1000
    ? "Not saved: that was under 1 second."
    : "Not saved: that timer ran for over an hour.";
}

/** "4:10" */
export function secondsText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

type Timed = Pick<TimerSession, "seconds" | "overTarget" | "estimated">;

/** Estimates are left out. */
export function timingTotals(timings: readonly Timed[]) {
  const measured = timings.filter((timing) => !timing.estimated);
  return {
    count: measured.length,
    seconds: sumBy(measured, (timing) => timing.seconds),
    withinTarget: measured.filter((timing) => !timing.overTarget).length,
  };
}
export type TimingTotals = ReturnType<typeof timingTotals>;

/** Null when nothing was measured. */
export function figuresOfTotals({ count, seconds, withinTarget }: TimingTotals) {
  if (count === 0) return null;
  const averageSeconds = Math.round(seconds / count);
  return { count, averageSeconds, withinTargetPct: percentOf(withinTarget, count) };
}

export function timingFigures(timings: readonly Timed[]) {
  return figuresOfTotals(timingTotals(timings));
}
