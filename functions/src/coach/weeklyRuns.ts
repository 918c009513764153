import { getFirestore, type CollectionReference } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { addDays, MINUTE } from "@/domain/calendar";
import { mondayAfter, summaryDueAt } from "@/domain/coach/week";
import { planRefusal } from "@/domain/entitlement";
import type { Organisation } from "@/domain/organisation";
import { findInOrg, transact } from "../platform/database";
import { job } from "../platform/job";
import { serveUntilNoneDue, type RunBounds } from "../platform/serveDue";
import { reaction } from "../platform/trigger";
import { hasFailedRebuild, rebuildMarked } from "../reports/rebuildRollups";
import type { CoachWriter } from "./coachWriter";
import { summariseWeek } from "./weeklySummary";

const RESUME_AFTER = MINUTE;

/** The next week that an organisation is owed. It moves on only once that week is written. */
interface WeeklyRun {
  orgId: string;
  monday: string;
  dueAt: number;
}

export const weeklyRuns = () =>
  getFirestore().collection("weeklyRuns") as CollectionReference<WeeklyRun>;

export function runOn(monday: string, { id: orgId, timezone }: Organisation): WeeklyRun {
  return { orgId, monday, dueAt: summaryDueAt(monday, timezone) };
}

/** Sets the next run by the organisation's timezone as it stands. It never goes back a week. */
function reschedule(orgId: string, written?: string): Promise<void> {
  const reference = weeklyRuns().doc(orgId);
  return transact(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const org = await findInOrg("organisations", orgId, orgId);
    if (!org || org.closedAt) return void transaction.delete(reference);
    const owed = stored?.monday ?? mondayAfter(org.createdAt, org.timezone);
    transaction.set(reference, runOn(owed === written ? addDays(owed, 7) : owed, org));
  });
}

export const followTimezone = reaction("organisations", async ({ record, before }) => {
  if (record.timezone !== before?.timezone) await reschedule(record.id);
});

/** False if some of the week is left to write. */
async function writeWeek(run: WeeklyRun, writer: CoachWriter, now: number, timeUp?: AbortSignal) {
  const { orgId } = run;
  const org = await findInOrg("organisations", orgId, orgId);
  if (!org || org.closedAt || planRefusal(org, "pro", now)) return true;
  // A note is never rewritten, so the week's last records must be in the rollups first.
  const failures = await rebuildMarked(now, { orgId, timeUp });
  if (failures > 0 || timeUp?.aborted || (await hasFailedRebuild(orgId))) return false;
  return summariseWeek(run, writer, now, timeUp);
}

/** Writes every week that is owed, longest owed first. One report is in memory at a time. */
export function writeWeeksDue(now: number, writer: CoachWriter, bounds: RunBounds = {}) {
  return serveUntilNoneDue(weeklyRuns().where("dueAt", "<=", now).orderBy("dueAt"), {
    ...bounds,
    atOnce: 1,
    async serve([owed]) {
      const run = owed.data();
      const finished = await writeWeek(run, writer, now, bounds.timeUp).catch((error: unknown) =>
        logError(`The week before ${run.monday} could not be summarised for ${run.orgId}.`, error),
      );
      // What is unfinished goes to the back of the queue, so that it holds up no other chain.
      if (finished) await reschedule(run.orgId, run.monday);
      else await owed.ref.update({ dueAt: now + RESUME_AFTER });
    },
  });
}

export const writeWeeklySummaries = job({
  name: "writeWeeklySummaries",
  // On the clock, so that it meets 06:00 in zones that are 30 or 45 minutes off the hour.
  schedule: "*/5 * * * *",
  timeARun: 4 * MINUTE,
  serve: ({ now, services, timeUp }) => writeWeeksDue(now, services.coachWriter, { timeUp }),
});
