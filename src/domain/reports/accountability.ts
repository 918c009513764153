import { groupBy, orderBy } from "es-toolkit/array";
import { sum, sumBy } from "es-toolkit/math";
import { isOverdue } from "../action";
import type { ActionTally } from "./dayEntry";
import { shareOf } from "./figures";
import { forBoth, type Compared } from "./period";
import type { OpenAction, Report } from "./report";

/** What became of the actions raised in a period. */
export interface FollowThrough {
  assigned: number;
  acknowledged: number;
  acknowledgedPct: number | null;
  done: number;
  meanMsToDone: number | null;
}

export interface PersonReport {
  userId: string;
  /** As they stand now, whatever the range. Soonest due first. */
  openActions: OpenAction[];
  overdueActions: OpenAction[];
  /** Of their open actions, since each was raised. */
  oldestAgeMs: number | null;
  meanAgeMs: number | null;
  followThrough: Compared<FollowThrough>;
}

const meanOf = (total: number, count: number) => (count === 0 ? null : Math.round(total / count));

function followThroughOf(tallies: readonly ActionTally[] = []): FollowThrough {
  const total = (field: Exclude<keyof ActionTally, "userId">) =>
    sumBy(tallies, (tally) => tally[field]);
  const [assigned, acknowledged, done] = [total("assigned"), total("acknowledged"), total("done")];
  return {
    assigned,
    acknowledged,
    acknowledgedPct: shareOf(acknowledged, assigned),
    done,
    meanMsToDone: meanOf(total("msToDone"), done),
  };
}

/** Everyone with an open action or one raised in the range: most overdue first, then most open. */
export function accountabilityOf({ days, openActions: open, now }: Report): PersonReport[] {
  const openOf = groupBy(open, (action) => action.assigneeId);
  const raised = forBoth(days, (each) => {
    const tallies = each.flatMap((day) => day.actions);
    return groupBy(tallies, (tally) => tally.userId);
  });
  const userIds = Object.keys({ ...openOf, ...raised.current }).sort();
  const people = userIds.map((userId): PersonReport => {
    const openActions = openOf[userId] ?? [];
    const ages = openActions.map((action) => Math.max(0, now - action.createdAt));
    return {
      userId,
      openActions,
      overdueActions: openActions.filter((action) => isOverdue(action, now)),
      oldestAgeMs: ages.length === 0 ? null : ages.reduce((a, b) => Math.max(a, b)),
      meanAgeMs: meanOf(sum(ages), ages.length),
      followThrough: forBoth(raised, (tallies) => followThroughOf(tallies[userId])),
    };
  });
  return orderBy(
    people,
    [(person) => person.overdueActions.length, (person) => person.openActions.length],
    ["desc"],
  );
}
