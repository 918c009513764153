import type { AppError } from "@/domain/errors";
import { Button } from "@/ui/Button";
import { Hint } from "@/ui/Hint";
import { leaveLink } from "../leaveLink";
import { EntryCard } from "./EntryCard";
import { LinkRequestForm } from "./LinkRequestForm";

type DeadLinkCardProps = { error: AppError; purpose: string };

/** Says why a link does not work, and offers a new one where that would help. */
export function DeadLinkCard({ error, purpose }: DeadLinkCardProps) {
  const replaceable = error.code === "link-spent" || error.code === "invalid-input";
  return (
    <EntryCard title="This link cannot be used" subtitle={error.message}>
      {replaceable && (
        <LinkRequestForm
          label="Send a new link"
          purpose={purpose === "password" ? "password" : "signIn"}
        />
      )}
      {replaceable && purpose === "invitation" && (
        <Hint>If the invitation ran out before you joined, ask your admin to resend it.</Hint>
      )}
      <Button label="Go to Linewalk" variant="link" onPress={leaveLink} />
    </EntryCard>
  );
}
