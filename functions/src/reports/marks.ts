import { randomUUID } from "node:crypto";
import { chunk } from "es-toolkit/array";
import {
  getFirestore,
  GrpcStatus,
  type CollectionReference,
  type QueryDocumentSnapshot,
} from "firebase-admin/firestore";
import { markId, type RollupMark } from "@/domain/reports/rollupMark";

const MARKS_A_BATCH = 500;

/** A mark as a run of the job found it. */
export type SeenMark = QueryDocumentSnapshot<RollupMark>;

export function rollupMarks() {
  return getFirestore().collection("rollupMarks") as CollectionReference<RollupMark>;
}

/** It reads nothing, so any number of triggers can leave the same mark at once. */
export async function leaveMarks(marks: readonly RollupMark[]): Promise<void> {
  for (const some of chunk(marks, MARKS_A_BATCH)) {
    const batch = getFirestore().batch();
    for (const mark of some) {
      // A write that changes nothing keeps the old update time, and the job would not notice it.
      const changed = { ...mark, nonce: randomUUID() };
      batch.set(rollupMarks().doc(markId(mark)), changed);
    }
    await batch.commit();
  }
}

/** False if the write was refused because its document had changed since it was read. */
export async function unlessOvertaken(write: Promise<unknown>): Promise<boolean> {
  const { FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND } = GrpcStatus;
  try {
    await write;
    return true;
  } catch (error) {
    const { code } = error as { code: GrpcStatus };
    if ([FAILED_PRECONDITION, ALREADY_EXISTS, NOT_FOUND].includes(code)) return false;
    throw error;
  }
}

export async function clearUnchanged(marks: readonly SeenMark[]): Promise<void> {
  await Promise.all(
    marks.map(({ ref, updateTime }) => unlessOvertaken(ref.delete({ lastUpdateTime: updateTime }))),
  );
}

export async function putOff(marks: readonly SeenMark[], dueAt: number): Promise<void> {
  await Promise.all(marks.map(({ ref }) => unlessOvertaken(ref.update({ dueAt }))));
}
