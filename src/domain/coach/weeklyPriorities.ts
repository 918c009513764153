import { orderBy } from "es-toolkit/array";
import { lowerFirst } from "es-toolkit/string";
import { dateText } from "../calendar";
import { failedItemsOf, type FailedItem } from "../reports/failedItems";
import { risksOf, type RiskKind, type RiskReason, type StoreAtRisk } from "../reports/risk";
import { secondsText } from "../timing";
import { counted, percentText } from "../wording";
import { LANE_ADVICE, RISK_ADVICE } from "./advice";
import { inspectionPath } from "./evidence";
import type { Fact } from "./fact";
import { fixFor } from "./fixes";
import { data, link, quoted, say, strong, type Phrase } from "./phrase";
import { slowestService } from "./slowestService";
import type { Week } from "./week";

export const PRIORITIES = 3;

/** A reason that would only repeat another. */
const IMPLIED_BY: Partial<Record<RiskKind, RiskKind>> = {
  lowGrade: "criticalFails",
  missedChecks: "nothingLogged",
  overdueChecklists: "nothingLogged",
};

function reasonLink(week: Week, { store, latest }: StoreAtRisk, kind: RiskKind, text: string) {
  if (kind === "lowGrade") return latest ? link(text, inspectionPath(latest)) : [text];
  return week.behind(text, { show: kind === "nothingLogged" ? "logsDue" : kind, at: store.id });
}

/** For the chain, one fact about the store. For the store itself, one for each reason. */
function risksIn(week: Week, atRisk: StoreAtRisk): Fact[] {
  const reasons = atRisk.reasons.filter(
    ({ kind }) => !atRisk.reasons.some((other) => other.kind === IMPLIED_BY[kind]),
  );
  const factOf = ({ kind, count }: RiskReason, says: Phrase, risk: number) =>
    week.fact(kind, { count: count.current }, says, { advice: [RISK_ADVICE[kind]], risk });
  const stated = ({ kind, text }: RiskReason) =>
    reasonLink(week, atRisk, kind, week.isChain ? lowerFirst(text) : text);
  if (!week.isChain) return reasons.map((each) => factOf(each, say`${stated(each)}.`, each.points));
  const [first, second] = reasons;
  if (!first) return [];
  const says = say`${strong(data(atRisk.store.name))}: ${stated(first)}${second ? say`; ${stated(second)}` : ""}.`;
  return [factOf(first, says, atRisk.points)];
}

function risks(week: Week): Fact[] {
  return risksOf(week.report)
    .slice(0, PRIORITIES)
    .flatMap((atRisk) => risksIn(week, atRisk));
}

function failsText({ fails, storeIds, inspections: [first] }: FailedItem): string {
  if (first && fails.current === 1) return `on ${dateText(first.date)}`;
  const spread = storeIds.length > 1 ? ` across ${counted(storeIds.length, "store")}` : "";
  return `${counted(fails.current, "inspection")}${spread}`;
}

/** Checklist items never take every place. */
function failedItems({ report, items, isChain, behind, fact }: Week): Fact[] {
  const facts = failedItemsOf(report).flatMap((failed) => {
    const { itemId, fails, storeIds, inspections } = failed;
    const item = items.get(itemId);
    if (!item) return [];
    const when = behind(failsText(failed), { show: "inspections", item: itemId });
    const repeats = fails.before > 0;
    const spread = isChain ? (20 * storeIds.length) / report.stores.length : 0;
    return fact(
      "failedItem",
      { fails: fails.current, failsBefore: fails.before, stores: storeIds.length },
      say`${strong(quoted(item.text))} failed ${when}${repeats ? ", and the week before too" : ""}.`,
      {
        advice: [fixFor(item)],
        risk: item.weight + (item.critical ? 20 : 0) + (repeats ? 6 : 0) + spread,
        recordIds: inspections.map(({ id }) => id),
      },
    );
  });
  return orderBy(facts, ["risk"], ["desc"]).slice(0, PRIORITIES - 1);
}

function slowService({ report, behind, fact }: Week): Fact[] {
  const slowest = slowestService(report);
  if (!slowest) return [];
  const { lane, part, name, speed, risk } = slowest;
  const within = behind(`${percentText(speed.withinTargetPct)} within target`, {
    show: "timings",
    lane,
    part,
  });
  const says = say`${strong(name)} averaged ${secondsText(speed.averageSeconds)}, with ${within}.`;
  return [fact("slowService", { ...speed }, says, { advice: [LANE_ADVICE[lane]], risk })];
}

/** What is worth doing in any week, for when the records show too little wrong. */
function goodHabits({ report, fact }: Week): Fact[] {
  const { inspections, speed } = report.figures.current;
  return [
    inspections === 0
      ? "Get an inspection done this week, so that there is a grade to work from."
      : "Inspect a different shift this week, to see whether the standard holds.",
    speed
      ? "Keep timing the busiest hour, where a slip shows first."
      : "Time a few orders in each rush, so that speed can be judged.",
    "Join one temperature round, and thank the people who keep the logs.",
  ].map((habit) => fact("habit", {}, [habit]));
}

export function priorityFacts(week: Week): Fact[] {
  return [risks, failedItems, slowService, goodHabits].flatMap((find) => find(week));
}
