import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { JpegSize } from "@/domain/photo";
import type { JpegEncoder } from "./jpeg.types";

async function toFile(uri: string, { edge, quality }: JpegSize): Promise<string> {
  // The collector cannot see how large a bitmap is, so a dozen left to it can kill the app.
  const bitmaps: { release(): void }[] = [];
  try {
    // Decodes at the smaller size, where the manipulator would first decode every pixel.
    const picture = await Image.loadAsync({ uri }, { maxWidth: edge, maxHeight: edge });
    bitmaps.push(picture);
    const context = ImageManipulator.manipulate(picture);
    bitmaps.push(context);
    const drawn = await context.renderAsync();
    bitmaps.push(drawn);
    return (await drawn.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
    // The loader keeps a copy of its own, which would outlast the photo's removal.
    await Image.clearDiskCache();
  }
}

export const jpeg: JpegEncoder = {
  toFile,
  async toBase64(uri, size) {
    const file = new File(await toFile(uri, size));
    try {
      return await file.base64();
    } finally {
      file.delete();
    }
  },
};
