import { forEachAsync } from "es-toolkit/array";
import { error as logError } from "firebase-functions/logger";
import { changeSettings } from "@/domain/dated";
import { changesIn } from "@/domain/edit";
import { parseInput } from "@/domain/fields";
import { editFoodLimits, foodLimitsAt, foodLimitsSchema } from "@/domain/food/foodLimits";
import { findInOrg, list, records } from "../platform/database";
import type { Job } from "../platform/job";
import type { Subject } from "../platform/subject";
import { reaction } from "../platform/trigger";
import { settingChange } from "../settings/settingChange";
import { refoldFoodLog } from "./refoldFoodLog";

const MOST_A_RUN = 2000;
const AT_ONCE = { concurrency: 20 };

const changeLimits = settingChange(editFoodLimits, async (edit, { transaction, orgId, now }) => {
  const stored = await findInOrg("foodLimits", orgId, orgId, transaction);
  const current = foodLimitsAt(stored, Infinity);
  // Two admins' changes may each be sound, and not fit together.
  const limits = parseInput(foodLimitsSchema, { ...current, ...changesIn(edit, current) });
  const dated = changeSettings(stored?.history ?? [], limits, now);
  transaction.set(records("foodLimits").doc(orgId), { id: orgId, orgId, ...dated });
});

const judgeFood = reaction("foodReadings", ({ record, receivedAt }) =>
  refoldFoodLog(record, record.logId, receivedAt),
);

/** Flags the batches whose deadline has passed with no reading. */
export const flagMissedCooling: Job = {
  name: "flagMissedCooling",
  schedule: "every 1 minutes",
  async run(now) {
    const due = await list(records("foodLogs").where("reviewAt", "<=", now).limit(MOST_A_RUN));
    // One that keeps failing stays first in the queue, so it must not end the run.
    await forEachAsync(
      due,
      (log) =>
        refoldFoodLog(log, log.id, now).catch((error: unknown) =>
          logError(`The cooling batch ${log.id} could not be reviewed.`, error),
        ),
      AT_ONCE,
    );
  },
};

export const food: Subject = {
  operations: [changeLimits],
  reactions: [judgeFood],
  jobs: [flagMissedCooling],
};
