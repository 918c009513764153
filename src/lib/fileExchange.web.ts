import { getDocumentAsync } from "expo-document-picker";
import { MINUTE } from "@/domain/calendar";
import type { FileExchange } from "./fileExchange.types";

export const fileExchange = {
  async pick() {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return null;
    const { name, uri, file } = asset;
    const bytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name, uri, size: file.size, bytes };
  },
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    // Safari reads the address only once the person has agreed to the download.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },
} satisfies FileExchange;
