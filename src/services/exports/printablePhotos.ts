import { AppError } from "@/domain/errors";
import { requireExportSize, type ReportProgress } from "@/domain/exports/exportJob";
import type { JpegSize, Photo } from "@/domain/photo";
import type { PrintedPhoto } from "@/domain/print/inspectionPage";
import { within } from "@/lib/deadline";
import { jpeg } from "@/lib/jpeg";
import { photoFiles } from "@/lib/photoFiles";
import type { MediaStore } from "../mediaStore";

const PRINT_SIZE: JpegSize = { edge: 800, quality: 0.7 };
const PHOTO_WAIT = 20_000;
/** A phone holds the whole page in memory, so past this many characters of photos, previews stand in. */
const SHARP_PHOTO_ROOM = 12_000_000;

interface PhotoPlaces {
  mediaStore: MediaStore | undefined;
  /** The photos whose full image is on this device. */
  localIds: ReadonlySet<string>;
}

/** Each photo at a size for paper, or its preview where the full image cannot be had. */
export async function printablePhotos(
  photos: readonly Photo[],
  { mediaStore, localIds }: PhotoPlaces,
  report: ReportProgress,
): Promise<PrintedPhoto[]> {
  requireExportSize(photos.length, "photos");
  let storeHangs = false;
  async function sharpCopy(photo: Photo) {
    if (localIds.has(photo.id)) return jpeg.toBase64(await photoFiles.uriOf(photo), PRINT_SIZE);
    if (!mediaStore || storeHangs || photo.storageKey === null) return null;
    return jpeg.toBase64(await mediaStore.url(photo.storageKey), PRINT_SIZE);
  }
  function giveUp(error: unknown) {
    storeHangs ||= error instanceof AppError && error.code === "offline";
    return null;
  }

  const printed: PrintedPhoto[] = [];
  const advance = () => report({ done: printed.length, total: photos.length, unit: "photos" });
  let room = SHARP_PHOTO_ROOM;
  advance();
  for (const photo of photos) {
    const { ownerId, takenAt, preview = null } = photo;
    const wantsSharp = room > 0 || preview === null;
    const sharp = wantsSharp ? await within(PHOTO_WAIT, sharpCopy(photo)).catch(giveUp) : null;
    room -= sharp?.length ?? 0;
    printed.push({ ownerId, takenAt, jpegBase64: sharp ?? preview, isPreview: sharp === null });
    advance();
  }
  return printed;
}
