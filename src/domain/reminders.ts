import { isOutstanding, type Action } from "./action";
import { CHECKLIST_NAMES } from "./checklist";
import { lateAt, type DueDay } from "./dueLogs";
import type { Recheck } from "./exposure";
import { roundsOf } from "./rounds";

export interface Reminder {
  at: number;
  title: string;
}

/** One for each round and checklist that is not done, at the moment that it turns late. */
export function logReminders(storeName: string, day: DueDay): Reminder[] {
  const rounds = roundsOf(day)
    .filter(({ checks }) => checks.some((check) => check.doneAt === null))
    .map((round) => ({
      at: lateAt(round),
      title: `${storeName}: the ${round.time} temperatures are overdue`,
    }));
  const checklists = day.checklists
    .filter(({ required, doneAt }) => required && doneAt === null)
    .map((checklist) => ({
      at: lateAt(checklist),
      title: `${storeName}: the ${CHECKLIST_NAMES[checklist.log.kind].toLowerCase()} checklist is overdue`,
    }));
  return [...rounds, ...checklists];
}

export function recheckReminders(storeName: string, rechecks: readonly Recheck[]): Reminder[] {
  return rechecks.map(({ dueAt, equipment }) => ({
    at: dueAt,
    title: `${storeName}: recheck ${equipment.name} now`,
  }));
}

export function actionReminders(userId: string, actions: readonly Action[]): Reminder[] {
  return actions
    .filter((action) => action.assigneeId === userId && isOutstanding(action))
    .map((action) => ({ at: action.dueAt, title: `Due now: ${action.title}` }));
}
