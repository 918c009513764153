import type { Fact, FactSection } from "../../coach/fact";
import { say, strong } from "../../coach/phrase";
import { counted, grouped } from "../../wording";
import {
  isTested,
  standsNow,
  type Facets,
  type Measure,
  type Scope,
  type StoreQuery,
  type Subject,
} from "../query";
import { listOfFirst, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { tallyOf } from "./entry";
import { fewMatching, recordFact } from "./examples";
import { factOf, fullFigure, linkedFigure, remark, valueText } from "./figureText";
import { gather } from "./gather";
import { namesOf, storesText } from "./labels";
import { plainMeasure } from "./reasons";
import { inspectionEntries } from "./visitEntries";

const STORES_SIDE_BY_SIDE = 6;

type Overview = Extract<StoreQuery, { form: "overview" }>;

function measuresOf(scope: Scope, safetyOnly: boolean): [string, Measure][] {
  const safety: [string, Measure][] = [
    ["Critical", plainMeasure(scope, "inspections", "critical")],
    ["Temperatures", plainMeasure(scope, "readings", "flagged")],
    ["Checks", plainMeasure(scope, "checks", "missed")],
    ["Logs", { ...plainMeasure(scope, "logs", "onTime"), stat: "rate" }],
  ];
  if (safetyOnly) return safety;
  const howMany = (subject: Subject): Measure => ({
    ...plainMeasure(scope, subject),
    stat: "count",
  });
  const now: [string, Measure] = ["Now", { ...howMany("actions"), frame: "open" }];
  if (scope.facets.person)
    return [
      ["Inspections", howMany("inspections")],
      ["Temperatures", plainMeasure(scope, "readings", "flagged")],
      ["Checklists", plainMeasure(scope, "checklists", "onTime")],
      ["Speed", howMany("timings")],
      now,
    ];
  return [
    ["Inspections", plainMeasure(scope, "inspections")],
    ...safety,
    [
      "Speed",
      {
        ...plainMeasure(scope, "timings"),
        conditions: [{ state: "overTarget", negated: true }],
        stat: "rate",
      },
    ],
    now,
  ];
}

/** With no inspections, one line says so. */
const isTelling = ({ kind, figures }: Fact, index: number) =>
  index === 0 || kind !== "inspections" || figures.all !== 0;

const tallied = async (measure: Measure, desk: Desk) =>
  tallyOf((await gather({ ...measure, form: "figure" }, desk)).entries, measure);

async function faultsOfTheDay(scope: Scope, desk: Desk): Promise<FactSection[]> {
  const kinds = [
    plainMeasure(scope, "readings", "flagged"),
    { ...plainMeasure(scope, "logs", "done"), conditions: [{ state: "done", negated: true }] },
  ] satisfies Measure[];
  const found = await Promise.all(kinds.map((measure) => fewMatching(measure, desk)));
  return ["Out of range", "Not done"].flatMap((heading, index) =>
    listOfFirst(found[index] ?? [], recordFact, { heading }),
  );
}

async function summaryOf(
  scope: Scope,
  { against, safetyOnly }: Overview,
  desk: Desk,
): Promise<FactSection[]> {
  const facts = await Promise.all(
    measuresOf(scope, safetyOnly).map(async ([title, measure]) => {
      const current = await tallied(measure, desk);
      if (standsNow(measure))
        return factOf(say`${title}: ${fullFigure(current, measure, desk)}`, measure, current);
      const before = await tallied({ ...measure, range: against }, desk);
      const isPartial = measure.stat === "count" && against.from < desk.firstDay;
      const isPart = measure.stat === "count" && isTested(measure);
      const was =
        before.value === null || before.all === 0 || isPartial
          ? ""
          : `; before, ${valueText(before.value, measure, desk)}${isPart ? ` of ${grouped(before.all)}` : ""}`;
      return factOf(say`${title}: ${linkedFigure(current, measure, desk)}${was}`, measure, current);
    }),
  );
  const people = scope.facets.person?.flat();
  const visits =
    desk.storesIn(scope).length === 1 && !people
      ? (await desk.days(scope)).flatMap((day) => day.inspections)
      : [];
  const latest = inspectionEntries(visits.slice(-1), desk, false).map(({ id, record }) =>
    remark(say`Last inspection: ${record?.line() ?? ""}`, [id]),
  );
  return [
    paragraph(
      remark(strong(people ? namesOf("person", people, scope, desk) : storesText(scope, desk))),
    ),
    { layout: "bullets", facts: [...facts.filter(isTelling), ...latest] },
    ...(people || scope.range.from < scope.range.to ? [] : await faultsOfTheDay(scope, desk)),
  ];
}

function oneByOne(query: Overview, desk: Desk): Facets[] {
  const { person, store = [] } = query.facets;
  if (person) return person.map((each) => ({ ...query.facets, person: [each] }));
  // "Morgan's stores against Priya's" is of two groups.
  if (store.length > 1 && store.flat().length > store.length)
    return store.map((ids) => ({ store: [ids] }));
  const stores = desk.storesIn(query).filter(({ archived }) => !archived || store.length > 0);
  return stores.map(({ id }) => ({ store: [[id]] }));
}

/** The headline figures of Reports, for the stores together or one after another. */
export async function overviewAnswer(query: Overview, desk: Desk): Promise<Answer> {
  // Every figure below is then taken from these reads.
  await desk.days(query);
  await desk.days({ ...query, range: query.against });
  const scopes = query.eachStore
    ? oneByOne(query, desk).map((facets) => ({ ...query, facets }))
    : [query];
  const summaries = await Promise.all(
    scopes.slice(0, STORES_SIDE_BY_SIDE).map((scope) => summaryOf(scope, query, desk)),
  );
  const more = scopes.length - STORES_SIDE_BY_SIDE;
  const rest =
    more > 0 &&
    remark(say`And ${counted(more, "more store")}. Ask for a ranking to see them together.`);
  return { ranges: [query.range, query.against], sections: [...summaries.flat(), paragraph(rest)] };
}
