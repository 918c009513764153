import * as z from "zod/mini";
import { newPasswordField } from "./account";
import { displayNameField } from "./people";

export const nameChangeSchema = z.object({ displayName: displayNameField });

export const passwordChangeSchema = z.object({
  currentPassword: z.string().check(z.minLength(1, "Enter your current password.")),
  password: newPasswordField,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;
