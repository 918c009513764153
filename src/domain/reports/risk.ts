import { orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { dateText } from "../calendar";
import type { Grade } from "../scoring";
import { counted, durationText, grouped } from "../wording";
import { undoneCount } from "./dutyTally";
import type { Figures } from "./figures";
import { forBoth } from "./period";
import type { Report, StoreReport } from "./report";

export type RiskKind =
  | "nothingLogged"
  | "lowGrade"
  | "criticalFails"
  | "overdueActions"
  | "flags"
  | "missedChecks"
  | "overdueChecklists";

export interface RiskReason {
  kind: RiskKind;
  text: string;
  /** `before` is null for what is only known as it stands now. */
  count: { current: number; before: number | null };
  points: number;
}

export interface StoreAtRisk extends StoreReport {
  points: number;
  level: "high" | "medium" | "low";
  /** Weightiest first. */
  reasons: RiskReason[];
}

const GRADE_POINTS: Record<Grade, number> = { A: 0, B: 0, C: 15, D: 30, F: 40 };
const HIGH_FROM = 50;
const MEDIUM_FROM = 20;

function loggedNothing({ readings, checks, checklists }: Figures): boolean {
  const done = readings + checklists.onTime + checklists.doneLate;
  return done === 0 && checks.missed + undoneCount(checklists) > 0;
}

/** Points are capped, or go by share, so that a long range or a large store drowns out nothing. */
function reasonsFor({ figures, latest, overdueActions }: StoreReport, now: number): RiskReason[] {
  const { criticalFails, flags, checks, checklists } = figures.current;
  const byShare = (most: number, count: number, due: number) =>
    due && Math.ceil((most * count) / due);
  const overdue = overdueActions.length;
  const longest = durationText(now - (overdueActions[0]?.dueAt ?? now));
  const reasons: RiskReason[] = [
    {
      kind: "nothingLogged",
      text: "No reading taken and no checklist finished",
      count: forBoth(figures, (each) => Number(loggedNothing(each))),
      points: loggedNothing(figures.current) ? HIGH_FROM : 0,
    },
    {
      kind: "lowGrade",
      text: latest ? `Latest grade ${latest.grade}, on ${dateText(latest.date)}` : "",
      count: { current: 1, before: null },
      points: latest ? GRADE_POINTS[latest.grade] : 0,
    },
    {
      kind: "criticalFails",
      text: `${counted(criticalFails, "inspection")} with a critical fail`,
      count: forBoth(figures, (each) => each.criticalFails),
      points: Math.min(45, 15 * criticalFails),
    },
    {
      kind: "overdueActions",
      text: `${counted(overdue, "action")} overdue by ${overdue > 1 ? "up to " : ""}${longest}`,
      count: { current: overdue, before: null },
      points: Math.min(30, 5 * overdue),
    },
    {
      kind: "flags",
      text: `${counted(flags, "reading")} out of range`,
      count: forBoth(figures, (each) => each.flags),
      points: Math.min(30, 3 * flags),
    },
    {
      kind: "missedChecks",
      text: `${grouped(checks.missed)} of ${counted(checks.due, "temperature check")} missed`,
      count: forBoth(figures, (each) => each.checks.missed),
      points: byShare(50, checks.missed, checks.due),
    },
    {
      kind: "overdueChecklists",
      text: `${grouped(undoneCount(checklists))} of ${counted(checklists.due, "checklist")} overdue`,
      count: forBoth(figures, (each) => undoneCount(each.checklists)),
      points: byShare(30, undoneCount(checklists), checklists.due),
    },
  ];
  const found = reasons.filter((reason) => reason.points > 0);
  return orderBy(found, ["points"], ["desc"]);
}

function levelOf(points: number): StoreAtRisk["level"] {
  if (points >= HIGH_FROM) return "high";
  return points >= MEDIUM_FROM ? "medium" : "low";
}

/** The active stores that have any reason for concern: worst first, then by name. */
export function risksOf({ stores, now }: Report): StoreAtRisk[] {
  const atRisk = stores.flatMap((each) => {
    const reasons = each.store.archived ? [] : reasonsFor(each, now);
    const points = sumBy(reasons, (reason) => reason.points);
    return points > 0 ? { ...each, reasons, points, level: levelOf(points) } : [];
  });
  return orderBy(atRisk, ["points"], ["desc"]);
}
