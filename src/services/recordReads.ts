import { isNotNil } from "es-toolkit/predicate";
import {
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from "firebase/firestore";
import type { CollectionName, Records } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { within } from "@/lib/deadline";
import { rethrowExplained } from "./firebaseErrors";
import { keepListening } from "./keepListening";
import { firestoreQueries, mergeParts, type RecordFilter, type RecordQuery } from "./recordQuery";

export const READ_WAIT = 30_000;
/** No query asks for more documents than this. */
export const PAGE = 5000;
const ANCHOR = 4500;
/** Above the largest export, which may grow between being counted and being read. */
const MOST_READ = 2 * LIMITS.exportRecords;

/** Reads from the server, a page at a time, up to `limit`. Without one it reads all, or refuses. */
export async function readRecords<Name extends CollectionName>(
  request: RecordFilter<Name> & { limit?: number },
  onPage: (count: number) => void = () => {},
): Promise<Records[Name][]> {
  const most = request.limit ?? MOST_READ + 1;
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
  const records = mergeParts(request, parts).slice(0, most);
  if (request.limit === undefined && records.length > MOST_READ) throw new AppError("over-limit");
  return records;
}

interface RecordWatcher<Record> {
  /** Only ever what the server holds. A record that did not change keeps its identity. */
  onRecords(records: Record[]): void;
  /** The connection dropped after records had arrived. */
  onStale?(): void;
  onError?(error: AppError): void;
}

interface PageWatcher<Record> {
  /** Null while the server does not vouch for them all. */
  onChange(records: Record[] | null): void;
  onError?(error: AppError): void;
}

/**
 * Follows a query a page at a time. The next page starts from an anchor well inside this one, so
 * that records can come and go at the seam without leaving a gap or being read again.
 */
function watchPages<Record extends { id: string }>(
  whole: Query,
  wanted: number,
  { onChange, onError }: PageWatcher<Record>,
  rest = whole,
): () => void {
  const records = new Map<string, Record>();
  let live = false;
  let next: { anchorId: string; stop(): void } | null = null;
  let later: Record[] | null = [];

  function publish() {
    if (!live || !later) return onChange(null);
    onChange([...records.values(), ...later.filter(({ id }) => !records.has(id))]);
  }

  function continueAfter(anchor: QueryDocumentSnapshot | undefined) {
    next?.stop();
    later = anchor ? null : [];
    const onLater = (arrived: Record[] | null) => {
      later = arrived;
      publish();
    };
    next = anchor
      ? {
          anchorId: anchor.id,
          stop: watchPages(
            whole,
            wanted - ANCHOR,
            { onChange: onLater, onError },
            query(whole, startAfter(anchor)),
          ),
        }
      : null;
  }

  const stop = keepListening((fail) => {
    records.clear();
    live = false;
    continueAfter(undefined);
    return onSnapshot(
      query(rest, limit(Math.min(PAGE, wanted))),
      { includeMetadataChanges: true },
      (snapshot) => {
        let changed = live === snapshot.metadata.fromCache;
        for (const { type, doc } of snapshot.docChanges({ includeMetadataChanges: true })) {
          if (doc.id === next?.anchorId) continueAfter(undefined);
          if (type === "removed") records.delete(doc.id);
          else if (doc.metadata.hasPendingWrites) continue;
          else records.set(doc.id, doc.data() as Record);
          changed = true;
        }
        if (!next && wanted > PAGE && snapshot.size === PAGE) {
          continueAfter(snapshot.docs[ANCHOR - 1]);
        }
        live = !snapshot.metadata.fromCache;
        if (changed) publish();
      },
      fail,
    );
  }, onError);
  return () => {
    stop();
    next?.stop();
  };
}

export function watchRecords<Name extends CollectionName>(
  request: RecordQuery<Name>,
  { onRecords, onStale, onError }: RecordWatcher<Records[Name]>,
): () => void {
  const sources = firestoreQueries(request);
  const parts: (Records[Name][] | null)[] = sources.map(() => null);
  function publish() {
    if (parts.every(isNotNil)) onRecords(mergeParts(request, parts).slice(0, request.limit));
  }
  const stops = sources.map((source, index) =>
    watchPages<Records[Name]>(source, request.limit, {
      onError,
      onChange(records) {
        if (parts[index] && !records) onStale?.();
        parts[index] = records;
        publish();
      },
    }),
  );
  if (sources.length === 0) publish();
  return () => stops.forEach((stop) => stop());
}
