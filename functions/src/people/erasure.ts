import { getAuth } from "firebase-admin/auth";
import { error as logError } from "firebase-functions/logger";
import type { User } from "@/domain/people";
import { forgetAddress } from "../accounts/forgetAddress";
import { forgetAlerts } from "../alerts/marks";
import { list, records } from "../platform/database";
import { deleteAll } from "../platform/expiringRecords";
import type { Job } from "../platform/job";
import { forgetAllowances } from "../platform/rateLimit";

const MOST_PER_RUN = 200;

export function deletionMarks(now: number) {
  return { disabled: true, deletionRequestedAt: now, awaitsErasure: true } satisfies Partial<User>;
}

export function unlessAlreadyErased(error: { code?: string }): void {
  if (error.code !== "auth/user-not-found") throw error;
}

/** In an organisation that they have since left, too. */
const draftsOf = ({ id }: User) =>
  records("inspections").where("inspectorId", "==", id).where("status", "==", "draft");

/** Each removes what one part of Linewalk holds about a person, and is safe to repeat. */
const ERASERS: ((person: User) => Promise<unknown>)[] = [
  ({ id }) => getAuth().deleteUser(id).catch(unlessAlreadyErased),
  ({ id }) => forgetAlerts(id),
  ({ id }) => forgetAllowances(id),
  ({ email }) => forgetAddress(email),
  (person) => deleteAll(draftsOf(person)),
  ({ id }) => deleteAll(records("coachNotes").where("askerId", "==", id)),
];

async function erase(person: User) {
  await Promise.all(ERASERS.map((eraser) => eraser(person)));
  // Last, because a run that stops short needs the address again.
  await records("users")
    .doc(person.id)
    .update({ email: "", displayName: "", storeIds: [], awaitsErasure: false });
}

export const erasePeople: Job = {
  name: "erasePeople",
  schedule: "every 60 minutes",
  async run() {
    const due = await list(records("users").where("awaitsErasure", "==", true).limit(MOST_PER_RUN));
    for (const person of due) await erase(person).catch(logError);
  },
};
