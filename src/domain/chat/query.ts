import type { Role } from "../people";
import type { DateRange } from "../reports/period";

export type Subject =
  | "inspections"
  | "items"
  | "timings"
  | "checks"
  | "readings"
  | "checklists"
  | "logs"
  | "actions"
  | "food"
  | "fixes"
  | "signals";

/**
 * "equipment" is a name that many stores share, and "piece" is one store's own. "food" is a kind of
 * check. "dish" is some words of a food's name, and "title" some of an action's.
 */
export type Dimension =
  | "store"
  | "person"
  | "category"
  | "item"
  | "grade"
  | "equipment"
  | "piece"
  | "round"
  | "checklist"
  | "food"
  | "dish"
  | "title"
  | "signal"
  | "lane"
  | "part"
  | "status"
  | "weekday"
  | "day"
  | "week"
  | "month";

/** One list of values for each thing named: "weekends or Mondays" is [["6", "0"], ["1"]]. */
export type Facets = Partial<Record<Dimension, string[][]>>;

export type State =
  | "failed"
  | "critical"
  | "flagged"
  | "tooWarm"
  | "tooCold"
  | "overTarget"
  | "done"
  | "onTime"
  | "doneLate"
  | "missed"
  | "toDo"
  | "overdue"
  | "acknowledged"
  | "verified"
  | "reopened"
  | "metLimit"
  | "cooling"
  | "cameBack";

export interface Condition<Name = State> {
  state: Name;
  negated?: boolean;
}

export type Comparison = "above" | "at least" | "below" | "at most" | "exactly";

export interface Bound {
  is: Comparison;
  /** In percent, seconds, °C, milliseconds or records. Null for the average. */
  value: number | "target" | null;
}

export type Stat = "count" | "rate" | "mean";
export type Direction = "highest" | "lowest";

export interface Scope {
  facets: Facets;
  except: Facets;
  range: DateRange;
}

/** Which records to look at, which of them count, and the figure to make of them. */
export interface Measure extends Scope {
  subject: Subject;
  stat: Stat;
  conditions: Condition[];
  /** On each record's own score, time or temperature. */
  bounds: Bound[];
  grades?: string[];
  /** Only this many of the latest records of each store, or of each piece of equipment. */
  latestEach?: number;
  /** No dates were given, so the range grows until it holds what was asked for. */
  looksBack?: boolean;
  /** Actions as they stand now, or those that reached a step within the range. */
  frame?: "open" | "unverified" | "raised" | "done" | "verified" | "due";
  /** How an action is timed. */
  clock?: "age" | "lateness" | "toDone";
  /** An action's person is who raised it, not who has it. */
  byRaiser?: boolean;
  /** A part of the day is the morning, afternoon or evening, and not a meal. */
  byClock?: boolean;
  /** Only the signals about these records. */
  signalsIn?: "tempLogs" | "inspections";
  /** "What is overdue?" does not say actions, so logs in this state are counted beside them. */
  orLogs?: "overdue" | "toDo" | "ahead";
}

export interface Grouping {
  by: Dimension;
  first?: Direction;
  most?: number;
  /** On each group's figure. */
  having?: Bound[];
  role?: Role;
  /** The second is asked for. */
  runnerUp?: boolean;
  /** Those whose place among the others is asked for. */
  spotlight?: string[];
}

export interface Listing {
  sort: "at" | "amount";
  first: Direction;
  /** Left out, the question is about them all. */
  most?: number;
  onePer?: Dimension;
  /** With the items that the inspection failed. */
  explained?: boolean;
  /** With what the inspector wrote of each fail. */
  withNotes?: boolean;
}

export interface Movement {
  against: DateRange;
  by?: Dimension;
  /** The way that the groups asked for have moved. */
  way?: Direction;
  most?: number;
  series?: Dimension;
}

export type MeasureQuery = Measure &
  (
    | { form: "figure" | "episodes" }
    | { form: "record"; id: string; at: number }
    | ({ form: "groups" } & Grouping)
    | ({ form: "records" } & Listing)
    | ({ form: "change" } & Movement)
    | { form: "why"; against: DateRange; hasMoved?: boolean; praises?: boolean; versus?: boolean }
  );

export type RecordQuery = Extract<MeasureQuery, { form: "record" }>;

export type StoreQuery = Scope &
  (
    | { form: "overview"; against: DateRange; eachStore: boolean; safetyOnly: boolean }
    | { form: "risk"; first: Direction; most?: number; explained: boolean }
    | { form: "priorities"; most?: number }
    | { form: "staff"; role?: Role }
    | { form: "stores" | "managers" | "targets" | "limits" }
  );

/** A question, with nothing left to interpret. */
export type Query = MeasureQuery | StoreQuery;

export const dimensionsOf = (facets: Facets) => Object.keys(facets) as Dimension[];

export function allows({ facets, except }: Scope, dimension: Dimension, key: string): boolean {
  const names = (values: string[]) => values.includes(key);
  return (facets[dimension]?.some(names) ?? true) && !except[dimension]?.some(names);
}

export const isDuty = (subject: Subject) => ["checks", "checklists", "logs"].includes(subject);

export const isTime = (by?: Dimension) => by === "day" || by === "week" || by === "month";

/** Every record has a store and a date. */
export const OF_EVERY_RECORD: Dimension[] = ["store", "weekday", "day", "week", "month"];

export const hasCondition = (conditions: Condition<string>[], state: State, negated = false) =>
  conditions.some((each) => each.state === state && Boolean(each.negated) === negated);

export function isTested({ conditions, bounds, grades }: Measure): boolean {
  return conditions.length + bounds.length > 0 || grades !== undefined;
}

/** "Priya's last inspection" is one, however many stores she visits. */
export const isOfInspector = ({ subject, facets }: Measure) =>
  subject !== "readings" && facets.person !== undefined && !facets.store;

export function standsNow({ frame }: Pick<Measure, "frame">): boolean {
  return frame === "open" || frame === "unverified";
}

const GOOD_STATES: State[] = ["done", "onTime", "acknowledged", "verified", "metLimit"];

export function isGood({ state, negated = false }: Condition): boolean {
  return GOOD_STATES.includes(state) !== negated;
}

/** Null where neither end is better, as with a temperature. */
export function betterEnd(measure: Measure): Direction | null {
  const { subject, stat, conditions, bounds, grades } = measure;
  if (stat === "mean" && subject === "readings") return null;
  if (stat === "mean") return subject === "inspections" ? "highest" : "lowest";
  if (bounds.length > 0 || grades) return null;
  if (standsNow(measure) || subject === "signals") return "lowest";
  return conditions.every(isGood) ? "highest" : "lowest";
}

export const opposite = (end: Direction): Direction => (end === "highest" ? "lowest" : "highest");
