import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { AppError } from "@/domain/errors";
import { backend } from "@/lib/backend";
import { refreshToken } from "./accounts";
import { explain } from "./firebaseErrors";

const RESTART_AFTER = 30_000;

/**
 * A Firestore listener ends at its first error. This restarts it: at once with a fresh token, then
 * now and again. Errors after the first are reported.
 */
export function keepListening(
  listen: (onError: (cause: unknown) => void) => () => void,
  report: (error: AppError) => void = () => {},
): () => void {
  let stopped = false;
  let refreshed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop = listen(recover);

  function restart() {
    if (!stopped) stop = listen(recover);
  }

  function recover(cause: unknown) {
    if (stopped) return;
    if (refreshed) {
      report(explain(cause));
      timer = setTimeout(restart, RESTART_AFTER);
    } else {
      refreshed = true;
      refreshToken().then(restart, restart);
    }
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
    stop();
  };
}

/** Reopens Firestore's streams, which otherwise sit out a back-off or a socket that died asleep. */
export async function reopenStreams(): Promise<void> {
  await disableNetwork(backend().db);
  await enableNetwork(backend().db);
}
