import { groupBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { dutyStatus, type Duty } from "../dueLogs";

type Deadline = Pick<Duty, "dueAt" | "missedAt"> & { count: number };

/** A day's checks or checklists. Those that can still be done keep their deadlines. */
export interface DutyTally {
  onTime: number;
  doneLate: number;
  missed: number;
  waiting: Deadline[];
}

export interface DutyCounts {
  /** Done, or past its deadline: the sum of the other four. */
  due: number;
  onTime: number;
  doneLate: number;
  /** Past its deadline and not done, though it still can be. */
  late: number;
  missed: number;
}

function statusAt({ dueAt, missedAt }: Deadline, now: number) {
  return dutyStatus({ opensAt: dueAt, dueAt, missedAt, doneAt: null }, now);
}

/** Turns the deadlines that have run out into a count. */
export function settleTally(tally: DutyTally, now: number): DutyTally {
  const isMissed = (deadline: Deadline) => statusAt(deadline, now) === "missed";
  return {
    ...tally,
    missed: tally.missed + sumBy(tally.waiting.filter(isMissed), ({ count }) => count),
    waiting: tally.waiting.filter((deadline) => !isMissed(deadline)),
  };
}

export function tallyDuties(duties: readonly Duty[]): DutyTally {
  const undone = duties.filter((duty) => duty.doneAt === null);
  const onTime = duties.filter((duty) => dutyStatus(duty, Infinity) === "done").length;
  const byDeadline = groupBy(undone, ({ dueAt, missedAt }) => `${dueAt} ${missedAt}`);
  return {
    onTime,
    doneLate: duties.length - undone.length - onTime,
    missed: 0,
    waiting: Object.values(byDeadline).flatMap(([first, ...rest]) =>
      first ? { dueAt: first.dueAt, missedAt: first.missedAt, count: 1 + rest.length } : [],
    ),
  };
}

export function countDuties(tallies: readonly DutyTally[], now: number): DutyCounts {
  const counts = { onTime: 0, doneLate: 0, late: 0, missed: 0 };
  for (const tally of tallies) {
    counts.onTime += tally.onTime;
    counts.doneLate += tally.doneLate;
    counts.missed += tally.missed;
    for (const deadline of tally.waiting) {
      const status = statusAt(deadline, now);
      if (status === "late" || status === "missed") counts[status] += deadline.count;
    }
  }
  return { ...counts, due: counts.onTime + counts.doneLate + counts.late + counts.missed };
}

/** Past its deadline and still not done. */
export function undoneCount({ late, missed }: DutyCounts): number {
  return late + missed;
}
