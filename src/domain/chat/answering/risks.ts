import { RISK_ADVICE } from "../../coach/advice";
import { inspectionPath, recordsPath, rollupIdsOf } from "../../coach/evidence";
import type { Fact } from "../../coach/fact";
import { data, link, say, strong } from "../../coach/phrase";
import { periodBefore } from "../../reports/period";
import { risksOf, type RiskReason, type StoreAtRisk } from "../../reports/risk";
import { counted } from "../../wording";
import type { Scope, StoreQuery } from "../query";
import { lastDays } from "../reading/periods";
import { listOfFirst, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { fewMatching, recordFact } from "./examples";
import { remark } from "./figureText";
import { gather } from "./gather";
import { failedItems, plainMeasure, SHOWN, whyAnswer, worstBy } from "./reasons";

const RISKS_SHOWN = 6;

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
    (reason, index) =>
      say`${index ? "; " : ""}${reasonText(reason, risk, scope)}${reason.kind === "overdueActions" && scope.range.to < desk.today ? " as of today, which Reports counts in any period" : ""}`,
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
      say`${counted(risks.length, "store is", "stores are")} at some risk (${high} at high risk), and ${clear.length} at none. From the ${first} risk:`,
    );
  const factFor = (each: (typeof ordered)[number]) =>
    "reasons" in each
      ? riskFact(each as StoreAtRisk, query, desk)
      : remark(say`${strong(data(each.store.name))}: no cause for concern.`);
  const sections = [
    paragraph(leader ? headline : ALL_CLEAR),
    ...listOfFirst(ordered.slice(0, most), factFor, { most: most ?? RISKS_SHOWN }),
  ];
  const pointers = {
    focus: focusOn(leader),
    listed: ordered.slice(0, most ?? RISKS_SHOWN).map(focusOn),
  };
  if (!explained && report.stores.length > 1) return { ranges: [range], ...pointers, sections };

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
    ...pointers,
    sections: [...sections, ...score.sections, ...equipment],
  };
}

/** Equipment whose latest reading is out of range cannot wait, whatever its store's risk. */
async function outOfRangeNow(risks: StoreAtRisk[], { range }: Scope, desk: Desk) {
  const recent = lastDays(2, desk.today);
  const store = risks
    .filter(({ days }) => days.current.some(({ date, flags }) => flags > 0 && date >= recent.from))
    .map((risk) => [risk.store.id]);
  if (store.length === 0 || range.to < desk.today) return [];
  const readings = plainMeasure({ facets: { store }, except: {}, range: recent }, "readings");
  const { entries } = await gather({ ...readings, form: "figure", latestEach: 1 }, desk);
  const flagged = entries.filter(({ states }) => states.flagged);
  return listOfFirst(flagged, recordFact, { most: SHOWN, heading: "Out of range now" });
}

/** The checks and checklists that can still be made good, if there are few enough to name. */
async function overdueToday(scope: Scope, desk: Desk) {
  if (scope.range.to < desk.today) return [];
  const logs = plainMeasure({ ...scope, range: lastDays(1, desk.today) }, "logs", "overdue");
  return listOfFirst(await fewMatching(logs, desk), recordFact, {
    most: RISKS_SHOWN,
    heading: "Overdue today",
  });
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
  const shown = steps.slice(0, query.most ?? SHOWN);
  const facts = shown.map(({ risk, reasons }) => ({
    ...riskFact(risk, query, desk, reasons),
    advice: reasons.slice(0, 1).map(({ kind }) => RISK_ADVICE[kind]),
  }));
  const hasFlags = risks.length === 1 && worst && worst.figures.current.flags > 0;
  return {
    ranges: [query.range],
    focus: focusOn(worst),
    listed: risks.length > 1 ? shown.map(({ risk }) => focusOn(risk)) : [],
    sections: [
      worst ? { heading: "Fix first", layout: "numbered", facts } : paragraph(ALL_CLEAR),
      ...(await outOfRangeNow(risks, query, desk)),
      ...(await overdueToday(query, desk)),
      ...(hasFlags ? await worstBy(plainMeasure(query, "readings", "flagged"), "piece", desk) : []),
      ...(await failedItems(plainMeasure(query, "items", "failed"), desk)),
    ],
  };
}
