import { sortBy } from "es-toolkit/array";
import type { Action } from "../action";

/** Equipment goes by name, so that every store's walk-in cooler makes one row. */
export interface FixSubject {
  kind: "item" | "equipment";
  /** The item's id, or the equipment's name. */
  subject: string;
}

/** The verdicts that one day brought on the fixes of one thing. */
export interface FixTally extends FixSubject {
  held: number;
  cameBack: number;
}

export const subjectKey = ({ kind, subject }: FixSubject) => `${kind} ${subject}`;

export function tallyFixes(actions: readonly Action[]): FixTally[] {
  const tallies = new Map<string, FixTally>();
  for (const { hold, sourceType } of actions) {
    if (!hold) continue;
    const kind = sourceType === "answer" ? "item" : "equipment";
    const blank: FixTally = { kind, subject: hold.subject, held: 0, cameBack: 0 };
    const tally = tallies.get(subjectKey(blank)) ?? blank;
    tally[hold.verdict] += 1;
    tallies.set(subjectKey(tally), tally);
  }
  return sortBy([...tallies.values()], [subjectKey]);
}

/** Whatever is left out narrows nothing. */
export interface FixFilter {
  kind: "fixes" | "fixesCameBack";
  item?: string;
  equipment?: string;
}

export function countFixes(tallies: readonly FixTally[], filter: FixFilter): number {
  const narrowed = filter.item ?? filter.equipment;
  return tallies
    .filter(({ kind, subject }) => !narrowed || filter[kind] === subject)
    .reduce((sum, { held, cameBack }) => sum + cameBack + (filter.kind === "fixes" ? held : 0), 0);
}
