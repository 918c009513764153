import { compact } from "es-toolkit/array";
import type { Fact, FactSection } from "../../coach/fact";
import { say } from "../../coach/phrase";
import type { DateRange } from "../../reports/period";
import { grouped } from "../../wording";
import type { Facets, Measure, RecordQuery } from "../query";
import type { Entry } from "./entry";
import { remark } from "./figureText";

export const LONGEST_LIST = 20;

export interface Answer {
  sections: FactSection[];
  /** The dates that it used. None, for things as they stand now. */
  ranges: DateRange[];
  /** What it singled out. */
  focus?: Facets;
  /** The stores, people or things that it lists, in order. */
  listed?: Facets[];
  /** The one record that it came down to. */
  record?: RecordQuery;
}

/** How to find these entries' record again, if they are all of one. */
export function onlyRecord(entries: Entry[], { subject, frame }: Measure): RecordQuery | undefined {
  const [first] = entries;
  if (!first?.record || subject === "fixes" || subject === "signals") return;
  const { id, storeId, date, record } = first;
  if (entries.some((each) => each.id !== id || each.record?.at !== record.at)) return;
  return {
    ...{ form: "record", id, at: record.at, stat: "count", conditions: [], bounds: [], frame },
    ...{ facets: { store: [[storeId]] }, except: {}, range: { from: date, to: date } },
    subject: subject === "items" ? "inspections" : subject,
  };
}

type Maybe = Fact | false | null | undefined;

export const paragraph = (...facts: Maybe[]): FactSection => ({
  layout: "paragraph",
  facts: compact(facts),
});

/** The first of some things, and how many were left off. */
export function listOfFirst<Thing>(
  things: readonly Thing[],
  toFact: (thing: Thing) => Fact,
  {
    most = LONGEST_LIST,
    layout = "bullets",
    heading,
  }: { most?: number; layout?: FactSection["layout"]; heading?: string } = {},
): FactSection[] {
  const more = things.length - most;
  return [
    { heading, layout, facts: things.slice(0, most).map(toFact) },
    paragraph(more > 0 && remark(say`And ${grouped(more)} more.`)),
  ];
}
