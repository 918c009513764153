import { forEachAsync } from "es-toolkit/array";
import { getAuth } from "firebase-admin/auth";
import type { Transaction } from "firebase-admin/firestore";
import { planAt } from "@/domain/entitlement";
import { AppError } from "@/domain/errors";
import {
  INVITATION_LIFE,
  isOpen,
  type Invitation,
  type InvitationOffer,
} from "@/domain/invitation";
import type { Organisation } from "@/domain/organisation";
import type { User } from "@/domain/people";
import { subscriptionsOf } from "../plans/subscriptions";
import { findInOrg, getInOrg, list, records, recordsOfOrg, transact } from "../platform/database";
import { deleteAll } from "../platform/writes";
import { writeClaims } from "./claims";
import { newMember } from "./newMember";

const MOST_OFFERS = 20;

/** All that an organisation can hold before it has a store. */
const HELD_WITHOUT_STORES = [
  "invitations",
  "templateItems",
  "templateVersions",
  "timerTargets",
  "checklistTemplates",
  "foodLimits",
  "coachNotes",
] as const;

/**
 * A removal revokes the person's invitation. This finds those that it missed: one whose mail was
 * still going out, and one that an earlier release left pending.
 */
async function predatesRemoval({ orgId, email, expiresAt }: Invitation, transaction?: Transaction) {
  const invitee = recordsOfOrg("users", orgId).where("email", "==", email).limit(1);
  const { docs } = await (transaction ? transaction.get(invitee) : invitee.get());
  const sentAt = expiresAt - INVITATION_LIFE;
  return docs.some((person) => person.data().disabled && person.updateTime.toMillis() > sentAt);
}

async function stillOpen(invitation: Invitation, now: number, transaction?: Transaction) {
  const sender = await findInOrg("users", invitation.orgId, invitation.invitedBy, transaction);
  return (
    isOpen(invitation, sender ?? undefined, now) &&
    !(await predatesRemoval(invitation, transaction))
  );
}

export async function requireOpen(
  invitation: Invitation | undefined,
  now: number,
  transaction?: Transaction,
): Promise<Invitation> {
  if (invitation && (await stillOpen(invitation, now, transaction))) return invitation;
  throw new AppError("invitation-closed");
}

export async function openInvitationsTo(email: string, now: number): Promise<Invitation[]> {
  const pending = await list(
    records("invitations")
      .where("email", "==", email)
      .where("status", "==", "pending")
      .orderBy("expiresAt", "desc")
      .limit(MOST_OFFERS),
  );
  const open = await Promise.all(pending.map((invitation) => stillOpen(invitation, now)));
  return pending.filter((_invitation, position) => open[position]);
}

export async function offerOf({ id, orgId, role }: Invitation): Promise<InvitationOffer> {
  const { name } = await getInOrg("organisations", orgId, orgId);
  return { invitationId: id, organisationName: name, role };
}

/** The empty organisation that joining would close, if any. Refuses someone who is not free to join. */
export async function organisationLeftBy(
  person: User | undefined,
  invitation: Invitation,
  now: number,
  transaction?: Transaction,
): Promise<Organisation | null> {
  if (person?.deletionRequestedAt) {
    throw new AppError("account-disabled", {
      message:
        "The account with this address is being deleted, and this invitation with it. Ask for a new one tomorrow.",
    });
  }
  if (!person || person.disabled || person.orgId === invitation.orgId) return null;

  const { orgId } = person;
  const [org, people, stores] = await Promise.all([
    getInOrg("organisations", orgId, orgId, transaction),
    list(recordsOfOrg("users", orgId).limit(2), transaction),
    list(recordsOfOrg("stores", orgId).limit(1), transaction),
  ]);
  const unpaid = ["trial", "lapsed"].includes(planAt(org, now));
  if (people.length === 1 && stores.length === 0 && unpaid) return org;
  throw new AppError("already-member", {
    message: `You already belong to ${org.name}, and an address can be in one organisation only. Have your access there removed, or ask to be invited at another address.`,
  });
}

async function deleteOrganisation(transaction: Transaction, orgId: string) {
  const { docs } = await transaction.get(subscriptionsOf(orgId));
  for (const { ref } of docs) transaction.delete(ref);
  transaction.delete(records("organisations").doc(orgId));
}

/** For an account whose mailbox is proved. Someone who is already a member stays as they are. */
export async function joinOrganisation(
  { uid, email }: { uid: string; email: string },
  { invitationId, displayName }: { invitationId: string; displayName: string },
  now: number,
): Promise<void> {
  const profile = records("users").doc(uid);
  const reference = records("invitations").doc(invitationId);
  const { member, left } = await transact(async (transaction) => {
    const invitation = (await transaction.get(reference)).data();
    if (invitation?.email !== email) throw new AppError("not-found");
    const { orgId, role, storeIds } = invitation;
    let person = (await transaction.get(profile)).data();
    let left: Organisation | null = null;
    if (person?.orgId !== orgId || person.disabled) {
      await requireOpen(invitation, now, transaction);
      left = await organisationLeftBy(person, invitation, now, transaction);
      if (left) await deleteOrganisation(transaction, left.id);
      person = newMember({ id: uid, orgId, email, displayName, role, storeIds }, now);
      transaction.set(profile, person);
    }
    transaction.update(reference, { status: "accepted" });
    return { member: person, left };
  });
  // Its template alone can be more than a transaction holds.
  if (left)
    await forEachAsync(HELD_WITHOUT_STORES, (name) => deleteAll(recordsOfOrg(name, left.id)));
  await getAuth().updateUser(uid, { disabled: false });
  await writeClaims(member);
}
