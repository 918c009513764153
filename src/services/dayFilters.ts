import { DAY } from "@/domain/calendar";
import type { CollectionName, Records } from "@/domain/collections";
import type { Place, RecordFilter } from "./recordQuery";

/** Some stores over some store-local days, both ends included. */
export interface StoreDays extends Required<Place> {
  from: string;
  to: string;
}

export type DatedCollection = {
  [Name in CollectionName]: Records[Name] extends { storeId: string; date: string } ? Name : never;
}[CollectionName];

export function datedWithin<Name extends DatedCollection>(
  collection: Name,
  { from, to, ...place }: StoreDays,
  where: RecordFilter<Name>["where"] = [],
): RecordFilter<Name> {
  return {
    collection,
    ...place,
    where: [...where, ["date", ">=", from], ["date", "<=", to]],
    orderBy: ["date", "desc"],
  };
}

export const submittedWithin = (days: StoreDays) =>
  datedWithin("inspections", days, [["status", "==", "submitted"]]);

/** Every action that can have an event in these days: raised by their end, and touched since their start. */
export function actionsAliveWithin({ from, to, ...place }: StoreDays): RecordFilter<"actions"> {
  // No store's day begins a whole day before UTC's.
  const earliest = Date.parse(from) - DAY;
  return {
    collection: "actions",
    ...place,
    where: [
      ["updatedAt", ">=", earliest],
      ["date", "<=", to],
    ],
    orderBy: ["updatedAt", "desc"],
  };
}
