import { router } from "expo-router";
import { signInSchema } from "@/domain/account";
import { errorMessage } from "@/domain/errors";
import { OthersUnsentNotice } from "@/features/sync/components/OthersUnsentNotice";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { signIn } from "@/stores/signingIn";
import { useOnline } from "@/stores/useDeviceStore";
import { useSessionStore } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { EntryCard } from "./components/EntryCard";
import { EMAIL_INPUT } from "./emailInput";

export function SignInScreen() {
  const { control, submit, busy, error } = useSchemaForm(
    signInSchema,
    { email: "", password: "" },
    signIn,
  );
  const problem = useSessionStore((session) => session.problem);
  const online = useOnline();
  return (
    <EntryCard title="Sign in to Linewalk" subtitle="Inspections and food safety, store by store.">
      <Notice message={online ? (error ?? problem)?.message : errorMessage("offline")} />
      <OthersUnsentNotice userId={null} />
      <FormField control={control} name="email" {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Button
        label="New here? Create an account"
        variant="link"
        onPress={() => router.push("/sign-up")}
      />
    </EntryCard>
  );
}
