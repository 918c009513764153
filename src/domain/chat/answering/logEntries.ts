import { groupBy } from "es-toolkit/array";
import { dateText, localClock, localDate } from "../../calendar";
import { CHECKLIST_NAMES, type ChecklistLog } from "../../checklist";
import { data, link, listed, person, quoted, say, type Phrase } from "../../coach/phrase";
import { dueOn, dutyStatus, type Duty } from "../../dueLogs";
import { excerpt } from "../../lastFail";
import { countDuties, tallyDuties, type DutyCounts } from "../../reports/dutyTally";
import { datesIn } from "../../reports/period";
import type { Store } from "../../store";
import { degreesText, fromCelsius } from "../../temperature";
import { standingReadings } from "../../tempLog";
import { LANE_NAMES, secondsText } from "../../timing";
import { MOST_RECORDS } from "../chatSources";
import { tooManyRecords } from "../declined";
import { hasCondition, type Measure } from "../query";
import type { Desk } from "./desk";
import { partAt, whereAndWhen, type Entry } from "./entry";
import { foodReadingEntries } from "./foodEntries";

/** A store-day holds about ten duties. */
const MOST_DUTY_DAYS = MOST_RECORDS / 10;

const LINES_NAMED = 5;
const OUTCOMES = {
  upcoming: "due later",
  due: "due now",
  done: "on time",
  doneLate: "done late",
  late: "overdue",
  missed: "missed",
};

async function equipmentEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  const [logs] = await Promise.all([desk.dated("tempLogs", measure), desk.equipment(measure)]);
  const { unit } = desk.sources;
  return standingReadings(logs).flatMap((reading): Entry | [] => {
    const { id, storeId, date, takenAt: at, readingC, outOfRange, userId, equipmentId } = reading;
    const store = desk.stores.get(storeId);
    if (!store) return [];
    const equipment = desk.pieces.get(equipmentId)?.name ?? reading.equipmentName;
    const tooWarm = outOfRange && (readingC ?? 0) > reading.maxC;
    const path = `/readings/${id}`;
    const line = () => {
      const shown =
        readingC === null ? "not in use" : degreesText(fromCelsius(readingC, unit), unit);
      const verdict = outOfRange
        ? `, out of range (too ${tooWarm ? "warm" : "cold"})`
        : ", in range";
      const written = outOfRange && excerpt(reading.correctiveNote);
      const note = written ? say`, who wrote ${quoted(written)}` : "";
      return say`${whereAndWhen(store, date, at)}: ${data(equipment)} ${link(shown, path)}${readingC === null ? "" : verdict}, by ${person(userId)}${note}`;
    };
    return {
      ...{ id, storeId, date, count: 1, amount: readingC ?? undefined, record: { at, path, line } },
      keys: { equipment, piece: equipmentId, person: userId, part: partAt(at, store, measure) },
      states: { flagged: outOfRange, tooWarm, tooCold: outOfRange && !tooWarm },
    };
  });
}

/** As in Reports, each reading of food counts too, though in no average. */
export async function readingEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  const { facets, stat, latestEach, bounds, conditions } = measure;
  const isOfDegrees =
    stat === "mean" || bounds.length > 0 || conditions.some(({ state }) => state !== "flagged");
  const isOfEquipment = facets.equipment || latestEach || isOfDegrees;
  const parts = [
    equipmentEntries(measure, desk),
    isOfEquipment ? [] : foodReadingEntries(measure, desk),
  ];
  return (await Promise.all(parts)).flat();
}

export async function timingEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  return (await desk.dated("timerSessions", measure)).flatMap((timing): Entry | [] => {
    const { id, storeId, date, startedAt: at, seconds, lane, overTarget, userId } = timing;
    const store = desk.stores.get(storeId);
    if (!store || timing.estimated) return [];
    const path = `/timings/${id}`;
    const line = () =>
      say`${whereAndWhen(store, date, at)}: ${LANE_NAMES[lane]} ${link(secondsText(seconds), path)}, ${overTarget ? "over" : "within"} target, timed by ${person(userId)}`;
    return {
      ...{ id, storeId, date, count: 1, amount: seconds, states: { overTarget } },
      keys: { lane, person: userId, part: partAt(at, store, measure) },
      record: { at, path, line },
    };
  });
}

export function ofDuties({ due, onTime, doneLate, late, missed }: DutyCounts) {
  return {
    count: due,
    states: { onTime, doneLate, missed, overdue: late, done: onTime + doneLate },
  };
}

type DutyDetails = Pick<Entry, "id" | "date" | "keys"> & {
  store: Store;
  title: Phrase;
  path: string;
};

function dutyEntry(
  duty: Duty,
  { store, title, path, ...details }: DutyDetails,
  { conditions, facets, range }: Measure,
  now: number,
): Entry[] {
  const status = dutyStatus(duty, now);
  const isAhead = status === "upcoming" || status === "due";
  // "Has Elm done its closing today?" is owed a "not yet".
  const isNamed = (facets.checklist ?? facets.round) && range.from === range.to;
  if (
    isAhead &&
    !hasCondition(conditions, "toDo") &&
    !(isNamed && hasCondition(conditions, "done"))
  )
    return [];
  const { date, keys } = details;
  const outcome = OUTCOMES[status];
  function line() {
    const done =
      duty.doneAt && keys.person
        ? say` at ${localClock(duty.doneAt, store.timezone)}, by ${person(keys.person)}`
        : "";
    return say`${data(store.name)}, ${dateText(date)}: ${title}, ${link(outcome, path)}${done}`;
  }
  const { states } = ofDuties(countDuties([tallyDuties([duty])], now));
  return [
    {
      ...details,
      count: 1,
      states: { ...states, toDo: isAhead || status === "late" },
      storeId: store.id,
      record: { at: duty.doneAt ?? duty.dueAt, path, line },
    },
  ];
}

function untickedText({ items }: ChecklistLog): Phrase {
  const left = items.filter(({ done }) => !done);
  if (left.length === 0 || left.length === items.length) return [];
  return left.length > LINES_NAMED
    ? say` (${left.length} lines left)`
    : say` (${listed(left.map(({ text }) => say`“${data(text)}”`))} left)`;
}

/** Every check and checklist that has fallen due, as the Logs tab works them out. */
export async function dutyEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  const { org, now, unit } = desk.sources;
  const stores = desk.storesIn(measure);
  const dates = datesIn(measure.range).filter((date) => date >= desk.firstDay);
  if (stores.length * dates.length > MOST_DUTY_DAYS) tooManyRecords();
  const [hasChecks, hasLists] = [measure.subject !== "checklists", measure.subject !== "checks"];
  const [equipment, readings, templates, lists] = await Promise.all([
    hasChecks ? desk.equipment(measure) : [],
    hasChecks ? desk.dated("tempLogs", measure) : [],
    hasLists ? desk.sources.checklistTemplates() : [],
    hasLists ? desk.dated("checklistLogs", measure) : [],
  ]);
  const dayOf = ({ storeId, date }: Pick<Entry, "storeId" | "date">) => `${storeId} ${date}`;
  const [readingsOn, listsOn] = [groupBy(readings, dayOf), groupBy(lists, dayOf)];

  function entriesOn(store: Store, date: string): Entry[] {
    const day = dayOf({ storeId: store.id, date });
    const logs = { tempLogs: readingsOn[day] ?? [], checklistLogs: listsOn[day] ?? [] };
    const { checks, checklists } = dueOn(date, { org, store, equipment, templates, ...logs });
    const ofChecks = checks.flatMap(({ equipment: piece, reading, time, ...duty }) => {
      const part = partAt((duty.opensAt + duty.dueAt) / 2, store, measure);
      const keys = {
        equipment: piece.name,
        piece: piece.id,
        round: time,
        part,
        person: reading?.userId,
      };
      const path = reading ? `/readings/${reading.id}` : `/replay?store=${store.id}&date=${date}`;
      const readingC = reading?.readingC ?? null;
      const read = readingC === null ? "" : ` (${degreesText(fromCelsius(readingC, unit), unit)})`;
      const title = say`${data(piece.name)} check of ${time}${read}`;
      return dutyEntry(
        duty,
        { id: (reading ?? piece).id, store, date, keys, path, title },
        measure,
        now,
      );
    });
    const ofLists = checklists.flatMap(({ log, required, ...duty }) => {
      const keys = { checklist: log.kind, person: log.completedBy ?? undefined };
      const path = `/stores/${store.id}/checklists/${date}/${log.kind}`;
      const title = say`${CHECKLIST_NAMES[log.kind]} checklist${untickedText(log)}`;
      return required
        ? dutyEntry(duty, { id: log.id, store, date, keys, path, title }, measure, now)
        : [];
    });
    return [...ofChecks, ...ofLists];
  }
  return stores.flatMap((store) => {
    const today = localDate(now, store.timezone);
    return dates.filter((date) => date <= today).flatMap((date) => entriesOn(store, date));
  });
}
