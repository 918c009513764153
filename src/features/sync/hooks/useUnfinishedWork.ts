import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { unfinishedWork } from "@/stores/unfinishedWork";
import { useDraftsStore } from "@/stores/useDraftsStore";
import { useOutboxStore } from "@/stores/useOutboxStore";
import { usePhotosStore } from "@/stores/usePhotosStore";

const ignoreChanges = () => () => {};
const { subscribe, getState } = useDraftsStore;

export function useUnfinishedWork() {
  // Screens stay mounted behind a running inspection, and must add nothing to a tap there.
  const focused = useIsFocused();
  const drafts = useSyncExternalStore(focused ? subscribe : ignoreChanges, () => getState().drafts);
  const units = useOutboxStore((outbox) => outbox.units);
  const photos = usePhotosStore((album) => album.photos);
  return unfinishedWork(drafts, units, photos);
}
