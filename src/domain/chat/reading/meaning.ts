import type { DateRange } from "../../reports/period";
import type { Comparison, Condition, Dimension, Facets, State } from "../query";

export type Noun =
  | "inspection"
  | "score"
  | "grade"
  | "item"
  | "reading"
  | "temperature"
  | "check"
  | "checklist"
  | "log"
  | "timing"
  | "time"
  | "speed"
  | "target"
  | "action"
  | "food"
  | "signal"
  | "age"
  | "problem"
  | "risk"
  | "safety";

export type Order =
  | "best"
  | "worst"
  | "top"
  | "most"
  | "least"
  | "highest"
  | "lowest"
  | "fastest"
  | "slowest"
  | "longest"
  | "shortest"
  | "warmest"
  | "coldest"
  | "latest"
  | "earliest";

/** The values of each family of marks. */
export interface Families {
  noun: Noun;
  stat: "count" | "rate" | "mean" | "duration";
  order: Order;
  by: Dimension;
  change: "any" | "trend" | "better" | "worse" | "up" | "down";
  role: "manager" | "inspector" | "admin";
  refer: "place" | "person" | "record" | "records" | "thing" | "day" | "week" | "month" | "other";
  ask:
    | "what"
    | "which"
    | "whether"
    | "how"
    | "who"
    | "when"
    | "why"
    | "fix"
    | "manager"
    | "staff"
    | "help";
}

/** These colour a question, so an answer is no less right for leaving them unused. */
export const HINTS = [
  // Its tense and voice.
  "past",
  "present",
  "perfect",
  "did",
  "iDid",
  "didNot",
  "should",
  "weHave",
  "wereThere",
  // Whose records.
  "me",
  "us",
  "chain",
  "theirStores",
  "hisStores",
  "byZone",
  "any",
  "each",
  "total",
  // How it bears on the question before.
  "also",
  "only",
  "ofItsStore",
  "overall",
  "there",
  "then",
  "lately",
  "allDay",
  "dayBefore",
  "weekBefore",
  "monthBefore",
  // What a word implies: cars and tickets are served, and a morning is not a meal.
  "served",
  "car",
  "ticket",
  "hours",
  "mended",
  "ofVisits",
  "loose",
  "choice",
  // The unit to answer in.
  "inC",
  "inF",
] as const;

type Flag =
  | (typeof HINTS)[number]
  // How a question is shaped.
  | "comparative"
  | "vague"
  | "compare"
  | "rank"
  | "peers"
  | "single"
  | "repeat"
  | "quoted"
  | "notes"
  | "margin"
  | "withFails"
  | "titleVerb"
  | "always"
  | "both"
  | "second"
  // Which records, and when.
  | "sameDays"
  | "sinceThen"
  | "bothPeriods"
  | "now"
  | "ever"
  | "before"
  | "lastVisit"
  | "raised"
  | "assigned"
  | "due"
  | "dueBy"
  | "forIt"
  // How its words bear on each other.
  | "not"
  | "none"
  | "except"
  | "or"
  | "foreign"
  | "joined"
  | "yardstick";

export type Mark =
  { [Family in keyof Families]: `${Family}:${Families[Family]}` }[keyof Families] | Flag;

/** A state as people say it. What it means depends on the subject. */
export type SaidState = State | "passed" | "late" | "open" | "compliant";

export type CalendarUnit = "day" | "week" | "month" | "quarter" | "year";

export interface Period extends DateRange {
  /** Set when it is one whole day, week, month, quarter or year. */
  unit?: CalendarUnit;
  /** "From May to June" may be one period or two. */
  ends?: [Period, Period];
  /** A bare weekday, which may also be the one to come. */
  recurs?: boolean;
}

export interface SaidBound {
  is: Comparison;
  /** Null for "the average". */
  value: number | null;
  unit?: "percent" | "seconds" | "ms" | "degrees" | "F" | "C" | "records";
}

export type Tag =
  | Mark
  | Condition<SaidState>
  | { facet: Dimension; values: string[] }
  | { unsure: Dimension; values: string[] }
  | { period: Period }
  | { bound: SaidBound }
  | { number: number }
  | { place: number };

/** What a run of words at the start of a text stands for. No tags: the words carry no meaning. */
export interface Match {
  length: number;
  tags: Tag[];
}

/** Everything that a question says, whatever the order of its words. */
export interface Meaning {
  marks: Mark[];
  conditions: Condition<SaidState>[];
  facets: Facets;
  except: Facets;
  periods: Period[];
  bounds: SaidBound[];
  /** The 3 of "worst 3" or "last 3 inspections". */
  most?: number;
  /** The 1 of "the second one", or the -1 of "the last one". */
  place?: number;
}

export const emptyMeaning = (): Meaning => ({
  marks: [],
  conditions: [],
  facets: {},
  except: {},
  periods: [],
  bounds: [],
});

type Holding<Key extends string> = Extract<Tag, Record<Key, unknown>>;

export function holds<Key extends string>(tag: Tag | undefined, key: Key): tag is Holding<Key> {
  return typeof tag === "object" && key in tag;
}

export const isOf = (mark: Tag | undefined, family: keyof Families) =>
  typeof mark === "string" && mark.startsWith(`${family}:`);
