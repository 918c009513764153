import { getFirestore, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { receivesAlert } from "@/domain/alerts";
import { HOUR, MINUTE } from "@/domain/calendar";
import type { AlertKind } from "@/domain/people";
import { composeMail } from "../mail/composeMail";
import { appAddress } from "../mail/mailSettings";
import { findInOrg, records } from "../platform/database";
import type { ServerServices } from "../platform/serverServices";
import { unlessOvertaken } from "../platform/writes";
import type { Alert } from "./alert";
import { alertMarks, type Mark } from "./marks";

/** Shorter than the time between runs: a mail goes at the first run that adds nothing to it. */
const QUIET_FOR = 30_000;
const LONGEST_WAIT = 5 * MINUTE;
/** Longer than a run can live, so that only a dead run's marks are taken over. */
const HOLD_FOR = 10 * MINUTE;
/** About a day of them. */
const MOST_FAILURES = 30;
/** Each takes several reads, and an admin can be owed one for every action in the chain. */
const MOST_MARKS_A_MAIL = 200;

type Held = QueryDocumentSnapshot<Mark>;

/** Takes a person's due marks, or none while another run has some or more are arriving. */
async function holdMarks(userId: string, kind: AlertKind, now: number): Promise<Held[]> {
  const theirs = alertMarks().where("userId", "==", userId).where("kind", "==", kind);
  const { docs } = await theirs.where("told", "==", false).limit(MOST_MARKS_A_MAIL).get();
  if (docs.some((mark) => mark.data().heldUntil > now)) return [];
  const due = docs.filter((mark) => (mark.data().dueAt ?? Infinity) <= now);
  const ages = due.map((mark) => now - mark.data().leftAt);
  const stillArriving = Math.min(...ages) < QUIET_FOR && Math.max(...ages) < LONGEST_WAIT;
  if (due.length === 0 || stillArriving) return [];
  const heldUntil = now + HOLD_FOR;
  const batch = getFirestore().batch();
  for (const { ref, updateTime } of due)
    batch.update(ref, { heldUntil, dueAt: heldUntil }, { lastUpdateTime: updateTime });
  return (await unlessOvertaken(batch.commit())) ? due : [];
}

/** Gives what needed no mail. */
async function send(
  alert: Alert,
  userId: string,
  refIds: string[],
  now: number,
  services: ServerServices,
): Promise<string[]> {
  // Someone may have joined another organisation since the mark was left, and hears only of that one.
  const person = (await records("users").doc(userId).get()).data();
  const org = person && (await findInOrg("organisations", person.orgId, person.orgId));
  if (!person || !org || !receivesAlert(person, alert.kind)) return refIds;
  const { letter, moot = [] } = await alert.write({ person, org, refIds, now });
  if (!letter) return moot;
  const { opens, ...words } = letter;
  const action = { label: opens.label, url: appAddress(services, opens.path) };
  const footnote = `You get this as a member of ${org.name}. To turn it off: ${appAddress(services, "/settings/alerts")}`;
  await services.messenger.sendMail(composeMail(person.email, { ...words, action, footnote }));
  return moot;
}

function putOff(mark: Held, now: number) {
  const failures = mark.data().failures + 1;
  if (failures >= MOST_FAILURES) return mark.ref.delete();
  const dueAt = now + Math.min(2 ** (failures - 1) * MINUTE, HOUR);
  return mark.ref.update({ failures, dueAt, heldUntil: 0 });
}

/** Sends one mail for all that a person is owed of one kind. */
export async function mailPerson(
  alert: Alert,
  userId: string,
  now: number,
  services: ServerServices,
): Promise<void> {
  const marks = await holdMarks(userId, alert.kind, now);
  if (marks.length === 0) return;
  const refIds = marks.map((mark) => mark.data().refId);
  const moot = await send(alert, userId, refIds, now, services).catch((error) =>
    logError(`The ${alert.kind} mail for user ${userId} was not sent.`, error),
  );
  const settle = (mark: Held) => {
    if (!moot) return putOff(mark, now);
    if (moot.includes(mark.data().refId)) return mark.ref.delete();
    return mark.ref.update({ told: true, dueAt: null });
  };
  await Promise.all(marks.map((mark) => unlessOvertaken(settle(mark))));
}
