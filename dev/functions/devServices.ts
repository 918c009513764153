import { configuredWriter } from "../../functions/src/coach/modelWriter";
import type { ServerServices } from "../../functions/src/platform/serverServices";
import { folderMessenger } from "./folderMessenger";
import { localReceiptCheck } from "./localReceiptCheck";
import { troubledWriter } from "./troubledWriter";

/** The server's stand-ins, for an app served at this address. */
export function devServices(appUrl: string, mailFolder: string): ServerServices {
  return {
    appUrl: () => appUrl,
    coachWriter: troubledWriter(configuredWriter(process.env)),
    messenger: folderMessenger(mailFolder),
    receiptCheck: localReceiptCheck,
  };
}
