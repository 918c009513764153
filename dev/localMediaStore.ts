import { deviceFiles } from "@/lib/deviceFiles";
import type { MediaStore } from "@/services/mediaStore";

/** Keeps "uploaded" photos on the device itself, so another device sees only their previews. */
export function localMediaStore(): MediaStore {
  const folder = deviceFiles.folder("local-media");
  return {
    async put(ownerType, _ownerId, { name, uri }) {
      const storageKey = `${ownerType}-${name}`;
      await folder.keep(storageKey, uri);
      return storageKey;
    },
    url: folder.uriOf,
    remove: folder.remove,
  };
}
