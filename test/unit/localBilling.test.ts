import { localReceiptCheck } from "../../dev/functions/localReceiptCheck";
import { localBilling } from "../../dev/localBilling";
import { billingContract } from "../contracts/billing";

billingContract("The local Billing", {
  receiptCheck: localReceiptCheck,
  newBuyer() {
    const rows = new Map();
    const storage = {
      getItem: async (key) => rows.get(key) ?? null,
      setItem: async (key, row) => void rows.set(key, row),
    };
    return {
      launch: () => localBilling(storage),
      decline: () => (storage.setItem = () => Promise.reject(new Error("The device is full"))),
    };
  },
});
