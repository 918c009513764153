import { storeManager, type User } from "@/domain/people";
import type { Store } from "@/domain/store";
import { list, recordsOfOrg } from "../platform/database";

/** Everyone assigned to the store, and the admins. Disabled people are among them. */
export async function peopleAround({ id, orgId }: Pick<Store, "id" | "orgId">): Promise<User[]> {
  const people = recordsOfOrg("users", orgId);
  const [assigned, admins] = await Promise.all([
    list(people.where("storeIds", "array-contains", id)),
    list(people.where("role", "==", "admin")),
  ]);
  return [...assigned.filter((person) => person.role !== "admin"), ...admins];
}

export async function findStoreManager(store: Store): Promise<User | null> {
  return storeManager(store, await peopleAround(store));
}
