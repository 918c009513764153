import { router } from "expo-router";
import { signUpSchema } from "@/domain/account";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { deviceZone } from "@/lib/deviceLocale";
import { signUp } from "@/stores/signingIn";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { TimezoneField } from "@/ui/TimezoneField";
import { EntryCard } from "./components/EntryCard";
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from "./inputs";

export function SignUpScreen() {
  const { control, submit, busy, error } = useSchemaForm(
    signUpSchema,
    { displayName: "", organisationName: "", timezone: deviceZone(), email: "", password: "" },
    signUp,
  );
  return (
    <EntryCard title="Create your account" subtitle="Try every feature free for 14 days.">
      <FormField control={control} name="displayName" {...NAME_INPUT} />
      <FormField control={control} name="organisationName" label="Organisation name" />
      <TimezoneField control={control} name="timezone" label="Main timezone" />
      <FormField control={control} name="email" {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label="Password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={() => submit()}
      />
      <Notice message={error?.message} />
      <Button label="Create account" busy={busy} onPress={submit} />
      <Button
        label="I already have an account"
        variant="link"
        onPress={() => router.dismissTo("/sign-in")}
      />
    </EntryCard>
  );
}
