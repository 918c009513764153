import { records } from "../../functions/src/platform/database";
import type { Ports } from "../ports";
import { withTriggersOff } from "../runner/adminAccess";
import { orgIdFor } from "./history/setting";
import { SAMPLE_PREFIX } from "./people";
import { sampleChain } from "./sampleChain";
import { eraseRecords, writeAccounts, writeRecords } from "./writeRecords";

/** Seeds the sample chain, unless all of it is there already. */
export async function seedSampleChain(ports: Ports, now = Date.now()): Promise<void> {
  const orgId = orgIdFor(SAMPLE_PREFIX);
  if ((await records("organisations").doc(orgId).get()).exists) return;
  console.log("Seeding the sample chain…");
  const { organisations, ...rest } = sampleChain({ prefix: SAMPLE_PREFIX, now });
  await withTriggersOff(ports, async () => {
    await eraseRecords(orgId);
    await Promise.all([writeAccounts(rest.users), writeRecords(rest)]);
    // The organisation goes last, so that a seeding that was cut short is done again.
    await writeRecords({ organisations });
  });
}
