import { localDate } from "@/domain/calendar";
import type { Store } from "@/domain/store";
import { zoneAt } from "@/domain/storeZone";

/**
 * A time in the future counts as the time that the server received it. A record may belong to an
 * earlier store-local day than its time, as a late closing does, but never to a later one.
 */
export function settleTime(sentAt: number, sentDate: string, receivedAt: number, store: Store) {
  const at = Math.min(sentAt, receivedAt);
  const latest = localDate(at, zoneAt(store, at));
  return { at, date: sentDate < latest ? sentDate : latest };
}
