import { chunk, difference, uniq } from "es-toolkit/array";
import type { Transaction } from "firebase-admin/firestore";
import { DAY, HOUR } from "@/domain/calendar";
import { AppError } from "@/domain/errors";
import {
  INVITATION_LIFE,
  roleText,
  type Invitation,
  type InvitationOutcome,
  type InvitationRequest,
} from "@/domain/invitation";
import type { Organisation } from "@/domain/organisation";
import type { User } from "@/domain/people";
import { durationText } from "@/domain/wording";
import { composeMail } from "../mail/composeMail";
import { requirePlan } from "../plans/requirePlan";
import {
  derivedId,
  getAllInOrg,
  getInOrg,
  records,
  recordsOfOrg,
  transact,
} from "../platform/database";
import { listWhereIn } from "../platform/listWhereIn";
import type { CallContext } from "../platform/operation";
import { spendAllowance } from "../platform/rateLimit";
import { issueLink } from "./links";

export const INVITATIONS_PER_ORG = { what: "invitations in one day", most: 1000, per: DAY };
export const INVITATIONS_PER_ADDRESS = { what: "invitations to this address", most: 5, per: HOUR };
/** Mail servers allow a sender only a few connections. */
const MAILS_AT_ONCE = 5;

type AdminCall = CallContext & { me: User };
type Terms = Pick<Invitation, "email" | "role" | "storeIds"> & Partial<Pick<Invitation, "status">>;

/** An organisation has one invitation for each address. */
const invitationTo = (orgId: string, email: string) =>
  records("invitations").doc(derivedId(orgId, email));

/** The mail goes first, so an invitation that is listed was really sent. */
async function invite(
  { email, role, storeIds, status: seen }: Terms,
  org: Organisation,
  { me, services, now }: AdminCall,
) {
  await spendAllowance(INVITATIONS_PER_ADDRESS, email, now);
  const reference = invitationTo(org.id, email);
  const { id } = reference;
  const statusBefore = seen ?? (await reference.get()).data()?.status;
  const expiresAt = now + INVITATION_LIFE;
  const link = { email, purpose: "invitation", invitationId: id, expiresAt } as const;
  await services.messenger.sendMail(
    composeMail(email, {
      subject: `Join ${org.name} on Linewalk`,
      paragraphs: [
        `${me.displayName} has invited you to join ${org.name} as ${roleText(role)}.`,
        `Linewalk is where the team keeps its inspections and food-safety logs. This invitation lasts ${durationText(INVITATION_LIFE)}.`,
      ],
      action: { label: "See the invitation", url: await issueLink(link, services) },
      footnote: "If you did not expect it, ignore this email. Do not forward it to anyone.",
    }),
  );
  const terms = { id, orgId: org.id, email, role, storeIds, invitedBy: me.id, expiresAt };
  await transact(async (transaction) => {
    const status = (await transaction.get(reference)).data()?.status;
    if (status !== "pending" && status !== statusBefore) {
      throw new AppError("conflict", {
        message: "This invitation was revoked or accepted meanwhile.",
      });
    }
    transaction.set(reference, { ...terms, status: "pending" });
  });
}

async function membersAmong(orgId: string, emails: string[]): Promise<string[]> {
  const people = await listWhereIn(recordsOfOrg("users", orgId), "email", emails);
  return people.flatMap(({ email, disabled }) => (disabled ? [] : email));
}

export async function inviteAll(
  request: InvitationRequest,
  call: AdminCall,
): Promise<InvitationOutcome> {
  const { role } = request;
  const emails = uniq(request.emails);
  const org = await requirePlan(call.me.orgId, "write", call.now);
  const storeIds = role === "admin" ? [] : request.storeIds;
  await getAllInOrg("stores", org.id, storeIds);
  const members = await membersAmong(org.id, emails);
  const newcomers = difference(emails, members);
  await spendAllowance(INVITATIONS_PER_ORG, org.id, call.now, newcomers.length);

  const failures = new Map<string, AppError>();
  let outage: AppError | undefined;
  for (const some of chunk(newcomers, MAILS_AT_ONCE)) {
    await Promise.all(
      some.map((email) =>
        (outage ? Promise.reject(outage) : invite({ email, role, storeIds }, org, call)).catch(
          (cause: unknown) => {
            if (!(cause instanceof AppError)) throw cause;
            failures.set(email, cause);
          },
        ),
      ),
    );
    // Waiting on a dead mail server for every address would outlast the caller's patience.
    const errors = some.map((email) => failures.get(email));
    if (errors.every((error) => error?.code === "mail-failed")) outage = errors[0];
  }
  return {
    invited: newcomers.filter((email) => !failures.has(email)),
    members,
    failed: [...failures].map(([email, { message }]) => ({ email, message })),
  };
}

const alreadyJoined = ({ email }: Invitation) =>
  new AppError("conflict", { message: `${email} has already joined. Find them under People.` });

export async function inviteAgain(invitationId: string, call: AdminCall): Promise<null> {
  const invitation = await getInOrg("invitations", call.me.orgId, invitationId);
  if (invitation.status === "accepted") throw alreadyJoined(invitation);
  if (invitation.status === "revoked") throw new AppError("not-found");
  const org = await requirePlan(invitation.orgId, "write", call.now);
  await spendAllowance(INVITATIONS_PER_ORG, org.id, call.now);
  await invite(invitation, org, call);
  return null;
}

/** It belongs between the caller's reads and writes. */
export async function withdrawInvitationTo({ orgId, email }: User, transaction: Transaction) {
  const invitation = await transaction.get(invitationTo(orgId, email));
  if (invitation.data()?.status === "pending")
    transaction.update(invitation.ref, { status: "revoked" });
}

/** Works on a lapsed plan too, as removing access does. */
export function withdrawInvitation(orgId: string, invitationId: string): Promise<null> {
  return transact(async (transaction) => {
    const invitation = await getInOrg("invitations", orgId, invitationId, transaction);
    if (invitation.status === "accepted") throw alreadyJoined(invitation);
    transaction.update(records("invitations").doc(invitationId), { status: "revoked" });
    return null;
  });
}
