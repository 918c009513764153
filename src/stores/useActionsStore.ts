import { chunk, groupBy, sortBy, uniq } from "es-toolkit/array";
import { actionIdFor, raiseForReading, type Action, type ActionEvent } from "@/domain/action";
import { orderOf, statusesIn, type ActionFilter } from "@/domain/actionFilter";
import { withUnconfirmed } from "@/domain/actionFold";
import { raiseForFood } from "@/domain/food/foodFlag";
import { canSeeStore, hasRole, storeManager, type User } from "@/domain/people";
import type { OutboxUnit, RecordWrite } from "@/services/outbox/outboxUnit";
import { MAX_DISJUNCTIONS, visibleTo, type RecordQuery } from "@/services/recordQuery";
import { usePeopleStore, useStoreListStore } from "./chainMirrors";
import { createMirror } from "./createMirror";
import { useWithOwn } from "./ownRecords";
import { useEchoStore } from "./useEchoStore";
import { useUnconfirmedFoodFlags } from "./useFoodLogsStore";
import { useOutboxStore } from "./useOutboxStore";
import { useMe } from "./useSessionStore";

const KEPT_ACTIVE = 200;
const KEPT_DONE = 100;

export function actionsQuery(
  me: User,
  { status, store, assignee }: ActionFilter,
  limit: number,
): RecordQuery<"actions"> {
  const where: RecordQuery<"actions">["where"] = [["status", "in", statusesIn(status)]];
  if (assignee) where.push(["assigneeId", "==", assignee]);
  const place = store ? { orgId: me.orgId, storeIds: [store] } : visibleTo(me);
  return { collection: "actions", ...place, where, orderBy: orderOf(status), limit };
}

/** Unresolved actions: those that wait on this person in any store, and all in the current one. */
export const useActionsStore = createMirror<"actions">({
  name: "actions",
  budgetKB: 260,
  queries: ({ me, storeIds }) => [
    actionsQuery(me, { status: "active", assignee: me.id }, KEPT_ACTIVE),
    ...storeIds.flatMap((store) => [
      actionsQuery(me, { status: "active", store }, KEPT_ACTIVE),
      actionsQuery(me, { status: "done", store }, KEPT_DONE),
    ]),
    ...(hasRole(me, "manager") ? [actionsQuery(me, { status: "done" }, KEPT_DONE)] : []),
  ],
});

/** The action that a write raises or changes. */
function actionIdOf({ collection, record }: RecordWrite): string | null {
  if (collection === "actionEvents") return record.actionId;
  const flagged = collection === "tempLogs" && record.outOfRange;
  return flagged ? actionIdFor(record, "templog", record.id) : null;
}

/**
 * The actions that this person's echoes speak of, whatever became of them. Without these, the echo
 * of a raise would show as open an action that has since been verified or handed on.
 */
export const useEchoedActionsStore = createMirror<"actions">({
  name: "echoedActions",
  budgetKB: 40,
  keepFirst: (action) => !useActionsStore.getState().byId.has(action.id),
  queries: ({ me }) =>
    Object.entries(groupBy(useEchoStore.getState().echoes, (echo) => echo.record.storeId))
      .filter(([storeId]) => canSeeStore(me, storeId))
      .flatMap(([storeId, echoes]) =>
        chunk(uniq(echoes.flatMap((echo) => actionIdOf(echo) ?? [])).sort(), MAX_DISJUNCTIONS).map(
          (ids): RecordQuery<"actions"> => ({
            collection: "actions",
            orgId: me.orgId,
            storeIds: [storeId],
            where: [["id", "in", ids]],
            limit: ids.length,
          }),
        ),
      ),
});

/** Events that the server may not have folded yet: this person's, and the raises of fresh flags. */
function useOwnEvents(): ActionEvent[] {
  const me = useMe();
  const events = useWithOwn("actionEvents");
  const readings = useWithOwn("tempLogs");
  const stores = useStoreListStore((mirror) => mirror.byId);
  const people = usePeopleStore((mirror) => mirror.records);
  const raises = readings.flatMap((log) => {
    const store = log.outOfRange ? stores.get(log.storeId) : undefined;
    return (store && raiseForReading(log, storeManager(store, people)?.id ?? log.userId)) ?? [];
  });
  const foodRaises = useUnconfirmedFoodFlags().flatMap((log) => {
    const store = stores.get(log.storeId);
    return (store && raiseForFood(log, store, storeManager(store, people)?.id ?? log.userId)) ?? [];
  });
  return [...events, ...raises, ...foodRaises].filter(({ storeId }) => canSeeStore(me, storeId));
}

/**
 * The server's actions as they will stand once it has this person's work, soonest due first. Of two
 * copies the fresher stands. The actions that this person just worked on are always among them.
 */
export function useFoldedActions(fromServer: readonly Action[]): Action[] {
  const own = Object.entries(groupBy(useOwnEvents(), (event) => event.actionId));
  const kept = useActionsStore((mirror) => mirror.byId);
  const echoed = useEchoedActionsStore((mirror) => mirror.byId);
  const workedOn = own.flatMap(([id]) => [kept, echoed].flatMap((copies) => copies.get(id) ?? []));
  const actions = new Map(
    sortBy([...workedOn, ...fromServer], ["eventCount"]).map((action) => [action.id, action]),
  );
  for (const [id, events] of own) {
    const folded = withUnconfirmed(actions.get(id), events);
    if (folded) actions.set(id, folded);
  }
  return sortBy([...actions.values()], ["dueAt", "id"]);
}

export function useKeptActions(): Action[] {
  return useFoldedActions(useActionsStore((mirror) => mirror.records));
}

/** The unsent work that raises or changes this action, oldest first. */
export function unsentOn(actionId: string, units: readonly OutboxUnit[]): OutboxUnit[] {
  return units.filter((unit) => actionIdOf(unit.writes[0]) === actionId);
}

export function useFirstUnsentOn(actionId: string): OutboxUnit | undefined {
  return useOutboxStore(({ units }) => unsentOn(actionId, units)[0]);
}
