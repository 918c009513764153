import { localClock, localDate } from "../../calendar";
import { data, link, person, say } from "../../coach/phrase";
import { FOOD_KIND_NAMES, mustBeCold } from "../../food/foodLimits";
import {
  ceilingText,
  FOOD_STATUS_NAMES,
  foodReadingText,
  isFoodFlag,
  standingFoodReadings,
  type FoodLog,
  type LoggedReading,
} from "../../food/foodLog";
import type { Measure } from "../query";
import { holdsWords } from "../reading/words";
import type { Desk } from "./desk";
import { partAt, whereAndWhen, type Entry } from "./entry";

function foodEntry(
  log: FoodLog,
  { at, userId }: Pick<LoggedReading, "at" | "userId">,
  readings: LoggedReading[],
  measure: Measure,
  desk: Desk,
): Entry[] {
  const { id, storeId, date, food, kind, status } = log;
  const store = desk.stores.get(storeId);
  if (!store) return [];
  const [path, flagged] = [`/food/${id}`, isFoodFlag(log)];
  const { limitC, at: deadline } = log.target;
  const aim =
    log.cooling && measure.subject === "food" && (flagged || status === "cooling")
      ? `; due at ${ceilingText(limitC, desk.sources.unit)} by ${localClock(deadline, store.timezone)}`
      : "";
  const line = () =>
    say`${whereAndWhen(store, localDate(at, store.timezone), at)}: ${data(food)} (${FOOD_KIND_NAMES[kind]}) ${readings.map(foodReadingText).join(", then ")}, ${link(FOOD_STATUS_NAMES[status].toLowerCase(), path)}, by ${person(userId)}${aim}`;
  return [
    {
      ...{ id, storeId, date, count: 1, record: { at, path, line } },
      keys: { food: kind, person: userId, part: partAt(at, store, measure) },
      states: {
        ...{ flagged, metLimit: status === "passed", cooling: status === "cooling" },
        [mustBeCold(kind) ? "tooWarm" : "tooCold"]: flagged,
      },
    },
  ];
}

/** One for each check or cooling batch. A batch is that of whoever began it. */
export async function foodEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  const dishes = [measure.facets, measure.except].flatMap(({ dish = [] }) => dish.flat());
  return (await desk.dated("foodLogs", measure)).flatMap((log) => {
    const dish = dishes.find((words) => holdsWords(log.food, words));
    const readings = standingFoodReadings(log.readings);
    const entries = foodEntry(log, { ...log, at: log.startedAt }, readings, measure, desk);
    return entries.map((entry) => ({ ...entry, keys: { ...entry.keys, dish } }));
  });
}

/** One for each reading. A batch raises one flag, which goes with its last reading. */
export async function foodReadingEntries(measure: Measure, desk: Desk): Promise<Entry[]> {
  return (await desk.dated("foodLogs", measure)).flatMap((log) =>
    standingFoodReadings(log.readings).flatMap((reading, index, all) => {
      const status = index === all.length - 1 ? log.status : "cooling";
      return foodEntry({ ...log, status }, reading.original, [reading], measure, desk);
    }),
  );
}
