import { inTurn } from "./inTurn";

/** Runs the task one at a time. Each call resolves after a run that began after it, and calls share runs. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  const turn = inTurn();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= turn(() => {
      next = null;
      return task();
    }));
}
