import { AppError } from "@/domain/errors";

/** For a script that the web build fetches when it is first needed. */
export const SCRIPT_WAIT = 30_000;

/** Firebase waits for ever on a hanging network, so every wait that a person sees gets an end. */
export function within<Value>(ms: number, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError("offline")), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
