import { createHash, randomBytes } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { MINUTE } from "@/domain/calendar";
import {
  LINK_LIFE,
  LINK_TERMS,
  linkPath,
  type LinkPurpose,
  type RequestedPurpose,
} from "@/domain/signInLink";
import { composeMail } from "../mail/composeMail";
import { appAddress } from "../mail/mailSettings";
import { expiringRecords } from "../platform/expiringRecords";
import type { CallContext } from "../platform/operation";
import { spendAllowance } from "../platform/rateLimit";
import type { ServerServices } from "../platform/serverServices";

export const LINKS_PER_ADDRESS = { what: "links for this address", most: 5, per: 15 * MINUTE };
/** High enough for a training room on one network. */
export const LINKS_PER_NETWORK = { what: "links from this network", most: 120, per: 15 * MINUTE };

interface Link {
  email: string;
  invitationId: string | null;
}

export const links = () => expiringRecords<Link>("signInLinks");

/** Only the secret's hash is stored, so reading the database signs nobody in. */
export const linkWith = (secret: string) =>
  links().doc(createHash("sha256").update(secret).digest("hex"));

/** Stores a new link, and returns its address. */
export async function issueLink(
  { purpose, expiresAt, ...link }: Link & { purpose: LinkPurpose; expiresAt: number },
  services: ServerServices,
): Promise<string> {
  const secret = randomBytes(32).toString("hex");
  const url = appAddress(services, linkPath(purpose, secret));
  await linkWith(secret).create({ ...link, expiresAt: Timestamp.fromMillis(expiresAt) });
  return url;
}

const WORDING = {
  signIn: { subject: "Sign in to Linewalk", use: "sign in", label: "Sign in" },
  password: {
    subject: "Choose a new Linewalk password",
    use: "sign in and choose a new password",
    label: "Choose a new password",
  },
};

export async function mailSignInLink(
  { email, purpose }: { email: string; purpose: RequestedPurpose },
  { origin, services, now }: CallContext,
): Promise<null> {
  await spendAllowance(LINKS_PER_NETWORK, origin, now);
  await spendAllowance(LINKS_PER_ADDRESS, email, now);
  const { subject, use, label } = WORDING[purpose];
  const link = { email, purpose, invitationId: null, expiresAt: now + LINK_LIFE };
  await services.messenger.sendMail(
    composeMail(email, {
      subject,
      paragraphs: [`Use this link to ${use}. ${LINK_TERMS}`],
      action: { label, url: await issueLink(link, services) },
      footnote: "If you did not ask for it, ignore this email. Do not forward it to anyone.",
    }),
  );
  return null;
}
