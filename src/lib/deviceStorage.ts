import AsyncStorage from "@react-native-async-storage/async-storage";
import { orderBy, uniq } from "es-toolkit/array";
import { attemptAsync } from "es-toolkit/util";
import { AppError } from "@/domain/errors";
import { inTurn } from "./inTurn";

/** The version of everything stored on the device. A change needs a migration and a fixture. */
export const FORMAT = 1;
const ROOT = "linewalk";

/** The owner of what belongs to no one person. */
export const DEVICE = "device";
/** The shelf for copies of server data, which give way when space runs out. */
export const CACHE = "cache";

export const SHELVES = [
  CACHE,
  "session",
  "founding",
  "reminders",
  "preferences",
  "billing",
  "templates",
  "drafts",
  "timers",
  "outbox",
  "photos",
  "picker",
] as const;

/** One person's values of one kind, each under a key of its own. */
export interface Shelf<Value> {
  /** `unreadable` counts rows that are damaged or from a newer release. They are left in place. */
  readAll(): Promise<{ values: Value[]; unreadable: number }>;
  read(id: string): Promise<Value | null>;
  /** Never loses a row found unreadable: a newer one refuses the write, a damaged one moves aside. */
  write(id: string, value: Value): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

function unwrap<Value>(row: string): { value: Value } | "newer" | "damaged" {
  try {
    const { format, value } = JSON.parse(row) as { format: number; value?: Value };
    if (format > FORMAT) return "newer";
    return format === FORMAT && value !== undefined ? { value } : "damaged";
  } catch {
    return "damaged";
  }
}

function failedRead(cause: unknown): never {
  throw new AppError("device-unreadable", { cause });
}

async function storedKeys() {
  const keys = await AsyncStorage.getAllKeys().catch(failedRead);
  return keys.flatMap((key) => {
    const [root, owner, shelf] = key.split("/");
    return root === ROOT ? [{ key, owner, shelf }] : [];
  });
}

async function removeWhere(matches: (entry: { owner?: string; shelf?: string }) => boolean) {
  await AsyncStorage.multiRemove((await storedKeys()).filter(matches).map(({ key }) => key));
}

export const clearCaches = () => removeWhere(({ shelf }) => shelf === CACHE);

/** The largest go first: they hold history, and the small ones the settings that new work needs. */
async function storeInPlaceOfCaches(store: () => Promise<void>) {
  const keys = (await storedKeys()).filter(({ shelf }) => shelf === CACHE).map(({ key }) => key);
  const caches = orderBy(await AsyncStorage.multiGet(keys), [([, row]) => row?.length], ["desc"]);
  for (const [key] of caches) {
    await AsyncStorage.multiRemove([key]);
    const [failure] = await attemptAsync(store);
    if (failure === null) return;
  }
  await store();
}

export const wipeOwner = (userId: string) => removeWhere(({ owner }) => owner === userId);

/** How many values other people keep on these shelves, without reading any. */
export async function countForOthers(
  shelves: readonly string[],
  userId: string | null,
): Promise<number> {
  return (await storedKeys()).filter(
    ({ owner, shelf = "" }) => owner !== userId && shelves.includes(shelf),
  ).length;
}

/** Who else keeps values on this shelf. */
export async function othersWith(name: string, userId: string | null): Promise<string[]> {
  const keys = (await storedKeys()).filter(
    ({ owner, shelf }) => owner !== userId && shelf === name,
  );
  return uniq(keys.flatMap(({ owner }) => owner ?? []));
}

export function openShelf<Value>(owner: string, name: (typeof SHELVES)[number]): Shelf<Value> {
  const prefix = `${ROOT}/${owner}/${name}/`;
  // A write that stops to make room must not land on top of a later one.
  const turn = inTurn();
  const unreadableRows = new Map<string, string>();

  function valuesIn(key: string, row: string | null): Value[] {
    unreadableRows.delete(key);
    if (row === null) return [];
    const content = unwrap<Value>(row);
    if (typeof content === "object") return [content.value];
    if (name !== CACHE) unreadableRows.set(key, row);
    return [];
  }

  async function setRow(key: string, row: string) {
    const store = () => AsyncStorage.setItem(key, row);
    try {
      await (name === CACHE ? store() : store().catch(() => storeInPlaceOfCaches(store)));
    } catch (cause) {
      throw new AppError("device-full", { cause });
    }
  }

  async function vacate(key: string, row: string) {
    if (unwrap(row) === "newer") throw new AppError("newer-format");
    await setRow(`${key}/damaged-${Date.now()}`, row);
    unreadableRows.delete(key);
  }

  return {
    async readAll() {
      const keys = (await storedKeys())
        .map(({ key }) => key)
        .filter((key) => key.startsWith(prefix));
      const pairs = await AsyncStorage.multiGet(keys).catch(failedRead);
      const values = pairs.flatMap(([key, row]) => valuesIn(key, row));
      return { values, unreadable: pairs.filter(([, row]) => row !== null).length - values.length };
    },
    async read(id) {
      const key = prefix + id;
      return valuesIn(key, await AsyncStorage.getItem(key).catch(failedRead))[0] ?? null;
    },
    write: (id, value) =>
      turn(async () => {
        const key = prefix + id;
        const unreadable = unreadableRows.get(key);
        if (unreadable !== undefined) await vacate(key, unreadable);
        await setRow(key, JSON.stringify({ format: FORMAT, value }));
      }),
    remove: (ids) =>
      turn(() =>
        AsyncStorage.multiRemove(
          ids.map((id) => prefix + id).filter((key) => !unreadableRows.has(key)),
        ),
      ),
  };
}
