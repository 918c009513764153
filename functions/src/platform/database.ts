import { createHash } from "node:crypto";
import { retry } from "es-toolkit/function";
import {
  getFirestore,
  type CollectionReference,
  type Query,
  type Transaction,
} from "firebase-admin/firestore";
import type { CollectionName, Records } from "@/domain/collections";
import { AppError } from "@/domain/errors";

const PAGE_SIZE = 500;

export function records<Name extends CollectionName>(name: Name) {
  return getFirestore().collection(name) as CollectionReference<Records[Name], Records[Name]>;
}

export function recordsOfOrg<Name extends CollectionName>(name: Name, orgId: string) {
  return records(name).where("orgId", "==", orgId);
}

/** Ids give no access, so children are always matched by organisation and store as well as parent. */
export function recordsOfStore<Name extends CollectionName>(
  name: Name,
  place: { orgId: string; storeId: string },
) {
  return recordsOfOrg(name, place.orgId).where("storeId", "==", place.storeId);
}

export async function list<Record>(
  query: Query<Record>,
  transaction?: Transaction,
): Promise<Record[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

export async function count<Record>(
  query: Query<Record>,
  transaction?: Transaction,
): Promise<number> {
  const counting = query.count();
  return (await (transaction ? transaction.get(counting) : counting.get())).data().count;
}

/** All that a query finds, with one page in memory. What was read may be changed along the way. */
export async function* pagesOf<Record>(query: Query<Record>, size = PAGE_SIZE) {
  for (let next = query.limit(size); ;) {
    const { docs } = await next.get();
    yield docs;
    if (docs.length < size) return;
    next = next.startAfter(docs.at(-1));
  }
}

export function onlyFields<Record, Field extends keyof Record & string>(
  query: Query<Record>,
  fields: Field[],
) {
  return query.select(...fields) as Query<Pick<Record, Field>>;
}

/** Null if the record is missing or belongs to another organisation. */
export async function findInOrg<Name extends CollectionName>(
  name: Name,
  orgId: string,
  id: string,
  transaction?: Transaction,
): Promise<Records[Name] | null> {
  const reference = records(name).doc(id);
  const record = (await (transaction ? transaction.get(reference) : reference.get())).data();
  return record?.orgId === orgId ? record : null;
}

export async function getInOrg<Name extends CollectionName>(
  ...lookup: Parameters<typeof findInOrg<Name>>
): Promise<Records[Name]> {
  const record = await findInOrg(...lookup);
  if (!record) throw new AppError("not-found");
  return record;
}

/** In one request. It leaves out what is missing or belongs to another organisation. */
export async function findAllInOrg<Name extends CollectionName>(
  name: Name,
  orgId: string,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<Records[Name][]> {
  if (ids.length === 0) return [];
  const wanted = ids.map((id) => records(name).doc(id));
  const found = await (transaction?.getAll(...wanted) ?? getFirestore().getAll(...wanted));
  return found
    .filter((document) => document.get("orgId") === orgId)
    .map((document) => document.data() as Records[Name]);
}

export async function getAllInOrg<Name extends CollectionName>(
  ...[name, orgId, ids, transaction]: Parameters<typeof findAllInOrg<Name>>
): Promise<Records[Name][]> {
  const found = await findAllInOrg(name, orgId, ids, transaction);
  if (found.length < ids.length) throw new AppError("not-found");
  return found;
}

/** The SDK starts an expired transaction again, but not one closed after a wait for a lock. */
const wasClosedUncommitted = (error: unknown) =>
  /Transaction is invalid or closed/.test(String(error));

export function transact<Value>(
  work: (transaction: Transaction) => Promise<Value>,
): Promise<Value> {
  // Of requests that contend, as few as one wins each round, so the default five can run out.
  const run = () => getFirestore().runTransaction(work, { maxAttempts: 10 });
  return retry(run, { retries: 3, shouldRetry: wasClosedUncommitted });
}

/** The same parts always give the same id, which makes a repeated request safe. */
export function derivedId(...parts: string[]): string {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 20);
}
