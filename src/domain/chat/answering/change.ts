import { maxBy, orderBy } from "es-toolkit/array";
import { mapValues } from "es-toolkit/object";
import { addDays, daysBetween } from "../../calendar";
import { listed, say, strong } from "../../coach/phrase";
import { rangeText } from "../../reportFilter";
import type { DateRange } from "../../reports/period";
import { counted, grouped } from "../../wording";
import { betterEnd, isTested, type MeasureQuery } from "../query";
import { listOfFirst, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { tallyOf, type Tally } from "./entry";
import { factOf, figureName, linkedFigure, remark } from "./figureText";
import { gather } from "./gather";
import {
  facetsOf,
  groupsOf,
  NAMED_IN_A_TIE,
  narrowedText,
  requireOneKind,
  requireSeveral,
  tiedWithLast,
} from "./grouping";
import { groupFact, RANKED } from "./groups";
import { GROUP_NOUNS, titleOf } from "./labels";
import { isDegrees, stepOf, stepText } from "./steps";

type ChangeQuery = Extract<MeasureQuery, { form: "change" }>;

const WAYS = { highest: "rose", lowest: "fell" };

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
  const shareOf = (tally: Tally) => ({ ...tally, value: tally.rate });
  const hasShare =
    isTested(query) && total.current.hits < total.current.all && total.before.all > 0;
  const asShare = hasShare
    ? ` As a share, it is ${stepText(mapValues(total, shareOf), { ...query, stat: "rate" }, desk)}.`
    : "";
  const caveat =
    query.stat === "count" &&
    days !== daysBefore &&
    daysBefore > 0 &&
    remark(
      say`The periods differ in length: ${counted(days, "day")} against ${daysBefore}.${asShare}`,
    );
  const ranges = [range, against];

  if (!by) {
    const both = { ...query, range: { from: against.from, to: range.to } };
    const between = {
      ...query,
      range: { from: addDays(against.to, 1), to: addDays(range.from, -1) },
    };
    const skipped =
      series && between.range.from <= between.range.to ? (await gather(between, desk)).entries : [];
    const points =
      series && against.to < range.from
        ? groupsOf([...entries.before, ...skipped, ...entries.current], both, { by: series }, desk)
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
  requireSeveral(moves, by);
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
      ? say` ${who} ${way ? WAYS[way] : "moved"} most: ${stepText(furthest.tallies, query, desk)}.`
      : "";
  const headline = way
    ? say`The ${name} went ${way === "highest" ? "up" : "down"} for ${grouped(moved.length)} of ${counted(moves.length, ...GROUP_NOUNS[by])}.${most}`
    : say`${strong(say`The ${name}, by ${GROUP_NOUNS[by][0]}`)}.${most}`;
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
