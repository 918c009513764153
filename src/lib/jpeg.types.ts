import type { JpegSize } from "@/domain/photo";

/** Draws a picture afresh, so the JPEG is upright and has none of the original's tags. */
export interface JpegEncoder {
  /** Resolves with the address of a temporary file. */
  toFile(uri: string, size: JpegSize): Promise<string>;
  toBase64(uri: string, size: JpegSize): Promise<string>;
}
