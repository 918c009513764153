import { DAY } from "@/domain/calendar";
import { grantPlan } from "../../functions/src/plans/grantPlan";
import { getInOrg, transact } from "../../functions/src/platform/database";
import { finishMove } from "../../functions/src/stores/moveStores";

/** Gives a plan as the operator would, so that the stores follow it. */
export async function moveToPlan({ orgId }, plan) {
  const now = Date.now();
  const granted = await transact(async (transaction) => {
    const org = await getInOrg("organisations", orgId, orgId, transaction);
    return grantPlan(transaction, org, { plan, at: now, until: now + 30 * DAY }, now);
  });
  await finishMove(granted, now);
}
