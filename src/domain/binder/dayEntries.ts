import { compact } from "es-toolkit/array";
import { CHECKLIST_NAMES } from "../checklist";
import { dutyStatus, type DueCheck, type DueChecklist, type DueDay, type Duty } from "../dueLogs";
import { actionIdsOf, type Episode } from "../episodes";
import { exposureOf, exposureText, outcomeText } from "../exposure";
import { isBehind } from "../rounds";
import type { Store } from "../store";
import { storeInstant } from "../storeDay";
import { breachText, limitsText } from "../temperature";
import { originalOf, readingText, type StandingReading } from "../tempLog";
import type { BinderEntry } from "./entry";

const BARE = { value: null, limit: null, userId: null, corrections: [], notes: [], actionIds: [] };

const gapVerdict = (duty: Duty, upTo: number) =>
  ({ label: dutyStatus(duty, upTo) === "missed" ? "Missed" : "Overdue", tone: "bad" }) as const;

function readingVerdict(reading: StandingReading): BinderEntry["verdict"] {
  if (reading.readingC === null) return { label: "Not in use", tone: "neutral" };
  if (!reading.outOfRange) return { label: "In range", tone: "good" };
  return { label: breachText(reading.readingC, reading), tone: "bad" };
}

function readingEntry(
  reading: StandingReading,
  lateFor: DueCheck | undefined,
  episode: Episode | undefined,
): BinderEntry {
  const inUse = reading.readingC !== null;
  return {
    id: reading.id,
    kind: "reading",
    date: reading.date,
    at: reading.takenAt,
    title: reading.equipmentName,
    value: inUse ? readingText(reading) : null,
    limit: inUse ? limitsText(reading, reading.enteredUnit) : null,
    verdict: readingVerdict(reading),
    userId: originalOf(reading).userId,
    corrections: reading.replaced.map((was, index) => {
      const { userId, loggedAt, reason } = reading.replaced[index + 1] ?? reading;
      return { was: readingText(was), userId, at: loggedAt, reason };
    }),
    notes: compact([
      lateFor && `Late for the ${lateFor.time} check`,
      reading.replaced.length === 0 && reading.reason,
      episode && exposureText(exposureOf(episode, reading.takenAt), "earlier"),
      reading.correctiveNote && `Done at once: ${reading.correctiveNote}`,
      episode && (outcomeText(episode) ?? "No later reading in this record is in range"),
    ]),
    actionIds: actionIdsOf(reading),
  };
}

function checkGap(check: DueCheck, store: Store, upTo: number): BinderEntry {
  const { equipment, date, time } = check;
  return {
    ...BARE,
    id: `${equipment.id} ${date} ${time}`,
    kind: "gap",
    date,
    at: storeInstant(store, date, time),
    title: equipment.name,
    verdict: gapVerdict(check, upTo),
    notes: [`No reading for the ${time} check`],
  };
}

function checklistEntries(checklist: DueChecklist, upTo: number): BinderEntry[] {
  const { log, required, doneAt, dueAt } = checklist;
  const gap = required && isBehind(checklist, upTo);
  const begun = log.startedAt !== null;
  if (!gap && !begun) return [];
  const undone = log.items.filter((item) => !item.done);
  const late = required && dutyStatus(checklist, upTo) === "doneLate";
  const progress: BinderEntry["verdict"] =
    doneAt === null
      ? { label: "Begun", tone: "neutral" }
      : { label: late ? "Done late" : "Done", tone: late ? "neutral" : "good" };
  return [
    {
      ...BARE,
      id: log.id,
      date: log.date,
      userId: log.completedBy,
      kind: gap ? "gap" : "checklist",
      at: gap ? dueAt : (doneAt ?? log.startedAt ?? dueAt),
      title: `${CHECKLIST_NAMES[log.kind]} checklist`,
      value: begun ? `${log.items.length - undone.length} of ${log.items.length}` : null,
      verdict: gap ? gapVerdict(checklist, upTo) : progress,
      notes: begun ? undone.map((item) => `Not ticked: ${item.text}`) : ["Not started"],
    },
  ];
}

/** A day's readings, checklists and gaps. Nothing is a gap unless it was one by `upTo`. */
export function dayEntries(
  day: DueDay,
  store: Store,
  episodeOf: ReadonlyMap<string, Episode>,
  upTo: number,
): BinderEntry[] {
  const late = day.checks.filter((check) => dutyStatus(check, upTo) === "doneLate");
  return [
    ...day.readings.map((reading) =>
      readingEntry(
        reading,
        late.find((check) => check.reading === reading),
        episodeOf.get(reading.id),
      ),
    ),
    ...day.checks
      .filter((check) => isBehind(check, upTo))
      .map((check) => checkGap(check, store, upTo)),
    ...day.checklists.flatMap((checklist) => checklistEntries(checklist, upTo)),
  ];
}
