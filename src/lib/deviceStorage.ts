import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppError } from "@/domain/errors";

/** The version of everything stored on the device. A change needs a migration and a fixture. */
const FORMAT = 1;
const ROOT = "linewalk";

/** The owner of what belongs to no one person. */
export const DEVICE = "device";
/** The shelf for copies of server data, which give way when space runs out. */
export const CACHE = "cache";

/** One person's values of one kind, each under a key of its own. */
export interface Shelf<Value> {
  /** `unreadable` counts rows that are damaged or from a newer release. They are left in place. */
  readAll(): Promise<{ values: Value[]; unreadable: number }>;
  read(id: string): Promise<Value | null>;
  write(id: string, value: Value): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

function unwrap<Value>(row: string): Value[] {
  try {
    const { format, value } = JSON.parse(row) as { format: number; value: Value };
    return format === FORMAT ? [value] : [];
  } catch {
    return [];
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

export function openShelf<Value>(owner: string, name: string): Shelf<Value> {
  const prefix = `${ROOT}/${owner}/${name}/`;
  return {
    async readAll() {
      const keys = (await storedKeys())
        .map(({ key }) => key)
        .filter((key) => key.startsWith(prefix));
      const pairs = await AsyncStorage.multiGet(keys).catch(failedRead);
      const rows = pairs.flatMap(([, row]) => row ?? []);
      const values = rows.flatMap((row) => unwrap<Value>(row));
      return { values, unreadable: rows.length - values.length };
    },
    async read(id) {
      const row = await AsyncStorage.getItem(prefix + id).catch(failedRead);
      return row === null ? null : (unwrap<Value>(row)[0] ?? null);
    },
    async write(id, value) {
      const store = () =>
        AsyncStorage.setItem(prefix + id, JSON.stringify({ format: FORMAT, value }));
      try {
        await (name === CACHE ? store() : store().catch(() => clearCaches().then(store)));
      } catch (cause) {
        throw new AppError("device-full", { cause });
      }
    },
    remove: (ids) => AsyncStorage.multiRemove(ids.map((id) => prefix + id)),
  };
}
