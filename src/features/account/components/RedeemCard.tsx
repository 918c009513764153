import type { ReactNode } from "react";
import { toAppError, type AppError, type ErrorCode } from "@/domain/errors";
import { roleText } from "@/domain/invitation";
import { redeemLink, type LinkDescription, type LinkGrant } from "@/domain/signInLink";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { signInWithLink } from "@/stores/signingIn";
import { useSessionStore } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { NAME_INPUT } from "../inputs";
import { leaveLink } from "../leaveLink";
import { EntryCard } from "./EntryCard";

/** Refusals that another tap would not change. */
const FINAL: ErrorCode[] = [
  "link-spent",
  "invitation-closed",
  "already-member",
  "account-disabled",
];

type RedeemCardProps = {
  link: LinkDescription;
  secret: string;
  onSignedIn: (password: LinkGrant["password"]) => void;
  /** The link stopped working while this card was open. */
  onRefused: (error: AppError) => void;
  children: ReactNode;
};

export function RedeemCard({ link, secret, onSignedIn, onRefused, children }: RedeemCardProps) {
  const { email, joining } = link;
  const current = useSessionStore((session) => session.account?.email ?? email);
  const { control, submit, busy, error } = useSchemaForm(
    redeemLink.input,
    joining ? { secret, displayName: joining.displayName } : { secret },
    (redemption) =>
      signInWithLink(redemption).then(onSignedIn, (cause: unknown) => {
        const refusal = toAppError(cause);
        if (!FINAL.includes(refusal.code)) throw cause;
        onRefused(refusal);
      }),
  );
  return (
    <EntryCard
      title={joining ? `Join ${joining.organisationName}` : "Finish signing in"}
      subtitle={
        joining ? `${email} is invited as ${roleText(joining.role)}.` : `This link is for ${email}.`
      }
    >
      {current !== email && (
        <Notice
          tone="warn"
          message={`${current} is signed in here, and will be signed out. Any unsent work of theirs stays on this device.`}
        />
      )}
      {joining?.closes ? (
        <Notice
          tone="warn"
          message={`Joining deletes your own organisation, ${joining.closes}, with its settings. It has no stores and no other people.`}
        />
      ) : null}
      {joining && <FormField control={control} name="displayName" {...NAME_INPUT} />}
      <Notice message={error?.message} />
      <Button label={actionLabel(link)} busy={busy} onPress={submit} />
      {children}
      <Button label="Not now" variant="link" disabled={busy} onPress={leaveLink} />
    </EntryCard>
  );
}

function actionLabel({ joining }: LinkDescription): string {
  if (!joining) return "Sign in";
  return joining.closes ? "Delete mine and join" : "Join";
}
