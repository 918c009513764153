import { TRIAL_LENGTH } from "@/domain/entitlement";
import type { Billing, BillingState } from "@/services/billing";
import { localReceipt } from "./localReceipt";

export const LOCAL_BILLING_KEY = "local-billing";
const NEW_BUYER: BillingState = { plan: null, trialEndsAt: null, receipt: null };

interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Keeps the plan and the trial's end on the device, and charges nothing. */
export function localBilling(storage: DeviceStorage): Billing {
  async function read(): Promise<BillingState> {
    const row = await storage.getItem(LOCAL_BILLING_KEY);
    return row ? (JSON.parse(row) as BillingState) : NEW_BUYER;
  }
  async function keep(state: BillingState) {
    await storage.setItem(LOCAL_BILLING_KEY, JSON.stringify(state));
    return state;
  }
  return {
    plan: read,
    restore: read,
    async startTrial() {
      const state = await read();
      if (state.plan) return state;
      return keep({ ...state, plan: "trial", trialEndsAt: Date.now() + TRIAL_LENGTH });
    },
    purchase: async (plan) => keep({ ...(await read()), plan, receipt: localReceipt(plan) }),
  };
}
