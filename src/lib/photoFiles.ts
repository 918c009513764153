import { deviceFiles } from "./deviceFiles";

type PhotoFile = { id: string; userId: string };

const folderOf = (userId: string) => deviceFiles.folder(`photos-${userId}`);
const nameOf = (photoId: string) => `${photoId}.jpg`;

/** Full-size photos on this device, in a folder for each person. */
export const photoFiles = {
  nameOf,
  keep: ({ id, userId }: PhotoFile, fromUri: string) => folderOf(userId).keep(nameOf(id), fromUri),
  uriOf: ({ id, userId }: PhotoFile) => folderOf(userId).uriOf(nameOf(id)),
  remove: ({ id, userId }: PhotoFile) => folderOf(userId).remove(nameOf(id)),
  /** Erases a person's files, but for those of the spared photos. */
  async wipe(userId: string, sparedIds: readonly string[] = []): Promise<void> {
    const folder = folderOf(userId);
    const spared = new Set(sparedIds.map(nameOf));
    for (const name of await folder.names()) if (!spared.has(name)) await folder.remove(name);
  },
};
