import { vi } from "vitest";

/** A private copy of the real storage module. Give it a disk to get its exports. */
export async function storageCopy() {
  const asyncStorage = {};
  vi.resetModules();
  vi.doMock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
  const storage = await import("@/lib/deviceStorage");
  return (disk) => {
    Object.assign(asyncStorage, disk.api);
    return storage;
  };
}
