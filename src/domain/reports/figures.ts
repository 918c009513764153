import { sumBy } from "es-toolkit/math";
import { percentOf } from "../scoring";
import type { Category } from "../template";
import { figuresOfTotals } from "../timing";
import type { DayEntry, ScoredInspection, TimingTally } from "./dayEntry";
import { countDuties, type DutyCounts } from "./dutyTally";

export interface SpeedFigures {
  count: number;
  averageSeconds: number;
  withinTargetPct: number;
}

/** A store's or the chain's figures for one period. Null means that there is nothing to go by. */
export interface Figures {
  inspections: number;
  scorePct: number | null;
  criticalFails: number;
  readings: number;
  flags: number;
  checks: DutyCounts;
  checklists: DutyCounts;
  logsOnTimePct: number | null;
  speed: SpeedFigures | null;
}

export function shareOf(part: number, whole: number): number | null {
  return whole === 0 ? null : percentOf(part, whole);
}

export function scoreIn(inspection: ScoredInspection, category?: Category): number | undefined {
  return category ? inspection.categoryPcts[category] : inspection.scorePct;
}

export function meanScore(inspections: readonly ScoredInspection[], category?: Category) {
  const scores = inspections.flatMap((inspection) => scoreIn(inspection, category) ?? []);
  // Whole tenths add up exactly, so the order of the inspections cannot tip the rounding.
  const tenths = sumBy(scores, (score) => Math.round(score * 10));
  return scores.length === 0 ? null : Math.round(tenths / scores.length) / 10;
}

export function speedOf(tallies: readonly TimingTally[]): SpeedFigures | null {
  return figuresOfTotals({
    count: sumBy(tallies, (tally) => tally.count),
    seconds: sumBy(tallies, (tally) => tally.seconds),
    withinTarget: sumBy(tallies, (tally) => tally.withinTarget),
  });
}

export function figuresOf(days: readonly DayEntry[], now: number): Figures {
  const inspections = days.flatMap((day) => day.inspections);
  const count = (duties: "checks" | "checklists") =>
    countDuties(
      days.map((day) => day[duties]),
      now,
    );
  const checks = count("checks");
  const checklists = count("checklists");
  return {
    inspections: inspections.length,
    scorePct: meanScore(inspections),
    criticalFails: inspections.filter((inspection) => inspection.criticalFail).length,
    readings: sumBy(days, (day) => day.readings),
    flags: sumBy(days, (day) => day.flags),
    checks,
    checklists,
    logsOnTimePct: shareOf(checks.onTime + checklists.onTime, checks.due + checklists.due),
    speed: speedOf(days.flatMap((day) => day.timings)),
  };
}
