import { groupBy, orderBy, uniqBy } from "es-toolkit/array";
import { actionIdFor, isOutstanding, isOverdue, type Action } from "../action";
import { dateText, daysBetween, localDate } from "../calendar";
import { answerId } from "../inspection";
import { actionCovering } from "../lastFail";
import { undoneCount } from "../reports/dutyTally";
import type { Report } from "../reports/report";
import type { Store } from "../store";
import { readingText, type StandingReading } from "../tempLog";
import { LANE_NAMES, LANES, secondsText, type Lane } from "../timing";
import { counted, percentText } from "../wording";
import { LANE_ADVICE, RISK_ADVICE } from "./advice";
import { actionPath, inspectionPath, recordsPath } from "./evidence";
import type { Briefing } from "./fact";
import { fixFor } from "./fixes";
import { data, link, say, strong } from "./phrase";
import { TIMINGS_ASKED, type PlanStep } from "./planStep";
import { slowestService } from "./slowestService";
import { failuresOf, repeatText, type RecentVisits } from "./visits";

const FEWEST_STEPS = 3;
const MOST_STEPS = 5;
/** So that one kind of trouble does not fill the plan. */
const MOST_OF_A_KIND = 2;
const VISIT_EVERY_DAYS = 14;

export interface PlanSources extends RecentVisits {
  store: Store;
  today: string;
  /** The store's report on weekBefore(today). */
  report: Report;
  /** Of the same days, oldest first. */
  readings: readonly StandingReading[];
  /** Of the equipment in use. */
  equipmentIds: readonly string[];
  hasClosingLines: boolean;
  /** Those not yet verified, soonest due first, and any others of the recent visits. */
  actions: readonly Action[];
}

/** A risk of 0 marks routine work, which only makes up the number. */
type Candidate = PlanStep & { risk: number };

function rechecks({ readings, equipmentIds }: PlanSources): Candidate[] {
  const flagged = readings.filter(
    (each) => each.outOfRange && equipmentIds.includes(each.equipmentId),
  );
  return Object.values(groupBy(flagged, (each) => each.equipmentId)).flatMap((flags) =>
    flags.slice(-1).map((last) => ({
      title: `Recheck ${last.equipmentName}`,
      why:
        flags.length === 1
          ? `Flagged at ${readingText(last)} on ${dateText(last.date)}.`
          : `Flagged ${flags.length} times in the last 7 days, most recently at ${readingText(last)}.`,
      how: RISK_ADVICE.flags,
      opens: `/reading/${last.equipmentId}`,
      evidence: `/history/${last.equipmentId}`,
      goal: { kind: "inRange", equipmentId: last.equipmentId },
      risk: Math.min(90, 25 * flags.length),
    })),
  );
}

function fixes(sources: PlanSources): Candidate[] {
  const [visit] = sources.visits;
  if (!visit) return [];
  return failuresOf(sources).flatMap((failure) => {
    const { item, failedIn, undoneFix, risk } = failure;
    const ownId = actionIdFor(visit, "answer", answerId(visit.id, item.id));
    const action =
      sources.actions.find(({ id }) => id === ownId) ??
      actionCovering(visit, item.id, sources.actions);
    if (action && !isOutstanding(action)) return [];
    const when =
      failedIn.length > 1 ? repeatText(failure, sources.visits) : `on ${dateText(visit.date)}`;
    return {
      title: `Put right “${item.text}”`,
      why: `${undoneFix ? "It came back after a fix. " : ""}${item.critical ? "Critical, and failed" : "Failed"} ${when}.`,
      how: fixFor(item),
      opens: action ? actionPath(action) : inspectionPath(visit),
      evidence: inspectionPath(visit),
      goal: { kind: "fix", actionId: action?.id ?? ownId, itemId: item.id },
      risk,
    };
  });
}

function followUps({ actions, report: { now }, store }: PlanSources): Candidate[] {
  const dayOf = (at: number) => dateText(localDate(at, store.timezone));
  return actions.flatMap((action): Candidate | [] => {
    const { id: actionId, title, critical, dueAt, doneAt } = action;
    const places = { opens: actionPath(action), evidence: null };
    if (isOverdue(action, now))
      return {
        title: `Close out “${title}”`,
        why: `This action was due on ${dayOf(dueAt)}.`,
        how: "Ask what is in the way. Finish it today, or hand it to someone who can.",
        ...places,
        goal: { kind: "finish", actionId },
        risk: critical ? 70 : 30,
      };
    if (action.status !== "done" || doneAt === null) return [];
    return {
      title: `Check the fix for “${title}”`,
      why: `Finished on ${dayOf(doneAt)}, and waiting for a manager.`,
      how: "Look at it yourself, then verify it or reopen it.",
      ...places,
      goal: { kind: "verify", actionId },
      risk: critical ? 20 : 10,
    };
  });
}

function logging({
  report,
  store,
  today,
  equipmentIds,
  hasClosingLines,
}: PlanSources): Candidate[] {
  const { checks, checklists, readings } = report.figures.current;
  const undone = undoneCount(checklists);
  const behind = (show: "missedChecks" | "overdueChecklists") =>
    recordsPath(report.ranges.current, { show }, store.id);
  const round: Candidate = {
    title: "Take a full temperature round",
    why:
      readings > 0
        ? "No check was missed in the last 7 days. Keep the run going."
        : "A round a few times a day catches a failing unit before food is lost.",
    how: RISK_ADVICE.missedChecks,
    opens: "/logs",
    evidence: null,
    goal: { kind: "round" },
    risk: 0,
    ...(checks.missed > 0 && {
      title: "Make every temperature check today",
      why: `${checks.missed} of ${counted(checks.due, "check")} missed in the last 7 days.`,
      evidence: behind("missedChecks"),
      goal: { kind: "everyCheck" },
      risk: 10 + (70 * checks.missed) / checks.due,
    }),
  };
  const closing: Candidate = {
    title: "Tick off tonight’s close",
    why: "A complete close is what lets tomorrow open on time.",
    how: RISK_ADVICE.overdueChecklists,
    opens: `/stores/${store.id}/checklists/${today}/closing`,
    evidence: null,
    goal: { kind: "checklist", which: "closing" },
    risk: 0,
    ...(undone > 0 && {
      why: `${undone} of ${counted(checklists.due, "checklist")} left unfinished in the last 7 days.`,
      evidence: behind("overdueChecklists"),
      risk: 10 + (50 * undone) / checklists.due,
    }),
  };
  return [...(equipmentIds.length > 0 ? [round] : []), ...(hasClosingLines ? [closing] : [])];
}

const timing = (lane: Lane): Candidate => ({
  title: `Time ${TIMINGS_ASKED} ${LANE_NAMES[lane].toLowerCase()} orders`,
  why: "A few timings in the rush show how long guests really wait.",
  how: LANE_ADVICE[lane],
  opens: "/timers",
  evidence: null,
  goal: { kind: "timings", lane },
  risk: 0,
});

function speed({ report, store }: PlanSources): Candidate[] {
  const slowest = slowestService(report);
  if (!slowest) return [];
  const {
    lane,
    part,
    name,
    risk,
    speed: { averageSeconds, withinTargetPct },
  } = slowest;
  const why = `${name} averaged ${secondsText(averageSeconds)} in the last 7 days, with ${percentText(withinTargetPct)} within target.`;
  const evidence = recordsPath(report.ranges.current, { show: "timings", lane, part }, store.id);
  return [{ ...timing(lane), why, evidence, risk }];
}

function inspecting({ visits: [last], today }: PlanSources): Candidate[] {
  const days = last ? daysBetween(last.date, today) : Infinity;
  if (days < VISIT_EVERY_DAYS) return [];
  return [
    {
      title: last ? "Walk the store again" : "Walk the store for the first time",
      why: last
        ? `The last inspection was ${days} days ago.`
        : "An inspection gives you a first grade, and shows what to fix.",
      how: "Go during a rush, and mark what you see rather than what usually happens.",
      opens: null,
      evidence: last ? inspectionPath(last) : null,
      goal: { kind: "inspection" },
      risk: 35,
    },
  ];
}

const riskiestFirst = (steps: Candidate[]) => orderBy(steps, ["risk"], ["desc"]);

/** Three to five things to do in a store today, riskiest first. */
export function planSteps(sources: PlanSources): PlanStep[] {
  const found = [rechecks, fixes, followUps, inspecting, logging, speed].flatMap((find) =>
    riskiestFirst(find(sources)).slice(0, MOST_OF_A_KIND),
  );
  return uniqBy(riskiestFirst([...found, ...LANES.map(timing)]), ({ goal }) =>
    "actionId" in goal ? goal.actionId : JSON.stringify(goal),
  )
    .filter(({ risk }, index) => index < (risk > 0 ? MOST_STEPS : FEWEST_STEPS))
    .map(({ risk: _risk, ...step }) => step);
}

/** The plan as its note's body. Its words quote users, so they all count as data. */
export function planBriefing(steps: readonly PlanStep[]): Briefing {
  const facts = steps.map(({ title, why, how, evidence, goal }) => ({
    kind: goal.kind,
    says: say`${strong(data(title))}: ${evidence ? link(data(why), evidence) : data(why)}`,
    advice: [how],
    figures: {},
    recordIds: "actionId" in goal ? [goal.actionId] : [],
  }));
  return { sections: [{ layout: "numbered", facts }] };
}
