import { union } from "es-toolkit/array";
import {
  actionIdFor,
  FLAG_DUE_AFTER,
  SERVER_AUTHOR,
  isOutstanding,
  type Action,
  type ActionEvent,
} from "../action";
import { nextEventTime } from "../actionSteps";
import { MINUTE } from "../calendar";
import type { Store } from "../store";
import { storeTimeText } from "../storeZone";
import { durationText } from "../wording";
import { ceilingText, foodReadingText, isFoodFlag, type FoodLog } from "./foodLog";

const WITHDRAWN = "Flag withdrawn: ";
const dayOf = (store: Store, at: number) => storeTimeText(store, at, "YYYY-MM-DD");

/** Whether the server last told this action that its flag is withdrawn, whatever people retitled it. */
export function isWithdrawn({ history }: Action): boolean {
  const told = history.findLast(({ userId, terms }) => userId === SERVER_AUTHOR && terms.title);
  return !!told?.terms.title?.startsWith(WITHDRAWN);
}

/** One for each limit, so that a withdrawn flag never stands in for a later miss. */
export function foodActionId(log: FoodLog, stage = log.target.stage): string {
  return actionIdFor(log, "foodlog", `${log.id}_${stage}`);
}

/** Each limit that has an action, whether its flag stands or was withdrawn. */
export function flaggedStages(log: FoodLog) {
  return union(log.withdrawn ?? [], isFoodFlag(log) ? [log.target.stage] : []);
}

function missTitle({ food, kind, cooling, readings, target }: FoodLog): string {
  if (cooling) {
    const minutes = target.stage === "first" ? cooling.firstMinutes : cooling.finalMinutes;
    const limit = ceilingText(target.limitC, readings[0].enteredUnit);
    return `${food} not cooled to ${limit} in ${durationText(minutes * MINUTE)}`;
  }
  const done =
    kind === "receiving" ? "received at" : `${kind === "reheating" ? "reheated" : "cooked"} to`;
  return `${food} ${done} ${foodReadingText(readings.at(-1) ?? readings[0])}`;
}

/** The raise that a miss stands for, the same on every phone and on the server. */
export function raiseForFood(log: FoodLog, store: Store, assigneeId: string): ActionEvent | null {
  if (!isFoodFlag(log)) return null;
  const { id, orgId, storeId, userId } = log;
  const { at, stage } = log.target;
  return {
    id: `flag_${id}_${stage}`,
    orgId,
    storeId,
    userId,
    at,
    deviceAt: at,
    date: dayOf(store, at),
    role: "inspector",
    actionId: foodActionId(log),
    type: "raised",
    reopenId: null,
    terms: { title: missTitle(log), assigneeId, dueAt: at + FLAG_DUE_AFTER },
    source: {
      sourceType: "foodlog",
      sourceId: id,
      inspectionId: null,
      subjectId: null,
      critical: true,
    },
    note: log.cooling ? null : (log.readings.at(-1)?.note ?? null),
  };
}

/**
 * What an action has to be told when a late or corrected reading withdraws its flag, or brings it
 * back. People still close it, since they may have thrown the food away meanwhile.
 */
export function explainFlag(
  action: Action,
  log: FoodLog,
  store: Store,
  now: number,
): ActionEvent[] {
  const { id: actionId, orgId, storeId, reopenId } = action;
  const at = nextEventTime(action, now);
  const event = (type: ActionEvent["type"], terms: ActionEvent["terms"], note: string | null) => ({
    id: `${type}_${actionId}_${log.readings.length}_${log.status}`,
    orgId,
    storeId,
    actionId,
    reopenId,
    type,
    terms,
    note,
    at,
    deviceAt: at,
    date: dayOf(store, at),
    userId: SERVER_AUTHOR,
    role: "admin" as const,
    source: null,
  });
  if (isFoodFlag(log) && foodActionId(log) === actionId) {
    const why = "The flag stands again: with every reading counted, the limit was missed.";
    const restored = event("edited", { title: missTitle(log) }, why);
    return isOutstanding(action) ? [restored] : [restored, event("reopened", {}, null)];
  }
  const why = log.cooling
    ? "A reading taken in time has since synced or been corrected, so this deadline was not missed."
    : "The reading was corrected, and meets its limit.";
  return [event("edited", { title: WITHDRAWN + log.food }, why)];
}
