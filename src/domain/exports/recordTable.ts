import { sortBy } from "es-toolkit/array";
import type { CsvCell } from "../csv";
import type { Store } from "../store";
import { storeTimeText, zoneAt } from "../storeZone";

/** Turns ids and instants into what a reader knows: names, and the store's own time. */
interface Wording {
  person(userId: string | null): string | null;
  time(at: number | null): string | null;
}

export interface RecordTable<Row> {
  recordOf(row: Row): { id: string; storeId: string; date: string };
  /** The instant that puts a day's rows in order. */
  at(row: Row): number;
  /** By heading. */
  columns: Record<string, (row: Row, wording: Wording) => CsvCell | boolean | undefined>;
}

export function headingsOf<Row>({ columns }: RecordTable<Row>): string[] {
  return ["Store", "Store code", "Day", ...Object.keys(columns), "Timezone", "UTC", "Record id"];
}

function cellOf(value: CsvCell | boolean | undefined): CsvCell {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  return value ?? null;
}

/** One store's rows, oldest first. */
export function cellsOf<Row>(
  table: RecordTable<Row>,
  store: Store,
  rows: readonly Row[],
  nameOf: (userId: string) => string,
): CsvCell[][] {
  const wording: Wording = {
    person: (userId) => (userId === null ? null : nameOf(userId)),
    time: (at) => (at === null ? null : storeTimeText(store, at, "YYYY-MM-DD HH:mm")),
  };
  const columns = Object.values(table.columns);
  const placed = rows.map((row) => {
    const { id, date } = table.recordOf(row);
    return { row, id, date, at: table.at(row) };
  });
  return sortBy(placed, ["date", "at"]).map(({ row, id, date, at }) => [
    store.name,
    store.code,
    date,
    ...columns.map((column) => cellOf(column(row, wording))),
    zoneAt(store, at),
    new Date(at).toISOString(),
    id,
  ]);
}
