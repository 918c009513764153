import { useEffect, useRef, useState } from "react";
import type { ExportProgress, ReportProgress } from "@/domain/exports/exportJob";
import { useTask } from "@/hooks/useTask";

/** A task with progress, which ends at once when it is cancelled or its screen closes. */
export function useExport(work: (report: ReportProgress) => Promise<void>) {
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const stop = useRef(() => {});
  useEffect(() => () => stop.current(), []);

  function start() {
    return new Promise<void>((resolve, reject) => {
      let cancelled = false;
      stop.current = () => {
        cancelled = true;
        resolve();
      };
      setProgress(null);
      work((next) => {
        if (cancelled) throw new Error("The export was cancelled.");
        setProgress(next);
      }).then(resolve, reject);
    });
  }

  return { ...useTask(start, "inline"), progress, cancel: () => stop.current() };
}
