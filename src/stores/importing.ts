import { chunk, sortBy } from "es-toolkit/array";
import type * as z from "zod/mini";
import { AppError, toAppError } from "@/domain/errors";
import { importStores, STORES_PER_CALL } from "@/domain/imports/storeImport";
import { storeCodeKey } from "@/domain/store";
import { grouped, compareNames } from "@/domain/wording";
import { callServer } from "@/services/callServer";
import { readRecords } from "@/services/recordReads";
import { currentUser, requireStillSignedIn } from "./useSessionStore";

/** Sends any number of stores, a call at a time. Each call is saved whole or not at all. */
export async function sendStores(
  { rows, ...forNew }: z.input<typeof importStores.input>,
  onProgress: (saved: number) => void,
): Promise<void> {
  const importer = currentUser();
  let saved = 0;
  // The server reads neighbouring codes as one range.
  const byCode = sortBy(rows, [({ code }) => storeCodeKey(code)]);
  for (const batch of chunk(byCode, STORES_PER_CALL)) {
    requireStillSignedIn(importer.id);
    await callServer(importStores, { rows: batch, ...forNew }).catch((cause: unknown) => {
      if (saved === 0) throw cause;
      const { code, message } = toAppError(cause);
      const standing = `${grouped(saved)} of ${grouped(rows.length)} stores are saved. Import again for the rest; none is added twice.`;
      throw new AppError(code, { message: `${message} ${standing}`, cause });
    });
    saved += batch.length;
    onProgress(saved);
  }
}

/** Every store by name, from the server: the device's copy may be stale, and an export must not be. */
export async function readStores() {
  const stores = await readRecords({ collection: "stores", orgId: currentUser().orgId });
  return stores.sort((a, b) => compareNames(a.name, b.name));
}
