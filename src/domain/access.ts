import { difference, isSubset, union, uniq } from "es-toolkit/array";
import * as z from "zod/mini";
import { idField } from "./fields";
import { LIMITS } from "./limits";
import { hasRole, ROLES, type Role, type User } from "./people";
import { serverCall } from "./serverCall";

export const ROLE_DUTIES: Record<Role, string> = {
  inspector: "Runs inspections, fills in logs and completes actions.",
  manager: "Also assigns and verifies actions, and reads reports.",
  admin: "Also manages stores, people, settings and the plan.",
};

export const accessShape = {
  role: z.enum(ROLES),
  storeIds: z.array(idField).check(z.maxLength(LIMITS.stores), z.overwrite<string[]>(uniq)),
};
export type RoleAndStores = Pick<User, "role" | "storeIds">;

const onePerson = z.object({ userId: idField });

export const changeAccess = serverCall()("changeAccess", "admin", z.extend(onePerson, accessShape));
export const removeAccess = serverCall()("removeAccess", "admin", onePerson);
export const restoreAccess = serverCall()("restoreAccess", "admin", onePerson);
/** For someone whose access was removed, and who so cannot ask for themselves. */
export const deleteRemovedPerson = serverCall()("deleteRemovedPerson", "admin", onePerson);

export const requestDeletion = serverCall()(
  "requestDeletion",
  "inspector",
  z.object({ successorId: z.nullable(idField), closeOrganisation: z.boolean() }),
);
export type DeletionRequest = z.output<typeof requestDeletion.input>;
/** For someone who signed up or followed a link, and then joined no organisation. */
export const deleteUnusedAccount = serverCall()("deleteUnusedAccount", "account", z.object({}));

/** Whether a change only takes access away, which a lapsed plan still allows. */
export function onlyNarrows(before: RoleAndStores, after: RoleAndStores): boolean {
  return (
    before.role === "admin" ||
    (hasRole(before, after.role) && isSubset(before.storeIds, after.storeIds))
  );
}

export function activeColleagues(person: User, people: readonly User[]): User[] {
  return people.filter((other) => other.id !== person.id && !other.disabled);
}

/** What the organisation needs before this person can go. */
export function leavingNeeds(
  person: User,
  people: readonly User[],
): "nothing" | "successor" | "closure" {
  const others = activeColleagues(person, people);
  if (person.role !== "admin" || others.some(({ role }) => role === "admin")) return "nothing";
  return others.length > 0 ? "successor" : "closure";
}

/** Only what an admin changed, laid over whatever another has changed since they looked. */
export function mergeAccess(
  seen: RoleAndStores,
  chosen: RoleAndStores,
  latest: RoleAndStores,
): RoleAndStores {
  const kept = difference(latest.storeIds, difference(seen.storeIds, chosen.storeIds));
  return {
    role: chosen.role === seen.role ? latest.role : chosen.role,
    storeIds: union(kept, difference(chosen.storeIds, seen.storeIds)),
  };
}
