import { orderBy } from "es-toolkit/array";
import type { Action } from "../action";
import type { Inspection, InspectionOutcome } from "../inspection";
import type { Question } from "../template";

/** How far back the coach looks for a repeat, the latest visit included. */
export const VISITS_COMPARED = 4;

export type Visit = Inspection & InspectionOutcome;

/** A store's latest inspections. */
export interface RecentVisits {
  /** Newest first. */
  visits: Visit[];
  /** As the newest one asked them. */
  items: readonly Question[];
  /** The fixes that the newest one found undone. */
  cameBack: readonly Action[];
}

export interface Failure {
  item: Question;
  /** Newest first. */
  failedIn: Visit[];
  /** The earlier fix, if this is one that did not hold. */
  undoneFix: Action | undefined;
  risk: number;
}

/** What the latest visit failed: critical items, fixes that came back, repeats, then by weight. */
export function failuresOf({ visits, items, cameBack }: RecentVisits): Failure[] {
  const failures = items
    .filter(({ id }) => visits[0]?.failedItemIds.includes(id))
    .map((item) => {
      const failedIn = visits.filter((visit) => visit.failedItemIds.includes(item.id));
      const undoneFix = cameBack.find(({ subjectId }) => subjectId === item.id);
      const risk =
        (item.critical ? 100 : 0) + (undoneFix ? 50 : 0) + 10 * failedIn.length + item.weight;
      return { item, failedIn, undoneFix, risk };
    });
  return orderBy(failures, ["risk"], ["desc"]);
}

/** "3 of the last 4 visits" */
export function repeatText({ failedIn }: Failure, visits: readonly Visit[]): string {
  const share = failedIn.length === visits.length ? "each" : failedIn.length;
  return `${share} of the last ${visits.length} visits`;
}
