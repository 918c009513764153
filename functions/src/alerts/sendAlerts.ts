import { forEachAsync } from "es-toolkit/array";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { receivesAlert } from "@/domain/alerts";
import { MINUTE } from "@/domain/calendar";
import { findInOrg } from "../platform/database";
import { job } from "../platform/job";
import { serveDue, type RunBounds } from "../platform/serveDue";
import type { ServerServices } from "../platform/serverServices";
import { unlessOvertaken } from "../platform/writes";
import type { Alert } from "./alert";
import { digestAlert } from "./digestAlert";
import { escalationAlert } from "./escalationAlert";
import { flagAlert } from "./flagAlert";
import { mailPerson } from "./mailPerson";
import { alertCues, alertMarks, dueFrom, leaveMark, type Cue } from "./marks";
import { trialAlert } from "./trialAlert";
import { weeklyAlert } from "./weeklyAlert";

const ALERTS = [flagAlert, escalationAlert, digestAlert, weeklyAlert, trialAlert];

/** Mail servers allow a sender only a few connections. */
const AT_ONCE = 10;
const RETRY_AFTER = 5 * MINUTE;

/** Leaves a mark for each person to be told. Gives when to look again, or null if it is done with. */
async function markPeople(alert: Alert, cue: Cue, now: number): Promise<number | null> {
  const org = await findInOrg("organisations", cue.orgId, cue.orgId);
  if (!org) return null;
  const answer = await alert.address(cue.refId, org, now);
  if ("askAgainAt" in answer) return answer.askAgainAt;
  const about = { ...cue, dueAt: now, ...answer.about };
  const people = answer.people.filter((person) => receivesAlert(person, alert.kind));
  await forEachAsync(people, ({ id }) => leaveMark(id, about, now), { concurrency: 50 });
  return null;
}

async function followCue(alert: Alert, seen: QueryDocumentSnapshot<Cue>, now: number) {
  const again = await markPeople(alert, seen.data(), now).catch((error) => {
    logError(`The ${alert.kind} cue ${seen.id} could not be followed.`, error);
    return now + RETRY_AFTER;
  });
  const unchanged = { lastUpdateTime: seen.updateTime };
  await unlessOvertaken(
    again === null ? seen.ref.delete(unchanged) : seen.ref.update(dueFrom(again), unchanged),
  );
}

/** The kinds run side by side, so that a morning's digests never hold up a flag. */
export async function sendDueAlerts(
  now: number,
  services: ServerServices,
  bounds: RunBounds = {},
): Promise<void> {
  await forEachAsync(ALERTS, async (alert) => {
    const due = <Record>(all: Query<Record>) =>
      all.where("kind", "==", alert.kind).where("dueAt", "<=", now).orderBy("dueAt");
    await serveDue(due(alertCues()), {
      ...bounds,
      atOnce: AT_ONCE,
      serve: ([cue]) => followCue(alert, cue, now),
    });
    await serveDue(due(alertMarks()), {
      ...bounds,
      atOnce: AT_ONCE,
      keyOf: ({ userId }) => userId,
      serve: ([mark]) => mailPerson(alert, mark.data().userId, now, services),
    });
  });
}

export const sendAlerts = job({
  name: "sendAlerts",
  schedule: "every 1 minutes",
  timeARun: 45_000,
  serve: ({ now, services, timeUp }) => sendDueAlerts(now, services, { timeUp }),
});
