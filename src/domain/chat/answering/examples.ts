import { orderBy, uniq, uniqBy } from "es-toolkit/array";
import type { Fact } from "../../coach/fact";
import { say, strong } from "../../coach/phrase";
import { hasCondition, isDuty, isGood, type Measure, type State } from "../query";
import type { Desk } from "./desk";
import { countIn, tallyOf, type Entry, type Tally } from "./entry";
import { factOf, fullFigure, remark } from "./figureText";
import { gather } from "./gather";
import { titleOf } from "./labels";
import { isDegrees } from "./steps";

const EXAMPLES = 10;

export const recordFact = ({ id, record }: Entry) => remark(record?.line() ?? [], [id]);
export const newestFirst = (entries: Entry[]) =>
  orderBy(entries, [({ record }) => record?.at], ["desc"]);

export function headline(tally: Tally, measure: Measure, desk: Desk): Fact {
  return factOf(
    say`${strong(titleOf(measure, desk))}: ${fullFigure(tally, measure, desk)}.`,
    measure,
    tally,
  );
}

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
  // "Did the gravy cool in time?" is owed the batch that did not.
  const isMerit = measure.conditions.length > 0 && measure.conditions.every(isGood);
  const misses =
    isMerit && tally.all - tally.hits <= EXAMPLES
      ? tally.entries.filter((entry) => tallyOf([entry], measure).hits < entry.count)
      : [];
  return uniq([
    ...misses,
    ...(tally.hits <= EXAMPLES ? askedAbout(tally, measure) : []),
    ...(isOfOneDay(measure) ? few("overdue") : isDegrees(measure) ? few("flagged") : []),
  ]).filter(({ count }) => count > 0);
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

/** The records that pass a measure's tests, or none if they are many. */
export async function fewMatching(measure: Measure, desk: Desk): Promise<Entry[]> {
  const tally = tallyOf((await gather({ ...measure, form: "figure" }, desk)).entries, measure);
  return tally.hits > EXAMPLES
    ? []
    : tallyOf(await examplesOf(tally, measure, desk), measure).matching;
}
