import { forEachAsync } from "es-toolkit/array";
import { weekBefore, weekOf } from "@/domain/coach/week";
import { weeklyBriefing } from "@/domain/coach/weeklyFacts";
import { retryWeeklySummary } from "@/domain/coachNote";
import { AppError } from "@/domain/errors";
import { canSeeStore } from "@/domain/people";
import type { StoreReport } from "@/domain/reports/report";
import { requirePlan } from "../plans/requirePlan";
import { count, derivedId, getInOrg, list, recordsOfOrg } from "../platform/database";
import { inTurnIfLarge } from "../platform/inTurnIfLarge";
import { operation } from "../platform/operation";
import { loadReport, type ReportScope } from "../reports/loadReport";
import type { CoachWriter } from "./coachWriter";
import { writeNote, type NoteKey } from "./writeNote";

function weeklyKey(orgId: string, storeId: string | null, monday: string): NoteKey {
  const id = derivedId(orgId, storeId ?? "", "weekly", monday);
  return { id, orgId, storeId, kind: "weekly", refId: null, date: monday };
}

async function readWeek(scope: ReportScope, monday: string, now: number) {
  const [report, items] = await Promise.all([
    loadReport(scope, weekBefore(monday), now),
    list(recordsOfOrg("templateItems", scope.orgId)),
  ]);
  const byId = new Map(items.map((item) => [item.id, item]));
  return {
    stores: report.stores,
    briefing: (only?: StoreReport) => weeklyBriefing(weekOf(scope.orgId, report, byId, only)),
  };
}

/**
 * Writes the chain's note and each store's from one report, passing over those that an earlier run
 * wrote. False if time ran out first.
 */
export async function summariseWeek(
  { orgId, monday }: { orgId: string; monday: string },
  writer: CoachWriter,
  now: number,
  timeUp?: AbortSignal,
): Promise<boolean> {
  const ofWeek = recordsOfOrg("coachNotes", orgId)
    .where("kind", "==", "weekly")
    .where("date", "==", monday);
  const [week, { docs }] = await Promise.all([
    readWeek({ orgId, storeIds: null }, monday, now),
    ofWeek.select().get(),
  ]);
  // A store with no duty and no record in the week had not opened yet, or was shut.
  const stores = week.stores.filter(({ days }) => days.current.length > 0);
  if (stores.length === 0) return true;
  const written = new Set(docs.map(({ id }) => id));
  await forEachAsync(
    [undefined, ...stores],
    async (only) => {
      const key = weeklyKey(orgId, only?.store.id ?? null, monday);
      if (timeUp?.aborted || written.has(key.id)) return;
      await writeNote(key, writer, () => week.briefing(only));
    },
    { concurrency: writer.atOnce },
  );
  return !timeUp?.aborted;
}

export const retryOnRequest = operation(
  retryWeeklySummary,
  async ({ noteId }, { me, services, now }) => {
    await requirePlan(me.orgId, "pro", now);
    const { orgId, kind, storeId, date } = await getInOrg("coachNotes", me.orgId, noteId);
    const mayRead = storeId ? canSeeStore(me, storeId) : me.role === "admin";
    if (kind !== "weekly" || !mayRead) throw new AppError("not-found");
    const stores = storeId ? 1 : await count(recordsOfOrg("stores", orgId));
    await writeNote(weeklyKey(orgId, storeId, date), services.coachWriter, () =>
      inTurnIfLarge(stores, async () => {
        const week = await readWeek({ orgId, storeIds: storeId ? [storeId] : null }, date, now);
        return week.briefing(storeId ? week.stores[0] : undefined);
      }),
    );
    return null;
  },
);
