import { groupBy } from "es-toolkit/array";
import type { Problem } from "./readRows";

export const OUTCOMES = ["refused", "added", "changed", "retired", "unchanged"] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** What an import would do with one row, or with an item that Replace leaves out. */
export interface PreviewEntry {
  id: string;
  outcome: Outcome;
  title: string;
  detail: string;
}

export function refusedEntries(problems: readonly Problem[]): PreviewEntry[] {
  return Object.entries(groupBy(problems, ({ line }) => line)).map(([line, causes]) => ({
    id: `line ${line}`,
    outcome: "refused",
    title: `Line ${line}`,
    detail: causes.map(({ message }) => message).join("\n"),
  }));
}

/** Compares a record's facts, as people read them, with what they were. New ones have no `before`. */
export function comparedEntry(
  id: string,
  title: string,
  facts: readonly string[],
  before: readonly string[] | undefined,
): PreviewEntry {
  const entry = { id, title, detail: facts.filter((fact) => fact !== title).join(" · ") };
  if (!before) return { ...entry, outcome: "added" };
  const changes = facts.flatMap((fact, at) =>
    fact === before[at] ? [] : `${before[at]} → ${fact}`,
  );
  if (changes.length === 0) return { ...entry, outcome: "unchanged" };
  return { ...entry, outcome: "changed", detail: changes.join("\n") };
}
