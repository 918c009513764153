import type { Query, Transaction } from "firebase-admin/firestore";
import { count, list } from "./database";
import { listWhereIn, MOST_IN_A_QUERY } from "./listWhereIn";

interface Wanted<Field> {
  field: Field;
  values: readonly string[];
  /** A range that holds more records than this for each value is not worth reading whole. */
  mostEach: number;
}

/** Firestore orders text by its UTF-8 bytes, which JavaScript does not. */
const inIndexOrder = (a: string, b: string) => Buffer.compare(Buffer.from(a), Buffer.from(b));

/**
 * The records that hold any of these values. The app sends large jobs in sorted parts, so a part's
 * values usually lie together, and one range replaces a look-up for each.
 */
export async function listAmong<Field extends string, Held extends Record<Field, string>>(
  query: Query<Held>,
  { field, values, mostEach }: Wanted<Field>,
  transaction: Transaction,
): Promise<Held[]> {
  if (values.length > MOST_IN_A_QUERY) {
    const sorted = [...values].sort(inIndexOrder);
    const range = query.where(field, ">=", sorted[0]).where(field, "<=", sorted.at(-1));
    if ((await count(range, transaction)) <= mostEach * values.length)
      return (await list(range, transaction)).filter((record) => values.includes(record[field]));
  }
  return listWhereIn(query, field, values, transaction);
}
