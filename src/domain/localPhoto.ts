import type { Photo, PhotoOwner } from "./photo";

/** The unsaved draft or form that a photo was added to. */
export interface PhotoHold {
  /** The id that its work will have in the outbox. */
  workId: string;
  /** A form's name, which unlike its ids is the same after a restart. Null for a draft. */
  form: string | null;
}

/** Where a new photo goes. */
export interface PhotoTarget extends PhotoOwner {
  label: string;
  hold?: PhotoHold;
}

/** A photo whose full image is on this device. */
export interface LocalPhoto {
  id: string;
  label: string;
  /** What the server should come to hold. */
  record: Photo;
  /** The state that the server has acknowledged, or null while it lacks the record. */
  confirmed: Photo["uploadState"] | null;
  /** Until its owner is saved, a photo can be removed and is never sent. */
  held: boolean;
  /** Its owner's work, which reaches the server first. */
  workId: string;
  form: string | null;
}

/** "local" is on this device for good, and "preview" on another: there is no MediaStore. */
export type PhotoStanding = Photo["uploadState"] | "held" | "local" | "preview";

/** Never "uploaded": once the server has the key, the photo is no longer a local one. */
export function localStanding(
  { held, confirmed, record }: LocalPhoto,
  { refused, canUpload }: { refused: boolean; canUpload: boolean },
): PhotoStanding {
  if (held) return "held";
  if (refused) return "failed";
  if (!canUpload && confirmed === record.uploadState) return "local";
  return record.uploadState === "failed" ? "failed" : "pending";
}

export function serverStanding({ uploadState }: Photo, canUpload: boolean): PhotoStanding {
  return canUpload ? uploadState : "preview";
}

export const hasNews = ({ held, confirmed, record }: LocalPhoto) =>
  !held && confirmed !== record.uploadState;

/** The record goes first, so that no image is stored for a photo that the server refuses. */
export const awaitsUpload = ({ confirmed, record }: LocalPhoto) =>
  confirmed !== null && record.storageKey === null;

/** After a put, which gave this key or, if it failed, none. */
export function afterPut(photo: LocalPhoto, storageKey: string | null, at: number): LocalPhoto {
  const uploadState = storageKey === null ? "failed" : "uploaded";
  // The outbox tells a refused change from a repeat by its deviceAt, so each state has its own.
  const deviceAt = Math.max(at, photo.record.deviceAt + 1);
  return { ...photo, record: { ...photo.record, uploadState, storageKey, deviceAt } };
}
