import { createOrganisation, restoreClaims } from "@/domain/account";
import { AppError } from "@/domain/errors";
import {
  acceptInvitation,
  findMyInvitations,
  invitePeople,
  resendInvitation,
  revokeInvitation,
} from "@/domain/invitation";
import { describeLink, redeemLink, requestLink } from "@/domain/signInLink";
import { operation } from "../platform/operation";
import type { Subject } from "../platform/subject";
import { writeClaims } from "./claims";
import { foundOrganisation } from "./foundOrganisation";
import { inviteAgain, inviteAll, withdrawInvitation } from "./inviting";
import { joinOrganisation, offerOf, openInvitationsTo } from "./joining";
import { mailSignInLink } from "./links";
import { inspectLink, spendLink } from "./redeeming";

export const accounts: Subject = {
  operations: [
    operation(createOrganisation, async (founding, { account, me, now }) => {
      const undecided = !me && !founding.despiteInvitation;
      if (undecided && (await openInvitationsTo(account.email, now)).length > 0)
        return { orgId: null };
      const { orgId } = await foundOrganisation(account, founding, now);
      return { orgId };
    }),
    operation(restoreClaims, async (_input, { me }) => {
      if (!me) throw new AppError("not-found");
      await writeClaims(me);
      return null;
    }),

    operation(requestLink, mailSignInLink),
    operation(describeLink, ({ secret }, { now }) => inspectLink(secret, now)),
    operation(redeemLink, (redemption, { now }) => spendLink(redemption, now)),

    operation(invitePeople, inviteAll),
    operation(resendInvitation, ({ invitationId }, call) => inviteAgain(invitationId, call)),
    operation(revokeInvitation, ({ invitationId }, { me }) =>
      withdrawInvitation(me.orgId, invitationId),
    ),
    operation(findMyInvitations, async (_input, { account, now }) => {
      const invitations = await openInvitationsTo(account.email, now);
      return {
        invited: invitations.length > 0,
        offers: account.emailVerified ? await Promise.all(invitations.map(offerOf)) : [],
      };
    }),
    operation(acceptInvitation, async (acceptance, { account, now }) => {
      if (!account.emailVerified) throw new AppError("not-found");
      await joinOrganisation(account, acceptance, now);
      return null;
    }),
  ],
};
