import { useState } from "react";
import type { AppError } from "@/domain/errors";
import { useSessionStore } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { leaveLink } from "../leaveLink";
import { EntryCard } from "./EntryCard";
import { LinkRequestForm } from "./LinkRequestForm";

type DeadLinkCardProps = {
  error: AppError;
  purpose: string;
  /** Known only if the link still worked when it was opened. */
  email?: string;
};

/** Says why a link does not work, and offers a new one where that would help. */
export function DeadLinkCard({ error, purpose, email }: DeadLinkCardProps) {
  const current = useSessionStore((session) => session.account?.email);
  const replaceable = error.code === "link-spent" || error.code === "invalid-input";
  // People come back to Linewalk through the mail that first let them in, and need no new link.
  const [wantsNew, setWantsNew] = useState(!current);
  const replacing = replaceable && wantsNew;
  return (
    <EntryCard title="This link cannot be used" subtitle={error.message}>
      <Notice tone="info" message={current && `${current} is already signed in here.`} />
      {replacing && (
        <LinkRequestForm
          label="Send a new link"
          purpose={purpose === "password" ? "password" : "signIn"}
          email={email}
        />
      )}
      {replacing && purpose === "invitation" && (
        <Hint>If the invitation ran out before you joined, ask your admin to resend it.</Hint>
      )}
      <Button label="Go to Linewalk" variant={replacing ? "link" : "primary"} onPress={leaveLink} />
      {replaceable && !wantsNew && (
        <Button label="Ask for a new link" variant="link" onPress={() => setWantsNew(true)} />
      )}
    </EntryCard>
  );
}
