import { localDate } from "@/domain/calendar";
import { settingsAt } from "@/domain/dated";
import type { Store } from "@/domain/store";

/** A time in the future counts as the time that the server received it, on that store-local day. */
export function settleTime(at: number, date: string, receivedAt: number, store: Store) {
  if (at <= receivedAt) return { at, date };
  return {
    at: receivedAt,
    date: localDate(receivedAt, (settingsAt(store.history, receivedAt) ?? store).timezone),
  };
}
