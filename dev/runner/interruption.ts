import { runCommand } from "./prerequisites";

/** Ctrl-C aborts the signal in place of ending the process, so that what was started can be stopped. */
export function runInterruptibly(main: (interrupted: AbortSignal) => Promise<unknown>): void {
  const interruption = new AbortController();
  const { signal } = interruption;
  for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(name, () => interruption.abort());
  signal.addEventListener("abort", () => console.log("\nStopping as soon as it is safe…"));
  runCommand(async () => {
    await main(signal).catch((error: unknown) => {
      // Ctrl-C also reaches the child processes, whose failure is then no news.
      if (!signal.aborted) throw error;
      process.exitCode = 1;
    });
    process.exit();
  });
}
