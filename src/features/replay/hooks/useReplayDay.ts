import { CHECKLIST_KINDS } from "@/domain/checklist";
import { replayDay } from "@/domain/replay";
import type { Store } from "@/domain/store";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useWaitingError } from "@/hooks/useWaitingError";
import { actionsAliveWithin, datedWithin, submittedWithin } from "@/services/dayFilters";
import { useOrganisation } from "@/stores/chain";
import { useWithOwn } from "@/stores/ownRecords";
import { useFoldedActions } from "@/stores/useActionsStore";
import { useFoldedChecklists } from "@/stores/useChecklistLogsStore";
import { useFoldedFoodLogs } from "@/stores/useFoodLogsStore";
import { useScored } from "@/stores/useInspectionsStore";

export const MOST_OF_A_KIND = 5000;
const NONE: never[] = [];

/** A store's day, live, with this person's unsent work. Null until every kind of record has arrived. */
export function useReplayDay(store: Store, date: string, now: number) {
  const { orgId } = store;
  const limit = MOST_OF_A_KIND;
  const day = { orgId, storeIds: [store.id], from: date, to: date };
  const org = useOrganisation();
  const orgError = useWaitingError(!org);
  // The device keeps only some stores' equipment, and only the last few days' checklist lines.
  const equipment = useLiveRecords({ collection: "equipment", orgId, storeIds: [store.id], limit });
  const templates = useLiveRecords({
    collection: "checklistTemplates",
    orgId,
    limit: CHECKLIST_KINDS.length,
  });
  const inspections = useLiveRecords({ ...submittedWithin(day), limit });
  const timings = useLiveRecords({ ...datedWithin("timerSessions", day), limit });
  const readings = useLiveRecords({ ...datedWithin("tempLogs", day), limit });
  const food = useLiveRecords({ ...datedWithin("foodLogs", day), limit });
  const checklists = useLiveRecords({ ...datedWithin("checklistLogs", day), limit });
  const events = useLiveRecords({ ...datedWithin("actionEvents", day), limit });
  const actions = useLiveRecords({ ...actionsAliveWithin(day), limit });

  const sources = {
    store,
    // With readings left out, no check can be called missed.
    equipment: readings.records?.length === limit ? NONE : (equipment.records ?? NONE),
    templates: templates.records ?? NONE,
    inspections: useScored(inspections.records ?? NONE),
    timings: useWithOwn("timerSessions", timings.records ?? NONE),
    tempLogs: useWithOwn("tempLogs", readings.records ?? NONE),
    foodLogs: useFoldedFoodLogs(food.records ?? NONE),
    checklistLogs: useFoldedChecklists(checklists.records ?? NONE),
    actionEvents: useWithOwn("actionEvents", events.records ?? NONE),
    actions: useFoldedActions(actions.records ?? NONE),
  };
  const parts = [
    equipment,
    templates,
    inspections,
    timings,
    readings,
    food,
    checklists,
    events,
    actions,
  ];
  const loaded = org !== null && parts.every(({ records }) => records !== null);
  return {
    entries: loaded ? replayDay(date, { ...sources, org }, now) : null,
    cutShort: parts.some(({ records }) => records?.length === limit),
    error: parts.find(({ error }) => error !== null)?.error ?? orgError,
  };
}
