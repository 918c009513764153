import { chunk } from "es-toolkit/array";
import { isNotNil } from "es-toolkit/predicate";
import { OUTSTANDING, type Action } from "@/domain/action";
import type { AppError } from "@/domain/errors";
import { MOST_REPORTED, TOO_MANY_ACTIONS } from "@/domain/reports/reportLimit";
import type { Rollup } from "@/domain/reports/rollup";
import type { Place } from "./recordQuery";
import { PAGE, watchRecords } from "./recordReads";

export interface SourcesRequest {
  place: Place;
  /** How many stores the place holds. */
  storeCount: number;
  /** Oldest first, with none skipped. */
  months: readonly string[];
}

export interface LoadedSources {
  rollups: Rollup[];
  actions: Action[];
}

interface SourcesWatcher {
  onSources(sources: LoadedSources): void;
  onError(error: AppError): void;
}

/** Follows all that a report needs and the device does not keep, asked for in one round. */
export function watchReportSources(
  { place, storeCount, months }: SourcesRequest,
  { onSources, onError }: SourcesWatcher,
): () => void {
  // A list of stores is split into small groups anyway. A whole chain is split by month instead,
  // so that no query has to wait for the page before it.
  const monthsAQuery = place.storeIds ? months.length : Math.floor((PAGE - 1) / storeCount);
  const spans = chunk(months, Math.max(1, monthsAQuery));
  const rollups: (Rollup[] | null)[] = spans.map(() => null);
  let actions: Action[] | null = null;

  function publish() {
    if (!actions || !rollups.every(isNotNil)) return;
    if (actions.length > MOST_REPORTED) onError(TOO_MANY_ACTIONS);
    else onSources({ rollups: rollups.flat(), actions });
  }

  const bounds = { ...place, limit: MOST_REPORTED + 1 };
  const stops = spans.map((span, index) =>
    watchRecords(
      {
        collection: "rollups",
        ...bounds,
        where: [
          ["month", ">=", span[0]],
          ["month", "<=", span.at(-1)],
        ],
      },
      {
        onError,
        onRecords(arrived) {
          rollups[index] = arrived;
          publish();
        },
      },
    ),
  );
  const stopActions = watchRecords(
    {
      collection: "actions",
      ...bounds,
      where: [["status", "in", OUTSTANDING]],
      orderBy: ["dueAt", "asc"],
    },
    {
      onError,
      onRecords(arrived) {
        actions = arrived;
        publish();
      },
    },
  );
  return () => [...stops, stopActions].forEach((stop) => stop());
}
