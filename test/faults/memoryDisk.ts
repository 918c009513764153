import { sumBy } from "es-toolkit/math";

/** AsyncStorage in memory. `perform` decides when, and whether, each call takes effect. */
export function memoryDisk(perform = async (effect) => effect()) {
  const rows = new Map<string, string>();
  const read = (effect) =>
    perform(() => {
      if (disk.unreadable) throw new Error("disk I/O error");
      return effect();
    });
  const disk = {
    rows,
    capacity: Infinity,
    unreadable: false,
    used: () => sumBy([...rows.values()], (row) => row.length),
    api: {
      getAllKeys: () => read(() => [...rows.keys()]),
      getItem: (key) => read(() => rows.get(key) ?? null),
      multiGet: (keys) => read(() => keys.map((key) => [key, rows.get(key) ?? null])),
      multiRemove: (keys) => perform(() => keys.forEach((key) => rows.delete(key))),
      setItem: (key, row) =>
        perform(() => {
          if (disk.used() - (rows.get(key)?.length ?? 0) + row.length > disk.capacity)
            throw new Error("database or disk is full");
          rows.set(key, row);
        }),
    },
  };
  return disk;
}
