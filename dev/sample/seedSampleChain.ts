import { records } from "../../functions/src/platform/database";
import type { Ports } from "../ports";
import { withTriggersOff } from "../runner/adminAccess";
import { orgIdFor } from "./history/setting";
import { oweWeeklySummaries } from "./owedWeeks";
import { SAMPLE_PREFIX } from "./people";
import { cueOneAlert, withoutRegularMail } from "./sampleAlert";
import { sampleChain } from "./sampleChain";
import { writeChain } from "./writeRecords";

/** Seeds the sample chain, unless all of it is there already. */
export async function seedSampleChain(ports: Ports, now = Date.now()): Promise<void> {
  const orgId = orgIdFor(SAMPLE_PREFIX);
  if ((await records("organisations").doc(orgId).get()).exists) return;
  console.log("Seeding the sample chain…");
  const chain = sampleChain({ prefix: SAMPLE_PREFIX, now });
  const users = chain.users.map(withoutRegularMail);
  await withTriggersOff(ports, () => writeChain({ ...chain, users }));
  await cueOneAlert(chain.actions, now);
  await oweWeeklySummaries(chain.organisations[0], now);
}
