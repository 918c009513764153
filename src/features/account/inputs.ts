import type { TextFieldProps } from "@/ui/TextField";

export const EMAIL_INPUT = {
  label: "Email",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextFieldProps;

export const NAME_INPUT = { label: "Your name", autoComplete: "name" } satisfies TextFieldProps;

export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoComplete: "current-password",
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  hint: "At least 8 characters.",
  autoComplete: "new-password",
} satisfies Partial<TextFieldProps>;
