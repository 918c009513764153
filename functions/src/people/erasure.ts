import { getAuth } from "firebase-admin/auth";
import { MINUTE } from "@/domain/calendar";
import type { User } from "@/domain/people";
import { forgetAddress } from "../accounts/forgetAddress";
import { forgetAlerts } from "../alerts/marks";
import { findInOrg, pagesOf, records, recordsOfOrg } from "../platform/database";
import { job } from "../platform/job";
import { forgetAllowances } from "../platform/rateLimit";
import { serveUntilNoneDue } from "../platform/serveDue";
import { deleteAll, inBatches } from "../platform/writes";

/** Auth limits how fast accounts are deleted. */
const AT_ONCE = 2;
/** Each person can list 2,000 stores, and a batch holds 10 MiB of the documents that it changes. */
const PEOPLE_A_BATCH = 100;

export function deletionMarks(now: number) {
  return { disabled: true, deletionRequestedAt: now, awaitsErasure: true } satisfies Partial<User>;
}

export function unlessAlreadyErased(error: { code?: string }): void {
  if (error.code !== "auth/user-not-found") throw error;
}

/** In an organisation that they have since left, too. */
const draftsOf = ({ id }: User) =>
  records("inspections").where("inspectorId", "==", id).where("status", "==", "draft");

/**
 * Nobody is left to act for the people that a closed organisation removed or invited, so their
 * details go with those of the person who closed it. They can be too many for the closing itself.
 */
async function forgetOthersIfClosed({ orgId, deletionRequestedAt }: User) {
  const org = await findInOrg("organisations", orgId, orgId);
  if (org?.closedAt !== deletionRequestedAt) return;
  const others = recordsOfOrg("users", orgId).where("deletionRequestedAt", "==", null);
  for await (const page of pagesOf(others.select(), PEOPLE_A_BATCH))
    await inBatches(page, (batch, { ref }) => batch.update(ref, deletionMarks(Date.now())));
  await deleteAll(recordsOfOrg("invitations", orgId));
}

/** Each removes what one part of Linewalk holds about a person, and is safe to repeat. */
const ERASERS: ((person: User) => Promise<unknown>)[] = [
  ({ id }) => getAuth().deleteUser(id).catch(unlessAlreadyErased),
  ({ id }) => forgetAlerts(id),
  ({ id }) => forgetAllowances(id),
  ({ email }) => forgetAddress(email),
  (person) => deleteAll(draftsOf(person)),
  ({ id }) => deleteAll(records("coachNotes").where("askerId", "==", id)),
  forgetOthersIfClosed,
];

async function erase(person: User) {
  await Promise.all(ERASERS.map((eraser) => eraser(person)));
  // Last, because a run that stops short needs the address again.
  await records("users")
    .doc(person.id)
    .update({ email: "", displayName: "", storeIds: [], awaitsErasure: false });
}

export const erasePeople = job({
  name: "erasePeople",
  schedule: "every 60 minutes",
  timeARun: 5 * MINUTE,
  serve: ({ timeUp }) =>
    serveUntilNoneDue(records("users").where("awaitsErasure", "==", true), {
      timeUp,
      atOnce: AT_ONCE,
      serve: ([person]) => erase(person.data()),
    }),
});
