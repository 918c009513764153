import type { PhotoOwnerType } from "@/domain/photo";

/** A JPEG on this device. */
export interface MediaFile {
  /** Unique to the photo, so that a repeated put can replace the first. */
  name: string;
  uri: string;
}

/** Where full-size photos are kept. The operator supplies it. */
export interface MediaStore {
  /** Resolves with the storage key only once the file is safely stored. */
  put(ownerType: PhotoOwnerType, ownerId: string, file: MediaFile): Promise<string>;
  /** An address that an image view can load. Rejects if the file cannot be reached. */
  url(storageKey: string): Promise<string>;
  remove(storageKey: string): Promise<void>;
}
