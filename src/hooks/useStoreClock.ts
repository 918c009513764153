import { upperFirst } from "es-toolkit/string";
import { localClock, localDate, relativeDayText } from "@/domain/calendar";
import { deviceZone } from "@/lib/deviceLocale";
import { useStoreById } from "@/stores/chain";
import { useDeviceStore } from "@/stores/useDeviceStore";

/** Times as the store sees them, wherever the phone is. */
export function useStoreClock(storeId: string) {
  const zone = useStoreById(storeId)?.timezone ?? deviceZone();
  const today = useDeviceStore(({ now }) => localDate(now, zone));
  const dayText = (at: number) => relativeDayText(localDate(at, zone), today);
  /** "Yesterday 14:05" */
  const momentText = (at: number) => `${upperFirst(dayText(at))} ${localClock(at, zone)}`;
  return { zone, today, dayText, momentText };
}
