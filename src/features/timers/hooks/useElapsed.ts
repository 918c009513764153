import { useEffect, useState } from "react";
import { elapsedBetween } from "@/domain/stopwatch";
import { readClocks } from "@/lib/deviceClocks";
import type { RunningTimer } from "@/stores/useTimersStore";

const REDRAW_EVERY = 200;

export function useElapsed({ start, end }: RunningTimer) {
  const [clocks, setClocks] = useState(readClocks);
  useEffect(() => {
    if (end) return;
    const interval = setInterval(() => setClocks(readClocks()), REDRAW_EVERY);
    return () => clearInterval(interval);
  }, [end]);
  const { elapsedMs, estimated } = elapsedBetween(start, end ?? clocks);
  return { seconds: Math.max(0, Math.floor(elapsedMs / 1000)), estimated };
}
