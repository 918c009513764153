import { groupBy, orderBy, uniqBy } from "es-toolkit/array";
import { pick } from "es-toolkit/object";
import {
  dimensionsOf,
  hasCondition,
  isOfInspector,
  OF_EVERY_RECORD,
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
import { foodEntries } from "./foodEntries";
import { dutyEntries, readingEntries, timingEntries } from "./logEntries";
import { rollupEntries } from "./rollupEntries";
import { signalEntries } from "./signalEntries";
import { inspectionEntries, itemEntries, visitsOf } from "./visitEntries";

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
const countsPasses = ({ facets, stat, conditions }: Measure) =>
  facets.item !== undefined ||
  stat === "rate" ||
  conditions.some(({ state, negated }) => state === "failed" && negated);

/** Reports' rollups answer whatever they can, so that a figure is the one that Reports shows. */
function needsRecords(query: MeasureQuery): boolean {
  const { subject, form, bounds, conditions, stat } = query;
  const rolledUp = [...OF_EVERY_RECORD, ...(ROLLED_UP[subject] ?? [])];
  if (["record", "records", "episodes"].includes(form) || hasCondition(conditions, "toDo"))
    return true;
  if (dimensionsUsed(query).some((each) => !rolledUp.includes(each))) return true;
  if (subject === "inspections") return false;
  if (subject === "items") return countsPasses(query);
  // A tally sums the amounts of all its records, and not of those that pass a test.
  if (stat === "mean" && conditions.length > 0) return true;
  const isOfDegrees =
    stat === "mean" || query.latestEach || conditions.some(({ state }) => state !== "flagged");
  return (
    bounds.length > 0 || conditions.length > 1 || Boolean(subject === "readings" && isOfDegrees)
  );
}

const holderOf = ({ storeId, keys }: Entry) => keys.piece ?? storeId;

function latest(entries: Entry[], measure: Measure): Entry[] {
  const { latestEach } = measure;
  if (!latestEach) return entries;
  const ownerOf = isOfInspector(measure) ? ({ keys }: Entry) => keys.person ?? "" : holderOf;
  return Object.values(groupBy(entries, ownerOf)).flatMap((ofOne) =>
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

function sourceOf(query: MeasureQuery) {
  const { subject } = query;
  if (subject === "actions") return actionEntries;
  if (subject === "food") return foodEntries;
  if (query.signalsIn) return signalEntries;
  if (subject === "fixes" || subject === "signals" || !needsRecords(query)) return rollupEntries;
  if (subject === "readings") return readingEntries;
  return subject === "timings" ? timingEntries : dutyEntries;
}

async function entriesIn(query: MeasureQuery, desk: Desk) {
  const { subject } = query;
  if (subject === "inspections" || subject === "items") return visitEntries(query, desk);
  const all = await sourceOf(query)(query, desk);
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
