import { Directory, File, Paths } from "expo-file-system";
import type { DeviceFiles } from "./deviceFiles.types";

function erase(file: File) {
  if (file.exists) file.delete();
}

export const deviceFiles: DeviceFiles = {
  folder(folderName) {
    const directory = new Directory(Paths.document, folderName);
    return {
      async keep(name, fromUri) {
        directory.create({ idempotent: true });
        await new File(fromUri).copy(new File(directory, name), { overwrite: true });
      },
      async uriOf(name) {
        const file = new File(directory, name);
        if (!file.exists) throw new Error(`${folderName} holds no ${name}`);
        return file.uri;
      },
      remove: async (name) => erase(new File(directory, name)),
      names: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    };
  },
  dropTemporary(uri) {
    // Anything outside the cache may be the person's own original.
    if (uri.startsWith(Paths.cache.uri)) erase(new File(uri));
  },
};
