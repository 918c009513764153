import { localText } from "./calendar";
import { settingsAt } from "./dated";
import type { Store } from "./store";

/** The timezone that the store kept at an instant. A slow clock can date a record before the store. */
export function zoneAt(store: Store, at: number): string {
  return (settingsAt(store.history, at) ?? store.history[0] ?? store).timezone;
}

/** What the store's clock showed at an instant, in a dayjs pattern. */
export function storeTimeText(store: Store, at: number, pattern: string): string {
  return localText(at, zoneAt(store, at), pattern);
}
