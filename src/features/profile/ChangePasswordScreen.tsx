import { passwordChangeSchema } from "@/domain/profile";
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from "@/features/account/inputs";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { changePassword } from "@/services/profile";
import { FormField } from "@/ui/FormField";
import { FormScreen } from "@/ui/FormScreen";
import { toast } from "@/ui/toast";
import { PasswordByMail } from "./components/PasswordByMail";

export function ChangePasswordScreen() {
  const { control, ...form } = useSchemaForm(
    passwordChangeSchema,
    { currentPassword: "", password: "" },
    async (change, leave) => {
      await changePassword(change);
      toast("Password changed");
      leave();
    },
  );
  return (
    <FormScreen title="Change password" saveLabel="Save password" form={form}>
      <FormField
        control={control}
        name="currentPassword"
        label="Current password"
        {...PASSWORD_INPUT}
      />
      <FormField
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT}
        hint="At least 8 characters. Your other devices will ask for it."
        onSubmitEditing={() => form.submit()}
      />
      <PasswordByMail />
    </FormScreen>
  );
}
