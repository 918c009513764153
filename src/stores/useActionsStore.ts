import { groupBy, sortBy } from "es-toolkit/array";
import { raiseForReading, type Action, type ActionEvent } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { storeManager } from "@/domain/people";
import { visibleTo, type Place, type RecordQuery } from "@/services/recordQuery";
import { usePeopleStore, useStoreListStore } from "./chainMirrors";
import { createMirror } from "./createMirror";
import { useWithOwn } from "./ownRecords";

const NONE: never[] = [];

export function unresolvedActionsIn(
  place: Place,
  where: RecordQuery<"actions">["where"] = [],
): RecordQuery<"actions"> {
  return {
    collection: "actions",
    ...place,
    where: [...where, ["verifiedAt", "==", null]],
    orderBy: ["dueAt", "desc"],
    limit: 300,
  };
}

/** Unresolved actions: this person's in any store, and everyone's in the current one. */
export const useActionsStore = createMirror<"actions">({
  name: "actions",
  budgetKB: 300,
  queries: ({ me, storeIds }) => [
    unresolvedActionsIn(visibleTo(me), [["assigneeId", "==", me.id]]),
    unresolvedActionsIn({ orgId: me.orgId, storeIds }),
  ],
});

/** This person's events that the server may not have folded yet, with the raises of their flags. */
function useOwnEvents(): ActionEvent[] {
  const events = useWithOwn("actionEvents", NONE);
  const readings = useWithOwn("tempLogs", NONE);
  const stores = useStoreListStore((mirror) => mirror.byId);
  const people = usePeopleStore((mirror) => mirror.records);
  const raises = readings.flatMap((log) => {
    const store = log.outOfRange ? stores.get(log.storeId) : undefined;
    return (store && raiseForReading(log, storeManager(store, people)?.id ?? log.userId)) ?? [];
  });
  return [...events, ...raises];
}

/** The server's actions as they will stand once it has this person's work, soonest due first. */
export function useFoldedActions(fromServer: readonly Action[]): Action[] {
  const ownEvents = useOwnEvents();
  const actions = new Map(fromServer.map((action) => [action.id, action]));
  for (const [id, events] of Object.entries(groupBy(ownEvents, (event) => event.actionId))) {
    const folded = foldAction([...(actions.get(id)?.history ?? []), ...events]);
    if (folded) actions.set(id, folded);
  }
  return sortBy([...actions.values()], ["dueAt", "id"]);
}

export function useKeptActions(): Action[] {
  return useFoldedActions(useActionsStore((mirror) => mirror.records));
}
