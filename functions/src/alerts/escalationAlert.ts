import { difference, mapAsync } from "es-toolkit/array";
import type { Action } from "@/domain/action";
import { MINUTE } from "@/domain/calendar";
import { planAt } from "@/domain/entitlement";
import { restoredAt } from "@/domain/food/foodFlag";
import { nameOf, storeManager } from "@/domain/people";
import { counted } from "@/domain/wording";
import { findInOrg, getInOrg, records } from "../platform/database";
import { peopleAround } from "../stores/findStoreManager";
import { bullets, MOST_LISTED, NOBODY, type Alert, type Letter } from "./alert";
import { markedRecords, momentText, untoldProblems, type Problem } from "./problems";

/** An action that syncs late may be overdue before its manager could have seen it. */
const TIME_TO_ANSWER = 30 * MINUTE;

export function canEscalate({ critical, sourceType, status, acknowledgedAt }: Action): boolean {
  return critical && sourceType !== "manual" && status === "open" && acknowledgedAt === null;
}

async function lineOf({ store, actions: [action] }: Problem): Promise<string> {
  const assignee = nameOf((await findInOrg("users", store.orgId, action.assigneeId)) ?? undefined);
  return `${store.name}: ${action.title}. Assigned to ${assignee}, due ${momentText(store, action.dueAt)}.`;
}

async function letterOf(problems: readonly Problem[]): Promise<Letter | undefined> {
  const [first, second] = problems;
  if (!first) return undefined;
  const [{ id, title }] = first.actions;
  const what = second ? counted(problems.length, "problem") : `${title} (${first.store.name})`;
  return {
    subject: `Not acknowledged: ${what}`,
    paragraphs: [
      "Now due, and nobody has taken it up:",
      ...bullets(await mapAsync(problems.slice(0, MOST_LISTED), lineOf), problems.length),
    ],
    opens: second
      ? { label: "Open the actions", path: "/actions" }
      : { label: "Open the action", path: `/actions/${id}` },
  };
}

/** Points at an action. */
export const escalationAlert: Alert = {
  kind: "escalation",

  async address(actionId, org, now) {
    const stored = await records("actions").doc(actionId).get();
    const action = stored.data();
    if (!action || !stored.createTime || !canEscalate(action)) return NOBODY;
    const standsSince = Math.max(stored.createTime.toMillis(), restoredAt(action));
    const askAgainAt = Math.max(action.dueAt, standsSince + TIME_TO_ANSWER);
    if (now < askAgainAt) return { askAgainAt };
    // Without a plan nobody can acknowledge it.
    if (planAt(org, now) === "lapsed") return NOBODY;
    const store = await getInOrg("stores", org.id, action.storeId);
    const around = await peopleAround(org.id, [store.id]);
    const manager = storeManager(store, around);
    return { people: around.filter((person) => person !== manager || person.role === "admin") };
  },

  async write(occasion) {
    const { person, refIds, now } = occasion;
    const due = (await markedRecords("actions", occasion)).filter(
      (action) => canEscalate(action) && action.dueAt <= now,
    );
    const { problems, standingIds } = await untoldProblems(person, "escalation", due);
    return { letter: await letterOf(problems), moot: difference(refIds, standingIds) };
  },
};
