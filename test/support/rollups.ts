import { list, recordsOfOrg } from "../../functions/src/platform/database";
import { markMonths, rebuildMarked } from "../../functions/src/reports/rebuildRollups";
import "./chain";

/** Runs the job for one organisation, so that other tests' stores cost nothing. */
export async function settleRollups(orgId, now = Date.now()) {
  if ((await rebuildMarked(now, { orgId })) > 0) throw new Error("A rollup was not rebuilt.");
}

/** Rolls up whatever is stored by now, whether or not its triggers have left their marks. */
export async function rebuildRollupsOf(orgId, fromDate?, now = Date.now()) {
  await markMonths(await list(recordsOfOrg("stores", orgId)), now, fromDate?.slice(0, 7));
  await settleRollups(orgId, now);
}
