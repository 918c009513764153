import rawZones from "@vvo/tzdb/raw-time-zones.json";
import zoneNames from "@vvo/tzdb/time-zones-names.json";
import { sortBy } from "es-toolkit/array";
import * as z from "zod/mini";

const keyOf = (name: string) => name.trim().toLowerCase().replace(/\s+/g, "_");

// Later entries win, so a current name stands for itself and an old alias for its group.
const canonicalNames = new Map([
  ...rawZones.flatMap((zone) => zone.group.map((alias) => [keyOf(alias), zone.name] as const)),
  ...[...zoneNames, "UTC"].map((name) => [keyOf(name), name] as const),
  ["etc/utc", "UTC"],
]);

/** The name that every phone accepts: iOS refuses old aliases such as US/Eastern. */
export function canonicalZone(name: string): string | null {
  return canonicalNames.get(keyOf(name)) ?? null;
}

export const timezoneField = z.pipe(
  z.pipe(z.string(), z.transform(canonicalZone)),
  z.string("Choose a timezone from the list."),
);

export interface ZoneChoice {
  name: string;
  /** "Eastern Time · New York City, Brooklyn" */
  description: string;
}

/** Every zone: the given one first, then the rest of its country. */
export function zoneChoices(near: string): ZoneChoice[] {
  const home = rawZones.find((zone) => zone.group.includes(near));
  const nearestFirst = sortBy(rawZones, [
    (zone) => Number(zone !== home) + Number(zone.countryCode !== home?.countryCode),
  ]);
  return nearestFirst.map((zone) => ({
    name: zone.name,
    description: `${zone.alternativeName} · ${zone.mainCities.join(", ")} · ${zone.countryName}`,
  }));
}
