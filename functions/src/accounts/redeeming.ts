import { getAuth } from "firebase-admin/auth";
import { AppError } from "@/domain/errors";
import { parseInput } from "@/domain/fields";
import { acceptInvitation } from "@/domain/invitation";
import type { LinkDescription, LinkGrant, Redemption } from "@/domain/signInLink";
import { records, transact } from "../platform/database";
import { joinOrganisation, offerOf, organisationLeftBy, requireOpen } from "./joining";
import { linkWith } from "./links";
import { accountWith, handToMailboxOwner } from "./mailboxOwner";

/** What a link would do, or why it cannot. It writes nothing. */
export async function inspectLink(secret: string, now: number): Promise<LinkDescription> {
  const link = (await linkWith(secret).get()).data();
  if (!link || link.expiresAt.toMillis() <= now) throw new AppError("link-spent");
  const { email, invitationId } = link;
  const account = await accountWith(email);
  const person = account && (await records("users").doc(account.uid).get()).data();
  if (invitationId === null) {
    if (account?.disabled || person?.disabled) throw new AppError("account-disabled");
    return { email, joining: null };
  }

  const stored = (await records("invitations").doc(invitationId).get()).data();
  if (stored?.status === "accepted") throw new AppError("link-spent");
  const invitation = await requireOpen(stored, now);
  const left = await organisationLeftBy(person, invitation, now);
  return {
    email,
    joining: {
      ...(await offerOf(invitation)),
      displayName: person?.displayName ?? "",
      closes: left?.name ?? null,
    },
  };
}

/** Every refusal that can be foreseen comes before the link is spent. */
export async function spendLink(
  { secret, displayName }: Redemption,
  now: number,
): Promise<LinkGrant> {
  const { email, joining } = await inspectLink(secret, now);
  const acceptance = joining && parseInput(acceptInvitation.input, { ...joining, displayName });
  await transact(async (transaction) => {
    if (!(await transaction.get(linkWith(secret))).exists) throw new AppError("link-spent");
    transaction.delete(linkWith(secret));
  });
  const { uid, password } = await handToMailboxOwner(email);
  if (acceptance) await joinOrganisation({ uid, email }, acceptance, now);
  return { token: await getAuth().createCustomToken(uid), password };
}
