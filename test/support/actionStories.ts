import { ACTION_STATUSES } from "@/domain/action";
import { foldAction } from "@/domain/actionFold";
import { actionEvent, manualRaise } from "./builders";

/** The events that take a manager's action as far as `status`. The rest overrides the raise. */
export function eventsUpTo(status, { manager, store, assignee }, fields = {}) {
  const raise = manualRaise(manager, store, assignee, { at: Date.now() - 10, ...fields });
  const steps = ACTION_STATUSES.slice(1, ACTION_STATUSES.indexOf(status) + 1).map((type, index) =>
    actionEvent(type === "verified" ? manager : assignee, store, raise.actionId, type, {
      at: raise.at + index + 1,
    }),
  );
  return [raise, ...steps];
}

export const actionThatIs = (status, cast, fields = {}) =>
  foldAction(eventsUpTo(status, cast, fields));
