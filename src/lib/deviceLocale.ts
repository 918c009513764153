import { getCalendars, getLocales } from "expo-localization";
import type { Unit } from "@/domain/temperature";
import { canonicalZone } from "@/domain/timezones";

export function deviceZone(): string {
  return canonicalZone(getCalendars()[0].timeZone ?? "") ?? "UTC";
}

export function deviceUnit(): Unit {
  return getLocales()[0].temperatureUnit === "celsius" ? "C" : "F";
}
