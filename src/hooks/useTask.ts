import { useRef, useState } from "react";
import { toAppError, type AppError } from "@/domain/errors";
import { announceFailure } from "./announceFailure";

/**
 * Gives an async button its busy and error states, and ignores a second tap while the first runs.
 * A failure is announced, unless the screen asks for `inline` and shows `error` itself.
 */
export function useTask<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  failures?: "inline",
) {
  const [state, setState] = useState<{ busy: boolean; error: AppError | null }>({
    busy: false,
    error: null,
  });
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await (async () => task(...args))().then(() => null, toAppError);
    running.current = false;
    setState({ busy: false, error });
    if (error?.code === "unexpected") console.error(error.cause);
    if (error) announceFailure(error, failures === "inline");
  }

  return { ...state, run };
}
