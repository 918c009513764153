import { takeWhile } from "es-toolkit/array";
import { CACHE, openShelf } from "@/lib/deviceStorage";

const utf8 = new TextEncoder();

/** The leading items that fit in this many kilobytes, as a JSON list. */
export function withinBudget<Item>(items: readonly Item[], budgetKB: number): Item[] {
  let room = budgetKB * 1000;
  return takeWhile(items, (item) => (room -= utf8.encode(`${JSON.stringify(item)},`).length) >= 0);
}

/** A copy of what the server or the screen holds, so a failure to read or keep it is no error. */
export function cacheEntry<Value>(userId: string, name: string) {
  const shelf = openShelf<Value>(userId, CACHE);
  return {
    read: () => shelf.read(name).catch(() => null),
    write: (value: Value) => shelf.write(name, value).catch(() => {}),
    remove: () => shelf.remove([name]).catch(() => {}),
  };
}
