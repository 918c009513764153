import { countBy, forEachAsync, groupBy } from "es-toolkit/array";
import { once } from "es-toolkit/function";
import { isOutstanding, OUTSTANDING, SERVER_AUTHOR, type Action } from "@/domain/action";
import { nextEventTime } from "@/domain/actionSteps";
import { localDate } from "@/domain/calendar";
import { canSeeStore, storeManager, type User } from "@/domain/people";
import type { Store } from "@/domain/store";
import {
  derivedId,
  findAllInOrg,
  findInOrg,
  onlyFields,
  pagesOf,
  recordsOfOrg,
} from "../platform/database";
import { listWhereIn, MOST_IN_A_QUERY } from "../platform/listWhereIn";
import { reaction } from "../platform/trigger";
import { managersAndAdmins, peopleAround } from "../stores/findStoreManager";
import { appendEvent } from "./appendEvent";

const AT_ONCE = { concurrency: 50 };

function reassign(action: Action, store: Store, manager: User) {
  const at = nextEventTime(action, Date.now());
  return appendEvent({
    id: `handover_${derivedId(action.id, action.assigneeId, String(action.updatedAt))}`,
    orgId: store.orgId,
    storeId: store.id,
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
}

async function giveToManagers(
  orgId: string,
  actions: Action[],
  everyManager: () => Promise<User[]>,
) {
  if (actions.length === 0) return;
  const byStore = groupBy(actions, (action) => action.storeId);
  const storeIds = Object.keys(byStore);
  const [stores, people] = await Promise.all([
    findAllInOrg("stores", orgId, storeIds),
    storeIds.length > MOST_IN_A_QUERY ? everyManager() : peopleAround(orgId, storeIds),
  ]);
  const moves = stores.flatMap((store) => {
    const manager = storeManager(store, people);
    const ofStore = byStore[store.id] ?? [];
    return manager ? ofStore.map((action) => [action, store, manager] as const) : [];
  });
  await forEachAsync(moves, (move) => reassign(...move), AT_ONCE);
}

/** An event that is yet to be folded may be a reassignment. Its own fold hands over if need be. */
async function fullyFolded(orgId: string, actions: Action[]) {
  const events = await listWhereIn(
    onlyFields(recordsOfOrg("actionEvents", orgId), ["actionId"]),
    "actionId",
    actions.map(({ id }) => id),
  );
  const sent = countBy(events, ({ actionId }) => actionId);
  return actions.filter(({ id, eventCount }) => (sent[id] ?? 0) <= eventCount);
}

/**
 * Gives each store's manager the outstanding actions that this person can no longer reach: all of
 * theirs, or only those named. Safe to repeat.
 */
export async function handOverActions(orgId: string, userId: string, only?: Action[]) {
  const person = await findInOrg("users", orgId, userId);
  const isStranded = (action: Action) =>
    isOutstanding(action) && !(person && canSeeStore(person, action.storeId));
  const everyManager = once(() => managersAndAdmins(orgId));
  const handOver = async (actions: Action[]) =>
    giveToManagers(orgId, await fullyFolded(orgId, actions.filter(isStranded)), everyManager);
  if (only) return handOver(only);
  const theirs = recordsOfOrg("actions", orgId)
    .where("assigneeId", "==", userId)
    .where("status", "in", OUTSTANDING);
  for await (const page of pagesOf(theirs)) await handOver(page.map((action) => action.data()));
}

function lostAccess(before: User, after: User): boolean {
  if (before.disabled) return false;
  if (after.disabled || (before.role === "admin" && after.role !== "admin")) return true;
  return before.storeIds.some((storeId) => !canSeeStore(after, storeId));
}

export const handOverOnLostAccess = reaction("users", async ({ record, before }) => {
  if (before && lostAccess(before, record)) await handOverActions(before.orgId, before.id);
});
