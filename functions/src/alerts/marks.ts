import { randomUUID } from "node:crypto";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { DAY } from "@/domain/calendar";
import type { AlertKind, User } from "@/domain/people";
import { derivedId, records } from "../platform/database";
import { expiringRecords } from "../platform/expiringRecords";
import { deleteAll, inBatches, unlessOvertaken } from "../platform/writes";

// Neither a cue nor a mark ever holds a message or an address.

/** Something to look at once `dueAt` has come, which may be worth a mail. */
export interface Cue {
  orgId: string;
  kind: AlertKind;
  /** A record's id, or the date of a digest, a week or a trial's end. */
  refId: string;
  dueAt: number;
}

/** That one person is to be told of something. It stays afterwards, so that they are told once. */
export interface Mark extends Omit<Cue, "dueAt"> {
  userId: string;
  told: boolean;
  /** Null once told. */
  dueAt: number | null;
  leftAt: number;
  /** Until then, a run is sending it. */
  heldUntil: number;
  failures: number;
}

export const alertCues = () => expiringRecords<Cue & { nonce: string }>("alertCues");
export const alertMarks = () => expiringRecords<Mark>("alertMarks");

export const dueFrom = (dueAt: number) => ({
  dueAt,
  expiresAt: Timestamp.fromMillis(dueAt + 30 * DAY),
});

/** The nonce makes a repeat a change, which a run that is reading the cue then notices. */
export function leaveCue(...cues: Cue[]): Promise<void> {
  return inBatches(cues, (batch, cue) => {
    const reference = alertCues().doc(derivedId(cue.orgId, cue.kind, cue.refId));
    batch.set(reference, { ...cue, ...dueFrom(cue.dueAt), nonce: randomUUID() });
  });
}

const markOf = (userId: string, kind: AlertKind, refId: string) =>
  alertMarks().doc(derivedId(userId, kind, refId));

/** Does nothing if the person has this mark already. */
export async function leaveMark(userId: string, about: Cue, now: number): Promise<void> {
  const { orgId, kind, refId, dueAt } = about;
  const untried = { told: false, leftAt: now, heldUntil: 0, failures: 0, ...dueFrom(dueAt) };
  await unlessOvertaken(
    markOf(userId, kind, refId).create({ orgId, userId, kind, refId, ...untried }),
  );
}

export async function wasToldOfAny(person: User, kind: AlertKind, refIds: readonly string[]) {
  const marks = await Promise.all(refIds.map((refId) => markOf(person.id, kind, refId).get()));
  return marks.some((mark) => mark.data()?.told);
}

export async function forgetAlerts(userId: string): Promise<void> {
  await deleteAll(alertMarks().where("userId", "==", userId));
  await deleteAll(alertCues().where("refId", "==", userId));
  await records("users").doc(userId).update({ mutedAlerts: FieldValue.delete() });
}
