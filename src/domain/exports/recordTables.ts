import { upperFirst } from "es-toolkit/string";
import type { Action } from "../action";
import type { TrailStep } from "../actionTrail";
import { CHECKLIST_NAMES, type ChecklistLog } from "../checklist";
import { answerId, type Inspection, type InspectionAnswer } from "../inspection";
import { RESULT_NAMES } from "../scoring";
import { CATEGORIES, CATEGORY_NAMES, type Question, type TemplateVersion } from "../template";
import { standingReadings, type TempLog } from "../tempLog";
import { LANE_NAMES, type TimerSession } from "../timing";
import type { RecordTable } from "./recordTable";

const itself = <Row>(row: Row) => row;
const finishedAt = ({ submittedAt, startedAt }: Inspection) => submittedAt ?? startedAt;

export const INSPECTIONS_TABLE: RecordTable<Inspection> = {
  recordOf: itself,
  at: finishedAt,
  columns: {
    Submitted: (row, { time }) => time(row.submittedAt),
    Started: (row, { time }) => time(row.startedAt),
    Inspector: (row, { person }) => person(row.inspectorId),
    "Score (%)": (row) => row.scorePct,
    Grade: (row) => row.grade,
    "Critical fail": (row) => row.criticalFail,
    Answered: (row) => row.itemIds.length,
    Failed: (row) => row.failedItemIds?.length,
    ...Object.fromEntries(
      CATEGORIES.map((category) => [
        `${CATEGORY_NAMES[category].full} (%)`,
        (row: Inspection) => row.categoryPcts?.[category],
      ]),
    ),
  },
};

type AnswerRow = { inspection: Inspection; item: Question; answer: InspectionAnswer };

/** Each inspection's answers, worded and ordered as its own template version had them. */
export function answerRows(
  inspections: readonly Inspection[],
  answers: readonly InspectionAnswer[],
  versions: readonly TemplateVersion[],
): AnswerRow[] {
  const byId = new Map(answers.map((answer) => [answer.id, answer]));
  const itemsOf = new Map(versions.map(({ id, items }) => [id, items]));
  return inspections.flatMap((inspection) =>
    (itemsOf.get(inspection.templateVersionId) ?? []).flatMap((item) => {
      const answer = byId.get(answerId(inspection.id, item.id));
      return answer ? { inspection, item, answer } : [];
    }),
  );
}

export const ANSWERS_TABLE: RecordTable<AnswerRow> = {
  recordOf: ({ inspection: { storeId, date }, answer: { id } }) => ({ id, storeId, date }),
  at: ({ inspection }) => finishedAt(inspection),
  columns: {
    Submitted: ({ inspection }, { time }) => time(inspection.submittedAt),
    Inspector: ({ inspection }, { person }) => person(inspection.inspectorId),
    Category: ({ item }) => CATEGORY_NAMES[item.category].full,
    Item: ({ item }) => item.text,
    Weight: ({ item }) => item.weight,
    Critical: ({ item }) => item.critical,
    Result: ({ answer }) => RESULT_NAMES[answer.result],
    Note: ({ answer }) => answer.note,
    "Inspection id": ({ inspection }) => inspection.id,
  },
};

type ReadingVersion = TempLog & { takenAt: number; stands: boolean };

/** Every version of every reading, with each correction straight after what it replaced. */
export function readingVersions(logs: readonly TempLog[]): ReadingVersion[] {
  return standingReadings(logs).flatMap(({ replaced, ...latest }) => [
    ...replaced.map((log) => ({ ...log, takenAt: latest.takenAt, stands: false })),
    { ...latest, stands: true },
  ]);
}

export const READINGS_TABLE: RecordTable<ReadingVersion> = {
  recordOf: itself,
  at: (row) => row.takenAt,
  columns: {
    Taken: (row, { time }) => time(row.takenAt),
    Equipment: (row) => row.equipmentName,
    "In use": (row) => row.enteredValue !== null,
    Reading: (row) => row.enteredValue,
    Unit: (row) => (row.enteredValue === null ? null : `°${row.enteredUnit}`),
    "Reading (°C)": (row) => row.readingC,
    "Minimum (°C)": (row) => row.minC,
    "Maximum (°C)": (row) => row.maxC,
    "Out of range": (row) => row.outOfRange,
    "Corrective note": (row) => row.correctiveNote,
    Version: (row) => (row.correctsId === null ? "Original" : "Correction"),
    Replaced: (row) => !row.stands,
    Reason: (row) => row.reason,
    Logged: (row, { time }) => time(row.loggedAt),
    "Logged by": (row, { person }) => person(row.userId),
    "Corrects id": (row) => row.correctsId,
  },
};

export const CHECKLISTS_TABLE: RecordTable<ChecklistLog> = {
  recordOf: itself,
  // Only a blank checklist has no start, and those are never stored.
  at: (row) => row.startedAt ?? 0,
  columns: {
    Checklist: (row) => CHECKLIST_NAMES[row.kind],
    Started: (row, { time }) => time(row.startedAt),
    Finished: (row, { time }) => time(row.completedAt),
    "Finished by": (row, { person }) => person(row.completedBy),
    Lines: (row) => row.items.length,
    Ticked: (row) => row.items.filter(({ done }) => done).length,
    "Not ticked": (row) => row.items.flatMap(({ done, text }) => (done ? [] : text)).join("\n"),
  },
};

export const TIMINGS_TABLE: RecordTable<TimerSession> = {
  recordOf: itself,
  at: (row) => row.endedAt,
  columns: {
    Ended: (row, { time }) => time(row.endedAt),
    Lane: (row) => LANE_NAMES[row.lane],
    Seconds: (row) => row.seconds,
    "Target (seconds)": (row) => row.targetSeconds,
    "Over target": (row) => row.overTarget,
    Estimate: (row) => row.estimated,
    Note: (row) => row.note,
    "Timed by": (row, { person }) => person(row.userId),
    "Inspection id": (row) => row.inspectionId,
  },
};

const SOURCE_NAMES = {
  answer: "Failed item",
  templog: "Flagged reading",
  foodlog: "Flagged food",
  manual: "Raised by hand",
};

export const ACTIONS_TABLE: RecordTable<Action> = {
  recordOf: itself,
  at: (row) => row.createdAt,
  columns: {
    Raised: (row, { time }) => time(row.createdAt),
    "Raised by": (row, { person }) => person(row.createdBy),
    Action: (row) => row.title,
    Source: (row) => SOURCE_NAMES[row.sourceType],
    Critical: (row) => row.critical,
    Assignee: (row, { person }) => person(row.assigneeId),
    Due: (row, { time }) => time(row.dueAt),
    Status: (row) => upperFirst(row.status),
    Acknowledged: (row, { time }) => time(row.acknowledgedAt),
    Done: (row, { time }) => time(row.doneAt),
    Verified: (row, { time }) => time(row.verifiedAt),
    "Done note": (row) => row.doneNote,
    "Source id": (row) => row.sourceId,
  },
};

export const ACTION_HISTORY_TABLE: RecordTable<TrailStep> = {
  recordOf: ({ event }) => event,
  at: ({ event }) => event.at,
  columns: {
    Time: ({ event }, { time }) => time(event.at),
    Action: (row) => row.title,
    Event: (row) => row.name,
    By: (row, { person }) => person(row.userId),
    Note: ({ event }) => event.note,
    "Title set": ({ event }) => event.terms.title,
    "Assignee set": ({ event }, { person }) => person(event.terms.assigneeId ?? null),
    "Due set": ({ event }, { time }) => time(event.terms.dueAt ?? null),
    "Not applied because": (row) => row.refusal,
    "Action id": ({ event }) => event.actionId,
  },
};
