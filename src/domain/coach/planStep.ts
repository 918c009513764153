import * as z from "zod/mini";
import { isOutstanding, type Action } from "../action";
import { CHECKLIST_KINDS } from "../checklist";
import type { DueDay } from "../dueLogs";
import { idField } from "../fields";
import type { Inspection } from "../inspection";
import { LANES, timingTotals, type TimerSession } from "../timing";

export const TIMINGS_ASKED = 3;

/** What the records must show for a step to be done. */
const goalSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["inspection", "round", "everyCheck"]) }),
  z.object({ kind: z.literal("inRange"), equipmentId: idField }),
  z.object({ kind: z.literal("checklist"), which: z.enum(CHECKLIST_KINDS) }),
  z.object({ kind: z.literal("timings"), lane: z.enum(LANES) }),
  z.object({ kind: z.enum(["finish", "verify"]), actionId: idField }),
  z.object({ kind: z.literal("fix"), actionId: idField, itemId: idField }),
]);
export type Goal = z.infer<typeof goalSchema>;

/** One item of a game plan. Its words are plain text. */
export const planStepSchema = z.object({
  title: z.string(),
  why: z.string(),
  how: z.string(),
  /** The screen on which to do it. Null starts an inspection. */
  opens: z.nullable(z.string()),
  /** The screen that shows the records behind `why`. */
  evidence: z.nullable(z.string()),
  goal: goalSchema,
});
export type PlanStep = z.infer<typeof planStepSchema>;

/** A store's records on the day of its plan. */
export interface PlanProgress {
  day: DueDay;
  equipmentIds: readonly string[];
  /** Submitted ones, newest first. */
  inspections: readonly Inspection[];
  timings: readonly TimerSession[];
  actions: readonly Pick<Action, "id" | "status">[];
}

export function isMet(goal: Goal, progress: PlanProgress): boolean {
  const { day, equipmentIds, inspections, timings, actions } = progress;
  const action = "actionId" in goal ? actions.find(({ id }) => id === goal.actionId) : undefined;
  const finished = action !== undefined && !isOutstanding(action);
  const latestOf = (id: string) => day.readings.findLast((each) => each.equipmentId === id);
  switch (goal.kind) {
    case "inspection":
      return inspections.some(({ date }) => date === day.date);
    case "round":
      return day.readings.length > 0 && equipmentIds.every(latestOf);
    case "everyCheck":
      return day.readings.length > 0 && day.checks.every((check) => check.doneAt !== null);
    case "inRange":
      return latestOf(goal.equipmentId)?.outOfRange === false;
    case "checklist":
      return day.checklists.some(({ log, doneAt }) => log.kind === goal.which && doneAt !== null);
    case "timings": {
      const taken = timings.filter(({ lane, date }) => lane === goal.lane && date === day.date);
      return timingTotals(taken).count >= TIMINGS_ASKED;
    }
    case "finish":
      return finished;
    case "verify":
      return action?.status === "verified";
    case "fix":
      return finished || (inspections[0]?.passedItemIds ?? []).includes(goal.itemId);
  }
}
