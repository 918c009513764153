import { create } from "zustand";
import { AppError, toAppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import type { LocalPhoto, PhotoTarget } from "@/domain/localPhoto";
import { FULL_SIZE } from "@/domain/photo";
import { deviceFiles } from "@/lib/deviceFiles";
import { openShelf } from "@/lib/deviceStorage";
import { allFinished } from "@/lib/allFinished";
import { inTurn } from "@/lib/inTurn";
import { jpeg } from "@/lib/jpeg";
import { pickPictures, picturesPickedMeanwhile, type Picture } from "@/lib/photoLibrary";
import type { Album } from "@/services/photos/openAlbum";
import { useStoreListStore } from "./chainMirrors";
import { stampFor } from "./ownRecords";
import { myPhotos } from "./usePhotosStore";

/** A target, and the photos that it is known to have on the server. */
export interface PhotoRequest extends PhotoTarget {
  sentIds: string[];
}

interface Attaching {
  busy: boolean;
  problem: string | null;
}

/** Kept here, because a list may reuse an item's row while its photos are being prepared. */
export const useAttachingStore = create<Record<string, Attaching>>(() => ({}));

export const placeOf = ({ hold, ownerId }: PhotoTarget) => hold?.form ?? ownerId;

// One decoded picture in memory, however many were chosen.
const oneAtATime = inTurn();
const pickerShelf = ({ userId }: Album) => openShelf<PhotoRequest>(userId, "picker");

function roomFor(album: Album, { ownerId, sentIds }: PhotoRequest): number {
  const here = album.list().filter(({ record }) => record.ownerId === ownerId);
  const room = LIMITS.photosPerOwner - new Set([...sentIds, ...here.map(({ id }) => id)]).size;
  if (room <= 0) throw new AppError("photo-limit");
  return room;
}

function newPhoto(userId: string, target: PhotoTarget): LocalPhoto {
  const { storeId, ownerType, ownerId, inspectionId = null, label, hold } = target;
  const store = useStoreListStore.getState().byId.get(storeId);
  if (!store) throw new AppError("store-unassigned");
  const stamp = stampFor(store);
  return {
    ...{ id: stamp.id, label, confirmed: null, held: hold !== undefined },
    ...(hold ?? { workId: ownerId, form: null }),
    record: {
      ...{ ...stamp, userId, ownerType, ownerId, inspectionId },
      ...{ storageKey: null, uploadState: "pending", takenAt: stamp.deviceAt },
    },
  };
}

async function attach(album: Album, request: PhotoRequest, { uri, fileSize = 0 }: Picture) {
  const temporary = [uri];
  try {
    roomFor(album, request);
    if (fileSize > LIMITS.photoMegabytes * 1024 * 1024) throw new AppError("photo-too-large");
    const photo = newPhoto(album.userId, request);
    const encoded = await jpeg.toFile(uri, FULL_SIZE).catch((cause: unknown) => {
      throw new AppError("not-a-photo", { cause });
    });
    temporary.push(encoded);
    if (!album.isOpen()) throw new AppError("signed-out");
    await album.add(photo, encoded);
  } finally {
    temporary.forEach(deviceFiles.dropTemporary);
  }
}

const show = (request: PhotoRequest, attaching: Attaching) =>
  useAttachingStore.setState({ [placeOf(request)]: attaching });

/** Attaches each picture that it can, and shows at the target why any other was left out. */
export async function attachPhotos(
  request: PhotoRequest,
  obtain: (room: number) => Promise<Picture[]>,
): Promise<void> {
  const { album } = myPhotos();
  try {
    const pictures = await obtain(roomFor(album, request));
    show(request, { busy: true, problem: null });
    await allFinished(pictures.map((picture) => oneAtATime(() => attach(album, request, picture))));
    show(request, { busy: false, problem: null });
  } catch (cause) {
    if (album.isOpen()) show(request, { busy: false, problem: toAppError(cause).message });
  }
}

export async function attachFromLibrary(request: PhotoRequest): Promise<void> {
  const shelf = pickerShelf(myPhotos().album);
  await attachPhotos(request, async (room) => {
    // Android may kill the app while the picker is open.
    await shelf.write("request", request);
    return pickPictures(room);
  });
  await shelf.remove(["request"]);
}

export async function recoverPickedPhotos(): Promise<void> {
  const shelf = pickerShelf(myPhotos().album);
  const request = await shelf.read("request");
  if (!request) return;
  await shelf.remove(["request"]);
  await attachPhotos(request, picturesPickedMeanwhile);
}

export async function removeHeldPhoto({ id, form, record }: LocalPhoto): Promise<void> {
  const { album } = myPhotos();
  if ((await album.read(id))?.held) await album.remove(id);
  useAttachingStore.setState({ [form ?? record.ownerId]: { busy: false, problem: null } });
}
