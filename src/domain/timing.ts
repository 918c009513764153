import * as z from "zod/mini";
import { dated } from "./dated";
import { authoredRecord, idField, instantField, noteField, orgRecord } from "./fields";

export const LANES = ["drive_thru", "window", "kitchen"] as const;
export type Lane = (typeof LANES)[number];

export const LANE_NAMES: Record<Lane, string> = {
  drive_thru: "Drive-thru",
  window: "Window",
  kitchen: "Kitchen",
};
export const DEFAULT_TARGETS: Record<Lane, number> = { drive_thru: 240, window: 90, kitchen: 300 };

export const SHORTEST_TIMING = 1;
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
