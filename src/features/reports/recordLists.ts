import type { RecordList } from "@/domain/reportRecords";
import { counted } from "@/domain/wording";

export const LISTS: Record<RecordList, { title: string; noun: string }> = {
  inspections: { title: "Inspections", noun: "inspection" },
  criticalFails: { title: "Critical fails", noun: "inspection" },
  flags: { title: "Flagged readings", noun: "flagged reading" },
  missedChecks: { title: "Missed checks", noun: "missed check" },
  overdueChecklists: { title: "Overdue checklists", noun: "overdue checklist" },
  logsDue: { title: "Logs that were due", noun: "log" },
  timings: { title: "Timings", noun: "timing" },
  actionsRaised: { title: "Actions raised", noun: "action" },
  openActions: { title: "Open actions", noun: "open action" },
  overdueActions: { title: "Overdue actions", noun: "overdue action" },
};

export const countText = (list: RecordList, count: number) => counted(count, LISTS[list].noun);
