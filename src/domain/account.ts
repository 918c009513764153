import * as z from "zod/mini";
import { errorMessage } from "./errors";
import { emailField } from "./fields";
import { organisationNameField } from "./organisation";
import { displayNameField } from "./people";
import { serverCall } from "./serverCall";
import { timezoneField } from "./timezones";

export const newPasswordField = z
  .string()
  .check(
    z.minLength(8, errorMessage("weak-password")),
    z.maxLength(256, "Keep the password to 256 characters or fewer."),
  );

export const signInSchema = z.object({
  email: emailField,
  password: z.string().check(z.minLength(1, "Enter your password.")),
});
export type Credentials = z.output<typeof signInSchema>;

export const foundingSchema = z.object({
  displayName: displayNameField,
  organisationName: organisationNameField,
  timezone: timezoneField,
});

export const signUpSchema = z.extend(foundingSchema, {
  email: emailField,
  password: newPasswordField,
});

export const newPasswordSchema = z.object({ password: newPasswordField });

/** Founds nothing, and gives no id, for an invited address whose owner has not yet chosen. */
export const createOrganisation = serverCall<{ orgId: string | null }>()(
  "createOrganisation",
  "account",
  z.extend(foundingSchema, { despiteInvitation: z.optional(z.boolean()) }),
);
export type Founding = z.output<typeof createOrganisation.input>;

/** Copies the caller's organisation and role into their claims, if an earlier call stopped short. */
export const restoreClaims = serverCall()("restoreClaims", "account", z.object({}));
