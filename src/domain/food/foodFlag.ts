import { difference, union } from "es-toolkit/array";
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
import { ceilingText, foodReadingText, isFoodFlag, type FoodLog, type FoodTarget } from "./foodLog";

const WITHDRAWN = "Flag withdrawn: ";
const dayOf = (store: Store, at: number) => storeTimeText(store, at, "YYYY-MM-DD");

/** When the server told this action that its withdrawn flag stands again. Otherwise 0. */
export function restoredAt({ history }: Action): number {
  const told = history.filter(({ userId, terms }) => userId === SERVER_AUTHOR && terms.title);
  const withdrawal = told.findLastIndex(({ terms }) => terms.title?.startsWith(WITHDRAWN));
  return withdrawal < 0 ? 0 : (told[withdrawal + 1]?.at ?? 0);
}

/** One for each limit, so that a withdrawn flag never stands in for a later miss. */
export function foodActionId(log: FoodLog, stage = log.target.stage): string {
  return actionIdFor(log, "foodlog", `${log.id}_${stage}`);
}

/** The check or batch that an action's id names, if it names one. */
export function foodLogIdIn(actionId: string): string | undefined {
  return /_foodlog_([A-Za-z0-9].*)_(?:check|first|final)$/.exec(actionId)?.[1];
}

/** Each limit that has an action, whether its flag stands or was withdrawn. */
export function flaggedStages(log: FoodLog) {
  return union(log.withdrawn ?? [], isFoodFlag(log) ? [log.target.stage] : []);
}

/** The limits that it left behind with no action, which a phone short of a reading may have flagged. */
export function unflaggedStages(log: FoodLog): FoodTarget["stage"][] {
  const { cooling, readings, status, target } = log;
  if (readings.length === 1) return [];
  const stages: FoodTarget["stage"][] = cooling ? ["first", "final"] : ["check"];
  const behind = status === "cooling" ? stages.slice(0, stages.indexOf(target.stage)) : stages;
  return difference(behind, flaggedStages(log));
}

function timeAllowed({ cooling }: FoodLog, stage: FoodTarget["stage"]): number {
  return (cooling?.[stage === "first" ? "firstMinutes" : "finalMinutes"] ?? 0) * MINUTE;
}

export function missTitle(log: FoodLog): string {
  const { food, kind, cooling, readings, target } = log;
  if (cooling) {
    const limit = ceilingText(target.limitC, readings[0].enteredUnit);
    return `${food} not cooled to ${limit} in ${durationText(timeAllowed(log, target.stage))}`;
  }
  const done =
    kind === "receiving" ? "received at" : `${kind === "reheating" ? "reheated" : "cooked"} to`;
  return `${food} ${done} ${foodReadingText(readings.at(-1) ?? readings[0])}`;
}

interface Flag extends Pick<FoodTarget, "stage" | "at"> {
  title: string;
  assigneeId: string;
  note: string | null;
}

function raiseOf(log: FoodLog, store: Store, flag: Flag): ActionEvent {
  const { id, orgId, storeId, userId } = log;
  const { stage, at, title, assigneeId, note } = flag;
  return {
    id: `flag_${id}_${stage}`,
    orgId,
    storeId,
    userId,
    at,
    deviceAt: at,
    date: dayOf(store, at),
    role: "inspector",
    actionId: foodActionId(log, stage),
    type: "raised",
    reopenId: null,
    terms: { title, assigneeId, dueAt: at + FLAG_DUE_AFTER },
    source: {
      sourceType: "foodlog",
      sourceId: id,
      inspectionId: null,
      subjectId: null,
      critical: true,
    },
    note,
  };
}

/** The raise that a miss stands for, the same on every phone and on the server. */
export function raiseForFood(log: FoodLog, store: Store, assigneeId: string): ActionEvent | null {
  if (!isFoodFlag(log)) return null;
  const note = log.cooling ? null : (log.readings.at(-1)?.note ?? null);
  return raiseOf(log, store, { ...log.target, title: missTitle(log), assigneeId, note });
}

/** The raise that a phone showed, and that its user first acted on at `workedAt`, for no miss. */
export function raiseForWithdrawn(
  log: FoodLog,
  stage: FoodTarget["stage"],
  store: Store,
  assigneeId: string,
  workedAt: number,
): ActionEvent {
  const deadline = log.target.at + timeAllowed(log, stage) - timeAllowed(log, log.target.stage);
  const at = Math.min(deadline, workedAt - 1);
  return raiseOf(log, store, { stage, at, assigneeId, title: WITHDRAWN + log.food, note: null });
}

/** Makes the server's events on an action. The same state of the log gives the same ids. */
function serverEventsOn(action: Action, log: FoodLog, store: Store, now: number) {
  const { id: actionId, orgId, storeId, reopenId } = action;
  const at = nextEventTime(action, now);
  return (type: ActionEvent["type"], terms: ActionEvent["terms"], note: string | null) => ({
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
  const event = serverEventsOn(action, log, store, now);
  if (isFoodFlag(log) && foodActionId(log) === action.id) {
    const why = "The flag stands again: with every reading counted, the limit was missed.";
    const restored = event("edited", { title: missTitle(log) }, why);
    return isOutstanding(action) ? [restored] : [restored, event("reopened", {}, null)];
  }
  const why = log.cooling
    ? "A reading taken in time has since synced or been corrected, so this deadline was not missed."
    : "The reading was corrected, and meets its limit.";
  return [event("edited", { title: WITHDRAWN + log.food }, why)];
}

/** Puts the new figure in the title of a miss that still stands, unless a person wrote that title. */
export function retitleFlag(
  action: Action,
  log: FoodLog,
  store: Store,
  now: number,
): ActionEvent[] {
  const titling = action.history.findLast(({ type, terms }) => type === "edited" && terms.title);
  if (titling && titling.userId !== SERVER_AUTHOR) return [];
  const event = serverEventsOn(action, log, store, now);
  const why = "The reading was corrected, and still misses its limit.";
  return [event("edited", { title: missTitle(log) }, why)];
}
