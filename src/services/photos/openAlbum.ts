import { sortBy } from "es-toolkit/array";
import { AppError } from "@/domain/errors";
import type { LocalPhoto } from "@/domain/localPhoto";
import { openShelf } from "@/lib/deviceStorage";
import { inTurn } from "@/lib/inTurn";
import { photoFiles } from "@/lib/photoFiles";
import { siblingWindows } from "@/lib/siblingWindows";

export const PHOTOS_SHELF = "photos";

export interface AlbumState {
  /** Oldest first. */
  photos: LocalPhoto[];
  unreadable: number;
}

export type Album = ReturnType<typeof openAlbum>;

/**
 * One person's photos on this device: a file and a row for each. The file is stored first and
 * erased last, so a crash can leave a stray file but never a photo without one.
 */
export function openAlbum(userId: string, onChange: (state: AlbumState) => void) {
  const shelf = openShelf<LocalPhoto>(userId, PHOTOS_SHELF);
  const turn = inTurn();
  const photos = new Map<string, LocalPhoto>();
  let unreadable = 0;
  let open = true;

  const list = () => (open ? [...photos.values()] : []);
  const report = () => open && onChange({ photos: list(), unreadable });
  const change = (task: () => Promise<void>) =>
    turn(() => siblingWindows.exclusively(`linewalk-album-${userId}`, task).finally(report));

  async function readAll() {
    const stored = await shelf.readAll();
    photos.clear();
    for (const photo of sortBy(stored.values, [({ record }) => record.takenAt]))
      photos.set(photo.id, photo);
    unreadable = stored.unreadable;
  }

  async function store(photo: LocalPhoto) {
    await shelf.write(photo.id, photo);
    photos.set(photo.id, photo);
  }

  return {
    userId,
    list,
    isOpen: () => open,
    /** As stored now, which another tab may have changed. */
    read: shelf.read,
    load: () => turn(() => readAll().finally(report)),
    add: (photo: LocalPhoto, jpegUri: string) =>
      change(async () => {
        await photoFiles.keep(photo.record, jpegUri).catch((cause: unknown) => {
          throw new AppError("device-full", { cause });
        });
        await store(photo);
      }),
    update: (id: string, edit: (photo: LocalPhoto) => LocalPhoto) =>
      change(async () => {
        const stored = await shelf.read(id);
        if (stored) await store(edit(stored));
        else photos.delete(id);
      }),
    remove: (id: string) =>
      change(async () => {
        await shelf.remove([id]);
        photos.delete(id);
        // A file that stays is a stray, and goes at the next start.
        await photoFiles.remove({ id, userId }).catch(() => {});
      }),
    eraseStrayFiles: () =>
      change(async () => {
        await readAll();
        // Any file might belong to a row that cannot be read.
        if (unreadable === 0) await photoFiles.wipe(userId, [...photos.keys()]);
      }),
    close() {
      open = false;
    },
  };
}
