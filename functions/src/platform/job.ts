import { onSchedule } from "firebase-functions/scheduler";
import type { ServerServices } from "./serverServices";

/** Scheduled work as a plain function of the time. It queries for what is due, and is safe to repeat. */
export interface Job {
  name: string;
  schedule: string;
  run(now: number, services: ServerServices): Promise<void>;
}

export function jobFunctions(jobs: Job[], services: ServerServices) {
  return jobs.map(({ name, schedule, run }) => {
    const options = {
      schedule,
      memory: "1GiB",
      timeoutSeconds: 540,
      maxInstances: 1,
      concurrency: 1,
    } as const;
    return [name, onSchedule(options, () => run(Date.now(), services))] as const;
  });
}
