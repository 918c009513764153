import { passwordChangeSchema } from "@/domain/profile";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { changePassword } from "@/services/profile";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { PushedScreen } from "@/ui/PushedScreen";
import { toast } from "@/ui/toast";
import { PasswordByMail } from "./components/PasswordByMail";

const SECRET = { secureTextEntry: true, autoCapitalize: "none" } as const;

export function ChangePasswordScreen() {
  const { control, submit, busy, error } = useSchemaForm(
    passwordChangeSchema,
    { currentPassword: "", password: "" },
    async (change, leave) => {
      await changePassword(change);
      toast("Password changed");
      leave();
    },
  );
  return (
    <PushedScreen
      title="Change password"
      footer={
        <>
          <Notice message={error?.message} />
          <Button label="Save password" busy={busy} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        {...SECRET}
      />
      <FormField
        control={control}
        name="password"
        label="New password"
        autoComplete="new-password"
        hint="At least 8 characters. Your other devices will ask for it."
        onSubmitEditing={() => submit()}
        {...SECRET}
      />
      <PasswordByMail />
    </PushedScreen>
  );
}
