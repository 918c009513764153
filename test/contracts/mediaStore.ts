import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { PHOTO_OWNERS, storageKeyField } from "@/domain/photo";
import type { MediaStore } from "@/services/mediaStore";

export interface MediaStoreRig {
  /** Called again to stand for a restart of the app. */
  open(): MediaStore;
  /** Resolves with the address of a new file, as `put` is given one. */
  writeFile(bytes: Uint8Array): Promise<string>;
  eraseFile(uri: string): Promise<void>;
  /** What an image view would load from an address that `url` gave. */
  download(url: string): Promise<Uint8Array>;
}

async function putNew(
  rig: MediaStoreRig,
  { name = `${randomUUID()}.jpg`, ownerType = "answer" } = {},
) {
  const bytes = Buffer.concat([Buffer.from("ffd8ff", "hex"), randomBytes(200_000)]);
  const uri = await rig.writeFile(bytes);
  const key = await rig.open().put(ownerType, "owner_1", { name, uri });
  // The app frees its own copy once a put has resolved.
  await rig.eraseFile(uri);
  return { name, key, bytes };
}

async function assertHolds(rig: MediaStoreRig, { key, bytes }) {
  const stored = await rig.download(await rig.open().url(key));
  assert.ok(bytes.equals(Buffer.from(stored)), `${key} does not hold the bytes that were put.`);
}

/** What Linewalk relies on. Each check rejects if the store breaks it, under any test runner. */
export const MEDIA_STORE_CONTRACT: Record<string, (rig: MediaStoreRig) => Promise<void>> = {
  async "a put outlasts its source file and a restart, under a key that fits a record"(rig) {
    for (const ownerType of PHOTO_OWNERS) {
      const photo = await putNew(rig, { ownerType });
      storageKeyField.parse(photo.key);
      await assertHolds(rig, photo);
    }
  },

  async "an owner's photos are kept apart, also when put side by side"(rig) {
    for (const photo of await Promise.all([putNew(rig), putNew(rig), putNew(rig)]))
      await assertHolds(rig, photo);
  },

  async "a repeated put takes the place of the first"(rig) {
    const first = await putNew(rig);
    const second = await putNew(rig, { name: first.name });
    assert.equal(second.key, first.key);
    await assertHolds(rig, second);
  },

  async "a put of a file that is gone rejects"(rig) {
    const uri = await rig.writeFile(randomBytes(10));
    await rig.eraseFile(uri);
    await assert.rejects(rig.open().put("log", "owner_1", { name: `${randomUUID()}.jpg`, uri }));
  },

  async "remove takes one photo and can be repeated, and then url rejects"(rig) {
    const [removed, kept] = [await putNew(rig), await putNew(rig)];
    await rig.open().remove(removed.key);
    await rig.open().remove(removed.key);
    await assert.rejects(rig.open().url(removed.key));
    await assertHolds(rig, kept);
  },
};
