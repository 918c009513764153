import { flatMapAsync, partition, sortBy } from "es-toolkit/array";
import { errorMessage } from "@/domain/errors";
import { localStanding, type LocalPhoto } from "@/domain/localPhoto";
import { openShelf, othersWith } from "@/lib/deviceStorage";
import type { QueueState } from "@/services/outbox/createQueue";
import type { OutboxUnit } from "@/services/outbox/outboxUnit";
import { PHOTOS_SHELF } from "@/services/photos/openAlbum";
import { discardWork, retryWork, useOutboxStore } from "./useOutboxStore";
import { myPhotos, usePhotosStore, type PhotosState } from "./usePhotosStore";

const UPLOAD_FAILED = "The full-size photo could not be uploaded. Linewalk keeps trying.";

const photoLabel = (subject: string) => `Photo: ${subject}`;

/** A record or a photo that is saved here and not yet wholly on the server. */
export interface UnsentItem {
  id: string;
  label: string;
  storeId: string;
  savedAt: number;
  /** Why it failed, or null while it is only waiting. */
  problem: string | null;
}

/** Where a photo on this device stands and, if it failed, why. */
export function photoProgress(photo: LocalPhoto, refused: OutboxUnit[], canUpload: boolean) {
  const refusal = refused.find(({ id }) => id === photo.id)?.failure;
  const standing = localStanding(photo, { refused: Boolean(refusal), canUpload });
  const reason = refusal ? errorMessage(refusal) : UPLOAD_FAILED;
  return { standing, problem: standing === "failed" ? reason : null };
}

/** Both queues as one list. A photo counts once, whichever of them it is in. */
export function unsentWork(
  outbox: QueueState = useOutboxStore.getState(),
  album: PhotosState = usePhotosStore.getState(),
) {
  const photoIds = new Set(album.photos.map(({ id }) => id));
  const [photoUnits, records] = partition(outbox.units, ({ id }) => photoIds.has(id));
  const items = records.map(({ id, label, writes, queuedAt, failure }): UnsentItem => {
    const [{ collection, record }] = writes;
    return {
      id,
      // A photo leaves the album a moment before its record leaves the outbox.
      label: collection === "photos" ? photoLabel(label) : label,
      storeId: record.storeId,
      savedAt: queuedAt,
      problem: failure && errorMessage(failure),
    };
  });
  const deviceOnly: string[] = [];
  for (const photo of album.photos) {
    const { standing, problem } = photoProgress(photo, photoUnits, album.canUpload);
    const { id, storeId, takenAt } = photo.record;
    if (standing === "local") deviceOnly.push(id);
    else if (standing !== "held")
      items.push({ id, label: photoLabel(photo.label), storeId, savedAt: takenAt, problem });
  }
  const [failed, waiting] = partition(sortBy(items, ["savedAt"]), (item) => item.problem !== null);
  return { failed, waiting, deviceOnly, unreadable: outbox.unreadable + album.unreadable };
}

/** Also tries at once whatever is only waiting. */
export async function retryUnsent(ids: readonly string[]): Promise<void> {
  await Promise.all([retryWork(ids), myPhotos().uploader?.retry()]);
}

export async function discardUnsent(id: string): Promise<void> {
  const { album, mediaStore } = myPhotos();
  const storageKey = (await album.read(id))?.record.storageKey;
  const refused = useOutboxStore.getState().units.find((unit) => unit.id === id && unit.failure);
  // Without a refusal, a key means that the upload came through after all.
  if (!refused) return storageKey ? undefined : album.remove(id);
  const gone = await discardWork(refused);
  // No record will ever name this image. If it cannot be removed, it only takes up room.
  if (gone && storageKey) mediaStore?.remove(storageKey).catch(() => {});
}

/** Leaves out the photos that stay here for good, for want of a MediaStore. */
export async function countOthersPhotos(userId: string | null, canUpload: boolean) {
  const photos = await flatMapAsync(
    await othersWith(PHOTOS_SHELF, userId),
    async (owner) => (await openShelf<LocalPhoto>(owner, PHOTOS_SHELF).readAll()).values,
  );
  const standings = photos.map((photo) => localStanding(photo, { refused: false, canUpload }));
  return standings.filter((standing) => standing !== "local").length;
}
