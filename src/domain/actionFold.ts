import { sortBy, takeRightWhile, uniqBy } from "es-toolkit/array";
import {
  NO_VERDICT,
  type Action,
  type ActionEvent,
  type ActionSource,
  type ActionTerms,
} from "./action";
import { hasRole } from "./people";

/** In characters of JSON. At three bytes each, that is an eighth of what a document may hold. */
const HISTORY_ROOM = 40_000;

type Raise = ActionEvent & { terms: ActionTerms; source: ActionSource };

function isRaise(event: ActionEvent): event is Raise {
  const { title, assigneeId, dueAt } = event.terms;
  return (
    event.type === "raised" && !!event.source && !!title && !!assigneeId && dueAt !== undefined
  );
}

/** What counts among the events between one reopen and the next. */
function judgeRound(events: ActionEvent[], assigneesUpTo: (at: number) => string[]) {
  const ofType = (type: ActionEvent["type"]) => events.filter((event) => event.type === type);
  const byAssignee = ({ userId, at }: ActionEvent) => assigneesUpTo(at).at(-1) === userId;
  const claims = ofType("done").filter((event) => event.note?.trim());
  const assigneeDoneAt = claims.find(byAssignee)?.at ?? Infinity;
  const earlyReviews = [...ofType("verified"), ...ofType("reopened")].filter(
    (event) => hasRole(event, "manager") && event.at < assigneeDoneAt,
  );
  // A reassignment that syncs late must not undo a former assignee's work that was reviewed.
  const wasReviewed = ({ userId, at }: ActionEvent) =>
    assigneesUpTo(at).includes(userId) && earlyReviews.some((review) => review.at >= at);
  const done = claims.filter((event) => byAssignee(event) || wasReviewed(event));
  const reviews = (event: ActionEvent) => done.length > 0 && hasRole(event, "manager");
  return {
    acknowledged: ofType("acknowledged").filter(byAssignee),
    done,
    verified: ofType("verified").filter(reviews),
    reopened: ofType("reopened").filter(reviews),
  };
}

/**
 * Folds one action's events into the shared document, whatever their order and repeats. Where two
 * copies share an id the first stands, so pass the server's before the phone's. Null until raised.
 */
export function foldAction(received: readonly ActionEvent[]): Action | null {
  const ordered = sortBy(
    uniqBy(received, (event) => event.id),
    ["at", "id"],
  );
  const raise = ordered.find(isRaise);
  if (!raise) return null;
  const { actionId, orgId, storeId } = raise;
  const events = ordered.filter(
    (event) => event.actionId === actionId && event.orgId === orgId && event.storeId === storeId,
  );

  const edits = events.filter((event) => event.type === "edited" && hasRole(event, "manager"));
  const assigneesUpTo = (at: number) =>
    [raise, ...edits.filter((edit) => edit.at <= at)].flatMap(
      ({ terms }) => terms.assigneeId ?? [],
    );
  const roundAfter = (reopenIds: (string | null)[]) =>
    judgeRound(
      events.filter((event) => reopenIds.includes(event.reopenId)),
      assigneesUpTo,
    );

  let round = roundAfter([null]);
  let reopenId: string | null = null;
  const rounds = [round];
  while (round.reopened.length > 0) {
    // Two managers may reopen the same "done"; work that follows either one counts.
    const reopenIds = round.reopened.map((event) => event.id);
    reopenId = reopenIds.at(-1) ?? null;
    round = roundAfter(reopenIds);
    rounds.push(round);
  }

  const applied = new Set([
    raise,
    ...edits,
    ...rounds.flatMap((each) => Object.values(each).flat()),
  ]);
  const takenUp = events.find(
    (event) => applied.has(event) && (event.type === "acknowledged" || event.type === "done"),
  );
  const reached = (["verified", "done", "acknowledged"] as const).find(
    (status) => round[status].length > 0,
  );
  return {
    id: actionId,
    orgId,
    storeId,
    ...raise.source,
    ...edits.reduce<ActionTerms>((terms, edit) => ({ ...terms, ...edit.terms }), raise.terms),
    status: reached ?? "open",
    doneNote: round.done.at(-1)?.note ?? null,
    createdBy: raise.userId,
    createdAt: raise.at,
    date: raise.date,
    acknowledgedAt: takenUp?.at ?? null,
    doneAt: round.done[0]?.at ?? null,
    verifiedAt: round.verified[0]?.at ?? null,
    updatedAt: events.at(-1)?.at ?? raise.at,
    reopenId,
    ...NO_VERDICT,
    eventCount: events.length,
    history: events.map((event) => ({ ...event, applied: applied.has(event) })),
  };
}

/** Events say nothing of whether a fix held. A verdict stands while the verification that it judged does. */
export function keepVerdict(folded: Action, stored: Action | undefined): Action {
  if (!stored?.hold || stored.verifiedAt !== folded.verifiedAt) return folded;
  return { ...folded, hold: stored.hold, holdDate: stored.holdDate };
}

/** The action as it is stored: its raise, and as many of its newest entries as there is room for. */
export function fitHistory(action: Action): Action {
  let room = HISTORY_ROOM;
  const newest = new Set(
    takeRightWhile(action.history, (entry) => (room -= JSON.stringify(entry).length) >= 0),
  );
  const history = action.history.filter(
    (entry) => newest.has(entry) || (entry.type === "raised" && entry.applied),
  );
  return { ...action, history };
}

/** One more event, later than all the others, from someone who was offered that step. */
function withLatest(action: Action, event: ActionEvent): Action {
  const { type } = event;
  const applied = type === "edited" || (type !== "raised" && event.reopenId === action.reopenId);
  const next = {
    ...action,
    updatedAt: event.at,
    eventCount: action.eventCount + 1,
    history: [...action.history, { ...event, applied }],
  };
  if (!applied) return next;
  if (type === "edited") return { ...next, ...event.terms };
  if (type === "reopened") {
    const undone = { doneAt: null, doneNote: null, verifiedAt: null, ...NO_VERDICT };
    return { ...next, ...undone, status: "open", reopenId: event.id };
  }
  return {
    ...next,
    status: type,
    acknowledgedAt: action.acknowledgedAt ?? event.at,
    ...(type === "done" && { doneAt: event.at, doneNote: event.note }),
    ...(type === "verified" && { verifiedAt: event.at }),
  };
}

/** The server's copy, if there is one, as it will stand once the server has these events too. */
export function withUnconfirmed(
  stored: Action | undefined,
  events: readonly ActionEvent[],
): Action | null {
  if (!stored || stored.history.length === stored.eventCount) {
    const folded = foldAction([...(stored?.history ?? []), ...events]);
    return folded && keepVerdict(folded, stored);
  }
  // A history that was cut cannot be folded again, so only what follows it is laid on top.
  const later = events.filter(
    ({ id, at }) => at > stored.updatedAt && !stored.history.some((entry) => entry.id === id),
  );
  return sortBy(later, ["at"]).reduce(withLatest, stored);
}
