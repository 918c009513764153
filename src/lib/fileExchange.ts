import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileExchange } from "./fileExchange.types";

export const fileExchange: FileExchange = {
  async pick() {
    // No filter by type: Android's providers disagree about a CSV's, and would grey it out.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, uri: asset.uri, size: file.size, bytes: () => file.bytes() };
  },
  async share({ name, mimeType, text }) {
    // It stays in the cache, because the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
