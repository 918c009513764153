import { MINUTE } from "@/domain/calendar";
import { afterPut, awaitsUpload } from "@/domain/localPhoto";
import { storageKeyField, type Photo } from "@/domain/photo";
import { coalesced } from "@/lib/coalesced";
import { within } from "@/lib/deadline";
import { photoFiles } from "@/lib/photoFiles";
import { siblingWindows } from "@/lib/siblingWindows";
import type { MediaStore } from "../mediaStore";
import type { Album } from "./openAlbum";

const PUT_WAIT = 3 * MINUTE;
const FIRST_BACKOFF = 10_000;
const LONGEST_BACKOFF = 10 * MINUTE;

export type Uploader = ReturnType<typeof createUploader>;

/** The queue of full images. It runs beside the outbox, so a slow one holds back no record. */
export function createUploader(album: Album, mediaStore: MediaStore, isOnline: () => boolean) {
  const rests = new Map<string, { since: number; length: number }>();

  function isResting(id: string) {
    const rest = rests.get(id);
    return rest !== undefined && Math.abs(Date.now() - rest.since) < rest.length;
  }

  async function put(photo: Photo): Promise<string> {
    const file = { name: photoFiles.nameOf(photo.id), uri: await photoFiles.uriOf(photo) };
    const key = storageKeyField.parse(await mediaStore.put(photo.ownerType, photo.ownerId, file));
    // The only other copy is about to be freed, so the store has to find this one first.
    await mediaStore.url(key);
    return key;
  }

  async function upload(id: string) {
    const photo = await album.read(id);
    if (!photo || !awaitsUpload(photo) || !album.isOpen()) return;
    const key = await within(PUT_WAIT, put(photo.record)).catch(() => null);
    // Also after a success, in case the device cannot store the key.
    const length = Math.min(2 * (rests.get(id)?.length ?? FIRST_BACKOFF / 2), LONGEST_BACKOFF);
    rests.set(id, { since: Date.now(), length });
    // With no signal a photo is waiting, not failed.
    if (key !== null || isOnline())
      await album.update(id, (stored) => afterPut(stored, key, Date.now()));
  }

  const run = coalesced(async () => {
    const due = album.list().filter((photo) => awaitsUpload(photo) && !isResting(photo.id));
    for (const { id } of due)
      await siblingWindows.exclusively(`linewalk-uploads-${album.userId}`, () => upload(id));
  });

  return {
    /** Tries each photo that is not resting after a failure. */
    run,
    retry() {
      rests.clear();
      return run();
    },
  };
}
