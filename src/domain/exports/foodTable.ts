import { FOOD_KIND_NAMES } from "../food/foodLimits";
import {
  FOOD_STATUS_NAMES,
  foodLimitText,
  standingFoodReadings,
  type FoodLog,
  type LoggedReading,
} from "../food/foodLog";
import { toCelsius } from "../temperature";
import type { RecordTable } from "./recordTable";

type FoodRow = LoggedReading & { log: FoodLog; takenAt: number; stands: boolean };

/** Every version of every reading, with each correction straight after what it replaced. */
export function foodRows(logs: readonly FoodLog[]): FoodRow[] {
  return logs.flatMap((log) =>
    standingFoodReadings(log.readings).flatMap(({ original, replaced, ...latest }) =>
      [...replaced, latest].map((each) => ({
        ...each,
        log,
        takenAt: original.at,
        stands: each === latest,
      })),
    ),
  );
}

export const FOOD_TABLE: RecordTable<FoodRow> = {
  recordOf: ({ id, log: { storeId, date } }) => ({ id, storeId, date }),
  at: (row) => row.takenAt,
  columns: {
    Taken: (row, { time }) => time(row.takenAt),
    Food: ({ log }) => log.food,
    Check: ({ log }) => FOOD_KIND_NAMES[log.kind],
    Reading: (row) => row.enteredValue,
    Unit: (row) => (row.enteredValue === null ? null : `°${row.enteredUnit}`),
    "Reading (°C)": (row) =>
      row.enteredValue === null ? null : toCelsius(row.enteredValue, row.enteredUnit),
    Limit: (row) => foodLimitText(row.log, row.enteredUnit),
    // On its first reading alone, as that stands, so that counting the column counts each flag once.
    Result: ({ id, correctsId, stands, log }) =>
      stands && (correctsId ?? id) === log.id ? FOOD_STATUS_NAMES[log.status] : null,
    Deadline: ({ log }, { time }) => time(log.cooling && log.target.at),
    Note: (row) => row.note,
    Replaced: (row) => !row.stands,
    Logged: (row, { time }) => time(row.at),
    "Logged by": (row, { person }) => person(row.userId),
    "Corrects id": (row) => row.correctsId,
    "Check or batch id": ({ log }) => log.id,
  },
};
