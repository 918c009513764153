import { forEachAsync, uniqBy } from "es-toolkit/array";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { receivesAlert } from "@/domain/alerts";
import { MINUTE } from "@/domain/calendar";
import { findInOrg, list } from "../platform/database";
import type { Job } from "../platform/job";
import type { ServerServices } from "../platform/serverServices";
import { unlessOvertaken } from "../reports/marks";
import type { Alert } from "./alert";
import { digestAlert } from "./digestAlert";
import { escalationAlert } from "./escalationAlert";
import { flagAlert } from "./flagAlert";
import { mailPerson } from "./mailPerson";
import { alertCues, alertMarks, dueFrom, leaveMark, type Cue } from "./marks";
import { trialAlert } from "./trialAlert";
import { weeklyAlert } from "./weeklyAlert";

const ALERTS = [flagAlert, escalationAlert, digestAlert, weeklyAlert, trialAlert];

const MOST_A_RUN = 5000;
const AT_ONCE = { concurrency: 10 };
/** Nothing is begun after this. What is left is still due at the next run. */
const TIME_A_RUN = 45_000;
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
  { orgId, timeUp }: { orgId?: string; timeUp?: AbortSignal } = {},
): Promise<void> {
  const inTime = <Item>(items: Item[], serve: (item: Item) => Promise<void>) =>
    forEachAsync(
      items,
      async (item) => (timeUp?.aborted ? undefined : serve(item).catch(logError)),
      AT_ONCE,
    );
  await forEachAsync(ALERTS, async (alert) => {
    const due = <Record>(all: Query<Record>) =>
      (orgId ? all.where("orgId", "==", orgId) : all)
        .where("kind", "==", alert.kind)
        .where("dueAt", "<=", now)
        .orderBy("dueAt")
        .limit(MOST_A_RUN);
    await inTime((await due(alertCues()).get()).docs, (cue) => followCue(alert, cue, now));
    const owed = uniqBy(await list(due(alertMarks())), ({ userId }) => userId);
    await inTime(owed, ({ userId }) => mailPerson(alert, userId, now, services));
  });
}

export const sendAlerts: Job = {
  name: "sendAlerts",
  schedule: "every 1 minutes",
  run: (now, services) => sendDueAlerts(now, services, { timeUp: AbortSignal.timeout(TIME_A_RUN) }),
};
