import { wipeOwner } from "@/lib/deviceStorage";
import { photoFiles } from "@/lib/photoFiles";

/** Removes all that this device keeps for one person, their unsent work included. */
export async function wipePerson(userId: string): Promise<void> {
  await Promise.all([wipeOwner(userId), photoFiles.wipe(userId)]);
}
