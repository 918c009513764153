import { fieldProblem, noteProblem, requiredText } from "../fields";
import { checkReading, parseReading, type TemperatureLimits, type Unit } from "../temperature";
import { foldFoodLog, foodLogAt } from "./foodFold";
import { termsFor, type FoodKind, type FoodLimits } from "./foodLimits";
import {
  atLeast,
  awaitsReading,
  isFoodFlag,
  MOST_READINGS,
  type FoodLog,
  type FoodReading,
} from "./foodLog";

const foodField = requiredText("Say what the food is.");

/** A new check or batch, or one more reading of one that has begun. */
export type FoodPurpose =
  { kind: FoodKind; limits: FoodLimits; log?: never } | { log: FoodLog; correctsId: string | null };

export interface FoodEntry {
  food: string;
  /** Null to take a batch out of cooling. */
  typed: string | null;
  unit: Unit;
  note: string;
  elapsedMinutes: number | null;
}

export type FoodStamp = Pick<
  FoodReading,
  "id" | "orgId" | "storeId" | "date" | "deviceAt" | "userId"
>;

/** Outside this, a slip of the finger or the wrong unit is likelier than a real temperature. */
export function plausibleRange(purpose: FoodPurpose): TemperatureLimits {
  const { kind } = purpose.log ?? purpose;
  if (kind === "receiving") return { minC: -30, maxC: 30 };
  if (kind !== "cooling") return { minC: 35, maxC: 110 };
  return { minC: purpose.log ? -5 : 5, maxC: 100 };
}

/** The reading that an entry would make, what would come of it, and what keeps it from being saved. */
export function reviewFoodEntry(purpose: FoodPurpose, entry: FoodEntry, stamp: FoodStamp) {
  const { log } = purpose;
  const { typed, unit, elapsedMinutes } = entry;
  const value = typed === null ? null : parseReading(typed);
  const untyped = typed !== null && value === null;
  const { kind, limitC, cooling } = purpose.log ?? termsFor(purpose.kind, purpose.limits);
  const startsClock = !!cooling && (!purpose.log || purpose.correctsId === purpose.log.id);
  // Its clock started when it was last hot, and only the person can say when that was.
  const begunEarlier =
    startsClock && value !== null && checkReading(value, unit, atLeast(cooling.fromC)).outOfRange;
  const headStart = begunEarlier ? (elapsedMinutes ?? 0) : 0;
  const unnoted: FoodReading = {
    ...stamp,
    kind,
    limitC,
    enteredValue: value,
    enteredUnit: unit,
    note: null,
    logId: log?.id ?? stamp.id,
    food: log?.food ?? entry.food.trim(),
    cooling: startsClock ? { ...cooling, elapsedMinutes: headStart } : cooling,
    correctsId: purpose.log ? purpose.correctsId : null,
    // It has to follow the others, whether this phone's clock is slow or fast.
    at: Math.max(stamp.deviceAt, (log?.readings.at(-1)?.at ?? 0) + 1),
  };
  const folded = untyped ? null : foldFoodLog([unnoted], log);
  const outcome = folded && foodLogAt(folded, unnoted.at);
  const answered = !!log && isFoodFlag(log) && !awaitsReading(log);
  const needsRemedy = !!outcome && isFoodFlag(outcome) && !answered;
  const needsNote = needsRemedy || typed === null || unnoted.correctsId !== null;
  const note = needsNote ? entry.note.trim() : null;
  const problems = {
    food: fieldProblem(foodField, unnoted.food),
    typed: untyped ? "Enter the reading on the keypad." : null,
    elapsed: begunEarlier && elapsedMinutes === null ? "Choose when it began to cool." : null,
    note: note === "" ? "Choose an answer, or write a note." : noteProblem(note ?? ""),
    log:
      log && log.readings.length >= MOST_READINGS
        ? `A check or batch can have up to ${MOST_READINGS} readings.`
        : null,
  };
  const valid = Object.values(problems).every((problem) => problem === null);
  return { reading: { ...unnoted, note }, outcome, begunEarlier, needsRemedy, problems, valid };
}
export type FoodReview = ReturnType<typeof reviewFoodEntry>;
