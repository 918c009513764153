import { compact, uniq } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { settingsMark, type RollupMark } from "@/domain/reports/rollupMark";
import { reaction, type Change } from "../platform/trigger";
import { leaveMarks } from "./marks";

type DayRecord = { orgId: string; storeId: string; date: string; holdDate?: string | null };
type Settings = { orgId: string };

/** Both days, when the server has moved a record or its verdict from one to another. */
function markDays(
  { record, before, receivedAt: dueAt }: Change<DayRecord>,
  reach: RollupMark["reach"] = "day",
) {
  const { orgId, storeId } = record;
  const dates = uniq(compact([record.date, before?.date, record.holdDate, before?.holdDate]));
  return leaveMarks(dates.map((date) => ({ orgId, storeId, date, reach, dueAt })));
}

/** When one of the fields that say what is due has changed. */
async function markOnward<Record extends Settings>(
  { record, before, receivedAt }: Change<Record>,
  storeId: string | null,
  fields: (keyof Record)[],
) {
  if (before && fields.every((field) => isEqual(record[field], before[field]))) return;
  await leaveMarks([settingsMark(record.orgId, storeId, receivedAt)]);
}

export const markChanges = [
  reaction("tempLogs", (change) => markDays(change, "run")),
  reaction("foodLogs", markDays),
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

  reaction("stores", (change) => markOnward(change, change.record.id, ["history", "startsAt"])),
  reaction("equipment", (change) => markOnward(change, change.record.storeId, ["history"])),
  // A new organisation has no store to mark.
  reaction("checklistTemplates", async (change) => {
    if (change.before) await markOnward(change, null, ["history"]);
  }),
  reaction("organisations", async (change) => {
    if (change.before) await markOnward(change, null, ["entitledUntil", "lapses"]);
  }),
];
