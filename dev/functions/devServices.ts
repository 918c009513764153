import type { ServerServices } from "../../functions/src/platform/serverServices";

/** The server's stand-ins, for an app served at this address. */
export function devServices(appUrl: string): ServerServices {
  return { appUrl: () => appUrl };
}
