import { useState } from "react";
import { BINDER_DAYS, MOST_BINDER_RECORDS as limit, type Coverage } from "@/domain/binder/binder";
import { addDays } from "@/domain/calendar";
import type { DateRange } from "@/domain/reports/period";
import type { Store } from "@/domain/store";
import { useLiveRecords } from "@/hooks/useLiveRecords";
import { datedWithin } from "@/services/dayFilters";
import { ofFlags } from "@/stores/useFlagActionsStore";

const MARGIN_DAYS = 3;

/** A range's records from the server. `found` is null until every kind has arrived. */
export function useServerRecords({ id, orgId }: Store, range: DateRange) {
  // Whatever arrives is at least this fresh, even if the connection drops again unnoticed.
  const [askedAt] = useState(Date.now);
  const place = { orgId, storeIds: [id] };
  const days = { ...place, ...range };
  // An episode or a cooling batch can cross the edge of the range. Later days are read first, so
  // many of them would use up the limit.
  const lookingBack = (daysBack: number) => ({
    ...place,
    from: addDays(range.from, -daysBack),
    to: addDays(range.to, MARGIN_DAYS),
  });
  const pieces = useLiveRecords({ collection: "equipment", ...place, limit });
  const lines = useLiveRecords({ collection: "checklistTemplates", orgId, limit });
  const readings = useLiveRecords({ ...datedWithin("tempLogs", lookingBack(BINDER_DAYS)), limit });
  const checklists = useLiveRecords({ ...datedWithin("checklistLogs", days), limit });
  const food = useLiveRecords({ ...datedWithin("foodLogs", days), limit });
  const flags = useLiveRecords({
    ...ofFlags(datedWithin("actions", lookingBack(MARGIN_DAYS))),
    limit,
  });

  const parts = [pieces, lines, readings, checklists, food, flags];
  const error = parts.find((part) => part.error)?.error ?? null;
  if (!pieces.records || !lines.records || !readings.records) return { found: null, error };
  if (!checklists.records || !food.records || !flags.records) return { found: null, error };

  function wholeFrom(latestFirst: { date: string }[]) {
    const cutOn = latestFirst[limit - 1]?.date;
    return cutOn && cutOn >= range.from ? addDays(cutOn, 1) : range.from;
  }
  const coverage: Coverage = {
    from: wholeFrom(readings.records),
    foodFrom: wholeFrom(food.records),
    upTo: askedAt,
    source: "server",
  };
  const found = {
    coverage,
    equipment: pieces.records,
    templates: lines.records,
    foodLogs: food.records,
    tempLogs: readings.records,
    checklistLogs: checklists.records,
    actions: flags.records,
  };
  return { found, error };
}
