import { sortBy } from "es-toolkit/array";
import { NO_VERDICT, type Action, type Verdict } from "./action";
import { DAY, localDate } from "./calendar";
import type { Inspection } from "./inspection";
import type { Store } from "./store";
import { standingReadings, type TempLog } from "./tempLog";

/** How long after it is verified a fix can be judged, by what its action came from. */
export const WATCHED_FOR = { answer: 366 * DAY, templog: 7 * DAY };

/** A verified action that later records can speak to. */
export type Fix = Action & {
  sourceType: keyof typeof WATCHED_FOR;
  subjectId: string;
  verifiedAt: number;
};

export function isFix(action: Action): action is Fix {
  return action.status === "verified" && action.sourceType in WATCHED_FOR && !!action.verifiedAt;
}

export const watchEndsAt = (fix: Fix) => fix.verifiedAt + WATCHED_FOR[fix.sourceType];

/** Records of other stores are ignored. */
export interface Evidence {
  store: Pick<Store, "timezone">;
  inspections: readonly Inspection[];
  /** From the day of the flag itself, which may have been corrected. */
  tempLogs: readonly TempLog[];
}

function byNextInspection(fix: Fix, { inspections }: Evidence): Verdict {
  const { subjectId: subject } = fix;
  // One that was begun earlier may hold an answer from before the fix.
  const answering = inspections.filter(
    ({ id, storeId, startedAt, failedItemIds, passedItemIds }) =>
      storeId === fix.storeId &&
      id !== fix.inspectionId &&
      startedAt > fix.verifiedAt &&
      startedAt <= watchEndsAt(fix) &&
      (failedItemIds?.includes(subject) || passedItemIds?.includes(subject)),
  );
  const [next] = sortBy(answering, ["submittedAt", "id"]);
  if (!next) return NO_VERDICT;
  const verdict = next.failedItemIds?.includes(subject) ? "cameBack" : "held";
  return { hold: { verdict, subject, evidenceId: next.id, readings: 0 }, holdDate: next.date };
}

function byWeekOfReadings(fix: Fix, { store, tempLogs }: Evidence, now: number): Verdict {
  const readings = standingReadings(
    tempLogs.filter((log) => log.equipmentId === fix.subjectId && log.storeId === fix.storeId),
  );
  const source = readings.find((each) =>
    [each, ...each.replaced].some(({ id }) => id === fix.sourceId),
  );
  // The flag was a slip of the finger, so there was nothing to fix.
  if (source && !source.outOfRange) return NO_VERDICT;

  const endsAt = watchEndsAt(fix);
  const week = readings.filter(
    ({ takenAt, readingC }) => readingC !== null && takenAt > fix.verifiedAt && takenAt <= endsAt,
  );
  const flag = week.find((reading) => reading.outOfRange);
  const deciding = flag ?? (now > endsAt ? week.at(-1) : undefined);
  if (!deciding) return NO_VERDICT;
  return {
    hold: {
      verdict: flag ? "cameBack" : "held",
      subject: deciding.equipmentName,
      evidenceId: deciding.id,
      readings: week.indexOf(deciding) + 1,
    },
    holdDate: flag?.date ?? localDate(endsAt, store.timezone),
  };
}

/** Whether a fix held. It goes by when records were made, never by when they arrived. */
export function judgeFix(action: Action, evidence: Evidence, now: number): Verdict {
  if (!isFix(action)) return NO_VERDICT;
  return action.sourceType === "answer"
    ? byNextInspection(action, evidence)
    : byWeekOfReadings(action, evidence, now);
}
