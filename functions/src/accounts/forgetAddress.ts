import { records } from "../platform/database";
import { deleteAll } from "../platform/writes";
import { forgetAllowances } from "../platform/rateLimit";
import { links } from "./links";

/** Deletes an address's invitations, links and rate-limit records. It is safe to repeat. */
export async function forgetAddress(email: string): Promise<void> {
  await Promise.all([
    deleteAll(records("invitations").where("email", "==", email)),
    deleteAll(links().where("email", "==", email)),
    forgetAllowances(email),
  ]);
}
