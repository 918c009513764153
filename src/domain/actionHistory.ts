import { SERVER_AUTHOR, type ActionEvent, type HistoryEntry } from "./action";

export const EVENT_NAMES: Record<ActionEvent["type"], string> = {
  raised: "Raised",
  edited: "Edited",
  acknowledged: "Acknowledged",
  done: "Marked done",
  verified: "Verified",
  reopened: "Reopened",
};

export const isHandOver = ({ userId, type, terms }: ActionEvent) =>
  userId === SERVER_AUTHOR && type === "edited" && !!terms.assigneeId;

/** What an event that no person made is called. Null for anyone else's. */
export function automaticName(event: ActionEvent): string | null {
  if (event.userId !== SERVER_AUTHOR) return null;
  return isHandOver(event) ? "Handed over" : `${EVENT_NAMES[event.type]} automatically`;
}

const REFUSALS: Record<ActionEvent["type"], string> = {
  raised: "it had already been raised",
  edited: "only a manager can edit",
  acknowledged: "it was assigned to someone else",
  done: "it was assigned to someone else",
  verified: "it was not done",
  reopened: "it was not done",
};

/** Why an entry changed nothing, or null if it counted. */
export function whyNotApplied(
  entry: HistoryEntry,
  history: readonly HistoryEntry[],
): string | null {
  if (!entry.applied) return REFUSALS[entry.type];
  if (entry.type === "raised" || entry.type === "edited") return null;
  const reopenedUnseen = history.some(
    ({ type, applied, reopenId, at }) =>
      type === "reopened" && applied && reopenId === entry.reopenId && at < entry.at,
  );
  return reopenedUnseen ? "it had been reopened meanwhile" : null;
}
