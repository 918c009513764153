import { useEffect, useState } from "react";
import type { CollectionName, Records } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { afterPaint } from "@/lib/afterPaint";
import type { RecordQuery } from "@/services/recordQuery";
import { watchRecords } from "@/services/recordReads";
import { useWaitingError } from "./useWaitingError";

interface Arrived<Record> {
  subject: string;
  records: Record[] | null;
  error: AppError | null;
}

/**
 * Follows records that the device does not keep. While `records` is null, show <Unavailable> with
 * `error`. Raising the limit pages on, and keeps what is shown meanwhile.
 */
export function useLiveRecords<Name extends CollectionName>(query: RecordQuery<Name> | null) {
  const key = JSON.stringify(query);
  const subject = JSON.stringify({ ...query, limit: 0 });
  const [arrived, setArrived] = useState<Arrived<Records[Name]> | null>(null);

  useEffect(() => {
    const wanted = JSON.parse(key) as RecordQuery<Name> | null;
    if (!wanted) return;
    let ended = false;
    let stop = () => {};
    // A new query first searches all that Firestore holds in memory, which would hold up the screen.
    afterPaint(() => {
      if (ended) return;
      stop = watchRecords(wanted, {
        onRecords: (records) => setArrived({ subject, records, error: null }),
        onError: (error) => setArrived({ subject, records: null, error }),
      });
    });
    return () => {
      ended = true;
      stop();
    };
  }, [key, subject]);

  const current = arrived?.subject === subject ? arrived : null;
  const waitingError = useWaitingError(query !== null && current === null);
  return { records: current?.records ?? null, error: current?.error ?? waitingError };
}

export const NOT_FOUND = new AppError("not-found");
