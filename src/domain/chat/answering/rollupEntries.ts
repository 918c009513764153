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

/** A rollup holds no ids for these, so each opens its day's list. */
export function recordOn({ storeId, date }: Place, selection: Selection, what: Phrase, desk: Desk) {
  const path = recordsPath({ from: date, to: date }, selection, storeId);
  const line = () => say`${desk.storeName(storeId)}, ${dateText(date)}: ${link(what, path)}`;
  return { at: Date.parse(date), path, line };
}

/** Those that a rollup counts together are numbered, so that their lines differ. */
function alike(
  length: number,
  entry: Place & Pick<Entry, "states">,
  selection: Selection,
  what: Phrase,
  desk: Desk,
): Entry[] {
  return Array.from({ length }, (_, index) => {
    const told = length > 1 ? say`${what} (${index + 1} of ${length} that day)` : what;
    return { ...entry, count: 1, record: recordOn(entry, selection, told, desk) };
  });
}

function fixEntries({ fixes }: DayEntry, place: Place, desk: Desk): Entry[] {
  return fixes.flatMap(({ kind, subject, held, cameBack }) => {
    const keys = { [kind]: subject, category: desk.items.get(subject)?.category };
    const name = kind === "item" ? say`“${desk.itemText(subject)}”` : data(subject);
    function judged(count: number, show: "fixes" | "fixesCameBack", verdict: string) {
      const entry = { ...place, keys, states: { cameBack: show === "fixesCameBack" } };
      return alike(count, entry, { show, [kind]: subject }, say`${name} ${verdict}`, desk);
    }
    return [...judged(held, "fixes", "held"), ...judged(cameBack, "fixesCameBack", "came back")];
  });
}

function countedSignals({ signals }: DayEntry, place: Place, desk: Desk): Entry[] {
  return SIGNAL_KINDS.filter((signal) => signals[signal] > 0).flatMap((signal) => {
    const entry = { ...place, keys: { signal }, states: {} };
    return alike(signals[signal], entry, { show: signal }, [SIGNAL_NAMES[signal]], desk);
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
  if (subject === "signals") return countedSignals(day, place, desk);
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
