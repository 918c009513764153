import { union, uniqBy } from "es-toolkit/array";
import { hasCondition, isDuty, type Measure, type State } from "../query";
import type { Desk } from "./desk";
import { countIn, tallyOf, type Entry, type Tally } from "./entry";
import { gather } from "./gather";
import { isDegrees } from "./steps";

const EXAMPLES = 8;

const isOfOneDay = ({ subject, range }: Measure) => isDuty(subject) && range.from === range.to;

/** "Did they pass their last inspection?" is about that inspection either way. */
export function askedAbout({ entries, matching, all }: Tally, measure: Measure): Entry[] {
  const isEitherWay =
    measure.subject === "items"
      ? hasCondition(measure.conditions, "failed", true)
      : isOfOneDay(measure) || measure.latestEach;
  return isEitherWay && all <= EXAMPLES ? entries : matching;
}

function worthShowing(tally: Tally, measure: Measure): Entry[] {
  const few = (state: State) =>
    countIn(tally.entries, state) <= EXAMPLES
      ? tally.entries.filter(({ states }) => states[state])
      : [];
  return union(
    tally.hits <= EXAMPLES ? askedAbout(tally, measure) : [],
    isOfOneDay(measure) ? few("overdue") : isDegrees(measure) ? few("flagged") : [],
  ).filter(({ count }) => count > 0);
}

/** The records behind a small figure. A rollup only counts them, so its days are read in full. */
export async function examplesOf(tally: Tally, measure: Measure, desk: Desk): Promise<Entry[]> {
  const wanted = worthShowing(tally, measure);
  if (wanted.every(({ record }) => record)) return wanted;
  // A few timings are only a sample, where a few flags or missed checks are the news.
  if (measure.subject === "timings") return [];
  const days = await Promise.all(
    uniqBy(wanted, ({ storeId, date }) => storeId + date).map(({ storeId, date }) =>
      gather(
        {
          ...{ ...measure, form: "records", sort: "at", first: "highest" },
          facets: { ...measure.facets, store: [[storeId]] },
          range: { from: date, to: date },
        },
        desk,
      ),
    ),
  );
  const { entries, matching } = tallyOf(
    days.flatMap((day) => day.entries),
    measure,
  );
  return worthShowing({ ...tally, entries, matching }, measure);
}
