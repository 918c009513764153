import { useEffect, useState } from "react";
import { create } from "zustand";
import { AppError } from "@/domain/errors";
import { reopenStreams } from "@/services/keepListening";
import { useOrganisationStore } from "@/stores/chainMirrors";
import { useMirrorFailures } from "@/stores/createMirror";
import { useOnline } from "@/stores/useDeviceStore";

export const PATIENCE = 12_000;
const OFFLINE = new AppError("offline");
const UNANSWERED = new AppError("unanswered");

const useAttempt = create(() => 1);

/** Sends every open query to the server again, and begins every wait anew. */
export function askAgain(): Promise<void> {
  useAttempt.setState((attempt) => attempt + 1);
  return reopenStreams();
}

/**
 * Turns a wait for the server into an error: at once when offline, else after `patience`. The
 * connection gets the blame unless the server is known to be failing, or has answered other queries.
 * The query itself goes on, so a late answer still shows.
 */
export function useWaitingError(waiting: boolean, patience = PATIENCE): AppError | null {
  const online = useOnline();
  const attempt = useAttempt();
  const [tooLong, setTooLong] = useState(false);
  const overdue = tooLong && online;
  const failure = useMirrorFailures((failures) =>
    overdue ? Object.values(failures).find((each) => each?.code === "unexpected") : null,
  );
  const connected = useOrganisationStore(({ live }) => overdue && live);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setTooLong(true), patience);
    return () => {
      clearTimeout(timer);
      setTooLong(false);
    };
  }, [waiting, patience, attempt]);
  if (!waiting || (online && !tooLong)) return null;
  return failure ?? (connected ? UNANSWERED : OFFLINE);
}
