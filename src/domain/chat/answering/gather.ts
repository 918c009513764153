import { groupBy, orderBy, uniqBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import type { DayEntry } from "../../reports/dayEntry";
import { countDuties } from "../../reports/dutyTally";
import { monthOf } from "../../reports/period";
import { rollupId } from "../../reports/rollup";
import {
  dimensionsOf,
  type Dimension,
  type Measure,
  type MeasureQuery,
  type Subject,
} from "../query";
import { lastDays } from "../reading/periods";
import { allTime } from "../understanding/dates";
import { actionEntries } from "./actionEntries";
import type { Desk } from "./desk";
import { inScope, tallyOf, type Entry } from "./entry";
import { dutyEntries, ofDuties, readingEntries, timingEntries } from "./logEntries";
import { inspectionEntries, itemEntries, visitsOf } from "./visitEntries";

const IN_EVERY_ROLLUP: Dimension[] = ["store", "weekday", "day", "week", "month"];
const ROLLED_UP: Partial<Record<Subject, Dimension[]>> = {
  inspections: ["category", "grade"],
  items: ["category", "item"],
  timings: ["lane", "part"],
};
const LOOK_BACK_DAYS = [2, 14, 90];

const dimensionsUsed = (query: MeasureQuery) => [
  ...dimensionsOf({ ...query.facets, ...query.except }),
  ...("by" in query && query.by ? [query.by] : []),
];

/** Whether passes are counted beside fails, which gives a rate. */
export const countsPasses = ({ facets, stat, conditions }: Measure) =>
  facets.item !== undefined ||
  stat === "rate" ||
  conditions.some(({ state, negated }) => state === "failed" && negated);

/** Reports' rollups answer whatever they can, so that a figure is the one that Reports shows. */
function needsRecords(query: MeasureQuery): boolean {
  const { subject, form, bounds, conditions, stat } = query;
  const rolledUp = [...IN_EVERY_ROLLUP, ...(ROLLED_UP[subject] ?? [])];
  if (form === "records" || dimensionsUsed(query).some((each) => !rolledUp.includes(each)))
    return true;
  if (subject === "inspections") return false;
  if (subject === "items") return countsPasses(query);
  const isOfDegrees =
    stat === "mean" || query.latestEach || conditions.some(({ state }) => state !== "flagged");
  return (
    bounds.length > 0 || conditions.length > 1 || Boolean(subject === "readings" && isOfDegrees)
  );
}

function dayEntries(day: DayEntry, subject: Subject, { sources: { org, now } }: Desk): Entry[] {
  const { storeId, date } = day;
  const place = {
    id: rollupId({ id: storeId, orgId: org.id }, monthOf(date)),
    storeId,
    date,
    keys: {},
  };
  if (subject === "readings")
    return [{ ...place, count: day.readings, states: { flagged: day.flags } }];
  if (subject === "timings") {
    return day.timings.map(({ lane, part, count, seconds, withinTarget }) => ({
      ...{ ...place, keys: { lane, part }, count, amount: seconds },
      states: { overTarget: count - withinTarget },
    }));
  }
  const tallies =
    subject === "checks" || subject === "checklists"
      ? [day[subject]]
      : [day.checks, day.checklists];
  return [{ ...place, ...ofDuties(countDuties(tallies, now)) }];
}

const holderOf = ({ storeId, keys }: Entry) => keys.piece ?? storeId;

function latest(entries: Entry[], { latestEach }: Measure): Entry[] {
  if (!latestEach) return entries;
  return Object.values(groupBy(entries, holderOf)).flatMap((ofOne) =>
    orderBy(ofOne, [({ record }) => record?.at], ["desc"]).slice(0, latestEach),
  );
}

async function visitEntries(query: MeasureQuery, desk: Desk) {
  const all = await visitsOf(query, desk, needsRecords(query));
  const ofVisits = { ...query, facets: pick(query.facets, ["person", "weekday"]), except: {} };
  const held = latest(inScope(inspectionEntries(all, desk, false), ofVisits), query);
  const kept = new Set(held.map(({ id }) => id));
  const visits = all.filter(({ id }) => kept.has(id));
  const entries =
    query.subject === "items"
      ? itemEntries(visits, desk, countsPasses(query))
      : inspectionEntries(visits, desk, dimensionsUsed(query).includes("category"));
  // "Critical items" narrows what is looked at, so that shares are of those items alone.
  const critical =
    query.subject === "items" && query.conditions.find(({ state }) => state === "critical");
  const wanted = entries.filter(
    ({ states }) => !critical || Boolean(states.critical) !== Boolean(critical.negated),
  );
  return { held, entries: inScope(wanted, query) };
}

async function entriesIn(query: MeasureQuery, desk: Desk) {
  const { subject } = query;
  if (subject === "inspections" || subject === "items") return visitEntries(query, desk);
  const ofRecords =
    { actions: actionEntries, readings: readingEntries, timings: timingEntries }[
      subject as string
    ] ?? dutyEntries;
  const all =
    subject === "actions" || needsRecords(query)
      ? await ofRecords(query, desk)
      : (await desk.days(query)).flatMap((day) => dayEntries(day, subject, desk));
  const entries = latest(inScope(all, query), query);
  return { held: entries, entries };
}

/** A query's entries. One that looks back comes back with the range that it needed. */
export async function gather<Query extends MeasureQuery>(asked: Query, desk: Desk) {
  if (dimensionsUsed(asked).some((each) => each === "piece" || each === "equipment"))
    await desk.equipment(asked);
  if (!asked.looksBack) return { query: asked, entries: (await entriesIn(asked, desk)).entries };

  const ever = allTime(desk);
  const stores = desk.storesIn(asked).filter(({ archived }) => !archived).length;
  for (const range of LOOK_BACK_DAYS.map((days) => lastDays(days, desk.today))) {
    if (range.from <= ever.from) break;
    const query = { ...asked, range };
    const { held, entries } = await entriesIn(query, desk);
    const isEnough = query.latestEach
      ? uniqBy(held, ({ storeId }) => storeId).length >= stores &&
        held.length >= uniqBy(held, holderOf).length * query.latestEach
      : tallyOf(entries, query).hits >= (("most" in query && Number(query.most)) || 1);
    if (isEnough) return { query, entries };
  }
  const query = { ...asked, range: ever };
  return { query, entries: (await entriesIn(query, desk)).entries };
}
