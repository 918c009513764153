import { dateText } from "../../calendar";
import { recordsPath } from "../../coach/evidence";
import { data, link, say, type Phrase } from "../../coach/phrase";
import type { Selection } from "../../reportRecords";
import type { DayEntry } from "../../reports/dayEntry";
import { countDuties } from "../../reports/dutyTally";
import { monthOf } from "../../reports/period";
import { rollupId } from "../../reports/rollup";
import { SIGNAL_KINDS, SIGNAL_NAMES } from "../../trustSignals";
import type { Measure, Subject } from "../query";
import type { Desk } from "./desk";
import type { Entry } from "./entry";
import { ofDuties } from "./logEntries";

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

function dayEntries(day: DayEntry, subject: Subject, desk: Desk): Entry[] {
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

export async function rollupEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  return (await desk.days(measure)).flatMap((day) => dayEntries(day, measure.subject, desk));
}
