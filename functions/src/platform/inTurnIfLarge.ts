import { Mutex } from "es-toolkit/promise";

const LARGE_FROM = 100;

const turn = new Mutex();

/**
 * An instance serves many calls at once, and has the memory for one report on a large chain.
 * Work on that many stores waits its turn. Smaller work never waits.
 */
export async function inTurnIfLarge<Value>(
  stores: number,
  work: () => Promise<Value>,
): Promise<Value> {
  if (stores < LARGE_FROM) return work();
  await turn.acquire();
  try {
    return await work();
  } finally {
    turn.release();
  }
}
