import { actionIdFor, type Action, type ActionEvent } from "@/domain/action";
import {
  canTake,
  nextEventTime,
  raisingForItem,
  ROLE_NEEDED,
  type ActionStep,
  type FailedItem,
  type Raising,
} from "@/domain/actionSteps";
import { EVENT_NAMES } from "@/domain/actionHistory";
import { AppError } from "@/domain/errors";
import { storeManager, type User } from "@/domain/people";
import type { Store } from "@/domain/store";
import { allFinished } from "@/lib/allFinished";
import { stampFor } from "./ownRecords";
import { requirePlan } from "./plan";
import { unsentOn } from "./useActionsStore";
import { saveWork, useOutboxStore } from "./useOutboxStore";
import { currentUser } from "./useSessionStore";

async function saveEvent(title: string, event: Omit<ActionEvent, "userId" | "role">) {
  requirePlan("write");
  const record = { ...event, userId: currentUser().id, role: ROLE_NEEDED[event.type] };
  // One at a time, in order: sent together from a fast clock, they would all get the same time.
  const earlier = unsentOn(event.actionId, useOutboxStore.getState().units).map(({ id }) => id);
  await saveWork({
    id: event.id,
    label: `Action ${EVENT_NAMES[event.type].toLowerCase()}: ${title}`,
    writes: [{ collection: "actionEvents", record }],
    after: earlier.concat(event.source?.inspectionId ?? []),
  });
}

/** Who gets a new action in this store, unless someone chooses otherwise. */
export function usualAssigneeId(store: Store, people: readonly User[]): string {
  return (storeManager(store, people) ?? currentUser()).id;
}

export function raiseAction(store: Store, raising: Raising, eventId?: string): Promise<void> {
  const stamp = stampFor(store, eventId);
  const { sourceType, sourceId } = raising.source;
  return saveEvent(raising.terms.title, {
    ...stamp,
    ...raising,
    actionId: actionIdFor(stamp, sourceType, sourceId ?? stamp.id),
    type: "raised",
    reopenId: null,
    at: stamp.deviceAt,
  });
}

export async function raiseForItems(
  store: Store,
  failed: readonly FailedItem[],
  assigneeId: string,
): Promise<void> {
  await allFinished(
    failed.map((each) => raiseAction(store, raisingForItem(each, assigneeId, Date.now()))),
  );
}

export async function takeStep(
  store: Store,
  action: Action,
  step: ActionStep,
  { id, terms = {}, note }: Partial<Pick<ActionEvent, "id" | "terms" | "note">> = {},
): Promise<void> {
  if (!canTake(step, action, currentUser())) throw new AppError("conflict");
  const stamp = stampFor(store, id);
  await saveEvent(action.title, {
    ...stamp,
    actionId: action.id,
    type: step,
    reopenId: action.reopenId,
    terms,
    source: null,
    note: note || null,
    at: nextEventTime(action, stamp.deviceAt),
  });
}
