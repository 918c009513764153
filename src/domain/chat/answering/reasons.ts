import { orderBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { LANE_ADVICE, RISK_ADVICE } from "../../coach/advice";
import { inspectionPath, recordsPath, rollupIdsOf } from "../../coach/evidence";
import type { Fact, FactSection } from "../../coach/fact";
import { fixFor } from "../../coach/fixes";
import { data, link, say, strong } from "../../coach/phrase";
import { periodBefore } from "../../reports/period";
import { risksOf, type RiskReason, type StoreAtRisk } from "../../reports/risk";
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
  type StoreQuery,
  type Subject,
} from "../query";
import { listOfFirst, paragraph, type Answer } from "./answer";
import { changeAnswer } from "./change";
import type { Desk } from "./desk";
import type { Tally } from "./entry";
import { figureName, remark } from "./figureText";
import { groupFact, rankedGroups, type Group } from "./groups";
import { figureAnswer } from "./records";

const SHOWN = 3;

const SPLITS: Record<Subject, Dimension[]> = {
  inspections: ["category"],
  items: ["item"],
  timings: ["lane", "part"],
  readings: ["piece"],
  checks: ["round"],
  checklists: ["checklist"],
  logs: ["weekday"],
  actions: ["person"],
};
const HEADINGS: Partial<Record<Dimension, string>> = {
  ...{
    store: "By store",
    category: "Weakest categories",
    item: "Items that failed most",
    lane: "By lane",
  },
  ...{
    part: "By part of the day",
    piece: "Equipment out of range",
    round: "By round",
    checklist: "By checklist",
  },
  ...{ weekday: "By day of the week", person: "Who has them" },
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
async function worstBy(measure: Measure, by: Dimension, desk: Desk): Promise<FactSection[]> {
  const first = opposite(betterEnd(measure) ?? "lowest");
  const { query, total, ranked } = await rankedGroups(
    { ...measure, form: "groups", by, first },
    desk,
  );
  const telling = ranked.filter(
    ({ tally }) => tally.value !== null && (first === "lowest" || tally.hits > 0),
  );
  const facts = telling
    .slice(0, SHOWN)
    .map((group) => ({ ...groupFact(group, query, desk), advice: adviceFor(group, by, desk) }));
  const heading = `${HEADINGS[by]}${query.stat === "rate" ? `: ${figureName(query, desk)}` : ""}`;
  const isOfFlags = by === "piece" && first === "highest" && query.stat !== "mean";
  return [
    { heading, layout: "bullets", facts },
    ...(isOfFlags ? otherFlags(total, telling.slice(SHOWN)) : []),
  ];
}

export async function whyAnswer(
  query: Extract<MeasureQuery, { form: "why" }>,
  desk: Desk,
): Promise<Answer> {
  const { subject, facets, stat, conditions } = query;
  const lead =
    standsNow(query) || query.latestEach
      ? await figureAnswer(query, desk)
      : await changeAnswer({ ...query, form: "change" }, desk);
  const splits = SPLITS[subject].filter(
    (by) => !facets[by] && !(by === "category" && stat !== "mean"),
  );
  const sections = [...lead.sections];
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

function reasonText({ kind, text }: RiskReason, { store, latest }: StoreAtRisk, { range }: Scope) {
  if (kind === "lowGrade")
    return link(text, latest ? inspectionPath(latest) : `/stores/${store.id}`);
  return link(
    text,
    recordsPath(range, { show: kind === "nothingLogged" ? "logsDue" : kind }, store.id),
  );
}

function riskFact(risk: StoreAtRisk, scope: Scope, desk: Desk, reasons = risk.reasons): Fact {
  const told = reasons.flatMap(
    (reason, index) => say`${index ? "; " : ""}${reasonText(reason, risk, scope)}`,
  );
  return {
    kind: "risk",
    says: say`${strong(data(risk.store.name))}, ${risk.level} risk: ${told}.`,
    figures: Object.fromEntries(reasons.map(({ kind, count }) => [kind, count.current])),
    recordIds: [
      ...rollupIdsOf(desk.sources.org.id, risk.days.current),
      ...risk.overdueActions.map(({ id }) => id),
    ],
  };
}

const ALL_CLEAR = remark(say`Nothing in the records is a cause for concern.`);
const focusOn = (risk?: { store: { id: string } }) => (risk ? { store: [[risk.store.id]] } : {});

export async function riskAnswer(
  query: Extract<StoreQuery, { form: "risk" }>,
  desk: Desk,
): Promise<Answer> {
  const { range, first, most, explained } = query;
  const report = await desk.report(query);
  const risks = risksOf(report);
  const atRisk = new Set(risks.map(({ store }) => store.id));
  const clear = report.stores.filter(({ store }) => !store.archived && !atRisk.has(store.id));
  const ordered = first === "highest" ? risks : [...clear, ...[...risks].reverse()];
  const [leader] = ordered;
  const high = risks.filter(({ level }) => level === "high").length;
  const headline =
    leader &&
    report.stores.length > 1 &&
    remark(
      say`${counted(high, "store is", "stores are")} at high risk, and ${counted(clear.length, "has", "have")} nothing against ${clear.length === 1 ? "it" : "them"}. From the ${first} risk:`,
    );
  const factFor = (each: (typeof ordered)[number]) =>
    "reasons" in each
      ? riskFact(each as StoreAtRisk, query, desk)
      : remark(say`${strong(data(each.store.name))}: no cause for concern.`);
  const sections = [
    paragraph(leader ? headline : ALL_CLEAR),
    ...listOfFirst(ordered.slice(0, most), factFor, { most: most ?? 6 }),
  ];
  if (!explained) return { ranges: [range], focus: focusOn(leader), sections };

  const scope = { ...query, facets: query.facets.store ? query.facets : focusOn(leader) };
  const score = await whyAnswer(
    { ...plainMeasure(scope, "inspections"), form: "why", against: periodBefore(range) },
    desk,
  );
  const hasFlags = leader && leader.figures.current.flags > 0;
  const equipment = hasFlags
    ? await worstBy(plainMeasure(scope, "readings", "flagged"), "piece", desk)
    : [];
  return {
    ranges: score.ranges,
    focus: focusOn(leader),
    sections: [...sections, ...equipment, ...score.sections],
  };
}

export async function prioritiesAnswer(
  query: Extract<StoreQuery, { form: "priorities" }>,
  desk: Desk,
): Promise<Answer> {
  const risks = risksOf(await desk.report(query));
  const [worst] = risks;
  // Among several stores, each one's weightiest reason. In one store, each of its reasons.
  const steps =
    risks.length > 1
      ? risks.map((risk) => ({ risk, reasons: risk.reasons.slice(0, SHOWN) }))
      : risks.flatMap((risk) => risk.reasons.map((reason) => ({ risk, reasons: [reason] })));
  const facts = steps.slice(0, query.most ?? SHOWN).map(({ risk, reasons }) => ({
    ...riskFact(risk, query, desk, reasons),
    advice: reasons.slice(0, 1).map(({ kind }) => RISK_ADVICE[kind]),
  }));
  const hasFlags = risks.length === 1 && worst && worst.figures.current.flags > 0;
  return {
    ranges: [query.range],
    focus: focusOn(worst),
    sections: [
      worst ? { heading: "Fix first", layout: "numbered", facts } : paragraph(ALL_CLEAR),
      ...(hasFlags ? await worstBy(plainMeasure(query, "readings", "flagged"), "piece", desk) : []),
      ...(await worstBy(plainMeasure(query, "items", "failed"), "item", desk)),
    ],
  };
}
