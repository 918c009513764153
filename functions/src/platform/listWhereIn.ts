import { chunk, flatMapAsync } from "es-toolkit/array";
import type { Query, Transaction } from "firebase-admin/firestore";
import { list } from "./database";

/** Firestore allows 100 filters and sorts, and each value repeats a query's five filters or fewer. */
export const MOST_IN_A_QUERY = 19;

/** An "in" query over any number of values. */
export function listWhereIn<Record>(
  query: Query<Record>,
  field: string,
  values: readonly string[],
  transaction?: Transaction,
): Promise<Record[]> {
  return flatMapAsync(chunk(values, MOST_IN_A_QUERY), (some) =>
    list(query.where(field, "in", some), transaction),
  );
}
