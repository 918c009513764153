import { upperFirst } from "es-toolkit/string";
import { localClock, localDate, relativeDayText } from "@/domain/calendar";
import { zoneAt } from "@/domain/storeZone";
import { deviceZone } from "@/lib/deviceLocale";
import { useStoreById } from "@/stores/chain";
import { useDeviceStore } from "@/stores/useDeviceStore";

/** Times as the store's clock showed them, wherever the phone is. */
export function useStoreClock(storeId: string) {
  const store = useStoreById(storeId);
  const zone = store?.timezone ?? deviceZone();
  const zoneThen = (at: number) => (store ? zoneAt(store, at) : zone);
  const today = useDeviceStore(({ now }) => localDate(now, zone));
  const dayText = (at: number) => relativeDayText(localDate(at, zoneThen(at)), today);
  /** "Yesterday 14:05" */
  const momentText = (at: number) => `${upperFirst(dayText(at))} ${localClock(at, zoneThen(at))}`;
  return { zone, zoneThen, today, dayText, momentText };
}
