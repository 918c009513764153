import { groupBy, orderBy, uniqBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import type { DayEntry } from "./dayEntry";
import { shareOf } from "./figures";
import { subjectKey, type FixTally } from "./fixTally";
import { forBoth, type Compared } from "./period";
import { daysOf, type Report } from "./report";

export interface HoldRate {
  held: number;
  cameBack: number;
  heldPct: number | null;
}

function rateOf(tallies: readonly FixTally[] = []): HoldRate {
  const held = sumBy(tallies, (tally) => tally.held);
  const cameBack = sumBy(tallies, (tally) => tally.cameBack);
  return { held, cameBack, heldPct: shareOf(held, held + cameBack) };
}

const talliesOf = (days: readonly DayEntry[]) => days.flatMap((day) => day.fixes);

export const holdRateOf = (days: readonly DayEntry[]) => rateOf(talliesOf(days));

/** Those with a verdict in the range: the most that came back first, then the lowest rate. */
function worstFirst<Row extends { rate: Compared<HoldRate> }>(rows: Row[]): Row[] {
  return orderBy(
    rows.filter(({ rate }) => rate.current.heldPct !== null),
    [({ rate }) => rate.current.cameBack, ({ rate }) => rate.current.heldPct],
    ["desc", "asc"],
  );
}

export function holdRatesByStore({ stores }: Report) {
  return worstFirst(stores.map((each) => ({ ...each, rate: forBoth(each.days, holdRateOf) })));
}

export function holdRatesBySubject({ days }: Report) {
  const tallies = forBoth(days, talliesOf);
  const groups = forBoth(tallies, (each) => groupBy(each, subjectKey));
  return worstFirst(
    uniqBy(tallies.current, subjectKey).map(({ kind, subject }) => ({
      kind,
      subject,
      rate: forBoth(groups, (each) => rateOf(each[subjectKey({ kind, subject })])),
    })),
  );
}

/** What came back in the range, in one store or in all. Newest first. */
export function cameBackIn(report: Report, storeId?: string) {
  const found = daysOf(report, storeId).current.flatMap((day) =>
    day.fixes
      .filter((tally) => tally.cameBack > 0)
      .map((tally) => ({ ...tally, storeId: day.storeId, date: day.date })),
  );
  return orderBy(found, ["date"], ["desc"]);
}
