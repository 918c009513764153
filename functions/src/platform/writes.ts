import { chunk, forEachAsync } from "es-toolkit/array";
import { getFirestore, GrpcStatus, type Query, type WriteBatch } from "firebase-admin/firestore";
import { pagesOf } from "./database";

const BATCH_SIZE = 250;
const BATCHES_AT_ONCE = { concurrency: 4 };
const DELETES_AT_ONCE = { concurrency: 50 };

/** Any number of writes. They are not all or none, so the caller must be safe to repeat. */
export async function inBatches<Item>(
  items: readonly Item[],
  add: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  async function commit(some: Item[]) {
    const batch = getFirestore().batch();
    for (const item of some) add(batch, item);
    await batch.commit();
  }
  await forEachAsync(chunk(items, BATCH_SIZE), commit, BATCHES_AT_ONCE);
}

/** One by one, since the size of what a batch deletes counts against its limit. */
export async function deleteAll<Record>(query: Query<Record>): Promise<void> {
  for await (const page of pagesOf(query.select()))
    await forEachAsync(page, async ({ ref }) => void (await ref.delete()), DELETES_AT_ONCE);
}

/** False if the write was refused because its document had changed since it was read. */
export async function unlessOvertaken(write: Promise<unknown>): Promise<boolean> {
  const { FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND } = GrpcStatus;
  try {
    await write;
    return true;
  } catch (error) {
    const { code } = error as { code: GrpcStatus };
    if ([FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND].includes(code)) return false;
    throw error;
  }
}
