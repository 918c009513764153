import { attempt } from "es-toolkit/util";
import { DAY } from "@/domain/calendar";
import type { ReceiptCheck } from "../../functions/src/plans/receiptCheck";
import { localReceiptSchema } from "../localReceipt";

const PERIOD = 30 * DAY;

/** Accepts the local Billing's receipts, as subscriptions that renew every 30 days. */
export const localReceiptCheck: ReceiptCheck = async (receipt) => {
  const [, bought] = attempt(() => localReceiptSchema.parse(JSON.parse(receipt)));
  if (!bought) return null;
  const renewals = Math.max(0, Math.floor((Date.now() - bought.paidAt) / PERIOD));
  return { ...bought, paidUntil: bought.paidAt + (renewals + 1) * PERIOD };
};
