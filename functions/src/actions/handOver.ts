import { chunk, groupBy } from "es-toolkit/array";
import { isOutstanding, OUTSTANDING, SERVER_AUTHOR, type Action } from "@/domain/action";
import { nextEventTime } from "@/domain/actionSteps";
import { localDate } from "@/domain/calendar";
import { canSeeStore, type User } from "@/domain/people";
import { derivedId, findInOrg, list, recordsOfOrg } from "../platform/database";
import { reaction } from "../platform/trigger";
import { findStoreManager } from "../stores/findStoreManager";
import { appendEvent } from "./appendEvent";

const AT_ONCE = 50;

async function giveToManager(orgId: string, storeId: string, actions: Action[]) {
  const store = await findInOrg("stores", orgId, storeId);
  const manager = store && (await findStoreManager(store));
  if (!manager) return;
  const reassign = (action: Action) => {
    const at = nextEventTime(action, Date.now());
    return appendEvent({
      id: `handover_${derivedId(action.id, action.assigneeId, String(action.updatedAt))}`,
      orgId,
      storeId,
      date: localDate(at, store.timezone),
      deviceAt: at,
      userId: SERVER_AUTHOR,
      role: "admin",
      actionId: action.id,
      type: "edited",
      reopenId: action.reopenId,
      terms: { assigneeId: manager.id },
      source: null,
      note: null,
      at,
    });
  };
  for (const some of chunk(actions, AT_ONCE)) await Promise.all(some.map(reassign));
}

/**
 * Gives each store's manager the outstanding actions that this person can no longer reach: all of
 * theirs, or only those named. Safe to repeat.
 */
export async function handOverActions(orgId: string, userId: string, only?: Action[]) {
  const person = await findInOrg("users", orgId, userId);
  const theirs = recordsOfOrg("actions", orgId)
    .where("assigneeId", "==", userId)
    .where("status", "in", OUTSTANDING);
  const stranded = (only ?? (await list(theirs))).filter(
    (action) => isOutstanding(action) && !(person && canSeeStore(person, action.storeId)),
  );
  for (const [storeId, actions] of Object.entries(groupBy(stranded, (action) => action.storeId)))
    await giveToManager(orgId, storeId, actions);
}

function lostAccess(before: User, after: User): boolean {
  if (before.disabled) return false;
  if (after.disabled || (before.role === "admin" && after.role !== "admin")) return true;
  return before.storeIds.some((storeId) => !canSeeStore(after, storeId));
}

export const handOverOnLostAccess = reaction("users", async ({ record, before }) => {
  if (before && lostAccess(before, record)) await handOverActions(before.orgId, before.id);
});
