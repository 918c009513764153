import { LIMITS } from "@/domain/limits";
import type { RecordQuery } from "@/services/recordQuery";

/** Far above any store's staff, with everyone who has left. */
const MOST_A_STORE = 500;
const MOST_ADMINS = LIMITS.stores;
const MOST_PEOPLE = MOST_A_STORE * LIMITS.stores;

type PeopleQuery = RecordQuery<"users">;

export function everyoneIn(orgId: string): PeopleQuery {
  return { collection: "users", orgId, limit: MOST_PEOPLE };
}

export function adminsIn(orgId: string): PeopleQuery {
  return { ...everyoneIn(orgId), where: [["role", "==", "admin"]], limit: MOST_ADMINS };
}

/** For up to MAX_DISJUNCTIONS stores. Admins list no stores, so they are not among these. */
export function assignedTo(orgId: string, storeIds: readonly string[]): PeopleQuery {
  return {
    ...everyoneIn(orgId),
    where: [["storeIds", "array-contains-any", storeIds]],
    limit: MOST_A_STORE * storeIds.length,
  };
}

export function peopleWithIds(orgId: string, ids: readonly string[]): PeopleQuery {
  return { ...everyoneIn(orgId), where: [["id", "in", ids]], limit: ids.length };
}
