import { once } from "es-toolkit/function";
import { createStore, del, get, keys, set } from "idb-keyval";
import type { DeviceFiles } from "./deviceFiles.types";

const database = once(() => createStore("linewalk-files", "files"));
/** One address for each file, because an address holds on to its bytes until it is revoked. */
const addresses = new Map<string, string>();

function revoke(key: string) {
  URL.revokeObjectURL(addresses.get(key) ?? "");
  addresses.delete(key);
}

export const deviceFiles = {
  folder(folderName) {
    const prefix = `${folderName}/`;
    return {
      async keep(name, fromUri) {
        await set(prefix + name, await (await fetch(fromUri)).blob(), database());
        revoke(prefix + name);
      },
      async uriOf(name) {
        const blob = await get<Blob>(prefix + name, database());
        if (!blob) throw new Error(`${folderName} holds no ${name}`);
        const address = addresses.get(prefix + name) ?? URL.createObjectURL(blob);
        addresses.set(prefix + name, address);
        return address;
      },
      async remove(name) {
        await del(prefix + name, database());
        revoke(prefix + name);
      },
      names: async () =>
        (await keys<string>(database()))
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
    };
  },
  dropTemporary: (uri) => URL.revokeObjectURL(uri),
} satisfies DeviceFiles;
