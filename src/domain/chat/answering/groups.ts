import { orderBy } from "es-toolkit/array";
import { round } from "es-toolkit/math";
import { listed, say, strong, type Phrase } from "../../coach/phrase";
import { shareOf } from "../../reports/figures";
import { counted, grouped, percentText } from "../../wording";
import { hasCondition, isTested, type Direction, type Measure, type MeasureQuery } from "../query";
import { listOfFirst, onlyRecord, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { COMPARE, tallyOf, type Tally } from "./entry";
import { factOf, figureName, fullFigure, linkedFigure, remark, valueText } from "./figureText";
import { fewRecords } from "./fewRecords";
import { gather } from "./gather";
import {
  facetsOf,
  groupsOf,
  mixesEquipment,
  NAMED_IN_A_TIE,
  narrowedText,
  rangesOf,
  requireOneKind,
  requireSeveral,
  tiedWithLast,
  type Group,
} from "./grouping";
import { GROUP_NOUNS, titleOf } from "./labels";
import { stepOf, stepSize } from "./steps";

export const RANKED = 10;
const DAYS_LISTED = 31;

type GroupsQuery = Extract<MeasureQuery, { form: "groups" }>;

async function passing(groups: Group[], query: GroupsQuery, total: Tally, desk: Desk) {
  const { having = [], stat } = query;
  const targets = having.some(({ value }) => value === "target")
    ? await desk.sources.targets()
    : [];
  const average = stat === "count" ? round(total.hits / groups.length, 1) : (total.value ?? 0);
  const targetOf = ({ facets }: Measure) =>
    targets.find(({ lane }) => lane === facets.lane?.[0]?.[0])?.targetSeconds;
  const tests = having.map(({ is, value }) => {
    const shown = value === "target" ? targetOf(query) : (value ?? average);
    const name = value === "target" ? "the target" : value === null ? "the average" : "";
    return [
      is,
      name,
      name && shown !== undefined && "of",
      shown !== undefined && valueText(shown, query, desk),
    ]
      .filter(Boolean)
      .join(" ");
  });
  const kept = groups.filter(({ tally, measure }) =>
    having.every(({ is, value }) => {
      const bound = value === "target" ? targetOf(measure) : (value ?? average);
      return tally.value !== null && bound !== undefined && COMPARE[is](tally.value, bound);
    }),
  );
  const name = figureName(query, desk);
  const said = tests.join(" and ");
  const amount =
    { "above 0": "", "exactly 0": "no " }[said] ??
    `${said.replace("above", "more than").replace("below", "fewer than")} `;
  const test =
    stat === "count"
      ? name.replace("number of ", amount)
      : `${stat === "mean" ? "an" : "a"} ${name} ${said}`;
  return { kept, test };
}

const withFigures = (groups: Group[]) => groups.filter(({ figure }) => figure !== null);

/** As in Reports, ties share a rank and the next is skipped: 1, 2, 2, 4. */
const rankOf = (group: Group, ranked: Group[]) =>
  ranked.findIndex(({ figure }) => figure === group.figure) + 1;

function leaderText(ranked: Group[], query: GroupsQuery, desk: Desk): Phrase | null {
  const { by, spotlight, runnerUp } = query;
  const leader = ranked[runnerUp ? 1 : 0];
  const first = query.first && `${runnerUp ? "second " : ""}${query.first}`;
  if (!leader || !first || leader.tally.value === null) return null;
  const name = say`${figureName(query, desk)}${narrowedText(query, by, desk)}`;
  const shown = (group: Group) => fullFigure(group.tally, query, desk, group.measure);
  if (spotlight) {
    return ranked
      .filter(({ keys }) => keys.some((key) => spotlight.includes(key)))
      .flatMap((group) => {
        const standing =
          group.tally.value === null
            ? "has no place"
            : `is number ${rankOf(group, ranked)} of ${grouped(withFigures(ranked).length)}`;
        return say`${strong(group.label)} ${standing} by ${name}, ${first} first: ${shown(group)}. `;
      });
  }
  const tied = ranked.filter(({ figure }) => figure === leader.figure);
  const other = ranked.length === 2 && !runnerUp ? ranked[1] : undefined;
  const step = other && stepOf({ current: leader.tally, before: other.tally }, query, desk);
  const gap = step ? ` The gap is ${stepSize(step, query, desk)}.` : "";
  if (tied.length === 1)
    return say`${strong(leader.label)} ${by === "weekday" || leader.keys.length > 1 ? "have" : "has"} the ${first} ${name}: ${shown(leader)}.${gap}`;
  const who =
    tied.length > NAMED_IN_A_TIE
      ? counted(tied.length, ...GROUP_NOUNS[by])
      : listed(tied.map(({ label }) => strong(label)));
  return say`${who} tie for the ${first} ${name}: ${valueText(leader.tally.value, query, desk)} each.`;
}

/** "Who had the lowest score" may mean one inspection, so that is given beside the averages. */
function extremeRecord(
  { matching }: Tally,
  { stat, first, by, spotlight, latestEach, subject }: GroupsQuery,
) {
  if (
    stat !== "mean" ||
    !first ||
    spotlight ||
    latestEach ||
    subject === "actions" ||
    (by !== "store" && by !== "piece")
  )
    return null;
  const measured = matching.filter(({ record, amount }) => record && amount !== undefined);
  const [extreme] = orderBy(
    measured,
    ["amount", "date"],
    [first === "highest" ? "desc" : "asc", "desc"],
  );
  if (!extreme?.record) return null;
  const ids = measured.flatMap(({ id, amount }) => (amount === extreme.amount ? id : []));
  const lead =
    ids.length > 1
      ? `${grouped(ids.length)} tie for the ${first} single one. The latest of them`
      : `The ${first} single one`;
  return remark(say`${lead}: ${extreme.record.line()}.`, ids);
}

export async function rankedGroups(asked: GroupsQuery, desk: Desk) {
  const { query, entries } = await gather(asked, desk);
  requireOneKind(entries, query, query.by);
  const total = tallyOf(entries, query);
  const groups = groupsOf(entries, query, query, desk);
  const { kept, test } = await passing(groups, query, total, desk);
  const keepsOrder = [
    "day",
    "week",
    "month",
    "weekday",
    "part",
    "lane",
    "grade",
    "status",
    "equipment",
  ].includes(query.by);
  const first = query.first ?? (keepsOrder ? undefined : "highest");
  const figured = withFigures(kept);
  const sorted = first
    ? orderBy(
        figured,
        [({ tally }) => tally.unrounded, ({ keys }) => !desk.items.get(keys.join())?.critical],
        [first === "highest" ? "desc" : "asc", "asc"],
      )
    : figured;
  const blank = kept.filter(
    ({ tally }) =>
      tally.value === null &&
      (query.by === "store" || query.facets[query.by] || (query.by === "person" && tally.all > 0)),
  );
  const unranked = orderBy(blank, [({ tally }) => tally.all], ["desc"]);
  return { query, total, groups, test, unranked, ranked: [...sorted, ...unranked] };
}

/** "The slowest drive-thru time" may mean a store's average, so that is given beside the record. */
export async function leadingStore(measure: Measure, first: Direction, desk: Desk) {
  if (measure.subject === "actions" || measure.latestEach || desk.storesIn(measure).length < 2)
    return null;
  const { query, ranked, total } = await rankedGroups(
    { ...measure, form: "groups", by: "store", first },
    desk,
  );
  const says = leaderText(ranked, query, desk);
  return says && factOf(says, query, total);
}

export function groupFact({ keys, label, tally, measure }: Group, query: Measure, desk: Desk) {
  const [only] = tally.matching;
  // "1 of 1 below 80%" would keep the score back.
  if (
    query.latestEach === 1 &&
    query.stat === "count" &&
    tally.all === 1 &&
    only?.scored &&
    only.record
  )
    return factOf(only.record.line(), query, tally);
  const shown = query.subject === "timings" && query.stat === "mean" ? fullFigure : linkedFigure;
  const isCritical =
    desk.items.get(keys.join())?.critical && !hasCondition(query.conditions, "critical");
  const says = say`${label}: ${shown(tally, query, desk, measure)}${isCritical ? ", a critical item" : ""}`;
  return factOf(says, query, tally);
}

export async function groupsAnswer(asked: GroupsQuery, desk: Desk): Promise<Answer> {
  const { query, total, groups, test, ranked, unranked } = await rankedGroups(asked, desk);
  const { by, first, most, having = [], stat, spotlight } = query;
  if (first) requireSeveral(groups, by);
  const few = await fewRecords(query, total, ranked, desk);
  const isEmpty = total.hits === 0 && stat === "count" && first === "highest";
  const leader = isEmpty ? null : leaderText(ranked, query, desk);
  const among =
    by === "person"
      ? counted(ranked.length, ...GROUP_NOUNS[by])
      : `${grouped(ranked.length)} of ${counted(groups.length, ...GROUP_NOUNS[by])}`;
  const share =
    by === "store" ? ` (${percentText(shareOf(ranked.length, groups.length) ?? 0)})` : "";
  const matched =
    having.length > 0 && say`${strong(among)}${share} had ${test}${narrowedText(query, by, desk)}.`;

  const hasTotal =
    !(query.subject === "inspections" && by === "category") &&
    !mixesEquipment(total.entries, query);
  const each =
    stat === "count" &&
    !first &&
    having.length === 0 &&
    groups.length > 1 &&
    (by === "store" || by === "day");
  const average = each
    ? ` That is ${round(total.hits / groups.length, 1)} for each ${GROUP_NOUNS[by][0]} on average.`
    : "";
  const ofFood =
    query.subject === "readings" && isTested(query) && (by === "piece" || by === "equipment")
      ? total.matching.filter(({ keys }) => keys.food).length
      : 0;
  const split =
    ofFood > 0
      ? ` That is ${grouped(total.hits - ofFood)} of equipment and ${grouped(ofFood)} of food.`
      : "";
  const overall =
    hasTotal &&
    factOf(
      say`${titleOf(query, desk)}: ${fullFigure(total, query, desk)}.${average}${split}`,
      query,
      total,
    );
  const headlines = [matched, leader].flatMap((says) => (says ? factOf(says, query, total) : []));

  const isLong =
    (groups.length > RANKED || (by === "person" && !query.facets.person)) &&
    stat === "count" &&
    first === "highest";
  const worthListing =
    isEmpty && !query.facets[by]
      ? []
      : ranked.filter(({ tally }) => !isLong || tally.hits > 0).slice(0, most);
  const [winner, next] = ranked.slice(query.runnerUp ? 1 : 0);
  const isSingledOut = winner && (next ? first && winner.figure !== next.figure : true);
  const focus = spotlight ?? (isSingledOut && (most ?? 1) === 1 ? winner.keys : undefined);
  const longest = first ? RANKED : DAYS_LISTED;
  const shown = most ?? longest;
  const tied = first && !isEmpty ? ranked.filter(({ figure }) => figure === winner?.figure) : [];
  const meant = matched || most ? worthListing : tied.length < groups.length ? tied : [];
  const several =
    by === "store" && meant.length > 0 ? { store: meant.map(({ keys }) => keys) } : {};
  return {
    ranges: rangesOf(query),
    record: by === "item" || by === "category" ? onlyRecord(total.entries, query) : undefined,
    focus: focus ? facetsOf(by, focus, desk) : several,
    listed: worthListing.slice(0, shown).map(({ keys }) => facetsOf(by, keys, desk)),
    sections: few ?? [
      headlines.length > 0
        ? paragraph(...headlines)
        : paragraph(overall || remark(say`${titleOf(query, desk)}:`)),
      ...listOfFirst(
        withFigures(worthListing),
        (group) => ({ ...groupFact(group, query, desk), rank: rankOf(group, ranked) }),
        { most: shown, layout: first ? "numbered" : "bullets" },
      ),
      tiedWithLast(worthListing.length === most ? withFigures(ranked) : [], most),
      ...listOfFirst(unranked, (group) => groupFact(group, query, desk), {
        most: longest,
        heading: first && "Not ranked",
      }),
      paragraph(headlines.length > 0 && overall, extremeRecord(total, query)),
    ],
  };
}
