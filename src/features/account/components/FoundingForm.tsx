import { foundingSchema, type Founding } from "@/domain/account";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { deviceZone } from "@/lib/deviceLocale";
import type { Account } from "@/services/accounts";
import { foundOrganisation } from "@/stores/signingIn";
import { useSessionStore } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Hint } from "@/ui/Hint";
import { Notice } from "@/ui/Notice";
import { TimezoneField } from "@/ui/TimezoneField";
import { NAME_INPUT } from "../inputs";

type FoundingFormProps = {
  account: Account;
  /** What was typed at sign-up. */
  typed: Founding | null;
  invited: boolean;
  /** An invitation arrived while the form was open, so nothing was founded. */
  onInvited: () => void;
};

export function FoundingForm({ account, typed, invited, onInvited }: FoundingFormProps) {
  const { control, submit, busy, error } = useSchemaForm(
    foundingSchema,
    typed ?? { displayName: "", organisationName: "", timezone: deviceZone() },
    async (founding) => {
      await foundOrganisation(account, { ...founding, despiteInvitation: invited });
      if (useSessionStore.getState().phase === "unaffiliated") onInvited();
    },
  );
  return (
    <>
      <FormField control={control} name="displayName" {...NAME_INPUT} />
      <FormField control={control} name="organisationName" label="Organisation name" />
      <TimezoneField control={control} name="timezone" label="Main timezone" />
      <Notice message={error?.message} />
      <Button label="Create organisation" busy={busy} onPress={submit} />
      {!invited && (
        <Hint>If your chain already uses Linewalk, ask its admin to invite you instead.</Hint>
      )}
    </>
  );
}
