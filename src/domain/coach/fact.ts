import { orderBy } from "es-toolkit/array";
import type { Phrase } from "./phrase";

/** One thing that the records show. */
export interface Fact {
  /** What it is about, such as "score", "flags" or "failedItem". */
  kind: string;
  /** The claim, with each figure linked to its records. */
  says: Phrase;
  /** What to do about it. */
  advice?: Phrase;
  /** The riskiest of a section come first. Equals keep their order. */
  risk?: number;
  /** Its number in a numbered list, where equals share one. Left out, its place in the list. */
  rank?: number;
  /** The numbers in the claim, as the reports give them. */
  figures: Record<string, number | null>;
  /** The records that it rests on: for a count over days, their rollups. */
  recordIds: string[];
}

export interface FactSection {
  heading?: string;
  layout: "paragraph" | "bullets" | "numbered";
  facts: Fact[];
  /** How many of the facts are worth the reader's time. */
  most?: number;
}

/** All that a writer is told. */
export interface Briefing {
  sections: FactSection[];
}

/** The sections that have something to say, each cut down to its riskiest facts. */
export function rankedSections({ sections }: Briefing): FactSection[] {
  return sections
    .filter(({ facts }) => facts.length > 0)
    .map((section) => ({
      ...section,
      facts: orderBy(section.facts, [(fact) => fact.risk ?? 0], ["desc"]).slice(0, section.most),
    }));
}
