import { groupBy, sortBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import type { Action } from "../action";
import { dateText } from "../calendar";
import { CHECKLIST_NAMES } from "../checklist";
import { dueOn, type DueDay, type LogSources } from "../dueLogs";
import { episodesOf } from "../episodes";
import { foodBinderEntries } from "../food/foodBinder";
import type { FoodLog } from "../food/foodLog";
import { datesIn, type DateRange } from "../reports/period";
import type { Store } from "../store";
import { standingReadings } from "../tempLog";
import { dayEntries } from "./dayEntries";
import type { BinderEntry } from "./entry";

export const BINDER_DAYS = 30;
/** Of each kind of record. Past it, a binder leaves out its oldest days and says so. */
export const MOST_BINDER_RECORDS = 10_000;

/** The stretch of time for which every record that had reached the server is at hand. */
export interface Coverage {
  from: string;
  /** Food has room of its own, so it may begin later. Null where none of it is at hand. */
  foodFrom: string | null;
  upTo: number;
  source: "server" | "device";
}

export interface BinderSources extends LogSources {
  foodLogs: readonly FoodLog[];
  actions: readonly Action[];
}

export interface Binder {
  store: Store;
  /** What was asked for. */
  range: DateRange;
  coverage: Coverage;
  /** The latest day first, each in the order that it happened. */
  days: { date: string; entries: BinderEntry[] }[];
  actions: ReadonlyMap<string, Action>;
  /** What the checklists asked: each change of wording, oldest first. */
  forms: { title: string; lines: string[] }[];
}

/** The parts of a binder that can be counted and read alone. */
export const BINDER_PARTS = {
  Flags: (entry) => entry.actionIds.length > 0,
  Gaps: (entry) => entry.kind === "gap",
  Corrections: (entry) => entry.corrections.length > 0,
  Readings: (entry) => entry.kind === "reading",
  Checklists: (entry) => entry.kind === "checklist",
  Food: (entry) => entry.kind === "food",
} satisfies Record<string, (entry: BinderEntry) => boolean>;
export type BinderPart = keyof typeof BINDER_PARTS;
export const BINDER_PART_NAMES = Object.keys(BINDER_PARTS) as BinderPart[];

export function entriesIn({ days }: Binder, part: BinderPart): BinderEntry[] {
  return days.flatMap((day) => day.entries.filter(BINDER_PARTS[part]));
}

/** Food names every action that it could have raised. A miss keeps one, even if it is not at hand. */
function withRaisedOnly(entry: BinderEntry, actions: Binder["actions"]): BinderEntry {
  const raised = entry.actionIds.filter((id) => actions.has(id));
  const lacking = raised.length === 0 && entry.verdict.tone === "bad";
  return { ...entry, actionIds: lacking ? entry.actionIds.slice(0, 1) : raised };
}

function formsIn(days: readonly DueDay[]): Binder["forms"] {
  const forms = days
    .flatMap((day) => day.checklists)
    .filter(({ log }) => log.startedAt !== null)
    .map(({ log }) => ({
      kind: log.kind,
      title: `${CHECKLIST_NAMES[log.kind]} checklist, as used from ${dateText(log.date)}`,
      lines: log.items.map((item) => item.text),
    }));
  return forms.filter((form, index) => {
    const previous = forms.slice(0, index).findLast(({ kind }) => kind === form.kind);
    return !isEqual(previous?.lines, form.lines);
  });
}

/** Days before the coverage are left out, and nothing after it is called a gap. */
export function buildBinder(range: DateRange, sources: BinderSources, coverage: Coverage): Binder {
  const { store } = sources;
  const logsOn = groupBy(sources.tempLogs, (log) => log.date);
  const due = datesIn({ from: coverage.from, to: range.to }).map((date) =>
    dueOn(date, { ...sources, tempLogs: logsOn[date] ?? [] }),
  );
  // Readings either side of the range count, since an episode can cross its edge.
  const episodeOf = new Map(
    episodesOf(standingReadings(sources.tempLogs)).flatMap((episode) =>
      episode.flags.map((flag) => [flag.id, episode]),
    ),
  );
  const actions = new Map(sources.actions.map((action) => [action.id, action]));
  const foodOn = groupBy(
    foodBinderEntries(sources.foodLogs, store, coverage.upTo).map((entry) =>
      withRaisedOnly(entry, actions),
    ),
    (entry) => entry.date,
  );
  const days = due.map((day) => ({
    date: day.date,
    entries: sortBy(
      [...dayEntries(day, store, episodeOf, coverage.upTo), ...(foodOn[day.date] ?? [])],
      ["at"],
    ),
  }));
  return { store, range, coverage, days: days.reverse(), actions, forms: formsIn(due) };
}
