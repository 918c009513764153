import { memoize } from "es-toolkit/function";
import { round, sumBy } from "es-toolkit/math";
import { dateText, localClock, weekdayOf } from "../../calendar";
import { data, say, type Phrase } from "../../coach/phrase";
import type { ScoredInspection } from "../../reports/dayEntry";
import { dayPartOf } from "../../reports/dayParts";
import { meanScore, shareOf } from "../../reports/figures";
import { monthOf } from "../../reports/period";
import type { Store } from "../../store";
import { zoneAt } from "../../storeZone";
import { figuresOfTotals } from "../../timing";
import {
  allows,
  dimensionsOf,
  type Comparison,
  type Dimension,
  type Measure,
  type Scope,
  type State,
} from "../query";
import { whole } from "../reading/periods";

/** One record, or a day's tally of them from a rollup. */
export interface Entry {
  /** Of the record or the rollup. */
  id: string;
  storeId: string;
  date: string;
  keys: Partial<Record<Dimension, string>>;
  count: number;
  /** How many of them are in each state. */
  states: Partial<Record<State, number | boolean>>;
  /** Their score, seconds, °C or milliseconds, summed. */
  amount?: number;
  scored?: ScoredInspection;
  /** The line about the inspection that an answer is part of. */
  visitLine?: () => Phrase;
  /** Only one record has these. */
  record?: { at: number; path: string; line: () => Phrase };
}

export const CLOCK_PARTS = [
  { part: "night", from: "00:00", name: "before 05:00" },
  { part: "breakfast", from: "05:00", name: "05:00 to noon" },
  { part: "afternoon", from: "12:00", name: "noon to 17:00" },
  { part: "dinner", from: "17:00", name: "17:00 to midnight" },
];

export function partAt(startedAt: number, store: Store, { byClock }: Measure) {
  if (!byClock) return dayPartOf({ startedAt }, store);
  const clock = localClock(startedAt, zoneAt(store, startedAt));
  return CLOCK_PARTS.findLast(({ from }) => from <= clock)?.part;
}

export const whereAndWhen = (store: Store, date: string, at: number) =>
  say`${data(store.name)}, ${dateText(date)} at ${localClock(at, store.timezone)}`;

// A large chain has a million entries, on a few hundred dates.
const weekOf = memoize((date: string) => whole("week", date).from);
const weekdayKey = memoize((date: string) => String(weekdayOf(date)));

export function keyOf(entry: Entry, dimension: Dimension): string | undefined {
  if (dimension === "store") return entry.storeId;
  if (dimension === "day") return entry.date;
  if (dimension === "week") return weekOf(entry.date);
  if (dimension === "month") return `${monthOf(entry.date)}-01`;
  return dimension === "weekday" ? weekdayKey(entry.date) : entry.keys[dimension];
}

export function inScope(entries: Entry[], scope: Scope): Entry[] {
  const narrowed = dimensionsOf({ ...scope.facets, ...scope.except });
  return entries.filter((entry) =>
    narrowed.every((each) => allows(scope, each, keyOf(entry, each) ?? "")),
  );
}

export const COMPARE: Record<Comparison, (figure: number, bound: number) => boolean> = {
  above: (figure, bound) => figure > bound,
  "at least": (figure, bound) => figure >= bound,
  below: (figure, bound) => figure < bound,
  "at most": (figure, bound) => figure <= bound,
  exactly: (figure, bound) => figure === bound,
};

export const countIn = (entries: readonly Entry[], state: State) =>
  sumBy(entries, ({ states }) => Number(states[state] ?? 0));

/** How many of an entry's records pass the measure's tests. A tally is given one test at most. */
function hitsOf({ count, states, amount, keys }: Entry, { conditions, bounds, grades }: Measure) {
  const isWithin = bounds.every(
    ({ is, value }) => amount !== undefined && COMPARE[is](amount, Number(value)),
  );
  if (!isWithin || (grades && !grades.includes(keys.grade ?? ""))) return 0;
  const passing = conditions.map(({ state, negated }) => {
    const inState = Number(states[state] ?? 0);
    return negated ? count - inState : inState;
  });
  return Math.min(count, ...passing);
}

/** The mean as Reports has it, and before rounding. */
function meansOf(entries: readonly Entry[], { subject }: Measure): [number | null, number | null] {
  const measured = entries.filter(({ amount }) => amount !== undefined);
  const count = sumBy(measured, (entry) => entry.count);
  const total = sumBy(measured, ({ amount = 0 }) => amount);
  const mean = count === 0 ? null : total / count;
  // A float's last digits must not part two equal means.
  const exact = mean && round(mean, 6);
  if (subject === "inspections")
    return [meanScore(entries.flatMap(({ scored }) => scored ?? [])), exact];
  if (subject !== "timings") return [mean, exact];
  const figures = figuresOfTotals({ count, seconds: total, withinTarget: 0 });
  return [figures?.averageSeconds ?? null, exact];
}

export interface Tally {
  entries: Entry[];
  /** The entries that hold a hit. */
  matching: Entry[];
  all: number;
  hits: number;
  rate: number | null;
  mean: number | null;
  /** Whichever of them was asked for. */
  value: number | null;
  /** That value before rounding, which orders a ranking. */
  unrounded: number | null;
}

export function tallyOf(entries: Entry[], measure: Measure): Tally {
  const matching = entries.filter((entry) => hitsOf(entry, measure) > 0);
  const all = sumBy(entries, ({ count }) => count);
  const hits = sumBy(matching, (entry) => hitsOf(entry, measure));
  const rate = shareOf(hits, all);
  const [mean, exactMean] = meansOf(matching, measure);
  const value = { count: hits, rate, mean }[measure.stat];
  const unrounded = { count: hits, rate: all ? (100 * hits) / all : null, mean: exactMean };
  return { entries, matching, all, hits, rate, mean, value, unrounded: unrounded[measure.stat] };
}
