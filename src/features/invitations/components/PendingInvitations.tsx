import { useState } from "react";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { useMe } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { LoadNotice } from "@/ui/LoadNotice";
import { Section } from "@/ui/Section";
import { InvitationCard } from "./InvitationCard";

const PAGE = 25;

/** For admins: the invitations that nobody has accepted yet, newest first. */
export function PendingInvitations() {
  const { orgId } = useMe();
  const [shown, setShown] = useState(PAGE);
  const { records, error } = useLiveRecords({
    collection: "invitations",
    orgId,
    where: [["status", "==", "pending"]],
    orderBy: ["expiresAt", "desc"],
    limit: shown + 1,
  });
  const invitations = records ?? [];
  if (invitations.length === 0 && !error) return null;
  return (
    <Section title="Invited">
      <LoadNotice error={error} />
      {invitations.slice(0, shown).map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {invitations.length > shown && (
        <Button
          label="Show more invitations"
          variant="link"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}
