import {
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
} from "firebase/firestore";
import type { CollectionName, Records } from "@/domain/collections";
import type { AppError } from "@/domain/errors";
import { within } from "@/lib/deadline";
import { rethrowExplained } from "./firebaseErrors";
import { keepListening } from "./keepListening";
import { firestoreQueries, mergeParts, type RecordFilter, type RecordQuery } from "./recordQuery";

export const READ_WAIT = 30_000;
const PAGE = 5000;

/** Reads from the server, a page at a time, up to `limit` if one is given. */
export async function readRecords<Name extends CollectionName>(
  request: RecordFilter<Name> & { limit?: number },
  onPage: (count: number) => void = () => {},
): Promise<Records[Name][]> {
  const most = request.limit ?? Infinity;
  async function readPages(rest: Query, whole: Query, wanted: number): Promise<Records[Name][]> {
    const size = Math.min(PAGE, wanted);
    const { docs } = await within(READ_WAIT, getDocsFromServer(query(rest, limit(size)))).catch(
      rethrowExplained,
    );
    onPage(docs.length);
    const page = docs.map((snapshot) => snapshot.data() as Records[Name]);
    if (page.length < size || size === wanted) return page;
    return page.concat(
      await readPages(query(whole, startAfter(docs.at(-1))), whole, wanted - size),
    );
  }
  const parts = await Promise.all(
    firestoreQueries(request).map((part) => readPages(part, part, most)),
  );
  return mergeParts(request, parts).slice(0, most);
}

interface RecordWatcher<Record> {
  /** Only ever what the server holds. A record that did not change keeps its identity. */
  onRecords(records: Record[]): void;
  /** The connection dropped after records had arrived. */
  onStale?(): void;
  onError?(error: AppError): void;
}

export function watchRecords<Name extends CollectionName>(
  request: RecordQuery<Name>,
  { onRecords, onStale, onError }: RecordWatcher<Records[Name]>,
): () => void {
  const parts = firestoreQueries(request).map((source) => ({
    source: query(source, limit(request.limit)),
    records: new Map<string, Records[Name]>(),
    live: false,
  }));
  function publish() {
    if (!parts.every((part) => part.live)) return;
    const merged = mergeParts(
      request,
      parts.map((part) => [...part.records.values()]),
    );
    onRecords(merged.slice(0, request.limit));
  }
  const stops = parts.map((part) =>
    keepListening((fail) => {
      part.records.clear();
      part.live = false;
      return onSnapshot(
        part.source,
        { includeMetadataChanges: true },
        (snapshot) => {
          let changed = !part.live;
          for (const { type, doc } of snapshot.docChanges({ includeMetadataChanges: true })) {
            if (type === "removed") part.records.delete(doc.id);
            else if (doc.metadata.hasPendingWrites) continue;
            else part.records.set(doc.id, doc.data() as Records[Name]);
            changed = true;
          }
          if (part.live && snapshot.metadata.fromCache) onStale?.();
          part.live = !snapshot.metadata.fromCache;
          if (changed) publish();
        },
        fail,
      );
    }, onError),
  );
  if (parts.length === 0) publish();
  return () => stops.forEach((stop) => stop());
}
