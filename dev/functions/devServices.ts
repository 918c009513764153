import type { ServerServices } from "../../functions/src/platform/serverServices";
import { localReceiptCheck } from "./localReceiptCheck";

/** The server's stand-ins, for an app served at this address. */
export function devServices(appUrl: string): ServerServices {
  return { appUrl: () => appUrl, receiptCheck: localReceiptCheck };
}
