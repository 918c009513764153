import type { RecordList } from "@/domain/reportRecords";
import { SIGNAL_NAMES } from "@/domain/trustSignals";
import { counted } from "@/domain/wording";

export const LISTS: Record<RecordList, { title: string; noun: string; plural?: string }> = {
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
  fixes: { title: "Fixes with a verdict", noun: "fix", plural: "fixes" },
  fixesCameBack: { title: "Came back", noun: "fix", plural: "fixes" },
  identicalReadings: { title: SIGNAL_NAMES.identicalReadings, noun: "signal" },
  fastWork: { title: SIGNAL_NAMES.fastWork, noun: "signal" },
  clockAhead: { title: SIGNAL_NAMES.clockAhead, noun: "signal" },
};

export const countText = (list: RecordList, count: number) =>
  counted(count, LISTS[list].noun, LISTS[list].plural);
