import { sortBy } from "es-toolkit/array";
import type { Action, ActionEvent } from "./action";
import { automaticName, EVENT_NAMES, whyNotApplied } from "./actionHistory";

/** An action event, with what it takes to read it away from its action. */
export interface TrailStep {
  event: ActionEvent;
  /** What happened, such as "Marked done". */
  name: string;
  title: string;
  /** Null when no person made it. */
  userId: string | null;
  /** Why it changed nothing, or null if it counted. */
  refusal: string | null;
}

export function actionTrail(events: readonly ActionEvent[], actions: readonly Action[]) {
  const byId = new Map(actions.map((action) => [action.id, action]));
  // Steps that arrive together from a fast clock are all given one time.
  return sortBy(events, ["at", "deviceAt"]).map((event): TrailStep => {
    // An event can arrive a moment before the server has folded it into its action.
    const { title = event.terms.title ?? "Action", history = [] } = byId.get(event.actionId) ?? {};
    const entry = history.find(({ id }) => id === event.id);
    const automatic = automaticName(event);
    return {
      event,
      name: automatic ?? EVENT_NAMES[event.type],
      title,
      userId: automatic ? null : event.userId,
      refusal: entry ? whyNotApplied(entry, history) : null,
    };
  });
}
