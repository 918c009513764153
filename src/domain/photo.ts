import * as z from "zod/mini";
import { authoredRecord, idField, instantField } from "./fields";

export const PHOTO_OWNERS = ["answer", "action", "log"] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNERS)[number];

export const storageKeyField = z.string().check(z.regex(/\S/), z.maxLength(1000));

export const photoSchema = z.object({
  ...authoredRecord,
  userId: idField,
  ownerType: z.enum(PHOTO_OWNERS),
  ownerId: idField,
  /** Set when the owner is an answer, so that one query finds an inspection's photos. */
  inspectionId: z.nullable(idField),
  storageKey: z.nullable(storageKeyField),
  uploadState: z.enum(["pending", "uploaded", "failed"]),
  /** A small JPEG in base64, so that any device can show the evidence. Only the server's copy has it. */
  preview: z.optional(z.string()),
  takenAt: instantField,
});
export type Photo = z.infer<typeof photoSchema>;

export type PhotoOwner = Pick<Photo, "storeId" | "ownerType" | "ownerId"> &
  Partial<Pick<Photo, "inspectionId">>;

export interface JpegSize {
  /** The longer side, in pixels. A smaller picture is not enlarged. */
  edge: number;
  quality: number;
}

export const FULL_SIZE: JpegSize = { edge: 2048, quality: 0.8 };

/** Tried in turn, until the preview fits its limit. */
export const PREVIEW_SIZES: JpegSize[] = [
  { edge: 420, quality: 0.5 },
  { edge: 320, quality: 0.45 },
  { edge: 220, quality: 0.4 },
  { edge: 120, quality: 0.3 },
];
