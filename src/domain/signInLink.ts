import * as z from "zod/mini";
import { MINUTE } from "./calendar";
import { emailField } from "./fields";
import type { InvitationOffer } from "./invitation";
import { displayNameField } from "./people";
import { serverCall } from "./serverCall";

export const LINK_LIFE = 30 * MINUTE;
export const LINK_TERMS = `It works once, on any device, for ${LINK_LIFE / MINUTE} minutes.`;

const requestedPurposeField = z.enum(["signIn", "password"]);
export type RequestedPurpose = z.infer<typeof requestedPurposeField>;
/** Shapes the wording and the step after signing in. It grants nothing. */
export type LinkPurpose = RequestedPurpose | "invitation";

const secretField = z
  .string()
  .check(z.regex(/^[0-9a-f]{64}$/, "Part of this link is missing. Ask for a new one."));

/** The secret is in the fragment, which a browser sends neither to the web server nor as a referrer. */
export function linkPath(purpose: LinkPurpose, secret: string): string {
  return `/link?purpose=${purpose}#${secret}`;
}

/** Mails a link. It never looks the address up, so its reply cannot tell who has an account. */
export const requestLink = serverCall()(
  "requestLink",
  "anyone",
  z.object({ email: emailField, purpose: requestedPurposeField }),
);

export interface LinkDescription {
  email: string;
  joining:
    | (InvitationOffer & {
        /** The name that the person already goes by, if any. */
        displayName: string;
        /** The name of the empty organisation that joining would close. */
        closes: string | null;
      })
    | null;
}

/** Says what a link would do, without spending it. */
export const describeLink = serverCall<LinkDescription>()(
  "describeLink",
  "anyone",
  z.object({ secret: secretField }),
);

export interface LinkGrant {
  token: string;
  /** A new account has none. One set before the mailbox was proved is removed. */
  password: "none" | "removed" | "unchanged";
}

export const redeemLink = serverCall<LinkGrant>()(
  "redeemLink",
  "anyone",
  z.object({ secret: secretField, displayName: z.optional(displayNameField) }),
);
export type Redemption = z.output<typeof redeemLink.input>;
