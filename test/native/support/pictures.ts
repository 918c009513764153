import { randomUUID } from "node:crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

/** A new file in the cache of jest-expo's in-memory file system. */
export function cacheFile(content) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file;
}

export function textsIn(...path) {
  const folder = new Directory(...path);
  return folder.exists ? folder.list().map((file) => file.textSync()) : [];
}

export function eraseFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}

/**
 * Stands in for the native image code. A picture is a file whose text begins "picture", and
 * encoding one adds its format and size to the text. Returns the bitmaps not yet released.
 */
export function fakeImageCodec() {
  const unreleased = new Set();
  function bitmap(members) {
    unreleased.add(members);
    return { ...members, release: () => unreleased.delete(members) };
  }
  Image.clearDiskCache = async () => true;
  Image.loadAsync = async ({ uri }, { maxWidth }) => {
    const text = await new File(uri).text();
    if (!text.startsWith("picture")) throw new Error("Failed to load an image");
    return bitmap({ text, maxWidth });
  };
  ImageManipulator.manipulate = ({ text, maxWidth }) =>
    bitmap({
      renderAsync: async () =>
        bitmap({ saveAsync: async ({ format }) => cacheFile(`${text}, ${format} ${maxWidth}`) }),
    });
  return unreleased;
}
