import { AppError } from "@/domain/errors";

/** Firebase waits for ever on a hanging network, so every wait that a person sees gets an end. */
export function within<Value>(ms: number, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError("offline")), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
