import { chunk, flatMapAsync, uniqBy } from "es-toolkit/array";
import { storeManager, type User } from "@/domain/people";
import type { Store } from "@/domain/store";
import { list, recordsOfOrg } from "../platform/database";
import { listWhereIn, MOST_IN_A_QUERY } from "../platform/listWhereIn";

/** Everyone assigned to any of these stores, and the admins. Disabled people are among them. */
export async function peopleAround(orgId: string, storeIds: readonly string[]): Promise<User[]> {
  const people = recordsOfOrg("users", orgId);
  const [assigned, admins] = await Promise.all([
    flatMapAsync(chunk(storeIds, MOST_IN_A_QUERY), (some) =>
      list(people.where("storeIds", "array-contains-any", some)),
    ),
    list(people.where("role", "==", "admin")),
  ]);
  return uniqBy([...assigned, ...admins], ({ id }) => id);
}

export function managersAndAdmins(orgId: string): Promise<User[]> {
  return listWhereIn(recordsOfOrg("users", orgId), "role", ["manager", "admin"]);
}

export async function findStoreManager(store: Store): Promise<User | null> {
  return storeManager(store, await peopleAround(store.orgId, [store.id]));
}
