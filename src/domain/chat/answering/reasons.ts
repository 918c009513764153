import { orderBy } from "es-toolkit/array";
import { round, sumBy } from "es-toolkit/math";
import { LANE_ADVICE } from "../../coach/advice";
import type { FactSection } from "../../coach/fact";
import { fixFor } from "../../coach/fixes";
import { listed, say } from "../../coach/phrase";
import { GRADES, LEAST_SCORES } from "../../scoring";
import type { Lane } from "../../timing";
import { counted } from "../../wording";
import {
  betterEnd,
  hasCondition,
  isGood,
  isTested,
  opposite,
  standsNow,
  type Dimension,
  type Measure,
  type MeasureQuery,
  type Scope,
  type State,
  type Subject,
} from "../query";
import { listOfFirst, paragraph, type Answer } from "./answer";
import { changeAnswer } from "./change";
import type { Desk } from "./desk";
import type { Tally } from "./entry";
import { figureName, remark } from "./figureText";
import { tiedWithLast, type Group } from "./grouping";
import { groupFact, groupsAnswer, rankedGroups } from "./groups";
import { figureAnswer } from "./records";
import { inspectionEntries } from "./visitEntries";

export const SHOWN = 3;

export type WhyQuery = Extract<MeasureQuery, { form: "why" }>;

const SPLITS: Record<Subject, Dimension[]> = {
  inspections: ["category"],
  items: ["item"],
  timings: ["lane", "part"],
  readings: ["piece"],
  checks: ["round"],
  checklists: ["checklist"],
  logs: ["weekday"],
  actions: ["person"],
  food: ["food"],
  fixes: ["item", "equipment"],
  signals: ["signal"],
};
const HEADINGS: Partial<Record<Dimension, string>> = {
  store: "By store",
  category: "Weakest categories",
  item: "Items that failed most",
  lane: "By lane",
  part: "By part of the day",
  piece: "Equipment out of range",
  equipment: "By equipment",
  round: "By round",
  checklist: "By checklist",
  food: "By kind",
  signal: "By kind",
  weekday: "By day of the week",
  person: "Who has them",
};

export function plainMeasure(
  { facets, except, range }: Scope,
  subject: Subject,
  state?: State,
): Measure {
  const conditions = state ? [{ state }] : [];
  return { facets, except, range, subject, conditions, bounds: [], stat: state ? "count" : "mean" };
}

function adviceFor({ keys: [key = ""] }: Group, by: Dimension, desk: Desk) {
  const item = by === "item" && desk.items.get(key);
  if (item) return [fixFor(item)];
  return by === "lane" ? [LANE_ADVICE[key as Lane]] : undefined;
}

/** The flags that a list of the worst equipment leaves out, so that the answer adds up. */
function otherFlags({ matching }: Tally, unlisted: Group[]): FactSection[] {
  const elsewhere = sumBy(unlisted, ({ tally }) => tally.hits);
  const ofFood = matching.flatMap(({ id, keys, states, record }) =>
    record && states.flagged && !keys.piece ? { id, ...record } : [],
  );
  const food = listOfFirst(
    orderBy(ofFood, ["at"], ["desc"]),
    ({ id, line }) => remark(line(), [id]),
    { most: SHOWN, heading: "Food out of range" },
  );
  return [
    paragraph(
      elsewhere > 0 && remark(say`And ${counted(elsewhere, "more reading")} from other equipment.`),
    ),
    ...food,
  ];
}

/** Where a figure is at its worst. */
export async function worstBy(measure: Measure, by: Dimension, desk: Desk): Promise<FactSection[]> {
  const first = opposite(betterEnd(measure) ?? "lowest");
  const { query, total, ranked } = await rankedGroups(
    { ...measure, form: "groups", by, first },
    desk,
  );
  const telling = ranked.filter(
    ({ tally }) => tally.value !== null && (first === "lowest" || tally.hits > 0),
  );
  const facts = telling.slice(0, SHOWN).map((group) => {
    const [fact, advice] = [groupFact(group, query, desk), adviceFor(group, by, desk)];
    return advice ? { ...fact, says: say`${fact.says}.`, advice } : fact;
  });
  const heading = `${HEADINGS[by]}${query.stat === "rate" ? `: ${figureName(query, desk)}` : ""}`;
  const isOfFlags = by === "piece" && first === "highest" && query.stat !== "mean";
  return [
    { heading, layout: "bullets", facts },
    ...(isOfFlags ? otherFlags(total, telling.slice(SHOWN)) : [tiedWithLast(telling, SHOWN)]),
  ];
}

/** The categories that moved furthest, either way. */
async function categoryMoves(query: WhyQuery, desk: Desk): Promise<FactSection[]> {
  const moves = await changeAnswer({ ...query, form: "change", by: "category", most: SHOWN }, desk);
  return moves.listed?.length ? moves.sections : [];
}

/** The critical items first, since one of them caps a grade whatever else is fixed. */
export async function failedItems(fails: Measure, desk: Desk): Promise<FactSection[]> {
  const critical: Measure = { ...fails, conditions: [{ state: "failed" }, { state: "critical" }] };
  const [worst] = await worstBy(critical, "item", desk);
  return [
    ...(worst ? [{ ...worst, heading: "Critical items that failed" }] : []),
    ...(hasCondition(fails.conditions, "critical") ? [] : await worstBy(fails, "item", desk)),
  ];
}

/** One store's latest grade, and what each better one takes. */
async function gradeGap(query: WhyQuery, desk: Desk): Promise<FactSection> {
  const isOfNow = query.range.to === desk.today && !query.facets.category && !query.facets.person;
  const days = isOfNow && desk.storesIn(query).length === 1 ? await desk.days(query) : [];
  const [latest] = inspectionEntries(days.flatMap((day) => day.inspections).slice(-1), desk, false);
  if (!latest?.scored || !latest.record) return paragraph();
  const { grade, scorePct } = latest.scored;
  const better = GRADES.slice(0, GRADES.indexOf(grade))
    .slice(-2)
    .reverse()
    .map((each) => {
      const gap = round(LEAST_SCORES[each] - scorePct, 1);
      return `grade ${each} takes ${LEAST_SCORES[each]}%${gap > 0 ? ` (${gap} points more)` : ""}`;
    });
  const needs = better.length > 0 ? say` With no critical fail, ${listed(better)}.` : "";
  return paragraph(remark(say`The latest: ${latest.record.line()}.${needs}`, [latest.id]));
}

export async function whyAnswer(query: WhyQuery, desk: Desk): Promise<Answer> {
  const { subject, facets, stat, conditions } = query;
  const isOfOneDay = query.range.from === query.range.to && !query.hasMoved;
  const lead =
    standsNow(query) || query.latestEach || isOfOneDay
      ? await figureAnswer(query, desk)
      : await changeAnswer({ ...query, form: "change" }, desk);
  const splits = SPLITS[subject].filter(
    (by) => !facets[by] && !(by === "category" && stat !== "mean"),
  );
  const sections = [...lead.sections];
  if (subject === "inspections") sections.push(await gradeGap(query, desk));
  else if (isTested(query) && lead.ranges.length > 1) {
    // Where there are few, the records themselves say the most.
    const [, ...records] = subject === "timings" ? [] : (await figureAnswer(query, desk)).sections;
    sections.push(...records);
  }
  const hasCategories = splits.includes("category");
  const moves = hasCategories && lead.ranges.length > 1 ? await categoryMoves(query, desk) : [];
  if (hasCategories && query.praises) {
    const strongest = { ...query, form: "groups", by: "category", first: "highest" } as const;
    sections.push(...moves, ...(await groupsAnswer(strongest, desk)).sections);
    return { ranges: lead.ranges, sections };
  }
  if (query.hasMoved) sections.push(...moves);
  const isMerit = conditions.length > 0 && conditions.every(isGood);
  // Lanes have different targets, so only their shares over target compare.
  const split: Measure =
    subject === "timings" && !facets.lane
      ? { ...plainMeasure(query, subject, "overTarget"), stat: "rate" }
      : { ...query, stat: isMerit ? "rate" : stat };
  if (desk.storesIn(query).length > 1) splits.unshift("store");
  for (const by of splits) sections.push(...(await worstBy(split, by, desk)));
  if (subject === "inspections") {
    const { latestEach, looksBack } = query;
    const fails = { ...plainMeasure(query, "items", "failed"), latestEach, looksBack };
    fails.conditions.push(...conditions.filter(({ state }) => state === "critical"));
    sections.push(...(await failedItems(fails, desk)));
  }
  if (!query.hasMoved) sections.push(...moves);
  const item = desk.items.get(facets.item?.flat().join() ?? "");
  const advice = item ? fixFor(item) : LANE_ADVICE[facets.lane?.flat().join() as Lane];
  sections.push(
    paragraph(remark(say`The figures show where it happens, not what causes it. ${advice ?? ""}`)),
  );
  return { ranges: lead.ranges, sections };
}
