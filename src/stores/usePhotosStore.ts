import { groupBy } from "es-toolkit/array";
import { create } from "zustand";
import { AppError } from "@/domain/errors";
import { answerId } from "@/domain/inspection";
import type { LocalPhoto } from "@/domain/localPhoto";
import { siblingWindows } from "@/lib/siblingWindows";
import type { MediaStore } from "@/services/mediaStore";
import { createUploader, type Uploader } from "@/services/photos/createUploader";
import { openAlbum, PHOTOS_SHELF, type Album, type AlbumState } from "@/services/photos/openAlbum";
import type { ShiftPart } from "./shiftPart";
import { useDeviceStore } from "./useDeviceStore";

export interface PhotosState extends AlbumState {
  byOwner: Record<string, LocalPhoto[]>;
  /** Whether there is a MediaStore. */
  canUpload: boolean;
}

export const usePhotosStore = create<PhotosState>(() => ({
  photos: [],
  unreadable: 0,
  byOwner: {},
  canUpload: false,
}));

let current: { album: Album; uploader?: Uploader; mediaStore?: MediaStore } | null = null;
let stopWatching = () => {};

export function myPhotos() {
  if (!current) throw new AppError("signed-out");
  return current;
}

export function useAnswerHasPhoto(draftId: string, itemId: string): boolean {
  return usePhotosStore(({ byOwner }) => answerId(draftId, itemId) in byOwner);
}

export const photosPart: ShiftPart = {
  async open(me, { mediaStore }) {
    const album = openAlbum(me.id, (state) =>
      usePhotosStore.setState({
        ...state,
        byOwner: groupBy(state.photos, ({ record }) => record.ownerId),
        canUpload: mediaStore !== undefined,
      }),
    );
    const isOnline = () => useDeviceStore.getState().online;
    const uploader = mediaStore && createUploader(album, mediaStore, isOnline);
    current = { album, uploader, mediaStore };
    stopWatching = siblingWindows.watchShelf(PHOTOS_SHELF, () => album.load().catch(() => {}));
    await album.load();
    album.eraseStrayFiles().catch(() => {});
  },
  close() {
    stopWatching();
    current?.album.close();
    current = null;
    usePhotosStore.setState(usePhotosStore.getInitialState());
  },
};
