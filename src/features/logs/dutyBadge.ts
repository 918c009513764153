import { dutyStatus, type DueChecklist, type Duty, type DutyStatus } from "@/domain/dueLogs";
import { isBehind } from "@/domain/rounds";
import { durationText } from "@/domain/wording";
import type { Tone } from "@/ui/theme";

export interface Badge {
  label: string;
  tone: Tone;
}

const BADGES: Record<Exclude<DutyStatus, "late">, Badge> = {
  upcoming: { label: "Upcoming", tone: "neutral" },
  due: { label: "Due now", tone: "warn" },
  missed: { label: "Missed", tone: "bad" },
  done: { label: "Done", tone: "good" },
  doneLate: { label: "Done late", tone: "warn" },
};

/** A colleague may have done what this device has not loaded, so that is never called late. */
export function dutyBadge(duty: Duty, now: number, loaded: boolean): Badge {
  if (!loaded && isBehind(duty, now)) return { label: "Not loaded", tone: "neutral" };
  const status = dutyStatus(duty, now);
  if (status !== "late") return BADGES[status];
  return { label: `${durationText(now - duty.dueAt)} late`, tone: "bad" };
}

export function checklistBadge(checklist: DueChecklist, now: number, loaded: boolean): Badge {
  if (checklist.required) return dutyBadge(checklist, now, loaded);
  return checklist.doneAt === null ? { label: "Not due", tone: "neutral" } : BADGES.done;
}
