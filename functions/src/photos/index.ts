import { findInOrg, records } from "../platform/database";
import { settleTime } from "../platform/deviceTime";
import type { Subject } from "../platform/subject";
import { reaction } from "../platform/trigger";

/** A device sends its own time again with each state of the upload, so the earliest stands. */
const settlePhoto = reaction("photos", async ({ record: photo, before, receivedAt }) => {
  const latest = Math.min(receivedAt, before?.takenAt ?? Infinity);
  if (photo.takenAt <= latest) return;
  const store = await findInOrg("stores", photo.orgId, photo.storeId);
  if (!store) return;
  const { at: takenAt, date } = settleTime(photo.takenAt, photo.date, latest, store);
  await records("photos").doc(photo.id).update({ takenAt, date });
});

export const photos: Subject = { reactions: [settlePhoto] };
