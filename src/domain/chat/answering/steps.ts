import { changeOf, type Compared } from "../../reports/period";
import { degreesText, fromCelsius } from "../../temperature";
import { betterEnd, isTested, type Measure } from "../query";
import type { Desk } from "./desk";
import type { Tally } from "./entry";
import { valueText } from "./figureText";

export const isDegrees = ({ subject, stat }: Measure) => subject === "readings" && stat === "mean";

/** Between the figures as they are shown. Null if either period has none. */
export function stepOf(
  { current, before }: Compared<Tally>,
  measure: Measure,
  desk: Desk,
): number | null {
  const shown = ({ value }: Tally) =>
    value !== null && isDegrees(measure) ? fromCelsius(value, desk.sources.unit) : value;
  return changeOf({ current: shown(current), before: shown(before) });
}

export function stepSize(step: number, measure: Measure, desk: Desk): string {
  const size = Math.abs(step);
  return isDegrees(measure)
    ? degreesText(size, desk.sources.unit)
    : valueText(size, measure, desk).replace("%", " points");
}

export function stepText(tallies: Compared<Tally>, measure: Measure, desk: Desk): string {
  const step = stepOf(tallies, measure, desk);
  if (!step) return step === null ? "nothing to compare" : "no change";
  const better = betterEnd(measure);
  const [rate, rateBefore] = [tallies.current.rate, tallies.before.rate];
  const shareAgrees = rate != null && rateBefore != null && (rate - rateBefore) * step > 0;
  // A count also moves with the number of records, so it is better or worse only if its share is.
  const isJudged = better && (measure.stat !== "count" || (isTested(measure) && shareAgrees));
  const verdict = (step > 0 ? "highest" : "lowest") === better ? "better" : "worse";
  return `${step > 0 ? "up" : "down"} ${stepSize(step, measure, desk)}${isJudged ? `, which is ${verdict}` : ""}`;
}
