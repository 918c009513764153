import * as z from "zod/mini";
import { storeCodeKey } from "@/domain/store";
import { counted } from "@/domain/wording";
import { findInOrg, list, recordsOfOrg } from "../src/platform/database";
import { markMonths, rebuildMarked } from "../src/reports/rebuildRollups";
import { runOrder } from "./runOrder";

const USAGE =
  "npm run rebuild-rollups -- --project ID --org ID|EMAIL [--store CODE] [--from YYYY-MM]";

const OPTIONS = {
  store: z.optional(z.string()),
  from: z.optional(
    z.string().check(z.regex(/^20\d\d-(0[1-9]|1[0-2])$/, "Write --from as YYYY-MM.")),
  ),
};

void runOrder(USAGE, OPTIONS, async ({ store: code, from }, { orgId, named, now }) => {
  const org = await findInOrg("organisations", orgId, orgId);
  if (!org) throw new Error(`No organisation matches ${named}.`);
  if (from && Date.parse(from) > now)
    throw new Error("Give this month or an earlier one as --from.");
  const all = recordsOfOrg("stores", orgId);
  const stores = await list(code ? all.where("codeKey", "==", storeCodeKey(code)) : all);
  if (code && stores.length === 0) throw new Error(`${org.name} has no store with code ${code}.`);

  await markMonths(stores, now, from);
  const failures = await rebuildMarked(now, { orgId });
  if (failures > 0) throw new Error(`${counted(failures, "store")} failed, as logged above.`);
  console.log(`${org.name} (${org.id}): rebuilt ${counted(stores.length, "store")}.`);
});
