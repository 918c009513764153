import { orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { LANE_ADVICE } from "../../coach/advice";
import type { FactSection } from "../../coach/fact";
import { fixFor } from "../../coach/fixes";
import { say } from "../../coach/phrase";
import type { DateRange } from "../../reports/period";
import type { Lane } from "../../timing";
import { counted } from "../../wording";
import {
  betterEnd,
  isGood,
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
import { tallyOf, type Tally } from "./entry";
import { figureName, remark } from "./figureText";
import { gather } from "./gather";
import { tiedWithLast, type Group } from "./grouping";
import { groupFact, groupsAnswer, rankedGroups } from "./groups";
import { figureAnswer } from "./records";

export const SHOWN = 3;

type WhyQuery = Extract<MeasureQuery, { form: "why" }>;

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

/** The categories that moved furthest the way that the score did. */
async function categoryMoves(query: WhyQuery, desk: Desk): Promise<FactSection[]> {
  const scoreOf = async (range: DateRange) =>
    tallyOf((await gather({ ...query, range }, desk)).entries, query).mean;
  const [current, before] = [await scoreOf(query.range), await scoreOf(query.against)];
  if (current === null || before === null || current === before) return [];
  const way = current > before ? "highest" : "lowest";
  return (await changeAnswer({ ...query, form: "change", by: "category", way, most: SHOWN }, desk))
    .sections;
}

export async function whyAnswer(query: WhyQuery, desk: Desk): Promise<Answer> {
  const { subject, facets, stat, conditions } = query;
  if (query.versus) {
    // The stores side by side, then the reasons of the one that was named first.
    const first = betterEnd(query) ?? "highest";
    const both = await groupsAnswer({ ...query, form: "groups", by: "store", first }, desk);
    const store = facets.store?.slice(0, 1);
    const { ranges, sections } = await whyAnswer(
      { ...query, versus: false, facets: { ...facets, store } },
      desk,
    );
    return { ranges, sections: [...both.sections, ...sections] };
  }
  const lead =
    standsNow(query) || query.latestEach
      ? await figureAnswer(query, desk)
      : await changeAnswer({ ...query, form: "change" }, desk);
  const splits = SPLITS[subject].filter(
    (by) => !facets[by] && !(by === "category" && stat !== "mean"),
  );
  const sections = [...lead.sections];
  if (splits.includes("category")) {
    if (!query.latestEach) sections.push(...(await categoryMoves(query, desk)));
    if (query.praises) {
      const strongest = { ...query, form: "groups", by: "category", first: "highest" } as const;
      return {
        ranges: lead.ranges,
        sections: [...sections, ...(await groupsAnswer(strongest, desk)).sections],
      };
    }
  }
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
    sections.push(...(await worstBy(fails, "item", desk)));
  }
  const item = desk.items.get(facets.item?.flat().join() ?? "");
  const advice = item ? fixFor(item) : LANE_ADVICE[facets.lane?.flat().join() as Lane];
  sections.push(
    paragraph(remark(say`The records show where it happens, not what causes it. ${advice ?? ""}`)),
  );
  return { ranges: lead.ranges, sections };
}
