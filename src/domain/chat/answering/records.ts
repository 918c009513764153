import { difference, orderBy, union, uniq, uniqBy, xor } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { dateText, daysBetween, weekdayOf } from "../../calendar";
import type { Fact, FactSection } from "../../coach/fact";
import { say, strong } from "../../coach/phrase";
import { secondsText } from "../../timing";
import { counted } from "../../wording";
import { notRecorded } from "../declined";
import {
  isDuty,
  isTested,
  standsNow,
  type Measure,
  type MeasureQuery,
  type RecordQuery,
} from "../query";
import { lastDays } from "../reading/periods";
import { allTime } from "../understanding/dates";
import { listOfFirst, onlyRecord, paragraph, type Answer } from "./answer";
import type { Desk } from "./desk";
import { keyOf, tallyOf, type Entry, type Tally } from "./entry";
import { askedAbout, examplesOf, headline, newestFirst, recordFact } from "./examples";
import { factOf, fullFigure, recordsName, remark } from "./figureText";
import { gather } from "./gather";
import { mixesEquipment, rangesOf, requireOneKind } from "./grouping";
import { groupsAnswer, leadingStore } from "./groups";
import { titleOf } from "./labels";
import { withNotes } from "./notes";
import { itemEntries } from "./visitEntries";

async function figureFact(
  measure: Measure,
  desk: Desk,
  title = titleOf(measure, desk),
): Promise<Fact> {
  const { query, entries } = await gather({ ...measure, form: "figure" }, desk);
  const tally = tallyOf(entries, query);
  return factOf(say`${title}: ${fullFigure(tally, query, desk)}.`, query, tally);
}

/** A second figure is worth giving only if it counts other records. */
function unlessSame(fact: Fact, { matching }: Tally): Fact | null {
  return xor(
    fact.recordIds,
    matching.map(({ id }) => id),
  ).length > 0
    ? fact
    : null;
}

function noneDue({ range, ...scope }: Measure, desk: Desk): Fact {
  const isClosed =
    range.from === range.to &&
    desk.storesIn(scope).every((store) => store.closedWeekdays.includes(weekdayOf(range.from)));
  return remark(
    say`None fell due${isClosed ? `: ${dateText(range.from, "dddd")} is a closed day` : ""}.`,
  );
}

/** "What is due?" may also mean logs, and whatever was due earlier. */
async function alsoWaiting(measure: Measure, desk: Desk): Promise<FactSection[]> {
  const { facets, except, frame, orLogs: state } = measure;
  if (!state) return [];
  if (state === "ahead")
    return [paragraph(remark(say`Each open day’s checks and checklists fall due as well.`))];
  const logs: Measure = {
    ...{ subject: "logs", stat: "count", conditions: [{ state }], bounds: [], except },
    facets: omit(facets, ["person"]),
    range: lastDays(state === "overdue" ? 2 : 1, desk.today),
  };
  if (state === "overdue")
    return [paragraph(await figureFact(logs, desk, ["Today’s and yesterday’s logs"]))];
  const overdue: Measure = { ...measure, frame: "open", conditions: [{ state: "overdue" }] };
  const left = await recordsAnswer({ ...logs, form: "records", sort: "at", first: "lowest" }, desk);
  return [
    paragraph(frame === "due" && (await figureFact(overdue, desk, ["Due on any day"]))),
    ...left.sections,
  ];
}

/** The other thing that the same words may have meant, or what the figure is judged by. */
async function companion(measure: Measure, tally: Tally, desk: Desk): Promise<Fact | null> {
  const { entries } = tally;
  const { subject, facets, frame, range } = measure;
  const isMine = facets.person?.flat().join() === desk.sources.askerId;
  if (subject === "actions" && isMine && frame !== "due") {
    const everyones = { ...measure, facets: omit(facets, ["person"]) };
    return unlessSame(await figureFact(everyones, desk, ["With everyone else’s"]), tally);
  }
  if (subject === "readings" && measure.stat === "mean" && range.to === desk.today) {
    const [latest, another] = uniqBy(newestFirst(entries), ({ keys }) => keys.piece);
    return latest?.record && !another
      ? remark(say`The latest: ${latest.record.line()}.`, [latest.id])
      : null;
  }
  if (frame === "done" && !isTested(measure)) {
    const raised: Measure = { ...measure, frame: "raised", conditions: [{ state: "done" }] };
    return figureFact(raised, desk, ["Going instead by the day each was raised, as Reports does"]);
  }
  const ever = allTime(desk);
  if (
    frame === "raised" &&
    measure.stat === "mean" &&
    tally.mean === null &&
    range.from > ever.from
  )
    return figureFact({ ...measure, range: ever }, desk, [`Since ${dateText(ever.from)}`]);
  if (subject === "checks" && measure.stat === "rate" && !facets.round)
    return figureFact(
      { ...measure, subject: "readings", conditions: [{ state: "flagged", negated: true }] },
      desk,
    );
  if (isDuty(subject) && entries.length === 0 && !facets.person) return noneDue(measure, desk);
  if (subject === "fixes")
    return remark(
      say`As in Reports, a fix counts on the day that it was judged, not the day it was made.`,
    );
  if (subject === "signals")
    return remark(say`A signal is a reason to look. It proves nothing, and names no person.`);
  if (subject !== "timings" || !facets.lane) return null;
  const target = (await desk.sources.targets()).find(
    ({ lane }) => lane === facets.lane?.flat().join(),
  );
  const { mean } = tallyOf(entries, { ...measure, conditions: [], bounds: [] });
  if (!target || mean === null) return null;
  const gap = counted(Math.abs(mean - target.targetSeconds), "second");
  const verdict = `${gap} ${mean > target.targetSeconds ? "over" : "inside"}`;
  return remark(
    say`The average of ${secondsText(mean)} is ${verdict} the current target of ${secondsText(target.targetSeconds)}.`,
    [target.id],
  );
}

export async function figureAnswer(asked: Measure, desk: Desk): Promise<Answer> {
  if (asked.subject === "timings" && !asked.facets.lane)
    return groupsAnswer({ ...asked, form: "groups", by: "lane" }, desk);
  const { query, entries } = await gather({ ...asked, form: "figure" }, desk);
  if (mixesEquipment(entries, query))
    return groupsAnswer({ ...query, form: "groups", by: "equipment" }, desk);
  const tally = tallyOf(entries, query);
  const few = newestFirst(await examplesOf(tally, query, desk));
  const examples = query.subject === "items" ? await withNotes(few, desk) : few;
  return {
    ranges: rangesOf(query),
    record: onlyRecord(askedAbout(tally, query), query),
    sections: [
      paragraph(headline(tally, query, desk), await companion(query, tally, desk)),
      ...listOfFirst(
        standsNow(query) ? orderBy(examples, ["amount"], ["desc"]) : examples,
        recordFact,
      ),
      ...(await alsoWaiting(query, desk)),
    ],
  };
}

export async function recordAnswer(query: RecordQuery, desk: Desk): Promise<Answer> {
  const { entries } = await gather({ ...query, conditions: [] }, desk);
  const found = entries.filter(({ id, record }) => id === query.id && record?.at === query.at);
  if (found.length === 0) notRecorded();
  return {
    ranges: rangesOf(query),
    sections: [
      paragraph(isTested(query) && headline(tallyOf(found, query), query, desk)),
      ...listOfFirst(found, recordFact),
    ],
  };
}

const ENDS = {
  at: { highest: "The latest", lowest: "The earliest" },
  amount: { highest: "The highest", lowest: "The lowest" },
};
const DURATION_ENDS = { highest: "The longest", lowest: "The shortest" };

export async function recordsAnswer(
  asked: Extract<MeasureQuery, { form: "records" }>,
  desk: Desk,
): Promise<Answer> {
  const { query, entries } = await gather(asked, desk);
  const { sort, first, most, onePer, subject } = query;
  if (sort === "amount") requireOneKind(entries, query);
  const tally = tallyOf(entries, query);
  const sortedBy = (entry: Entry) => (sort === "at" ? entry.record?.at : entry.amount);
  const sortable = newestFirst(tally.matching).filter((entry) => sortedBy(entry) !== undefined);
  const sorted = orderBy(sortable, [sortedBy], [first === "highest" ? "desc" : "asc"]);
  const found = onePer ? uniqBy(sorted, (entry) => keyOf(entry, onePer)) : sorted;
  const last = most === undefined ? undefined : found[most - 1];
  // Whatever ties with the last one asked for has as good a claim.
  const shown = last
    ? found.slice(0, found.findLastIndex((entry) => sortedBy(entry) === sortedBy(last)) + 1)
    : found;

  const isPicked =
    (most !== undefined || onePer !== undefined || query.latestEach !== undefined) &&
    shown.length > 0;
  const ends =
    sort === "amount" && (subject === "timings" || subject === "actions")
      ? DURATION_ENDS
      : ENDS[sort];
  const order = query.latestEach
    ? shown.length > 1
      ? `, ${ends[first].slice(4)} first:`
      : ":"
    : `. ${ends[first]}${isTested(query) ? ` of the ${recordsName(query, desk)}` : ""}:`;
  const summary: Measure = mixesEquipment(entries, query) ? { ...query, stat: "count" } : query;
  const [storeId, otherStore] = uniq(shown.map((entry) => entry.storeId));
  const [userId, otherPerson] = uniq(shown.map(({ keys }) => keys.person));
  const [date, otherDate] = uniq(shown.map((entry) => entry.date));
  const equipment = shown[0]?.keys.equipment;
  const day = isPicked && subject !== "actions" && !otherDate ? date : undefined;
  const visits = query.explained ? shown.flatMap(({ scored }) => scored ?? []) : [];
  const failed = itemEntries(visits, desk, false);
  const misses = isPicked ? [] : difference(await examplesOf(tally, query, desk), shown);
  const daysAgo = day && query.looksBack && !query.explained ? daysBetween(day, desk.today) : 0;
  return {
    ranges: rangesOf(query, isPicked),
    record: onlyRecord(shown, query),
    focus: {
      ...(day && { day: [[day]] }),
      ...(storeId && !otherStore && { store: [[storeId]] }),
      ...(equipment &&
        shown.length === 1 &&
        subject === "readings" && { equipment: [[equipment]] }),
      ...(userId &&
        !otherPerson &&
        isPicked &&
        (day || subject === "actions") && { person: [[userId]] }),
    },
    sections: [
      isPicked
        ? paragraph(remark(say`${strong(titleOf(query, desk))}${order}`))
        : paragraph(headline(tally, summary, desk), await companion(query, tally, desk)),
      ...listOfFirst(
        query.withNotes ? await withNotes(shown, desk) : union(misses, shown),
        recordFact,
      ),
      ...(isPicked ? [] : await alsoWaiting(query, desk)),
      ...listOfFirst(failed, recordFact, { heading: "What failed" }),
      paragraph(daysAgo > 0 && remark(say`That was ${counted(daysAgo, "day")} ago.`)),
      paragraph(sort === "amount" && !onePer && (await leadingStore(query, first, desk))),
    ],
  };
}
