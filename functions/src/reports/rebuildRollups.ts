import { forEachAsync, groupBy } from "es-toolkit/array";
import { error as logError } from "firebase-functions/logger";
import { localDate, MINUTE } from "@/domain/calendar";
import { monthOf } from "@/domain/reports/period";
import type { RollupMark } from "@/domain/reports/rollupMark";
import type { Store } from "@/domain/store";
import { recordsOfOrg } from "../platform/database";
import type { Job } from "../platform/job";
import { clearUnchanged, leaveMarks, putOff, rollupMarks, type SeenMark } from "./marks";
import { rebuildStore } from "./rebuildStore";

const MARKS_A_PASS = 5000;
const STORES_AT_ONCE = 25;
/** No store is begun after this, so that a run ends before the next is due. */
const TIME_A_RUN = 50_000;
const RETRY_AFTER = 5 * MINUTE;

async function passToStores(orgId: string, marks: readonly RollupMark[]): Promise<void> {
  const { docs } = await recordsOfOrg("stores", orgId).select().get();
  await leaveMarks(marks.flatMap((mark) => docs.map(({ id }) => ({ ...mark, storeId: id }))));
}

/** The marks of one store, or those of an organisation as a whole. */
async function serve(seen: readonly SeenMark[], now: number): Promise<void> {
  const marks = seen.map((each) => each.data());
  const [{ orgId, storeId }] = marks as [RollupMark];
  if (storeId === null) await passToStores(orgId, marks);
  else if (!(await rebuildStore({ orgId, storeId }, marks, now))) return;
  await clearUnchanged(seen);
}

/** Serves the marks that are due, oldest first. Gives the number of stores that failed. */
export async function rebuildMarked(
  now: number,
  { orgId, timeUp }: { orgId?: string; timeUp?: AbortSignal } = {},
): Promise<number> {
  const scope = orgId ? rollupMarks().where("orgId", "==", orgId) : rollupMarks();
  const due = scope.where("dueAt", "<=", now).orderBy("dueAt").limit(MARKS_A_PASS);
  let failures = 0;
  while (!timeUp?.aborted) {
    const { docs } = await due.get();
    if (docs.length === 0) break;
    const byStore = groupBy(docs, (mark) => `${mark.get("orgId")}/${mark.get("storeId")}`);
    await forEachAsync(
      Object.entries(byStore),
      async ([place, seen]) => {
        if (timeUp?.aborted) return;
        await serve(seen, now).catch((error) => {
          logError(`The rollups of ${place} could not be rebuilt.`, error);
          failures += 1;
          return putOff(seen, now + RETRY_AFTER);
        });
      },
      { concurrency: STORES_AT_ONCE },
    );
  }
  return failures;
}

/** Marks whole months, by default from the one in which each store was added. */
export function markMonths(stores: readonly Store[], now: number, firstMonth?: string) {
  return leaveMarks(
    stores.map(({ id: storeId, orgId, createdAt, timezone }) => {
      const month = firstMonth ?? monthOf(localDate(createdAt, timezone));
      return { orgId, storeId, date: `${month}-01`, reach: "onward", dueAt: now };
    }),
  );
}

export const rebuildRollups: Job = {
  name: "rebuildRollups",
  schedule: "every 1 minutes",
  async run(now) {
    await rebuildMarked(now, { timeUp: AbortSignal.timeout(TIME_A_RUN) });
  },
};
