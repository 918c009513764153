import * as z from "zod/mini";
import { idField, instantField, orgRecord, requiredText } from "./fields";

export const PLANS = ["trial", "starter", "pro", "lapsed"] as const;
export type Plan = (typeof PLANS)[number];

export const PAID_PLANS = ["starter", "pro"] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const organisationNameField = requiredText("Enter your organisation's name.");

/** A plan given by a payment or by the operator, at one instant and until another. */
const grantSchema = z.object({ plan: z.enum(PLANS), at: instantField, until: instantField });
export type Grant = z.infer<typeof grantSchema>;

/** Active stores on their way to awaiting an admin's choice, or those that await it on their way on. */
const storeMoveSchema = z.object({
  to: z.enum(["awaitingChoice", "active", "archived"]),
  /** The stores that it leaves alone. */
  keptIds: z.array(idField),
  /** The plan that begins when the last store has moved. */
  grant: z.optional(grantSchema),
  beganAt: instantField,
});
export type StoreMove = z.infer<typeof storeMoveSchema>;

export const organisationSchema = z.object({
  ...orgRecord,
  name: organisationNameField,
  timezone: z.string(),
  plan: z.enum(PLANS),
  trialEndsAt: instantField,
  /** The end of the trial or of the paid period. The rules compare it with the request's time. */
  entitledUntil: instantField,
  /** Earlier spells without a plan, during which nothing was due. */
  lapses: z.array(z.object({ from: instantField, to: instantField })),
  /** When the latest payment or operator's order was made. No older receipt counts. */
  planSetAt: z.optional(instantField),
  /** Only while more stores are changing than one transaction holds. */
  storeMove: z.optional(storeMoveSchema),
  /** When its last member asked for deletion. */
  closedAt: z.optional(instantField),
  /** The template version that new inspections begin with. */
  templateVersionId: idField,
  createdAt: instantField,
});
export type Organisation = z.infer<typeof organisationSchema>;
