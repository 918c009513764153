import { forEachAsync, groupBy } from "es-toolkit/array";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { pagesOf } from "./database";

/** Narrows a run of a job to one organisation, or to the time that it has. */
export interface RunBounds {
  orgId?: string;
  timeUp?: AbortSignal;
}

type Due<Record> = [QueryDocumentSnapshot<Record>, ...QueryDocumentSnapshot<Record>[]];

interface Serving<Record> extends RunBounds {
  atOnce: number;
  pageSize?: number;
  /** Those of a page that give the same key are served together. Without it, each is alone. */
  keyOf?: (record: Record) => string;
  serve(due: Due<Record>): Promise<unknown>;
}

/**
 * Goes once through what a query finds, until time is up. A failure is logged, and holds up nothing
 * else. Gives the number served.
 */
export async function serveDue<Record>(
  query: Query<Record>,
  { orgId, timeUp, atOnce, pageSize, keyOf, serve }: Serving<Record>,
): Promise<number> {
  let served = 0;
  async function serveInTime(due: Due<Record>) {
    if (timeUp?.aborted) return;
    try {
      await serve(due);
      served += 1;
    } catch (error) {
      logError(`${due[0].ref.path} was due, and could not be served.`, error);
    }
  }
  for await (const page of pagesOf(orgId ? query.where("orgId", "==", orgId) : query, pageSize)) {
    const groups = groupBy(page, (each) => keyOf?.(each.data()) ?? each.ref.path);
    await forEachAsync(Object.values(groups) as Due<Record>[], serveInTime, {
      concurrency: atOnce,
    });
    if (timeUp?.aborted) break;
  }
  return served;
}

/** For work that can make more work due. Whatever `serve` does not fail must end up not due. */
export async function serveUntilNoneDue<Record>(
  query: Query<Record>,
  serving: Serving<Record>,
): Promise<void> {
  let served;
  do served = await serveDue(query, serving);
  while (served > 0 && !serving.timeUp?.aborted);
}
