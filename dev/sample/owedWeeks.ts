import { DAY } from "@/domain/calendar";
import { mondayAfter } from "@/domain/coach/week";
import type { Organisation } from "@/domain/organisation";
import { runOn, weeklyRuns } from "../../functions/src/coach/weeklyRuns";

const WEEKS_OWED = 4;

/** Leaves the weekly job some weeks behind, so that it fills the archive as it catches up. */
export async function oweWeeklySummaries(org: Organisation, now: number): Promise<void> {
  const monday = mondayAfter(now - WEEKS_OWED * 7 * DAY, org.timezone);
  await weeklyRuns().doc(org.id).set(runOn(monday, org));
}
