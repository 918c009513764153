import { findInOrg, records } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import type { Subject } from "../platform/subject";
import { reaction } from "../platform/trigger";

const settleTiming = reaction("timerSessions", async ({ record: timing, before, receivedAt }) => {
  if (before) return;
  const store = await findInOrg("stores", timing.orgId, timing.storeId);
  if (!store) return;
  const { at: endedAt, date } = settleTime(timing.endedAt, timing.date, receivedAt, store);
  if (endedAt === timing.endedAt && date === timing.date) return;
  const startedAt = timing.startedAt - (timing.endedAt - endedAt);
  await records("timerSessions").doc(timing.id).update({ startedAt, endedAt, date });
});

export const timers: Subject = { reactions: [settleTiming] };
