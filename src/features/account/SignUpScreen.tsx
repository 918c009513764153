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
import { EMAIL_INPUT } from "./emailInput";

export function SignUpScreen() {
  const { control, submit, busy, error } = useSchemaForm(
    signUpSchema,
    { displayName: "", organisationName: "", timezone: deviceZone(), email: "", password: "" },
    signUp,
  );
  return (
    <EntryCard title="Create your account" subtitle="Try every feature free for 14 days.">
      <FormField control={control} name="displayName" label="Your name" autoComplete="name" />
      <FormField control={control} name="organisationName" label="Organisation name" />
      <TimezoneField control={control} name="timezone" label="Main timezone" />
      <FormField control={control} name="email" {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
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
