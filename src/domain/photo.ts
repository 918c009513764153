import * as z from "zod/mini";
import { authoredRecord, idField, instantField } from "./fields";

export const PHOTO_OWNERS = ["answer", "action", "log"] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNERS)[number];

export const photoSchema = z.object({
  ...authoredRecord,
  userId: idField,
  ownerType: z.enum(PHOTO_OWNERS),
  ownerId: idField,
  /** Set when the owner is an answer, so that one query finds an inspection's photos. */
  inspectionId: z.nullable(idField),
  storageKey: z.nullable(z.string()),
  uploadState: z.enum(["pending", "uploaded", "failed"]),
  /** A small JPEG in base64, so that any device can show the evidence. */
  preview: z.string(),
  takenAt: instantField,
});
export type Photo = z.infer<typeof photoSchema>;
