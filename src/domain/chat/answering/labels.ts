import { uniq } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import { ACTION_STATUSES } from "../../action";
import { dateText } from "../../calendar";
import { CHECKLIST_KINDS, CHECKLIST_NAMES, type ChecklistKind } from "../../checklist";
import { data, listed, person, say, type Phrase } from "../../coach/phrase";
import { FOOD_KIND_NAMES, type FoodKind } from "../../food/foodLimits";
import { rangeText } from "../../reportFilter";
import { DAY_PART_DETAILS, DAY_PARTS, type DayPart } from "../../reports/dayParts";
import { datesIn } from "../../reports/period";
import { GRADES } from "../../scoring";
import { CATEGORIES, CATEGORY_NAMES, type Category } from "../../template";
import { LANE_NAMES, LANES, type Lane } from "../../timing";
import { SIGNAL_NAMES, type SignalKind } from "../../trustSignals";
import { grouped } from "../../wording";
import {
  allows,
  dimensionsOf,
  isOfInspector,
  isTime,
  type Dimension,
  type Measure,
  type Scope,
} from "../query";
import { WEEKDAYS, whole } from "../reading/periods";
import type { Desk } from "./desk";
import { CLOCK_PARTS } from "./entry";

/** What one of each is called, and several. */
export const GROUP_NOUNS: Record<Dimension, [string, string?]> = {
  store: ["store"],
  person: ["person", "people"],
  category: ["category", "categories"],
  item: ["item"],
  grade: ["grade"],
  round: ["round"],
  checklist: ["checklist"],
  food: ["kind of food check", "kinds of food check"],
  dish: ["food"],
  title: ["action"],
  signal: ["kind of signal", "kinds of signal"],
  lane: ["lane"],
  equipment: ["kind of equipment", "kinds of equipment"],
  piece: ["piece of equipment", "pieces of equipment"],
  part: ["part of the day", "parts of the day"],
  status: ["status", "statuses"],
  weekday: ["day of the week", "days of the week"],
  day: ["day"],
  week: ["week"],
  month: ["month"],
};

export function labelOf(
  dimension: Dimension,
  key: string,
  { range, byClock }: Pick<Measure, "range" | "byClock">,
  desk: Desk,
): Phrase {
  switch (dimension) {
    case "store":
      return desk.storeName(key);
    case "person":
      return person(key);
    case "item":
      return say`“${desk.itemText(key)}”`;
    case "equipment":
      return data(key);
    case "dish":
    case "title":
      return data(upperFirst(key));
    case "piece": {
      const { name = "", storeId = "" } = desk.pieces.get(key) ?? {};
      return say`${data(name)} at ${desk.storeName(storeId)}`;
    }
    case "category":
      return [CATEGORY_NAMES[key as Category].full];
    case "lane":
      return [LANE_NAMES[key as Lane]];
    case "part":
      return byClock
        ? CLOCK_PARTS.flatMap(({ part, name }) => (part === key ? name : []))
        : [DAY_PART_DETAILS[key as DayPart].name];
    case "checklist":
      return [CHECKLIST_NAMES[key as ChecklistKind]];
    case "food":
      return [FOOD_KIND_NAMES[key as FoodKind]];
    case "signal":
      return [SIGNAL_NAMES[key as SignalKind]];
    case "grade":
      return [`Grade ${key}`];
    case "round":
      return [`The ${key} round`];
    case "status":
      return [upperFirst(key)];
    case "weekday":
      return [`${upperFirst(WEEKDAYS[Number(key)] ?? "")}s`];
    case "day":
      return [dateText(key, "ddd, MMM D")];
    case "week":
    case "month": {
      const [from = key] = [key, range.from, desk.firstDay].sort().slice(-1);
      const [to = key] = [whole(dimension, key).to, range.to].sort();
      return [rangeText({ from, to }, desk.today)];
    }
  }
}

const RUNS_OF_DAYS: Record<string, string> = { "60": "Weekends", "12345": "Weekdays" };

export const namesOf = (
  dimension: Dimension,
  keys: string[],
  scope: Pick<Measure, "range" | "byClock">,
  desk: Desk,
): Phrase => {
  const days = dimension === "weekday" && RUNS_OF_DAYS[keys.join("")];
  return days ? [days] : listed(keys.map((key) => labelOf(dimension, key, scope, desk)));
};

/** Every group that could have records, so that one with none can be named. */
export function possibleKeys(by: Dimension, measure: Measure, desk: Desk): readonly string[] {
  const { range, conditions } = measure;
  const storeIds = new Set(
    desk.storesIn(measure).flatMap(({ id, archived }) => (archived ? [] : id)),
  );
  if (by === "store") return [...storeIds];
  if (by === "person") {
    const here = desk.sources.people.filter(
      (each) => !each.disabled && each.storeIds.some((id) => storeIds.has(id)),
    );
    return here.map(({ id }) => id);
  }
  if (by === "piece" || by === "equipment") {
    const pieces = [...desk.pieces.values()].filter(
      ({ storeId, name, archived }) =>
        !archived && storeIds.has(storeId) && allows(measure, "equipment", name),
    );
    return pieces.map((piece) => (by === "piece" ? piece.id : piece.name));
  }
  if (by === "item") {
    const critical = conditions.find(({ state }) => state === "critical");
    return desk.sources.items
      .filter(
        (item) =>
          item.active &&
          allows(measure, "category", item.category) &&
          (!critical || item.critical !== Boolean(critical.negated)),
      )
      .map(({ id }) => id);
  }
  if (isTime(by))
    return uniq(
      datesIn(range).flatMap((date) => (date < desk.firstDay ? [] : whole(by, date).from)),
    );
  const fixed: Partial<Record<Dimension, readonly string[]>> = {
    ...{ category: CATEGORIES, lane: LANES, part: DAY_PARTS },
    ...{ grade: GRADES, checklist: CHECKLIST_KINDS, status: ACTION_STATUSES },
  };
  return fixed[by] ?? [];
}

export function storesText(scope: Scope, desk: Desk): Phrase {
  const { facets, except } = scope;
  const stores = desk.storesIn(scope);
  if (facets.store || stores.length === 1) return listed(stores.map(({ name }) => data(name)));
  if (except.store)
    return say`All your stores except ${namesOf("store", except.store.flat(), scope, desk)}`;
  return [
    stores.some(({ archived }) => archived)
      ? "All your stores"
      : `All ${grouped(stores.length)} of your stores`,
  ];
}

/** Everything but stores that a measure is narrowed to: "Drive-thru", "Lunch", "by Priya". */
export function narrowings(measure: Measure, desk: Desk, apartFrom?: Dimension): Phrase[] {
  const { subject, byRaiser, facets, except, latestEach } = measure;
  const whose = subject !== "actions" ? "by " : byRaiser ? "raised by " : "assigned to ";
  const told = (named: Scope["facets"], before: string) =>
    dimensionsOf(named)
      .filter((each) => each !== "store" && (before || each !== apartFrom))
      .filter((each) => each !== "weekday" || named[each]?.flat().length !== WEEKDAYS.length)
      .map(
        (each) =>
          say`${before}${each === "person" ? whose : ""}${namesOf(each, named[each]?.flat() ?? [], measure, desk)}`,
      );
  const mixesLanes = subject === "timings" && !facets.lane && apartFrom !== "lane";
  const record = subject === "readings" ? "reading" : "inspection";
  const onlyLatest = latestEach === 1 ? `latest ${record}` : `latest ${latestEach} ${record}s`;
  const isOfEach =
    (subject === "readings" && facets.equipment?.flat().length !== 1) ||
    (desk.storesIn(measure).length > 1 && !isOfInspector(measure));
  return [
    ...told(facets, ""),
    ...(mixesLanes ? [["all lanes"]] : []),
    ...told(except, "except "),
    ...(latestEach ? [[`${onlyLatest}${isOfEach ? " of each" : ""}`]] : []),
  ];
}

export const withCommas = (parts: Phrase[]): Phrase =>
  parts.flatMap((part, index) => (index ? say`, ${part}` : part));

export const titleOf = (measure: Measure, desk: Desk) =>
  withCommas([storesText(measure, desk), ...narrowings(measure, desk)]);
