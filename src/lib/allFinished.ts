/** Like `Promise.all`, but a failure is reported only once nothing is still running. */
export async function allFinished(tasks: readonly Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
