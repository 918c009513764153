import { builtInWriter } from "../../functions/src/coach/coachWriter";
import type { ServerServices } from "../../functions/src/platform/serverServices";
import { folderMessenger } from "./folderMessenger";
import { localReceiptCheck } from "./localReceiptCheck";
import { troubledWriter } from "./troubledWriter";

/** The server's stand-ins, for an app served at this address. */
export function devServices(appUrl: string, mailFolder: string): ServerServices {
  return {
    appUrl: () => appUrl,
    coachWriter: troubledWriter(builtInWriter),
    messenger: folderMessenger(mailFolder),
    receiptCheck: localReceiptCheck,
  };
}
