import { orderBy } from "es-toolkit/array";
import type { TimerSession } from "@/domain/timing";
import { createMirror } from "./createMirror";
import { useWithOwn } from "./ownRecords";

const NONE: never[] = [];

/** Today's timings in the current store. */
export const useTimingsStore = createMirror<"timerSessions">({
  name: "timerSessions",
  budgetKB: 60,
  queries: ({ me, storeIds, today }) => [
    {
      collection: "timerSessions",
      orgId: me.orgId,
      storeIds,
      where: [["date", "==", today]],
      orderBy: ["endedAt", "desc"],
      limit: 3000,
    },
  ],
});

/** The timings that the device holds, sent or not, with any others given. Newest first. */
export function useTimings(others: readonly TimerSession[] = NONE): TimerSession[] {
  const kept = useTimingsStore((mirror) => mirror.records);
  return orderBy(useWithOwn("timerSessions", [...kept, ...others]), ["endedAt"], ["desc"]);
}
