import { unsentWork } from "@/stores/unsentWork";
import { useOutboxStore } from "@/stores/useOutboxStore";
import { usePhotosStore } from "@/stores/usePhotosStore";

export function useUnsentWork() {
  return unsentWork(useOutboxStore(), usePhotosStore());
}

/** `deviceOnly` counts full-size photos that stay here because there is no MediaStore. */
export function useUnsentCounts(): { waiting: number; failed: number; deviceOnly: number } {
  const { waiting, failed, unreadable, deviceOnly } = useUnsentWork();
  return {
    waiting: waiting.length,
    failed: failed.length + unreadable,
    deviceOnly: deviceOnly.length,
  };
}
