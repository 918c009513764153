import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { AppError } from "@/domain/errors";
import { backend } from "@/lib/backend";
import { refreshToken } from "./accounts";
import { explain } from "./firebaseErrors";

const RESTART_AFTER = 30_000;

/** How to restart each listener that is sitting out a failure. */
const failed = new Set<() => void>();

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

  function endWait() {
    clearTimeout(timer);
    failed.delete(restart);
  }

  function restart() {
    endWait();
    if (!stopped) stop = listen(recover);
  }

  function recover(cause: unknown) {
    if (stopped) return;
    if (refreshed) {
      timer = setTimeout(restart, RESTART_AFTER);
      failed.add(restart);
      report(explain(cause));
    } else {
      refreshed = true;
      refreshToken().then(restart, restart);
    }
  }

  return () => {
    stopped = true;
    endWait();
    stop();
  };
}

/** Restarts every listener that has failed now, with a fresh token. */
export async function restartFailedListeners(): Promise<void> {
  await refreshToken();
  [...failed].forEach((restart) => restart());
}

/** Reopens Firestore's streams, which otherwise sit out a back-off or a socket that died asleep. */
export async function reopenStreams(): Promise<void> {
  await disableNetwork(backend().db);
  await enableNetwork(backend().db);
}
