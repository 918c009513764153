import { foundingSchema } from "@/domain/account";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { deviceZone } from "@/lib/deviceLocale";
import { signOut } from "@/stores/session";
import { foundOrganisation } from "@/stores/signingIn";
import { useSessionStore } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { TimezoneField } from "@/ui/TimezoneField";
import { EntryCard } from "./components/EntryCard";

/** For someone who is signed in and belongs to no organisation. */
export function SetUpScreen() {
  const account = useSessionStore((session) => session.account);
  const { control, submit, busy, error } = useSchemaForm(
    foundingSchema,
    { displayName: "", organisationName: "", timezone: deviceZone() },
    async (founding) => account && foundOrganisation(account, founding),
  );
  return (
    <EntryCard title="Set up your organisation" subtitle={`Signed in as ${account?.email ?? ""}.`}>
      <FormField control={control} name="displayName" label="Your name" autoComplete="name" />
      <FormField control={control} name="organisationName" label="Organisation name" />
      <TimezoneField control={control} name="timezone" label="Main timezone" />
      <Notice message={error?.message} />
      <Button label="Create organisation" busy={busy} onPress={submit} />
      <Button label="Sign out" variant="link" onPress={signOut} />
    </EntryCard>
  );
}
