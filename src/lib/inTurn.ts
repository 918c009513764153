import { Mutex } from "es-toolkit/promise";

/** Gives a function that runs the tasks handed to it one at a time, in order. */
export function inTurn() {
  const mutex = new Mutex();
  return async <Value>(task: () => Promise<Value>): Promise<Value> => {
    await mutex.acquire();
    return task().finally(() => mutex.release());
  };
}
