import { getAuth } from "firebase-admin/auth";
import type { User } from "@/domain/people";
import { writeClaims } from "../../functions/src/accounts/claims";
import { newMember } from "../../functions/src/accounts/newMember";
import { records } from "../../functions/src/platform/database";
import { SAMPLE_PASSWORD } from "./people";

export async function seedAccount(email: string, id?: string) {
  const { uid } = await getAuth().createUser({
    uid: id,
    email,
    password: SAMPLE_PASSWORD,
    emailVerified: true,
  });
  return { uid, email };
}

/** Adds someone to an organisation directly, as an accepted invitation would. */
export async function seedMember(
  details: Omit<Parameters<typeof newMember>[0], "id">,
  now = Date.now(),
): Promise<User> {
  const member = newMember({ ...details, id: (await seedAccount(details.email)).uid }, now);
  await Promise.all([records("users").doc(member.id).set(member), writeClaims(member)]);
  return member;
}
