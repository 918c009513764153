import { uniqBy } from "es-toolkit/array";
import { useDraftsStore } from "./useDraftsStore";
import { useOutboxStore } from "./useOutboxStore";
import { usePhotosStore } from "./usePhotosStore";

/** Work with answers or photos that only this device has, and that neither queue counts yet. */
export interface UnfinishedItem {
  id: string;
  storeId: string;
  /** A "closed" draft has left this device, and its photos have yet to follow it. */
  kind: "draft" | "form" | "closed";
  answers: number;
  photos: number;
}

/** What `unsentWork` leaves out. Nothing may say that all is sent while there is any. */
export function unfinishedWork(
  drafts = useDraftsStore.getState().drafts,
  units = useOutboxStore.getState().units,
  photos = usePhotosStore.getState().photos,
): UnfinishedItem[] {
  const held = photos.filter((photo) => photo.held);
  const heldFor = (id: string) => held.filter(({ workId }) => workId === id).length;
  const inDrafts = Object.values(drafts).map(({ id, storeId, unsent }): UnfinishedItem => {
    const answers = units.some((unit) => unit.id === id) ? 0 : Object.keys(unsent).length;
    return { id, storeId, kind: "draft", answers, photos: heldFor(id) };
  });
  const elsewhere = uniqBy(held, ({ workId }) => workId)
    .filter(({ workId }) => !(workId in drafts))
    .map(({ workId: id, form, record }): UnfinishedItem => {
      const kind = form === null ? "closed" : "form";
      return { id, storeId: record.storeId, kind, answers: 0, photos: heldFor(id) };
    });
  return [...inDrafts, ...elsewhere].filter((item) => item.answers + item.photos > 0);
}
