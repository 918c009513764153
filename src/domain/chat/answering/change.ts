import { maxBy, orderBy } from "es-toolkit/array";
import { daysBetween } from "../../calendar";
import { listed, say, strong } from "../../coach/phrase";
import { rangeText } from "../../reportFilter";
import type { DateRange } from "../../reports/period";
import { counted, grouped } from "../../wording";
import { betterEnd, type MeasureQuery } from "../query";
import { listOfFirst, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { tallyOf } from "./entry";
import { factOf, figureName, linkedFigure, remark } from "./figureText";
import { gather } from "./gather";
import {
  facetsOf,
  groupsOf,
  NAMED_IN_A_TIE,
  narrowedText,
  requireOneKind,
  tiedWithLast,
} from "./grouping";
import { groupFact, RANKED } from "./groups";
import { GROUP_NOUNS, titleOf } from "./labels";
import { isDegrees, stepOf, stepText } from "./steps";

type ChangeQuery = Extract<MeasureQuery, { form: "change" }>;

const sizeOf = ({ step }: { step: number | null }) => Math.abs(step ?? 0);

export async function changeAnswer(query: ChangeQuery, desk: Desk): Promise<Answer> {
  const { by, way, range, against, series } = query;
  const earlier = { ...query, range: against };
  const entries = {
    current: (await gather(query, desk)).entries,
    before: (await gather(earlier, desk)).entries,
  };
  requireOneKind(entries.current, query, by);
  const dates = (each: DateRange) => rangeText(each, desk.today);
  const total = {
    current: tallyOf(entries.current, query),
    before: tallyOf(entries.before, query),
  };
  const overall = factOf(
    say`${strong(titleOf(query, desk))}: ${linkedFigure(total.current, query, desk)} in ${dates(range)}, against ${linkedFigure(total.before, earlier, desk)} in ${dates(against)}: ${strong(stepText(total, query, desk))}.`,
    query,
    total.current,
  );
  const [days = 0, daysBefore = 0] = [range, against].map(
    ({ from, to }) => daysBetween(from > desk.firstDay ? from : desk.firstDay, to) + 1,
  );
  const caveat =
    query.stat === "count" &&
    days !== daysBefore &&
    daysBefore > 0 &&
    remark(say`The periods differ in length: ${counted(days, "day")} against ${daysBefore}.`);
  const ranges = [range, against];

  if (!by) {
    const both = { ...query, range: { from: against.from, to: range.to } };
    const points = series
      ? groupsOf([...entries.before, ...entries.current], both, { by: series }, desk)
      : [];
    const figured = points.filter(({ tally }) => tally.value !== null);
    return {
      ranges,
      sections: [
        paragraph(overall, caveat),
        ...listOfFirst(figured, (point) => groupFact(point, both, desk)),
      ],
    };
  }

  const wanted = way ?? betterEnd(query) ?? "highest";
  const isCurrent = new Set(entries.current);
  const moves = groupsOf([...entries.before, ...entries.current], query, { by }, desk).map(
    (group) => {
      const of = (current: boolean) =>
        tallyOf(
          group.tally.entries.filter((entry) => isCurrent.has(entry) === current),
          query,
        );
      const tallies = { current: of(true), before: of(false) };
      return { ...group, tallies, step: stepOf(tallies, query, desk) };
    },
  );
  const moved = orderBy(
    moves.filter(
      ({ step }) => step !== null && (!way || (way === "highest" ? step > 0 : step < 0)),
    ),
    [
      ({ step }) =>
        way || !query.most ? Number(step) * (wanted === "highest" ? 1 : -1) : sizeOf({ step }),
    ],
    ["desc"],
  );
  const furthest = maxBy(moved, sizeOf);
  const leaders = moved.filter((each) => furthest && sizeOf(each) === sizeOf(furthest));
  const who =
    leaders.length > NAMED_IN_A_TIE
      ? counted(leaders.length, ...GROUP_NOUNS[by])
      : listed(leaders.map(({ label }) => strong(label)));
  const name = say`${figureName(query, desk)}${narrowedText(query, by, desk)}`;
  const most =
    furthest?.step && leaders.every(({ step }) => step === furthest.step)
      ? say` ${who} moved most: ${stepText(furthest.tallies, query, desk)}.`
      : "";
  const headline = way
    ? say`The ${name} went ${way === "highest" ? "up" : "down"} for ${grouped(moved.length)} of ${counted(moves.length, ...GROUP_NOUNS[by])}.${most}`
    : say`The change in ${name}.${most}`;
  const lineOf = ({ label, tallies, measure }: (typeof moves)[number]) =>
    factOf(
      say`${label}: ${stepText(tallies, query, desk)}; ${linkedFigure(tallies.current, query, desk, measure)}, from ${linkedFigure(tallies.before, earlier, desk, { ...measure, range: against })}`,
      query,
      tallies.current,
    );
  const hasTotal = by !== "category" && !isDegrees(query);
  return {
    ranges,
    focus: way && furthest && leaders.length === 1 ? facetsOf(by, furthest.keys, desk) : {},
    listed: moved.slice(0, query.most ?? RANKED).map(({ keys }) => facetsOf(by, keys, desk)),
    sections: [
      paragraph(factOf(headline, query, total.current)),
      ...listOfFirst(moved.slice(0, query.most), lineOf, { most: query.most ?? RANKED }),
      tiedWithLast(moved, query.most, ({ step }) => step),
      paragraph(hasTotal && overall, caveat),
    ],
  };
}
