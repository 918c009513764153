import { newPasswordSchema } from "@/domain/account";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { choosePassword } from "@/services/accounts";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { toast } from "@/ui/toast";
import { NEW_PASSWORD_INPUT } from "../inputs";
import { leaveLink } from "../leaveLink";
import { EntryCard } from "./EntryCard";
import { LinkRequestForm } from "./LinkRequestForm";

const WORDING = {
  forgotten: {
    title: "Choose a new password",
    subtitle: "You are signed in. Saving a new password signs out your other devices.",
  },
  removed: {
    title: "Choose a new password",
    subtitle:
      "Your email is now confirmed. In case someone else set it, the earlier password no longer works, and other devices must sign in again.",
  },
  none: {
    title: "Choose a password",
    subtitle: "With one, you can sign in on a store's shared device without opening your email.",
  },
};

export type PasswordReason = keyof typeof WORDING;

type NewPasswordCardProps = { reason: PasswordReason; email: string };

export function NewPasswordCard({ reason, email }: NewPasswordCardProps) {
  const { control, submit, busy, error } = useSchemaForm(
    newPasswordSchema,
    { password: "" },
    async ({ password }) => {
      await choosePassword(password);
      toast("Password saved");
      leaveLink();
    },
  );
  return (
    <EntryCard {...WORDING[reason]}>
      <FormField
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={() => submit()}
      />
      <Notice message={error?.message} />
      {error?.code === "link-spent" ? (
        <LinkRequestForm fixed label="Send a new link" purpose="password" email={email} />
      ) : (
        <Button label="Save password" busy={busy} onPress={submit} />
      )}
      <Button label="Skip for now" variant="link" onPress={leaveLink} />
    </EntryCard>
  );
}
