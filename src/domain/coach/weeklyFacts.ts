import { maxBy, minBy } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import type { Selection } from "../reportRecords";
import { accountabilityOf } from "../reports/accountability";
import { undoneCount } from "../reports/dutyTally";
import { meanScore, shareOf } from "../reports/figures";
import { cameBackIn } from "../reports/holdRates";
import { changeOf, forBoth, type Compared } from "../reports/period";
import { rankStores, type RankedStore } from "../reports/ranking";
import { speedByLane } from "../reports/speed";
import { CATEGORIES, CATEGORY_NAMES } from "../template";
import { LANE_NAMES, secondsText } from "../timing";
import { counted, grouped, percentText } from "../wording";
import { CAME_BACK_ADVICE } from "./advice";
import type { Briefing, Fact } from "./fact";
import { movementText } from "./movement";
import { data, listed, person, quoted, say, strong, type Phrase } from "./phrase";
import type { Week } from "./week";
import { PRIORITIES, priorityFacts } from "./weeklyPriorities";

/** A smaller change, in points, is noise. */
const MOVED_FROM = 2;
const STORES_AT_EACH_END = 3;

const sinceLastWeek = (change: number | null) =>
  change === null ? "" : `, ${movementText(change)} the week before`;

function undoneFixes({ report, items, behind, fact }: Week): Fact[] {
  const found = cameBackIn(report);
  const count = sumBy(found, (each) => each.cameBack);
  const [latest] = found;
  if (!latest) return [];
  const text = latest.kind === "item" ? items.get(latest.subject)?.text : latest.subject;
  const which = text ? say`${count > 1 ? ", most recently" : ":"} ${quoted(text)}` : "";
  const says = say`${behind(counted(count, "fix", "fixes"), { show: "fixesCameBack" })} did not hold${which}.`;
  return [fact("cameBack", { count }, says, { advice: [CAME_BACK_ADVICE] })];
}

function headline({ report, behind, fact }: Week): Fact[] {
  const { inspections, scorePct } = report.figures.current;
  if (scorePct === null)
    return [fact("score", { inspections }, say`No inspection was done this week.`)];
  const change = changeOf(forBoth(report.figures, (each) => each.scorePct));
  const visits = behind(
    inspections === 1 ? "The week’s inspection" : counted(inspections, "inspection"),
    { show: "inspections" },
  );
  const says = say`${visits} ${inspections === 1 ? "scored" : "averaged"} ${strong(percentText(scorePct))}${sinceLastWeek(change)}.`;
  return [fact("score", { inspections, scorePct, change }, says)];
}

type Scored = { name: Phrase; scores: Compared<number | null>; narrowed: Partial<Selection> };

/** The largest rise and the largest fall. */
function movers({ behind, fact }: Week, candidates: Scored[]): Fact[] {
  const moved = candidates.map((each) => ({ ...each, change: changeOf(each.scores) ?? 0 }));
  return [1, -1].flatMap((direction) => {
    const most = maxBy(moved, ({ change }) => change * direction);
    if (!most || most.change * direction < MOVED_FROM) return [];
    const { name, scores, narrowed, change } = most;
    const reached = behind(percentText(scores.current ?? 0), { show: "inspections", ...narrowed });
    const says = say`${name} ${change > 0 ? "rose" : "fell"} from ${percentText(scores.before ?? 0)} to ${reached}.`;
    return fact("moved", { ...scores }, says, { risk: Math.abs(change) });
  });
}

function whatMoved(week: Week): Fact[] {
  const { days, stores } = week.report;
  const inspections = forBoth(days, (each) => each.flatMap((day) => day.inspections));
  const byCategory = CATEGORIES.map((category) => ({
    name: [CATEGORY_NAMES[category].full],
    scores: forBoth(inspections, (each) => meanScore(each, category)),
    narrowed: { category },
  }));
  const byStore = stores.map(({ store, figures }) => ({
    name: data(store.name),
    scores: forBoth(figures, (each) => each.scorePct),
    narrowed: { at: store.id },
  }));
  return [...movers(week, week.isChain ? byStore : []), ...movers(week, byCategory)];
}

function bestAndWorst({ report, behind, fact }: Week): Fact[] {
  const ranked = rankStores(report, "score").filter(({ value }) => value.current !== null);
  const scoreOf = ({ value }: RankedStore) => value.current ?? 0;
  const named = Math.min(STORES_AT_EACH_END, Math.ceil(ranked.length / 4));
  const best = ranked.slice(0, named);
  const cutOff = minBy(best, scoreOf);
  if (!cutOff || report.stores.length < 2) return [];
  const worst = ranked
    .filter((each) => scoreOf(each) < scoreOf(cutOff))
    .slice(-named)
    .reverse();
  const ends = Object.entries({ Best: best, Worst: worst }).flatMap(([end, stores]) => {
    const each = stores.map(
      (one) =>
        say`${data(one.store.name)} at ${behind(percentText(scoreOf(one)), { show: "inspections", at: one.store.id })}`,
    );
    const figures = Object.fromEntries(stores.map((one) => [one.store.id, scoreOf(one)]));
    return stores.length > 0 ? fact("ranking", figures, say`${end}: ${listed(each)}.`) : [];
  });
  const unseen = report.stores.filter(
    ({ store, figures }) => !store.archived && figures.current.inspections === 0,
  );
  if (unseen.length === 0) return ends;
  const which =
    unseen.length > STORES_AT_EACH_END
      ? counted(unseen.length, "store")
      : listed(unseen.map(({ store }) => data(store.name)));
  return [...ends, fact("uninspected", { stores: unseen.length }, say`Not inspected: ${which}.`)];
}

function foodSafety({ report, behind, fact }: Week): Fact[] {
  const { readings, flags, criticalFails, checks, checklists, logsOnTimePct } =
    report.figures.current;
  const { before } = report.figures;
  const facts: Fact[] = [];
  if (criticalFails > 0) {
    const visits = behind(counted(criticalFails, "inspection"), { show: "criticalFails" });
    facts.push(fact("criticalFails", { criticalFails }, say`${visits} had a critical fail.`));
  }
  const flagged = behind(
    `${flags > 0 ? grouped(flags) : "None"} of ${counted(readings, "reading")}`,
    { show: "flags" },
  );
  const against =
    before.readings > 0 && before.flags !== flags
      ? `, against ${before.flags > 0 ? grouped(before.flags) : "none"} the week before`
      : "";
  facts.push(
    fact(
      "flags",
      { readings, flags, flagsBefore: before.flags },
      readings > 0
        ? say`${flagged} ${flags > 1 ? "were" : "was"} out of range${against}.`
        : say`No temperature was logged.`,
    ),
  );
  if (logsOnTimePct !== null) {
    const change = changeOf(forBoth(report.figures, (each) => each.logsOnTimePct));
    const [missedChecks, overdueChecklists] = [checks.missed, undoneCount(checklists)];
    const gap = (count: number, what: string, show: Selection["show"]) =>
      count > 0 ? [behind(counted(count, what), { show })] : [];
    const gaps = [
      ...gap(missedChecks, "temperature check", "missedChecks"),
      ...gap(overdueChecklists, "checklist", "overdueChecklists"),
    ];
    const onTime = behind(`${percentText(logsOnTimePct)} of logs`, { show: "logsDue" });
    const says = say`${onTime} were on time${sinceLastWeek(change)}.${gaps.length > 0 ? say` Not done: ${listed(gaps)}.` : ""}`;
    facts.push(fact("logs", { logsOnTimePct, change, missedChecks, overdueChecklists }, says));
  }
  return facts;
}

function speed({ report, behind, fact }: Week): Fact[] {
  const lanes = speedByLane(report).flatMap(({ lane, allDay }) => {
    if (!allDay.current) return [];
    const { count, averageSeconds, withinTargetPct } = allDay.current;
    const change = changeOf(forBoth(allDay, (each) => each?.withinTargetPct ?? null));
    const timings = behind(counted(count, "timing"), { show: "timings", lane });
    const says = say`${LANE_NAMES[lane]} averaged ${secondsText(averageSeconds)} over ${timings}: ${percentText(withinTargetPct)} within target${sinceLastWeek(change)}.`;
    return fact("speed", { ...allDay.current, change }, says, { risk: 100 - withinTargetPct });
  });
  return lanes.length > 0 ? lanes : [fact("speed", { count: 0 }, say`Nothing was timed.`)];
}

function followThrough({ report, behind, fact }: Week): Fact[] {
  const people = accountabilityOf(report);
  const total = (field: "assigned" | "acknowledged" | "done") =>
    sumBy(people, (each) => each.followThrough.current[field]);
  const [assigned, done] = [total("assigned"), total("done")];
  const acknowledgedPct = shareOf(total("acknowledged"), assigned);
  const raised = fact(
    "actionsRaised",
    { assigned, acknowledgedPct, done },
    acknowledgedPct === null
      ? say`No action was raised.`
      : say`${behind(counted(assigned, "action"), { show: "actionsRaised" })} raised: ${percentText(acknowledgedPct)} acknowledged, and ${done > 0 ? grouped(done) : "none"} done.`,
  );
  const overdue = report.overdueActions.length;
  const [latest] = people;
  if (!latest || overdue === 0)
    return [
      raised,
      fact("overdueActions", { overdue }, say`Nothing was overdue when this was written.`),
    ];
  const theirs = latest.overdueActions.length;
  const holder =
    theirs === overdue
      ? say`, ${overdue > 1 ? "all " : ""}with ${person(latest.userId)}.`
      : say`. ${person(latest.userId)} had ${behind(`${grouped(theirs)} of them`, { show: "overdueActions", person: latest.userId })}.`;
  const says = say`${behind(counted(overdue, "action"), { show: "overdueActions" })} ${overdue > 1 ? "were" : "was"} overdue when this was written${holder}`;
  const recordIds = report.overdueActions.map(({ id }) => id);
  return [raised, fact("overdueActions", { overdue, theirs }, says, { recordIds })];
}

export function weeklyBriefing(week: Week): Briefing {
  return {
    sections: [
      { layout: "paragraph", facts: undoneFixes(week) },
      { layout: "paragraph", facts: headline(week) },
      {
        heading: "Three priorities",
        layout: "numbered",
        facts: priorityFacts(week),
        most: PRIORITIES,
      },
      { heading: "What moved", layout: "bullets", facts: whatMoved(week) },
      { heading: "Best and worst stores", layout: "bullets", facts: bestAndWorst(week) },
      { heading: "Food safety", layout: "bullets", facts: foodSafety(week) },
      { heading: "Speed", layout: "bullets", facts: speed(week) },
      { heading: "Follow-through", layout: "bullets", facts: followThrough(week) },
    ],
  };
}
