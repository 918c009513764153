import { onSchedule } from "firebase-functions/scheduler";
import { CAPACITY } from "./capacity";
import type { ServerServices } from "./serverServices";

interface JobDeclaration {
  name: string;
  schedule: string;
  /** Nothing is begun after this many milliseconds. What is left is still due at the next run. */
  timeARun: number;
  serve(run: { now: number; services: ServerServices; timeUp: AbortSignal }): Promise<unknown>;
}

export type Job = ReturnType<typeof job>;

/** Scheduled work as a plain function of the time. It queries for what is due, and is safe to repeat. */
export function job({ serve, ...declared }: JobDeclaration) {
  return {
    ...declared,
    async run(now: number, services: ServerServices, time = declared.timeARun): Promise<void> {
      await serve({ now, services, timeUp: AbortSignal.timeout(time) });
    },
  };
}

export function jobFunctions(jobs: Job[], services: ServerServices) {
  return jobs.map(
    ({ name, schedule, run }) =>
      [name, onSchedule({ ...CAPACITY.job, schedule }, () => run(Date.now(), services))] as const,
  );
}
