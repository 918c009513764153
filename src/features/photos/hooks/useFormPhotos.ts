import { useEffect } from "react";
import type { PhotoTarget } from "@/domain/localPhoto";
import { isOutOfSight } from "@/lib/outOfSight";
import { openPhotoForm } from "@/stores/heldPhotos";
import { usePhotosStore } from "@/stores/usePhotosStore";

interface PhotoForm extends Omit<PhotoTarget, "hold"> {
  /** The same after a restart, so that the form gets its photos back if the app was killed. */
  form: string;
  /** The id that the form will save its work under. */
  workId: string;
}

/** Photos on a form. They are sent once its work is saved, and erased if it closes unsaved. */
export function useFormPhotos({ form: name, workId, ...target }: PhotoForm) {
  const { storeId, ownerId } = target;
  const form = `${storeId}/${name}`;
  useEffect(() => {
    const close = openPhotoForm(form, workId, ownerId);
    return () => close(isOutOfSight());
  }, [form, workId, ownerId]);
  const count = usePhotosStore(
    ({ byOwner }) => byOwner[ownerId]?.filter((photo) => photo.workId === workId).length ?? 0,
  );
  return { count, strip: { ...target, hold: { form, workId } } };
}
