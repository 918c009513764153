import { toCelsius, type Unit } from "../../temperature";
import { notFollowed } from "../declined";
import type { Bound, Stat, Subject } from "../query";
import type { SaidBound } from "../reading/meaning";
import type { Clues } from "./clues";

/** A threshold in the terms of the subject's own amounts. Null if it cannot be one. */
function onAmount({ is, value, unit }: SaidBound, subject: Subject, preferred: Unit): Bound | null {
  if (value === null) return null;
  if (subject === "inspections") return !unit || unit === "percent" ? { is, value } : null;
  if (subject === "timings")
    return unit === "seconds" || (!unit && value >= 30) ? { is, value } : null;
  if (subject === "actions") return unit === "ms" ? { is, value } : null;
  if (subject !== "readings") return null;
  if (unit === "F" || unit === "C") return { is, value: toCelsius(value, unit) };
  return !unit || unit === "degrees" ? { is, value: toCelsius(value, preferred) } : null;
}

/** "Stores below 80" tests each store's average, and "inspections below 80" each record. */
export function thresholds(subject: Subject, clues: Clues, unit: Unit) {
  const isGrouped =
    (clues.hasAny("by") || clues.has("ask:who")) && !clues.has("each", "order:most", "order:least");
  const isOfRecords =
    clues.has("noun:inspection", "noun:timing", "single", "ever", "any", "none", "stat:count") ||
    subject === "readings" ||
    subject === "actions";
  const onMeans = isGrouped && (clues.has("stat:mean") || !isOfRecords);
  const found: { bounds: Bound[]; having: Bound[]; stat?: Stat } = { bounds: [], having: [] };
  for (const said of clues.takePart("bounds")) {
    const bound = onAmount(said, subject, unit);
    if (bound && !onMeans) {
      found.bounds.push(bound);
      continue;
    }
    found.having.push(bound ?? { is: said.is, value: said.value });
    if (bound) found.stat = "mean";
    else if (said.unit === "percent") found.stat = "rate";
    else if (said.unit === "records") found.stat = "count";
    else if (said.value !== null) notFollowed();
  }
  return found;
}
