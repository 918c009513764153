import { isOverdue, OUTSTANDING, type Action } from "../../action";
import { addDays, dateText, localDate, localInstant } from "../../calendar";
import { actionPath } from "../../coach/evidence";
import { data, link, person, quoted, say } from "../../coach/phrase";
import { excerpt } from "../../lastFail";
import { isWithin } from "../../reports/period";
import { durationText } from "../../wording";
import type { ChatSources } from "../chatSources";
import { tooManyRecords } from "../declined";
import { standsNow, type Dimension, type Measure } from "../query";
import { EQUIPMENT_NICKNAMES } from "../reading/nicknames";
import { holdsWords, wordsOf } from "../reading/words";
import { allTime } from "../understanding/dates";
import type { Desk } from "./desk";
import type { Entry } from "./entry";

async function actionsOf(measure: Measure, desk: Desk): Promise<Action[]> {
  const read = async (which: Parameters<ChatSources["actions"]>[1]) =>
    (await desk.sources.actions(desk.idsIn(measure), which)) ?? tooManyRecords();
  // A day early covers every timezone.
  const changedFrom = (date: string) =>
    read({ changedSince: localInstant(addDays(date, -1), "00:00", "UTC") });
  const open = async () =>
    (await Promise.all(OUTSTANDING.map((status) => read({ status })))).flat();
  const { frame, conditions, range } = measure;
  if (frame === "raised") return desk.dated("actions", measure);
  if (frame === "unverified") return read({ status: "done" });
  if (frame === "open" || conditions.some(({ state, negated }) => state === "done" && negated))
    return open();
  if (frame !== "due") return changedFrom(range.from);
  const finished = (await changedFrom(allTime(desk).from)).filter(({ doneAt }) => doneAt !== null);
  return [...(await open()), ...finished];
}

/** What an action is about. One raised by hand says so only in its title or first note. */
function subjectKeys(
  { sourceType, subjectId, title, history }: Action,
  measure: Measure,
  desk: Desk,
) {
  if (sourceType === "answer") return { item: subjectId ?? undefined };
  if (sourceType !== "manual") return { equipment: desk.pieces.get(subjectId ?? "")?.name };
  const named = (dimension: Dimension) =>
    [measure.facets, measure.except].flatMap((facets) => facets[dimension]?.flat() ?? []);
  const described = `${title} ${history[0]?.note ?? ""}`;
  const kindOf = (name: string) => EQUIPMENT_NICKNAMES.find(([, kind]) => kind.test(name))?.[1];
  return {
    title: named("title").find((words) => holdsWords(title, words)),
    equipment: named("equipment").find(
      (name) => kindOf(name)?.test(described) ?? holdsWords(described, wordsOf(name).join(" ")),
    ),
  };
}

function actionEntry(action: Action, measure: Measure, desk: Desk): Entry {
  const { frame, clock, byRaiser, facets } = measure;
  const { id, storeId, status, createdAt, dueAt, doneAt, verifiedAt, critical } = action;
  const { now, org } = desk.sources;
  const dayOf = (at: number) => localDate(at, (desk.stores.get(storeId) ?? org).timezone);
  const stepAt = { done: doneAt, verified: verifiedAt, due: dueAt }[frame as string];
  const overdue = isOverdue(action, now);
  const [from, to] =
    clock === "lateness" ? [dueAt, now] : [createdAt, clock === "age" ? now : doneAt];
  const path = actionPath(action);
  function line() {
    const note =
      doneAt && (facets.item ?? facets.equipment ?? facets.title) && excerpt(action.doneNote);
    const waiting = `due ${dateText(dayOf(dueAt))}${overdue ? `, ${durationText(now - dueAt)} overdue` : ""}`;
    return say`${link(data(action.title), path)} at ${desk.storeName(storeId)}, with ${person(action.assigneeId)}: raised ${dateText(action.date)}, ${doneAt ? `done ${dateText(dayOf(doneAt))}` : waiting}${note ? say`: ${quoted(note)}` : ""}`;
  }
  return {
    ...{ id, storeId, count: 1, date: stepAt ? dayOf(stepAt) : action.date },
    amount: to === null ? undefined : Math.max(0, to - from),
    keys: {
      ...subjectKeys(action, measure, desk),
      status,
      person: byRaiser ? action.createdBy : action.assigneeId,
    },
    states: {
      ...{ overdue, critical, done: doneAt !== null, verified: verifiedAt !== null },
      acknowledged: action.acknowledgedAt !== null,
      onTime: doneAt !== null && doneAt <= dueAt,
      doneLate: doneAt !== null && doneAt > dueAt,
      reopened: action.reopenId !== null,
    },
    record: { at: stepAt ?? createdAt, path, line },
  };
}

export async function actionEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  const { frame, range } = measure;
  return (await actionsOf(measure, desk))
    .map((action) => actionEntry(action, measure, desk))
    .filter(({ states }) => (frame === "done" || frame === "verified" ? states[frame] : true))
    .filter(({ date }) => standsNow(measure) || isWithin(date, range));
}
