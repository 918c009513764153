import { compact } from "es-toolkit/array";
import { isOverdue, type Action } from "../action";
import { addDays, dateText } from "../calendar";
import { storeInstant } from "../storeDay";
import { storeTimeText } from "../storeZone";
import { counted, grouped } from "../wording";
import { entriesIn, MOST_BINDER_RECORDS, type Binder } from "./binder";
import type { BinderEntry } from "./entry";

export type NameOf = (userId: string) => string;

const FULL_DATE = "MMM D, YYYY";

const moment = ({ store }: Binder, at: number) => storeTimeText(store, at, "MMM D, HH:mm");
const coversAllOf = ({ store, coverage }: Binder, date: string) =>
  coverage.upTo >= storeInstant(store, addDays(date, 1), "00:00");

export const dayHeading = (date: string) => dateText(date, `dddd, ${FULL_DATE}`);

export function periodText({ coverage, range }: Binder): string {
  return `${dateText(coverage.from, FULL_DATE)} to ${dateText(range.to, FULL_DATE)}`;
}

/** From and up to when the binder is complete. */
export function completenessText(binder: Binder): string {
  const { store, coverage, range } = binder;
  const { from, foodFrom } = coverage;
  const but =
    foodFrom && foodFrom <= from
      ? ""
      : `, except for food checks${foodFrom ? ` before ${dateText(foodFrom)}` : ""}`;
  if (coversAllOf(binder, range.to)) return `Complete from ${periodText(binder)}${but}.`;
  const upTo = storeTimeText(store, coverage.upTo, `${FULL_DATE} [at] HH:mm`);
  return `Complete from ${dateText(from, FULL_DATE)} up to ${upTo}${but}.`;
}

/** What it lacks, and why. */
export function caveatsOf(binder: Binder): string[] {
  const { coverage, range, actions } = binder;
  const onDevice = coverage.source === "device";
  const lacking = entriesIn(binder, "Flags").filter(({ actionIds }) =>
    actionIds.some((id) => !actions.has(id)),
  ).length;
  return compact([
    onDevice && "This is the copy on this device. After that time it may lack others’ work.",
    coverage.from > range.from &&
      (onDevice
        ? "Earlier days need a connection."
        : `A binder holds ${grouped(MOST_BINDER_RECORDS)} records of a kind. Choose an earlier range for the rest.`),
    lacking > 0 && `The follow-up of ${counted(lacking, "flag")} has not loaded.`,
    "Work still waiting on another phone is not in it.",
  ]);
}

export function emptyDayText(binder: Binder, date: string): string {
  if (coversAllOf(binder, date)) return "Nothing was due or logged.";
  return binder.coverage.source === "device" ? "Nothing on this device." : "Nothing logged yet.";
}

/** A closing finished after midnight is listed under its own day, so it names the day too. */
export function entryTime(binder: Binder, { at, date }: BinderEntry): string {
  const [day, clock = ""] = storeTimeText(binder.store, at, "YYYY-MM-DD HH:mm").split(" ");
  return day === date ? clock : moment(binder, at);
}

/** Follows the struck-through value. */
export function correctionText(
  binder: Binder,
  { userId, at, reason }: BinderEntry["corrections"][number],
  nameOf: NameOf,
): string {
  return `corrected by ${nameOf(userId)}, ${moment(binder, at)}${reason ? `: ${reason}` : ""}`;
}

function actionLines(binder: Binder, action: Action, nameOf: NameOf): string[] {
  const { status, doneAt, verifiedAt, history } = action;
  const signed = (type: "done" | "verified", at: number) => {
    const step = history.find((entry) => entry.applied && entry.type === type && entry.at === at);
    return `${step ? ` by ${nameOf(step.userId)},` : ""} ${moment(binder, at)}`;
  };
  if (doneAt === null) {
    const due = isOverdue(action, binder.coverage.upTo) ? "overdue since" : "due";
    const assignee = nameOf(action.assigneeId);
    return [`Action ${status}, with ${assignee}, ${due} ${moment(binder, action.dueAt)}`];
  }
  return [
    `Action done${signed("done", doneAt)}: ${action.doneNote}`,
    verifiedAt === null ? "Not verified yet" : `Verified${signed("verified", verifiedAt)}`,
  ];
}

/** What became of the actions that an entry raised. */
export function followUpLines(binder: Binder, entry: BinderEntry, nameOf: NameOf): string[] {
  return entry.actionIds.flatMap((id) => {
    const action = binder.actions.get(id);
    return action ? actionLines(binder, action, nameOf) : "Its action has not loaded";
  });
}

/** A verified action with only the history that a binder prints, so that the device can keep more. */
export function abridgeForBinder(action: Action): Action {
  if (action.status !== "verified") return action;
  const printed = [action.doneAt, action.verifiedAt];
  return { ...action, history: action.history.filter((entry) => printed.includes(entry.at)) };
}
