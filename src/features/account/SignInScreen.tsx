import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useWatch } from "react-hook-form";
import { signInSchema } from "@/domain/account";
import { errorMessage } from "@/domain/errors";
import type { RequestedPurpose } from "@/domain/signInLink";
import { OthersUnsentNotice } from "@/features/sync/components/OthersUnsentNotice";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { signIn } from "@/stores/signingIn";
import { useOnline } from "@/stores/useDeviceStore";
import { useSessionStore } from "@/stores/useSessionStore";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { EntryCard } from "./components/EntryCard";
import { EMAIL_INPUT, PASSWORD_INPUT } from "./inputs";

export function SignInScreen() {
  const { control, submit, busy, error } = useSchemaForm(
    signInSchema,
    { email: "", password: "" },
    signIn,
  );
  const problem = useSessionStore((session) => session.problem);
  const online = useOnline();
  const email = useWatch({ control, name: "email" });
  const askForLink = (purpose: RequestedPurpose) =>
    router.push({ pathname: "/email-link", params: { purpose, email } });
  return (
    <EntryCard title="Sign in to Linewalk" subtitle="Inspections and food safety, store by store.">
      <Notice message={online ? (error ?? problem)?.message : errorMessage("offline")} />
      <OthersUnsentNotice userId={null} />
      <FormField control={control} name="email" {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label="Password"
        {...PASSWORD_INPUT}
        onSubmitEditing={() => submit()}
      />
      <Button
        label="Forgot password?"
        variant="link"
        className="-my-3 self-end"
        onPress={() => askForLink("password")}
      />
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Button
        label="Email me a sign-in link"
        variant="secondary"
        icon={Mail}
        onPress={() => askForLink("signIn")}
      />
      <Button
        label="New here? Create an account"
        variant="link"
        onPress={() => router.push("/sign-up")}
      />
    </EntryCard>
  );
}
