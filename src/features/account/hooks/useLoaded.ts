import { useEffect, useState } from "react";
import { toAppError, type AppError } from "@/domain/errors";
import { watchReconnection } from "@/stores/useDeviceStore";

interface Outcome<Value> {
  value: Value | null;
  error: AppError | null;
}

const LOADING = { value: null, error: null };

/**
 * Loads once, and again on `reload` or when the connection that it lacked returns. Both `value` and
 * `error` are null meanwhile.
 */
export function useLoaded<Value>(load: (subject: string) => Promise<Value>, subject: string) {
  const [outcome, setOutcome] = useState<Outcome<Value>>(LOADING);
  const loading = outcome === LOADING;
  useEffect(() => {
    if (!loading) return;
    load(subject).then(
      (value) => setOutcome({ value, error: null }),
      (cause: unknown) => setOutcome({ value: null, error: toAppError(cause) }),
    );
  }, [load, subject, loading]);
  const cutOff = outcome.error?.code === "offline";
  useEffect(() => {
    if (!cutOff) return;
    return watchReconnection(() => setOutcome(LOADING));
  }, [cutOff]);
  return { ...outcome, reload: () => setOutcome(LOADING) };
}
