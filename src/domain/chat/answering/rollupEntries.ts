import { sumBy } from "es-toolkit/math";
import { dateText } from "../../calendar";
import { recordsPath } from "../../coach/evidence";
import { data, link, say, type Phrase } from "../../coach/phrase";
import type { Selection } from "../../reportRecords";
import type { DayEntry } from "../../reports/dayEntry";
import { countDuties } from "../../reports/dutyTally";
import { monthOf } from "../../reports/period";
import { rollupId } from "../../reports/rollup";
import { SIGNAL_KINDS, SIGNAL_NAMES } from "../../trustSignals";
import { tooManyRecords } from "../declined";
import { allows, type Measure } from "../query";
import type { Desk } from "./desk";
import type { Entry } from "./entry";
import { ofDuties } from "./logEntries";

/** A store-day holds about eight, so they fill a function's memory sooner than anything else. */
const MOST_TIMING_TALLIES = 600_000;

type Place = Pick<Entry, "id" | "storeId" | "date" | "keys">;

const copies = (length: number, entry: Entry) => Array.from({ length }, () => ({ ...entry }));

/** A rollup holds no ids for these, so each opens its day's list. */
function recordOn({ storeId, date }: Place, selection: Selection, what: Phrase, desk: Desk) {
  const path = recordsPath({ from: date, to: date }, selection, storeId);
  const line = () => say`${desk.storeName(storeId)}, ${dateText(date)}: ${link(what, path)}`;
  return { at: Date.parse(date), path, line };
}

function fixEntries({ fixes }: DayEntry, place: Place, desk: Desk): Entry[] {
  return fixes.flatMap(({ kind, subject, held, cameBack }) => {
    const keys = { [kind]: subject, category: desk.items.get(subject)?.category };
    const name = kind === "item" ? say`“${desk.itemText(subject)}”` : data(subject);
    const judged = (show: "fixes" | "fixesCameBack", verdict: string): Entry => ({
      ...{ ...place, keys, count: 1, states: { cameBack: show === "fixesCameBack" } },
      record: recordOn(place, { show, [kind]: subject }, say`${name} ${verdict}`, desk),
    });
    return [
      ...copies(held, judged("fixes", "held")),
      ...copies(cameBack, judged("fixesCameBack", "came back")),
    ];
  });
}

function signalEntries({ signals }: DayEntry, place: Place, desk: Desk): Entry[] {
  return SIGNAL_KINDS.flatMap((signal) => {
    if (signals[signal] === 0) return [];
    const record = recordOn(place, { show: signal }, [SIGNAL_NAMES[signal]], desk);
    return copies(signals[signal], { ...place, keys: { signal }, count: 1, states: {}, record });
  });
}

const timingsOf = ({ timings }: DayEntry, measure: Measure) =>
  timings.filter(
    ({ lane, part }) => allows(measure, "lane", lane) && allows(measure, "part", part),
  );

function dayEntries(day: DayEntry, measure: Measure, desk: Desk): Entry[] {
  const { subject } = measure;
  const { org, now } = desk.sources;
  const { storeId, date } = day;
  const place = {
    id: rollupId({ id: storeId, orgId: org.id }, monthOf(date)),
    storeId,
    date,
    keys: {},
  };
  if (subject === "fixes") return fixEntries(day, place, desk);
  if (subject === "signals") return signalEntries(day, place, desk);
  if (subject === "readings")
    return [{ ...place, count: day.readings, states: { flagged: day.flags } }];
  if (subject === "timings") {
    const { id } = place;
    return timingsOf(day, measure).map(({ lane, part, count, seconds, withinTarget }) => {
      const states = { overTarget: count - withinTarget };
      return { id, storeId, date, keys: { lane, part }, count, amount: seconds, states };
    });
  }
  const tallies =
    subject === "checks" || subject === "checklists"
      ? [day[subject]]
      : [day.checks, day.checklists];
  return [{ ...place, ...ofDuties(countDuties(tallies, now)) }];
}

export async function rollupEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  const days = await desk.days(measure);
  const tallies =
    measure.subject === "timings" ? sumBy(days, (day) => timingsOf(day, measure).length) : 0;
  if (tallies > MOST_TIMING_TALLIES) tooManyRecords();
  return days.flatMap((day) => dayEntries(day, measure, desk));
}
