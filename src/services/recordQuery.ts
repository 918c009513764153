import { chunk, orderBy as sortRecords } from "es-toolkit/array";
import {
  collection,
  orderBy,
  query,
  where,
  type Query,
  type WhereFilterOp,
} from "firebase/firestore";
import type { CollectionName, Records } from "@/domain/collections";
import type { User } from "@/domain/people";
import { backend } from "@/lib/backend";

export const MAX_DISJUNCTIONS = 30;
/** Firestore allows 100 filters and sorts once the alternatives are multiplied out. Two go to sorts. */
const MAX_FILTERS = 98;

type FieldOf<Name extends CollectionName> = keyof Records[Name] & string;

/** Which records, as plain data. Each shape needs its index in firestore.indexes.json. */
export interface RecordFilter<Name extends CollectionName> {
  collection: Name;
  orgId: string;
  /** Left out for records of the whole organisation, and for an admin's view of every store. */
  storeIds?: readonly string[];
  where?: [field: FieldOf<Name>, op: WhereFilterOp, value: unknown][];
  orderBy?: [field: FieldOf<Name>, direction: "asc" | "desc"];
}

export interface RecordQuery<Name extends CollectionName> extends RecordFilter<Name> {
  limit: number;
}

export type Place = Pick<RecordFilter<CollectionName>, "orgId" | "storeIds">;

/** The widest view of store records that the rules give this person. */
export function visibleTo({ orgId, role, storeIds }: User): Place {
  return role === "admin" ? { orgId } : { orgId, storeIds };
}

/** One Firestore query per group of stores, since a query allows only so many alternatives. */
export function firestoreQueries<Name extends CollectionName>(filter: RecordFilter<Name>): Query[] {
  const conditions = filter.where ?? [];
  const base = query(
    collection(backend().db, filter.collection),
    where("orgId", "==", filter.orgId),
    ...conditions.map((condition) => where(...condition)),
    ...(filter.orderBy ? [orderBy(...filter.orderBy)] : []),
  );
  if (!filter.storeIds) return [base];
  const alternatives = conditions.reduce(
    (count, [, , value]) => count * (Array.isArray(value) ? value.length : 1),
    1,
  );
  const field = filter.collection === "stores" ? "id" : "storeId";
  // Each alternative also names the organisation and its store.
  const room = Math.min(MAX_DISJUNCTIONS, MAX_FILTERS / (conditions.length + 2));
  return chunk(filter.storeIds, Math.floor(room / alternatives)).map((ids) =>
    query(base, where(field, "in", ids)),
  );
}

export function mergeParts<Name extends CollectionName>(
  { orderBy: order }: RecordFilter<Name>,
  parts: Records[Name][][],
): Records[Name][] {
  const records = ([] as Records[Name][]).concat(...parts);
  return order ? sortRecords(records, [order[0], "id"], [order[1]]) : records;
}
