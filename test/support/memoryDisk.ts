import { sumBy } from "es-toolkit/math";

const FILE_SIZE = 100;

/** AsyncStorage and files in memory. `perform` decides when, and whether, each call takes effect. */
export function memoryDisk(perform = async (effect) => effect()) {
  const rows = new Map<string, string>();
  const files = new Map<string, string>();
  const read = (effect) =>
    perform(() => {
      if (disk.unreadable) throw new Error("disk I/O error");
      return effect();
    });
  const disk = {
    rows,
    files,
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
    folder: (name) => ({
      keep: (file, content) =>
        perform(() => {
          if (disk.used() + FILE_SIZE > disk.capacity) throw new Error("No space left on device");
          files.set(`${name}/${file}`, content);
        }),
      uriOf: (file) =>
        read(() => files.get(`${name}/${file}`) ?? Promise.reject(new Error("No such file"))),
      remove: (file) => perform(() => files.delete(`${name}/${file}`)),
      names: () => read(() => [...files.keys()].flatMap((key) => key.split(`${name}/`)[1] ?? [])),
    }),
  };
  return disk;
}
