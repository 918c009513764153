import { changeSettings } from "@/domain/dated";
import { changesIn } from "@/domain/edit";
import { parseInput } from "@/domain/fields";
import { foodLogIdIn } from "@/domain/food/foodFlag";
import { editFoodLimits, foodLimitsAt, foodLimitsSchema } from "@/domain/food/foodLimits";
import { findInOrg, records } from "../platform/database";
import { job } from "../platform/job";
import { serveDue } from "../platform/serveDue";
import type { Subject } from "../platform/subject";
import { reaction } from "../platform/trigger";
import { settingChange } from "../settings/settingChange";
import { refoldFoodLog } from "./refoldFoodLog";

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

/** A phone that lacked a reading may have shown an action that the server has no cause to raise. */
const noticeStrayWork = reaction("actionEvents", async ({ record: event, receivedAt }) => {
  const logId = event.type !== "raised" && foodLogIdIn(event.actionId);
  if (logId && !(await findInOrg("actions", event.orgId, event.actionId)))
    await refoldFoodLog(event, logId, receivedAt);
});

/** Flags the batches whose deadline has passed with no reading, and keeps stray work. */
export const flagMissedCooling = job({
  name: "flagMissedCooling",
  schedule: "every 1 minutes",
  timeARun: 45_000,
  serve: ({ now, timeUp }) =>
    serveDue(records("foodLogs").where("reviewAt", "<=", now), {
      timeUp,
      atOnce: 20,
      serve: ([log]) => refoldFoodLog(log.data(), log.id, now),
    }),
});

export const food: Subject = {
  operations: [changeLimits],
  reactions: [judgeFood, noticeStrayWork],
  jobs: [flagMissedCooling],
};
