import * as z from "zod/mini";
import { instantField } from "@/domain/fields";
import { PAID_PLANS } from "@/domain/organisation";

/** What the local Billing and the local receipt check agree on. It is not signed, so it never ships. */
export const localReceiptSchema = z.object({
  seller: z.literal("local"),
  subscriptionId: z.string(),
  plan: z.enum(PAID_PLANS),
  paidAt: instantField,
});

type LocalReceipt = z.infer<typeof localReceiptSchema>;

export function localReceipt(plan: LocalReceipt["plan"], paidAt = Date.now()): string {
  const subscriptionId = `${paidAt}-${Math.random()}`;
  return JSON.stringify({ seller: "local", subscriptionId, plan, paidAt } satisfies LocalReceipt);
}
