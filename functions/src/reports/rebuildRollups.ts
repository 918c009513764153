import { mapAsync } from "es-toolkit/array";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { localDate, MINUTE } from "@/domain/calendar";
import { monthOf } from "@/domain/reports/period";
import type { RollupMark } from "@/domain/reports/rollupMark";
import type { Store } from "@/domain/store";
import { recordsOfOrg } from "../platform/database";
import { job } from "../platform/job";
import { serveUntilNoneDue, type RunBounds } from "../platform/serveDue";
import { unlessOvertaken } from "../platform/writes";
import { leaveMarks, rollupMarks } from "./marks";
import { rebuildStore } from "./rebuildStore";

/** Large, so that a store's marks are mostly on one page and share a rebuild. */
const MARKS_A_PAGE = 5000;
const STORES_AT_ONCE = 25;
const RETRY_AFTER = 5 * MINUTE;

async function passToStores(orgId: string, marks: readonly RollupMark[]): Promise<void> {
  const { docs } = await recordsOfOrg("stores", orgId).select().get();
  await leaveMarks(marks.flatMap((mark) => docs.map(({ id }) => ({ ...mark, storeId: id }))));
}

/** The marks of one store, or those of an organisation as a whole. */
async function rebuild(seen: readonly QueryDocumentSnapshot<RollupMark>[], now: number) {
  const marks = seen.map((each) => each.data());
  const [{ orgId, storeId }] = marks as [RollupMark];
  if (storeId === null) await passToStores(orgId, marks);
  else if (!(await rebuildStore({ orgId, storeId }, marks, now))) return;
  await mapAsync(seen, ({ ref, updateTime }) =>
    unlessOvertaken(ref.delete({ lastUpdateTime: updateTime })),
  );
}

/** Serves the marks that are due, oldest first. Gives the number of stores that failed. */
export async function rebuildMarked(now: number, bounds: RunBounds = {}): Promise<number> {
  let failures = 0;
  await serveUntilNoneDue(rollupMarks().where("dueAt", "<=", now).orderBy("dueAt"), {
    ...bounds,
    atOnce: STORES_AT_ONCE,
    pageSize: MARKS_A_PAGE,
    keyOf: ({ orgId, storeId }) => `${orgId}/${storeId}`,
    serve: (seen) =>
      rebuild(seen, now).catch((error: unknown) => {
        logError(`The rollups of mark ${seen[0].id} could not be rebuilt.`, error);
        failures += 1;
        return mapAsync(seen, ({ ref }) =>
          unlessOvertaken(ref.update({ dueAt: now + RETRY_AFTER, failed: true })),
        );
      }),
  });
  return failures;
}

/** Whether some store's rollups are behind, after a failure in this run or an earlier one. */
export async function hasFailedRebuild(orgId: string): Promise<boolean> {
  const failed = rollupMarks().where("orgId", "==", orgId).where("failed", "==", true);
  return !(await failed.limit(1).get()).empty;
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

export const rebuildRollups = job({
  name: "rebuildRollups",
  schedule: "every 1 minutes",
  timeARun: 50_000,
  serve: ({ now, timeUp }) => rebuildMarked(now, { timeUp }),
});
