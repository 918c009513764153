import { isEqual } from "es-toolkit/predicate";
import type { Organisation } from "@/domain/organisation";
import { settingsMark, type RollupMark } from "@/domain/reports/rollupMark";
import { reaction, type Change } from "../platform/trigger";
import { dayMarks, leaveMarks, type DayRecord } from "./marks";

function markDays({ record, before, receivedAt }: Change<DayRecord>, reach?: RollupMark["reach"]) {
  return leaveMarks(dayMarks(record, before, receivedAt, reach));
}

const timeOnPlan = ({ entitledUntil, lapses }: Organisation) => ({ entitledUntil, lapses });

export const markChanges = [
  reaction("tempLogs", (change) => markDays(change, "run")),
  reaction("timerSessions", markDays),
  // Ticks and events mark through what they are folded into. An action's date is that of its raise.
  reaction("checklistLogs", async (change) => {
    const { record, before } = change;
    if (record.completedAt !== before?.completedAt) await markDays(change);
  }),
  reaction("actions", markDays),
  reaction("inspections", async (change) => {
    if (change.record.grade) await markDays(change);
  }),
  reaction("organisations", async ({ record, before, receivedAt }) => {
    // A new organisation has no store to mark.
    if (before && !isEqual(timeOnPlan(record), timeOnPlan(before)))
      await leaveMarks([settingsMark(record.id, null, receivedAt)]);
  }),
];
