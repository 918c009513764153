import type { JpegSize } from "@/domain/photo";
import type { JpegEncoder } from "./jpeg.types";

const TYPE = "image/jpeg";

// On the web, expo-image-manipulator resamples in JavaScript and never frees its full-size copies.
async function draw(uri: string, { edge }: JpegSize): Promise<HTMLCanvasElement> {
  const picture = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, edge / Math.max(picture.width, picture.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.max(1, Math.round(picture.width * scale));
  canvas.height = Math.max(1, Math.round(picture.height * scale));
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The browser gave no canvas.");
  // What is transparent would turn black in a JPEG.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas;
}

export const jpeg = {
  async toFile(uri, size) {
    const canvas = await draw(uri, size);
    const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, TYPE, size.quality));
    // Safari caps the memory of all canvases together, and frees them late.
    canvas.width = 0;
    if (!blob) throw new Error("The browser made no JPEG.");
    return URL.createObjectURL(blob);
  },
  toBase64: async (uri, size) =>
    (await draw(uri, size)).toDataURL(TYPE, size.quality).replace(/^.*,/, ""),
} satisfies JpegEncoder;
