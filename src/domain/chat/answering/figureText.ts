import { compact, maxBy, minBy, uniq } from "es-toolkit/array";
import { round, sumBy } from "es-toolkit/math";
import { DAY, HOUR } from "../../calendar";
import { recordsPath } from "../../coach/evidence";
import type { Fact } from "../../coach/fact";
import { link, say, type Phrase } from "../../coach/phrase";
import { selectionSchema, type RecordList } from "../../reportRecords";
import { shareOf } from "../../reports/figures";
import { degreesText, fromCelsius } from "../../temperature";
import { secondsText } from "../../timing";
import { counted, durationText, grouped, percentText } from "../../wording";
import {
  hasCondition,
  isTested,
  type Condition,
  type Dimension,
  type Measure,
  type State,
  type Subject,
} from "../query";
import type { Desk } from "./desk";
import { countIn, type Tally } from "./entry";

const NOUNS: Record<Subject, [string, string?]> = {
  inspections: ["inspection"],
  items: ["answer"],
  timings: ["timing"],
  readings: ["reading"],
  checks: ["temperature check"],
  checklists: ["checklist"],
  logs: ["check or checklist", "checks and checklists"],
  actions: ["action"],
  food: ["food check or batch", "food checks and batches"],
  fixes: ["judged fix", "judged fixes"],
  signals: ["record signal"],
};

const FRAME_NOUNS: Record<NonNullable<Measure["frame"]>, [string, string]> = {
  open: ["open action", "open actions"],
  unverified: ["action waiting to be verified", "actions waiting to be verified"],
  raised: ["action raised", "actions raised"],
  done: ["action completed", "actions completed"],
  verified: ["action verified", "actions verified"],
  due: ["action due", "actions due"],
};

const STATE_WORDS: Record<State, [is: string, isNot: string]> = {
  failed: ["failed", "passed"],
  critical: ["critical", "not critical"],
  flagged: ["out of range", "in range"],
  tooWarm: ["too warm", "not too warm"],
  tooCold: ["too cold", "not too cold"],
  overTarget: ["over target", "within target"],
  done: ["done", "not done"],
  onTime: ["on time", "not on time"],
  doneLate: ["done late", "not done late"],
  missed: ["missed", "not missed"],
  toDo: ["still to do", "no longer to do"],
  overdue: ["overdue", "not overdue"],
  acknowledged: ["acknowledged", "not acknowledged"],
  verified: ["verified", "not verified"],
  reopened: ["reopened", "never reopened"],
  metLimit: ["passed", "not passed"],
  cooling: ["still cooling", "no longer cooling"],
  cameBack: ["came back", "held"],
};
const OWN_WORDS: Partial<Record<Subject, Partial<typeof STATE_WORDS>>> = {
  inspections: {
    failed: ["failed with a D or an F", "passed with a C or better"],
    critical: ["with a critical fail", "with no critical fail"],
  },
  food: { flagged: ["flagged", "not flagged"], tooCold: ["not hot enough", "hot enough"] },
};

const stateText = (subject: Subject, { state, negated }: Condition) =>
  (OWN_WORDS[subject]?.[state] ?? STATE_WORDS[state])[negated ? 1 : 0];

function amountText(amount: number, { subject }: Measure, { sources: { unit } }: Desk): string {
  if (subject === "timings") return secondsText(Math.round(amount));
  if (subject === "readings") return degreesText(fromCelsius(amount, unit), unit);
  if (subject !== "actions") return percentText(amount);
  return amount >= 2 * DAY && amount % DAY
    ? `${round(amount / DAY, 1)} days (${Math.round(amount / HOUR)} h)`
    : durationText(amount);
}

export function valueText(value: number, measure: Measure, desk: Desk): string {
  if (measure.stat === "mean") return amountText(value, measure, desk);
  return measure.stat === "rate" ? percentText(value) : grouped(value);
}

function testText(measure: Measure, desk: Desk): string {
  const { subject, conditions, bounds, grades, clock } = measure;
  const timed = { age: "with an age ", lateness: "with a delay ", toDone: "with a time to done " };
  return [
    ...conditions.map((condition) => stateText(subject, condition)),
    ...bounds.map(
      ({ is, value }) =>
        `${clock ? timed[clock] : ""}${is} ${amountText(Number(value), measure, desk)}`,
    ),
    ...(grades ? [`graded ${grades.join(" or ")}`] : []),
  ].join(" and ");
}

function nounsOf({ subject, frame, facets }: Measure): [string, string?] {
  const kinds = facets.food?.flat();
  if (kinds?.join() === "cooling") return ["batch", "batches"];
  if (kinds && !kinds.includes("cooling")) return ["food check"];
  return frame ? FRAME_NOUNS[frame] : NOUNS[subject];
}

function meanName({ subject, clock }: Measure): string {
  if (clock) return { age: "age", lateness: "delay", toDone: "time to done" }[clock];
  return { inspections: "score", readings: "temperature" }[subject as string] ?? "time";
}

const isOnlyFails = ({ subject, conditions }: Measure) =>
  subject === "items" && conditions.every(({ negated }) => !negated);
const failNoun = ({ conditions }: Measure) =>
  conditions.some(({ state }) => state === "critical") ? "critical fail" : "fail";

/** "average score", "number of readings out of range" */
export function figureName(measure: Measure, desk: Desk): string {
  if (measure.stat === "mean") return `average ${meanName(measure)}`;
  if (measure.stat === "count" && isOnlyFails(measure)) return `number of ${failNoun(measure)}s`;
  return `${measure.stat === "rate" ? "share" : "number"} of ${recordsName(measure, desk)}`;
}

/** "readings out of range" */
export function recordsName(measure: Measure, desk: Desk): string {
  const [one, many = `${one}s`] = nounsOf(measure);
  return `${many} ${measure.subject === "fixes" ? "that " : ""}${testText(measure, desk)}`.trim();
}

function leadText(
  { all, hits, rate, mean, matching }: Tally,
  measure: Measure,
  desk: Desk,
): string {
  const [one, many = `${one}s`] = nounsOf(measure);
  const test = testText(measure, desk);
  // Where only fails were read, there is no whole for them to be a part of.
  if (isOnlyFails(measure) && measure.stat === "count" && !measure.facets.item)
    return counted(hits, failNoun(measure));
  // Nor where only open actions were.
  if (measure.frame === "due" && test === "not done")
    return counted(hits, "open action due", "open actions due");
  // Nor are yesterday's finished batches any part of what is cooling now.
  if (test === "still cooling") return `${counted(hits, one, many)} ${test}`;
  if (all === 0) return `no ${many.replace(" and ", " or ")}`;
  if (measure.stat === "mean") {
    if (mean === null) return `${counted(all, one, many)}, with no ${meanName(measure)} to average`;
    const measured = sumBy(matching, ({ amount, count }) => (amount === undefined ? 0 : count));
    const over =
      measure.clock === "toDone"
        ? counted(measured, "finished action")
        : counted(measured, one, many);
    return `average ${meanName(measure)} ${amountText(mean, measure, desk)} over ${over} ${test}`.trim();
  }
  if (!isTested(measure)) return counted(all, one, many);
  const verb = measure.subject === "actions" ? (hits === 1 || all === 1 ? "is " : "are ") : "";
  const share = all > 1 ? ` (${percentText(rate ?? 0)})` : "";
  return `${grouped(hits)} of ${counted(all, one, many)} ${verb}${test}${share}`;
}

/** The other figures of the same records, which a manager would ask for next. */
function detailText({ entries, matching, all, mean }: Tally, measure: Measure, desk: Desk): string {
  const { subject, stat, frame, conditions } = measure;
  const inState = (state: State, negated = false) =>
    !hasCondition(conditions, state, negated) &&
    `${grouped(negated ? all - countIn(entries, state) : countIn(entries, state))} ${stateText(subject, { state, negated })}`;
  const amounts = matching.flatMap(({ amount, record }) => (record ? (amount ?? []) : []));
  const [lowest, highest] = [minBy, maxBy].map((end) =>
    amountText(end(amounts, Number) ?? 0, measure, desk),
  );
  const spread = stat === "mean" && amounts.length > 1 && `lowest ${lowest}, highest ${highest}`;
  const average =
    stat !== "mean" &&
    !isTested(measure) &&
    mean !== null &&
    `averaging ${amountText(mean, measure, desk)}`;
  const withinTarget = percentText(shareOf(all - countIn(entries, "overTarget"), all) ?? 0);
  const differentItems = uniq(matching.map(({ keys }) => keys.item)).length;
  const ofFood = sumBy(entries, ({ keys }) => (keys.food ? 1 : 0));
  const waiting = countIn(entries, "overdue");
  const duties = [
    inState("onTime"),
    inState("doneLate"),
    !measure.facets.person && inState("missed"),
    waiting > 0 && inState("overdue") && `${grouped(waiting)} overdue but still possible`,
  ];
  const details: Record<Subject, (string | false)[]> = {
    ...{ checks: duties, checklists: duties, logs: duties },
    items: [
      differentItems > 1 &&
        differentItems < matching.length &&
        counted(differentItems, "different item"),
    ],
    inspections: [average, spread],
    food: [
      !isTested(measure) && inState("flagged"),
      countIn(entries, "cooling") > 0 && inState("cooling"),
    ],
    fixes: [inState("cameBack"), inState("cameBack", true)],
    signals: [],
    readings: isTested(measure)
      ? [spread]
      : [
          spread,
          ofFood > 0 && `${grouped(all - ofFood)} of equipment and ${grouped(ofFood)} of food`,
          inState("flagged"),
        ],
    timings:
      conditions.length > 0
        ? [inState("overTarget"), inState("overTarget", true)]
        : [average, !isTested(measure) && `${withinTarget} within target`],
    actions:
      isTested(measure) || stat === "mean"
        ? []
        : ({
            open: [inState("overdue"), inState("acknowledged", true)],
            raised: [inState("done"), inState("done", true)],
          }[frame as string] ?? []),
  };
  return all === 0 ? "" : compact(details[subject]).join(", ");
}

function listOf({ subject, conditions, frame }: Measure): RecordList {
  const has = (state: State, negated = false) => hasCondition(conditions, state, negated);
  if (subject === "fixes") return has("cameBack") ? "fixesCameBack" : "fixes";
  if (subject === "inspections" || subject === "items")
    return has("critical") ? "criticalFails" : "inspections";
  if (subject === "timings") return "timings";
  if (subject === "signals") return "identicalReadings";
  if (frame === "open") return has("overdue") ? "overdueActions" : "openActions";
  if (subject === "actions") return frame === "due" ? "openActions" : "actionsRaised";
  if (has("flagged") || has("tooWarm") || has("tooCold")) return "flags";
  if (subject === "logs" || !(has("missed") || has("done", true) || has("overdue")))
    return "logsDue";
  return subject === "checks" ? "missedChecks" : "overdueChecklists";
}

/** The one record, or the narrowest of the app's lists that holds them all. */
function pathOf({ matching, entries }: Tally, measure: Measure, desk: Desk): string {
  const [first, second] = matching;
  if (first?.record && !second) return first.record.path;
  const [piece, otherPiece] = uniq(entries.map(({ keys }) => keys.piece));
  if (piece && !otherPiece && measure.subject === "readings") return `/history/${piece}`;
  const only = (dimension: Dimension) => {
    const [key, another] = measure.facets[dimension]?.flat() ?? [];
    return another ? undefined : key;
  };
  const selection = selectionSchema.parse({
    show: only("signal") ?? first?.keys.signal ?? listOf(measure),
    category: only("category"),
    item: only("item"),
    lane: only("lane"),
    equipment: measure.subject === "fixes" ? only("equipment") : undefined,
    part: measure.subject === "timings" ? only("part") : undefined,
    person: measure.subject === "actions" && !measure.byRaiser ? only("person") : undefined,
  });
  const [from = "", to = ""] = [measure.range.from, measure.range.to].map((date) =>
    date > desk.today ? desk.today : date,
  );
  return recordsPath({ from, to }, selection, only("store"));
}

/** A figure, linked to its records. `narrowed` is the measure as one group of it sees it. */
export function linkedFigure(
  tally: Tally,
  measure: Measure,
  desk: Desk,
  narrowed = measure,
): Phrase {
  const text = leadText(tally, measure, desk);
  // The sentence above a group has already named its figure.
  const brief =
    measure.stat === "rate" && tally.rate !== null
      ? `${percentText(tally.rate)} (${grouped(tally.hits)} of ${grouped(tally.all)})`
      : text.replace(`average ${meanName(measure)} `, "");
  return link(narrowed === measure ? text : brief, pathOf(tally, narrowed, desk));
}

export function fullFigure(tally: Tally, measure: Measure, desk: Desk, narrowed = measure): Phrase {
  const detail = detailText(tally, measure, desk);
  return say`${linkedFigure(tally, measure, desk, narrowed)}${detail && `; ${detail}`}`;
}

export function factOf(
  says: Phrase,
  { subject }: Measure,
  { all, hits, rate, mean, matching }: Tally,
): Fact {
  return {
    kind: subject,
    says,
    figures: { all, hits, rate, mean },
    recordIds: uniq(matching.map(({ id }) => id)),
  };
}

export const remark = (says: Phrase, recordIds: string[] = []): Fact => ({
  kind: "remark",
  says,
  figures: {},
  recordIds,
});
