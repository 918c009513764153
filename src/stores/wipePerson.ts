import { wipeOwner } from "@/lib/deviceStorage";

/** Removes all that this device keeps for one person, their unsent work included. */
export async function wipePerson(userId: string): Promise<void> {
  await wipeOwner(userId);
}
