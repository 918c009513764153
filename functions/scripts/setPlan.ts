import * as z from "zod/mini";
import { addDays, localInstant } from "@/domain/calendar";
import { PLANS } from "@/domain/organisation";
import { planSummary } from "@/domain/subscription";
import { counted } from "@/domain/wording";
import { grantPlan } from "../src/plans/grantPlan";
import { count, findInOrg, transact } from "../src/platform/database";
import { finishMove } from "../src/stores/moveStores";
import { storesAwaitingChoice } from "../src/stores/storeStanding";
import { runOrder } from "./runOrder";

const USAGE = `npm run set-plan -- --project ID --org ID|EMAIL --plan ${PLANS.join("|")} [--until YYYY-MM-DD]`;

const OPTIONS = {
  plan: z.enum(PLANS, `Give one of ${PLANS.join(", ")} as --plan.`),
  until: z.optional(z.iso.date("Write --until as YYYY-MM-DD.")),
};

void runOrder(USAGE, OPTIONS, async ({ plan, until: lastDay }, { orgId, named, now }) => {
  const granted = await transact(async (transaction) => {
    const before = await findInOrg("organisations", orgId, orgId, transaction);
    if (!before || before.closedAt) throw new Error(`No open organisation matches ${named}.`);
    const until = lastDay ? localInstant(addDays(lastDay, 1), "00:00", before.timezone) : now;
    if (plan === "lapsed" && lastDay) throw new Error("A lapse starts now, and takes no --until.");
    if (plan !== "lapsed" && until <= now)
      throw new Error("Give the plan's last day, today or later, as --until.");
    return grantPlan(transaction, before, { plan, at: now, until }, now);
  });
  const org = await finishMove(granted, now);

  console.log(`${org.name} (${org.id}): ${planSummary(org, now)}`);
  const waiting = await count(storesAwaitingChoice(org.id));
  if (waiting > 0)
    console.log(`${counted(waiting, "store")} set aside. An admin chooses which to keep.`);
});
