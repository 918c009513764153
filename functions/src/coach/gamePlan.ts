import { uniqBy } from "es-toolkit/array";
import { OUTSTANDING } from "@/domain/action";
import { localDate } from "@/domain/calendar";
import { checklistTemplateId } from "@/domain/checklist";
import { planBriefing, planSteps, type PlanSources } from "@/domain/coach/gamePlan";
import { weekBefore } from "@/domain/coach/week";
import { planToday } from "@/domain/coachNote";
import { AppError } from "@/domain/errors";
import { canSeeStore } from "@/domain/people";
import { datesIn } from "@/domain/reports/period";
import type { Store } from "@/domain/store";
import { standingReadings } from "@/domain/tempLog";
import { requirePlan } from "../plans/requirePlan";
import { derivedId, getInOrg, list, recordsOfStore } from "../platform/database";
import { listWhereIn } from "../platform/listWhereIn";
import { operation } from "../platform/operation";
import { loadReport } from "../reports/loadReport";
import { builtInWriter } from "./coachWriter";
import { recentVisits } from "./recentVisits";
import { writeNote } from "./writeNote";

const ACTIONS_WEIGHED = 100;

async function readSources(store: Store, today: string, now: number): Promise<PlanSources> {
  const { id: storeId, orgId } = store;
  const place = { orgId, storeId };
  const week = weekBefore(today);
  const actions = recordsOfStore("actions", place);
  const [recent, report, logs, equipment, closing, unresolved] = await Promise.all([
    recentVisits(place),
    loadReport({ orgId, storeIds: [storeId] }, week, now),
    list(recordsOfStore("tempLogs", place).where("date", "in", datesIn(week))),
    list(recordsOfStore("equipment", place)),
    getInOrg("checklistTemplates", orgId, checklistTemplateId(orgId, "closing")),
    list(
      actions
        .where("status", "in", [...OUTSTANDING, "done"])
        .orderBy("dueAt")
        .limit(ACTIONS_WEIGHED),
    ),
  ]);
  const visitIds = recent.visits.map(({ id }) => id);
  const ofVisits = await listWhereIn(actions, "inspectionId", visitIds);
  return {
    ...{ ...recent, store, today, report },
    readings: standingReadings(logs),
    equipmentIds: equipment.filter(({ archived }) => !archived).map(({ id }) => id),
    hasClosingLines: closing.lines.length > 0,
    actions: uniqBy([...unresolved, ...ofVisits], ({ id }) => id),
  };
}

/** The first person to look makes the day's plan, so a store that nobody opens costs nothing. */
export const planOnRequest = operation(planToday, async ({ storeId }, { me, now }) => {
  const { orgId } = me;
  const store = await getInOrg("stores", orgId, storeId);
  if (!canSeeStore(me, storeId) || store.archived) throw new AppError("not-found");
  await requirePlan(orgId, "write", now);
  const date = localDate(now, store.timezone);
  const key = { id: derivedId(orgId, storeId, "game_plan", date), orgId, storeId, date };
  // Each step is checked against the records, so no language model rewords it.
  await writeNote({ ...key, kind: "game_plan", refId: null }, builtInWriter, async () => {
    const steps = planSteps(await readSources(store, date, now));
    return { ...planBriefing(steps), fields: { steps } };
  });
  return null;
});
