import { useEffect, useState } from "react";
import { AppError } from "@/domain/errors";
import { useMirrorFailures } from "@/stores/createMirror";
import { useOnline } from "@/stores/useDeviceStore";

const PATIENCE = 12_000;
const OFFLINE = new AppError("offline");

/**
 * Turns a wait for the server into an error: at once when offline, else after a while. The
 * connection gets the blame unless the server is known to be failing.
 */
export function useWaitingError(waiting: boolean): AppError | null {
  const online = useOnline();
  const [tooLong, setTooLong] = useState(false);
  const failure = useMirrorFailures((failures) =>
    tooLong && online ? Object.values(failures).find((each) => each?.code === "unexpected") : null,
  );
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setTooLong(true), PATIENCE);
    return () => {
      clearTimeout(timer);
      setTooLong(false);
    };
  }, [waiting]);
  return waiting && (tooLong || !online) ? (failure ?? OFFLINE) : null;
}
