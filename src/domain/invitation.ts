import * as z from "zod/mini";
import { accessShape } from "./access";
import { DAY } from "./calendar";
import { emailField, idField, instantField, orgRecord } from "./fields";
import { LIMITS } from "./limits";
import { addressesProblem, pastedAddresses } from "./pastedAddresses";
import { displayNameField, ROLES, type Role, type User } from "./people";
import { serverCall } from "./serverCall";

export const INVITATION_LIFE = 7 * DAY;

export const invitationSchema = z.object({
  ...orgRecord,
  email: z.string(),
  role: z.enum(ROLES),
  storeIds: z.array(idField),
  status: z.enum(["pending", "accepted", "revoked"]),
  invitedBy: idField,
  expiresAt: instantField,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** An invitation stands on its sender's authority, so a removed admin leaves no way back in. */
export function isOpen(invitation: Invitation, sender: User | undefined, now: number): boolean {
  const vouched = sender?.orgId === invitation.orgId && sender.role === "admin" && !sender.disabled;
  return vouched && invitation.status === "pending" && now < invitation.expiresAt;
}

/** "an inspector", "a manager". */
export function roleText(role: Role): string {
  return `${role === "manager" ? "a" : "an"} ${role}`;
}

export interface InvitationOutcome {
  invited: string[];
  /** Already in the organisation, and left as they are. */
  members: string[];
  failed: { email: string; message: string }[];
}

/** Inviting an address again replaces its invitation. */
export const invitePeople = serverCall<InvitationOutcome>()(
  "invitePeople",
  "admin",
  z.object({
    emails: z.array(emailField).check(z.minLength(1), z.maxLength(LIMITS.invitationsAtOnce)),
    ...accessShape,
  }),
);
export type InvitationRequest = z.output<typeof invitePeople.input>;

export const inviteFormSchema = z.object({
  pasted: z.string().check(
    z.superRefine((text, context) => {
      const problem = addressesProblem(pastedAddresses(text));
      if (problem) context.addIssue(problem);
    }),
  ),
  ...accessShape,
});

const oneInvitation = z.object({ invitationId: idField });

/** Mails a new link, and starts the invitation's time again. */
export const resendInvitation = serverCall()("resendInvitation", "admin", oneInvitation);
export const revokeInvitation = serverCall()("revokeInvitation", "admin", oneInvitation);

export interface InvitationOffer {
  invitationId: string;
  organisationName: string;
  role: Role;
}

/** Anyone can sign up with any address, so `offers` stays empty until the mailbox is proved. */
export const findMyInvitations = serverCall<{ invited: boolean; offers: InvitationOffer[] }>()(
  "findMyInvitations",
  "account",
  z.object({}),
);

export const acceptInvitation = serverCall()(
  "acceptInvitation",
  "account",
  z.extend(oneInvitation, { displayName: displayNameField }),
);
