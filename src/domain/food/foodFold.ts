import { sortBy, uniqBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import { MINUTE } from "../calendar";
import { checkReading, type TemperatureLimits } from "../temperature";
import type { CoolingTerms } from "./foodLimits";
import {
  atLeast,
  atMost,
  MOST_READINGS,
  rangeOf,
  standingFoodReadings,
  type FoodLog,
  type FoodReading,
  type FoodTarget,
  type LoggedReading,
} from "./foodLog";

type Verdict = Pick<FoodLog, "status" | "target">;
type Unjudged = Omit<FoodLog, keyof Verdict>;

function meets({ enteredValue, enteredUnit }: LoggedReading, range: TemperatureLimits): boolean {
  return enteredValue !== null && !checkReading(enteredValue, enteredUnit, range).outOfRange;
}

function judgeCheck(log: Unjudged): Verdict {
  const reading = standingFoodReadings(log.readings)[0] ?? log.readings[0];
  return {
    status: meets(reading, rangeOf(log)) ? "passed" : "missed",
    target: { stage: "check", limitC: log.limitC, at: reading.at },
  };
}

function judgeBatch({ startedAt, limitC, readings }: Unjudged, terms: CoolingTerms): Verdict {
  let lastHotAt = startedAt - terms.elapsedMinutes * MINUTE;
  let stillHot = true;
  let halfway = false;
  const target = (): FoodTarget =>
    halfway
      ? { stage: "final", limitC, at: lastHotAt + terms.finalMinutes * MINUTE }
      : { stage: "first", limitC: terms.firstC, at: lastHotAt + terms.firstMinutes * MINUTE };

  for (const reading of standingFoodReadings(readings)) {
    const { at } = reading.original;
    if (at > target().at) return { status: "missed", target: target() };
    if (reading.enteredValue === null) return { status: "ended", target: target() };
    // Food that has once cooled cannot win its time back by warming up.
    stillHot &&= meets(reading, atLeast(terms.fromC));
    if (stillHot) lastHotAt = Math.max(lastHotAt, at);
    halfway ||= meets(reading, atMost(terms.firstC));
    if (meets(reading, atMost(limitC))) return { status: "passed", target: target() };
  }
  return { status: "cooling", target: target() };
}

const logged = (reading: LoggedReading): LoggedReading =>
  pick(reading, ["id", "userId", "at", "enteredValue", "enteredUnit", "note", "correctsId"]);

/**
 * Folds the readings of one check or batch, whatever their order and repeats, over the server's copy
 * if there is one. Null without its first reading. It knows nothing of the time: see foodLogAt.
 */
export function foldFoodLog(received: readonly FoodReading[], stored?: FoodLog): FoodLog | null {
  const subject = stored ?? received.find(({ id, logId }) => id === logId);
  if (!subject) return null;
  const { id, orgId, storeId, date, food, kind, limitC } = subject;
  const first = "readings" in subject ? subject.readings[0] : logged(subject);
  const belonging = received.filter(
    (each) => each.logId === id && each.orgId === orgId && each.storeId === storeId,
  );
  const all = uniqBy([...(stored?.readings ?? []), ...belonging.map(logged)], (each) => each.id);
  if (all.length === stored?.readings.length) return stored;

  const others = all.filter((each) => each.id !== id);
  const later = sortBy(others, ["at", "id"]).slice(0, MOST_READINGS - 1);
  // The latest correction of the first reading says afresh when the clock began.
  const restartId = later.findLast((each) => each.correctsId === id)?.id;
  const restart = belonging.find((each) => each.id === restartId)?.cooling;
  const cooling = subject.cooling && {
    ...subject.cooling,
    elapsedMinutes: (restart ?? subject.cooling).elapsedMinutes,
  };
  const log: Unjudged = {
    id,
    orgId,
    storeId,
    date,
    food,
    kind,
    limitC,
    cooling,
    ...(stored?.withdrawn && { withdrawn: stored.withdrawn }),
    userId: first.userId,
    startedAt: first.at,
    readings: [first, ...later],
  };
  return { ...log, ...(cooling ? judgeBatch(log, cooling) : judgeCheck(log)) };
}

export function hasRunOut({ status, target }: FoodLog, now: number): boolean {
  return status === "cooling" && now > target.at;
}

/** A deadline that passes with no reading is a miss. */
export function foodLogAt(log: FoodLog, now: number): FoodLog {
  return hasRunOut(log, now) ? { ...log, status: "missed" } : log;
}
