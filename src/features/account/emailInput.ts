import type { TextFieldProps } from "@/ui/TextField";

export const EMAIL_INPUT = {
  label: "Email",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextFieldProps;
