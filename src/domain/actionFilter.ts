import { orderBy } from "es-toolkit/array";
import * as z from "zod/mini";
import { isOverdue, OUTSTANDING, type Action, type ActionStatus } from "./action";
import { ifReadable } from "./fields";

export const ACTION_VIEWS = [
  "active",
  "overdue",
  "done",
  "verified",
  "open",
  "acknowledged",
] as const;
export type ActionView = (typeof ACTION_VIEWS)[number];

const anyOrOne = ifReadable(z.string().check(z.minLength(1)));

/** As the list's address carries it. Whatever is missing or unreadable filters nothing out. */
export const actionFilterSchema = z.object({
  status: z.catch(z.enum(ACTION_VIEWS), "active"),
  store: anyOrOne,
  assignee: anyOrOne,
});
export type ActionFilter = z.infer<typeof actionFilterSchema>;

export function statusesIn(view: ActionView): readonly ActionStatus[] {
  return view === "active" || view === "overdue" ? OUTSTANDING : [view];
}

/** Soonest due first, so the overdue lead. Verified ones show the latest first. */
export function orderOf(view: ActionView): ["verifiedAt", "desc"] | ["dueAt", "asc"] {
  return view === "verified" ? ["verifiedAt", "desc"] : ["dueAt", "asc"];
}

export function filterActions(
  actions: readonly Action[],
  { status, store, assignee }: ActionFilter,
  now: number,
): Action[] {
  const [field, direction] = orderOf(status);
  const matching = actions.filter(
    (action) =>
      statusesIn(status).includes(action.status) &&
      (status !== "overdue" || isOverdue(action, now)) &&
      (!store || action.storeId === store) &&
      (!assignee || action.assigneeId === assignee),
  );
  return orderBy(matching, [field, "id"], [direction]);
}
