import { useEffect, useState } from "react";
import { AppError } from "@/domain/errors";
import { useOnline } from "@/stores/useDeviceStore";

const PATIENCE = 12_000;
const OFFLINE = new AppError("offline");

/** Turns a wait for the server into "Needs connection": at once when offline, else after a while. */
export function useWaitingError(waiting: boolean): AppError | null {
  const online = useOnline();
  const [tooLong, setTooLong] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setTooLong(true), PATIENCE);
    return () => {
      clearTimeout(timer);
      setTooLong(false);
    };
  }, [waiting]);
  return waiting && (tooLong || !online) ? OFFLINE : null;
}
