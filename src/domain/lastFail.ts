import { groupBy, orderBy, sortBy } from "es-toolkit/array";
import { actionIdFor, isOutstanding, type Action, type ActionEvent } from "./action";
import { withUnconfirmed } from "./actionFold";
import { dateText, localText } from "./calendar";
import { answerId, type Inspection, type InspectionAnswer } from "./inspection";

const EXCERPT_LENGTH = 160;

/** As much of a note as a row shows, and so as much as the device keeps. */
export function excerpt(note: string | null): string | null {
  const letters = [...(note ?? "")];
  return letters.length > EXCERPT_LENGTH ? `${letters.slice(0, EXCERPT_LENGTH).join("")}…` : note;
}

/**
 * The items that failed when they were last answered, each with that inspection. N/A says nothing
 * either way. An inspection that the server has not scored yet goes by its answers.
 */
export function standingFails(
  inspections: readonly Inspection[],
  answers: readonly InspectionAnswer[] = [],
): Map<string, Inspection> {
  const fails = new Map<string, Inspection>();
  const answered = new Set<string>();
  const submitted = inspections.filter(({ status }) => status === "submitted");
  for (const inspection of orderBy(submitted, ["submittedAt"], ["desc"])) {
    const idsWith = (wanted: InspectionAnswer["result"]) =>
      answers
        .filter(({ inspectionId, result }) => inspectionId === inspection.id && result === wanted)
        .map((answer) => answer.templateItemId);
    const { failedItemIds = idsWith("fail"), passedItemIds = idsWith("pass") } = inspection;
    for (const itemId of failedItemIds) if (!answered.has(itemId)) fails.set(itemId, inspection);
    for (const itemId of [...failedItemIds, ...passedItemIds]) answered.add(itemId);
  }
  return fails;
}

/** An action from another visit that was still open when this one failed the same item. */
export function actionCovering(visit: Inspection, itemId: string, actions: readonly Action[]) {
  return actions
    .filter(({ sourceType, storeId }) => sourceType === "answer" && storeId === visit.storeId)
    .find(
      ({ subjectId, doneAt }) =>
        subjectId === itemId && (doneAt ?? Infinity) > (visit.submittedAt ?? 0),
    );
}

/** What a row of the run screen says about the last time. */
export interface LastFail {
  label: string;
  lines: string[];
}

/** One store's records, as far as the device holds them. */
export interface LastFailSources {
  inspections: readonly Inspection[];
  answers: readonly InspectionAnswer[];
  /** Of two copies the fresher stands. */
  actions: readonly Action[];
  /** Events that the server may not have folded yet. */
  ownEvents: readonly ActionEvent[];
  /** False if the device may lack some of the actions. */
  allActions: boolean;
  zone: string;
}

const withNote = (words: string, note: string | null = null) =>
  note ? `${words}: “${excerpt(note)}”` : words;

export function lastFails(sources: LastFailSources): Map<string, LastFail> {
  const day = (at: number) => localText(at, sources.zone, "MMM D");
  const notes = new Map(sources.answers.map(({ id, note }) => [id, note]));
  const actions = new Map(sortBy(sources.actions, ["eventCount"]).map((each) => [each.id, each]));
  const ownEvents = groupBy(sources.ownEvents, (event) => event.actionId);
  const standing = (id: string) => withUnconfirmed(actions.get(id), ownEvents[id] ?? []);

  function tell(itemId: string, inspection: Inspection): LastFail {
    const sourceId = answerId(inspection.id, itemId);
    const id = actionIdFor(inspection, "answer", sourceId);
    const covering = actionCovering(inspection, itemId, [...actions.values()]);
    const action = standing(id) ?? (covering && standing(covering.id));
    const label = "Failed last time";
    const failed = withNote(`Failed ${dateText(inspection.date)}`, notes.get(sourceId));
    if (!action)
      return { label, lines: sources.allActions ? [failed, "No action was raised"] : [failed] };
    const { status, dueAt, doneAt, updatedAt, doneNote } = action;
    if (isOutstanding(action))
      return { label, lines: [failed, `Not fixed yet: its action is due ${day(dueAt)}`] };
    const fix = status === "verified" ? "Fixed and verified" : "Fixed, not verified yet";
    return { label: `Fixed ${day(doneAt ?? updatedAt)}`, lines: [failed, withNote(fix, doneNote)] };
  }

  const fails = standingFails(sources.inspections, sources.answers);
  return new Map([...fails].map(([itemId, inspection]) => [itemId, tell(itemId, inspection)]));
}
