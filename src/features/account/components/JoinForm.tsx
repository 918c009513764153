import { useController } from "react-hook-form";
import { View } from "react-native";
import { acceptInvitation, roleText, type InvitationOffer } from "@/domain/invitation";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import type { Account } from "@/services/accounts";
import { joinByInvitation } from "@/stores/signingIn";
import { Button } from "@/ui/Button";
import { CheckRow } from "@/ui/CheckRow";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { NAME_INPUT } from "../inputs";
import { LinkRequestForm } from "./LinkRequestForm";

type JoinFormProps = {
  account: Account;
  /** Empty until the mailbox is proved. */
  offers: InvitationOffer[];
  displayName: string;
};

export function JoinForm({ account, offers, displayName }: JoinFormProps) {
  const { control, submit, busy, error } = useSchemaForm(
    acceptInvitation.input,
    { invitationId: offers[0]?.invitationId, displayName },
    (acceptance) => joinByInvitation(account, acceptance),
  );
  const { field: chosen } = useController({ control, name: "invitationId" });
  if (offers.length === 0) {
    return (
      <>
        <Notice
          tone="info"
          message="A chain on Linewalk has invited this address. To join it, open the link in the invitation email, or get a new link now."
        />
        <LinkRequestForm fixed label="Email me a link" purpose="signIn" email={account.email} />
      </>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Invitations" className="gap-2">
        {offers.map(({ invitationId, organisationName, role }) => (
          <CheckRow
            key={invitationId}
            role="radio"
            label={organisationName}
            detail={`As ${roleText(role)}`}
            checked={invitationId === chosen.value}
            onPress={() => chosen.onChange(invitationId)}
          />
        ))}
      </View>
      <FormField control={control} name="displayName" {...NAME_INPUT} />
      <Notice message={error?.message} />
      <Button label="Join" busy={busy} onPress={submit} />
    </>
  );
}
